import type { RegimenId } from "../../drugs/regimens";
import { findUndoableEvent, type SessionEvent } from "../../record/sessionEvent";
import { getIdleAtMs, type SessionRecord } from "../../record/sessionRecord";
import type { DrugReminder } from "../../session/drugReminders";
import { getNextDue } from "../../session/nextDue";
import { getLastRhythm } from "../../session/rhythms";
import type { SessionPhase } from "../../session/sessionPhase";
import { getSessionPrompt } from "../../session/sessionPrompt";
import { getSessionSnapshot, isInLongPause } from "../../session/sessionSnapshot";
import {
  buildTimeline,
  findPulseOnset,
  getPhase,
  hasArrested,
  hasCprStarted,
} from "../../session/timeline";
import { getDoses, getRegimenDoses, getShocks } from "../../session/treatments";
import { getAdvancedAirwayMs, getAirwayMode } from "../../session/ventilation";
import { floorToSecond } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";

const NO_EVENTS: SessionEvent[] = [];

export const selectActiveRecord = (state: RootState): SessionRecord | null => state.activeRecord;
export const selectHasOpenSession = (state: RootState): boolean => state.activeRecord !== null;
export const selectEvents = (state: RootState): SessionEvent[] =>
  state.activeRecord?.events ?? NO_EVENTS;
export const selectElapsedMs = (state: RootState): number => state.live.elapsedMs;

/** Changes once a second, for readouts. */
export const selectDisplayedElapsedMs = (state: RootState): number =>
  floorToSecond(state.live.elapsedMs);

export const selectTimeline = createSelector([selectEvents], buildTimeline);
export const selectUndoableEvent = createSelector([selectEvents], findUndoableEvent);
export const selectAirwayMode = createSelector([selectTimeline], getAirwayMode);
export const selectAdvancedAirwayMs = createSelector([selectTimeline], getAdvancedAirwayMs);
export const selectHasArrested = createSelector([selectTimeline], hasArrested);
export const selectHasCprStarted = createSelector([selectTimeline], hasCprStarted);
export const selectDoses = createSelector([selectTimeline], getDoses);
export const selectLastRhythm = createSelector([selectTimeline], getLastRhythm);
export const selectPulseOnset = createSelector([selectTimeline], findPulseOnset);
export const selectSnapshot = createSelector([selectTimeline, selectElapsedMs], getSessionSnapshot);
export const selectPrompt = createSelector([selectTimeline, selectSnapshot], getSessionPrompt);
export const selectNextDue = createSelector([selectSnapshot], getNextDue);
export const selectIsLongPause = createSelector([selectSnapshot], isInLongPause);

/** Cardioversions and defibrillations are counted apart, so the count is of the last shock's kind. */
export const selectLastShock = createSelector([selectTimeline], (timeline) => {
  const shocks = getShocks(timeline);
  const lastShock = shocks.at(-1);
  if (!lastShock) return undefined;
  const { energyJoules, isSynchronized } = lastShock.payload;
  const sameKindCount = shocks.filter(
    (shock) => shock.payload.isSynchronized === isSynchronized,
  ).length;
  return { tMs: lastShock.tMs, energyJoules, isSynchronized, sameKindCount };
});

export const selectIdleAtMs = createSelector([selectActiveRecord], (record) =>
  record ? getIdleAtMs(record) : Infinity,
);

export function selectPhase(state: RootState): SessionPhase {
  return getPhase(selectTimeline(state));
}

export function selectIsRhythmCheckDue(state: RootState): boolean {
  return selectSnapshot(state).cycle.rhythmCheckAtMs !== null;
}

export function selectIsIdle(state: RootState): boolean {
  return selectElapsedMs(state) >= selectIdleAtMs(state);
}

export function selectAreCuesEnabled(state: RootState): boolean {
  return selectHasOpenSession(state) && !selectIsIdle(state);
}

export function selectDoseCount(state: RootState, regimenId: RegimenId): number {
  return getRegimenDoses(selectDoses(state), regimenId).length;
}

export function selectReminder(state: RootState, regimenId: RegimenId): DrugReminder | undefined {
  return selectSnapshot(state).reminders.find((reminder) => reminder.regimenId === regimenId);
}
