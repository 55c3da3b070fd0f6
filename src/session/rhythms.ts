import type { EventData, RhythmCode } from "../record/sessionEvent";
import { SECOND_MS } from "../time/time";
import type { Timeline } from "./timeline";

/** Recorders often log the shock first, so a shock this shortly before a rhythm counts for it. */
export const SHOCK_BEFORE_RHYTHM_MS = 15 * SECOND_MS;

export interface LoggedRhythm {
  rhythm: RhythmCode;
  tMs: number;
}

export function getEventRhythm(event: EventData): RhythmCode | undefined {
  if (event.type === "rosc") return "organized";
  return event.type === "rhythm" ? event.payload.rhythm : undefined;
}

export function getLoggedRhythms(timeline: Timeline): LoggedRhythm[] {
  const loggedRhythms: LoggedRhythm[] = [];
  for (const event of timeline) {
    const rhythm = getEventRhythm(event);
    if (rhythm) loggedRhythms.push({ rhythm, tMs: event.tMs });
  }
  return loggedRhythms;
}

export function getLastRhythm(timeline: Timeline): LoggedRhythm | undefined {
  return getLoggedRhythms(timeline).at(-1);
}

/** Returns the events at which the last logged rhythm was PEA or asystole. */
export function getEventsInNonShockableRhythm(timeline: Timeline): Timeline {
  let lastRhythm: RhythmCode | undefined;
  return timeline.filter((event) => {
    lastRhythm = getEventRhythm(event) ?? lastRhythm;
    return isNonShockable(lastRhythm);
  });
}

export function isShockable(rhythm: RhythmCode | undefined): boolean {
  return rhythm === "vf" || rhythm === "pvt";
}

export function isNonShockable(rhythm: RhythmCode | undefined): boolean {
  return rhythm === "pea" || rhythm === "asystole";
}
