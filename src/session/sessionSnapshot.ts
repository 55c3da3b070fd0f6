import { SECOND_MS } from "../time/time";
import {
  type CprTotals,
  getCcfPercent,
  getCprIntervals,
  MAX_PAUSE_MS,
  sumCprIntervals,
} from "./compressionFraction";
import { advanceCycle, type CprCycle, getCprCycle } from "./cprCycle";
import { type DrugReminder, getDrugReminders } from "./drugReminders";
import type { PatientState } from "./patient/patientState";
import { getOriginMs, getPatientState, type Timeline } from "./timeline";

/** A rhythm logged in the present pause answers a rhythm check for this long. */
const RHYTHM_VALIDITY_MS = 30 * SECOND_MS;

/** What the timeline alone decides. It is computed once per entry, and never on a tick. */
interface DerivedSession {
  patient: PatientState;
  reminders: DrugReminder[];
  /** The time of the last event, for which `cycle` and `cprTotals` were computed. */
  lastEventMs: number;
  originMs: number;
  cycle: CprCycle;
  cprTotals: CprTotals | null;
}

/** The state of a session at one instant. */
export interface SessionSnapshot {
  elapsedMs: number;
  /** The elapsed time is shown and spoken from here. It is negative after a late start. */
  originMs: number;
  patient: PatientState;
  cycle: CprCycle;
  /** When the rhythm check that is now due was called; `null` if none is due. */
  rhythmCheckMs: number | null;
  ccfPercent: number | null;
  handsOffMs: number | null;
  reminders: DrugReminder[];
}

export function deriveSession(timeline: Timeline): DerivedSession {
  const lastEventMs = Math.max(timeline.at(-1)?.tMs ?? 0, 0);
  return {
    patient: getPatientState(timeline),
    reminders: getDrugReminders(timeline),
    lastEventMs,
    originMs: getOriginMs(timeline),
    cycle: getCprCycle(timeline, lastEventMs),
    cprTotals: sumCprIntervals(getCprIntervals(timeline, lastEventMs)),
  };
}

export function getSessionSnapshot(session: DerivedSession, elapsedMs: number): SessionSnapshot {
  const { patient, reminders, lastEventMs, cprTotals } = session;
  const sinceLastEventMs = elapsedMs - lastEventMs;
  const cycle = advanceCycle(session.cycle, lastEventMs, elapsedMs);
  const rhythmCheckMs = getRhythmCheckCallMs(patient, cycle.rhythmCheckAtMs ?? Infinity);
  return {
    elapsedMs,
    originMs: session.originMs,
    patient,
    cycle,
    rhythmCheckMs: rhythmCheckMs <= elapsedMs ? rhythmCheckMs : null,
    ccfPercent:
      cprTotals &&
      getCcfPercent({
        compressionMs: cprTotals.compressionMs + (patient.isCprOn ? sinceLastEventMs : 0),
        arrestMs: cprTotals.arrestMs + (patient.phase === "arrest" ? sinceLastEventMs : 0),
      }),
    handsOffMs: patient.pause && elapsedMs - patient.pause.startMs,
    reminders: reminders.map((reminder) =>
      reminder.state === "waiting" && reminder.dueAtMs <= elapsedMs
        ? { ...reminder, state: "due" }
        : reminder,
    ),
  };
}

/** Returns when the check for a cycle that ends at `cycleEndMs` is called. */
export function getRhythmCheckCallMs({ pause }: PatientState, cycleEndMs: number): number {
  return Math.max(cycleEndMs, (pause?.rhythmMs ?? -Infinity) + RHYTHM_VALIDITY_MS);
}

export function isInLongPause({ handsOffMs }: SessionSnapshot): boolean {
  return handsOffMs !== null && handsOffMs > MAX_PAUSE_MS;
}

/** Returns the due reminders, the one that fell due first in front. */
export function getDueReminders(snapshot: SessionSnapshot): DrugReminder[] {
  return snapshot.reminders.filter((reminder) => reminder.state === "due");
}
