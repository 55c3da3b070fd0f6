import { isArrestRhythm, type RhythmCode } from "../clinical/rhythms";
import type { EventData } from "../record/eventData";
import { createRhythmData, ROSC } from "../record/eventFactories";
import type { PatientState } from "./patient/patientState";

/**
 * Returns what choosing a rhythm logs. A rhythm with a pulse first records that pulse, which after
 * an arrest is a ROSC.
 */
export function getRhythmFacts(
  { phase }: PatientState,
  rhythm: RhythmCode,
): [EventData, ...EventData[]] {
  const rhythmData = createRhythmData(rhythm);
  if (isArrestRhythm(rhythm) || phase === "pulse") return [rhythmData];
  const pulseData = phase === "unknown" ? createRhythmData("organized") : ROSC;
  return rhythm === "organized" ? [pulseData] : [pulseData, rhythmData];
}
