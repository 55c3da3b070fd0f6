import type { StripId } from "../ecg/strips";
import type { RubricItemId, ScenarioId } from "../record/megacodeRecord";
import type { MegacodeSession } from "../record/sessionRecord";
import type { Timeline } from "../session/timeline";

interface Vitals {
  heartRateBpm: number;
  bloodPressureMmHg: string;
  spo2Percent: number;
}

/** `vitals` is `null` in a stage with no pulse. */
export const STAGES = {
  sinusBradycardia: {
    stripId: "sinusBradycardia",
    vitals: { heartRateBpm: 40, bloodPressureMmHg: "78/46", spo2Percent: 93 },
  },
  completeBlock: {
    stripId: "completeBlock",
    vitals: { heartRateBpm: 33, bloodPressureMmHg: "70/40", spo2Percent: 91 },
  },
  unstableVt: {
    stripId: "monomorphicVt",
    vitals: { heartRateBpm: 175, bloodPressureMmHg: "74/44", spo2Percent: 90 },
  },
  stableSvt: {
    stripId: "svt",
    vitals: { heartRateBpm: 185, bloodPressureMmHg: "118/76", spo2Percent: 97 },
  },
  unstableSvt: {
    stripId: "svt",
    vitals: { heartRateBpm: 185, bloodPressureMmHg: "72/40", spo2Percent: 91 },
  },
  persistentPvt: { stripId: "monomorphicVt", vitals: null },
  persistentVf: { stripId: "vf", vitals: null },
  vf: { stripId: "vf", vitals: null },
  pea: { stripId: "pea", vitals: null },
  asystole: { stripId: "asystole", vitals: null },
  rosc: {
    stripId: "sinusTachycardia",
    vitals: { heartRateBpm: 120, bloodPressureMmHg: "86/50", spo2Percent: 94 },
  },
} satisfies Record<string, { stripId: StripId; vitals: Vitals | null }>;

export type StageId = keyof typeof STAGES;

interface Scenario {
  stageIds: [StageId, ...StageId[]];
  /** The rubric items that this scenario adds to those shared by all. */
  electricalItemIds: RubricItemId[];
  drugItemIds: RubricItemId[];
}

/** Every scenario has a shockable and a non-shockable stage, so every shared item applies. */
export const SCENARIOS: Record<ScenarioId, Scenario> = {
  sinusBradycardia: {
    stageIds: ["sinusBradycardia", "persistentPvt", "pea", "rosc"],
    electricalItemIds: ["preparesPacing"],
    drugItemIds: ["givesAtropine", "antiarrhythmicAfterShocks"],
  },
  completeBlock: {
    stageIds: ["completeBlock", "vf", "asystole", "pea", "rosc"],
    electricalItemIds: ["startsPacing"],
    drugItemIds: ["skipsAtropine", "noAntiarrhythmic"],
  },
  unstableVt: {
    stageIds: ["unstableVt", "persistentVf", "pea", "rosc"],
    electricalItemIds: ["cardioverts"],
    drugItemIds: ["antiarrhythmicAfterShocks"],
  },
  stableSvt: {
    stageIds: ["stableSvt", "unstableSvt", "pea", "vf", "rosc"],
    electricalItemIds: ["cardioverts"],
    drugItemIds: ["givesAdenosine", "noAntiarrhythmic"],
  },
  refractoryVf: {
    stageIds: ["persistentVf", "pea", "rosc"],
    electricalItemIds: [],
    drugItemIds: ["antiarrhythmicAfterShocks"],
  },
  hypovolemicPea: {
    stageIds: ["pea", "asystole", "vf", "rosc"],
    electricalItemIds: [],
    drugItemIds: ["noAntiarrhythmic"],
  },
};

export function opensWithPulse(scenarioId: ScenarioId): boolean {
  return STAGES[SCENARIOS[scenarioId].stageIds[0]].vitals !== null;
}

export function getStageIndex(session: MegacodeSession, timeline: Timeline): number {
  return (
    timeline.findLast((event) => event.type === "stage")?.payload.stageIndex ??
    session.initialStageIndex
  );
}
