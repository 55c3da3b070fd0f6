import { BREATH_NOTE, CLICK_NOTE } from "./metronomeTrack";
import { type Part, renderParts } from "./synthesis";

/** Each cue has its own pitch contour, so it can be told apart without looking. */
const TONE_PARTS = {
  rhythmCheck: [createBeeps(988, 170, [0, 230, 460])],
  prepare: [createBeeps(784, 220, [0])],
  handsOff: [createBeeps(622, 110, [0, 260]), createBeeps(466, 110, [130, 390])],
  reminder: [createBeeps(1319, 240, [0]), createBeeps(1047, 380, [250])],
  breathSample: [{ note: BREATH_NOTE, onsetsMs: [0] }],
  clickSample: [{ note: CLICK_NOTE, onsetsMs: [100, 645, 1191, 1736, 2282, 2827] }],
} satisfies Record<string, Part[]>;

export type SoundId = keyof typeof TONE_PARTS;

export const TONE_IDS = Object.keys(TONE_PARTS) as SoundId[];

export function synthesizeTone(soundId: SoundId): Int16Array {
  const parts: Part[] = TONE_PARTS[soundId];
  const endTimesMs = parts.map((part) => Math.max(...part.onsetsMs) + part.note.durationMs);
  return renderParts(parts, Math.max(...endTimesMs));
}

function createBeeps(frequencyHz: number, durationMs: number, onsetsMs: number[]): Part {
  const envelope = { durationMs, attackMs: 5, releaseMs: durationMs / 2, amplitude: 0.7 };
  return { note: { startHz: frequencyHz, endHz: frequencyHz, ...envelope }, onsetsMs };
}
