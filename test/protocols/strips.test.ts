import { createStripPath, STRIPS } from "../../src/ecg/strips";
import { getWaves, sampleWaveform } from "../../src/ecg/waveform";

function getPeaksMs(stripId, kind) {
  return getWaves(STRIPS[stripId], 0, 6)
    .filter((wave) => wave.kind === kind && wave.peakSeconds >= 0)
    .map((wave) => wave.peakSeconds * 1000);
}

function getDistinctIntervalsMs(stripId, kind) {
  const peaksMs = getPeaksMs(stripId, kind);
  return [...new Set(peaksMs.slice(1).map((peakMs, index) => Math.round(peakMs - peaksMs[index])))];
}

/** Returns the time from each leading wave to its QRS, or `null` if the next one comes first. */
function getConductionDelaysMs(stripId, leadingKind = "p") {
  const [intervalMs] = getDistinctIntervalsMs(stripId, leadingKind);
  return getPeaksMs(stripId, leadingKind).map((leadingMs) => {
    const rMs = getPeaksMs(stripId, "r").find(
      (peakMs) => peakMs > leadingMs && peakMs < leadingMs + intervalMs,
    );
    return rMs === undefined ? null : Math.round(rMs - leadingMs);
  });
}

it.each([
  ["firstDegreeBlock", [340, 340, 340, 340, 340]],
  ["mobitzOne", [180, 310, 380, null, 180]],
  ["mobitzTwo", [200, 200, null, 200, 200]],
  ["twoToOneBlock", [180, null, 180, null, 180]],
])("%s has the PR intervals %j", (stripId, expected) => {
  expect(getConductionDelaysMs(stripId).slice(0, 5)).toEqual(expected);
});

it("marches regular P waves through a slower regular escape in complete block", () => {
  expect([
    getDistinctIntervalsMs("completeBlock", "p"),
    getDistinctIntervalsMs("completeBlock", "r"),
  ]).toEqual([[732], [1818]]);
});

it("follows every pacing spike with a complex when it captures", () => {
  expect(new Set(getConductionDelaysMs("pacedCapture", "spike"))).toEqual(new Set([100]));
});

it.each(["atrialFibrillation", "preexcitedAf", "afWithBundleBranchBlock", "multifocalAtrial"])(
  "%s is irregular",
  (stripId) => {
    expect(getDistinctIntervalsMs(stripId, "r").length).toBeGreaterThan(4);
  },
);

it.each(["svt", "atrialFibrillation", "junctionalEscape", "monomorphicVt"])(
  "%s has no P waves",
  (stripId) => {
    expect(getPeaksMs(stripId, "p")).toEqual([]);
  },
);

it("twists torsades: the taller peaks point up in one spindle and down in the next", () => {
  const getDominantSign = (startSeconds) => {
    const amplitudes = sampleWaveform(STRIPS.torsades, startSeconds, startSeconds + 1).map(
      ({ amplitude }) => amplitude,
    );
    return Math.sign(Math.max(...amplitudes) + Math.min(...amplitudes));
  };
  expect([0.2, 2].map(getDominantSign)).toEqual([1, -1]);
});

it.each(Object.keys(STRIPS))("fits %s into its box", (stripId) => {
  const points = createStripPath(stripId, 300, 50)
    .slice(1)
    .split("L")
    .map((point) => point.split(" ").map(Number));
  expect(points.filter(([x, y]) => !(x >= 0 && x <= 300 && y >= 0 && y <= 50))).toEqual([]);
});
