import type { RegimenId, RemindedRegimenId } from "../../drugs/regimens";
import type { AirwayMode } from "../../record/eventData";
import {
  applyCorrections,
  type CorrectedEvent,
  type Correction,
  type Entries,
  getUndoableEvents,
  isLive,
  type SessionEvent,
} from "../../record/sessionEvent";
import {
  getIdleAtMs,
  getLastEntryMs,
  isMegacodeRecord,
  type MegacodeSession,
  type SessionRecord,
} from "../../record/sessionRecord";
import { getActionPrompt } from "../../session/actionPrompt";
import { type BarStatus, getBarStatus } from "../../session/barStatus";
import type { DrugReminder } from "../../session/drugReminders";
import { getEventRows } from "../../session/eventRows";
import {
  getAirwayMode,
  getRegimenDoses,
  type PatientState,
  type SessionPhase,
} from "../../session/patient/patientState";
import { getSessionAlerts } from "../../session/sessionAlerts";
import {
  deriveSession,
  getDueReminders,
  getSessionSnapshot,
  isInLongPause,
} from "../../session/sessionSnapshot";
import {
  buildTimeline,
  getOriginMs,
  getPatientState,
  type TimelineEvent,
} from "../../session/timeline";
import { ceilToSecond, floorToSecond, SECOND_MS } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";

const NO_ENTRIES: Entries = { events: [], corrections: [] };

export const selectActiveRecord = (state: RootState): SessionRecord | null => state.activeRecord;
export const selectHasOpenSession = (state: RootState): boolean => state.activeRecord !== null;
export const selectEvents = (state: RootState): SessionEvent[] =>
  (state.activeRecord ?? NO_ENTRIES).events;
const selectCorrections = (state: RootState): Correction[] =>
  (state.activeRecord ?? NO_ENTRIES).corrections;
export const selectElapsedMs = (state: RootState): number => state.live.elapsedMs;

/** Changes once a second, for readouts. */
export const selectDisplayedElapsedMs = (state: RootState): number =>
  floorToSecond(state.live.elapsedMs - selectOriginMs(state));

const selectEntries = createSelector([selectEvents, selectCorrections], (events, corrections) => ({
  events,
  corrections,
}));
export const selectEventRows = createSelector([selectEntries], getEventRows);
export const selectTimeline = createSelector([selectEntries], buildTimeline);
export const selectCorrectedEvents = createSelector([selectEntries], applyCorrections);
export const selectUndoableEvents = createSelector([selectCorrectedEvents], getUndoableEvents);
const selectDerivedSession = createSelector([selectTimeline], deriveSession);

export const selectSnapshot = createSelector(
  [selectDerivedSession, selectElapsedMs],
  getSessionSnapshot,
);
export const selectActionPrompt = createSelector([selectSnapshot], getActionPrompt);
export const selectIsLongPause = createSelector([selectSnapshot], isInLongPause);

const selectIdleAtMs = createSelector([selectActiveRecord], (record) =>
  record ? getIdleAtMs(record) : Infinity,
);

/** Changes with each entry, and never with the time. */
export const selectSessionAlerts = createSelector(
  [selectDerivedSession, selectIdleAtMs],
  (session, idleAtMs) =>
    idleAtMs === Infinity
      ? []
      : getSessionAlerts(getSessionSnapshot(session, session.lastEventMs), idleAtMs),
);

export function selectPatient(state: RootState): PatientState {
  return getPatientState(selectTimeline(state));
}

export function selectOriginMs(state: RootState): number {
  return getOriginMs(selectTimeline(state));
}

export function selectPhase(state: RootState): SessionPhase {
  return selectPatient(state).phase;
}

export function selectAirwayMode(state: RootState): AirwayMode {
  return getAirwayMode(selectPatient(state));
}

/** Returns when the advanced airway in use was placed, or `null` in standard mode. */
export function selectAdvancedAirwayMs(state: RootState): number | null {
  return selectPatient(state).airway?.placedMs ?? null;
}

