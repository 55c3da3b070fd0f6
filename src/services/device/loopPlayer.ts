import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import pTimeout from "p-timeout";
import { SECOND_MS } from "../../time/time";

const STATUS_INTERVAL_MS = 250;
const OPERATION_TIMEOUT_MS = 1500;

export interface LoopPlayer {
  /** Calls must not overlap. Does nothing if `uri` is already playing. */
  playFile(uri: string, startPositionMs: number): Promise<void>;
  pausePlayback(): void;
  setVolume(volume: number): void;
  setLockScreenTitle(title: string | null): void;
}

/** Loops one file in the native player, so no beat depends on the JavaScript thread. */
export function createLoopPlayer(onProgress: (positionMs: number) => void): LoopPlayer {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let loadedUri: string | null = null;
  let playback: "stopped" | "starting" | "playing" = "stopped";

  function resumePlayback(): void {
    playback = "starting";
    try {
      player.play();
    } catch {
      // iOS refuses during a call. The metronome listener retries, and reports stopped audio.
    }
  }

  // Calls, headphones and lock-screen controls start and stop the player without asking the app.
  player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) {
      loadedUri = null;
    } else if (playback === "stopped") {
      if (status.playing) player.pause();
    } else if (status.playing) {
      playback = "playing";
      onProgress(status.currentTime * SECOND_MS);
    } else if (playback === "playing" && !status.isBuffering) {
      resumePlayback();
    }
  });

  return {
    async playFile(uri, startPositionMs) {
      if (uri === loadedUri && !player.paused) return;
      playback = "stopped";
      if (uri !== loadedUri) {
        loadedUri = null;
        player.pause();
        await replaceSource(player, uri);
        loadedUri = uri;
      }
      player.loop = true;
      // The default seek tolerance on iOS is infinite.
      await pTimeout(player.seekTo(startPositionMs / SECOND_MS, 0, 0), OPERATION_TIMEOUT_MS);
      resumePlayback();
    },
    pausePlayback() {
      playback = "stopped";
      player.pause();
    },
    setVolume(volume) {
      player.volume = volume;
    },
    setLockScreenTitle(title) {
      if (title === null) player.setActiveForLockScreen(false);
      else player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
    },
  };
}

/** Resolves when `uri` has loaded. */
async function replaceSource(player: AudioPlayer, uri: string): Promise<void> {
  let subscription: { remove(): void } | undefined;
  const loading = new Promise<void>((resolve, reject) => {
    subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) reject(new Error(`Failed to load uri ${uri}: ${status.error}`));
      // A queued status can describe the previous source, so the player itself is asked.
      else if (player.isLoaded) resolve();
    });
    player.replace({ uri });
  });
  try {
    await pTimeout(loading, OPERATION_TIMEOUT_MS);
  } finally {
    subscription?.remove();
  }
}
