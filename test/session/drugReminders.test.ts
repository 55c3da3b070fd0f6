import { getSnapshotAt } from "../support/sessionBuilders";

it.each([
  ["amiodarone is on hold in asystole", "0:10 amiodarone, 1:00 asystole", "onHold"],
  ["amiodarone returns with VF", "0:10 amiodarone, 1:00 asystole, 3:00 vf", "due"],
  ["a dismissal of amiodarone holds", "0:10 amiodarone, 3:20 dismiss amiodarone", "dismissed"],
  ["a new dose ends a dismissal", "0:10 atropine, 3:20 dismiss atropine, 4:00 atropine", "due"],
  ["a dismissal before the due time has no effect", "0:10 atropine, 1:00 dismiss atropine", "due"],
  ["atropine fires with no pulse recorded", "0:10 atropine", "due"],
  ["an arrest cancels atropine", "0:10 atropine, 1:00 on", "canceled"],
  ["ROSC does not revive canceled atropine", "0:10 atropine, 1:00 on, 2:00 rosc", "canceled"],
])("%s", (_name, script, expected) => {
  expect(getSnapshotAt(script, "20:00").reminders[0].state).toBe(expected);
});

it("gives an infusion no reminder", () => {
  expect(getSnapshotAt("0:10 dopamineBradycardia", "20:00").reminders).toEqual([]);
});
