/** One Gaussian deflection. An amplitude of 1 is a normal R wave. */
export interface Wave {
  kind: "p" | "r" | "spike" | "other";
  peakSeconds: number;
  widthSeconds: number;
  amplitude: number;
}

/** Waves that recur for ever, in a repeating pattern of intervals. */
export interface BeatTrain {
  firstSeconds: number;
  intervalsSeconds: number[];
  createWaves: (seconds: number, beatIndex: number) => Wave[];
}

/** A schematic ECG: trains of beats on top of continuous activity such as fibrillation. */
export interface Waveform {
  /** How much a still strip needs to show the pattern. */
  stripSeconds: number;
  /** The QRS rate; `null` if there are no complexes to count. */
  rateBpm: number | null;
  trains: BeatTrain[];
  getBaseline?: (seconds: number) => number;
}

export interface Sample {
  seconds: number;
  amplitude: number;
}

/** No wave lies further than this from its beat. */
const BEAT_EXTENT_SECONDS = 1;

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

export function createRegularTrain(
  rateBpm: number,
  firstSeconds: number,
  createWaves: BeatTrain["createWaves"],
): BeatTrain {
  return { firstSeconds, intervalsSeconds: [60 / rateBpm], createWaves };
}

export function getPatternSeconds({ intervalsSeconds }: BeatTrain): number {
  return intervalsSeconds.reduce((total, intervalSeconds) => total + intervalSeconds);
}

/** Returns the item at `index` of an endless repetition of `pattern`. `index` may be negative. */
export function getCyclicItem<Item>(pattern: Item[], index: number): Item {
  return pattern.at(index % pattern.length) as Item;
}

/** `speed` scales the rate, and leaves each beat's own shape and intervals as they are. */
export function getWaves(
  { trains }: Waveform,
  fromSeconds: number,
  toSeconds: number,
  speed = 1,
): Wave[] {
  return trains.flatMap((train) => {
    const patternSeconds = getPatternSeconds(train) / speed;
    const patternIndex = Math.floor(
      (fromSeconds - BEAT_EXTENT_SECONDS - train.firstSeconds) / patternSeconds,
    );
    const waves: Wave[] = [];
    let beatIndex = patternIndex * train.intervalsSeconds.length;
    let seconds = train.firstSeconds + patternIndex * patternSeconds;

    for (; seconds < toSeconds + BEAT_EXTENT_SECONDS; beatIndex++) {
      if (seconds > fromSeconds - BEAT_EXTENT_SECONDS)
        waves.push(...train.createWaves(seconds, beatIndex));
      seconds += getCyclicItem(train.intervalsSeconds, beatIndex) / speed;
    }
    return waves;
  });
}

export function calculateSine(frequencyHz: number, seconds: number, phaseRadians = 0): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds + phaseRadians);
}

/** Samples at a fixed interval and at every peak, so narrow waves keep their full height. */
export function sampleWaveform(
  waveform: Waveform,
  fromSeconds: number,
  toSeconds: number,
  speed = 1,
): Sample[] {
  const waves = getWaves(waveform, fromSeconds, toSeconds, speed);
  const intervalCount = Math.ceil((toSeconds - fromSeconds) / SAMPLE_INTERVAL_SECONDS);
  const gridTimes = Array.from(
    { length: intervalCount },
    (_, index) => fromSeconds + index * SAMPLE_INTERVAL_SECONDS,
  );
  const peakTimes = waves
    .map((wave) => wave.peakSeconds)
    .filter((seconds) => seconds > fromSeconds && seconds < toSeconds);

  return [...gridTimes, ...peakTimes, toSeconds]
    .sort((first, second) => first - second)
    .map((seconds) => ({
      seconds,
      amplitude: sumWaves(waves, seconds) + (waveform.getBaseline?.(seconds * speed) ?? 0),
    }));
}

/** Returns the SVG path through `points`. */
export function createPath(points: { x: number; y: number }[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

function sumWaves(waves: Wave[], seconds: number): number {
  let amplitude = 0;
  for (const wave of waves) {
    const distance = (seconds - wave.peakSeconds) / wave.widthSeconds;
    if (Math.abs(distance) < WAVE_EXTENT)
      amplitude += wave.amplitude * Math.exp(-(distance ** 2) / 2);
  }
  return amplitude;
}
