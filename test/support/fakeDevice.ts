import { createFakeLabelSource } from "../../dev/fakeLabelSource";
import { ONBOARDED_SETTINGS } from "../../dev/samples/sampleRecords";
import { applyCorrections } from "../../src/record/sessionEvent";
import { extractSessionIds, getRecordKey, SETTINGS_KEY } from "../../src/storage/keys";
import { parseRecord, serializeRecord } from "../../src/storage/recordFormat";
import { createFakeAudio } from "./fakeAudio";

export const LAUNCH_WALL_CLOCK_MS = Date.parse("2027-01-09T15:00:00+08:00");

/** A phone whose clocks follow Jest's fake timers. `settings: null` is a fresh install. */
export function createFakeDevice({ settings = {}, records = [] } = {}) {
  jest.useFakeTimers({ now: 0 });
  const { audio, speaker } = createFakeAudio(() => Date.now());
  const storage = new Map(
    records.map((record) => [getRecordKey(record.session.id), serializeRecord(record)]),
  );
  if (settings) storage.set(SETTINGS_KEY, JSON.stringify({ ...ONBOARDED_SETTINGS, ...settings }));
  const files = new Map();
  const notifications = new Map();
  let lifecycleListeners = [];
  let backgroundSinceMs = Infinity;
  let sleptMs = 0;
  let wallClockErrorMs = 0;
  let idCount = 0;
  const getTrueTimeMs = () => Date.now() + sleptMs;

  const device = {
    speaker,
    storage,
    spokenTexts: [],
    announcements: [],
    haptics: [],
    sharedFiles: [],
    isOnline: true,
    isScreenKeptAwake: false,
    allowsNotifications: true,
    language: "en",

    setForeground(isForeground) {
      backgroundSinceMs = isForeground ? Infinity : getTrueTimeMs();
      lifecycleListeners.forEach((listener) => listener(isForeground));
    },
    /** Passes time with the monotonic clock and all timers stopped. */
    sleepFor(durationMs) {
      device.setForeground(false);
      sleptMs += durationMs;
      device.setForeground(true);
    },
    shiftWallClock(deltaMs) {
      wallClockErrorMs += deltaMs;
    },
    /** Ends the process. Storage and scheduled notifications survive. */
    killApp(downtimeMs = 0) {
      // Clearing the timers also restarts the monotonic clock from 0, as a reboot would.
      sleptMs += Date.now() + downtimeMs;
      jest.clearAllTimers();
      lifecycleListeners = [];
      Object.assign(speaker, { track: null, progressListeners: [] });
    },
    getPendingNotifications: () =>
      [...notifications.values()]
        .map((notification) => ({
          ...notification,
          remainingMs: notification.fireAtMs - getTrueTimeMs(),
        }))
        .filter(({ remainingMs }) => remainingMs > 0),
    getDeliveredNotifications: () =>
      [...notifications.values()].filter(
        ({ fireAtMs }) => fireAtMs >= backgroundSinceMs && fireAtMs <= getTrueTimeMs(),
      ),
    getStoredRecords: () =>
      extractSessionIds([...storage.keys()]).map((id) =>
        parseRecord(storage.get(getRecordKey(id))),
      ),
    /** Returns the last stored record's events, with its corrections applied. */
    getStoredEvents: () => applyCorrections(device.getStoredRecords().at(-1)),

    services: {
      audio,
      accessibility: {
        announceText: (text) => void device.announcements.push(text),
        getFontScale: () => 1,
        addFontScaleListener: () => () => {},
        addReduceMotionListener: () => () => {},
      },
      clock: {
        getReading: () => ({
          monotonicMs: Date.now(),
          wallClockMs: LAUNCH_WALL_CLOCK_MS + getTrueTimeMs() + wallClockErrorMs,
        }),
        getUtcOffsetMinutes: () => 480,
      },
      fileCache: {
        async writeFile(fileName, content) {
          files.set(`cache://${fileName}`, content);
          return `cache://${fileName}`;
        },
        deleteAllFiles: jest.fn(async () => files.clear()),
      },
      keyValueStore: {
        getItem: async (key) => storage.get(key) ?? null,
        setItem: jest.fn(async (key, value) => void storage.set(key, value)),
        removeItem: jest.fn(async (key) => void storage.delete(key)),
        getAllKeys: async () => [...storage.keys()],
      },
      labelSource: createFakeLabelSource(() => device.isOnline),
      lifecycle: {
        isForeground: () => backgroundSinceMs === Infinity,
        addListener: (listener) => lifecycleListeners.push(listener),
      },
      notifications: {
        configureChannels: async () => {},
        hasPermission: async () => device.allowsNotifications,
        requestPermission: jest.fn(async () => device.allowsNotifications),
        getNotificationIds: async () => [...notifications.keys()],
        async scheduleNotification(notification) {
          notifications.set(notification.id, {
            ...notification,
            fireAtMs: getTrueTimeMs() + notification.delayMs,
          });
        },
        cancelNotification: async (id) => void notifications.delete(id),
      },
      speech: {
        speakText(text) {
          device.spokenTexts.push(text);
          return new Promise((resolve) => setTimeout(resolve, 1500));
        },
        stopSpeaking: async () => {},
        hasVoice: async () => true,
      },
      createId: () => `id-${++idCount}`,
      getDeviceLanguage: () => device.language,
      logFailure: jest.fn(),
      openSystemSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      playHaptic: async (pattern) => device.haptics.push(pattern),
      setKeepAwake: async (isEnabled) => Object.assign(device, { isScreenKeptAwake: isEnabled }),
      shareFile: async ({ uri, fileName }) =>
        device.sharedFiles.push({ fileName, content: files.get(uri) }),
    },
  };
  return device;
}

export function rejectCall() {
  return Promise.reject(new Error("Simulated failure"));
}

export function createPendingPromise() {
  return new Promise(() => {});
}
