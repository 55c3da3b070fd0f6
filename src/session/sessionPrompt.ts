import type { TimedRegimenId } from "../drugs/regimens";
import type { RhythmCode } from "../record/sessionEvent";
import { SECOND_MS } from "../time/time";
import {
  getEventRhythm,
  getLastRhythm,
  isNonShockable,
  isShockable,
  type LoggedRhythm,
  SHOCK_BEFORE_RHYTHM_MS,
} from "./rhythms";
import { getDueReminders, type SessionSnapshot } from "./sessionSnapshot";
import { isRosc, type Timeline } from "./timeline";
import {
  getAntiarrhythmicDoses,
  getDefibrillations,
  getNextDefibrillationJoules,
  getRegimenDoses,
  isDefibrillation,
} from "./treatments";
import { getAirwayMode } from "./ventilation";

/** A pause or a shockable rhythm counts as recent for this long. */
const RECENT_MS = 15 * SECOND_MS;
export const EPINEPHRINE_SHOCK_COUNT = 2;
/** Antiarrhythmic dose 1 follows shock 3, and dose 2 follows shock 5. */
export const ANTIARRHYTHMIC_SHOCK_COUNTS = [3, 5] as const;

export type SessionPrompt =
  | { kind: "reminder"; regimenId: TimedRegimenId; otherDueCount: number }
  | { kind: "checkPulse" }
  | { kind: "postRoscCare" }
  | { kind: "assessPatient" }
  | { kind: "shock"; rhythm: RhythmCode; shockNumber: number; energyJoules: number | null }
  | { kind: "pickRhythm" }
  | { kind: "startCpr" }
  | { kind: "dose"; regimenId: TimedRegimenId }
  | { kind: "checkRhythm" }
  | { kind: "considerAirway" }
  | { kind: "reviewCauses" };

/** Returns the one next step that the prompt area offers. The first rule that applies wins. */
export function getSessionPrompt(timeline: Timeline, snapshot: SessionSnapshot): SessionPrompt {
  const { elapsedMs, phase, isCprOn } = snapshot;
  const recentPause = getRecentPauseEvents(timeline, snapshot);
  const unshockedRhythm = findUnshockedRhythm(timeline);
  const isShockImminent = unshockedRhythm && elapsedMs - unshockedRhythm.tMs < RECENT_MS;
  const [dueReminder, ...otherDueReminders] = getDueReminders(snapshot);

  if (dueReminder && !recentPause && !isShockImminent) {
    const { regimenId } = dueReminder;
    return { kind: "reminder", regimenId, otherDueCount: otherDueReminders.length };
  }
  if (phase === "unknown") return { kind: "checkPulse" };
  if (phase === "pulse") return { kind: timeline.some(isRosc) ? "postRoscCare" : "assessPatient" };
  if (unshockedRhythm) {
    return {
      kind: "shock",
      rhythm: unshockedRhythm.rhythm,
      shockNumber: getDefibrillations(timeline).length + 1,
      energyJoules: getNextDefibrillationJoules(timeline),
    };
  }
  if (recentPause?.every((event) => !getEventRhythm(event) && !isDefibrillation(event))) {
    return { kind: "pickRhythm" };
  }
  if (!isCprOn) return { kind: "startCpr" };
  if (needsFirstEpinephrine(timeline)) return { kind: "dose", regimenId: "epinephrineArrest" };
  const antiarrhythmicId = findMissingAntiarrhythmic(timeline);
  if (antiarrhythmicId) return { kind: "dose", regimenId: antiarrhythmicId };
  if (!hasArrestRhythm(timeline)) return { kind: "checkRhythm" };
  return { kind: getAirwayMode(timeline) === "standard" ? "considerAirway" : "reviewCauses" };
}

/** Returns the events from a recent `cpr_stop` onward, or `null` if no such pause is running. */
function getRecentPauseEvents(timeline: Timeline, snapshot: SessionSnapshot): Timeline | null {
  if (snapshot.phase !== "arrest" || snapshot.isCprOn) return null;
  const cprStop = timeline.findLast((event) => event.type === "cpr_stop");
  if (!cprStop || snapshot.elapsedMs - cprStop.tMs >= RECENT_MS) return null;
  return timeline.slice(timeline.lastIndexOf(cprStop));
}

function findUnshockedRhythm(timeline: Timeline): LoggedRhythm | null {
  const lastRhythm = getLastRhythm(timeline);
  if (!lastRhythm || !isShockable(lastRhythm.rhythm)) return null;
  const lastShockMs = timeline.findLast(isDefibrillation)?.tMs ?? -Infinity;
  return lastShockMs < lastRhythm.tMs - SHOCK_BEFORE_RHYTHM_MS ? lastRhythm : null;
}

function needsFirstEpinephrine(timeline: Timeline): boolean {
  if (getRegimenDoses(timeline, "epinephrineArrest").length > 0) return false;
  return (
    isNonShockable(getLastRhythm(timeline)?.rhythm) ||
    getDefibrillations(timeline).length >= EPINEPHRINE_SHOCK_COUNT
  );
}

function findMissingAntiarrhythmic(timeline: Timeline): TimedRegimenId | null {
  const doses = getAntiarrhythmicDoses(timeline);
  const requiredShockCount = ANTIARRHYTHMIC_SHOCK_COUNTS[doses.length] ?? Infinity;
  if (getDefibrillations(timeline).length < requiredShockCount) return null;
  const eventsFromShock = timeline.slice(timeline.findLastIndex(isDefibrillation));
  if (eventsFromShock.some((event) => isNonShockable(getEventRhythm(event)))) return null;
  return doses[0]?.payload.drugId === "lidocaine" ? "lidocaineArrest" : "amiodaroneArrest";
}

function hasArrestRhythm(timeline: Timeline): boolean {
  const rhythm = getLastRhythm(timeline)?.rhythm;
  return isShockable(rhythm) || isNonShockable(rhythm);
}
