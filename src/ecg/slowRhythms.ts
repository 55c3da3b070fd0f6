import {
  type BeatTrain,
  createNarrowBeat,
  createPWave,
  createRegularTrain,
  createWave,
  createWideBeat,
  getCyclicItem,
  type Wave,
  type Waveform,
} from "./waveform";

/** Slow rhythms need a longer strip to show their pattern. */
const STRIP_SECONDS = 6;
const NORMAL_PR_SECONDS = 0.16;

function combineTrains(rateBpm: number, ...trains: BeatTrain[]): Waveform {
  return { stripSeconds: STRIP_SECONDS, rateBpm, trains };
}

/** `prPatternSeconds` repeats from P wave to P wave; `null` is a P wave that does not conduct. */
function createConductedRhythm(
  atrialRateBpm: number,
  prPatternSeconds: (number | null)[],
  createBeat: (rSeconds: number) => Wave[] = createNarrowBeat,
): Waveform {
  const train = createRegularTrain(atrialRateBpm, 0.2, (pSeconds, index) => {
    const prSeconds = getCyclicItem(prPatternSeconds, index);
    return [createPWave(pSeconds), ...(prSeconds ? createBeat(pSeconds + prSeconds) : [])];
  });
  return combineTrains(
    (atrialRateBpm * prPatternSeconds.filter(Boolean).length) / prPatternSeconds.length,
    train,
  );
}

function createEscapeTrain(rateBpm: number, firstSeconds: number): BeatTrain {
  return createRegularTrain(rateBpm, firstSeconds, (rSeconds) => createWideBeat(rSeconds));
}

export function createSpikeTrain(rateBpm: number): BeatTrain {
  return createRegularTrain(rateBpm, 0.3, (seconds) => [createPacingSpike(seconds)]);
}

function createPacingSpike(seconds: number): Wave {
  return createWave("spike", seconds, 0.002, 1.1);
}

function createPacedBeat(spikeSeconds: number): Wave[] {
  const beat = createWideBeat(spikeSeconds + 0.1, 1.15);
  const invertedBeat = beat.map((wave) => ({ ...wave, amplitude: wave.amplitude * -0.9 }));
  return [createPacingSpike(spikeSeconds), ...invertedBeat];
}

export const SLOW_RHYTHMS = {
  sinusBradycardia: createConductedRhythm(40, [NORMAL_PR_SECONDS]),
  junctionalEscape: combineTrains(
    45,
    createRegularTrain(45, 0.6, (rSeconds) => createNarrowBeat(rSeconds)),
  ),
  firstDegreeBlock: createConductedRhythm(50, [0.34]),
  mobitzOne: createConductedRhythm(70, [0.18, 0.31, 0.38, null]),
  mobitzTwo: createConductedRhythm(70, [0.2, 0.2, null], (rSeconds) =>
    createWideBeat(rSeconds, 0.8),
  ),
  twoToOneBlock: createConductedRhythm(76, [0.18, null]),
  completeBlock: combineTrains(
    33,
    ...createConductedRhythm(82, [null]).trains,
    createEscapeTrain(33, 0.52),
  ),
  ventricularStandstill: createConductedRhythm(90, [null]),
  pacedCapture: combineTrains(70, createRegularTrain(70, 0.3, createPacedBeat)),
  pacedNoCapture: combineTrains(24, createSpikeTrain(70), createEscapeTrain(24, 1.55)),
} satisfies Record<string, Waveform>;
