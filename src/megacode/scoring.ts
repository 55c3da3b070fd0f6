import {
  DIMENSION_IDS,
  type DimensionId,
  type MegacodeScore,
  type RubricItemId,
} from "../record/megacodeRecord";
import type { SessionRecord } from "../record/sessionRecord";
import { getAirwayMode } from "../session/patient/patientState";
import { buildRecordTimeline, getPatientState } from "../session/timeline";
import type { Evidence } from "./evidence/evidence";
import { EVIDENCE_RULES, getRubric } from "./rubric";
import { MAX_DIMENSION_POINTS } from "./verdict";

export interface GradedItem {
  id: RubricItemId;
  dimensionId: DimensionId;
  isPassed: boolean;
  evidence: Evidence | null;
}

export interface Grading {
  items: GradedItem[];
  score: MegacodeScore;
}

/**
 * Grades a Megacode up to `endMs`, or returns `null` for a live session. The instructor's mark
 * wins over the evidence, and an item with neither is not passed.
 */
export function gradeMegacode(record: SessionRecord, endMs: number): Grading | null {
  const { session } = record;
  if (session.kind !== "megacode") return null;
  const timeline = buildRecordTimeline(record);
  const standard = getAirwayMode(getPatientState(timeline));
  const rubric = getRubric(session.scenarioId, standard);

  const items = DIMENSION_IDS.flatMap((dimensionId) =>
    rubric[dimensionId].map((id) => {
      const evidence = EVIDENCE_RULES[id]?.(timeline, endMs) ?? null;
      return {
        id,
        dimensionId,
        evidence,
        isPassed: session.marks[id] ?? evidence?.isPassed ?? false,
      };
    }),
  );

  const dimensions = { leadership: 0, cpr: 0, rhythm: 0, electrical: 0, drugs: 0 };
  for (const { dimensionId, isPassed } of items) {
    if (isPassed) dimensions[dimensionId] += MAX_DIMENSION_POINTS / rubric[dimensionId].length;
  }
  const total = Object.values(dimensions).reduce((sum, points) => sum + points);
  const scoredItems = items.map(({ id, isPassed }) => ({ id, passed: isPassed }));
  return {
    items,
    score: { sessionId: session.id, standard, dimensions, total, items: scoredItems },
  };
}
