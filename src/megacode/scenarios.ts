import type { ProcedureId } from "../clinical/findings";
import type { CauseId } from "../clinical/reversibleCauses";
import type { DrugId } from "../drugs/drugs";
import type { EventData } from "../record/eventData";
import { ARREST, ROSC } from "../record/eventFactories";
import type { ScenarioId } from "../record/megacodeRecord";
import type { MegacodeSession } from "../record/sessionRecord";
import type { PatientState } from "../session/patient/patientState";
import type { Timeline } from "../session/timeline";
import { type StageId, STAGES } from "./stages";

/** A drug, a procedure, any fluid, an advanced airway, or the cause being marked as treated. */
export type CauseTreatmentId = DrugId | ProcedureId | "fluid" | "airway" | "markedTreated";

interface Scenario {
  /** Runs store indexes into this list, so it never changes. */
  stageIds: [StageId, ...StageId[]];
  ageYears: number;
  causeId: CauseId;
  /** Any one of these treats the cause. */
  treatmentIds: CauseTreatmentId[];
}

const CORONARY_CAUSE: Pick<Scenario, "causeId" | "treatmentIds"> = {
  causeId: "coronaryThrombosis",
  treatmentIds: ["angiography", "markedTreated"],
};

/** Every scenario has a shockable and a non-shockable stage, so every shared item applies. */
export const SCENARIOS: Record<ScenarioId, Scenario> = {
  sinusBradycardia: {
    stageIds: ["sinusBradycardia", "persistentPvt", "pea", "rosc"],
    ageYears: 68,
    ...CORONARY_CAUSE,
  },
  completeBlock: {
    stageIds: ["completeBlock", "vf", "asystole", "pea", "rosc"],
    ageYears: 73,
    causeId: "toxins",
    treatmentIds: ["glucagon", "insulin"],
  },
  unstableVt: {
    stageIds: ["unstableVt", "persistentVf", "pea", "rosc"],
    ageYears: 61,
    ...CORONARY_CAUSE,
  },
  stableSvt: {
    stageIds: ["stableSvt", "unstableSvt", "pea", "vf", "rosc"],
    ageYears: 57,
    causeId: "pulmonaryEmbolism",
    treatmentIds: ["alteplase"],
  },
  refractoryVf: { stageIds: ["persistentVf", "pea", "rosc"], ageYears: 54, ...CORONARY_CAUSE },
  hypovolemicPea: {
    stageIds: ["pea", "asystole", "vf", "rosc"],
    ageYears: 72,
    causeId: "hypovolemia",
    treatmentIds: ["fluid"],
  },
  mobitzTwo: {
    stageIds: ["mobitzTwo", "persistentVf", "asystole", "rosc"],
    ageYears: 70,
    causeId: "tamponade",
    treatmentIds: ["markedTreated"],
  },
  hyperkalemia: {
    stageIds: ["junctionalEscape", "vf", "pea", "rosc"],
    ageYears: 59,
    causeId: "potassium",
    treatmentIds: ["calciumChloride", "calciumGluconate"],
  },
  unstableAf: {
    stageIds: ["unstableAf", "persistentVf", "pea", "rosc"],
    ageYears: 71,
    causeId: "hypoxia",
    treatmentIds: ["airway", "markedTreated"],
  },
  torsades: {
    stageIds: ["torsades", "pea", "rosc"],
    ageYears: 46,
    causeId: "potassium",
    treatmentIds: ["markedTreated"],
  },
  opioidAsystole: {
    stageIds: ["asystole", "persistentVf", "rosc"],
    ageYears: 34,
    causeId: "toxins",
    treatmentIds: ["naloxone"],
  },
  pneumothorax: {
    stageIds: ["sinusTachycardia", "pea", "pvt", "rosc"],
    ageYears: 63,
    causeId: "tensionPneumothorax",
    treatmentIds: ["markedTreated"],
  },
};

export function opensWithPulse(scenarioId: ScenarioId): boolean {
  return STAGES[SCENARIOS[scenarioId].stageIds[0]].vitals !== null;
}

export function getStageId(scenarioId: ScenarioId, stageIndex: number): StageId {
  return SCENARIOS[scenarioId].stageIds[stageIndex] ?? "rosc";
}

export function getStageIndex(session: MegacodeSession, timeline: Timeline): number {
  return (
    timeline.findLast((event) => event.type === "stage")?.payload.stageIndex ??
    session.initialStageIndex
  );
}

/** Returns what entering a stage logs: the stage, and any arrest or pulse that comes with it. */
export function getStageFacts(
  scenarioId: ScenarioId,
  stageIndex: number,
  patient: PatientState,
): EventData[] {
  const stageData: EventData = { type: "stage", payload: { stageIndex } };
  const hasPulse = STAGES[getStageId(scenarioId, stageIndex)].vitals !== null;
  if (hasPulse === (patient.phase === "pulse")) return [stageData];
  return [stageData, hasPulse ? ROSC : ARREST];
}
