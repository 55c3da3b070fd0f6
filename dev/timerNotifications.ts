import type { LocalNotification, NotificationScheduler } from "../src/services/services";

/** A scheduler with permission granted, which delivers through JavaScript timers. */
export function createTimerNotifications(
  onDeliver: (notification: LocalNotification) => void,
): NotificationScheduler {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    configureChannels: async () => {},
    hasPermission: async () => true,
    requestPermission: async () => true,
    getNotificationIds: async () => [...timers.keys()],
    async scheduleNotification(notification) {
      clearTimeout(timers.get(notification.id));
      timers.set(
        notification.id,
        setTimeout(() => onDeliver(notification), notification.delayMs),
      );
    },
    async cancelNotification(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
  };
}
