import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { HapticPattern } from "../services";

export function playHaptic(pattern: HapticPattern): Promise<void> {
  switch (pattern) {
    case "confirmation":
      return impactAsync(ImpactFeedbackStyle.Light);
    case "breath":
      return impactAsync(ImpactFeedbackStyle.Heavy);
    case "alert":
      return notificationAsync(NotificationFeedbackType.Warning);
  }
}
