import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` instead of the default action of Android's Back, unless it is `null`. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
