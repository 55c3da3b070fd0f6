import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { FIRST_BEAT_POSITION_MS } from "../../audio/metronomeTrack";
import { SECOND_MS } from "../../time/time";

const STATUS_INTERVAL_MS = 250;

export interface LoopPlayer {
  /** Does nothing if it is playing. From the first beat, it starts before the call returns. */
  startPlayback(positionMs: number): Promise<void>;
  /** Pauses, and returns to the first beat. */
  stopPlayback(): Promise<void>;
  setVolume(volume: number): void;
  setLockScreenTitle(title: string | null): void;
  releasePlayer(): void;
}

interface LoopCallbacks {
  onProgress(positionMs: number): void;
  /** The player cannot be used again. */
  onError(): void;
}

/** Resolves when `uri` has loaded. It loops in the native player, so no beat depends on JavaScript. */
export async function loadLoopPlayer(uri: string, callbacks: LoopCallbacks): Promise<LoopPlayer> {
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let playback: "parked" | "stopped" | "starting" | "playing" = "stopped";
  /** Counts starts and stops, so that a seek can tell whether a later request has replaced it. */
  let requestCount = 0;

  async function seekExactly(positionMs: number): Promise<boolean> {
    const requestNumber = ++requestCount;
    playback = "stopped";
    // The default seek tolerance on iOS is infinite.
    await player.seekTo(positionMs / SECOND_MS, 0, 0);
    return requestNumber === requestCount;
  }

  function resumePlayback(): void {
    playback = "starting";
    try {
      player.play();
    } catch {
      // iOS refuses during a call. The metronome listener retries, and reports stopped audio.
    }
  }

  async function stopPlayback(): Promise<void> {
    if (playback === "parked") return;
    player.pause();
    if (await seekExactly(FIRST_BEAT_POSITION_MS)) playback = "parked";
  }

  await waitUntilLoaded(player, uri);
  player.loop = true;
  await stopPlayback();

  // Calls, headphones and lock-screen controls start and stop the player without asking the app.
  player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) {
      callbacks.onError();
    } else if (playback === "parked" || playback === "stopped") {
      if (status.playing) player.pause();
    } else if (status.playing) {
      playback = "playing";
      callbacks.onProgress(status.currentTime * SECOND_MS);
    } else if (playback === "playing" && !status.isBuffering) {
      resumePlayback();
    }
  });

  return {
    stopPlayback,

    async startPlayback(positionMs) {
      if (!player.paused && (playback === "starting" || playback === "playing")) return;
      const isInPosition = playback === "parked" && positionMs === FIRST_BEAT_POSITION_MS;
      if (isInPosition || (await seekExactly(positionMs))) resumePlayback();
    },

    setVolume(volume) {
      player.volume = volume;
    },

    setLockScreenTitle(title) {
      if (title === null) player.setActiveForLockScreen(false);
      else player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
    },

    releasePlayer() {
      playback = "stopped";
      player.pause();
      player.remove();
    },
  };
}

function waitUntilLoaded(player: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.isLoaded) return resolve();

    const subscription = player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
      if (error) reject(new Error(`Failed to load uri ${uri}: ${error}`));
      else if (isLoaded) resolve();
      if (error || isLoaded) subscription.remove();
    });
  });
}
