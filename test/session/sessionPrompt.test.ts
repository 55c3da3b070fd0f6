import { getSessionPrompt } from "../../src/session/sessionPrompt";
import { getSnapshotAt, getTimeline } from "../support/sessionBuilders";

const THREE_SHOCKS = "0:00 on, 0:05 vf, 0:10 shock, 0:20 shock, 0:25 epinephrine, 0:30 shock";

it.each([
  ["asks for a pulse at the start", "", "0:05", { kind: "checkPulse" }],
  ["offers Assessment with a pulse", "0:02 pulse", "0:05", { kind: "assessPatient" }],
  [
    "offers post-ROSC care after ROSC",
    "0:00 epinephrine, 1:00 rosc",
    "5:00",
    { kind: "postRoscCare" },
  ],
  [
    "counts the other due reminders",
    "0:00 amiodarone, 0:10 epinephrine",
    "3:10",
    { regimenId: "epinephrineArrest", otherDueCount: 1 },
  ],
  [
    "holds a reminder during a new pause",
    "0:00 on, 0:01 epinephrine, 3:00 off",
    "3:14",
    { kind: "pickRhythm" },
  ],
  [
    "shows a reminder 15 s into a pause",
    "0:00 on, 0:01 epinephrine, 3:00 off",
    "3:15",
    { kind: "reminder" },
  ],
  [
    "holds a reminder for a new VF",
    "0:00 on, 0:01 epinephrine, 3:00 vf",
    "3:14",
    { kind: "shock" },
  ],
  ["offers 200 J first", "0:05 vf", "0:06", { kind: "shock", energyJoules: 200, shockNumber: 1 }],
  [
    "repeats the last defibrillation energy",
    "0:05 shock 150, 2:00 pvt",
    "2:01",
    { energyJoules: 150, shockNumber: 2 },
  ],
  [
    "ignores a cardioversion's energy",
    "0:05 cardioversion 100, 0:10 vf",
    "0:11",
    { energyJoules: 200, shockNumber: 1 },
  ],
  ["accepts a shock 15 s before its rhythm", "0:05 shock, 0:20 vf", "0:21", { kind: "startCpr" }],
  [
    "asks for CPR after a non-shockable check",
    "0:00 on, 0:30 off, 0:33 pea",
    "0:34",
    { kind: "startCpr" },
  ],
  ["asks for CPR in a pause of 15 s", "0:00 on, 0:30 off", "0:45", { kind: "startCpr" }],
  [
    "offers epinephrine in PEA",
    "0:00 on, 0:10 pea",
    "0:11",
    { kind: "dose", regimenId: "epinephrineArrest" },
  ],
  [
    "offers no epinephrine after one shock",
    "0:00 on, 0:05 vf, 0:10 shock",
    "0:11",
    { kind: "considerAirway" },
  ],
  [
    "offers epinephrine after two shocks",
    "0:00 on, 0:10 shock, 0:20 shock",
    "0:21",
    { regimenId: "epinephrineArrest" },
  ],
  [
    "offers amiodarone after three shocks",
    THREE_SHOCKS,
    "0:31",
    { kind: "dose", regimenId: "amiodaroneArrest" },
  ],
  [
    "offers no antiarrhythmic in asystole",
    `${THREE_SHOCKS}, 0:40 asystole`,
    "0:41",
    { kind: "considerAirway" },
  ],
  [
    "offers no second dose after four shocks",
    `${THREE_SHOCKS}, 0:35 amiodarone, 0:40 shock`,
    "0:41",
    { kind: "considerAirway" },
  ],
  [
    "stays with lidocaine after five shocks",
    `${THREE_SHOCKS}, 0:35 lidocaine, 0:40 shock, 0:50 shock`,
    "0:51",
    { regimenId: "lidocaineArrest" },
  ],
  ["asks for a rhythm if none is logged", "0:00 on", "0:05", { kind: "checkRhythm" }],
  [
    "asks for a rhythm after a re-arrest",
    "0:00 vf, 1:00 rosc, 2:00 on",
    "2:05",
    { kind: "checkRhythm" },
  ],
  [
    "falls back to reversible causes",
    "0:00 on, 0:05 pea, 0:10 epinephrine, 0:20 airway",
    "0:25",
    { kind: "reviewCauses" },
  ],
])("%s", (_name, script, time, expected) => {
  expect(getSessionPrompt(getTimeline(script, time), getSnapshotAt(script, time))).toMatchObject(
    expected,
  );
});
