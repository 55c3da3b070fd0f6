import {
  deleteNotificationChannelAsync,
  setNotificationChannelAsync,
  dismissNotificationAsync,
  scheduleNotificationAsync,
} from "expo-notifications";
import { deviceNotifications } from "../../src/services/device/deviceNotifications";

jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: async () =>
    ["reminders", "reminders-alarm", "reminders-silent", "playback"].map((id) => ({ id })),
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: "scheduled" }],
  getPresentedNotificationsAsync: async () => [{ request: { identifier: "delivered" } }],
}));

it.each([
  [
    "rounds a short delay up to one second",
    { delayMs: 200, hasSound: true },
    { seconds: 1, channelId: "reminders-alarm" },
  ],
  [
    "uses the silent channel without sound",
    { delayMs: 5000, hasSound: false },
    { seconds: 5, channelId: "reminders-silent" },
  ],
])("%s", async (_name, options, expected) => {
  await deviceNotifications.scheduleNotification({
    id: "id",
    title: "Title",
    body: "Body",
    ...options,
  });
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: "timeInterval",
    ...expected,
  });
});

it("lists scheduled and delivered notifications", async () => {
  await expect(deviceNotifications.getNotificationIds()).resolves.toEqual([
    "scheduled",
    "delivered",
  ]);
});

it("removes a canceled notification from the tray", async () => {
  await deviceNotifications.cancelNotification("delivered");
  expect(dismissNotificationAsync).toHaveBeenCalledWith("delivered");
});

describe("the channels", () => {
  beforeAll(() =>
    deviceNotifications.configureChannels({ sounding: "Sounding", silent: "Silent" }),
  );

  it("sound as an alarm", () => {
    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      "reminders-alarm",
      expect.objectContaining({ audioAttributes: { usage: 4 } }),
    );
  });

  it("replace the one from an earlier release", () => {
    expect(deleteNotificationChannelAsync.mock.calls).toEqual([["reminders"]]);
  });
});
