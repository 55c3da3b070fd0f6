import { getDueCues } from "../../src/session/sessionCues";
import { getSnapshotAt } from "../support/sessionBuilders";

it.each([
  ["prepares at 0:15 with CPR on", "0:00 on", "1:44.8", "1:45", ["prepare"]],
  ["does not prepare with CPR off", "", "1:44.8", "1:45", []],
  [
    "calls the rhythm check and the minute at 2:00",
    "0:00 on",
    "1:59.8",
    "2:00",
    ["rhythmCheck", "elapsedTime"],
  ],
  ["loses nothing to a late tick", "0:00 on", "1:58", "2:03", ["rhythmCheck", "elapsedTime"]],
  ["repeats nothing on the next tick", "0:00 on", "2:00", "2:00.2", []],
  ["replays nothing after a long gap", "0:00 on", "1:00", "2:30", []],
  ["accepts a pause of exactly 10 s", "0:00 on, 0:20 off", "0:29.8", "0:30", []],
  ["warns once past 10 s", "0:00 on, 0:20 off", "0:30", "0:30.2", ["handsOff"]],
  [
    "sounds a held reminder at re-arrest",
    "0:00 epinephrine, 1:00 rosc, 5:30 on",
    "5:29.8",
    "5:30",
    ["reminder"],
  ],
])("%s", (_name, script, previousTime, currentTime, expected) => {
  const cues = getDueCues(getSnapshotAt(script, previousTime), getSnapshotAt(script, currentTime));
  expect(cues.map((cue) => cue.kind)).toEqual(expected);
});
