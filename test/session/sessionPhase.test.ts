import { parseEvents } from "../../dev/samples/eventScript";
import { buildTimeline, getPhase, isCprRunning } from "../../src/session/timeline";
import { getTimeline } from "../support/sessionBuilders";

it.each(["on", "vf", "pvt", "pea", "asystole", "shock", "epinephrine", "amiodarone"])(
  "enters arrest on %s",
  (command) => {
    expect(getPhase(getTimeline(`0:10 ${command}`))).toBe("arrest");
  },
);

it.each(["cardioversion", "atropine", "airway"])("infers no pulse from %s", (command) => {
  expect(getPhase(getTimeline(`0:10 ${command}`))).toBe("unknown");
});

it("turns CPR off at ROSC", () => {
  expect(isCprRunning(getTimeline("0:00 on, 1:00 rosc"))).toBe(false);
});

it("ignores a voided event", () => {
  const [cprStart] = parseEvents("0:00 on");
  expect(getPhase(buildTimeline([{ ...cprStart, isVoided: true }]))).toBe("unknown");
});

it("orders simultaneous events by entry", () => {
  expect(getPhase(getTimeline("1:00 vf, 1:00 rosc"))).toBe("pulse");
});
