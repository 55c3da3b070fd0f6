import {
  calculateElapsedMs,
  type ClockAnchor,
  type ClockReading,
  hasWallClockChanged,
} from "../../time/sessionClock";
import type { AppThunk, RootState } from "../createStore";
import { PROGRESS_TIMEOUT_MS } from "../selectors/audioSelectors";
import { clockAnchored } from "../slices/activeRecordSlice";
import { deviceStateChanged } from "../slices/deviceSlice";
import { clockTicked, trackReported } from "../slices/liveSlice";

/**
 * Sets `elapsedMs` from the device clocks. Idempotent, so any number of sources can drive it.
 * Returns an anchor for this instant, or `null` with no open session.
 */
export function tickClock(): AppThunk<ClockAnchor | null> {
  return (dispatch, getState, { services }) => {
    const { activeRecord, device, live } = getState();
    if (!activeRecord) return null;
    const reading = services.clock.getReading();
    const measuredMs = calculateElapsedMs(
      activeRecord.clockAnchor,
      reading,
      isDeviceAwake(getState(), reading),
    );
    const elapsedMs = Math.max(measuredMs, live.elapsedMs);
    const clockAnchor = { ...reading, elapsedMs };
    dispatch(clockTicked(elapsedMs));
    // Storing a new anchor keeps the change from counting as elapsed time after a crash.
    if (device.isForeground && hasWallClockChanged(activeRecord.clockAnchor, reading)) {
      dispatch(clockAnchored(clockAnchor));
    }
    return clockAnchor;
  };
}

/** Anchors the clock at the transition, so no interval mixes foreground and background time. */
export function changeForegroundState(isForeground: boolean): AppThunk {
  return (dispatch) => {
    // No report closes this interval, so the device may have slept since the last one.
    dispatch(trackReported(null));
    const clockAnchor = dispatch(tickClock());
    if (clockAnchor) dispatch(clockAnchored(clockAnchor));
    dispatch(deviceStateChanged({ isForeground }));
  };
}

/** Each report of a playing track settles the time up to it, so a later tick cannot count it again. */
export function tickFromTrack(): AppThunk {
  return (dispatch, getState) => {
    const clockAnchor = dispatch(tickClock());
    const storedAnchor = getState().activeRecord?.clockAnchor;
    if (!clockAnchor || !storedAnchor) return;

    if (hasWallClockChanged(storedAnchor, clockAnchor)) dispatch(clockAnchored(clockAnchor));
    dispatch(trackReported(clockAnchor.elapsedMs));
  };
}

/** The device cannot sleep while the app is in front, or while a track plays. */
function isDeviceAwake({ activeRecord, device, live }: RootState, reading: ClockReading): boolean {
  if (device.isForeground) return true;
  if (!activeRecord || live.trackReportMs === null) return false;

  const sinceReportMs =
    calculateElapsedMs(activeRecord.clockAnchor, reading, true) - live.trackReportMs;
  return sinceReportMs <= PROGRESS_TIMEOUT_MS;
}