export function selectIsRhythmCheckDue(state: RootState): boolean {
  return selectSnapshot(state).rhythmCheckMs !== null && !selectIsIdle(state);
}

export function selectIsIdle(state: RootState): boolean {
  return selectElapsedMs(state) >= selectIdleAtMs(state);
}

export function selectIsInUse(state: RootState): boolean {
  return selectHasOpenSession(state) && !selectIsIdle(state);
}

export function selectPractice({ activeRecord }: RootState): MegacodeSession["practice"] {
  return isMegacodeRecord(activeRecord) ? activeRecord.session.practice : null;
}

/** A student who practices without the coach gets no prompt, hint or reminder, on screen or aloud. */
export function selectAreHintsHidden(state: RootState): boolean {
  return selectPractice(state)?.isCoached === false;
}

export function selectAreCuesEnabled(state: RootState): boolean {
  return selectIsInUse(state) && selectPhase(state) !== "stopped";
}

export function selectDoseCount(state: RootState, regimenId: RegimenId): number {
  return getRegimenDoses(selectPatient(state), regimenId).length;
}

export function selectReminder(state: RootState, regimenId: RegimenId): DrugReminder | undefined {
  return selectSnapshot(state).reminders.find((reminder) => reminder.regimenId === regimenId);
}

/** Returns a new array on each call, so compare it with `shallowEqual`. */
export function selectDueRegimenIds(state: RootState): RemindedRegimenId[] {
  return selectIsInUse(state) && !selectAreHintsHidden(state)
    ? getDueReminders(selectSnapshot(state)).map((reminder) => reminder.regimenId)
    : [];
}

export function selectEvent(state: RootState, eventId: string): CorrectedEvent | undefined {
  return selectCorrectedEvents(state).find((event) => event.id === eventId);
}

/** Returns the whole seconds to a regimen's next dose, and the share of its interval that has passed. */
export function selectDoseCountdown(
  state: RootState,
  regimenId: RegimenId,
): { remainingMs: number; progress: number } {
  const reminder = selectReminder(state, regimenId);
  if (reminder?.state !== "waiting") return { remainingMs: 0, progress: 1 };
  const remainingMs = ceilToSecond(reminder.dueAtMs - selectElapsedMs(state));
  const startMs =
    reminder.lastDose?.tMs ?? selectPatient(state).dismissalsMs[reminder.regimenId] ?? 0;
  return { remainingMs, progress: Math.max(1 - remainingMs / (reminder.dueAtMs - startMs), 0) };
}

/** The session bar offers Undo for this long after an entry. */
const UNDO_OFFER_MS = 10 * SECOND_MS;

export const selectBarStatus = createSelector(
  [selectSnapshot, selectAreHintsHidden],
  (snapshot, areHintsHidden): BarStatus =>
    areHintsHidden ? { kind: "practice" } : getBarStatus(snapshot),
);

/** Returns the last event entered, while it is recent and has not been undone. */
export function selectRecentEvent(state: RootState): CorrectedEvent | undefined {
  const event = selectCorrectedEvents(state).findLast(({ type }) => type !== "rate_sample");
  return event && !event.isVoided && selectElapsedMs(state) - event.enteredAtMs < UNDO_OFFER_MS
    ? event
    : undefined;
}

export function selectEntryCount(state: RootState): number {
  return selectEvents(state).length + selectCorrections(state).length;
}

/** Returns the time at which the session would end: now, or for an idle one its last entry. */
export function selectSessionEndMs(state: RootState): number {
  return selectIsIdle(state) ? getLastEntryMs(selectEntries(state)) : selectElapsedMs(state);
}

/** Returns the event that says when the arrest was recognized, after a late start. */
export function selectReportedArrest(state: RootState): TimelineEvent | undefined {
  return selectTimeline(state).find((event) => event.type === "arrest" && !isLive(event));
}
