import type { CauseId } from "../clinical/reversibleCauses";
import { isRhythmInGroup, type RhythmCode } from "../clinical/rhythms";
import type { DrugId } from "../drugs/drugs";
import {
  getRegimen,
  getRegimenIdsOfDrug,
  isArrestRegimen,
  REGIMEN_IDS,
  type RegimenId,
} from "../drugs/regimens";
import { findConflict } from "./conflicts";
import { hasFinding, type PatientState } from "./patient/patientState";

const ADENOSINE_IDS = getRegimenIdsOfDrug("adenosine");

/** The first group that covers the rhythm decides. */
const REGIMENS_BY_RHYTHM: [RhythmCode, RegimenId[]][] = [
  ["bradycardia", ["atropineBradycardia", "epinephrineBradycardia", "dopamineBradycardia"]],
  ["polymorphicVt", ["magnesiumWithPulse", "lidocaineWithPulse"]],
  ["preexcitedAf", ["procainamideWideComplex"]],
  [
    "afOrFlutter",
    [
      "diltiazemRateControl",
      "metoprololRateControl",
      "amiodaroneRateControl",
      "digoxinRateControl",
    ],
  ],
  ["wideRegular", ["amiodaroneWideComplex", "procainamideWideComplex", "adenosineStandard"]],
  ["narrowRegular", [...ADENOSINE_IDS, "diltiazemRateControl", "metoprololRateControl"]],
];

const POST_ROSC_IDS: RegimenId[] = [
  "norepinephrinePostRosc",
  "epinephrinePostRosc",
  "dopaminePostRosc",
];
const UNNAMED_RHYTHM_IDS: RegimenId[] = [
  "atropineBradycardia",
  "adenosineStandard",
  "amiodaroneWideComplex",
];

/** A regimen listed here fits only while its condition holds. */
const CONDITIONS: Partial<Record<RegimenId, (patient: PatientState) => boolean>> = {
  magnesiumArrest: (patient) => hasFinding(patient, "torsades") || hasFinding(patient, "longQt"),
  calciumChlorideArrest: (patient) => isCauseLikely(patient, "potassium"),
  calciumGluconateArrest: (patient) => isCauseLikely(patient, "potassium"),
  bicarbonateArrest: (patient) => isCauseLikely(patient, "potassium"),
  alteplaseArrest: (patient) => isCauseLikely(patient, "pulmonaryEmbolism"),
  lipidArrest: (patient) => hasFinding(patient, "localAnestheticToxicity"),
  adenosineTransplant: (patient) => hasFinding(patient, "transplant"),
  adenosineCentralLine: (patient) => hasFinding(patient, "centralLine"),
  adenosineInteraction: (patient) => hasFinding(patient, "interactingDrug"),
};

/**
 * Splits the arrest regimens, or those for a pulse, into the few that fit this patient and the
 * rest. One already given fits. One with a conflict comes last in its part.
 */
export function partitionRegimens(
  patient: PatientState,
  isForArrest: boolean,
): Record<"fittingIds" | "otherIds", RegimenId[]> {
  const allIds = REGIMEN_IDS.filter(
    (id) => isArrestRegimen(id) === isForArrest && !isRunningInfusion(patient, id),
  );
  const indicatedIds = (isForArrest ? allIds : getPulseRegimenIds(patient)).filter(
    (id) => allIds.includes(id) && (CONDITIONS[id]?.(patient) ?? true),
  );
  const givenIds = allIds.filter((id) =>
    patient.doses.some((dose) => dose.payload.regimenId === id),
  );
  const fittingIds = [...new Set([...indicatedIds, ...givenIds])];
  return {
    fittingIds: moveConflictsLast(patient, fittingIds),
    otherIds: moveConflictsLast(
      patient,
      allIds.filter((id) => !fittingIds.includes(id)),
    ),
  };
}

/** Returns a drug's regimens, with the one that best fits this patient first. */
export function rankRegimensOfDrug(patient: PatientState, drugId: DrugId): RegimenId[] {
  const isInArrest = patient.phase !== "pulse";
  return [isInArrest, !isInArrest]
    .map((isForArrest) => partitionRegimens(patient, isForArrest))
    .flatMap(({ fittingIds, otherIds }) => [...fittingIds, ...otherIds])
    .filter((regimenId) => getRegimen(regimenId).drugId === drugId);
}

function getPulseRegimenIds({ rhythm, episodeCount }: PatientState): RegimenId[] {
  const [, rhythmIds = []] =
    REGIMENS_BY_RHYTHM.find(([group]) => isRhythmInGroup(rhythm?.code, group)) ?? [];
  if (episodeCount > 0) return [...rhythmIds, ...POST_ROSC_IDS];
  return rhythm ? rhythmIds : UNNAMED_RHYTHM_IDS;
}

/** A running infusion is changed or stopped, and is not offered again. */
function isRunningInfusion({ infusions }: PatientState, regimenId: RegimenId): boolean {
  const { drugId, route } = getRegimen(regimenId);
  return route === "infusion" && infusions.some(({ payload }) => payload.drugId === drugId);
}

function isCauseLikely({ causes }: PatientState, causeId: CauseId): boolean {
  return causes[causeId] === "suspected" || causes[causeId] === "treated";
}

function moveConflictsLast(patient: PatientState, regimenIds: RegimenId[]): RegimenId[] {
  const conflictingIds = regimenIds.filter((id) => findConflict(patient, id));
  return [...regimenIds.filter((id) => !conflictingIds.includes(id)), ...conflictingIds];
}
