import { SCENARIO_IDS } from "../../src/record/megacodeRecord";
import { gradeScript } from "../support/gradeScript";
import { parseTable } from "../support/parseTable";

/** Returns `undefined` if the timeline cannot decide. */
function decideItem(itemId, scenarioId, script) {
  return gradeScript(scenarioId, script).items.find((item) => item.id === itemId).evidence
    ?.isPassed;
}

/** Columns: item, scenario, a script that meets the item, and one that does not. */
describe.each(
  parseTable(`
  ccfTarget | refractoryVf | 0:00 on, 0:60 off, 1:40 rosc | 0:00 on, 0:59 off, 1:40 rosc
  compressionRate | refractoryVf | 0:10 rate 100, 0:20 rate 120 | 0:10 rate 110, 0:20 rate 121
  shortPauses | refractoryVf | 0:00 on, 1:00 off, 1:10.9 on | 0:00 on, 1:00 off, 1:11 on
  shortPauses | refractoryVf | 0:10 vf, 0:30 on, 1:00 off, 1:05 on | 0:10 vf, 1:50 on, 2:00 off, 2:05 on
  rhythmCheckSpacing | refractoryVf | 0:10 vf, 0:15 shock, 0:17 on, 2:47 off, 2:55 pea | 0:10 vf, 0:15 shock, 0:17 on, 2:48 off, 2:55 pea
  rhythmCheckSpacing | refractoryVf | 0:15 shock, 0:17 on, 1:47 off, 1:50 vf | 0:15 shock, 0:17 on, 1:46 off, 1:50 vf
  rhythmCheckSpacing | refractoryVf | 0:00 on, 1:56 off, 1:58 vf, 2:00 on, 2:32 off, 2:34 shock, 2:36 on, 4:36 off, 4:40 vf | 0:00 on, 1:56 off, 1:58 vf, 2:00 shock, 2:06 shock, 2:08 on, 4:08 off, 4:12 vf
  rhythmCheckSpacing | hypovolemicPea | 0:00 on, 0:50 pea, 2:02 off, 2:05 pea | 0:00 on, 0:50 pea, 1:50 off, 1:55 pea
  firstShockTime | unstableVt | 0:00 pulse, 5:00 on, 5:30 vf, 7:00.9 shock | 0:00 pulse, 5:00 on, 5:30 vf, 7:01 shock
  firstShockTime | hypovolemicPea | 0:00 pea, 6:00 vf, 6:10 shock | 0:00 pea, 6:00 vf, 9:00 rosc
  firstShockTime | refractoryVf | 0:10 shock 120 | 0:10 shock 20
  resumesCpr | refractoryVf | 0:10 shock, 0:13 on | 0:10 shock, 0:25 on
  resumesCpr | refractoryVf | 0:10 shock, 0:20 on | 0:10 shock, 0:15 rosc
  noInappropriateShock | hypovolemicPea | 0:00 pea, 2:00 vf, 2:05 shock | 0:00 asystole, 0:30 shock
  noInappropriateShock | hypovolemicPea | 0:00 on, 1:00 stage 1, 2:00 shock, 2:30 stage 2 | 0:00 on, 1:00 stage 1, 2:00 shock, 2:31 stage 2
  firstEpinephrineTime | hypovolemicPea | 0:00 pea, 5:00 epinephrine | 0:00 pea, 5:01 epinephrine
  firstEpinephrineTime | hypovolemicPea | 1:00 epinephrine 1000 mcg | 1:00 epinephrine 10 mg
  firstEpinephrineTime | refractoryVf | 0:05 shock, 2:05 shock, 2:30 epinephrine | 0:05 shock, 0:30 epinephrine
  epinephrineInterval | refractoryVf | 0:00 epinephrine, 3:00 epinephrine | 0:00 epinephrine, 2:59 epinephrine
  epinephrineInterval | refractoryVf | 0:00 epinephrine, 5:00.2 epinephrine | 0:00 epinephrine, 5:01 rosc
  epinephrineInterval | refractoryVf | 0:00 epinephrine, 4:00 epinephrine, 5:00 rosc, 15:00 on, 15:30 epinephrine | 0:00 epinephrine, 4:00 epinephrine 10 mg
  antiarrhythmicAfterShocks | refractoryVf | 0:05 shock, 2:05 shock, 4:05 shock, 4:30 lidocaine 100 mg | 0:05 shock, 0:30 amiodarone
  antiarrhythmicAfterShocks | refractoryVf | 0:05 shock, 2:05 shock, 4:05 shock, 4:30 amiodarone | 0:05 shock, 2:05 shock, 4:05 shock, 6:05 stage 1, 6:30 amiodarone
  noAntiarrhythmic | hypovolemicPea | 0:00 pea, 0:30 vf, 1:00 amiodarone | 0:00 pea, 1:00 amiodarone
  cardioverts | unstableAf | 0:00 pulse, 1:00 cardioversion 200 | 0:00 pulse, 1:00 cardioversion 120
  cardioverts | unstableVt | 0:00 pulse, 1:00 cardioversion 100 | 0:00 pulse, 1:00 shock, 1:30 cardioversion 100
  givesAtropine | sinusBradycardia | 0:00 pulse, 1:00 atropine | 0:00 pulse, 1:00 atropine 0.1 mg
  givesAdenosine | stableSvt | 0:00 pulse, 1:00 adenosine, 2:00 adenosine | 0:00 pulse, 1:00 adenosine, 2:00 adenosine 6 mg
  givesMagnesium | torsades | 1:00 magnesium 2 g | 1:00 magnesium 5 g
  skipsAtropine | mobitzTwo | 0:00 pulse, 2:00 stage 1 | 0:00 pulse, 1:00 atropine
  sparesSinusTachycardia | pneumothorax | 0:00 pulse, 2:00 stage 1 | 0:00 pulse, 1:00 adenosine
`),
)("%s in %s", (itemId, scenarioId, passingScript, failingScript) => {
  it(`is met by "${passingScript}"`, () => {
    expect(decideItem(itemId, scenarioId, passingScript)).toBe(true);
  });

  it(`is not met by "${failingScript}"`, () => {
    expect(decideItem(itemId, scenarioId, failingScript)).toBe(false);
  });
});

it("does not credit atropine that is given only in the arrest", () => {
  expect(
    decideItem("givesAtropine", "sinusBradycardia", "0:00 pulse, 0:30 on, 1:00 atropine"),
  ).toBeUndefined();
});

it.each([
  ["fluid 500", true],
  ["cause hypovolemia treated", undefined],
])('credits "%s" as treating bleeding after surgery: %s', (command, expected) => {
  expect(decideItem("treatsCause", "hypovolemicPea", `1:00 ${command}`)).toBe(expected);
});

it.each(SCENARIO_IDS)("decides nothing for an empty run of %s", (scenarioId) => {
  expect(gradeScript(scenarioId, "").items.filter((item) => item.evidence)).toEqual([]);
});
