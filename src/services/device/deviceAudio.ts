import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import pLimit from "p-limit";
import { getTrackVariants, type MetronomeTrack, synthesizeTrack } from "../../audio/metronomeTrack";
import { synthesizeTone, TONE_IDS, type SoundId } from "../../audio/tones";
import { encodeWav } from "../../audio/wavFile";
import type { AudioOutput, FileCache, TrackProgress } from "../services";
import { createLoopPlayer, type LoopPlayer } from "./loopPlayer";
import { createPromiseCache } from "./promiseCache";

const DUCKED_VOLUME = 0.35;

/** Native players are created on first use, so an audio failure cannot prevent the launch. */
export function createDeviceAudio(fileCache: FileCache): AudioOutput {
  const runSerially = pLimit(1);
  const loopPlayers = createPromiseCache<LoopPlayer>();
  const tonePlayers = createPromiseCache<AudioPlayer>();
  const trackUris = createPromiseCache<string>();
  const progressListeners: ((progress: TrackProgress) => void)[] = [];
  let playingTrack: MetronomeTrack | null = null;

  function reportProgress(positionMs: number): void {
    const track = playingTrack;
    if (track) progressListeners.forEach((listener) => listener({ track, positionMs }));
  }

  function getLoopPlayer(): Promise<LoopPlayer> {
    return loopPlayers.getOrCreate("metronome", async () => {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        allowsRecording: false,
        interruptionMode: "mixWithOthers",
      });
      return createLoopPlayer(reportProgress);
    });
  }

  function getTonePlayer(soundId: SoundId): Promise<AudioPlayer> {
    return tonePlayers.getOrCreate(soundId, async () => {
      const uri = await fileCache.writeFile(`${soundId}.wav`, encodeWav(synthesizeTone(soundId)));
      return createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    });
  }

  function getTrackUri(track: MetronomeTrack): Promise<string> {
    const fileName = getTrackFileName(track);
    return trackUris.getOrCreate(fileName, () =>
      fileCache.writeFile(fileName, encodeWav(synthesizeTrack(track))),
    );
  }

  return {
    async prepareSounds(rateBpm) {
      await getLoopPlayer();
      for (const track of getTrackVariants(rateBpm)) {
        await getTrackUri(track);
        await yieldToEventLoop();
      }
      for (const soundId of TONE_IDS) {
        await getTonePlayer(soundId);
        await yieldToEventLoop();
      }
    },

    playTrack: (track, startPositionMs) =>
      runSerially(async () => {
        playingTrack = null;
        const loopPlayer = await getLoopPlayer();
        try {
          await loopPlayer.playFile(await getTrackUri(track), startPositionMs);
        } catch (error) {
          // The system can purge cached files, so the next attempt writes the track again.
          trackUris.deleteEntry(getTrackFileName(track));
          throw error;
        }
        playingTrack = track;
      }),

    stopTrack: () =>
      runSerially(async () => {
        playingTrack = null;
        (await getLoopPlayer()).pausePlayback();
      }),

    async setDucked(isDucked) {
      (await getLoopPlayer()).setVolume(isDucked ? DUCKED_VOLUME : 1);
    },

    async setLockScreenTitle(title) {
      (await getLoopPlayer()).setLockScreenTitle(title);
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
