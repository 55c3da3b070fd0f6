import { parseTime } from "../../dev/samples/eventScript";
import { clusterEvents, getAxisTicksMs, getRhythmSpans } from "../../src/review/chartLayout";
import { formatDuration } from "../../src/time/formatTime";
import { getTimeline } from "../support/sessionBuilders";

it.each([
  ["0:30", "0:00 0:10 0:20 0:30"],
  ["96:00", "0:00 30:00 1:00:00 1:30:00"],
  ["600:00", "0:00 3:00:00 6:00:00 9:00:00"],
])("labels an axis of %s with %s", (duration, expected) => {
  expect(
    getAxisTicksMs({ startMs: 0, durationMs: parseTime(duration) })
      .map(formatDuration)
      .join(" "),
  ).toBe(expected);
});

it("merges markers that would overlap", () => {
  expect(clusterEvents(getTimeline("0:00 shock, 0:09 shock, 0:10 shock"), 10_000)).toEqual([
    { tMs: 0, eventCount: 2 },
    { tMs: 10_000, eventCount: 1 },
  ]);
});

it("draws a repeated rhythm as one span", () => {
  expect(getRhythmSpans(getTimeline("0:00 vf, 0:30 vf"), 60_000)).toEqual([
    { rhythm: "vf", startMs: 0, durationMs: 60_000 },
  ]);
});

it("ends a pulse when CPR restarts", () => {
  expect(getRhythmSpans(getTimeline("0:00 pulse, 0:30 on"), 60_000)).toEqual([
    { rhythm: "organized", startMs: 0, durationMs: 30_000 },
  ]);
});
