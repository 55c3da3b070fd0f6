import { calculateElapsedMs, type ClockAnchor, hasWallClockChanged } from "../../time/sessionClock";
import type { AppThunk } from "../createStore";
import { clockAnchored } from "../slices/activeRecordSlice";
import { deviceStateChanged } from "../slices/deviceSlice";
import { clockTicked } from "../slices/liveSlice";

/**
 * Sets `elapsedMs` from the device clocks. Idempotent, so any number of sources can drive it.
 * Returns an anchor for this instant, or `null` with no open session.
 */
export function tickClock(): AppThunk<ClockAnchor | null> {
  return (dispatch, getState, { services }) => {
    const { activeRecord, device, live } = getState();
    if (!activeRecord) return null;
    const reading = services.clock.getReading();
    const measuredMs = calculateElapsedMs(activeRecord.clockAnchor, reading, device.isForeground);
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
    const clockAnchor = dispatch(tickClock());
    if (clockAnchor) dispatch(clockAnchored(clockAnchor));
    dispatch(deviceStateChanged({ isForeground }));
  };
}
