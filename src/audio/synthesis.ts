export const SAMPLE_RATE_HZ = 24_000;

const MAX_SAMPLE_VALUE = 32_767;

/** A sine wave that glides from `startHz` to `endHz` under a linear attack and release. */
export interface Note {
  startHz: number;
  endHz: number;
  durationMs: number;
  attackMs: number;
  releaseMs: number;
  /** Fraction of full scale. */
  amplitude: number;
}

/** One note, sounded at each of `onsetsMs`. */
export interface Part {
  note: Note;
  onsetsMs: number[];
}

/** Mixes `parts` into 16-bit samples. Each onset is rounded separately, so no error accumulates. */
export function renderParts(parts: Part[], durationMs: number): Int16Array {
  const samples = new Int16Array(getSampleCount(durationMs));
  const soundingSpans: { startMs: number; endMs: number }[] = [];
  for (const { note, onsetsMs } of parts) {
    const noteSamples = renderNote(note);
    for (const onsetMs of onsetsMs) {
      const span = { startMs: onsetMs, endMs: onsetMs + note.durationMs };
      const overlaps = soundingSpans.some(
        ({ startMs, endMs }) => startMs < span.endMs && span.startMs < endMs,
      );
      // Most notes fall on silence, where one native copy replaces a loop that Hermes interprets.
      if (overlaps) addSamples(samples.subarray(getSampleCount(onsetMs)), noteSamples);
      else samples.set(noteSamples, getSampleCount(onsetMs));
      soundingSpans.push(span);
    }
  }
  return samples;
}

function addSamples(target: Int16Array, source: Int16Array): void {
  for (let index = 0; index < source.length; index++) {
    (target[index] as number) += source[index] as number;
  }
}

function renderNote(note: Note): Int16Array {
  const samples = new Int16Array(getSampleCount(note.durationMs));
  let phaseRadians = 0;
  for (let index = 0; index < samples.length; index++) {
    const progress = index / samples.length;
    const tMs = progress * note.durationMs;
    const gain = Math.min(1, tMs / note.attackMs, (note.durationMs - tMs) / note.releaseMs);
    samples[index] = Math.sin(phaseRadians) * gain * note.amplitude * MAX_SAMPLE_VALUE;
    const frequencyHz = note.startHz + (note.endHz - note.startHz) * progress;
    phaseRadians += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
  return samples;
}

function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}
