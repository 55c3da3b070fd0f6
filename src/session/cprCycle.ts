import { getEventRhythm } from "../record/eventData";
import { isLive } from "../record/sessionEvent";
import { MINUTE_MS, SECOND_MS } from "../time/time";
import { isDefibrillation } from "./patient/applyArrestRhythm";
import { getPatientState, type Timeline, type TimelineEvent } from "./timeline";

export const CYCLE_MS = 2 * MINUTE_MS;

/** A restart counts the interrupted cycle only if it had run this long. */
const MIN_COUNTED_CYCLE_MS = 60 * SECOND_MS;
/** CPR that resumes this soon after a rhythm or a shock restarts the countdown. */
const RESUME_WINDOW_MS = 30 * SECOND_MS;
/** A first `cpr_start` later than this restarts the countdown. */
const LATE_FIRST_CPR_MS = 30 * SECOND_MS;

export interface CprCycle {
  number: number;
  remainingMs: number;
  isRunning: boolean;
  /** When the rhythm-check prompt appeared; `null` while no prompt is shown. */
  rhythmCheckAtMs: number | null;
}

const FIRST_CYCLE: CprCycle = {
  number: 1,
  remainingMs: CYCLE_MS,
  isRunning: true,
  rhythmCheckAtMs: null,
};

/** The time from one live event to the next, with the cycle as that event left it. */
interface CycleSpan {
  eventId: string | null;
  cycle: CprCycle;
  startMs: number;
  durationMs: number;
  isCprOn: boolean;
}

/** Returns the cycle at `elapsedMs`. It covers only the recorded part of a session. */
export function getCprCycle(timeline: Timeline, elapsedMs: number): CprCycle {
  const { cycle = FIRST_CYCLE, startMs = 0 } = getCycleSpans(timeline, elapsedMs).at(-1) ?? {};
  return advanceCycle(cycle, startMs, elapsedMs);
}

/** Partitions the recording up to `endMs`. The first span has no event, and starts at 0. */
export function getCycleSpans(timeline: Timeline, endMs: number): CycleSpan[] {
  const liveEvents = timeline.filter(isLive);
  const firstCprStart = liveEvents.find((event) => event.type === "cpr_start");
  const startPhase = (liveEvents[0]?.before ?? getPatientState(timeline)).phase;
  let cycle: CprCycle = { ...FIRST_CYCLE, isRunning: startPhase !== "pulse" };
  let previousMs = 0;
  let resumeDeadlineMs = -Infinity;

  const spans: CycleSpan[] = [
    { eventId: null, cycle, startMs: 0, durationMs: liveEvents[0]?.tMs ?? endMs, isCprOn: false },
  ];

  for (const [index, event] of liveEvents.entries()) {
    cycle = advanceCycle(cycle, previousMs, event.tMs);
    previousMs = event.tMs;

    const isResumeAfterCheck = event.type === "cpr_start" && event.tMs <= resumeDeadlineMs;
    if (event.after.phase === "pulse" || event.after.phase === "stopped") {
      cycle = { ...cycle, isRunning: false, rhythmCheckAtMs: null };
    } else if (event === firstCprStart && event.tMs > LATE_FIRST_CPR_MS) {
      cycle = { ...FIRST_CYCLE, number: cycle.number };
    } else if (isDefibrillation(event, event.after) || isResumeAfterCheck || !cycle.isRunning) {
      cycle = restartCycle(cycle);
    } else if (clearsRhythmCheck(event)) {
      cycle = { ...cycle, rhythmCheckAtMs: null };
    }

    if (event.type === "cpr_start") resumeDeadlineMs = -Infinity;
    if (getEventRhythm(event) || event.type === "shock") {
      resumeDeadlineMs = event.tMs + RESUME_WINDOW_MS;
    }

    const durationMs = (liveEvents[index + 1]?.tMs ?? endMs) - event.tMs;
    spans.push({
      eventId: event.id,
      cycle,
      startMs: event.tMs,
      durationMs,
      isCprOn: event.after.isCprOn,
    });
  }
  return spans;
}

/** Runs the cycle from `fromMs` to `toMs`, between which no event lies. */
export function advanceCycle(cycle: CprCycle, fromMs: number, toMs: number): CprCycle {
  if (!cycle.isRunning) return cycle;
  const runMs = CYCLE_MS - cycle.remainingMs + (toMs - fromMs);
  const completedCount = Math.floor(runMs / CYCLE_MS);
  const currentRunMs = runMs % CYCLE_MS;
  return {
    number: cycle.number + completedCount,
    remainingMs: CYCLE_MS - currentRunMs,
    isRunning: true,
    rhythmCheckAtMs: completedCount > 0 ? toMs - currentRunMs : cycle.rhythmCheckAtMs,
  };
}

export function isCountedCycle({ remainingMs }: CprCycle): boolean {
  return CYCLE_MS - remainingMs >= MIN_COUNTED_CYCLE_MS;
}

function restartCycle(cycle: CprCycle): CprCycle {
  return { ...FIRST_CYCLE, number: isCountedCycle(cycle) ? cycle.number + 1 : cycle.number };
}

function clearsRhythmCheck(event: TimelineEvent): boolean {
  return (
    getEventRhythm(event) !== undefined ||
    (event.type === "reminder_dismissed" && event.payload.reminderId === "rhythmCheck")
  );
}

/** Counts the cycles with a minute or more of compressions. Any CPR at all counts as one. */
export function countCprCycles(timeline: Timeline, endMs: number): number {
  const compressionMsByCycle = new Map<number, number>();
  for (const { cycle, startMs, durationMs, isCprOn } of getCycleSpans(timeline, endMs)) {
    if (!isCprOn) continue;
    for (let offsetMs = 0; offsetMs <= durationMs;) {
      const { number, remainingMs } = advanceCycle(cycle, startMs, startMs + offsetMs);
      compressionMsByCycle.set(
        number,
        (compressionMsByCycle.get(number) ?? 0) + Math.min(remainingMs, durationMs - offsetMs),
      );
      offsetMs += remainingMs;
    }
  }
  const fullCycleCount = [...compressionMsByCycle.values()].filter(
    (compressionMs) => compressionMs >= MIN_COUNTED_CYCLE_MS,
  ).length;
  return compressionMsByCycle.size === 0 ? 0 : Math.max(fullCycleCount, 1);
}
