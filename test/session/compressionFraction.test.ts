import { getSnapshotAt } from "../support/sessionBuilders";

it.each([
  ["has no value before the first CPR", "0:10 vf", null],
  ["is 100 at the instant that CPR starts", "2:00 on", 100],
  ["starts at the first CPR", "1:00 on, 1:30 off", 50],
  ["counts a re-arrest before CPR as time without compressions", "0:00 on, 0:30 rosc, 1:50 vf", 75],
])("CCF %s", (_name, script, expected) => {
  expect(getSnapshotAt(script, "2:00").ccfPercent).toBe(expected);
});

it.each([
  ["does not run before the first CPR", "0:10 vf", null],
  ["runs from the pause", "0:00 on, 1:48 off, 1:52 vf", 12_000],
  ["stops at ROSC", "0:00 on, 1:48 off, 1:52 rosc", null],
  ["does not start at a re-arrest", "0:00 on, 0:30 rosc, 1:55 vf", null],
])("hands-off time %s", (_name, script, expected) => {
  expect(getSnapshotAt(script, "2:00").handsOffMs).toBe(expected);
});
