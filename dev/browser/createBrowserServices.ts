import { createDeviceServices } from "../../src/services/device/createDeviceServices";
import { createDeviceAudio } from "../../src/services/device/deviceAudio";
import type { AudioOutput, FileCache, Services, SharedFile } from "../../src/services/services";
import { createFakeLabelSource } from "../fakeLabelSource";
import { createTimerNotifications } from "../timerNotifications";

/** Object URLs end with the page, so there is nothing to delete at launch. */
const objectUrlCache: FileCache = {
  writeFile: async (_fileName, content) => URL.createObjectURL(new Blob([content])),
  deleteAllFiles: async () => {},
};

/** Returns the real adapters, with a stand-in for each one that a browser lacks. */
export function createBrowserServices(): Services {
  window.addEventListener("unhandledrejection", ignoreInterruptedPlayback, { capture: true });
  return {
    ...createDeviceServices(),
    audio: requireUserActivation(createDeviceAudio(objectUrlCache)),
    fileCache: objectUrlCache,
    labelSource: createFakeLabelSource(() => navigator.onLine),
    notifications: createTimerNotifications(({ title, body }) => {
      if (document.hidden) console.info(`Notification: ${title}. ${body}`);
    }),
    openSystemSettings: async () => console.info("A phone opens its system settings here."),
    playHaptic: async (pattern) => console.debug(`Haptic: ${pattern}`),
    shareFile: downloadFile,
  };
}

/** A browser rejects `play()` if `pause()` follows at once, and expo-audio does not catch it. */
function ignoreInterruptedPlayback(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException) || event.reason.name !== "AbortError") return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

async function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** A browser blocks sound after a reload until the first tap; the app then shows "Audio stopped". */
function requireUserActivation(audio: AudioOutput): AudioOutput {
  return {
    ...audio,
    async playTrack(track, startPositionMs) {
      if (navigator.userActivation.hasBeenActive) await audio.playTrack(track, startPositionMs);
    },
    async playTone(soundId) {
      if (navigator.userActivation.hasBeenActive) await audio.playTone(soundId);
    },
  };
}
