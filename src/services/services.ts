import type { MetronomeTrack } from "../audio/metronomeTrack";
import type { SoundId } from "../audio/tones";
import type { Language } from "../settings/settings";
import type { ClockReading } from "../time/sessionClock";

export interface Clock {
  /** Returns both clocks in whole milliseconds. */
  getReading(): ClockReading;
  getUtcOffsetMinutes(): number;
}

export interface AppLifecycle {
  isForeground(): boolean;
  addListener(listener: (isForeground: boolean) => void): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TrackProgress {
  track: MetronomeTrack;
  positionMs: number;
}

export interface AudioOutput {
  /** Synthesizes and caches every track at `rateBpm` and every tone. */
  prepareSounds(rateBpm: number): Promise<void>;
  /** Loops `track` from `startPositionMs`. Does not seek if that track is already playing. */
  playTrack(track: MetronomeTrack, startPositionMs: number): Promise<void>;
  stopTrack(): Promise<void>;
  setDucked(isDucked: boolean): Promise<void>;
  /** A title keeps playback alive while the screen is locked; `null` ends that. */
  setLockScreenTitle(title: string | null): Promise<void>;
  playTone(soundId: SoundId): Promise<void>;
  /** Calls `listener` several times a second while a track plays, in the background too. */
  addProgressListener(listener: (progress: TrackProgress) => void): void;
}

export interface SpeechOutput {
  /** Settles when the utterance ends. The engine can lose that callback. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): Promise<void>;
  hasVoice(language: Language): Promise<boolean>;
}

export type HapticPattern = "confirmation" | "breath" | "alert";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  delayMs: number;
  hasSound: boolean;
}

export interface NotificationScheduler {
  configureChannels(names: { sounding: string; silent: string }): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the ids of scheduled notifications and of delivered ones still in the tray. */
  getNotificationIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}

export interface FileCache {
  /** Returns the URI of the written file. */
  writeFile(fileName: string, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  deleteAllFiles(): Promise<void>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface LabelSource {
  getLabelSummary(labelSearchName: string): Promise<string>;
}

export interface Accessibility {
  announceText(text: string): void;
  getFontScale(): number;
  /** Returns the function that removes `listener`. */
  addFontScaleListener(listener: () => void): () => void;
  /** Reports the present setting too. Returns the function that removes `listener`. */
  addReduceMotionListener(listener: (isMotionReduced: boolean) => void): () => void;
}

/** Everything that the app needs from the device. An entry point hands in one implementation. */
export interface Services {
  accessibility: Accessibility;
  audio: AudioOutput;
  clock: Clock;
  fileCache: FileCache;
  keyValueStore: KeyValueStore;
  labelSource: LabelSource;
  lifecycle: AppLifecycle;
  notifications: NotificationScheduler;
  speech: SpeechOutput;
  createId(): string;
  getDeviceLanguage(): Language;
  logFailure(error: unknown): void;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<unknown>;
  playHaptic(pattern: HapticPattern): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user shared. */
  shareFile(file: SharedFile): Promise<void>;
}
