import type { AirwayMode } from "../record/sessionEvent";
import { getPeriodOffsetMs, SECOND_MS } from "../time/time";
import type { Timeline } from "./timeline";

export const BREATH_INTERVAL_MS = 6 * SECOND_MS;

/** Returns when the advanced airway in use was placed, or `null` in standard mode. */
export function getAdvancedAirwayMs(timeline: Timeline): number | null {
  const event = timeline.findLast((candidate) => candidate.type === "airway");
  return event?.payload.mode === "advanced" ? event.tMs : null;
}

export function getAirwayMode(timeline: Timeline): AirwayMode {
  return getAdvancedAirwayMs(timeline) === null ? "standard" : "advanced";
}

/** Returns the time since the last breath. `breathOriginMs` is the time of any one breath. */
export function getTimeSinceBreathMs(breathOriginMs: number, elapsedMs: number): number {
  return getPeriodOffsetMs(breathOriginMs, elapsedMs, BREATH_INTERVAL_MS);
}
