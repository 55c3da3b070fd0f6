import { type SessionEvent, sortEvents } from "../record/sessionEvent";
import { getNextPhase, type SessionPhase } from "./sessionPhase";

/** An event with the phase before it, and the phase and CPR state after it. */
export type TimelineEvent = SessionEvent & {
  previousPhase: SessionPhase;
  phase: SessionPhase;
  isCprOn: boolean;
};

/** The input of every session rule: the events that are not voided, in time order. */
export type Timeline = TimelineEvent[];

export function buildTimeline(events: SessionEvent[]): Timeline {
  const timeline: Timeline = [];
  let isCprOn = false;
  for (const event of sortEvents(events)) {
    if (event.isVoided) continue;
    const previousPhase = getPhase(timeline);
    const phase = getNextPhase(previousPhase, event);
    if (event.type === "cpr_start") isCprOn = true;
    if (event.type === "cpr_stop" || phase === "pulse") isCprOn = false;
    timeline.push({ ...event, previousPhase, phase, isCprOn });
  }
  return timeline;
}

export function getPhase(timeline: Timeline): SessionPhase {
  return timeline.at(-1)?.phase ?? "unknown";
}

export function isCprRunning(timeline: Timeline): boolean {
  return timeline.at(-1)?.isCprOn ?? false;
}

export function hasCprStarted(timeline: Timeline): boolean {
  return timeline.some((event) => event.type === "cpr_start");
}

export function hasArrested(timeline: Timeline): boolean {
  return timeline.some((event) => event.phase === "arrest");
}

export function getArrestEvents(timeline: Timeline): Timeline {
  return timeline.filter((event) => event.phase === "arrest");
}

export function isRosc(event: TimelineEvent): boolean {
  return event.previousPhase === "arrest" && event.phase === "pulse";
}

export function isPulseLoss(event: TimelineEvent): boolean {
  return event.previousPhase === "pulse" && event.phase === "arrest";
}

/** Returns the event that recorded the present pulse, if there is one. */
export function findPulseOnset(timeline: Timeline): TimelineEvent | undefined {
  if (getPhase(timeline) !== "pulse") return undefined;
  return timeline.findLast((event) => event.previousPhase !== "pulse");
}

/** The first arrest dates from the loss of a recorded pulse, or else from the session's start. */
export function getArrestOnsetMs(timeline: Timeline): number | null {
  const firstArrestEvent = timeline.find((event) => event.phase === "arrest");
  if (!firstArrestEvent) return null;
  return isPulseLoss(firstArrestEvent) ? firstArrestEvent.tMs : 0;
}
