import {
  getRegimen,
  hasReachedMaxDoses,
  isArrestRegimen,
  type RegimenId,
  REMINDED_REGIMEN_IDS,
  type RemindedRegimenId,
} from "../drugs/regimens";
import { MINUTE_MS } from "../time/time";
import { findHoldReason, type HoldReasonId, isFirstDoseIndicated } from "./doseIndications";
import { getRegimenDoses, type GivenDose, type PatientState } from "./patient/patientState";
import { getPatientState, type Timeline } from "./timeline";

/** Delay of a dismissed first dose, and of arrest epinephrine whose maximum interval has passed. */
const DISMISSAL_DELAY_MS = 2 * MINUTE_MS;

type ReminderState = "waiting" | "due" | "dismissed" | "maxed" | "onHold" | "canceled";

export interface DrugReminder {
  regimenId: RemindedRegimenId;
  state: ReminderState;
  /** Present in the state `onHold`. */
  holdReasonId: HoldReasonId | null;
  doseCount: number;
  /** `null` for a first dose. */
  lastDose: GivenDose | null;
  /** The end of the interval, or the end of a hold that outlasted it. */
  dueAtMs: number;
}

/**
 * Returns one reminder for each regimen that has been given or whose first dose is indicated,
 * earliest first. None is `due`: a snapshot compares each `waiting` one with the clock.
 */
export function getDrugReminders(timeline: Timeline): DrugReminder[] {
  const patient = getPatientState(timeline);
  return REMINDED_REGIMEN_IDS.flatMap((regimenId): DrugReminder[] => {
    const state = getReminderState(patient, regimenId);
    if (!state) return [];

    const doses = getRegimenDoses(patient, regimenId);
    const scheduledMs = getScheduledMs(patient, regimenId);
    const holdEnd = timeline.findLast(
      (event) =>
        event.tMs <= scheduledMs || getReminderState(event.before, regimenId) !== "waiting",
    );
    return [
      {
        regimenId,
        state,
        holdReasonId: state === "onHold" ? findHoldReason(patient, regimenId) : null,
        doseCount: doses.length,
        lastDose: doses.at(-1) ?? null,
        dueAtMs: Math.max(scheduledMs, state === "waiting" && holdEnd ? holdEnd.tMs : 0),
      },
    ];
  }).sort((first, second) => first.dueAtMs - second.dueAtMs);
}

/** Tells whether the reminder is due or becomes due with no further event. */
export function isPendingReminder(reminder: DrugReminder): boolean {
  return reminder.state === "waiting" || reminder.state === "due";
}

/** Tells whether the next dose would come before its interval or its position in the arrest sequence. */
export function isDoseEarly(
  patient: PatientState,
  regimenId: RegimenId,
  reminder: DrugReminder | undefined,
): boolean {
  if (!reminder) return patient.phase === "arrest" && isArrestRegimen(regimenId);
  return reminder.state === "waiting" || reminder.state === "onHold" || reminder.state === "maxed";
}

function getReminderState(
  patient: PatientState,
  regimenId: RemindedRegimenId,
): ReminderState | null {
  const doseCount = getRegimenDoses(patient, regimenId).length;
  if (doseCount === 0 && !isFirstDoseIndicated(patient, regimenId)) return null;
  if (doseCount > 0 && !getRegimen(regimenId).timer) return null;
  if (hasReachedMaxDoses(regimenId, doseCount)) return "maxed";
  if (!isArrestRegimen(regimenId) && !patient.repeatingRegimenIds.includes(regimenId))
    return "canceled";
  if (findHoldReason(patient, regimenId)) return "onHold";

  // One stray tap must not end epinephrine, or skip a first dose, for the whole arrest.
  const returnsAfterDismissal = doseCount === 0 || regimenId === "epinephrineArrest";
  return !returnsAfterDismissal && getInterval(patient, regimenId).dismissalMs !== null
    ? "dismissed"
    : "waiting";
}

function getScheduledMs(patient: PatientState, regimenId: RemindedRegimenId): number {
  const { earliestMs, latestMs, dismissalMs } = getInterval(patient, regimenId);
  if (dismissalMs === null) return earliestMs;
  return dismissalMs < latestMs ? latestMs : dismissalMs + DISMISSAL_DELAY_MS;
}

interface DoseInterval {
  earliestMs: number;
  latestMs: number;
  dismissalMs: number | null;
}

/** Returns the window for the next dose, which for a first dose opened at the start. */
function getInterval(patient: PatientState, regimenId: RemindedRegimenId): DoseInterval {
  const lastDose = getRegimenDoses(patient, regimenId).at(-1);
  const { timer } = getRegimen(regimenId);
  const earliestMs = lastDose && timer ? lastDose.tMs + timer.intervalMinMin * MINUTE_MS : 0;
  const latestMs = lastDose && timer ? lastDose.tMs + timer.intervalMaxMin * MINUTE_MS : 0;
  // A dismissal before the window belongs to an earlier dose.
  const dismissalMs = patient.dismissalsMs[regimenId] ?? -Infinity;
  return { earliestMs, latestMs, dismissalMs: dismissalMs >= earliestMs ? dismissalMs : null };
}
