import {
  isArrestRhythm,
  isNonShockable,
  isRhythmInGroup,
  type RhythmCode,
} from "../clinical/rhythms";
import { isDose, isTreatment } from "../record/eventData";
import {
  CRITICAL_ERROR_IDS,
  type CriticalErrorId,
  type RubricMarks,
} from "../record/megacodeRecord";
import { type ConflictId, findConflict } from "../session/conflicts";
import { getPatientAt, type Timeline, type TimelineEvent } from "../session/timeline";
import { MINUTE_MS } from "../time/time";
import { judgeAmount } from "./amounts";
import { type ArrestPeriod, getArrestPeriods, getEventSpan, getTruePatient, type Run } from "./run";

const MAX_NO_CPR_MS = MINUTE_MS;

export interface CriticalError {
  /** Identifies the error across corrections, so that a withdrawal can refer to it. */
  key: string;
  errorId: CriticalErrorId;
  /** `null` for an error that the instructor marked. */
  tMs: number | null;
  event?: TimelineEvent;
  /** The true rhythm at the time. */
  rhythm?: RhythmCode;
  conflictId?: ConflictId | null;
}

/** Returns the errors in time order. */
export function findCriticalErrors(run: Run, marks: RubricMarks = {}): CriticalError[] {
  const errors: CriticalError[] = [
    ...run.timeline.filter(isTreatment).flatMap((event) => findTreatmentErrors(run, event)),
    ...getArrestPeriods(run)
      .flatMap((period) => findHandsOffPeriods(run.timeline, period))
      .filter(({ startMs, endMs }) => endMs - startMs >= MAX_NO_CPR_MS)
      .map(({ startMs }) => ({ key: `noCpr:${startMs}`, errorId: "noCpr" as const, tMs: startMs })),
  ];
  if (marks.clearsPatient === false)
    errors.push({ key: "notCleared", errorId: "notCleared", tMs: null });
  return errors.sort((first, second) => (first.tMs ?? run.endMs) - (second.tMs ?? run.endMs));
}

function findTreatmentErrors(run: Run, event: TimelineEvent): CriticalError[] {
  const { rhythm } = getEventSpan(run, event);
  const hasPulse = !isArrestRhythm(rhythm);
  const isShock = event.type === "shock";
  const regimenId =
    isDose(event) && event.after.doses.length > event.before.doses.length
      ? event.payload.regimenId
      : null;
  const conflictId = regimenId && findConflict(getTruePatient(run, event), regimenId);
  const isGrossAmount = judgeAmount(run, event) === "gross";

  const isMade: Partial<Record<CriticalErrorId, boolean>> = {
    shockedNonShockable: isShock && isNonShockable(rhythm),
    unsynchronizedShock:
      isShock &&
      hasPulse &&
      !event.payload.isSynchronized &&
      !isRhythmInGroup(rhythm, "polymorphicVt"),
    wrongEnergy: isShock && isGrossAmount,
    wrongDose: !isShock && isGrossAmount,
    conflictingDrug: conflictId !== null,
    epinephrineWithPulse: hasPulse && regimenId === "epinephrineArrest",
  };
  return CRITICAL_ERROR_IDS.filter((errorId) => isMade[errorId]).map((errorId) => ({
    key: `${errorId}:${event.id}`,
    errorId,
    tMs: event.tMs,
    event,
    rhythm,
    conflictId,
  }));
}

/** Returns each stretch of an arrest in which nobody was compressing. */
export function findHandsOffPeriods(
  timeline: Timeline,
  { startMs, endMs }: ArrestPeriod,
): ArrestPeriod[] {
  const changes = timeline.filter(
    ({ tMs, before, after }) => before.isCprOn !== after.isCprOn && tMs > startMs && tMs < endMs,
  );
  const timesMs = [startMs, ...changes.map(({ tMs }) => tMs)];
  return timesMs.flatMap((fromMs, index) =>
    getPatientAt(timeline, fromMs).isCprOn
      ? []
      : { startMs: fromMs, endMs: timesMs[index + 1] ?? endMs },
  );
}
