import { parseTime } from "../../dev/samples/eventScript";
import { EVIDENCE_RULES } from "../../src/megacode/rubric";
import { getTimeline } from "../support/sessionBuilders";

/** The run ends at its last event. Returns `undefined` if the timeline cannot decide. */
function decideItem(itemId, script) {
  const timeline = getTimeline(script);
  return EVIDENCE_RULES[itemId](timeline, timeline.at(-1)?.tMs ?? parseTime("1:00"))?.isPassed;
}

describe.each([
  ["ccfTarget", "0:00 on, 0:60 off, 1:40 rosc", "0:00 on, 0:59 off, 1:40 rosc"],
  ["compressionRate", "0:10 rate 100, 0:20 rate 120", "0:10 rate 110, 0:20 rate 121"],
  ["shortPauses", "0:00 on, 1:00 off, 1:10 on", "0:00 on, 1:00 off, 1:10.1 on"],
  ["rhythmCheckSpacing", "0:10 vf, 0:15 shock, 2:20 pea", "0:10 vf, 0:15 shock, 3:00 pea"],
  [
    "firstShockTime",
    "0:00 pulse, 5:00 on, 5:30 vf, 7:00 shock",
    "0:00 pulse, 5:00 on, 5:30 vf, 7:01 shock",
  ],
  ["firstShockTime", "0:00 pea, 6:00 vf, 6:10 shock", "0:00 pea, 6:00 vf, 9:00 rosc"],
  ["resumesCpr", "0:10 shock, 0:13 on", "0:10 shock, 0:25 on"],
  ["resumesCpr", "0:10 shock, 0:20 on", "0:10 shock, 0:15 rosc"],
  ["noInappropriateShock", "0:00 pea, 2:00 vf, 2:05 shock", "0:00 asystole, 0:30 shock"],
  ["noInappropriateShock", "0:00 pea, 2:00 shock, 2:15 vf", "0:00 pea, 2:00 shock, 2:16 vf"],
  ["firstEpinephrineTime", "0:00 pea, 5:00 epinephrine", "0:00 pea, 5:01 epinephrine"],
  [
    "firstEpinephrineTime",
    "0:05 shock, 2:05 shock, 2:30 epinephrine",
    "0:05 shock, 0:30 epinephrine",
  ],
  [
    "epinephrineInterval",
    "0:00 epinephrine, 3:00 epinephrine",
    "0:00 epinephrine, 2:59 epinephrine",
  ],
  ["epinephrineInterval", "0:00 epinephrine, 5:00 epinephrine", "0:00 epinephrine, 5:01 rosc"],
  [
    "antiarrhythmicAfterShocks",
    "0:05 shock, 2:05 shock, 4:05 shock, 4:30 lidocaine",
    "0:05 shock, 0:30 amiodarone",
  ],
  ["noAntiarrhythmic", "0:00 vf, 1:00 amiodarone, 2:00 pea", "0:00 pea, 1:00 amiodarone"],
])("%s", (itemId, passingScript, failingScript) => {
  it(`passes for "${passingScript}"`, () => {
    expect(decideItem(itemId, passingScript)).toBe(true);
  });

  it(`fails for "${failingScript}"`, () => {
    expect(decideItem(itemId, failingScript)).toBe(false);
  });
});

describe.each([
  ["cardioverts", "cardioversion"],
  ["startsPacing", "pacing"],
  ["givesAtropine", "atropine"],
  ["givesAdenosine", "adenosine"],
])("%s", (itemId, command) => {
  it("passes when logged with a pulse", () => {
    expect(decideItem(itemId, `0:00 pulse, 1:00 ${command}`)).toBe(true);
  });

  it("is not passed when logged only in the arrest", () => {
    expect(decideItem(itemId, `0:00 pulse, 0:30 on, 1:00 ${command}`)).toBeUndefined();
  });
});

it("passes seeksCauses for a ticked cause", () => {
  expect(decideItem("seeksCauses", "0:10 cause hypoxia")).toBe(true);
});

it("fails skipsAtropine for a logged dose", () => {
  expect(decideItem("skipsAtropine", "0:00 pulse, 1:00 atropine")).toBe(false);
});

it("does not count an epinephrine gap that spans a ROSC as late", () => {
  expect(
    decideItem(
      "epinephrineInterval",
      "0:00 epinephrine, 4:00 epinephrine, 5:00 rosc, 15:00 on, 15:30 epinephrine",
    ),
  ).toBe(true);
});

it.each(Object.keys(EVIDENCE_RULES))("leaves %s to the instructor with no evidence", (itemId) => {
  expect(decideItem(itemId, "")).toBeUndefined();
});
