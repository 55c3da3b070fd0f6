import { synthesizeTrack } from "../../src/audio/metronomeTrack";
import { SAMPLE_RATE_HZ } from "../../src/audio/synthesis";
import { encodeWav } from "../../src/audio/wavFile";

const RATES_BPM = Array.from({ length: 21 }, (_, index) => 100 + index);
const SILENCE_THRESHOLD = 200;
const MIN_SILENCE_SAMPLES = SAMPLE_RATE_HZ / 20;

/** Finds each sound that follows silence in two passes of the loop, so the seam is included. */
function findOnsetsMs(samples) {
  const onsetsMs = [];
  let lastLoudIndex = -Infinity;
  for (let index = 0; index < samples.length * 2; index++) {
    const sample = samples[index % samples.length];
    if (sample < SILENCE_THRESHOLD && sample > -SILENCE_THRESHOLD) continue;
    if (index - lastLoudIndex > MIN_SILENCE_SAMPLES) onsetsMs.push((index * 1000) / SAMPLE_RATE_HZ);
    lastLoudIndex = index;
  }
  return onsetsMs;
}

function expectOnsetsWithinOneMs(samples, ratePerMinute) {
  const errorsMs = findOnsetsMs(samples).map(
    (onsetMs, index) => onsetMs - (200 + (index * 60_000) / ratePerMinute),
  );
  expect(errorsMs).toHaveLength(ratePerMinute * 2);
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(1);
}

function subtractSamples(minuend, subtrahend) {
  return minuend.map((sample, index) => sample - subtrahend[index]);
}

it.each(RATES_BPM)("places each beat within 1 ms at %i per minute", (clickRateBpm) => {
  expectOnsetsWithinOneMs(synthesizeTrack({ clickRateBpm, hasBreaths: false }), clickRateBpm);
});

it.each(RATES_BPM)(
  "adds only a breath every 6 s, within 1 ms, to the beats at %i per minute",
  (clickRateBpm) => {
    const mixed = synthesizeTrack({ clickRateBpm, hasBreaths: true });
    expectOnsetsWithinOneMs(
      subtractSamples(mixed, synthesizeTrack({ clickRateBpm, hasBreaths: false })),
      10,
    );
  },
);

it("places each breath within 1 ms with no clicks", () => {
  expectOnsetsWithinOneMs(synthesizeTrack({ clickRateBpm: null, hasBreaths: true }), 10);
});

it("encodes mono 16-bit PCM at 24 kHz", () => {
  const expectedHex = [
    "52494646 28000000 57415645",
    "666d7420 10000000 0100 0100 c05d0000 80bb0000 0200 1000",
    "64617461 04000000 0100 feff",
  ];
  expect(Buffer.from(encodeWav(Int16Array.of(1, -2))).toString("hex")).toBe(
    expectedHex.join("").replaceAll(" ", ""),
  );
});
