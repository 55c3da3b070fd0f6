import type { FindingId } from "../clinical/findings";
import { getRhythmCategory, isNonShockable, isRhythmInGroup } from "../clinical/rhythms";
import { LOW_SYSTOLIC_MMHG } from "../clinical/vitalSigns";
import type { DrugId } from "../drugs/drugs";
import {
  getRegimen,
  getRegimenIdsOfDrug,
  isArrestRegimen,
  type RegimenId,
} from "../drugs/regimens";
import { getQrsWidth, type GivenDose, type PatientState } from "./patient/patientState";

interface Conflict {
  isOnRecord(patient: PatientState): boolean;
  regimenIds: RegimenId[];
}

const ADENOSINE = getRegimenIdsOfDrug("adenosine");
const AMIODARONE = getRegimenIdsOfDrug("amiodarone");
const AMIODARONE_WITH_PULSE = AMIODARONE.filter((regimenId) => !isArrestRegimen(regimenId));
const LIDOCAINE = getRegimenIdsOfDrug("lidocaine");
const CALCIUM_BLOCKERS: RegimenId[] = ["diltiazemRateControl", "verapamilRateControl"];
const BETA_BLOCKERS: RegimenId[] = ["metoprololRateControl", "esmololRateControl"];
const RATE_BLOCKERS = [...CALCIUM_BLOCKERS, ...BETA_BLOCKERS];
const NODAL_DRUGS: RegimenId[] = [...ADENOSINE, ...RATE_BLOCKERS, "digoxinRateControl"];

type FindingConflictId = Exclude<FindingId, "pregnancy">;

/** What each finding rules out. */
const FINDING_CONFLICTS: Record<FindingConflictId, RegimenId[]> = {
  preexcitation: [...NODAL_DRUGS, ...AMIODARONE_WITH_PULSE],
  possiblePreexcitation: [...NODAL_DRUGS, ...AMIODARONE_WITH_PULSE],
  asthma: [...ADENOSINE, ...BETA_BLOCKERS],
  conductionDisease: NODAL_DRUGS,
  infranodalBlock: [...NODAL_DRUGS, "atropineBradycardia"],
  heartFailure: [...RATE_BLOCKERS, "procainamideWideComplex"],
  transplant: ["atropineBradycardia", "adenosineStandard"],
  centralLine: ["adenosineStandard"],
  interactingDrug: ["adenosineStandard"],
  adenosineException: ["adenosineStandard"],
  longQt: [...AMIODARONE, "procainamideWideComplex"],
  torsades: [...AMIODARONE, "procainamideWideComplex"],
  deepHypothermia: ["epinephrineArrest"],
  cardiacSurgery: ["epinephrineArrest"],
  localAnestheticToxicity: ["epinephrineArrest", ...LIDOCAINE, ...RATE_BLOCKERS],
};

