import {
  type BeatTrain,
  calculateSine,
  createNarrowBeat,
  createPWave,
  createWave,
  createWideBeat,
  getCyclicItem,
  getPatternSeconds,
  type Wave,
  type Waveform,
} from "./waveform";

const STRIP_SECONDS = 4;
const AF_INTERVALS_SECONDS = [
  0.35, 0.59, 0.33, 0.47, 0.32, 0.69, 0.38, 0.52, 0.41, 0.34, 0.63, 0.44, 0.36, 0.55, 0.33, 0.4,
  0.66,
];
const MULTIFOCAL_INTERVALS_SECONDS = [0.56, 0.7, 0.5, 0.64, 0.52, 0.66, 0.47, 0.58, 0.45, 0.62];
const PREEXCITED_INTERVALS_SECONDS = [
  0.24, 0.37, 0.22, 0.22, 0.43, 0.26, 0.22, 0.35, 0.23, 0.41, 0.23, 0.22, 0.34,
];
const PREEXCITED_WIDTH_FACTORS = [1.1, 0.8, 1.35, 0.9, 0.4, 1.25, 0.7];

function createRhythm(
  intervalsSeconds: number[],
  createWaves: BeatTrain["createWaves"],
  getBaseline?: Waveform["getBaseline"],
): Waveform {
  const train = { firstSeconds: 0.3, intervalsSeconds, createWaves };
  return {
    stripSeconds: STRIP_SECONDS,
    rateBpm: (60 * intervalsSeconds.length) / getPatternSeconds(train),
    trains: [train],
    getBaseline,
  };
}

function createRegularRhythm(rateBpm: number, createBeat: (rSeconds: number) => Wave[]): Waveform {
  return createRhythm([60 / rateBpm], (rSeconds) => createBeat(rSeconds));
}

function createSinusRhythm(rateBpm: number, prSeconds: number, qtSeconds: number): Waveform {
  return createRegularRhythm(rateBpm, (rSeconds) => [
    createPWave(rSeconds - prSeconds),
    ...createNarrowBeat(rSeconds, qtSeconds),
  ]);
}

function createContinuousRhythm(
  rateBpm: number | null,
  getBaseline: Waveform["getBaseline"],
): Waveform {
  return { stripSeconds: STRIP_SECONDS, rateBpm, trains: [], getBaseline };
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
  const widthFactor = getCyclicItem(PREEXCITED_WIDTH_FACTORS, index);
  const gain = 0.55 + 0.4 * widthFactor;
  return createWideBeat(rSeconds, widthFactor, 0.13).map((wave) => ({
    ...wave,
    amplitude: wave.amplitude * gain,
  }));
}

/** Three atrial foci fire in turn, each with its own P wave and PR interval. */
function createMultifocalBeat(rSeconds: number, index: number): Wave[] {
  const focusIndex = getCyclicItem([0, 1, 2], index);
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
  atrialFibrillation: createRhythm(
    AF_INTERVALS_SECONDS,
    (rSeconds) => createNarrowBeat(rSeconds, 0.28),
    getFibrillatoryBaseline,
  ),
  atrialFlutter: {
    // Flutter waves hide the T wave, which is the last wave of a beat.
    ...createRegularRhythm(100, (rSeconds) => createNarrowBeat(rSeconds).slice(0, -1)),
    getBaseline: getFlutterBaseline,
  },
  multifocalAtrial: createRhythm(MULTIFOCAL_INTERVALS_SECONDS, createMultifocalBeat),
  afWithBundleBranchBlock: createRhythm(
    AF_INTERVALS_SECONDS,
    (rSeconds) => createWideBeat(rSeconds, 0.85, 0.18),
    getFibrillatoryBaseline,
  ),
  preexcitedAf: createRhythm(
    PREEXCITED_INTERVALS_SECONDS,
    createPreexcitedBeat,
    getFibrillatoryBaseline,
  ),
  monomorphicVt: createRegularRhythm(175, (rSeconds) => [
    createWave("r", rSeconds, 0.048, 0.95),
    createWave("other", rSeconds + 0.14, 0.055, -0.55),
  ]),
  polymorphicVt: createContinuousRhythm(234, getPolymorphicBaseline),
  torsades: createContinuousRhythm(252, getTorsadesBaseline),
  vf: createContinuousRhythm(null, getVfBaseline),
  pea: createRegularRhythm(55, createWideBeat),
  asystole: createContinuousRhythm(0, (seconds) => 0.025 * calculateSine(0.4, seconds)),
} satisfies Record<string, Waveform>;
