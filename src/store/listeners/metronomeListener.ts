import { FIRST_BEAT_POSITION_MS, TRACK_LEAD_IN_MS } from "../../audio/metronomeTrack";
import { getTimeSinceBreathMs } from "../../session/ventilation";
import type { Runtime } from "../runtime";
import {
  PROGRESS_TIMEOUT_MS,
  selectBreathOriginMs,
  selectTrack,
} from "../selectors/audioSelectors";
import { selectElapsedMs } from "../selectors/sessionSelectors";
import { deviceStateChanged } from "../slices/deviceSlice";
import { alignDisplayWithTrack } from "../thunks/audioThunks";
import { observeChanges, observeValue } from "./observers";

/** Keeps the looped track in line with the session, and resumes it after an interruption. */
export function startMetronomeListener(runtime: Runtime): void {
  const { store, services } = runtime;
  let progressDeadlineMs = Infinity;
  let hasRetried = false;

  function setAudioStopped(isAudioStopped: boolean): void {
    if (store.getState().device.isAudioStopped === isAudioStopped) return;
    store.dispatch(deviceStateChanged({ isAudioStopped }));
  }

  function resetWatchdog(deadlineMs: number): void {
    progressDeadlineMs = deadlineMs;
    hasRetried = false;
    setAudioStopped(false);
  }

  function applyTrack(): Promise<void> {
    const state = store.getState();
    const track = selectTrack(state);
    if (!track) {
      resetWatchdog(Infinity);
      return services.audio.stopTrack();
    }
    const elapsedMs = selectElapsedMs(state);
    const breathOriginMs = selectBreathOriginMs(state);
    const startPositionMs =
      breathOriginMs === null
        ? FIRST_BEAT_POSITION_MS
        : TRACK_LEAD_IN_MS + getTimeSinceBreathMs(breathOriginMs, elapsedMs);
    progressDeadlineMs = elapsedMs + PROGRESS_TIMEOUT_MS;
    return services.audio.playTrack(track, startPositionMs);
  }

  observeValue(runtime, (state) => [selectTrack(state), state.device.isForeground], applyTrack);

  observeChanges(runtime, selectElapsedMs, async (elapsedMs) => {
    if (elapsedMs <= progressDeadlineMs) return;
    setAudioStopped(hasRetried);
    hasRetried = true;
    await applyTrack();
  });

  services.audio.addProgressListener((progress) => {
    const state = store.getState();
    if (progress.track !== selectTrack(state)) return;
    resetWatchdog(selectElapsedMs(state) + PROGRESS_TIMEOUT_MS);
    store.dispatch(alignDisplayWithTrack(progress));
  });
}
