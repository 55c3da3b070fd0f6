import { getRhythmCategory } from "../clinical/rhythms";
import { STRIPS } from "../ecg/strips";
import type { Signal } from "../ecg/sweep";
import type { PatientState } from "../session/patient/patientState";
import { getPatientState, type Timeline } from "../session/timeline";
import { SECOND_MS } from "../time/time";
import { type StageId, STAGES, type StageVitals } from "./stages";

const DEFAULT_PACING_RATE_BPM = 70;
const EXAMINED_CAPTURE_THRESHOLD_MA = 70;
/** What a pulse stage's pressure recovers to once its treatment works. */
export const RECOVERED_PRESSURE = { systolicMmHg: 102, diastolicMmHg: 62 };
const ETCO2_MMHG = { compressions: 19, noFlow: 4, circulation: 41 };
const ETCO2_HALF_LIFE_MS = 14 * SECOND_MS;

/** The simulated patient at one moment. */
export interface Condition extends Pick<Signal, "stripId" | "rateBpm" | "gain"> {
  vitals: StageVitals | null;
}

/** A `null` figure cannot be measured. */
export interface MonitorState extends Signal {
  shockCount: number;
  displayedRateBpm: number | null;
  bloodPressure: string | null;
  spo2Percent: number | null;
  etco2MmHg: number | null;
}

/** Pacing captures when the instructor says so, or else from a usual current. */
export function getExaminedCondition(stageId: StageId, { pacing }: PatientState): Condition {
  const { rhythm, stripId, rateBpm, vitals } = STAGES[stageId];
  const condition = { stripId, rateBpm, vitals, gain: 1 };
  if (!pacing || getRhythmCategory(rhythm) !== "slow") return condition;

  const isCaptured = pacing.capture
    ? pacing.capture !== "none"
    : (pacing.currentMa ?? 0) >= EXAMINED_CAPTURE_THRESHOLD_MA;
  return isCaptured ? applyCapture(condition, pacing.rateBpm) : condition;
}

export function applyCapture({ vitals, gain }: Condition, rateBpm: number | null): Condition {
  return {
    stripId: "pacedCapture",
    rateBpm: rateBpm ?? DEFAULT_PACING_RATE_BPM,
    gain,
    vitals: vitals && { ...vitals, ...RECOVERED_PRESSURE },
  };
}

export function getMonitorState(
  { stripId, rateBpm, gain, vitals }: Condition,
  timeline: Timeline,
  elapsedMs: number,
): MonitorState {
  const { isCprOn, pacing, defibrillations, cardioversions } = getPatientState(timeline);
  const countedRateBpm = rateBpm ?? STRIPS[stripId].rateBpm;

  return {
    stripId,
    rateBpm,
    gain,
    hasCompressions: isCprOn,
    spikeRateBpm:
      pacing && stripId !== "pacedCapture"
        ? (pacing.rateBpm ?? DEFAULT_PACING_RATE_BPM)
        : undefined,
    shockCount: defibrillations.length + cardioversions.length,
    displayedRateBpm: isCprOn || countedRateBpm === null ? null : Math.round(countedRateBpm),
    bloodPressure: vitals && `${vitals.systolicMmHg}/${vitals.diastolicMmHg}`,
    spo2Percent: vitals && vitals.spo2Percent,
    etco2MmHg: calculateEtco2MmHg(timeline, elapsedMs, vitals !== null),
  };
}

/** It is measured from the first CPR, rises with compressions and falls in each pause. */
function calculateEtco2MmHg(
  timeline: Timeline,
  elapsedMs: number,
  hasPulse: boolean,
): number | null {
  const changes = timeline.filter(({ before, after }) => before.isCprOn !== after.isCprOn);
  if (changes.length === 0) return null;
  if (hasPulse) return ETCO2_MMHG.circulation;

  let valueMmHg = ETCO2_MMHG.noFlow;
  for (const [index, { tMs, after }] of changes.entries()) {
    const limitMmHg = after.isCprOn ? ETCO2_MMHG.compressions : ETCO2_MMHG.noFlow;
    const durationMs = Math.max((changes[index + 1]?.tMs ?? elapsedMs) - tMs, 0);
    valueMmHg = limitMmHg + (valueMmHg - limitMmHg) * 0.5 ** (durationMs / ETCO2_HALF_LIFE_MS);
  }
  return Math.round(valueMmHg);
}
