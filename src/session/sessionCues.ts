import type { RemindedRegimenId } from "../drugs/regimens";
import { getPeriodOffsetMs, MINUTE_MS, SECOND_MS } from "../time/time";
import { MAX_PAUSE_MS } from "./compressionFraction";
import { getDueReminders, type SessionSnapshot } from "./sessionSnapshot";
import { getTimeSinceBreathMs } from "./ventilation";

/** The team is told to prepare when this much of the cycle remains. */
const PREPARE_LEAD_MS = 15 * SECOND_MS;

/** A cue that is detected later than this after its time is dropped. */
const MAX_CUE_DELAY_MS = 5 * SECOND_MS;
const MAX_BREATH_CUE_DELAY_MS = SECOND_MS;

export type SessionCue =
  | { kind: "rhythmCheck" }
  | { kind: "handsOff" }
  | { kind: "prepare" }
  | { kind: "reminder"; regimenId: RemindedRegimenId; doseCount: number }
  | { kind: "elapsedTime"; elapsedMs: number };

/** Returns the cues whose time lies between two snapshots, so a late tick loses none. */
export function getDueCues(previous: SessionSnapshot, current: SessionSnapshot): SessionCue[] {
  const { elapsedMs, cycle, rhythmCheckMs, handsOffMs, patient } = current;
  if (patient.phase === "stopped") return [];
  const windowStartMs = Math.max(previous.elapsedMs, elapsedMs - MAX_CUE_DELAY_MS);
  const isInWindow = (tMs: number): boolean => tMs > windowStartMs && tMs <= elapsedMs;
  const cues: SessionCue[] = [];

  if (rhythmCheckMs !== null && isInWindow(rhythmCheckMs)) {
    cues.push({ kind: "rhythmCheck" });
  }
  // A pause of exactly MAX_PAUSE_MS is within the limit, so the cue is 1 ms after it.
  if (handsOffMs !== null && isInWindow(elapsedMs - handsOffMs + MAX_PAUSE_MS + 1)) {
    cues.push({ kind: "handsOff" });
  }
  if (patient.isCprOn && isInWindow(elapsedMs + cycle.remainingMs - PREPARE_LEAD_MS)) {
    cues.push({ kind: "prepare" });
  }
  for (const { regimenId, doseCount } of getDueReminders(current)) {
    if (!isReminderDue(previous, regimenId)) cues.push({ kind: "reminder", regimenId, doseCount });
  }
  const lastMinuteMs = elapsedMs - getPeriodOffsetMs(current.originMs, elapsedMs, MINUTE_MS);
  if (isInWindow(lastMinuteMs))
    cues.push({ kind: "elapsedTime", elapsedMs: lastMinuteMs - current.originMs });
  return cues;
}

export function isBreathDue(
  breathOriginMs: number,
  previousMs: number,
  currentMs: number,
): boolean {
  const sinceBreathMs = getTimeSinceBreathMs(breathOriginMs, currentMs);
  return sinceBreathMs < Math.min(currentMs - previousMs, MAX_BREATH_CUE_DELAY_MS);
}

/** Tells whether a queued cue still describes the session. */
export function isCueCurrent(cue: SessionCue, snapshot: SessionSnapshot): boolean {
  switch (cue.kind) {
    case "rhythmCheck":
      return snapshot.rhythmCheckMs !== null;
    case "handsOff":
      return snapshot.handsOffMs !== null;
    case "prepare":
      return snapshot.patient.isCprOn && snapshot.cycle.remainingMs <= PREPARE_LEAD_MS;
    case "reminder":
      return isReminderDue(snapshot, cue.regimenId);
    case "elapsedTime":
      return snapshot.elapsedMs - snapshot.originMs - cue.elapsedMs <= MAX_CUE_DELAY_MS;
  }
}

function isReminderDue(snapshot: SessionSnapshot, regimenId: RemindedRegimenId): boolean {
  return getDueReminders(snapshot).some((reminder) => reminder.regimenId === regimenId);
}
