import { buildRecord } from "../../dev/samples/buildRecord";
import { reviewRecord } from "../../src/review/sessionReview";
import { parseTable } from "../support/parseTable";

function judgeScript(script, details = {}) {
  return reviewRecord(buildRecord({ script, duration: "30:00", outcome: "rosc", details })).targets;
}

it.each(
  parseTable(`
  cpr | 1:00 on | met
  cpr | 1:00.9 on | met
  cpr | 0:05 vf, 1:35 on | missed
  cpr | -4:00 arrest, 0:02 on | unknown
  cpr | 0:05 vf, 0:20 shock, 0:40 rosc |
  shock | 0:00 on, 0:10 vf, 2:00 shock | met
  shock | 0:00 on, 0:10 vf, 2:01 shock | missed
  shock | 0:00 on, 0:10 vf | missed
  shock | -4:00 arrest, ? shock, 0:02 on | unknown
  shock | 0:00 on | unknown
  shock | 0:00 on, 0:10 pea, 9:00 vf, 9:10 shock |
  shock | 0:00 pulse, 9:00 vf, 10:00 shock | met
  epinephrine | 0:00 on, 0:10 pea, 5:00 epinephrine | met
  epinephrine | 0:00 on, 0:10 asystole, 5:01 epinephrine | missed
  epinephrine | -9:00 arrest, 0:00 on, 0:10 pea | unknown
  epinephrine | 0:00 on, 0:10 pea, 2:00 rosc |
  epinephrine | 0:00 on, 0:10 vf, 6:00 epinephrine |
  tube | 0:00 on |
  tube | 0:00 on, 1:00 airway | unknown
  tube | 0:00 on, 1:00 airway, 1:10 tube | missed
  tube | 0:00 on, 1:00 airway, 1:10 tube, 2:00 tube confirmed | met
`),
)('%s after "%s" is "%s"', (targetId, script, expected) => {
  expect(judgeScript(script)[targetId] ?? "").toBe(expected);
});

it.each([
  [{ isWitnessed: false, isMonitored: true }, "met"],
  [{ isWitnessed: false, isMonitored: false }, "missed"],
  [{ isWitnessed: false }, "unknown"],
])("the witness target with %j is %s", (details, expected) => {
  expect(judgeScript("0:00 on", details).witnessed).toBe(expected);
});

it("has no target without an arrest", () => {
  expect(judgeScript("0:00 pulse")).toEqual({});
});
