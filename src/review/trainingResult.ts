import * as v from "valibot";
import { getStandingErrors, gradeMegacode } from "../megacode/scoring";
import { getVerdict } from "../megacode/verdict";
import { debriefRecord } from "../practice/debrief";
import {
  CRITICAL_ERROR_IDS,
  RUBRIC_ITEM_IDS,
  type RubricItemId,
  SCENARIO_IDS,
} from "../record/megacodeRecord";
import type { MegacodeRecord } from "../record/sessionRecord";
import { integerSchema } from "../record/valueSchemas";

export const trainingResultSchema = v.object({
  scenarioId: v.picklist(SCENARIO_IDS),
  verdict: v.picklist(["pass", "notPassed", "notScored", "practice"]),
  /** Only a practice run has decisions. */
  decisions: v.optional(v.object({ rightCount: integerSchema, decisionCount: integerSchema })),
  total: v.nullable(integerSchema),
  metItemIds: v.array(v.picklist(RUBRIC_ITEM_IDS)),
  missedItemIds: v.array(v.picklist(RUBRIC_ITEM_IDS)),
  /** Each kind of critical error that was not withdrawn, once. */
  errorIds: v.array(v.picklist(CRITICAL_ERROR_IDS)),
});

export type TrainingResult = v.InferOutput<typeof trainingResultSchema>;

export function summarizeTraining(record: MegacodeRecord): TrainingResult {
  const { scenarioId, score } = record.session;
  const getItemIds = (isPassed: boolean): RubricItemId[] =>
    (score?.items ?? []).filter((item) => item.passed === isPassed).map((item) => item.id);

  const debrief = debriefRecord(record);
  const unscoredVerdict = debrief ? "practice" : "notScored";
  const errors = debrief?.errors ?? getStandingErrors(gradeMegacode(record));

  return {
    scenarioId,
    verdict: score ? getVerdict(score) : unscoredVerdict,
    decisions: debrief
      ? { rightCount: debrief.rightCount, decisionCount: debrief.decisionCount }
      : undefined,
    total: score && score.total,
    metItemIds: getItemIds(true),
    missedItemIds: getItemIds(false),
    errorIds: [...new Set(errors.map(({ errorId }) => errorId))],
  };
}
