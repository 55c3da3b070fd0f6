import type { RemindedRegimenId } from "../drugs/regimens";
import { ceilToSecond } from "../time/time";
import { isInLongPause, type SessionSnapshot } from "./sessionSnapshot";
import { findOwedShock, type OwedShock } from "./shocks";

export type BarStatus =
  | ({ kind: "shock" } & OwedShock)
  | { kind: "longPause" | "rhythmCheck" | "pulse" | "stopped" | "practice" }
  | { kind: "upcomingRhythmCheck"; remainingMs: number }
  | { kind: "upcomingDose"; remainingMs: number; regimenId: RemindedRegimenId };

/** Returns what the session bar reports beside any due dose: an action, or the nearest deadline. */
export function getBarStatus(snapshot: SessionSnapshot): BarStatus {
  const { patient, cycle, reminders, elapsedMs, rhythmCheckMs } = snapshot;
  if (patient.phase === "stopped") return { kind: "stopped" };
  const owedShock = findOwedShock(patient);
  if (owedShock) return { kind: "shock", ...owedShock };
  if (isInLongPause(snapshot)) return { kind: "longPause" };
  if (rhythmCheckMs !== null) return { kind: "rhythmCheck" };

  const reminder = reminders.find(({ state }) => state === "waiting");
  const rhythmCheckAtMs = cycle.isRunning ? elapsedMs + cycle.remainingMs : Infinity;
  if (reminder && reminder.dueAtMs < rhythmCheckAtMs) {
    return {
      kind: "upcomingDose",
      remainingMs: ceilToSecond(reminder.dueAtMs - elapsedMs),
      regimenId: reminder.regimenId,
    };
  }
  if (!cycle.isRunning) return { kind: "pulse" };
  return { kind: "upcomingRhythmCheck", remainingMs: ceilToSecond(cycle.remainingMs) };
}
