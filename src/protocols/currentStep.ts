import type { NodeId } from "../clinical/nodeIds";
import { isShockable } from "../clinical/rhythms";
import type { ProtocolPosition } from "../record/sessionRecord";
import { findConflict } from "../session/conflicts";
import {
  ANTIARRHYTHMIC_SHOCK_COUNTS,
  EPINEPHRINE_SHOCK_COUNT,
  findAntiarrhythmic,
} from "../session/doseIndications";
import { getRegimenDoses, type PatientState } from "../session/patient/patientState";
import { findOwedShock } from "../session/shocks";
import { getStartPosition } from "./protocolPosition";
import { getNode, type ProtocolId } from "./protocols";
import { getPulsePrompt } from "./pulseCare";

/**
 * Returns the position to show. During an arrest, the step of the arrest sequence comes from the
 * patient state, unless the user opened another one to read it.
 */
export function resolvePosition(
  patient: PatientState,
  position: ProtocolPosition,
): ProtocolPosition {
  const followsSequence =
    patient.phase === "arrest" &&
    getNode(position.nodeId).protocolId === "cardiacArrest" &&
    !isOpenedByLink(position);
  return followsSequence
    ? { nodeId: getArrestNodeId(patient, position.nodeId), path: [] }
    : position;
}

/** Returns where the patient is in a protocol, or `null` if the record puts them in none or another. */
export function findCurrentPosition(
  patient: PatientState,
  recordedPosition: ProtocolPosition | null,
  protocolId: ProtocolId,
): ProtocolPosition | null {
  if (protocolId === "cardiacArrest" && patient.phase === "arrest") {
    return resolvePosition(patient, getStartPosition(protocolId));
  }
  const prompt = getPulsePrompt(patient, recordedPosition);
  if (prompt.kind !== "step" || getNode(prompt.position.nodeId).protocolId !== protocolId)
    return null;
  return prompt.position;
}

export type PhaseMismatchId =
  "pulseUnknown" | "pulseOnRecord" | "roscMissing" | "inArrest" | "stopped";

/** Returns how the step differs from the patient's phase, or `null` if it fits. */
export function findPhaseMismatch(
  patient: PatientState,
  position: ProtocolPosition,
): PhaseMismatchId | null {
  const { phase } = patient;
  const { protocolId, id, isReference } = getNode(position.nodeId);
  if (phase === "stopped") return "stopped";
  if (protocolId === "assessment") return null;
  if (protocolId === "cardiacArrest") {
    if (phase === "pulse") return "pulseOnRecord";
    const isOtherStep =
      phase === "arrest" &&
      isOpenedByLink(position) &&
      !isReference &&
      id !== getArrestNodeId(patient, id);
    return isOtherStep ? "inArrest" : null;
  }
  if (phase === "arrest") return protocolId === "postRosc" ? "roscMissing" : "inArrest";
  return phase === "unknown" ? "pulseUnknown" : null;
}

/** Tells whether the record contradicts the step, so that nothing on it logs. */
export function isReadingOnly(patient: PatientState, position: ProtocolPosition): boolean {
  const mismatchId = findPhaseMismatch(patient, position);
  return mismatchId !== null && mismatchId !== "pulseUnknown";
}

function isOpenedByLink({ path }: ProtocolPosition): boolean {
  return path.at(-1)?.answerId === null;
}

function getArrestNodeId(patient: PatientState, requestedId: NodeId): NodeId {
  const { rhythm, isCprOn } = patient;
  if (!rhythm) return requestedId === "arrestStart" && !isCprOn ? "arrestStart" : "arrestRhythm";
  if (isShockable(rhythm.code)) return getShockNodeId(patient);
  if (findConflict(patient, "epinephrineArrest")) return "arrestCauses";
  return getRegimenDoses(patient, "epinephrineArrest").length === 0
    ? "arrestEpinephrine"
    : "arrestContinue";
}

/** The step names the drug that follows this shock, and names none that is ruled out. */
function getShockNodeId(patient: PatientState): NodeId {
  const shockNumber = findOwedShock(patient)?.shockNumber ?? patient.defibrillations.length;
  const isAntiarrhythmicShock = Object.values(ANTIARRHYTHMIC_SHOCK_COUNTS).includes(shockNumber);
  if (isAntiarrhythmicShock && findAntiarrhythmic(patient)) return "arrestShockThird";
  const isEpinephrineShock =
    shockNumber >= EPINEPHRINE_SHOCK_COUNT && !findConflict(patient, "epinephrineArrest");
  return isEpinephrineShock ? "arrestShockSecond" : "arrestShockFirst";
}
