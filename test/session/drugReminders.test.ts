import { describeDueDose } from "../../src/format/describeDose";
import {
  getDueDosesAt,
  getReminderAt,
  getSnapshotAt,
  timeCommands,
} from "../support/sessionBuilders";
import { tEnglish } from "../support/translators";

it.each([
  ["amiodarone is on hold in asystole", "0:10 amiodarone, 1:00 asystole", "onHold"],
  ["amiodarone returns with VF", "0:10 amiodarone, 1:00 asystole, 3:00 vf", "due"],
  ["a dismissal of amiodarone holds", "0:10 amiodarone, 3:20 dismiss amiodarone", "dismissed"],
  ["a new dose ends a dismissal", "0:10 atropine, 3:20 dismiss atropine, 4:00 atropine", "due"],
  ["a dismissal before the due time has no effect", "0:10 atropine, 1:00 dismiss atropine", "due"],
  ["atropine fires with no pulse recorded", "0:10 atropine", "due"],
  ["an arrest cancels atropine", "0:10 atropine, 1:00 on", "canceled"],
  ["ROSC does not revive canceled atropine", "0:10 atropine, 1:00 on, 2:00 rosc", "canceled"],
  [
    "amiodarone waits for a later episode's rhythm",
    "0:10 amiodarone, 1:00 rosc, 2:00 on",
    "onHold",
  ],
  ["amiodarone returns when that is shockable", "0:10 amiodarone, 1:00 rosc, 2:00 vf", "due"],
  ["a stop holds epinephrine", "0:10 epinephrine, 1:00 stop", "onHold"],
  ["Converted ends adenosine", "0:10 adenosine, 0:30 converted", "canceled"],
  ["Improved ends atropine", "0:10 atropine, 0:30 improved", "canceled"],
  ["Rate controlled ends metoprolol", "0:10 metoprolol, 0:30 rateControlled", "canceled"],
  ["a cardioversion ends adenosine", "0:10 adenosine, 0:30 cardioversion", "canceled"],
  ["pacing capture ends atropine", "0:10 atropine, 0:30 pacing 70 80 mechanical", "canceled"],
  ["pacing without capture does not", "0:10 atropine, 0:30 pacing 70 80 none", "due"],
  ["Improved does not end naloxone", "0:10 naloxoneOverdose, 0:30 improved", "due"],
  ["a dose after Improved starts again", "0:10 atropine, 0:30 improved, 5:00 atropine", "due"],
])("%s", (_name, script, expected) => {
  expect(
    getSnapshotAt(script, "20:00").reminders.find(({ doseCount }) => doseCount > 0).state,
  ).toBe(expected);
});

it("gives an infusion no reminder", () => {
  expect(getSnapshotAt("0:10 dopamineBradycardia", "20:00").reminders).toEqual([]);
});

it.each([
  ["pea", ["Epinephrine 1 mg"]],
  ["vf, shock", []],
  ["shock, shock", ["Epinephrine 1 mg"]],
  ["shock, shock, epinephrine, shock", ["Amiodarone 300 mg"]],
  ["shock, shock, epinephrine, shock, asystole", []],
  ["finding longQt, shock, shock, epinephrine, shock", ["Lidocaine 1–1.5 mg/kg"]],
  ["torsades", ["Magnesium sulfate 1–2 g"]],
  ["pea, finding deepHypothermia", []],
])('after "%s" the first doses due are %j', (commands, expected) => {
  expect(getDueDosesAt(timeCommands(commands), "0:30")).toEqual(expected);
});

it.each([
  ["2:19", "waiting"],
  ["2:20", "due"],
])("has a first dose dismissed at 0:20 at %s %s", (time, expected) => {
  expect(getReminderAt("0:10 pea, 0:20 dismiss epinephrine", time).state).toBe(expected);
});

it("keeps a due dose in front of one whose hold ends later", () => {
  const script =
    "0:01 shock, 0:02 shock, 0:03 shock, 0:10 amiodarone, 0:20 shock, 1:00 epinephrine, 4:05 shock";

  expect(getDueDosesAt(script, "4:06")).toEqual(["Epinephrine 1 mg", "Amiodarone 150 mg"]);
});

it.each([
  ["0:10 atropine", "If still compromised: 1 mg"],
  ["0:10 atropine 1000 mcg", "If still compromised: 1 mg"],
  ["0:10 atropine 0.5 mg", "If still compromised: 1 mg · last dose 0.5 mg"],
])('after "%s" the reminder reads "%s"', (script, expected) => {
  expect(describeDueDose(getReminderAt(script, "4:00", "atropineBradycardia"), tEnglish)).toBe(
    expected,
  );
});
