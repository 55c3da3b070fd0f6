import { getRhythmCategory, isNonShockable } from "../clinical/rhythms";
import type { RegimenId } from "../drugs/regimens";
import { judgeDose, judgeEnergy } from "../megacode/amounts";
import { findHandsOffPeriods } from "../megacode/criticalErrors";
import { findCauseTreatment } from "../megacode/evidence/causeEvidence";
import { getShocks } from "../megacode/evidence/shockEvidence";
import { isChronotropicInfusion } from "../megacode/rubric";
import { SCENARIOS } from "../megacode/scenarios";
import { type Stage, type StageId, STAGES } from "../megacode/stages";
import type { EventData } from "../record/eventData";
import type { PatientState } from "../session/patient/patientState";
import { getDoseEvents, isRosc, type Timeline, type TimelineEvent } from "../session/timeline";
import { MINUTE_MS, SECOND_MS } from "../time/time";
import type { PracticeCase } from "./practiceCase";

/** Untreated, a stage with a pulse lasts this long. */
export const PULSE_STAGE_MS = 150 * SECOND_MS;
/** The student sees the result of the right treatment for this long. */
const RESPONSE_MS = 20 * SECOND_MS;
/** A shock or a dose needs this much time before the rhythm can answer to it. */
const MIN_EFFECT_MS = MINUTE_MS;
const MAX_EFFECT_MS = 150 * SECOND_MS;
const MAX_ARREST_STAGE_MS = 12 * MINUTE_MS;
const FATAL_HANDS_OFF_MS = 3 * MINUTE_MS;
const ROSC_STAGE_MS = 90 * SECOND_MS;

export interface StageCourse {
  stageId: StageId;
  startMs: number;
  /** When the stage ends if the student does nothing more. */
  endMs: number;
  exit: "nextStage" | "inducedVf" | "death" | "survival";
  /** When a stage with a pulse got its right treatment. */
  treatedMs?: number;
}

export function getStageCourse(
  practiceCase: PracticeCase,
  stageId: StageId,
  startMs: number,
  timeline: Timeline,
): StageCourse {
  const stage = STAGES[stageId];
  const events = timeline.filter(({ tMs }) => tMs >= startMs);

  if (stageId === "rosc")
    return { stageId, startMs, endMs: getRoscEndMs(events, startMs), exit: "survival" };
  if (stage.vitals)
    return { stageId, startMs, ...getPulseCourse(practiceCase, stage, events, startMs) };

  const effectMs = stage.shockCount
    ? findLastShockMs(stage, events)
    : findNonShockableEffectMs(practiceCase, stageId, timeline, startMs);
  const changeMs = findRhythmChangeMs(events, effectMs);
  const deathMs = findDeathMs(timeline, startMs);
  return {
    stageId,
    startMs,
    endMs: Math.min(changeMs, deathMs),
    exit: changeMs < deathMs ? "nextStage" : "death",
  };
}

function getPulseCourse(
  practiceCase: PracticeCase,
  stage: Stage,
  laterEvents: Timeline,
  startMs: number,
): Omit<StageCourse, "stageId" | "startMs"> {
  const untreatedEndMs = startMs + PULSE_STAGE_MS;
  const treatedMs = laterEvents.find(
    (event) => event.tMs < untreatedEndMs && treatsPulseStage(practiceCase, stage, event),
  )?.tMs;
  const endMs = treatedMs === undefined ? untreatedEndMs : treatedMs + RESPONSE_MS;
  const harmfulShock = getShocks(laterEvents).find(
    ({ tMs, payload }) => tMs < endMs && !payload.isSynchronized,
  );

  // The VF starts 1 ms after its shock, so that the shock is judged in the rhythm before it.
  return harmfulShock
    ? { endMs: harmfulShock.tMs + 1, exit: "inducedVf" }
    : { endMs, treatedMs, exit: "nextStage" };
}

