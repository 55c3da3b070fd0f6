import { getExaminedCondition, getMonitorState } from "../../megacode/monitorState";
import { getStageItemIds } from "../../megacode/rubric";
import { getStageId, getStageIndex } from "../../megacode/scenarios";
import { gradeMegacode } from "../../megacode/scoring";
import { isMegacodeRecord, type MegacodeSession } from "../../record/sessionRecord";
import { getPatientState } from "../../session/timeline";
import { floorToSecond } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import { selectActiveRecord, selectElapsedMs, selectTimeline } from "./sessionSelectors";

/** Changes once a second and with each entry, and is never earlier than the last one. */
export function selectRunTimeMs(state: RootState): number {
  return Math.max(
    floorToSecond(selectElapsedMs(state)),
    state.activeRecord?.clockAnchor.elapsedMs ?? 0,
  );
}

export const selectRunningGrading = createSelector(
  [selectActiveRecord, selectRunTimeMs],
  (record, runTimeMs) => (isMegacodeRecord(record) ? gradeMegacode(record, runTimeMs) : null),
);

export function selectMegacodeSession({ activeRecord }: RootState): MegacodeSession | null {
  return isMegacodeRecord(activeRecord) ? activeRecord.session : null;
}

export function selectIsTraining(state: RootState): boolean {
  return selectMegacodeSession(state) !== null;
}

export const selectStageIndex = createSelector(
  [selectMegacodeSession, selectTimeline],
  (session, timeline) => (session ? getStageIndex(session, timeline) : 0),
);

/** The rubric items of the current stage, in that stage's order. */
export const selectStageItems = createSelector(
  [selectMegacodeSession, selectStageIndex, selectRunningGrading],
  (session, stageIndex, grading) =>
    session && grading
      ? getStageItemIds(session.scenarioId, stageIndex).flatMap((itemId) =>
          grading.items.filter(({ id }) => id === itemId),
        )
      : [],
);

export const selectExaminedMonitor = createSelector(
  [selectMegacodeSession, selectStageIndex, selectTimeline, selectRunTimeMs],
  (session, stageIndex, timeline, runTimeMs) =>
    session &&
    getMonitorState(
      getExaminedCondition(getStageId(session.scenarioId, stageIndex), getPatientState(timeline)),
      timeline,
      runTimeMs,
    ),
);
