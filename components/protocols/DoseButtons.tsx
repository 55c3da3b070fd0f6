import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatAmount, formatDoseOrder, getOneTapAmounts } from "../../src/drugs/doseAmounts";
import {
  getDrugName,
  getNextDoseOrder,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { createInfusionData } from "../../src/record/eventFactories";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { isDoseEarly } from "../../src/session/drugReminders";
import { findInfusion, getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { selectReminder } from "../../src/store/selectors/sessionSelectors";
import { useLogNextDose } from "../entry/useLogNextDose";
import { StepLogButton } from "./StepLogButton";

interface Props {
  position: ProtocolPosition;
  regimenId: RegimenId;
}

/** One button for a regimen's next dose, one for each end of a short range, or a change of rate. */
export function DoseButtons({ position, regimenId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logNextDose = useLogNextDose();
  const patient = useAppSelector(selectProtocolPatient);
  const reminder = useAppSelector((state) => selectReminder(state, regimenId));
  const { drugId, route } = getRegimen(regimenId);
  const name = getDrugName(regimenId);
  const infusion = patient && route === "infusion" && findInfusion(patient, drugId);

  if (infusion) {
    return (
      <StepLogButton
        position={position}
        label={t("protocols.changeRate")}
        aria-label={`${t("protocols.changeRate")}, ${name}`}
        tone="drug"
        variant="outlined"
        onLog={() =>
          navigation.navigate("Amount", { dose: createInfusionData(infusion.payload, "change") })
        }
      />
    );
  }

  const doseCount = patient ? getRegimenDoses(patient, regimenId).length : 0;
  const order = getNextDoseOrder(regimenId, doseCount);
  const amounts = getOneTapAmounts(order);
  const isEarly = patient !== null && isDoseEarly(patient, regimenId, reminder);
  const isCalledFor = reminder?.state === "due" || (doseCount === 0 && !isEarly);
  const buttonProps = {
    position,
    tone: "drug",
    variant: isCalledFor ? "solid" : "outlined",
    caption:
      isEarly && !hasReachedMaxDoses(regimenId, doseCount) ? t("protocols.notDueYet") : undefined,
  } as const;

  if (amounts.length < 2) {
    return (
      <StepLogButton
        {...buttonProps}
        label={t("prompts.logDose")}
        aria-label={`${t("prompts.logDose")}, ${name} ${formatDoseOrder(order)}`}
        onLog={() => logNextDose(regimenId)}
      />
    );
  }

  return amounts.map((amount) => {
    const label = t("protocols.logAmount", { amount: formatAmount(amount) });
    return (
      <StepLogButton
        key={label}
        {...buttonProps}
        label={label}
        aria-label={`${label}, ${name}`}
        onLog={() => logNextDose(regimenId, amount)}
      />
    );
  });
}
