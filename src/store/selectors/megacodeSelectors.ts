import { gradeMegacode } from "../../megacode/scoring";
import { createSelector } from "./createSelector";
import { selectActiveRecord, selectDisplayedElapsedMs } from "./sessionSelectors";

/** Grades the open Megacode once a second and after each change to its record. */
export const selectRunningGrading = createSelector(
  [selectActiveRecord, selectDisplayedElapsedMs],
  (record, elapsedMs) =>
    record && gradeMegacode(record, Math.max(elapsedMs, record.clockAnchor.elapsedMs)),
);
