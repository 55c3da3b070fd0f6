import { CYCLE_MS } from "./cprCycle";
import { type DrugReminder, isPendingReminder } from "./drugReminders";
import { getRhythmCheckCallMs, type SessionSnapshot } from "./sessionSnapshot";

const SCHEDULED_RHYTHM_CHECK_COUNT = 3;

/** The subject of one notification: a drug reminder, or a rhythm check if `reminder` is `null`. */
export interface SessionAlert {
  id: string;
  dueAtMs: number;
  reminder: DrugReminder | null;
}

/**
 * Returns the alerts that are due or can still fire before `idleAtMs`.
 * An id includes everything that defines its alert, so equal ids mean equal notifications.
 */
export function getSessionAlerts(snapshot: SessionSnapshot, idleAtMs: number): SessionAlert[] {
  const reminderAlerts = snapshot.reminders.filter(isPendingReminder).map((reminder) => ({
    id: `${reminder.regimenId}:${reminder.doseCount}:${reminder.dueAtMs}:${reminder.lastDose?.payload.doseText}`,
    dueAtMs: reminder.dueAtMs,
    reminder,
  }));
  const rhythmCheckAlerts = getRhythmCheckTimesMs(snapshot).map((dueAtMs) => ({
    id: `rhythmCheck:${dueAtMs}`,
    dueAtMs,
    reminder: null,
  }));
  return [...reminderAlerts, ...rhythmCheckAlerts].filter((alert) => alert.dueAtMs < idleAtMs);
}

function getRhythmCheckTimesMs({ cycle, elapsedMs, patient }: SessionSnapshot): number[] {
  if (!cycle.isRunning) return [];
  const cycleEndsMs = Array.from(
    { length: SCHEDULED_RHYTHM_CHECK_COUNT },
    (_, index) => elapsedMs + cycle.remainingMs + index * CYCLE_MS,
  );
  if (cycle.rhythmCheckAtMs !== null) cycleEndsMs.unshift(cycle.rhythmCheckAtMs);
  return cycleEndsMs.map((cycleEndMs) => getRhythmCheckCallMs(patient, cycleEndMs));
}
