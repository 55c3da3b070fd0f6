import { FAST_RHYTHMS } from "./fastRhythms";
import { SLOW_RHYTHMS } from "./slowRhythms";
import { createPath, sampleWaveform, type Waveform } from "./waveform";

export const STRIPS = { ...FAST_RHYTHMS, ...SLOW_RHYTHMS };

export type StripId = keyof typeof STRIPS;

/** A trace with a smaller amplitude range is not stretched, so asystole stays flat. */
const MIN_AMPLITUDE_RANGE = 1.25;
const VERTICAL_MARGIN = 2;
/** A narrower strip shows less time instead of merging its complexes. */
const FULL_STRIP_WIDTH = 280;

/** Returns the SVG path of a strip, fitted to a box of `width` × `height` points. */
export function createStripPath(stripId: StripId, width: number, height: number): string {
  const waveform: Waveform = STRIPS[stripId];
  const durationSeconds = waveform.stripSeconds * Math.min(width / FULL_STRIP_WIDTH, 1);
  const samples = sampleWaveform(waveform, 0, durationSeconds);
  const amplitudes = samples.map((sample) => sample.amplitude);
  const maxAmplitude = Math.max(...amplitudes);
  const minAmplitude = Math.min(...amplitudes);
  const scaleY =
    (height - 2 * VERTICAL_MARGIN) / Math.max(maxAmplitude - minAmplitude, MIN_AMPLITUDE_RANGE);

  return createPath(
    samples.map(({ seconds, amplitude }) => ({
      x: (seconds / durationSeconds) * width,
      y: height / 2 - (amplitude - (maxAmplitude + minAmplitude) / 2) * scaleY,
    })),
  );
}
