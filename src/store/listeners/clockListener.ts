import { TICK_INTERVAL_MS } from "../../time/time";
import type { Runtime } from "../runtime";
import { selectElapsedMs, selectHasOpenSession } from "../selectors/sessionSelectors";
import { changeForegroundState, tickClock, tickFromTrack } from "../thunks/clockThunks";
import { observeChanges, observeValue } from "./observers";

const OVERDUE_INTERVAL_MS = 1000;

/**
 * Drives the clock from an interval, the app state and the audio player. The interval alone is
 * not enough: Android stops timers in the background, and iOS stalls them when the wall clock
 * is set back.
 */
export function startClockListener(runtime: Runtime): void {
  const { store, services } = runtime;
  let interval: ReturnType<typeof setInterval> | undefined;
  let lastIntervalTickMs = 0;

  function handleInterval(): void {
    lastIntervalTickMs = services.clock.getReading().monotonicMs;
    store.dispatch(tickClock());
  }

  function restartInterval(): void {
    clearInterval(interval);
    lastIntervalTickMs = services.clock.getReading().monotonicMs;
    if (selectHasOpenSession(store.getState())) {
      interval = setInterval(handleInterval, TICK_INTERVAL_MS);
    }
  }

  observeValue(
    runtime,
    (state) => [selectHasOpenSession(state), state.device.isForeground],
    restartInterval,
  );
  observeChanges(runtime, selectElapsedMs, () => {
    const sinceIntervalTickMs = services.clock.getReading().monotonicMs - lastIntervalTickMs;
    if (sinceIntervalTickMs > OVERDUE_INTERVAL_MS) restartInterval();
  });

  store.dispatch(changeForegroundState(services.lifecycle.isForeground()));
  services.lifecycle.addListener((isForeground) =>
    store.dispatch(changeForegroundState(isForeground)),
  );
  services.audio.addProgressListener(() => store.dispatch(tickFromTrack()));
}
