import * as v from "valibot";
import { AIRWAY_MODES } from "./eventData";
import { integerSchema } from "./valueSchemas";

/** Stored records refer to the ids in this file, so an id is never renamed or removed. */
export const SCENARIO_IDS = [
  "sinusBradycardia",
  "completeBlock",
  "unstableVt",
  "stableSvt",
  "refractoryVf",
  "hypovolemicPea",
  "mobitzTwo",
  "hyperkalemia",
  "unstableAf",
  "torsades",
  "opioidAsystole",
  "pneumothorax",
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
  "givesMagnesium",
  "sparesSinusTachycardia",
  "treatsCause",
] as const;
export type RubricItemId = (typeof RUBRIC_ITEM_IDS)[number];

/** The instructor's own ticks. An entry overrides what the timeline decides. */
export const rubricMarksSchema = v.record(v.picklist(RUBRIC_ITEM_IDS), v.boolean());
export type RubricMarks = v.InferOutput<typeof rubricMarksSchema>;

export const CRITICAL_ERROR_IDS = [
  "shockedNonShockable",
  "unsynchronizedShock",
  "notCleared",
  "wrongDose",
  "wrongEnergy",
  "conflictingDrug",
  "epinephrineWithPulse",
  "noCpr",
] as const;
export type CriticalErrorId = (typeof CRITICAL_ERROR_IDS)[number];

export const megacodeScoreSchema = v.object({
  sessionId: v.string(),
  standard: v.picklist(AIRWAY_MODES),
  dimensions: v.object(v.entriesFromList(DIMENSION_IDS, integerSchema)),
  total: integerSchema,
  items: v.array(v.object({ id: v.picklist(RUBRIC_ITEM_IDS), passed: v.boolean() })),
});
export type MegacodeScore = v.InferOutput<typeof megacodeScoreSchema>;
