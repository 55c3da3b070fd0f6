import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { getDrugName, getNextDoseText } from "../../src/drugs/regimens";
import { useAppSelector } from "../../src/store/hooks";
import {
  selectDoseCount,
  selectElapsedMs,
  selectPhase,
  selectReminder,
} from "../../src/store/selectors/sessionSelectors";
import { formatDuration } from "../../src/time/formatTime";
import { ceilToSecond } from "../../src/time/time";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { EventTile } from "./EventTile";
import { useLogNextDose } from "./useLogTreatment";

const REGIMEN_ID = "epinephrineArrest";

/** Logs arrest epinephrine in one tap, and counts down to the next dose. */
export function EpinephrineTile(): ReactElement {
  const { t } = useTranslation();
  const logNextDose = useLogNextDose();
  const doseCount = useAppSelector((state) => selectDoseCount(state, REGIMEN_ID));
  const hasPulse = useAppSelector((state) => selectPhase(state) === "pulse");
  return (
    <EventTile
      icon="needle"
      tone={hasPulse ? "neutral" : "drug"}
      label={getDrugName(REGIMEN_ID)}
      cornerText={doseCount > 0 ? `×${doseCount}` : undefined}
      onPress={() => logNextDose(REGIMEN_ID)}
    >
      {hasPulse ? (
        <AppText variant="caption" tone="neutral">
          {t(doseCount > 0 ? "session.onHold" : "session.arrestOnly")}
        </AppText>
      ) : (
        <DoseCountdown />
      )}
    </EventTile>
  );
}

function DoseCountdown(): ReactElement {
  const { t } = useTranslation();
  const countdown = useAppSelector((state) => {
    const reminder = selectReminder(state, REGIMEN_ID);
    if (!reminder) return null;
    const remainingMs = Math.max(ceilToSecond(reminder.dueAtMs - selectElapsedMs(state)), 0);
    return { remainingMs, intervalMs: reminder.dueAtMs - reminder.lastGivenMs };
  }, shallowEqual);

  if (!countdown) {
    return (
      <AppText variant="caption" tone="neutral">
        {t("session.logAmount", { amount: getNextDoseText(REGIMEN_ID, 0) })}
      </AppText>
    );
  }
  const { remainingMs, intervalMs } = countdown;
  const isDue = remainingMs === 0;
  return (
    <>
      <AppText
        variant="caption"
        weight={isDue ? "bold" : "medium"}
        tone={isDue ? "drug" : "neutral"}
        isTabular
      >
        {isDue
          ? t("session.dueNow")
          : t("session.dueIn", { duration: formatDuration(remainingMs) })}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar tone="drug" progress={1 - remainingMs / intervalMs} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ bar: { bottom: -7, left: 0, position: "absolute", right: 0 } });
