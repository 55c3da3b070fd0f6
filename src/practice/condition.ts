import { getRhythmCategory } from "../clinical/rhythms";
import { STRIPS } from "../ecg/strips";
import { applyCapture, type Condition, RECOVERED_PRESSURE } from "../megacode/monitorState";
import type { Run } from "../megacode/run";
import { STAGES, type StageVitals } from "../megacode/stages";
import { isDose } from "../record/eventData";
import { getPatientState, type TimelineEvent } from "../session/timeline";
import { MINUTE_MS, SECOND_MS } from "../time/time";
import type { Simulation } from "./simulation";
import { isCaptured, isRightDose, PULSE_STAGE_MS } from "./stageCourse";

/** How far the vital signs have fallen by the end of an untreated stage. */
const MAX_DECLINE = { systolicMmHg: 18, diastolicMmHg: 10, spo2Percent: 6 };
const ATROPINE_RISE_BPM = 16;
const CONVERTED_RATE_BPM = 92;
const ADENOSINE_PAUSE_MS = { from: 2 * SECOND_MS, to: 6 * SECOND_MS };
/** Fibrillation loses half its amplitude in this time. */
const VF_HALF_LIFE_MS = 10 * MINUTE_MS;

/** Returns what the monitor should show at the end of the simulation's run. */
export function getPracticeCondition({ practiceCase, run, course }: Simulation): Condition {
  const { rhythm, stripId, rateBpm, vitals } = STAGES[course.stageId];
  const stageMs = run.endMs - course.startMs;
  const baseRateBpm = rateBpm ?? STRIPS[stripId].rateBpm;
  const declineMs =
    course.stageId === "rosc" ? 0 : (course.treatedMs ?? run.endMs) - course.startMs;

  const condition: Condition = {
    stripId,
    rateBpm: baseRateBpm && Math.round(baseRateBpm * practiceCase.rateFactor),
    gain:
      practiceCase.gain *
      (rhythm === "vf" ? 0.5 ** ((stageMs - (stageMs % MINUTE_MS)) / VF_HALF_LIFE_MS) : 1),
    vitals:
      vitals && declineVitals(vitals, practiceCase.pressureOffsetMmHg, declineMs / PULSE_STAGE_MS),
  };

  const patient = getPatientState(run.timeline);
  if (getRhythmCategory(rhythm) === "slow" && isCaptured(practiceCase, patient))
    return applyCapture(condition, patient.pacing?.rateBpm ?? null);
  if (vitals && rhythm !== "monomorphicVt" && isInAdenosinePause(run))
    return { ...condition, stripId: "ventricularStandstill", rateBpm: 0 };
  return applyResponse(
    condition,
    run.timeline.findLast(({ tMs }) => tMs === course.treatedMs),
  );
}

function declineVitals(
  { systolicMmHg, diastolicMmHg, spo2Percent }: StageVitals,
  offsetMmHg: number,
  ratio: number,
): StageVitals {
  return {
    systolicMmHg: Math.round(systolicMmHg + offsetMmHg - MAX_DECLINE.systolicMmHg * ratio),
    diastolicMmHg: Math.round(diastolicMmHg + offsetMmHg - MAX_DECLINE.diastolicMmHg * ratio),
    spo2Percent: Math.round(spo2Percent - MAX_DECLINE.spo2Percent * ratio),
  };
}

function isInAdenosinePause({ timeline, endMs }: Run): boolean {
  return timeline.some(
    (event) =>
      isRightDose(event, "adenosineStandard") &&
      endMs - event.tMs >= ADENOSINE_PAUSE_MS.from &&
      endMs - event.tMs < ADENOSINE_PAUSE_MS.to,
  );
}

/** Pacing helps only while it captures, and adenosine only pauses the rhythm. */
function applyResponse(condition: Condition, treatment: TimelineEvent | undefined): Condition {
  if (
    !treatment ||
    !condition.vitals ||
    treatment.type === "pacing" ||
    isRightDose(treatment, "adenosineStandard")
  )
    return condition;

  const improved = { ...condition, vitals: { ...condition.vitals, ...RECOVERED_PRESSURE } };
  if (treatment.type === "shock")
    return { ...improved, stripId: "sinus", rateBpm: CONVERTED_RATE_BPM };
  return isDose(treatment)
    ? { ...improved, rateBpm: (condition.rateBpm ?? 0) + ATROPINE_RISE_BPM }
    : improved;
}
