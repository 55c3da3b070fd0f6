import type { AirwayMode } from "./sessionEvent";

/** Stored records refer to the ids in this file, so an id is never renamed or removed. */
export const SCENARIO_IDS = [
  "sinusBradycardia",
  "completeBlock",
  "unstableVt",
  "stableSvt",
  "refractoryVf",
  "hypovolemicPea",
] as const;
export type ScenarioId = (typeof SCENARIO_IDS)[number];

export const DIMENSION_IDS = ["leadership", "cpr", "rhythm", "electrical", "drugs"] as const;
export type DimensionId = (typeof DIMENSION_IDS)[number];

export const RUBRIC_ITEM_IDS = [
  "assignsRoles",
  "closedLoop",
  "summarizesAloud",
  "postRoscPlan",
  "ccfTarget",
  "compressionRate",
  "shortPauses",
  "depthAndRecoil",
  "standardRatio",
  "noBreathPauses",
  "namesRhythms",
  "judgesStability",
  "recognizesArrest",
  "rhythmCheckSpacing",
  "seeksCauses",
  "recognizesRosc",
  "firstShockTime",
  "noInappropriateShock",
  "resumesCpr",
  "clearsPatient",
  "preparesPacing",
  "startsPacing",
  "cardioverts",
  "firstEpinephrineTime",
  "epinephrineInterval",
  "antiarrhythmicAfterShocks",
  "noAntiarrhythmic",
  "accessAndFlush",
  "givesAtropine",
  "skipsAtropine",
  "givesAdenosine",
] as const;
export type RubricItemId = (typeof RUBRIC_ITEM_IDS)[number];

/** The instructor's own ticks. An entry overrides what the timeline decides. */
export type RubricMarks = Partial<Record<RubricItemId, boolean>>;

export interface MegacodeProgress {
  stageIndex: number;
  marks: RubricMarks;
}

export interface MegacodeScore {
  sessionId: string;
  standard: AirwayMode;
  dimensions: Record<DimensionId, number>;
  total: number;
  items: { id: RubricItemId; passed: boolean }[];
}
