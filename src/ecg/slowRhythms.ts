import {
  createNarrowBeat,
  createPWave,
  createWave,
  createWideBeat,
  getRegularTimes,
  type Wave,
  type Waveform,
} from "./waveform";

/** Slow rhythms need a longer strip to show their pattern. */
const DURATION_SECONDS = 6;
const NORMAL_PR_SECONDS = 0.16;

/** `prPatternSeconds` repeats from P wave to P wave; `null` is a P wave that does not conduct. */
function createConductedRhythm(
  atrialRateBpm: number,
  prPatternSeconds: (number | null)[],
  createBeat: (rSeconds: number) => Wave[] = createNarrowBeat,
): Waveform {
  const pTimes = getRegularTimes(atrialRateBpm, 0.2, DURATION_SECONDS).slice(1);
  const waves = pTimes.flatMap((pSeconds, index) => {
    const prSeconds = prPatternSeconds[index % prPatternSeconds.length];
    return [createPWave(pSeconds), ...(prSeconds ? createBeat(pSeconds + prSeconds) : [])];
  });
  return { durationSeconds: DURATION_SECONDS, waves };
}

function repeatWaves(
  rateBpm: number,
  firstSeconds: number,
  createWaves: (seconds: number) => Wave | Wave[],
): Wave[] {
  return getRegularTimes(rateBpm, firstSeconds, DURATION_SECONDS).flatMap((seconds) =>
    createWaves(seconds),
  );
}

function combineWaves(...waveGroups: Wave[][]): Waveform {
  return { durationSeconds: DURATION_SECONDS, waves: waveGroups.flat() };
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
  junctionalEscape: combineWaves(repeatWaves(45, 0.6, createNarrowBeat)),
  firstDegreeBlock: createConductedRhythm(50, [0.34]),
  mobitzOne: createConductedRhythm(70, [0.18, 0.31, 0.38, null]),
  mobitzTwo: createConductedRhythm(70, [0.2, 0.2, null], (rSeconds) =>
    createWideBeat(rSeconds, 0.8),
  ),
  twoToOneBlock: createConductedRhythm(76, [0.18, null]),
  completeBlock: combineWaves(
    repeatWaves(82, 0.2, createPWave),
    repeatWaves(33, 0.52, createWideBeat),
  ),
  pacedCapture: combineWaves(repeatWaves(70, 0.3, createPacedBeat)),
  pacedNoCapture: combineWaves(
    repeatWaves(70, 0.3, createPacingSpike),
    repeatWaves(24, 1.55, createWideBeat),
  ),
} satisfies Record<string, Waveform>;
