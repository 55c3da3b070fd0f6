import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
  FIRST_BEAT_POSITION_MS,
  getTrackVariants,
  type MetronomeTrack,
  SILENT_TRACK,
  synthesizeTrack,
} from "../../audio/metronomeTrack";
import { type SoundId, synthesizeTone, TONE_IDS } from "../../audio/tones";
import { encodeWav } from "../../audio/wavFile";
import type { AudioOutput, FileCache, TrackProgress } from "../services";
import { loadLoopPlayer, type LoopPlayer } from "./loopPlayer";
import { createResourceCache } from "./resourceCache";

const DUCKED_VOLUME = 0.35;
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  allowsRecording: false,
  interruptionMode: "mixWithOthers",
} as const;

/**
 * Each track has its own player, because replacing a player's source can freeze iOS. The silent
 * track holds the lock-screen session, so it plays under every other track too.
 */
export function createDeviceAudio(fileCache: FileCache): AudioOutput {
  const audioModes = createResourceCache<void>();
  const loopPlayers = createResourceCache<LoopPlayer>();
  const tonePlayers = createResourceCache<AudioPlayer>();
  const progressListeners: ((progress: TrackProgress) => void)[] = [];
  let currentTrack: MetronomeTrack | null = null;
  let volume = 1;

  async function writeSound(fileName: string, synthesize: () => Int16Array): Promise<string> {
    await audioModes.getOrCreate("playback", () => setAudioModeAsync(AUDIO_MODE));
    return fileCache.writeFile(fileName, encodeWav(synthesize()));
  }

  function isRequested(fileName: string): boolean {
    return (
      currentTrack !== null && [currentTrack, SILENT_TRACK].map(getTrackFileName).includes(fileName)
    );
  }

  function reportProgress(fileName: string, positionMs: number): void {
    const track = currentTrack;
    if (track && getTrackFileName(track) === fileName)
      progressListeners.forEach((listener) => listener({ track, positionMs }));
  }

  /** The system can purge cached files, so the next use also writes the track again. */
  function discardLoopPlayer(fileName: string): void {
    loopPlayers.readyValues.get(fileName)?.releasePlayer();
    loopPlayers.deleteEntry(fileName);
  }

  function getLoopPlayer(track: MetronomeTrack): Promise<LoopPlayer> {
    const fileName = getTrackFileName(track);
    return loopPlayers.getOrCreate(fileName, async () =>
      loadLoopPlayer(await writeSound(fileName, () => synthesizeTrack(track)), {
        onProgress: (positionMs) => reportProgress(fileName, positionMs),
        onError: () => discardLoopPlayer(fileName),
      }),
    );
  }

  function getTonePlayer(soundId: SoundId): Promise<AudioPlayer> {
    return tonePlayers.getOrCreate(soundId, async () => {
      const uri = await writeSound(`${soundId}.wav`, () => synthesizeTone(soundId));
      return createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    });
  }

  /** A prepared player starts with no `await`, so its sound comes before the tap is rendered. */
  async function startTrack(track: MetronomeTrack, positionMs: number): Promise<void> {
    const fileName = getTrackFileName(track);
    const player = loopPlayers.readyValues.get(fileName) ?? (await getLoopPlayer(track));
    if (!isRequested(fileName)) return;

    player.setVolume(volume);
    await player.startPlayback(positionMs);
  }

  async function stopOtherTracks(): Promise<void> {
    const otherPlayers = [...loopPlayers.readyValues].filter(
      ([fileName]) => !isRequested(fileName),
    );
    await Promise.all(otherPlayers.map(([, player]) => player.stopPlayback()));
  }

  return {
    async prepareSounds(rateBpm) {
      const tracks = getTrackVariants(rateBpm);
      for (const fileName of loopPlayers.readyValues.keys()) {
        if (!tracks.map(getTrackFileName).includes(fileName) && !isRequested(fileName))
          discardLoopPlayer(fileName);
      }
      for (const track of tracks) await getLoopPlayer(track);
      for (const soundId of TONE_IDS) {
        await getTonePlayer(soundId);
        await yieldToEventLoop();
      }
    },

    async playTrack(track, startPositionMs) {
      currentTrack = track;
      await Promise.all([
        track !== SILENT_TRACK && startTrack(track, startPositionMs),
        stopOtherTracks(),
        startTrack(SILENT_TRACK, FIRST_BEAT_POSITION_MS),
      ]);
    },

    stopTrack() {
      currentTrack = null;
      return stopOtherTracks();
    },

    async setDucked(isDucked) {
      volume = isDucked ? DUCKED_VOLUME : 1;
      loopPlayers.readyValues.forEach((player) => player.setVolume(volume));
    },

    async setLockScreenTitle(title) {
      (await getLoopPlayer(SILENT_TRACK)).setLockScreenTitle(title);
    },

    async playTone(soundId) {
      const player = await getTonePlayer(soundId);
      await player.seekTo(0, 0, 0);
      player.play();
    },

    addProgressListener(listener) {
      progressListeners.push(listener);
    },
  };
}

function getTrackFileName({ clickRateBpm, hasBreaths }: MetronomeTrack): string {
  return `track-${clickRateBpm ?? 0}${hasBreaths ? "-breaths" : ""}.wav`;
}

/** Lets a pending tap or frame run between two syntheses. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
