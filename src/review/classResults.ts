import {
  CRITICAL_ERROR_IDS,
  type CriticalErrorId,
  RUBRIC_ITEM_IDS,
  type RubricItemId,
} from "../record/megacodeRecord";
import type { HistoryEntry } from "./historyEntry";
import type { TrainingResult } from "./trainingResult";

const MAX_MISSED_ITEM_COUNT = 4;

interface ClassResults {
  scoredCount: number;
  passCount: number;
  unscoredCount: number;
  /** The items that were missed most, with the runs whose rubric had them. */
  missedItems: { itemId: RubricItemId; metCount: number; totalCount: number }[];
  /** Most frequent first. Runs that are not scored count too. */
  errors: { errorId: CriticalErrorId; runCount: number }[];
}

export function calculateClassResults(entries: HistoryEntry[]): ClassResults {
  const results = entries
    .flatMap(({ training }) => training ?? [])
    .filter(({ verdict }) => verdict !== "practice");
  const countRuns = (isMatch: (result: TrainingResult) => boolean): number =>
    results.filter(isMatch).length;

  const missedItems = RUBRIC_ITEM_IDS.map((itemId) => ({
    itemId,
    missCount: countRuns(({ missedItemIds }) => missedItemIds.includes(itemId)),
  }))
    .filter(({ missCount }) => missCount > 0)
    .sort((first, second) => second.missCount - first.missCount)
    .slice(0, MAX_MISSED_ITEM_COUNT)
    .map(({ itemId, missCount }) => {
      const metCount = countRuns(({ metItemIds }) => metItemIds.includes(itemId));
      return { itemId, metCount, totalCount: metCount + missCount };
    });

  return {
    scoredCount: countRuns(({ total }) => total !== null),
    passCount: countRuns(({ verdict }) => verdict === "pass"),
    unscoredCount: countRuns(({ verdict }) => verdict === "notScored"),
    missedItems,
    errors: CRITICAL_ERROR_IDS.map((errorId) => ({
      errorId,
      runCount: countRuns(({ errorIds }) => errorIds.includes(errorId)),
    }))
      .filter(({ runCount }) => runCount > 0)
      .sort((first, second) => second.runCount - first.runCount),
  };
}
