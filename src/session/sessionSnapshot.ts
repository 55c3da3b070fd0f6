import { calculateCcfPercent, getHandsOffMs, MAX_PAUSE_MS } from "./compressionFraction";
import { type CprCycle, getCprCycle } from "./cprCycle";
import { type DrugReminder, getDrugReminders } from "./drugReminders";
import type { SessionPhase } from "./sessionPhase";
import { getPhase, isCprRunning, type Timeline } from "./timeline";

/** The state of a session at one instant. */
export interface SessionSnapshot {
  elapsedMs: number;
  phase: SessionPhase;
  isCprOn: boolean;
  cycle: CprCycle;
  ccfPercent: number | null;
  handsOffMs: number | null;
  reminders: DrugReminder[];
}

export function getSessionSnapshot(timeline: Timeline, elapsedMs: number): SessionSnapshot {
  return {
    elapsedMs,
    phase: getPhase(timeline),
    isCprOn: isCprRunning(timeline),
    cycle: getCprCycle(timeline, elapsedMs),
    ccfPercent: calculateCcfPercent(timeline, elapsedMs),
    handsOffMs: getHandsOffMs(timeline, elapsedMs),
    reminders: getDrugReminders(timeline, elapsedMs),
  };
}

export function isInLongPause({ handsOffMs }: SessionSnapshot): boolean {
  return handsOffMs !== null && handsOffMs > MAX_PAUSE_MS;
}

export function getDueReminders(snapshot: SessionSnapshot): DrugReminder[] {
  return snapshot.reminders.filter((reminder) => reminder.state === "due");
}
