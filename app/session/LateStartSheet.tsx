import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MinuteStepper } from "../../components/entry/MinuteStepper";
import { OptionRow } from "../../components/entry/OptionRow";
import { getEventStyle } from "../../components/session/eventStyles";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { IconBadge } from "../../components/ui/IconBadge";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { ListCard } from "../../components/ui/ListCard";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column, Row } from "../../components/ui/Stack";
import { Touchable } from "../../components/ui/Touchable";
import { DRUGS } from "../../src/drugs/drugs";
import { describeEvent } from "../../src/format/describeEvent";
import { formatApproximateDuration, formatWordedDuration } from "../../src/format/formatDuration";
import { floorToClockMinute, formatClockMinute } from "../../src/format/formatSessionTime";
import type { EventData } from "../../src/record/eventData";
import { CPR_START, createShockData } from "../../src/record/eventFactories";
import {
  type EventTime,
  isLive,
  type SessionEvent,
  UNKNOWN_TIME,
} from "../../src/record/sessionEvent";
import { clampTimeMs, MAX_LATE_START_MS } from "../../src/record/timeLimits";
import { createNextDoseData } from "../../src/session/doseIndications";
import { getOffsetMs } from "../../src/session/eventRows";
import { INITIAL_PATIENT_STATE } from "../../src/session/patient/patientState";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectCorrectedEvents,
  selectReportedArrest,
} from "../../src/store/selectors/sessionSelectors";
import { reportEvents, saveReportedTimes } from "../../src/store/thunks/lateStartThunks";
import { MINUTE_MS } from "../../src/time/time";
import { useAppearance } from "../../src/ui/appearance";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import type { RouteProps } from "../navigation/routes";

const LARGE_STEP_MS = 10 * MINUTE_MS;

/** Sets when the arrest was recognized, and what was done before the recording began. */
export function LateStartSheet({ navigation }: RouteProps<"LateStart">): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useAppearance();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const session = useAppSelector((state) => state.activeRecord?.session);
  const savedArrest = useAppSelector(selectReportedArrest);
  const events = useAppSelector(selectCorrectedEvents).filter(
    (event) => !isLive(event) && !event.isVoided && event.type !== "arrest",
  );
  // Times are drafts until an entry is added or the sheet is left, so that a run of steps is one correction.
  const [draftArrest, setDraftArrest] = useState<EventTime | null | undefined>();
  const [draftTimesMs, setDraftTimesMs] = useState<Record<string, number>>({});

  const chosenArrest = draftArrest === undefined ? savedArrest : draftArrest;
  const arrestTime = chosenArrest ?? (events.length > 0 ? UNKNOWN_TIME : null);
  const arrestMs = arrestTime?.timing === "untimed" ? null : (arrestTime?.tMs ?? 0);
  const getTimeMs = (event: SessionEvent): number | null =>
    draftTimesMs[event.id] ?? getOffsetMs(event, 0);
  const arrestRange = {
    minMs: -MAX_LATE_START_MS,
    maxMs: Math.min(0, ...events.map((event) => getTimeMs(event) ?? 0)),
  };

  function saveDrafts(): void {
    dispatch(saveReportedTimes(arrestTime, draftTimesMs));
    setDraftArrest(undefined);
    setDraftTimesMs({});
  }
  useEffect(() => navigation.addListener("beforeRemove", saveDrafts));

  function setArrestMs(tMs: number): void {
    setDraftArrest(tMs === 0 ? null : { tMs, timing: "reported" });
  }

  function reportEvent(data: EventData): void {
    saveDrafts();
    dispatch(reportEvents([data]));
  }

  function openCorrection(eventId: string): void {
    saveDrafts();
    navigation.navigate("Correction", { eventId });
  }

  function openOtherEntries(): void {
    saveDrafts();
    navigation.navigate("MissedEntry", { isReported: true });
  }

  function renderAddButton(label: string, onPress: () => void): ReactElement {
    return (
      <Button
        label={`+ ${label}`}
        variant="tinted"
        size="small"
        style={styles.addButton}
        onPress={onPress}
      />
    );
  }

  if (!session) return null;

  const footer = (
    <Column gap="sm">
      <Row gap="xs" wraps>
        {renderAddButton(t("review.chart.cpr"), () => reportEvent(CPR_START))}
        {renderAddButton(t("session.shock"), () => reportEvent(createShockData(null, false)))}
        {renderAddButton(DRUGS.epinephrine.name, () =>
          reportEvent(createNextDoseData(INITIAL_PATIENT_STATE, "epinephrineArrest")),
        )}
        {renderAddButton(t("common.other"), openOtherEntries)}
      </Row>
      <Button label={t("common.done")} onPress={() => closeSheet()} />
    </Column>
  );

  return (
    <BottomSheet
      isFullHeight
      title={t("lateStart.title")}
      subtitle={t("lateStart.subtitle", { time: formatClockMinute(session) })}
      footer={footer}
    >
      <ListCard>
        <OptionRow
          buttons={
            <MinuteStepper
              session={session}
              subject={t("lateStart.arrestRecognized")}
              tMs={arrestMs}
              initialMs={Math.min(arrestRange.maxMs, -MINUTE_MS)}
              range={arrestRange}
              onChange={setArrestMs}
            />
          }
        >
          <AppText variant="label">{t("lateStart.arrestRecognized")}</AppText>
          <AppText variant="footnote" tone="neutral">
            {arrestMs
              ? t("lateStart.earlierBy", { duration: formatWordedDuration(-arrestMs, t) })
              : t("lateStart.setsClock")}
          </AppText>
        </OptionRow>
        <Row justify="space-between" wraps>
          <Button
            isUnguarded
            label={`−${formatApproximateDuration(LARGE_STEP_MS, t)}`}
            variant="plain"
            size="small"
            onPress={() =>
              setArrestMs(
                clampTimeMs(
                  floorToClockMinute(session, arrestMs ?? 0) - LARGE_STEP_MS,
                  arrestRange,
                ),
              )
            }
          />
          <Button
            label={t("lateStart.notKnown")}
            variant="plain"
            size="small"
            disabled={arrestMs === null}
            onPress={() => setDraftArrest(UNKNOWN_TIME)}
          />
        </Row>
      </ListCard>
      <SectionLabel>{t("lateStart.alreadyDone")}</SectionLabel>
      <ListCard>
        {events.length === 0 && (
          <ItemLayout title={t("lateStart.empty.title")} subtitle={t("lateStart.empty.message")} />
        )}
        {events.map((event) => (
          <OptionRow
            key={event.id}
            buttons={
              <MinuteStepper
                session={session}
                subject={describeEvent(event, t)}
                tMs={getTimeMs(event)}
                initialMs={arrestMs ?? 0}
                range={{ minMs: arrestMs ?? arrestRange.minMs, maxMs: 0 }}
                onChange={(tMs) => setDraftTimesMs({ ...draftTimesMs, [event.id]: tMs })}
              />
            }
          >
            <Touchable style={styles.entry} onPress={() => openCorrection(event.id)}>
              {!isNarrow && <IconBadge {...getEventStyle(event)} size={34} />}
              <AppText variant="detail" weight="bold">
                {describeEvent(event, t)}
              </AppText>
            </Touchable>
          </OptionRow>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: RADII.badge + 2, flexGrow: 1, paddingHorizontal: SPACING.xs },
  entry: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: TARGET_SIZES.standard,
  },
});
