import { parseTime } from "../../dev/samples/eventScript";
import {
  selectElapsedMs,
  selectEvents,
  selectReminder,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { HOUR_MS } from "../../src/time/time";
import { relaunchDriver, startDriverSession } from "../support/runtimeDriver";

describe("early dose", () => {
  it.each([
    ["6:29", 0],
    ["7:30", 1],
  ])("by %s has sounded %i reminders", async (time, expectedCount) => {
    const { device, advanceTo } = await startDriverSession("1:00 epinephrine, 3:30 epinephrine");
    await advanceTo(time);
    expect(device.speaker.tones.filter((soundId) => soundId === "reminder")).toHaveLength(
      expectedCount,
    );
  });
});

describe("locked phone, asleep from 1:00 to 6:30", () => {
  let driver;
  beforeEach(async () => {
    driver = await startDriverSession("0:00 on, 1:00 epinephrine");
    driver.device.sleepFor(parseTime("5:30"));
  });

  it("wakes in cycle 4 with 1:30 left and one prompt", () => {
    expect(selectSnapshot(driver.getState()).cycle).toMatchObject({
      number: 4,
      remainingMs: parseTime("1:30"),
      rhythmCheckAtMs: parseTime("6:00"),
    });
  });

  it("wakes with epinephrine due", () => {
    expect(selectReminder(driver.getState(), "epinephrineArrest").state).toBe("due");
  });

  it("sounds the due reminder and replays no missed rhythm check", async () => {
    await driver.advanceTo("6:40");
    expect(driver.device.speaker.tones).toEqual(["reminder"]);
  });
});

describe.each([HOUR_MS, -HOUR_MS])(
  "a wall-clock change of %i ms at 2:00, a shock and a relaunch",
  (shiftMs) => {
    let relaunched;
    beforeEach(async () => {
      const { device, advanceTo, playScript } = await startDriverSession("0:00 on");
      await advanceTo("2:00");
      device.shiftWallClock(shiftMs);
      await playScript("2:00 shock");
      relaunched = await relaunchDriver(device, 20_000);
    });

    it("keeps every event at its time", () => {
      expect(selectEvents(relaunched.getState())).toMatchObject([
        { type: "cpr_start", tMs: 0 },
        { type: "shock", tMs: 120_000 },
      ]);
    });

    it("resumes with the right elapsed time", () => {
      expect(selectElapsedMs(relaunched.getState())).toBe(140_000);
    });
  },
);
