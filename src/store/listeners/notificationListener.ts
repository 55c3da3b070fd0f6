import { describeAlert } from "../../format/describeCue";
import {
  createNotificationReconciler,
  type ExpectedNotifications,
} from "../../services/notificationReconciler";
import type { SessionAlert } from "../../session/sessionAlerts";
import { SECOND_MS } from "../../time/time";
import type { RootState } from "../createStore";
import type { Runtime } from "../runtime";
import { selectIsTrackPlaying } from "../selectors/audioSelectors";
import {
  selectAreCuesEnabled,
  selectElapsedMs,
  selectPractice,
  selectSessionAlerts,
} from "../selectors/sessionSelectors";
import { deviceStateChanged } from "../slices/deviceSlice";
import { observeValue } from "./observers";

/** An app that is running this shortly before a cue will sound that cue itself. */
const TAKEOVER_LEAD_MS = 2 * SECOND_MS;

/** Keeps the system's notifications equal to the session's alerts. */
export function startNotificationListener(runtime: Runtime): void {
  const { store, services, i18n } = runtime;
  const reconcileAll = createNotificationReconciler(services, getExpectedNotifications);

  function getExpectedNotifications(): ExpectedNotifications {
    const state = store.getState();
    const { language, reminderSoundOn } = state.settings;

    const expected: ExpectedNotifications = new Map();
    for (const alert of selectNotifiedAlerts(state)) {
      const createId = (hasSound: boolean): string =>
        [state.activeRecord?.session.id, alert.id, language, hasSound].join(":");
      const delayMs = alert.dueAtMs - selectElapsedMs(state);
      if (delayMs <= 0) {
        expected.set(createId(true), null).set(createId(false), null);
      } else {
        const hasSound =
          !isCuedByApp(state, alert) && (alert.kind !== "reminder" || reminderSoundOn);
        const id = createId(hasSound);
        expected.set(id, () => ({ ...describeAlert(alert, i18n.t), id, delayMs, hasSound }));
      }
    }
    return expected;
  }

  observeValue(
    runtime,
    (state) => state.settings.language,
    () =>
      services.notifications.configureChannels({
        sounding: i18n.t("cues.soundingChannel"),
        silent: i18n.t("cues.silentChannel"),
      }),
  );

  observeValue(
    runtime,
    (state) => state.device.isForeground,
    async () => {
      store.dispatch(
        deviceStateChanged({
          hasNotificationPermission: await services.notifications.hasPermission(),
        }),
      );
    },
  );

  observeValue(
    runtime,
    (state) => [
      state.settings,
      state.device.isForeground,
      ...selectNotifiedAlerts(state).flatMap((alert) => [alert, isCuedByApp(state, alert)]),
    ],
    // In front, the tap is drawn first. In the background Android runs no timers.
    () => (store.getState().device.isForeground ? setTimeout(reconcileAll, 0) : reconcileAll()),
  );
}

/** Nothing is posted on top of a cue that the app sounds, except a silent notice of a due dose. */
function selectNotifiedAlerts(state: RootState): SessionAlert[] {
  const { hasNotificationPermission, isForeground } = state.device;
  if (!hasNotificationPermission || !selectAreCuesEnabled(state) || selectPractice(state))
    return [];

  return selectSessionAlerts(state).filter(
    (alert) => !isCuedByApp(state, alert) || (alert.kind === "reminder" && !isForeground),
  );
}

function isCuedByApp(state: RootState, { dueAtMs }: SessionAlert): boolean {
  return (
    dueAtMs - selectElapsedMs(state) <= TAKEOVER_LEAD_MS &&
    (state.device.isForeground || selectIsTrackPlaying(state))
  );
}
