import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TimeStepper } from "../../components/entry/TimeStepper";
import { KeepOpenButton } from "../../components/session/KeepOpenButton";
import { OutcomeChoice } from "../../components/session/OutcomeChoice";
import { RecordGapItem } from "../../components/session/RecordGapItem";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Disclosure } from "../../components/ui/Disclosure";
import { Grid } from "../../components/ui/Grid";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { Column } from "../../components/ui/Stack";
import { describeArrestDetails } from "../../src/format/describeSummary";
import { formatClockMinute, getLocalTimestamp } from "../../src/format/formatSessionTime";
import { EFFORTS_STOPPED } from "../../src/record/eventFactories";
import { OUTCOMES } from "../../src/record/sessionRecord";
import { clampTimeMs } from "../../src/record/timeLimits";
import {
  getArrestEndRange,
  getImpliedOutcome,
  needsArrestEnd,
  suggestArrestEndMs,
} from "../../src/session/arrestEnd";
import { getRecordGaps } from "../../src/session/recordGaps";
import { getPatientState } from "../../src/session/timeline";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import {
  selectIsIdle,
  selectSessionEndMs,
  selectTimeline,
} from "../../src/store/selectors/sessionSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { endSession } from "../../src/store/thunks/sessionThunks";
import type { RouteProps } from "../navigation/routes";

export function EndSessionSheet({ navigation }: RouteProps<"EndSession">): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeSheet = useCloseSheet();

  const session = useAppSelector((state) => state.activeRecord?.session);
  const timeline = useAppSelector(selectTimeline);
  const isIdle = useAppSelector(selectIsIdle);
  // The sheet's suggestions are fixed when it opens, so the clock changes nothing under a finger.
  const [openedAtMs] = useState(() => selectSessionEndMs(store.getState()));
  const [outcome, setOutcome] = useState(() => getImpliedOutcome(timeline, openedAtMs));
  const [chosenEndMs, setChosenEndMs] = useState<number | null>(null);
  if (!session) return null;

  const patient = getPatientState(timeline);
  const range = getArrestEndRange(timeline, Math.max(openedAtMs, timeline.at(-1)?.tMs ?? 0));
  const endMs = clampTimeMs(chosenEndMs ?? suggestArrestEndMs(timeline, openedAtMs), range);
  const describeEnd = (isRosc: boolean, tMs: number): string =>
    t(isRosc ? "end.roscAt" : "end.stoppedAt", { time: getLocalTimestamp(session, tMs).time });
  const suggestionBasis = t(endMs < openedAtMs ? "end.whenCprStopped" : "end.now");
  const loggedEnd =
    patient.episodeCount > 0 &&
    patient.phase !== "arrest" &&
    patient.phaseEvent?.timing !== "untimed"
      ? patient.phaseEvent
      : null;

  const finishSession = (): void => {
    navigation.popToTop();
    navigation.navigate("SessionReview", { sessionId: session.id });

    store.dispatch(endSession(outcome ?? null, endMs));
  };

  const footer = (
    <Column gap="sm">
      <Grid columnCount={2}>
        {patient.phase === "arrest" && !isIdle && (
          <Button
            label={t("end.stopCues")}
            tone="neutral"
            variant="outlined"
            size="medium"
            onPress={() =>
              closeSheet(() =>
                store.dispatch(logEvent(EFFORTS_STOPPED, { tMs: endMs, timing: "live" })),
              )
            }
          />
        )}
        <Button
          label={t("end.title")}
          style={{ flexGrow: 1 }}
          tone="danger"
          size="medium"
          disabled={outcome === undefined}
          onPress={finishSession}
        />
      </Grid>
      <KeepOpenButton />
    </Column>
  );

  return (
    <BottomSheet
      mayCoverTimer
      title={t("end.title")}
      subtitle={
        isIdle
          ? t("end.idleSubtitle", { time: formatClockMinute(session, openedAtMs) })
          : t(outcome === undefined ? "end.chooseOutcome" : "end.subtitle")
      }
      footer={footer}
    >
      <OutcomeChoice
        outcomes={patient.episodeCount > 0 ? OUTCOMES : [null, ...OUTCOMES]}
        value={outcome}
        onChange={setOutcome}
      />
      <ListCard>
        {loggedEnd && !isIdle && (
          <MenuItem
            title={describeEnd(patient.phase === "pulse", loggedEnd.tMs)}
            subtitle={t("end.asLogged")}
            onPress={() => navigation.navigate("Correction", { eventId: loggedEnd.id })}
          />
        )}
        {needsArrestEnd(patient, outcome) && (
          <Disclosure
            summary={
              <ItemLayout
                title={describeEnd(outcome === "rosc", endMs)}
                subtitle={chosenEndMs === null ? suggestionBasis : t("end.changed")}
              />
            }
          >
            <TimeStepper tMs={endMs} range={range} onChange={setChosenEndMs} />
          </Disclosure>
        )}
        {patient.phase === "arrest" && !needsArrestEnd(patient, outcome) && (
          <ItemLayout title={t("end.stillInArrest")} subtitle={t("end.figuresRunToEnd")} />
        )}
        {!isIdle &&
          getRecordGaps(timeline).map((gap, index) => (
            <RecordGapItem key={index} session={session} gap={gap} />
          ))}
        {patient.episodeCount > 0 && (
          <MenuItem
            title={t("end.details.title")}
            subtitle={describeArrestDetails(session.details, t) || t("end.details.optional")}
            onPress={() => navigation.navigate("ArrestDetails")}
          />
        )}
      </ListCard>
    </BottomSheet>
  );
}
