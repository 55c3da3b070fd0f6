import { getActionAt, timeCommands } from "../support/sessionBuilders";

const TREATED_PEA = "0:00 on, 0:05 pea";
const COLD_VF = "0:00 on, 0:01 finding deepHypothermia, 0:05 vf, 0:10 shock";

it.each([
  ["asks for a pulse at the start", "", "0:05", "checkPulse"],
  ["shows a due check in place of that", "", "2:00", "rhythmCheckDue"],
  [
    "asks for the pulse again once it is dismissed",
    "2:05 dismiss rhythmCheck",
    "2:06",
    "checkPulse",
  ],
  ["shows the stop", "0:00 on, 0:10 stop", "5:00", "stopped"],
  ["keeps the rhythms up for the whole pause", "0:00 on, 0:30 off", "9:00", "pickRhythm"],
  ["asks for CPR after a non-shockable check", "0:00 on, 0:30 off, 0:33 pea", "0:34", "resumeCpr"],
  [
    "skips a check answered 29 s ago in this pause",
    "0:00 on, 1:45 off, 1:50 pea",
    "2:19",
    "resumeCpr",
  ],
  [
    "calls that check once the answer is 30 s old",
    "0:00 on, 1:45 off, 1:50 pea",
    "2:20",
    "rhythmCheckDue",
  ],
  ["asks for CPR when a pulse is lost", "0:00 pulse, 0:10 arrest", "0:11", "startCpr"],
  ["asks for a rhythm if none is logged", "0:00 on", "0:05", "firstRhythm"],
  [
    "ends with Continue CPR",
    `${TREATED_PEA}, 0:06 access, 0:07 cause hypoxia, 0:08 airway, 0:09 tube confirmed`,
    "0:10",
    "continueCpr",
  ],
])("%s", (_name, script, time, expected) => {
  expect(getActionAt(script, time).kind).toBe(expected);
});

describe("a shockable rhythm", () => {
  it.each([
    ["with no shock before it", "0:05 vf", true],
    ["30 s after a shock, in a new pause", "0:00 on, 0:05 shock, 0:30 off, 0:35 vf", false],
    ["31 s after a shock, in a new pause", "0:00 on, 0:05 shock, 0:30 off, 0:36 vf", true],
    ["90 s after a shock, with no pause", "0:00 on, 0:05 shock, 1:35 vf", false],
    ["91 s after a shock, with no pause", "0:00 on, 0:05 shock, 1:36 vf", true],
    ["60 s after a shock, with PEA between", "0:00 on, 0:05 shock, 0:20 pea, 1:05 vf", true],
    ["10 s after the previous episode's shock", "0:05 shock, 0:10 rosc, 0:15 vf", true],
    ["10 s after a reported shock", "-0:05 shock, 0:05 vf", true],
    [
      "after two stacked shocks following surgery",
      "0:01 finding cardiacSurgery, 0:05 shock, 0:10 shock, 0:12 vf",
      true,
    ],
    [
      "after three of them",
      "0:01 finding cardiacSurgery, 0:05 shock, 0:10 shock, 0:15 shock, 0:17 vf",
      false,
    ],
    ["followed by asystole", "0:05 vf, 0:10 asystole", false],
    ["followed by a synchronized shock", "0:05 vf, 0:10 cardioversion", true],
    ["followed by a pause 89 s later", "0:00 on, 0:05 vf, 1:34 off", true],
    ["followed by a pause 90 s later", "0:00 on, 0:05 vf, 1:35 off", false],
    ["dismissed under 30 °C", `${COLD_VF}, 2:10 vf, 2:12 dismiss shock`, false],
    [
      "dismissed, and then rewarmed",
      `${COLD_VF}, 2:10 vf, 2:12 dismiss shock, 2:20 withdraw deepHypothermia`,
      true,
    ],
  ])("%s (%s) owes a shock: %s", (_name, script, expected) => {
    expect(getActionAt(script, "3:00").kind === "shock").toBe(expected);
  });

  it.each([
    ["", 200],
    ["0:05 shock 150,", 150],
    ["0:05 shock ?,", null],
    ["0:05 shock 20,", 200],
    ["0:05 shock 400,", 200],
    ["0:05 cardioversion 120,", 200],
    ["-0:05 shock 150,", 200],
  ])("after %j is offered %s J", (script, expected) => {
    expect(getActionAt(`${script} 2:00 vf`, "2:01").energyJoules).toBe(expected);
  });

  it("states the one-shock advice under 30 °C", () => {
    expect(getActionAt(`${COLD_VF}, 2:10 vf`, "2:11")).toMatchObject({
      shockNumber: 2,
      isAdvisedAgainst: true,
    });
  });
});

describe("the hint", () => {
  it.each([
    ["pea", "access"],
    ["pea, access", "causes"],
    ["pea, dismiss access", "causes"],
    ["shock, shock, access", "airway"],
    ["shock, shock, shock, access", "causes"],
    ["pea, access, cause hypoxia excluded", "airway"],
    ["shock, access, airway", "airwayConfirmation"],
    ["pea, finding pregnancy", "pregnancy"],
    ["pea, finding pregnancy, procedure delivery", "access"],
    ["pea, finding cardiacSurgery", "cardiacSurgery"],
    ["pea, finding cardiacSurgery, procedure resternotomy", "access"],
    ["pea, finding localAnestheticToxicity", "localAnestheticToxicity"],
    ["pea, finding localAnestheticToxicity, lipidArrest", "access"],
  ])('after "%s" is %s', (commands, expected) => {
    expect(getActionAt(timeCommands(`on, ${commands}`), "0:30").hintId).toBe(expected);
  });

  it.each([
    ["2:09", "access"],
    ["2:16", "deepHypothermia"],
  ])("at %s, with the temperature dismissed in cycle 1, is %s", (time, expected) => {
    const script = `${COLD_VF}, 0:20 dismiss deepHypothermia, 2:15 dismiss rhythmCheck`;

    expect(getActionAt(script, time).hintId).toBe(expected);
  });
});
