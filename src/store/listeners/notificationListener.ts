import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { describeAlert } from "../../format/describeCue";
import type { LocalNotification } from "../../services/services";
import { getSessionAlerts, type SessionAlert } from "../../session/sessionAlerts";
import type { RootState } from "../createStore";
import type { Runtime } from "../runtime";
import {
  selectAreCuesEnabled,
  selectElapsedMs,
  selectIdleAtMs,
  selectPractice,
  selectSnapshot,
} from "../selectors/sessionSelectors";
import { deviceStateChanged } from "../slices/deviceSlice";
import { observeValue } from "./observers";

const OPERATION_TIMEOUT_MS = 5000;

/** Keeps the system's notifications equal to the session's alerts. */
export function startNotificationListener(runtime: Runtime): void {
  const { store, services, i18n } = runtime;
  const { notifications } = services;
  const runSerially = pLimit(1);

  function getExpectedNotifications(): LocalNotification[] {
    const state = store.getState();
    return selectAlerts(state).map((alert) => ({
      ...describeAlert(alert, i18n.t),
      id: alert.id,
      delayMs: alert.dueAtMs - selectElapsedMs(state),
      hasSound: alert.reminder === null || state.settings.reminderSoundOn,
    }));
  }

  /** A due alert in the background is neither canceled nor scheduled, so it is delivered once. */
  async function reconcileNotifications(): Promise<void> {
    const presentIds = await pTimeout(notifications.getNotificationIds(), OPERATION_TIMEOUT_MS);
    const expected = getExpectedNotifications();
    const staleIds = presentIds.filter(
      (id) => !expected.some((notification) => notification.id === id),
    );
    const upcoming = expected.filter((notification) => notification.delayMs > 0);
    await pTimeout(
      Promise.all([
        ...staleIds.map((id) => notifications.cancelNotification(id)),
        ...upcoming.map((notification) => notifications.scheduleNotification(notification)),
      ]),
      OPERATION_TIMEOUT_MS,
    );
  }

  observeValue(
    runtime,
    (state) => state.settings.language,
    () =>
      notifications.configureChannels({
        sounding: i18n.t("cues.soundingChannel"),
        silent: i18n.t("cues.silentChannel"),
      }),
  );

  observeValue(
    runtime,
    (state) => state.device.isForeground,
    async () => {
      const hasNotificationPermission = await notifications.hasPermission();
      store.dispatch(deviceStateChanged({ hasNotificationPermission }));
    },
  );

  observeValue(runtime, selectReconcileInputs, async () => {
    if (runSerially.pendingCount === 0) await runSerially(reconcileNotifications);
  });
}

function selectAlerts(state: RootState): SessionAlert[] {
  if (
    !state.device.hasNotificationPermission ||
    !selectAreCuesEnabled(state) ||
    selectPractice(state)
  )
    return [];
  const alerts = getSessionAlerts(selectSnapshot(state), selectIdleAtMs(state));
  // In the foreground the app shows a due alert itself, so its notification is removed.
  return alerts.filter(
    (alert) => !state.device.isForeground || alert.dueAtMs > selectElapsedMs(state),
  );
}

function selectReconcileInputs(state: RootState): unknown[] {
  const { language, reminderSoundOn } = state.settings;
  const alertIds = selectAlerts(state).map((alert) => alert.id);
  return [language, reminderSoundOn, state.device.isForeground, ...alertIds];
}
