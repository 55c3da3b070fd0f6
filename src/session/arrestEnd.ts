import type { Outcome } from "../record/sessionRecord";
import { clampTimeMs, type TimeRange } from "../record/timeLimits";
import { MINUTE_MS } from "../time/time";
import { getNextPhase } from "./patient/applyCirculation";
import type { PatientState } from "./patient/patientState";
import { getPatientState, type Timeline } from "./timeline";

/** After this long with no CPR, shock or dose, the arrest is taken to have ended when CPR did. */
const ABANDONED_PAUSE_MS = MINUTE_MS;

/** Returns the outcome that the record implies: `null` for no arrest, `undefined` if none. */
export function getImpliedOutcome(timeline: Timeline, nowMs: number): Outcome | null | undefined {
  const { phase, episodeCount } = getPatientState(timeline);
  if (episodeCount === 0) return null;
  if (phase === "pulse") return "rosc";
  return phase === "stopped" || suggestArrestEndMs(timeline, nowMs) < nowMs
    ? "terminated"
    : undefined;
}

/** Tells whether `outcome` states a ROSC or a stop that has no entry. */
export function needsArrestEnd(
  { phase }: PatientState,
  outcome: Outcome | null | undefined,
): boolean {
  if (outcome === "rosc") return phase === "arrest" || phase === "stopped";
  return outcome === "terminated" && phase === "arrest";
}

/** Returns the CPR stop or the last rhythm after it, if nothing was done since; otherwise `nowMs`. */
export function suggestArrestEndMs(timeline: Timeline, nowMs: number): number {
  const { pause } = getPatientState(timeline);
  if (!pause || nowMs - pause.startMs <= ABANDONED_PAUSE_MS) return nowMs;
  const isTreatedSince = timeline.some(
    ({ type, tMs }) => (type === "shock" || type === "drug") && tMs >= pause.startMs,
  );
  return isTreatedSince ? nowMs : (pause.rhythmMs ?? pause.startMs);
}

/** The arrest cannot end before the last event that shows it still going on. */
export function getArrestEndRange(timeline: Timeline, nowMs: number): TimeRange {
  const lastArrestEvent = timeline.findLast(
    (event) =>
      event.before.phase !== event.after.phase ||
      event.type === "shock" ||
      getNextPhase("pulse", event) === "arrest",
  );
  return { minMs: Math.max(lastArrestEvent?.tMs ?? 0, 0), maxMs: nowMs };
}

/** Returns when the arrest ended if `outcome` closes one that has no entry for it, and otherwise `null`. */
export function resolveArrestEndMs(
  timeline: Timeline,
  outcome: Outcome | null,
  nowMs: number,
  requestedEndMs?: number,
): number | null {
  if (!needsArrestEnd(getPatientState(timeline), outcome)) return null;
  return clampTimeMs(
    requestedEndMs ?? suggestArrestEndMs(timeline, nowMs),
    getArrestEndRange(timeline, nowMs),
  );
}
