const PROGRESS_INTERVAL_MS = 250;
const TRACK_DURATION_MS = 60_000;

/** A player that reports progress while it plays, and exposes what can be heard. */
export function createFakeAudio(getMonotonicMs) {
  let progressTimer;

  const speaker = {
    track: null,
    startPositionMs: null,
    isDucked: false,
    lockScreenTitle: null,
    tones: [],
    progressListeners: [],
    /** Stops playback without telling the app, as a phone call does. */
    interruptPlayback() {
      clearInterval(progressTimer);
      speaker.track = null;
    },
  };

  const audio = {
    prepareSounds: jest.fn(async () => {}),
    async playTrack(track, startPositionMs) {
      if (speaker.track === track) return;
      speaker.interruptPlayback();
      Object.assign(speaker, { track, startPositionMs });
      const originMs = getMonotonicMs() - startPositionMs;
      progressTimer = setInterval(() => {
        const positionMs = (getMonotonicMs() - originMs) % TRACK_DURATION_MS;
        speaker.progressListeners.forEach((listener) => listener({ track, positionMs }));
      }, PROGRESS_INTERVAL_MS);
    },
    stopTrack: async () => speaker.interruptPlayback(),
    setDucked: async (isDucked) => Object.assign(speaker, { isDucked }),
    setLockScreenTitle: async (lockScreenTitle) => Object.assign(speaker, { lockScreenTitle }),
    playTone: async (soundId) => speaker.tones.push(soundId),
    addProgressListener: (listener) => speaker.progressListeners.push(listener),
  };
  return { audio, speaker };
}
