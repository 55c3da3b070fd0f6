import type { SoundId } from "../../audio/tones";
import type { Runtime } from "../runtime";
import { selectAreCuesEnabled, selectElapsedMs } from "../selectors/sessionSelectors";
import { observeChanges, observeCues } from "./observers";

/** Tones that fall due together start this far apart, so each can be recognized. */
const TONE_SPACING_MS = 800;
const MAX_TONE_DELAY_MS = 2000;

export function startToneListener(runtime: Runtime): void {
  const { store, services } = runtime;
  let queuedTones: { soundId: SoundId; startMs: number }[] = [];

  async function playDueTone(): Promise<void> {
    const elapsedMs = selectElapsedMs(store.getState());
    const [tone] = queuedTones;
    if (!tone || elapsedMs < tone.startMs) return;
    queuedTones.shift();
    if (elapsedMs - tone.startMs <= MAX_TONE_DELAY_MS) await services.audio.playTone(tone.soundId);
  }

  observeChanges(runtime, selectAreCuesEnabled, () => {
    queuedTones = [];
  });
  observeChanges(runtime, selectElapsedMs, playDueTone);
  observeCues(runtime, (cues) => {
    const { live, settings } = store.getState();
    for (const { kind } of cues) {
      if (kind === "elapsedTime" || (kind === "reminder" && !settings.reminderSoundOn)) continue;
      queuedTones.push({
        soundId: kind,
        startMs: live.elapsedMs + queuedTones.length * TONE_SPACING_MS,
      });
    }
    return playDueTone();
  });
}
