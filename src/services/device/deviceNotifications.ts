import * as Notifications from "expo-notifications";
import { SECOND_MS } from "../../time/time";
import type { NotificationScheduler } from "../services";

/** A channel's sound is fixed once it exists, so a change to it needs a new id. */
const SOUNDING_CHANNEL_ID = "reminders-alarm";
const SILENT_CHANNEL_ID = "reminders-silent";
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

const CHANNEL_OPTIONS = {
  importance: Notifications.AndroidImportance.HIGH,
  enableVibrate: true,
};

/** No notification handler is set, so the library presents nothing while the app is in front. */
export const deviceNotifications: NotificationScheduler = {
  async configureChannels(names) {
    await Notifications.setNotificationChannelAsync(SOUNDING_CHANNEL_ID, {
      ...CHANNEL_OPTIONS,
      name: names.sounding,
      // Vibrate mode silences any other usage.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
    await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      ...CHANNEL_OPTIONS,
      name: names.silent,
      sound: null,
    });

    for (const { id } of await Notifications.getNotificationChannelsAsync()) {
      const isReplaced =
        id.startsWith("reminders") && id !== SOUNDING_CHANNEL_ID && id !== SILENT_CHANNEL_ID;
      if (isReplaced) await Notifications.deleteNotificationChannelAsync(id);
    }
  },

  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    const request = { ios: { allowAlert: true, allowSound: true } };
    return (await Notifications.requestPermissionsAsync(request)).granted;
  },

  async getNotificationIds() {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const presented = await Notifications.getPresentedNotificationsAsync();
    const requests = [...scheduled, ...presented.map((notification) => notification.request)];
    return requests.map((request) => request.identifier);
  },

  async scheduleNotification({ id, title, body, delayMs, hasSound }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // With neither a sound nor a pattern, Android posts silently whatever the channel allows.
      content: {
        title,
        body,
        sound: hasSound,
        vibrate: VIBRATION_PATTERN_MS,
        interruptionLevel: "timeSensitive",
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // Android truncates a fraction, and iOS rejects an interval of 0.
        seconds: Math.ceil(delayMs / SECOND_MS),
        channelId: hasSound ? SOUNDING_CHANNEL_ID : SILENT_CHANNEL_ID,
      },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
