import { calculateRateBpm, continuesTapRun, STALE_RATE_MS } from "../../session/compressionRate";
import { floorToSecond } from "../../time/time";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import { selectTimeline } from "./sessionSelectors";

interface RateReading {
  rateBpm: number | null;
  /** `null` while the reading is recent. */
  staleAgeMs: number | null;
  /** The taps of a run that is still too short to measure. */
  pendingTapCount: number;
}

const selectLastRateSample = createSelector([selectTimeline], (timeline) =>
  timeline.findLast((event) => event.type === "rate_sample"),
);

export function selectRateReading(state: RootState): RateReading {
  const { elapsedMs, rateTapTimesMs } = state.live;
  const runRateBpm = calculateRateBpm(rateTapTimesMs);
  if (runRateBpm !== null) return { rateBpm: runRateBpm, staleAgeMs: null, pendingTapCount: 0 };

  const pendingTapCount = continuesTapRun(rateTapTimesMs, elapsedMs) ? rateTapTimesMs.length : 0;
  const sample = selectLastRateSample(state);
  if (!sample || pendingTapCount > 0) return { rateBpm: null, staleAgeMs: null, pendingTapCount };
  const ageMs = elapsedMs - sample.tMs;
  const staleAgeMs = ageMs > STALE_RATE_MS ? floorToSecond(ageMs) : null;
  return { rateBpm: sample.payload.rateBpm, staleAgeMs, pendingTapCount };
}