/** What the patient's present state, and each drug already given, rules out. */
const STATE_CONFLICTS = {
  afOrFlutter: {
    isOnRecord: ({ rhythm }) => isRhythmInGroup(rhythm?.code, "afOrFlutter"),
    regimenIds: ADENOSINE,
  },
  irregularWideQrs: {
    isOnRecord: ({ rhythm }) => isRhythmInGroup(rhythm?.code, "wideIrregular"),
    regimenIds: ADENOSINE,
  },
  unstableWideQrs: {
    isOnRecord: (patient) => isWideTachycardia(patient) && isUnstable(patient),
    regimenIds: ADENOSINE,
  },
  wideQrs: { isOnRecord: isWideTachycardia, regimenIds: CALCIUM_BLOCKERS },
  bradycardia: {
    isOnRecord: ({ rhythm }) => getRhythmCategory(rhythm?.code) === "slow",
    regimenIds: NODAL_DRUGS,
  },
  pacing: { isOnRecord: ({ pacing }) => pacing !== null, regimenIds: NODAL_DRUGS },
  unstable: { isOnRecord: isUnstable, regimenIds: RATE_BLOCKERS },
  lowPressure: {
    isOnRecord: ({ vitals }) => (vitals.systolicMmHg?.value ?? Infinity) < LOW_SYSTOLIC_MMHG,
    regimenIds: RATE_BLOCKERS,
  },
  nonShockable: {
    isOnRecord: ({ rhythm }) => isNonShockable(rhythm?.code),
    regimenIds: [...AMIODARONE, ...LIDOCAINE],
  },
  diltiazemGiven: createRateBlockerConflict("diltiazem"),
  verapamilGiven: createRateBlockerConflict("verapamil"),
  metoprololGiven: createRateBlockerConflict("metoprolol"),
  esmololGiven: createRateBlockerConflict("esmolol"),
  amiodaroneGiven: {
    isOnRecord: (patient) => getDrugDoses(patient, "amiodarone").some((dose) => !dose.isInArrest),
    regimenIds: ["procainamideWideComplex"],
  },
  procainamideGiven: {
    isOnRecord: (patient) => getDrugDoses(patient, "procainamide").some((dose) => !dose.isInArrest),
    regimenIds: AMIODARONE_WITH_PULSE,
  },
  amiodaroneInUse: {
    isOnRecord: (patient) => isAntiarrhythmicInUse(patient, "amiodaroneArrest"),
    regimenIds: ["lidocaineArrest"],
  },
  lidocaineInUse: {
    isOnRecord: (patient) => isAntiarrhythmicInUse(patient, "lidocaineArrest"),
    regimenIds: ["amiodaroneArrest"],
  },
} satisfies Record<string, Conflict>;

type StateConflictId = keyof typeof STATE_CONFLICTS;
export type ConflictId = FindingConflictId | StateConflictId;

const STATE_CONFLICT_IDS = Object.keys(STATE_CONFLICTS) as StateConflictId[];

/** Returns the first reason on record not to give a regimen, or `null` if there is none. */
export function findConflict(patient: PatientState, regimenId: RegimenId): ConflictId | null {
  return getConflicts(patient, regimenId)[0] ?? null;
}

export function getConflicts(patient: PatientState, regimenId: RegimenId): ConflictId[] {
  const stateConflictIds = STATE_CONFLICT_IDS.filter((conflictId) => {
    const conflict: Conflict = STATE_CONFLICTS[conflictId];
    return conflict.regimenIds.includes(regimenId) && conflict.isOnRecord(patient);
  });
  return [...getConflictingFindings(patient, regimenId), ...stateConflictIds];
}

function getConflictingFindings(patient: PatientState, regimenId: RegimenId): FindingConflictId[] {
  return patient.findingIds
    .filter((findingId) => findingId !== "pregnancy")
    .filter((findingId) => FINDING_CONFLICTS[findingId].includes(regimenId));
}

function createRateBlockerConflict(drugId: DrugId): Conflict {
  return {
    isOnRecord: (patient) => getDrugDoses(patient, drugId).length > 0,
    regimenIds: RATE_BLOCKERS.filter((regimenId) => getRegimen(regimenId).drugId !== drugId),
  };
}

/** An arrest keeps to the antiarrhythmic that it began with, unless a finding rules that one out. */
function isAntiarrhythmicInUse(patient: PatientState, regimenId: RegimenId): boolean {
  const doses = getDrugDoses(patient, getRegimen(regimenId).drugId);
  return (
    doses.some((dose) => dose.isInArrest) && getConflictingFindings(patient, regimenId).length === 0
  );
}

function getDrugDoses({ doses }: PatientState, drugId: DrugId): GivenDose[] {
  return doses.filter((dose) => dose.payload.drugId === drugId);
}

function isWideTachycardia(patient: PatientState): boolean {
  return getQrsWidth(patient) === "wide" && getRhythmCategory(patient.rhythm?.code) !== "slow";
}

/** Polymorphic VT always counts as unstable. */
function isUnstable({ stability, rhythm }: PatientState): boolean {
  return stability === "unstable" || isRhythmInGroup(rhythm?.code, "polymorphicVt");
}
