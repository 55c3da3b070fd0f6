import { buildRecord } from "../../dev/samples/buildRecord";
import { parseEntries, parseTime } from "../../dev/samples/eventScript";
import { describeNumberedRow } from "../../src/format/describeAnnotations";
import { describeCare } from "../../src/format/describeCare";
import { describeHeadline } from "../../src/format/describeSummary";
import { getChartViews } from "../../src/review/chartViews";
import { reviewRecord } from "../../src/review/sessionReview";
import { groupEventRows } from "../../src/review/timelineGroups";
import { getEventRows } from "../../src/session/eventRows";
import { parseTable } from "../support/parseTable";
import { tEnglish } from "../support/translators";

function reviewScript(script, options) {
  return reviewRecord(buildRecord({ script, duration: "60:00", outcome: "rosc", ...options }));
}

it.each(
  parseTable(`
  0:04 on, 0:42 vf, 9:36 rosc | rosc | VF arrest, ROSC after 9 min 36 s
  0:04 on, 0:42 asystole, 20:00 off | terminated | Asystole arrest, stopped after 20 min
  0:04 on | transferred | Cardiac arrest, no ROSC recorded
  ? shock, 0:04 on, 2:00 rosc | rosc | Shockable arrest, ROSC after an unknown time
  0:00 pea, 4:00 rosc, 25:00 vf, 26:00 rosc | rosc | PEA arrest, ROSC after 2 arrests
  0:00 pulse, 0:05 svt, 2:00 converted | transferred | SVT, converted
  0:00 pulse, 0:05 svt, 2:00 converted, 3:00 svt | transferred | SVT
`),
)('"%s" ended as %s leads with "%s"', (script, outcome, expected) => {
  expect(describeHeadline(reviewScript(script, { outcome }).summary, tEnglish)).toBe(expected);
});

it("counts one cycle for two minutes of CPR and a ROSC", () => {
  expect(reviewScript("0:02 on, 2:02 off, 2:06 rosc").summary.cycleCount).toBe(1);
});

it("names each drug with its amount, and keeps an infusion apart", () => {
  const { timeline } = reviewScript(
    "0:00 on, 1:00 epinephrine, 2:00 alteplaseArrest, 4:00 rosc, 5:00 insulinHyperkalemia, 6:00 epinephrinePostRosc 5 mcg/min",
  );

  expect(describeCare(timeline, tEnglish).slice(1, 5)).toEqual([
    { label: "Epinephrine", value: "1 mg" },
    { label: "Alteplase", value: "50 mg" },
    { label: "Insulin with glucose", value: "10 units" },
    { label: "Epinephrine infusion", value: "5 mcg/min" },
  ]);
});

it("opens the chart of a 7-minute arrest in a 60-minute session on that arrest", () => {
  const { views, initialIndex } = getChartViews(reviewScript("0:00 on, 7:00 rosc").summary);

  expect(views[initialIndex]).toEqual({ startMs: 0, durationMs: parseTime("7:25.2") });
});

describe("the timeline", () => {
  function describeGroups(script) {
    return groupEventRows(getEventRows(parseEntries(script))).map(({ groupId, data }) => [
      groupId,
      ...data.map((row) => row.pauseMs ?? describeNumberedRow(row, tEnglish)),
    ]);
  }

  it("groups by cycle, with each pause as one row and each treatment numbered", () => {
    expect(
      describeGroups(
        "0:02 on, 1:00 epinephrine, 2:02 off, 2:05 shock, 2:08 on, 4:00 epinephrine, 4:10 off, 4:14 shock 300, 4:15 on, 6:16 off, 6:20 rosc",
      ),
    ).toEqual([
      [1, "CPR started", "Epinephrine 1 mg · dose 1", 6000, "Shock 1 · 200 J"],
      [2, "Epinephrine 1 mg · dose 2", 5000, "Shock 2 · 300 J"],
      [3, "CPR paused"],
      ["pulse", "ROSC"],
    ]);
  });

  it("puts reported entries in a group of their own", () => {
    expect(describeGroups("-2:00 shock, 0:02 on")).toEqual([
      ["reported", "Shock 1 · 200 J"],
      [1, "CPR started"],
    ]);
  });
});
