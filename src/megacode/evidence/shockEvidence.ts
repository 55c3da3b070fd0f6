import { isNonShockable, isShockable } from "../../clinical/rhythms";
import { MAX_PAUSE_MS } from "../../session/compressionFraction";
import { getArrestOnsetMs } from "../../session/episodes";
import {
  getArrestEvents,
  getDefibrillations,
  getLoggedRhythms,
  isRosc,
  type Timeline,
} from "../../session/timeline";
import { formatDuration, formatOffset, roundPauseToSeconds } from "../../time/formatTime";
import { MINUTE_MS, SECOND_MS } from "../../time/time";
import { type Evidence, forbidEvents, getEventsInNonShockableRhythm } from "./evidence";

/** Recorders often log the shock first, so a shock this shortly before a rhythm counts for it. */
const SHOCK_BEFORE_RHYTHM_MS = 15 * SECOND_MS;

const MAX_FIRST_SHOCK_DELAY_MS = 2 * MINUTE_MS;

/** Timed from the arrest if it began shockable, and otherwise from the first shockable rhythm. */
export function checkFirstShockTime(timeline: Timeline): Evidence | null {
  const arrestEvents = getArrestEvents(timeline);
  const rhythms = getLoggedRhythms(arrestEvents);
  const shockable = rhythms.find(({ code }) => isShockable(code));
  if (!shockable) return null;

  const beganShockable = shockable === rhythms[0];
  const startMs = beganShockable ? (getArrestOnsetMs(timeline) ?? 0) : shockable.tMs;
  const shock = getDefibrillations(arrestEvents).find(
    ({ tMs }) => tMs >= startMs - SHOCK_BEFORE_RHYTHM_MS,
  );
  if (!shock) return { isPassed: false, textKey: "none" };
  const delayMs = Math.max(shock.tMs - startMs, 0);
  return {
    isPassed: delayMs <= MAX_FIRST_SHOCK_DELAY_MS,
    textKey: beganShockable ? "afterArrest" : "afterRhythm",
    value: formatDuration(delayMs),
  };
}

/** A shock that is logged just before its VF or pVT belongs to that rhythm. */
export function findInappropriateShocks(timeline: Timeline): Timeline {
  const shockableRhythms = getLoggedRhythms(timeline).filter(({ code }) => isShockable(code));
  return getEventsInNonShockableRhythm(timeline).filter(
    (shock) =>
      shock.type === "shock" &&
      !shockableRhythms.some(
        ({ tMs }) => tMs >= shock.tMs && tMs - shock.tMs <= SHOCK_BEFORE_RHYTHM_MS,
      ),
  );
}

export function checkNoInappropriateShock(timeline: Timeline): Evidence | null {
  if (!getLoggedRhythms(timeline).some(({ code }) => isNonShockable(code))) return null;
  return forbidEvents(findInappropriateShocks(timeline));
}

/** Only a shock whose pause was tapped shows how soon CPR resumed. */
export function checkCprResumed(timeline: Timeline): Evidence | null {
  const shocks = getDefibrillations(getArrestEvents(timeline)).filter(
    (shock) => !shock.after.isCprOn,
  );
  if (shocks.length === 0) return null;

  let longestDelayMs = 0;
  for (const shock of shocks) {
    const nextEvent = timeline
      .slice(timeline.indexOf(shock))
      .find((event) => event.after.isCprOn || isRosc(event));
    if (!nextEvent?.after.isCprOn)
      return { isPassed: false, textKey: "noCprAfter", value: formatOffset(shock.tMs) };
    longestDelayMs = Math.max(longestDelayMs, nextEvent.tMs - shock.tMs);
  }
  return {
    isPassed: longestDelayMs <= MAX_PAUSE_MS,
    textKey: "longestSeconds",
    value: roundPauseToSeconds(longestDelayMs),
  };
}
