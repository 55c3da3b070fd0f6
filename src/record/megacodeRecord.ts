import { z } from "zod";
import { AIRWAY_MODES } from "./eventData";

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
export const rubricMarksSchema = z.partialRecord(z.enum(RUBRIC_ITEM_IDS), z.boolean());
export type RubricMarks = z.infer<typeof rubricMarksSchema>;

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

export const megacodeScoreSchema = z.object({
  sessionId: z.string(),
  standard: z.enum(AIRWAY_MODES),
  dimensions: z.record(z.enum(DIMENSION_IDS), z.int()),
  total: z.int(),
  items: z.array(z.object({ id: z.enum(RUBRIC_ITEM_IDS), passed: z.boolean() })),
});
export type MegacodeScore = z.infer<typeof megacodeScoreSchema>;
