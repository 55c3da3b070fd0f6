import {
  calculateSine,
  createNarrowBeat,
  createPWave,
  createWave,
  createWideBeat,
  getRegularTimes,
  type Wave,
  type Waveform,
} from "./waveform";

const DURATION_SECONDS = 4;

const AF_R_SECONDS = [0.18, 0.53, 1.12, 1.45, 1.92, 2.24, 2.93, 3.31, 3.83];
const MULTIFOCAL_R_SECONDS = [0.3, 0.86, 1.56, 2.06, 2.7, 3.22, 3.88];
const PREEXCITED_R_SECONDS = [
  0.12, 0.36, 0.73, 0.95, 1.17, 1.6, 1.86, 2.08, 2.43, 2.66, 3.07, 3.3, 3.52, 3.86,
];
const PREEXCITED_WIDTH_FACTORS = [1.1, 0.8, 1.35, 0.9, 0.4, 1.25, 0.7];

function createRegularRhythm(rateBpm: number, createBeat: (rSeconds: number) => Wave[]): Waveform {
  const waves = getRegularTimes(rateBpm, 0.35, DURATION_SECONDS).flatMap((rSeconds) =>
    createBeat(rSeconds),
  );
  return { durationSeconds: DURATION_SECONDS, waves };
}

function createSinusRhythm(rateBpm: number, prSeconds: number, qtSeconds: number): Waveform {
  return createRegularRhythm(rateBpm, (rSeconds) => [
    createPWave(rSeconds - prSeconds),
    ...createNarrowBeat(rSeconds, qtSeconds),
  ]);
}

function createContinuousRhythm(
  getBaseline: (seconds: number) => number,
  waves: Wave[] = [],
): Waveform {
  return { durationSeconds: DURATION_SECONDS, waves, getBaseline };
}

function getFibrillatoryBaseline(seconds: number): number {
  return 0.035 * calculateSine(6.3, seconds) + 0.03 * calculateSine(8.9, seconds, 1);
}

/** A sawtooth at 300/min, with the slow downstroke and quick return seen in lead II. */
function getFlutterBaseline(seconds: number): number {
  return 0.15 * calculateSine(5, seconds, 2.4) + 0.05 * calculateSine(10, seconds, 4.8);
}

/** A fast oscillation whose envelope passes through zero, so the peaks twist around the baseline. */
function getTorsadesBaseline(seconds: number): number {
  const envelope = calculateSine(0.29, seconds, 0.25);
  const complex = calculateSine(4.2, seconds) - 0.22 * calculateSine(8.4, seconds, Math.PI / 2);
  return 0.72 * envelope * complex + 0.13 * calculateSine(4.2, seconds, Math.PI / 2);
}

function getPolymorphicBaseline(seconds: number): number {
  const envelope = 0.52 + 0.2 * calculateSine(0.83, seconds);
  return (
    envelope * calculateSine(3.9, seconds, 0.9 * calculateSine(0.6, seconds)) +
    0.2 * calculateSine(7.1, seconds, 1)
  );
}

function getVfBaseline(seconds: number): number {
  const dominant = calculateSine(5.3, seconds, 1.6 * calculateSine(0.7, seconds));
  return (
    0.27 * dominant + 0.15 * calculateSine(7.7, seconds, 2) + 0.12 * calculateSine(3.4, seconds, 1)
  );
}

function createPreexcitedBeat(rSeconds: number, index: number): Wave[] {
  const widthFactor = PREEXCITED_WIDTH_FACTORS[index % PREEXCITED_WIDTH_FACTORS.length] as number;
  const gain = 0.55 + 0.4 * widthFactor;
  return createWideBeat(rSeconds, widthFactor, 0.13).map((wave) => ({
    ...wave,
    amplitude: wave.amplitude * gain,
  }));
}

/** Three atrial foci fire in turn, each with its own P wave and PR interval. */
function createMultifocalBeat(rSeconds: number, index: number): Wave[] {
  const focusIndex = index % 3;
  const pWave = createWave(
    "p",
    rSeconds - 0.17 + focusIndex * 0.025,
    0.022,
    0.36 - focusIndex * 0.24,
  );
  return [pWave, ...createNarrowBeat(rSeconds, 0.28)];
}

/** Normal, fast and arrest rhythms, on a four-second strip. */
export const FAST_RHYTHMS = {
  sinus: createSinusRhythm(72, 0.16, 0.38),
  longQt: createSinusRhythm(56, 0.16, 0.64),
  sinusTachycardia: createSinusRhythm(120, 0.13, 0.29),
  svt: createRegularRhythm(185, (rSeconds) => createNarrowBeat(rSeconds, 0.26)),
  atrialFibrillation: createContinuousRhythm(
    getFibrillatoryBaseline,
    AF_R_SECONDS.flatMap((rSeconds) => createNarrowBeat(rSeconds, 0.28)),
  ),
  atrialFlutter: {
    // Flutter waves hide the T wave, which is the last wave of a beat.
    ...createRegularRhythm(100, (rSeconds) => createNarrowBeat(rSeconds).slice(0, -1)),
    getBaseline: getFlutterBaseline,
  },
  multifocalAtrial: {
    durationSeconds: DURATION_SECONDS,
    waves: MULTIFOCAL_R_SECONDS.flatMap(createMultifocalBeat),
  },
  afWithBundleBranchBlock: createContinuousRhythm(
    getFibrillatoryBaseline,
    AF_R_SECONDS.flatMap((rSeconds) => createWideBeat(rSeconds, 0.85, 0.18)),
  ),
  preexcitedAf: createContinuousRhythm(
    getFibrillatoryBaseline,
    PREEXCITED_R_SECONDS.flatMap(createPreexcitedBeat),
  ),
  monomorphicVt: createRegularRhythm(175, (rSeconds) => [
    createWave("r", rSeconds, 0.048, 0.95),
    createWave("other", rSeconds + 0.14, 0.055, -0.55),
  ]),
  polymorphicVt: createContinuousRhythm(getPolymorphicBaseline),
  torsades: createContinuousRhythm(getTorsadesBaseline),
  vf: createContinuousRhythm(getVfBaseline),
  pea: createRegularRhythm(55, createWideBeat),
  asystole: createContinuousRhythm((seconds) => 0.025 * calculateSine(0.4, seconds)),
} satisfies Record<string, Waveform>;
