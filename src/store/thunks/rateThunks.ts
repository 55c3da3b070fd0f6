import { appendRateTap, calculateRateBpm } from "../../session/compressionRate";
import type { AppThunk } from "../createStore";
import { rateRunChanged } from "../slices/liveSlice";
import { tickClock } from "./clockThunks";
import { logEvent } from "./eventThunks";

export function logRateTap(): AppThunk {
  return (dispatch, getState) => {
    dispatch(tickClock());
    const { rateTapTimesMs, elapsedMs } = getState().live;
    dispatch(rateRunChanged(appendRateTap(rateTapTimesMs, elapsedMs)));
  };
}

/** A run of taps is one entry, with the rate of its last six taps. A shorter run logs nothing. */
export function finishRateRun(): AppThunk {
  return (dispatch, getState) => {
    const { rateTapTimesMs } = getState().live;
    const rateBpm = calculateRateBpm(rateTapTimesMs);
    const tMs = rateTapTimesMs.at(-1);
    dispatch(rateRunChanged([]));
    if (rateBpm === null || tMs === undefined) return;
    dispatch(logEvent({ type: "rate_sample", payload: { rateBpm } }, { tMs, timing: "live" }));
  };
}
