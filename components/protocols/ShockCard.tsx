import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeEvent, formatEnergy } from "../../src/format/describeEvent";
import { isReadingOnly } from "../../src/protocols/currentStep";
import type { ShockOrder } from "../../src/protocols/protocolNode";
import { isStepTreated } from "../../src/protocols/pulseCare";
import { createShockData } from "../../src/record/eventFactories";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { findOwedShock } from "../../src/session/shocks";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { useLogEntry } from "../entry/useLogEntry";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { StepLogButton } from "./StepLogButton";
import { TreatmentCard } from "./TreatmentCard";

interface Props {
  position: ProtocolPosition;
  order: ShockOrder;
}

/**
 * A shock with a known energy logs in one tap; any other opens the energy picker. During an
 * arrest it orders a shock only while the Live Session does, and at the same energy.
 */
export function ShockCard({ position, order }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logEntry = useLogEntry();
  const patient = useAppSelector(selectProtocolPatient);
  const { isSynchronized } = order;
  const followsArrest = patient?.phase === "arrest" && !isReadingOnly(patient, position);
  const owedShock = followsArrest ? findOwedShock(patient) : null;
  const shocks = (followsArrest ? patient.defibrillations : patient?.cardioversions) ?? [];
  const lastShock = shocks.at(-1);
  const history =
    lastShock &&
    t("protocols.shockCount", { shockCount: shocks.length, shock: describeEvent(lastShock, t) });

  if (followsArrest && !owedShock)
    return (
      <Banner tone="neutral" icon="flash-off" title={t("protocols.noShockDue")} message={history} />
    );
  if (owedShock?.isAdvisedAgainst) {
    return (
      <Banner
        tone="warning"
        icon="snow"
        title={t("circumstances.deepHypothermia.name")}
        message={t("prompts.shock.oneShockAdvice")}
      />
    );
  }

  const energyJoules = owedShock?.energyJoules ?? order.energyJoules;
  const isFixed = typeof energyJoules === "number";
  const kindName = t(isSynchronized ? "events.cardioversion" : "protocols.unsynchronizedShock");

  // A retry follows a logged shock by definition, so only a first attempt is shown as logged.
  const isLogged =
    !followsArrest && isFixed && patient !== null && isStepTreated(patient, position.nodeId);
  const openPicker = (): void => navigation.navigate("ShockPicker", { isSynchronized });

  return (
    <TreatmentCard
      tone="warning"
      name={owedShock ? t("session.shockNumber", { shockNumber: owedShock.shockNumber }) : kindName}
      amount={isFixed ? formatEnergy(energyJoules) : t(`protocols.energies.${energyJoules}`)}
      buttons={
        <>
          <StepLogButton
            position={position}
            label={t(isLogged ? "protocols.logAgain" : "prompts.logShock")}
            icon={isLogged ? "checkmark" : undefined}
            tone="warning"
            variant={isLogged ? "outlined" : "solid"}
            onLog={
              isFixed ? () => logEntry(createShockData(energyJoules, isSynchronized)) : openPicker
            }
          />
          {isFixed && (
            <StepLogButton
              position={position}
              label={t("sheets.shock.otherEnergy")}
              tone="neutral"
              variant="outlined"
              onLog={openPicker}
            />
          )}
        </>
      }
    >
      {history !== undefined && (
        <AppText variant="label" tone="warning">
          {history}
        </AppText>
      )}
      <AppText variant="footnote" tone="neutral">
        {t(`protocols.energyHints.${isFixed ? "fixed" : energyJoules}`)}
      </AppText>
    </TreatmentCard>
  );
}
