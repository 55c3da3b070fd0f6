import { continuesTapRun } from "../../session/compressionRate";
import type { Runtime } from "../runtime";
import { finishRateRun } from "../thunks/rateThunks";
import { observeChanges } from "./observers";

/** Logs a run of rate taps once it has ended, or when the app leaves the foreground. */
export function startRateRunListener(runtime: Runtime): void {
  observeChanges(
    runtime,
    ({ live, device }) =>
      device.isForeground && continuesTapRun(live.rateTapTimesMs, live.elapsedMs),
    (isRunning) => {
      if (!isRunning) runtime.store.dispatch(finishRateRun());
    },
  );
}
