import { runBestEffort } from "../../services/runBestEffort";
import type { AppThunk } from "../createStore";
import { selectHasOpenSession } from "../selectors/sessionSelectors";
import { deviceStateChanged } from "../slices/deviceSlice";
import { settingsChanged } from "../slices/settingsSlice";

/** The permission prompt follows the Disclaimer, so that it never interrupts a session. */
export function acceptDisclaimer(): AppThunk {
  return (dispatch, _getState, { services }) => {
    const disclaimerAcceptedAt = new Date(services.clock.getReading().wallClockMs).toISOString();
    dispatch(settingsChanged({ disclaimerAcceptedAt }));
    runBestEffort(services, () => dispatch(requestNotificationPermission()));
  };
}

/** Opens the system settings unless a permission prompt is possible and succeeds. */
export function enableNotifications(): AppThunk {
  return (dispatch, getState, { services }) =>
    runBestEffort(services, async () => {
      if (!selectHasOpenSession(getState())) await dispatch(requestNotificationPermission());
      if (!getState().device.hasNotificationPermission) await services.openSystemSettings();
    });
}

function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const hasNotificationPermission = await services.notifications.requestPermission();
    dispatch(deviceStateChanged({ hasNotificationPermission }));
  };
}
