import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatEnergy } from "../../src/format/describeEvent";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { ShockOrder } from "../../src/protocols/protocolNode";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession, selectLastShock } from "../../src/store/selectors/sessionSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { formatOffset } from "../../src/time/formatTime";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { TreatmentCard } from "./TreatmentCard";

/** A shock with a fixed energy logs in one tap; any other opens the energy picker. */
export function ShockCard({
  order: { energy, isSynchronized },
}: {
  order: ShockOrder;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const lastShock = useAppSelector(selectLastShock);
  const isFixed = typeof energy === "number";

  function logShock(): void {
    if (isFixed)
      dispatch(logEvent({ type: "shock", payload: { energyJoules: energy, isSynchronized } }));
    else navigation.navigate("ShockPicker", { isSynchronized });
  }

  return (
    <TreatmentCard
      tone="warning"
      name={t(isSynchronized ? "events.cardioversion" : "protocols.unsynchronizedShock")}
      amount={isFixed ? formatEnergy(energy) : t(`protocols.energies.${energy}`)}
      logButton={
        hasOpenSession && (
          <Button
            label={t("session.prompts.logShock")}
            tone="warning"
            size="medium"
            guardMs={LOG_GUARD_MS}
            onPress={logShock}
          />
        )
      }
    >
      <AppText variant="footnote" tone="neutral">
        {t(`protocols.energyHints.${isFixed ? "fixed" : energy}`)}
      </AppText>
      {lastShock?.isSynchronized === isSynchronized && (
        <AppText variant="footnote" weight="bold" tone="warning">
          {t("protocols.shockCount", {
            shockCount: lastShock.sameKindCount,
            offset: formatOffset(lastShock.tMs),
          })}
        </AppText>
      )}
    </TreatmentCard>
  );
}
