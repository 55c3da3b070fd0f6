import {
  continuesTapRun,
  RATE_SAMPLE_TAP_COUNT,
  STALE_RATE_MS,
} from "../../session/compressionRate";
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
  const { elapsedMs, rateRun } = state.live;
  const tapCount = continuesTapRun(rateRun.tapTimesMs, elapsedMs) ? rateRun.tapTimesMs.length : 0;
  const pendingTapCount = tapCount < RATE_SAMPLE_TAP_COUNT ? tapCount : 0;
  const sample = selectLastRateSample(state);
  if (!sample || pendingTapCount > 0) return { rateBpm: null, staleAgeMs: null, pendingTapCount };
  const ageMs = elapsedMs - sample.tMs;
  const staleAgeMs = ageMs > STALE_RATE_MS ? floorToSecond(ageMs) : null;
  return { rateBpm: sample.payload.rateBpm, staleAgeMs, pendingTapCount };
}
