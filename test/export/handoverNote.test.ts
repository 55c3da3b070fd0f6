import { buildRecord } from "../../dev/samples/buildRecord";
import { createSampleRecords } from "../../dev/samples/sampleRecords";
import { createHandoverNote } from "../../src/export/createHandoverNote";
import { tChinese, tEnglish } from "../support/translators";

const RECORD = buildRecord({
  script: "0:00 on, 0:40 off, 0:42 vf, 0:46 shock, 0:52 on, 1:00 epinephrine, 2:00 rosc",
  duration: "3:00",
  outcome: "rosc",
  notes: "To ICU",
});

it("reads as a handover note", () => {
  expect(createHandoverNote(RECORD, tEnglish)).toBe(`CodeTempo resuscitation record
Kind: Live session
Started: 9 Jan 2027 14:30:05 UTC+08:00
Ended: 9 Jan 2027 14:33:05 UTC+08:00

SUMMARY
Outcome: ROSC
Duration: 03:00
First rhythm: VF
Time of ROSC (elapsed): 02:00
Efforts stopped (elapsed): —
Cycles: 1
Shocks: 1
Cardioversions: 0
Drugs: Epinephrine 1 mg
CCF estimate: 90%
Arrest timed from (elapsed): 00:00
Time to first shock: 0:46
Time to first epinephrine: 1:00
Longest pause: 12 s at 00:40
Pauses over 10 s: 1
Setting: —

NOTES
To ICU

TIMELINE
14:30:05 (+00:00) CPR started
14:30:45 (+00:40) CPR paused
14:30:47 (+00:42) VF
14:30:51 (+00:46) Shock 200 J
14:30:57 (+00:52) CPR started
14:31:05 (+01:00) Epinephrine 1 mg [IV/IO · Cardiac arrest]
14:32:05 (+02:00) ROSC
`);
});

it("follows the app's language", () => {
  expect(createHandoverNote(RECORD, tChinese)).toContain("開始：2027年1月9日 14:30:05");
});

it.each([
  "TRAINING, not a patient record",
  "Student: Student 3",
  "77/100 · Not passed",
  "Leadership is under 10.",
  "- Has each order read back",
])("includes %j for a Megacode", (expected) => {
  const record = createSampleRecords(0, 0).find(
    ({ session }) => session.studentLabel === "Student 3",
  );
  expect(createHandoverNote(record, tEnglish)).toContain(expected);
});

it.each(["{{label}} {{dose.salineFlush}}", "$t(common.back)", "$& $1 <b>"])(
  "keeps the student label %j as typed",
  (studentLabel) => {
    expect(
      createHandoverNote(buildRecord({ scenarioId: "stableSvt", studentLabel }), tEnglish),
    ).toContain(`Student: ${studentLabel}\n`);
  },
);
