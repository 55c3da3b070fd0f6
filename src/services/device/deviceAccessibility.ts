import { AccessibilityInfo, Dimensions } from "react-native";
import type { Accessibility } from "../services";

export const deviceAccessibility: Accessibility = {
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
  getFontScale: () => Dimensions.get("window").fontScale,
  addReduceMotionListener(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", listener);
    return () => subscription.remove();
  },
  addFontScaleListener(listener) {
    const subscription = Dimensions.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
