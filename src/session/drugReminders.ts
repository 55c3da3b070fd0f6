import {
  getRegimen,
  hasReachedMaxDoses,
  REGIMEN_TABLE,
  TIMED_REGIMEN_IDS,
  type TimedRegimenId,
} from "../drugs/regimens";
import { MINUTE_MS } from "../time/time";
import { getLastRhythm, isNonShockable } from "./rhythms";
import { getPhase, type Timeline } from "./timeline";
import { getDoses } from "./treatments";

/** Delay of a dismissed arrest-epinephrine reminder whose maximum interval has passed. */
const EPINEPHRINE_SNOOZE_MS = 2 * MINUTE_MS;

type ReminderState = "waiting" | "due" | "dismissed" | "maxed" | "onHold" | "canceled";

export interface DrugReminder {
  regimenId: TimedRegimenId;
  state: ReminderState;
  doseCount: number;
  lastGivenMs: number;
  dueAtMs: number;
}

/** Returns one reminder for each timed regimen that has been given, arrest epinephrine first. */
export function getDrugReminders(timeline: Timeline, elapsedMs: number): DrugReminder[] {
  const allDoses = getDoses(timeline);
  return TIMED_REGIMEN_IDS.flatMap((regimenId) => {
    const doses = allDoses.filter((dose) => dose.payload.regimenId === regimenId);
    const lastDose = doses.at(-1);
    if (!lastDose) return [];

    const eventsFromDose = timeline.slice(timeline.lastIndexOf(lastDose));
    const { dueAtMs, isDismissed } = applyDismissals(regimenId, lastDose.tMs, eventsFromDose);
    let state: ReminderState = elapsedMs >= dueAtMs ? "due" : "waiting";
    if (hasReachedMaxDoses(regimenId, doses.length)) state = "maxed";
    else if (isCanceledByArrest(regimenId, eventsFromDose)) state = "canceled";
    else if (isOnHold(regimenId, timeline)) state = "onHold";
    else if (isDismissed) state = "dismissed";

    return { regimenId, state, doseCount: doses.length, lastGivenMs: lastDose.tMs, dueAtMs };
  });
}

/** Tells whether the reminder is due or becomes due with no further event. */
export function isPendingReminder(reminder: DrugReminder): boolean {
  return reminder.state === "waiting" || reminder.state === "due";
}

/** A dismissal postpones arrest epinephrine; for other regimens it holds until the next dose. */
function applyDismissals(
  regimenId: TimedRegimenId,
  lastGivenMs: number,
  eventsFromDose: Timeline,
): { dueAtMs: number; isDismissed: boolean } {
  const { intervalMinMin, intervalMaxMin } = REGIMEN_TABLE[regimenId].timer;
  const intervalEndMs = lastGivenMs + intervalMaxMin * MINUTE_MS;
  let dueAtMs = lastGivenMs + intervalMinMin * MINUTE_MS;

  for (const event of eventsFromDose) {
    const isDismissal =
      event.type === "reminder_dismissed" && event.payload.reminderId === regimenId;
    // A correction can leave a dismissal before `dueAtMs`, where it has nothing to dismiss.
    if (!isDismissal || event.tMs < dueAtMs) continue;
    if (regimenId !== "epinephrineArrest") return { dueAtMs, isDismissed: true };
    dueAtMs = event.tMs < intervalEndMs ? intervalEndMs : event.tMs + EPINEPHRINE_SNOOZE_MS;
  }
  return { dueAtMs, isDismissed: false };
}

function isCanceledByArrest(regimenId: TimedRegimenId, eventsFromDose: Timeline): boolean {
  return (
    getRegimen(regimenId).context === "pulse" &&
    eventsFromDose.some((event) => event.phase === "arrest")
  );
}

function isOnHold(regimenId: TimedRegimenId, timeline: Timeline): boolean {
  const { context } = getRegimen(regimenId);
  if (context === "pulse") return false;
  if (getPhase(timeline) !== "arrest") return true;
  return context === "shockable" && isNonShockable(getLastRhythm(timeline)?.rhythm);
}
