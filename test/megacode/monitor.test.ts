import { parseTime } from "../../dev/samples/eventScript";
import { appendSegment, createSweepPath } from "../../src/ecg/sweep";
import { getExaminedCondition, getMonitorState } from "../../src/megacode/monitorState";
import { STAGES } from "../../src/megacode/stages";
import { getPatientState } from "../../src/session/timeline";
import { getTimeline } from "../support/sessionBuilders";

const FRAME = { width: 500, height: 240, sweepSeconds: 5 };

/** Returns the heights of the drawn trace over one minute. 0 is the top edge, and 135 the baseline. */
function drawMinute(...segments) {
  return Array.from({ length: 12 }, (_, sweepIndex) => createSweepPath(segments, sweepIndex, FRAME))
    .flatMap((path) => path.slice(1).split("L"))
    .map((point) => Number(point.split(" ")[1]));
}

function countPeaks(heights, thresholdY) {
  return heights.filter((y, index) => y < thresholdY && heights[index - 1] >= thresholdY).length;
}

function getStageMonitorState(stageId, script = "", time = "1:00") {
  const timeline = getTimeline(script);
  return getMonitorState(
    getExaminedCondition(stageId, getPatientState(timeline)),
    timeline,
    parseTime(time),
  );
}

it.each(Object.keys(STAGES).filter((stageId) => !/vf|torsades/i.test(stageId)))(
  "draws %s at the rate that it displays",
  (stageId) => {
    const state = getStageMonitorState(stageId);

    expect(
      Math.abs(countPeaks(drawMinute({ ...state, startSeconds: 0 }), 70) - state.displayedRateBpm),
    ).toBeLessThanOrEqual(1);
  },
);

it("draws VF and asystole alike during compressions", () => {
  const [vf, asystole] = ["vf", "asystole"].map((stageId) =>
    drawMinute({ ...getStageMonitorState(stageId, "0:00 on"), startSeconds: 0 }),
  );

  expect(vf).toEqual(asystole);
});

it("draws a shock as one deflection off the top", () => {
  expect(
    countPeaks(
      drawMinute(
        { ...getStageMonitorState("asystole"), startSeconds: 0 },
        { ...getStageMonitorState("asystole"), startSeconds: 7, shockSeconds: 7 },
      ),
      2,
    ),
  ).toBe(1);
});

it("draws spikes that do not capture at the pacer's rate", () => {
  expect(
    countPeaks(
      drawMinute({ ...getStageMonitorState("asystole", "0:00 pacing 80 40"), startSeconds: 0 }),
      70,
    ),
  ).toBe(80);
});

it.each([
  ["0:00 pacing 80 40", 33],
  ["0:00 pacing 80 40 mechanical", 80],
  ["0:00 pacing 80 90", 80],
])('shows complete block after "%s" at %i/min', (script, expected) => {
  expect(getStageMonitorState("completeBlock", script).displayedRateBpm).toBe(expected);
});

it.each([
  ["pea", "0:00 on", 19],
  ["pea", "0:00 on, 1:32 off", 8],
  ["rosc", "0:00 on, 1:55 rosc", 41],
])('shows %s after "%s" with an EtCO2 of %i', (stageId, script, expected) => {
  expect(getStageMonitorState(stageId, script, "2:00").etco2MmHg).toBe(expected);
});

describe("a change of signal", () => {
  const VF = { stripId: "vf", rateBpm: null, gain: 1, shockCount: 0 };
  const AFTER_SHOCK = appendSegment([{ ...VF, startSeconds: 0 }], { ...VF, shockCount: 1 }, 12);

  it("starts a deflection when the shock count rises", () => {
    expect(AFTER_SHOCK.at(-1).shockSeconds).toBe(12);
  });

  it("keeps the time of the last deflection otherwise", () => {
    const segments = appendSegment(
      AFTER_SHOCK,
      { ...VF, shockCount: 1, hasCompressions: true },
      13,
    );

    expect(segments.at(-1).shockSeconds).toBe(12);
  });
});
