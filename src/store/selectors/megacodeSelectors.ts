import { getStageIndex } from "../../megacode/scenarios";
import { gradeMegacode } from "../../megacode/scoring";
import type { MegacodeSession } from "../../record/sessionRecord";
import { floorToSecond } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import { selectActiveRecord, selectElapsedMs, selectTimeline } from "./sessionSelectors";

/** Grades the open Megacode once a second and after each change to its record. */
export const selectRunningGrading = createSelector(
  [selectActiveRecord, (state: RootState) => floorToSecond(selectElapsedMs(state))],
  (record, elapsedMs) =>
    record && gradeMegacode(record, Math.max(elapsedMs, record.clockAnchor.elapsedMs)),
);

export function selectMegacodeSession({ activeRecord }: RootState): MegacodeSession | null {
  return activeRecord?.session.kind === "megacode" ? activeRecord.session : null;
}

export const selectStageIndex = createSelector(
  [selectMegacodeSession, selectTimeline],
  (session, timeline) => (session ? getStageIndex(session, timeline) : 0),
);
