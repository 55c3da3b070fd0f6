import { buildRecord } from "../../dev/samples/buildRecord";
import { createSampleRecords } from "../../dev/samples/sampleRecords";
import { createCodeRecord } from "../../src/export/createCodeRecord";
import { tChinese, tEnglish } from "../support/translators";

const RECORD = buildRecord({
  script: "0:00 on, 0:40 off, 0:42 vf, 0:46 shock, 0:52 on, 1:00 epinephrine, 2:00 rosc",
  duration: "3:00",
  outcome: "rosc",
  notes: "To ICU",
});

it("is a complete code record", () => {
  expect(createCodeRecord(RECORD, tEnglish)).toBe(`CodeTempo resuscitation record
VF arrest, ROSC after 2 min
Recording started: 9 Jan 2027 14:30:05 UTC+08:00
Recording ended: 9 Jan 2027 14:33:05 UTC+08:00

SUMMARY
Outcome: ROSC
Duration: 3 min
Cycles: 1
CCF estimate: 90%
Longest pause: 12 s at +00:40
Pauses over 10 s: 1

ARREST 1
Timed from: 14:30:05 · the start of the recording
First rhythm: VF
First CPR: 14:30:05 · 0 s from the start
First shock: 14:30:51 · 46 s from the start
First epinephrine: 14:31:05 · 1 min from the start
End: 14:32:05 · ROSC after 2 min

FINDINGS AND TREATMENT
Rhythm: VF
Shocks: 1 · 200 J
Epinephrine: 1 mg
Advanced airway: None logged
Access: None logged

TARGETS
CPR within 1 min: Met
Shock within 2 min: Met
Witnessed or monitored: Unknown

NOTES
To ICU

TIMELINE
14:30:05 (+00:00) CPR started
14:30:45 (+00:40) CPR paused
14:30:47 (+00:42) VF
14:30:51 (+00:46) Shock 1 · 200 J
14:30:57 (+00:52) CPR started
14:31:05 (+01:00) Epinephrine 1 mg · dose 1 [IV/IO · Cardiac arrest]
14:32:05 (+02:00) ROSC

SIGN-OFF

Recorder: ____________________
Signature: ____________________
Date and time: ____________________

Team leader: ____________________
Signature: ____________________
Date and time: ____________________
`);
});

it("times a shock in a second arrest from that arrest", () => {
  const record = buildRecord({
    script: "0:00 on, 4:00 rosc, 25:00 vf, 25:15 shock",
    duration: "26:00",
  });

  expect(
    createCodeRecord(record, tEnglish).match(/^(ARREST|First rhythm|First shock).*/gm),
  ).toEqual([
    "ARREST 1",
    "First rhythm: Unknown",
    "First shock: None logged",
    "ARREST 2",
    "First rhythm: VF",
    "First shock: 14:55:20 · 15 s from the arrest",
  ]);
});

it("follows the app's language", () => {
  expect(createCodeRecord(RECORD, tChinese)).toContain("開始記錄：2027年1月9日 14:30:05");
});

it.each([
  "TRAINING, not a patient record",
  "Student: Student 3",
  "76/100 · Not passed",
  "Leadership is under 10.",
  "- Has each order read back",
])("includes %j for a Megacode", (expected) => {
  const record = createSampleRecords(0, 0).find(
    ({ session }) => session.studentLabel === "Student 3",
  );
  expect(createCodeRecord(record, tEnglish)).toContain(expected);
});

it.each(["{{label}} {{dose.salineFlush}}", "$t(common.back)", "$& $1 <b>"])(
  "keeps the student label %j as typed",
  (studentLabel) => {
    expect(
      createCodeRecord(buildRecord({ scenarioId: "stableSvt", studentLabel }), tEnglish),
    ).toContain(`Student: ${studentLabel}\n`);
  },
);
