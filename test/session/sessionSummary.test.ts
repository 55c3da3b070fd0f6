import { summarizeSession } from "../../src/session/sessionSummary";
import { getTimeline } from "../support/sessionBuilders";

it.each([
  [
    "times the first shock from the start",
    "0:20 vf, 0:46 shock",
    { episodes: [{ firstShockDelayMs: 46_000 }] },
  ],
  [
    "times it from the arrest after a recorded pulse",
    "0:05 pulse, 5:00 vf, 5:20 shock",
    { episodes: [{ firstShockDelayMs: 20_000 }] },
  ],
  ["takes the first rhythm from the arrest", "0:05 pulse, 5:00 vf", { firstRhythm: "vf" }],
  [
    "counts cardioversions apart",
    "1:00 cardioversion, 2:00 shock, 4:00 shock",
    { patient: { cardioversions: [{ tMs: 60_000 }] } },
  ],
  ["gives no ROSC without an arrest", "0:05 pulse", { episodes: [] }],
  [
    "lists each ROSC",
    "0:00 on, 1:00 rosc, 2:00 on, 3:00 rosc",
    { episodes: [{ end: { tMs: 60_000 } }, { end: { tMs: 180_000 } }] },
  ],
  [
    "does not take an infusion for the first epinephrine",
    "0:05 pulse, 1:00 epinephrineBradycardia, 2:00 on",
    { episodes: [{ firstEpinephrineDelayMs: null }] },
  ],
  [
    "has no CPR figures without CPR",
    "",
    { ccfPercent: null, cycleCount: null, longestPause: null, longPauseCount: null },
  ],
])("%s", (_name, script, expected) => {
  expect(summarizeSession(getTimeline(script), 600_000)).toMatchObject(expected);
});
