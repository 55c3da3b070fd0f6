import { createSpikeTrain } from "./slowRhythms";
import { type StripId, STRIPS } from "./strips";
import { calculateSine, createPath, type Sample, sampleWaveform, type Waveform } from "./waveform";

/** The amplitudes at the top and bottom edges of the monitor. A shock is cut off there. */
const AMPLITUDE_RANGE = { min: -1.05, max: 1.35 };
const SHOCK_PLATEAU_SECONDS = 0.1;
const SHOCK_DECAY_SECONDS = 0.25;
const COMPRESSION_HZ = 110 / 60;

/** What the monitor's leads pick up. */
export interface Signal {
  stripId: StripId;
  /** `null` keeps the waveform's own rate. */
  rateBpm: number | null;
  gain: number;
  hasCompressions?: boolean;
  /** The rate of pacing spikes that do not capture. */
  spikeRateBpm?: number;
  /** Each increase draws a shock's deflection. */
  shockCount?: number;
}

/** A signal from `startSeconds` until the next segment starts. */
export interface SignalSegment extends Signal {
  startSeconds: number;
  /** When the last shock was given, if any was. */
  shockSeconds?: number;
}

export interface SweepFrame {
  width: number;
  height: number;
  sweepSeconds: number;
}

/** Returns `segments` with `signal` taking over at `startSeconds`. */
export function appendSegment(
  segments: SignalSegment[],
  signal: Signal,
  startSeconds: number,
): SignalSegment[] {
  const previous = segments.at(-1);
  const isShock = (signal.shockCount ?? 0) > (previous?.shockCount ?? 0);
  return [
    ...segments,
    { ...signal, startSeconds, shockSeconds: isShock ? startSeconds : previous?.shockSeconds },
  ];
}

/** Returns the SVG path of one pass across the screen. Sweep 0 starts at 0 s. */
export function createSweepPath(
  segments: SignalSegment[],
  sweepIndex: number,
  { width, height, sweepSeconds }: SweepFrame,
): string {
  const sweepStartSeconds = sweepIndex * sweepSeconds;
  const samples = segments.flatMap((segment, index) => {
    const fromSeconds = Math.max(segment.startSeconds, sweepStartSeconds);
    const toSeconds = Math.min(
      segments[index + 1]?.startSeconds ?? Infinity,
      sweepStartSeconds + sweepSeconds,
    );
    return fromSeconds < toSeconds ? sampleSegment(segment, fromSeconds, toSeconds) : [];
  });

  const { min, max } = AMPLITUDE_RANGE;
  return createPath(
    samples.map(({ seconds, amplitude }) => ({
      x: ((seconds - sweepStartSeconds) / sweepSeconds) * width,
      y: 1 + ((max - Math.min(Math.max(amplitude, min), max)) / (max - min)) * (height - 2),
    })),
  );
}

function sampleSegment(segment: SignalSegment, fromSeconds: number, toSeconds: number): Sample[] {
  const { stripId, rateBpm, hasCompressions, spikeRateBpm, shockSeconds = -Infinity } = segment;
  const waveform: Waveform = hasCompressions ? COMPRESSION_ARTIFACT : STRIPS[stripId];
  const gain = hasCompressions ? 1 : segment.gain;
  const speed = rateBpm && waveform.rateBpm ? rateBpm / waveform.rateBpm : 1;
  const trains = spikeRateBpm
    ? [...waveform.trains, createSpikeTrain(spikeRateBpm / speed)]
    : waveform.trains;

  return sampleWaveform({ ...waveform, trains }, fromSeconds, toSeconds, speed).map(
    ({ seconds, amplitude }) => ({
      seconds,
      amplitude: amplitude * gain + getShockDeflection(seconds - shockSeconds),
    }),
  );
}

/** It replaces the rhythm, which cannot be read during compressions. */
const COMPRESSION_ARTIFACT: Waveform = {
  stripSeconds: 0,
  rateBpm: null,
  trains: [],
  getBaseline: (seconds) =>
    (0.72 + 0.1 * calculateSine(0.23, seconds)) * calculateSine(COMPRESSION_HZ, seconds) +
    0.26 * calculateSine(2 * COMPRESSION_HZ, seconds, 1 + 0.5 * calculateSine(0.31, seconds)) +
    0.03 * calculateSine(13.7, seconds),
};

/** The trace leaves the screen upward, then drifts back from below. */
function getShockDeflection(sinceShockSeconds: number): number {
  if (sinceShockSeconds < SHOCK_PLATEAU_SECONDS) return 4;
  return -3 * Math.exp((SHOCK_PLATEAU_SECONDS - sinceShockSeconds) / SHOCK_DECAY_SECONDS);
}
