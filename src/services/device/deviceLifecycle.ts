import { AppState } from "react-native";
import type { AppLifecycle } from "../services";

/** The iOS `inactive` state counts as background, since the device can sleep right after it. */
export const deviceLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === "active",
  addListener(listener) {
    AppState.addEventListener("change", (appState) => listener(appState === "active"));
  },
};
