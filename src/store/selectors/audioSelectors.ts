import type { MetronomeTrack } from "../../audio/metronomeTrack";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import { selectAdvancedAirwayMs, selectAreCuesEnabled, selectPatient } from "./sessionSelectors";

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

/** Returns the track that should be playing, or `null` for silence. */
export const selectTrack = createSelector(
  [selectAreCuesEnabled, selectClickRateBpm, selectAdvancedAirwayMs],
  (areCuesEnabled, clickRateBpm, airwayMs): MetronomeTrack | null => {
    const hasBreaths = airwayMs !== null;
    return areCuesEnabled && (clickRateBpm !== null || hasBreaths)
      ? { clickRateBpm, hasBreaths }
      : null;
  },
);
