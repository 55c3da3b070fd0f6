import { parseTime } from "../../dev/samples/eventScript";
import { getSnapshotAt } from "../support/sessionBuilders";

it.each([
  ["a first CPR at 0:30 leaves the countdown running", "0:30 on", "0:30", 1, "1:30"],
  ["a later first CPR restarts it and adds nothing", "1:30 on", "1:30", 1, "2:00"],
  ["a shock after 59 s adds nothing", "0:00 on, 0:59 shock", "0:59", 1, "2:00"],
  ["a shock after 60 s adds one", "0:00 on, 1:00 shock", "1:00", 2, "2:00"],
  [
    "CPR 30 s after a rhythm restarts it",
    "0:00 on, 0:09 off, 0:10 pea, 0:40 on",
    "0:40",
    1,
    "2:00",
  ],
  ["CPR 31 s after a rhythm does not", "0:00 on, 0:09 off, 0:10 pea, 0:41 on", "0:41", 1, "1:19"],
  [
    "only the first CPR after a rhythm restarts it",
    "0:10 pea, 0:12 on, 0:20 off, 0:22 on",
    "0:22",
    1,
    "1:50",
  ],
  ["an advanced airway changes nothing", "0:00 on, 1:00 airway", "2:10", 2, "1:50"],
])("%s", (_name, script, time, expectedNumber, expectedRemaining) => {
  expect(getSnapshotAt(script, time).cycle).toMatchObject({
    number: expectedNumber,
    remainingMs: parseTime(expectedRemaining),
  });
});

it.each(["pea", "shock", "rosc", "dismiss rhythmCheck"])("clears the prompt on %s", (command) => {
  expect(getSnapshotAt(`0:00 on, 2:05 ${command}`, "2:06").cycle.rhythmCheckAtMs).toBeNull();
});

it("keeps the prompt during a pause with no rhythm", () => {
  expect(getSnapshotAt("0:00 on, 2:05 off", "2:06").cycle.rhythmCheckAtMs).toBe(120_000);
});