function treatsPulseStage(practiceCase: PracticeCase, stage: Stage, event: TimelineEvent): boolean {
  const itemIds = [...(stage.electricalItemIds ?? []), ...(stage.drugItemIds ?? [])];

  if (getRhythmCategory(stage.rhythm) === "slow") {
    return (
      isCaptured(practiceCase, event.after) ||
      (isChronotropicInfusion(event) && judgeDose(event) === "right") ||
      (itemIds.includes("givesAtropine") && isRightDose(event, "atropineBradycardia"))
    );
  }
  if (itemIds.includes("cardioverts")) {
    return (
      event.type === "shock" &&
      event.payload.isSynchronized &&
      judgeEnergy(event.payload, stage.rhythm) === "right"
    );
  }
  if (itemIds.includes("givesAdenosine")) return isRightDose(event, "adenosineStandard");
  return findCauseTreatment(practiceCase.scenarioId, [event]) !== undefined;
}

/** Only the current decides, whatever capture the student has claimed. */
export function isCaptured(
  { captureThresholdMa }: PracticeCase,
  { pacing }: PatientState,
): boolean {
  return (pacing?.currentMa ?? 0) >= captureThresholdMa;
}

export function isRightDose(event: TimelineEvent, regimenId: RegimenId): boolean {
  return (
    event.type === "drug" && event.payload.regimenId === regimenId && judgeDose(event) === "right"
  );
}

/** A shock counts if it has the right energy, and does not follow straight on the last that counted. */
function findLastShockMs({ rhythm, shockCount = 1 }: Stage, events: Timeline): number {
  const timesMs: number[] = [];
  for (const { tMs, payload } of getShocks(events)) {
    const isEffective = !payload.isSynchronized && judgeEnergy(payload, rhythm) === "right";
    if (isEffective && tMs - (timesMs.at(-1) ?? -Infinity) >= MIN_EFFECT_MS) timesMs.push(tMs);
  }
  return timesMs[shockCount - 1] ?? Infinity;
}

/** PEA and asystole need epinephrine. The last such stage also needs its cause treated, if that can be done in an arrest. */
function findNonShockableEffectMs(
  { scenarioId }: PracticeCase,
  stageId: StageId,
  timeline: Timeline,
  startMs: number,
): number {
  const { stageIds, causeId } = SCENARIOS[scenarioId];
  const needsCause =
    causeId !== "coronaryThrombosis" &&
    stageId === stageIds.findLast((id) => isNonShockable(STAGES[id].rhythm));
  const rightEvents = timeline.filter((event) => judgeDose(event) === "right");
  const treatments = [
    getDoseEvents(rightEvents, "epinephrineArrest")[0],
    ...(needsCause ? [findCauseTreatment(scenarioId, rightEvents)] : []),
  ];
  return Math.max(startMs, ...treatments.map((event) => event?.tMs ?? Infinity));
}

/** The rhythm changes under the compressions, so the student finds it at the next pause. */
function findRhythmChangeMs(events: Timeline, effectMs: number): number {
  const pause = events.find(
    ({ type, tMs }) => type === "cpr_stop" && tMs >= effectMs + MIN_EFFECT_MS,
  );
  return Math.min(pause?.tMs ?? Infinity, effectMs + MAX_EFFECT_MS);
}

function findDeathMs(timeline: Timeline, startMs: number): number {
  const endMs = startMs + MAX_ARREST_STAGE_MS;
  const fatalPeriod = findHandsOffPeriods(timeline, { startMs, endMs }).find(
    (period) => period.endMs - period.startMs >= FATAL_HANDS_OFF_MS,
  );
  return fatalPeriod ? fatalPeriod.startMs + FATAL_HANDS_OFF_MS : endMs;
}

function getRoscEndMs(events: Timeline, startMs: number): number {
  const doneMs = Math.max(
    events.find(isRosc)?.tMs ?? Infinity,
    events.find(isTwelveLeadEcg)?.tMs ?? Infinity,
  );
  return Math.min(doneMs, startMs + ROSC_STAGE_MS);
}

export function isTwelveLeadEcg({ type, payload }: EventData): boolean {
  return type === "procedure" && payload.procedureId === "twelveLeadEcg";
}
