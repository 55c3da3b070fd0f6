import { isArrestRhythm, isShockable, type RhythmCode } from "../clinical/rhythms";
import { getEventRhythm } from "../record/eventData";
import type { ScenarioId } from "../record/megacodeRecord";
import { isDefibrillation } from "../session/patient/applyArrestRhythm";
import { INITIAL_PHASE_STATE, type PatientState } from "../session/patient/patientState";
import {
  getPatientState,
  isArrestOnset,
  isRosc,
  type Timeline,
  type TimelineEvent,
} from "../session/timeline";
import { SECOND_MS } from "../time/time";
import { getStageId, SCENARIOS } from "./scenarios";
import { isUnstableStage, type StageId, STAGES } from "./stages";

/** A stage that is entered this soon after a shock can claim it. */
const SHOCK_CLAIM_MS = 30 * SECOND_MS;

/** What the simulated patient really had, from `startMs` until the next span. */
export interface RunSpan {
  startMs: number;
  rhythm: RhythmCode;
  /** Absent where a logged rhythm stands in for the stage. */
  stageId?: StageId;
}

/** A training run: what was done, and the truth that it is judged against. */
export interface Run {
  scenarioId: ScenarioId;
  timeline: Timeline;
  spans: [RunSpan, ...RunSpan[]];
  /** True if the spans come from a simulation, and not from taps that can be late. */
  hasExactSpans?: boolean;
  endMs: number;
}

export function createStageSpan(stageId: StageId, startMs: number): Required<RunSpan> {
  return { stageId, startMs, rhythm: STAGES[stageId].rhythm };
}

/** The instructor's stages are the truth. If none was ever entered, the logged rhythms stand in. */
export function createExaminedRun(scenarioId: ScenarioId, timeline: Timeline, endMs: number): Run {
  const hasStages = timeline.some(({ type }) => type === "stage");
  const spans: Run["spans"] = [createStageSpan(getStageId(scenarioId, 0), 0)];

  for (const event of timeline) {
    const rhythm = spans.at(-1)?.rhythm;
    const loggedRhythm =
      hasStages && !isRosc(event) ? undefined : findStandInRhythm(scenarioId, timeline, event);
    if (event.type === "stage")
      spans.push(createStageSpan(getStageId(scenarioId, event.payload.stageIndex), event.tMs));
    else if (loggedRhythm && loggedRhythm !== rhythm)
      spans.push({ startMs: event.tMs, rhythm: loggedRhythm });
  }
  return { scenarioId, timeline, spans, endMs };
}

/** An arrest that follows a pulse takes the next rhythm logged, or else the scenario's first. */
function findStandInRhythm(
  scenarioId: ScenarioId,
  timeline: Timeline,
  event: TimelineEvent,
): RhythmCode | undefined {
  const rhythm = getEventRhythm(event);
  if (isRosc(event) || isArrestRhythm(rhythm)) return rhythm;
  if (!isArrestOnset(event) || event.before.phase !== "pulse") return undefined;

  const laterRhythms = timeline.slice(timeline.indexOf(event)).map(getEventRhythm);
  return [
    ...laterRhythms,
    ...SCENARIOS[scenarioId].stageIds.map((stageId) => STAGES[stageId].rhythm),
  ].find(isArrestRhythm);
}

/** Returns the span that `event` is judged in. */
export function getEventSpan({ spans, hasExactSpans }: Run, event: TimelineEvent): RunSpan {
  const span = spans.findLast(({ startMs }) => startMs <= event.tMs) ?? spans[0];
  if (hasExactSpans || !isDefibrillation(event, event.after) || isShockable(span.rhythm))
    return span;

  return (
    spans.find(
      ({ startMs, rhythm }) =>
        isShockable(rhythm) && startMs > event.tMs && startMs - event.tMs <= SHOCK_CLAIM_MS,
    ) ?? span
  );
}

/** Returns the events that are judged in a rhythm that `isMatch` accepts. */
export function getEventsIn(run: Run, isMatch: (rhythm: RhythmCode) => boolean): Timeline {
  return run.timeline.filter((event) => isMatch(getEventSpan(run, event).rhythm));
}

export function getPulseEvents(run: Run): Timeline {
  return getEventsIn(run, (rhythm) => !isArrestRhythm(rhythm) && rhythm !== "organized");
}

export interface ArrestPeriod {
  startMs: number;
  endMs: number;
}

/** Returns the times without a pulse. They end where efforts were stopped for good. */
export function getArrestPeriods({ spans, timeline, endMs: runEndMs }: Run): ArrestPeriod[] {
  const { phase, phaseEvent } = getPatientState(timeline);
  const lastMs = phase === "stopped" && phaseEvent ? phaseEvent.tMs : runEndMs;

  return spans.flatMap(({ startMs, rhythm }, index) => {
    if (!isArrestRhythm(rhythm) || isArrestRhythm(spans[index - 1]?.rhythm)) return [];
    const pulseSpan = spans.slice(index).find((span) => !isArrestRhythm(span.rhythm));
    return { startMs, endMs: pulseSpan?.startMs ?? lastMs };
  });
}

/** Returns the patient before `event` as the stage defines them, whatever the student called it. */
export function getTruePatient(run: Run, event: TimelineEvent): PatientState {
  const { rhythm, startMs, stageId } = getEventSpan(run, event);

  return {
    ...event.before,
    ...INITIAL_PHASE_STATE,
    rhythm: { code: rhythm, tMs: startMs },
    stability: stageId && isUnstableStage(stageId) ? "unstable" : null,
    findingIds: run.spans.flatMap((span) =>
      span.stageId && span.startMs <= startMs ? (STAGES[span.stageId].findingIds ?? []) : [],
    ),
  };
}
