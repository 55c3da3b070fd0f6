/** One Gaussian deflection. An amplitude of 1 is a normal R wave. */
export interface Wave {
  kind: "p" | "r" | "spike" | "other";
  peakSeconds: number;
  widthSeconds: number;
  amplitude: number;
}

/** A schematic ECG: discrete waves on top of continuous activity such as fibrillation. */
export interface Waveform {
  durationSeconds: number;
  waves: Wave[];
  getBaseline?: (seconds: number) => number;
}

/** The Gaussian is negligible beyond this many widths from its peak. */
const WAVE_EXTENT = 4;
const SAMPLE_INTERVAL_SECONDS = 0.008;
/** Times a narrow QRS from its onset, where the PR and QT intervals are measured. */
const QRS_ONSET_TO_R_SECONDS = 0.04;

export function createWave(
  kind: Wave["kind"],
  peakSeconds: number,
  widthSeconds: number,
  amplitude: number,
): Wave {
  return { kind, peakSeconds, widthSeconds, amplitude };
}

export function createPWave(peakSeconds: number): Wave {
  return createWave("p", peakSeconds, 0.024, 0.19);
}

export function createNarrowBeat(rSeconds: number, qtSeconds = 0.4): Wave[] {
  const tWidthSeconds = qtSeconds / 9;
  const tPeakSeconds = rSeconds - QRS_ONSET_TO_R_SECONDS + qtSeconds - 2 * tWidthSeconds;
  return [
    createWave("other", rSeconds - 0.026, 0.007, -0.1),
    createWave("r", rSeconds, 0.01, 1),
    createWave("other", rSeconds + 0.026, 0.008, -0.26),
    createWave("other", tPeakSeconds, tWidthSeconds, 0.27),
  ];
}

/** A wide QRS with a discordant T wave. `widthFactor` 1 is about 0.16 s. */
export function createWideBeat(rSeconds: number, widthFactor = 1, tDelaySeconds = 0.28): Wave[] {
  return [
    createWave("r", rSeconds, 0.033 * widthFactor, 0.9),
    createWave("other", rSeconds + 0.075 * widthFactor, 0.025 * widthFactor, -0.3),
    createWave("other", rSeconds + tDelaySeconds, tDelaySeconds / 4.5, -0.34),
  ];
}

/** Returns evenly spaced times that cover `durationSeconds`, with one more beyond each end. */
export function getRegularTimes(
  rateBpm: number,
  firstSeconds: number,
  durationSeconds: number,
): number[] {
  const intervalSeconds = 60 / rateBpm;
  const timeCount = Math.ceil(durationSeconds / intervalSeconds) + 2;
  return Array.from(
    { length: timeCount },
    (_, index) => firstSeconds + (index - 1) * intervalSeconds,
  );
}

export function calculateSine(frequencyHz: number, seconds: number, phaseRadians = 0): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds + phaseRadians);
}

/** Samples at a fixed interval and at every peak, so narrow waves keep their full height. */
export function sampleWaveform(waveform: Waveform): { seconds: number; amplitude: number }[] {
  const { durationSeconds, waves } = waveform;
  const sampleCount = Math.round(durationSeconds / SAMPLE_INTERVAL_SECONDS) + 1;
  const gridTimes = Array.from(
    { length: sampleCount },
    (_, index) => index * SAMPLE_INTERVAL_SECONDS,
  );
  const peakTimes = waves
    .map((wave) => wave.peakSeconds)
    .filter((seconds) => seconds > 0 && seconds < durationSeconds);
  return [...gridTimes, ...peakTimes]
    .sort((first, second) => first - second)
    .map((seconds) => ({ seconds, amplitude: calculateAmplitude(waveform, seconds) }));
}

function calculateAmplitude({ waves, getBaseline }: Waveform, seconds: number): number {
  let amplitude = getBaseline?.(seconds) ?? 0;
  for (const wave of waves) {
    const distance = (seconds - wave.peakSeconds) / wave.widthSeconds;
    if (Math.abs(distance) < WAVE_EXTENT)
      amplitude += wave.amplitude * Math.exp(-(distance ** 2) / 2);
  }
  return amplitude;
}
