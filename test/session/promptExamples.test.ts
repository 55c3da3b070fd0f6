import { findOwedShock } from "../../src/session/shocks";
import {
  createShockCycles,
  getActionAt,
  getDueDosesAt,
  getPatientAfter,
  getReminderAt,
  getSnapshotAt,
} from "../support/sessionBuilders";

describe("VF left unshocked while epinephrine falls due", () => {
  const script = "0:00 on, 1:00 epinephrine, 3:50 off, 3:53 vf, 3:55 on";

  it("shows the shock", () => {
    expect(getActionAt(script, "4:30").kind).toBe("shock");
  });

  it("shows the epinephrine", () => {
    expect(getDueDosesAt(script, "4:30")).toEqual(["Epinephrine 1 mg"]);
  });
});

describe("a long pause while epinephrine falls due", () => {
  const script = "0:00 on, 1:00 epinephrine, 3:55 off";

  it("shows the five rhythms", () => {
    expect(getActionAt(script, "4:40").kind).toBe("pickRhythm");
  });

  it("shows the epinephrine", () => {
    expect(getDueDosesAt(script, "4:40")).toEqual(["Epinephrine 1 mg"]);
  });

  it("counts 45 s hands off", () => {
    expect(getSnapshotAt(script, "4:40").handsOffMs).toBe(45_000);
  });
});

describe("a shock at 0:24 with no rhythm logged before it", () => {
  const script = "0:00 on, 0:20 off, 0:24 shock, 0:26 on";

  it("owes no shock for VF logged late", () => {
    expect(findOwedShock(getPatientAfter(`${script}, 0:42 vf`))).toBeNull();
  });

  it("shows the five rhythms at the next pause", () => {
    expect(getActionAt(`${script}, 0:42 vf, 2:26 off`, "2:26").kind).toBe("pickRhythm");
  });

  it("owes shock 2 for VF in a new pause", () => {
    expect(getActionAt(`${script}, 1:20 off, 1:22 vf`, "1:22").shockNumber).toBe(2);
  });
});

it("owes shock 1 for VF after an unsynchronized shock with a pulse", () => {
  expect(getActionAt("0:05 pulse, 1:00 shock, 1:10 vf", "1:10").shockNumber).toBe(1);
});

describe("a second arrest after three shocks", () => {
  const script = `0:00 on, ${createShockCycles("0:30", "2:37", "4:44")}, 3:00 epinephrine, 5:11 rosc,
    15:00 on, 15:10 epinephrine, 15:30 vf`;

  it("calls for no amiodarone before its rhythm is known", () => {
    expect(getDueDosesAt(script, "15:20")).toEqual([]);
  });

  it("asks for the rhythm", () => {
    expect(getActionAt(script, "15:20").kind).toBe("firstRhythm");
  });

  it("owes shock 4 for VF", () => {
    expect(getActionAt(script, "15:30").shockNumber).toBe(4);
  });

  it("then calls for amiodarone", () => {
    expect(getDueDosesAt(script, "15:30")).toEqual(["Amiodarone 300 mg"]);
  });
});

it.each([
  ["8:10", "onHold"],
  ["9:02", "onHold"],
  ["9:03", "due"],
])("at %s, with shock 5 at 9:03, has the second amiodarone dose %s", (time, expected) => {
  const script = `0:00 on, ${createShockCycles("0:30", "2:37", "4:44", "6:51", "8:58")},
    3:00 epinephrine, 5:10 amiodarone, 7:00 epinephrine`;

  expect(getReminderAt(script, time, "amiodaroneArrest").state).toBe(expected);
});

it("offers lidocaine, and no amiodarone, after torsades", () => {
  const script = `0:00 on, 0:10 torsades, 1:00 magnesium, 3:00 epinephrine,
    ${createShockCycles("0:30", "2:37", "4:44")}`;

  expect(getDueDosesAt(script, "5:00")).toEqual(["Lidocaine 1–1.5 mg/kg"]);
});

it.each([
  [
    "adenosine has revealed flutter",
    "0:00 pulse, 0:05 svt, 1:00 adenosine, 1:20 afOrFlutter",
    "2:00",
  ],
  [
    "metoprolol and diltiazem were both given",
    "0:00 pulse, 0:05 atrialFibrillation, 1:00 metoprolol, 5:00 diltiazem",
    "40:00",
  ],
  ["ROSC follows shock 2", `0:00 on, ${createShockCycles("0:30", "2:37")}, 3:00 rosc`, "3:00"],
])("has nothing due once %s", (_name, script, time) => {
  expect(getDueDosesAt(script, time)).toEqual([]);
});

describe("a shock whose energy is corrected 45 s later", () => {
  const script = `0:00 on, ${createShockCycles("0:30")}, 1:20 replace 3 shock 150`;

  it("stays one shock, at its time", () => {
    expect(getPatientAfter(script).defibrillations).toMatchObject([
      { tMs: 35_000, payload: { energyJoules: 150 } },
    ]);
  });

  it.each(["0:36", "1:19", "1:20"])("is not owed again at %s", (time) => {
    expect(findOwedShock(getSnapshotAt(script, time).patient)).toBeNull();
  });
});

it("makes a dose that is moved from after ROSC into the arrest an ordinary arrest dose", () => {
  const script = "0:00 on, 0:10 asystole, 4:52 rosc, 5:00 epinephrine, 5:10 move 3 4:00";

  expect(getPatientAfter(script)).toMatchObject({ phase: "pulse", doses: [{ isInArrest: true }] });
});

describe("three reported AED shocks", () => {
  const script = "? shock ?, ? shock ?, ? shock ?, 0:00 on";

  it("count as three", () => {
    expect(getPatientAfter(script).defibrillations).toHaveLength(3);
  });

  it("leave the rhythm to be checked", () => {
    expect(getActionAt(script, "0:10").kind).toBe("firstRhythm");
  });

  it("call for epinephrine and no amiodarone", () => {
    expect(getDueDosesAt(script, "0:10")).toEqual(["Epinephrine 1 mg"]);
  });
});
