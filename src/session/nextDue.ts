import type { TimedRegimenId } from "../drugs/regimens";
import { ceilToSecond } from "../time/time";
import { isInLongPause, type SessionSnapshot } from "./sessionSnapshot";

export type NextDue =
  | { kind: "longPause" | "rhythmCheck" | "none" }
  | { kind: "upcomingRhythmCheck"; remainingMs: number }
  | { kind: "upcomingDose"; remainingMs: number; regimenId: TimedRegimenId };

/** Returns what the session bar reports: an overdue action, or else the nearest deadline. */
export function getNextDue(snapshot: SessionSnapshot): NextDue {
  const { cycle, reminders, elapsedMs } = snapshot;
  if (isInLongPause(snapshot)) return { kind: "longPause" };
  if (cycle.rhythmCheckAtMs !== null) return { kind: "rhythmCheck" };

  const [reminder] = reminders
    .filter(({ state }) => state === "waiting")
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
  const rhythmCheckAtMs = cycle.isRunning ? elapsedMs + cycle.remainingMs : Infinity;
  if (reminder && reminder.dueAtMs < rhythmCheckAtMs) {
    const remainingMs = ceilToSecond(reminder.dueAtMs - elapsedMs);
    return { kind: "upcomingDose", remainingMs, regimenId: reminder.regimenId };
  }
  if (!cycle.isRunning) return { kind: "none" };
  return { kind: "upcomingRhythmCheck", remainingMs: ceilToSecond(cycle.remainingMs) };
}
