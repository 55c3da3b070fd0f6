import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { getLanguageForLocale } from "../../settings/deviceLanguage";
import type { Services } from "../services";
import { deviceAccessibility } from "./deviceAccessibility";
import { createDeviceAudio } from "./deviceAudio";
import { deviceClock } from "./deviceClock";
import { deviceFileCache } from "./deviceFileCache";
import { playHaptic } from "./deviceHaptics";
import { setKeepAwake } from "./deviceKeepAwake";
import { deviceLifecycle } from "./deviceLifecycle";
import { deviceNotifications } from "./deviceNotifications";
import { deviceSpeech } from "./deviceSpeech";
import { createHttpLabelSource } from "./httpLabelSource";

export function createDeviceServices(): Services {
  return {
    accessibility: deviceAccessibility,
    audio: createDeviceAudio(deviceFileCache),
    clock: deviceClock,
    fileCache: deviceFileCache,
    keyValueStore: AsyncStorage,
    labelSource: createHttpLabelSource(null),
    lifecycle: deviceLifecycle,
    notifications: deviceNotifications,
    speech: deviceSpeech,
    createId: randomUUID,
    getDeviceLanguage: () => getLanguageForLocale(getLocales()[0]),
    logFailure: (error) => console.warn(error),
    openSystemSettings: openSettings,
    openUrl: openURL,
    playHaptic,
    setKeepAwake,
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, dialogTitle: fileName }),
  };
}
