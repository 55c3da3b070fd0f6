import {
  DIMENSION_IDS,
  type DimensionId,
  type MegacodeScore,
  type RubricItemId,
} from "../record/megacodeRecord";
import { getRecordedMs, type MegacodeRecord } from "../record/sessionRecord";
import { getAirwayMode } from "../session/patient/patientState";
import { buildRecordTimeline, getPatientState } from "../session/timeline";
import { type CriticalError, findCriticalErrors } from "./criticalErrors";
import type { Evidence } from "./evidence/evidence";
import { EVIDENCE_RULES, getRubric } from "./rubric";
import { createExaminedRun } from "./run";
import { MAX_DIMENSION_POINTS } from "./verdict";

export interface GradedItem {
  id: RubricItemId;
  dimensionId: DimensionId;
  /** `null` while neither the instructor nor the timeline has judged it. */
  isPassed: boolean | null;
  /** The instructor's own judgment, which wins over the evidence. */
  mark: boolean | undefined;
  evidence: Evidence | null;
}

export interface GradedError extends CriticalError {
  isWithdrawn: boolean;
}

export interface Grading {
  items: GradedItem[];
  errors: GradedError[];
  /** An item that is not judged earns no points. */
  score: MegacodeScore;
}

export function gradeMegacode(record: MegacodeRecord, endMs = getRecordedMs(record)): Grading {
  const { id: sessionId, scenarioId, marks, withdrawnErrorKeys } = record.session;
  const run = createExaminedRun(scenarioId, buildRecordTimeline(record), endMs);
  const standard = getAirwayMode(getPatientState(run.timeline));
  const rubric = getRubric(scenarioId, standard);

  const items = DIMENSION_IDS.flatMap((dimensionId) =>
    rubric[dimensionId].map((id) => {
      const evidence = EVIDENCE_RULES[id]?.(run) ?? null;
      return {
        id,
        dimensionId,
        evidence,
        mark: marks[id],
        isPassed: marks[id] ?? evidence?.isPassed ?? null,
      };
    }),
  );
  const errors = findCriticalErrors(run, marks).map((error) => ({
    ...error,
    isWithdrawn: withdrawnErrorKeys.includes(error.key),
  }));

  const dimensions = { leadership: 0, cpr: 0, rhythm: 0, electrical: 0, drugs: 0 };
  for (const { dimensionId, isPassed } of items) {
    if (isPassed) dimensions[dimensionId] += MAX_DIMENSION_POINTS / rubric[dimensionId].length;
  }
  const total = Object.values(dimensions).reduce((sum, points) => sum + points);
  const scoredItems = items.map(({ id, isPassed }) => ({ id, passed: isPassed ?? false }));

  return { items, errors, score: { sessionId, standard, dimensions, total, items: scoredItems } };
}

export function getUnjudgedItems(items: GradedItem[]): GradedItem[] {
  return items.filter(({ isPassed }) => isPassed === null);
}

export function getStandingErrors({ errors }: Grading): GradedError[] {
  return errors.filter(({ isWithdrawn }) => !isWithdrawn);
}

/** Returns the mark after a tap on an item's checkbox. `undefined` hands it back to the timeline. */
export function getToggledMark({ isPassed, evidence }: GradedItem): boolean | undefined {
  return !isPassed === (evidence?.isPassed ?? false) ? undefined : !isPassed;
}
