import type { FindingId } from "../../clinical/findings";
import { getRhythm, isRhythmInGroup } from "../../clinical/rhythms";
import { getEventRhythm } from "../../record/eventData";
import type { SessionEvent } from "../../record/sessionEvent";
import { getQrsWidth, hasFinding, type PatientState } from "./patientState";

/** Updates the findings. It reads the rhythm, so it runs after the rhythm has been applied. */
export function applyFindings(patient: PatientState, event: SessionEvent): PatientState {
  if (event.type === "finding" && !event.payload.isPresent) {
    return {
      ...patient,
      findingIds: patient.findingIds.filter((id) => id !== event.payload.findingId),
    };
  }
  const addedIds = getStatedFindingIds(patient, event).filter((id) => !hasFinding(patient, id));
  return addedIds.length === 0
    ? patient
    : { ...patient, findingIds: [...patient.findingIds, ...addedIds] };
}

function getStatedFindingIds(patient: PatientState, event: SessionEvent): FindingId[] {
  if (event.type === "finding") return [event.payload.findingId];

  const findingIds: FindingId[] = [];
  const code = getEventRhythm(event);
  const rhythmFindingId = code && getRhythm(code).findingId;
  if (rhythmFindingId) findingIds.push(rhythmFindingId);

  const describesBlock =
    rhythmFindingId === "conductionDisease" ||
    (event.type === "observation" && event.payload.observationId === "wideQrs");
  if (describesBlock && isBlockInfranodal(patient)) findingIds.push("infranodalBlock");
  return findingIds;
}

function isBlockInfranodal(patient: PatientState): boolean {
  const code = patient.rhythm?.code;
  return (
    isRhythmInGroup(code, "infranodalBlock") ||
    (isRhythmInGroup(code, "highGradeBlock") && getQrsWidth(patient) === "wide")
  );
}
