import { notificationAsync } from "expo-haptics";
import { Platform, Vibration } from "react-native";
import { playHaptic } from "../../src/services/device/deviceHaptics";

jest.mock("react-native", () => ({ Platform: {}, Vibration: { vibrate: jest.fn() } }));
jest.mock("expo-haptics", () => ({ NotificationFeedbackType: {}, notificationAsync: jest.fn() }));

it.each([
  ["android", Vibration.vibrate],
  ["ios", notificationAsync],
])("alerts on %s with its strongest feedback", async (platform, expectedCall) => {
  Platform.OS = platform;
  await playHaptic("alert");

  expect(expectedCall).toHaveBeenCalledTimes(1);
});
