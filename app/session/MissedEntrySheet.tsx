import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EntryTile } from "../../components/entry/EntryTile";
import { TimeStepper } from "../../components/entry/TimeStepper";
import { getEventStyle } from "../../components/session/eventStyles";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Grid } from "../../components/ui/Grid";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { describeEvent } from "../../src/format/describeEvent";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { CPR_START, CPR_STOP } from "../../src/record/eventFactories";
import { type EventTime, UNKNOWN_TIME } from "../../src/record/sessionEvent";
import { getPatientAt } from "../../src/session/timeline";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectElapsedMs, selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { logEvent, logTimedEvents } from "../../src/store/thunks/eventThunks";
import { SECOND_MS } from "../../src/time/time";
import { SPACING } from "../../src/ui/tokens";
import type { RouteProps } from "../navigation/routes";

const PAUSE_DURATIONS_MS = [5, 10, 20, 30].map((seconds) => seconds * SECOND_MS);

/** Adds an entry that was not logged when it happened: during the recording, or before it. */
export function MissedEntrySheet({ navigation, route }: RouteProps<"MissedEntry">): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeSheet = useCloseSheet();
  const timeline = useAppSelector(selectTimeline);
  const [openedAtMs] = useState(() => selectElapsedMs(store.getState()));
  const [tMs, setTMs] = useState(openedAtMs);
  const { isReported } = route.params;
  const time: EventTime = isReported ? UNKNOWN_TIME : { tMs, timing: "live" };
  const { isCprOn } = getPatientAt(timeline, tMs);
  const cprEndMs =
    timeline.find((event) => event.tMs > tMs && !event.after.isCprOn)?.tMs ?? openedAtMs;

  function openPicker(
    routeName: "RhythmPicker" | "ShockPicker" | "DrugPicker" | "Airway" | "Note",
  ): void {
    navigation.replace(routeName, { target: { kind: "past", time } });
  }

  function logPause(durationMs: number): void {
    const pause = [
      { data: CPR_STOP, time },
      { data: CPR_START, time: { ...time, tMs: tMs + durationMs } },
    ];
    closeSheet(() => store.dispatch(logTimedEvents(pause)));
  }

  const cprData = isCprOn && !isReported ? CPR_STOP : CPR_START;

  return (
    <BottomSheet
      isFullHeight={!isReported}
      title={t(isReported ? "lateStart.alreadyDone" : "sheets.missed.title")}
      subtitle={t(isReported ? "lateStart.title" : "sheets.missed.subtitle")}
    >
      {!isReported && (
        <Card style={styles.timeCard}>
          <TimeStepper tMs={tMs} range={{ minMs: 0, maxMs: openedAtMs }} onChange={setTMs} />
        </Card>
      )}
      <Grid columnCount={2}>
        <EntryTile
          icon="pulse"
          label={t("session.rhythm")}
          onPress={() => openPicker("RhythmPicker")}
        />
        <EntryTile
          icon="flash"
          tone="warning"
          label={t("session.shock")}
          onPress={() => openPicker("ShockPicker")}
        />
        <EntryTile
          icon="needle"
          tone="drug"
          label={t("session.drug")}
          onPress={() => openPicker("DrugPicker")}
        />
        <EntryTile icon="lungs" label={t("session.airway")} onPress={() => openPicker("Airway")} />
        <EntryTile
          icon="create-outline"
          label={t("sheets.missed.other")}
          onPress={() => openPicker("Note")}
        />
        <EntryTile
          {...getEventStyle(cprData)}
          label={describeEvent(cprData, t)}
          onPress={() => closeSheet(() => store.dispatch(logEvent(cprData, time)))}
        />
      </Grid>
      {cprData === CPR_STOP && (
        <>
          <SectionLabel>{t("sheets.missed.pause")}</SectionLabel>
          <Grid columnCount={4} largeTextColumnCount={2}>
            {PAUSE_DURATIONS_MS.map((durationMs) => (
              <Button
                key={durationMs}
                label={formatApproximateDuration(durationMs, t)}
                tone="neutral"
                variant="outlined"
                size="medium"
                disabled={tMs + durationMs >= cprEndMs}
                onPress={() => logPause(durationMs)}
              />
            ))}
          </Grid>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ timeCard: { padding: SPACING.md } });
