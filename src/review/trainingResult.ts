import { z } from "zod";
import { getStandingErrors, gradeMegacode } from "../megacode/scoring";
import { getVerdict } from "../megacode/verdict";
import {
  CRITICAL_ERROR_IDS,
  RUBRIC_ITEM_IDS,
  type RubricItemId,
  SCENARIO_IDS,
} from "../record/megacodeRecord";
import type { MegacodeRecord } from "../record/sessionRecord";

export const trainingResultSchema = z.object({
  scenarioId: z.enum(SCENARIO_IDS),
  verdict: z.enum(["pass", "notPassed", "notScored"]),
  total: z.int().nullable(),
  metItemIds: z.array(z.enum(RUBRIC_ITEM_IDS)),
  missedItemIds: z.array(z.enum(RUBRIC_ITEM_IDS)),
  /** Each kind of critical error that stands, once. */
  errorIds: z.array(z.enum(CRITICAL_ERROR_IDS)),
});

export type TrainingResult = z.infer<typeof trainingResultSchema>;

export function summarizeTraining(record: MegacodeRecord): TrainingResult {
  const { scenarioId, score } = record.session;
  const getItemIds = (isPassed: boolean): RubricItemId[] =>
    (score?.items ?? []).filter((item) => item.passed === isPassed).map((item) => item.id);

  return {
    scenarioId,
    verdict: score ? getVerdict(score) : "notScored",
    total: score && score.total,
    metItemIds: getItemIds(true),
    missedItemIds: getItemIds(false),
    errorIds: [...new Set(getStandingErrors(gradeMegacode(record)).map(({ errorId }) => errorId))],
  };
}
