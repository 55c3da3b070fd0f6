import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Platform, Vibration } from "react-native";
import type { HapticPattern } from "../services";

/** Alternating pauses and pulses, in milliseconds. */
const VIBRATION_PATTERNS_MS: Record<HapticPattern, number[]> = {
  confirmation: [0, 45],
  breath: [0, 220],
  alert: [0, 300, 120, 300, 120, 300],
};

/** Android's haptic effects are too weak to feel through gloves, so there the motor is run directly. */
export async function playHaptic(pattern: HapticPattern): Promise<void> {
  if (Platform.OS === "android") return Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]);
  switch (pattern) {
    case "confirmation":
      return impactAsync(ImpactFeedbackStyle.Light);
    case "breath":
      return impactAsync(ImpactFeedbackStyle.Heavy);
    case "alert":
      return notificationAsync(NotificationFeedbackType.Warning);
  }
}
