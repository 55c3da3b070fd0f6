import { MAX_PAUSE_MS } from "./compressionFraction";
import { CYCLE_MS } from "./cprCycle";
import { type DrugReminder, isPendingReminder } from "./drugReminders";
import { getRhythmCheckCallMs, type SessionSnapshot } from "./sessionSnapshot";

/** The subject of one notification. Equal ids in one session mean equal notifications. */
export type SessionAlert = { id: string; dueAtMs: number } & (
  { kind: "rhythmCheck" | "handsOff" } | { kind: "reminder"; reminder: DrugReminder }
);

/** Returns every alert that falls due before `idleAtMs` if nothing more is logged, soonest first. */
export function getSessionAlerts(snapshot: SessionSnapshot, idleAtMs: number): SessionAlert[] {
  const { pause } = snapshot.patient;
  const alerts: SessionAlert[] = [
    ...snapshot.reminders.filter(isPendingReminder).map((reminder) => ({
      id: `${reminder.regimenId}:${reminder.doseCount}:${reminder.dueAtMs}:${reminder.lastDose?.payload.doseText}`,
      dueAtMs: reminder.dueAtMs,
      kind: "reminder" as const,
      reminder,
    })),
    ...getRhythmCheckTimesMs(snapshot, idleAtMs).map((dueAtMs) =>
      createAlert("rhythmCheck", dueAtMs),
    ),
    ...(pause ? [createAlert("handsOff", pause.startMs + MAX_PAUSE_MS)] : []),
  ];
  return alerts
    .filter(({ dueAtMs }) => dueAtMs < idleAtMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
}

function createAlert(kind: "rhythmCheck" | "handsOff", dueAtMs: number): SessionAlert {
  return { id: `${kind}:${dueAtMs}`, dueAtMs, kind };
}

function getRhythmCheckTimesMs(
  { cycle, elapsedMs, patient }: SessionSnapshot,
  idleAtMs: number,
): number[] {
  if (!cycle.isRunning) return [];

  return Array.from({ length: Math.ceil((idleAtMs - elapsedMs) / CYCLE_MS) }, (_, index) =>
    getRhythmCheckCallMs(patient, elapsedMs + cycle.remainingMs + index * CYCLE_MS),
  );
}
