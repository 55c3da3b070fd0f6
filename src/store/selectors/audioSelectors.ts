import { type MetronomeTrack, SILENT_TRACK } from "../../audio/metronomeTrack";
import { SECOND_MS } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import {
  selectAdvancedAirwayMs,
  selectAreCuesEnabled,
  selectElapsedMs,
  selectPatient,
  selectPractice,
  selectSessionAlerts,
} from "./sessionSelectors";

export function selectIsMetronomeOn(state: RootState): boolean {
  return state.activeRecord?.metronomeOverride ?? state.settings.metronomeOn;
}

/** Returns the time of one breath: as last heard from the player, or else the airway placement. */
export function selectBreathOriginMs(state: RootState): number | null {
  const airwayMs = selectAdvancedAirwayMs(state);
  const { audibleBreath } = state.live;
  return audibleBreath?.airwayMs === airwayMs ? audibleBreath.originMs : airwayMs;
}

function selectClickRateBpm(state: RootState): number | null {
  const hasClicks = selectIsMetronomeOn(state) && selectPatient(state).isCprOn;
  return hasClicks ? state.settings.metronomeRate : null;
}

/** A track that has not reported for this long no longer counts as playing. */
export const PROGRESS_TIMEOUT_MS = 2000;
/** A cue needs this long after it falls due to be sounded and spoken. */
const CUE_DURATION_MS = 10 * SECOND_MS;

export function selectIsTrackPlaying({ live }: RootState): boolean {
  return live.trackReportMs !== null && live.elapsedMs - live.trackReportMs <= PROGRESS_TIMEOUT_MS;
}

function selectIsCuePending(state: RootState): boolean {
  const lastDueAtMs = selectSessionAlerts(state).at(-1)?.dueAtMs ?? -Infinity;
  return !selectPractice(state) && selectElapsedMs(state) < lastDueAtMs + CUE_DURATION_MS;
}

/** Returns the track that should be playing, or `null` if the app may be suspended. */
export const selectTrack = createSelector(
  [selectAreCuesEnabled, selectClickRateBpm, selectAdvancedAirwayMs, selectIsCuePending],
  (areCuesEnabled, clickRateBpm, airwayMs, isCuePending): MetronomeTrack | null => {
    if (!areCuesEnabled) return null;
    if (clickRateBpm !== null || airwayMs !== null)
      return { clickRateBpm, hasBreaths: airwayMs !== null };
    return isCuePending ? SILENT_TRACK : null;
  },
);
