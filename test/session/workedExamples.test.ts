import { parseTime } from "../../dev/samples/eventScript";
import { getNextDoseText } from "../../src/drugs/regimens";
import { getPauses } from "../../src/session/compressionFraction";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { summarizeSession } from "../../src/session/sessionSummary";
import { formatDuration } from "../../src/time/formatTime";
import {
  getPatientAfter,
  getReminderAt,
  getSnapshotAt,
  getTimeline,
} from "../support/sessionBuilders";

/** A row is `[time, cycle, time left, CCF]`. "P" after the cycle number means that the prompt shows. */
function testReadouts(script, rows) {
  describe.each(rows)("at %s", (time, cycleText, timeLeft, ccfPercent) => {
    const snapshot = getSnapshotAt(script, time);
    const { number, rhythmCheckAtMs, isRunning, remainingMs } = snapshot.cycle;

    it(`shows cycle ${cycleText}`, () => {
      expect(rhythmCheckAtMs === null ? `${number}` : `${number} P`).toBe(cycleText);
    });

    it(`shows the countdown as ${timeLeft}`, () => {
      expect(isRunning ? formatDuration(remainingMs) : "stopped").toBe(timeLeft);
    });

    it(`shows CCF ${ccfPercent}`, () => {
      expect(snapshot.ccfPercent).toBe(ccfPercent);
    });
  });
}

describe("refractory VF", () => {
  const rhythmChecks = Array.from({ length: 11 }, (_, index) => {
    const pauseSeconds = 30 + index * 130;
    const findings =
      index <= 7
        ? `0:${pauseSeconds + 4} vf, 0:${pauseSeconds + 8} shock`
        : `0:${pauseSeconds + 4} asystole`;
    return `0:${pauseSeconds} off, ${findings}, 0:${pauseSeconds + 10} on`;
  });
  const epinephrineDoses = [3, 7, 11, 15, 19, 23].map((minute) => `${minute}:00 epinephrine`);
  const script = [
    "0:00 on",
    ...rhythmChecks,
    ...epinephrineDoses,
    "5:10 amiodarone, 9:30 amiodarone, 24:20 off",
  ].join(",");

  testReadouts(script, [
    ["0:40", "1", "2:00", 75],
    ["2:40", "2 P", "2:00", 94],
    ["2:50", "2", "2:00", 88],
    ["6:00", "3", "1:00", 92],
    ["9:30", "5", "1:50", 91],
    ["16:00", "8", "1:50", 92],
    ["25:00", "12 P", "1:20", 90],
  ]);

  it.each([
    ["6:00", "epinephrineArrest", { state: "due" }],
    ["6:00", "amiodaroneArrest", { state: "onHold", holdReasonId: "awaitingShock" }],
    ["9:30", "epinephrineArrest", { state: "waiting", dueAtMs: parseTime("10:00") }],
    ["9:30", "amiodaroneArrest", { state: "maxed" }],
    ["16:00", "epinephrineArrest", { state: "waiting", dueAtMs: parseTime("18:00") }],
    ["25:00", "epinephrineArrest", { state: "waiting", dueAtMs: parseTime("26:00") }],
  ])("at %s has the %s reminder as %j", (time, regimenId, expected) => {
    expect(getReminderAt(script, time, regimenId)).toMatchObject(expected);
  });
});

describe("ROSC and re-arrest", () => {
  const script = `0:00 pea, 0:00 on, 1:00 epinephrine, 2:00 off, 2:05 pea, 2:10 on, 4:10 off,
    4:20 rosc, 10:00 on, 10:30 epinephrine, 12:00 off, 12:10 rosc`;

  testReadouts(script, [
    ["4:10", "3 P", "2:00", 96],
    ["9:59", "3", "stopped", 92],
    ["10:00", "3", "2:00", 92],
    ["30:00", "4", "stopped", 92],
  ]);

  it.each([
    ["4:10", "due"],
    ["9:59", "onHold"],
    ["10:00", "due"],
    ["30:00", "onHold"],
  ])("at %s has epinephrine %s", (time, expected) => {
    expect(getReminderAt(script, time).state).toBe(expected);
  });
});

describe("bradycardia", () => {
  const script = "0:10 pulse, 1:00 atropine, 4:10 atropine, 7:20 atropine";

  testReadouts(script, [["7:20", "1", "stopped", null]]);

  it.each([
    ["3:59", "waiting"],
    ["4:00", "due"],
    ["7:20", "maxed"],
  ])("at %s has atropine %s", (time, expected) => {
    expect(getReminderAt(script, time, "atropineBradycardia").state).toBe(expected);
  });
});

describe("SVT", () => {
  const script = "0:05 pulse, 1:00 adenosine, 3:00 adenosine, 6:00 cardioversion";

  it.each([
    ["2:00", "due"],
    ["3:00", "maxed"],
  ])("at %s has adenosine %s", (time, expected) => {
    expect(getReminderAt(script, time, "adenosineStandard").state).toBe(expected);
  });

  it("keeps the pulse after a synchronized shock", () => {
    expect(getSnapshotAt(script, "6:00").patient.phase).toBe("pulse");
  });
});

describe("VT to VF", () => {
  const script = "0:05 pulse, 1:00 amiodaroneWideComplex, 8:00 vf";

  testReadouts(script, [["8:00", "1", "2:00", null]]);

  it("still offers the 300 mg arrest dose", () => {
    const doseCount = getRegimenDoses(getPatientAfter(script), "amiodaroneArrest").length;
    expect(getNextDoseText("amiodaroneArrest", doseCount)).toBe("300 mg");
  });
});

describe("dismissal", () => {
  const script = "1:00 epinephrine, 4:05 dismiss epinephrine, 6:10 dismiss epinephrine";

  it.each([
    ["4:00", "due"],
    ["5:59", "waiting"],
    ["6:00", "due"],
    ["8:09", "waiting"],
    ["8:10", "due"],
  ])("at %s has epinephrine %s", (time, expected) => {
    expect(getReminderAt(script, time).state).toBe(expected);
  });
});

describe("early shock", () => {
  const script = "0:00 on, 0:40 off, 0:50 on, 1:30 off, 1:35 shock, 1:38 on";

  testReadouts(script, [["1:38", "2", "2:00", 82]]);

  it("next prompts at 3:38", () => {
    expect(getSnapshotAt(script, "3:50").cycle.rhythmCheckAtMs).toBe(parseTime("3:38"));
  });
});

// Times from a defibrillator record annotated by the physicians of Orlob et al.,
// doi:10.1016/j.resuscitation.2021.12.028.
describe("recorded arrest", () => {
  const timeline = getTimeline(`0:26.6 shock, 0:28.5 on, 0:106.1 off, 0:107.9 on, 0:152.9 off,
    0:159.6 on, 0:169.9 off, 0:183 on, 0:205.9 off, 0:229.5 on, 0:269.7 off, 0:271.7 on, 0:318.9 off`);

  it("has five pauses", () => {
    expect(getPauses(timeline, 318_900)).toHaveLength(5);
  });

  it("has CCF 84, two long pauses and a longest of 23.6 s", () => {
    expect(summarizeSession(timeline, 318_900)).toMatchObject({
      ccfPercent: 84,
      longPauseCount: 2,
      longestPause: { durationMs: 23_600 },
    });
  });
});
