import { act, screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../src/time/time";
import {
  advanceMs,
  advanceTime,
  getSelectedSegment,
  launchIntoSession,
  pressControl,
  pressControls,
  relaunchApp,
  selectSegment,
  startLiveSession,
} from "../support/screenDriver";

describe("two minutes of ticks", () => {
  const SCRIPT = "0:00 on, 0:05 pea, 0:10 epinephrine, 0:15 airway";
  const BUTTON_NAMES = [
    "Rhythm",
    "Shock",
    "Epinephrine",
    "Drug",
    "Airway",
    "Causes",
    "Note",
    "Pause CPR",
    "Undo",
    "End",
  ];

  it("render no event button again", async () => {
    await launchIntoSession(SCRIPT, "0:20");
    // A render gives the host element a new props object.
    const getProps = (name) => screen.getByRole("button", { name }).props;
    const initialProps = BUTTON_NAMES.map(getProps);
    await advanceTime("2:00");
    expect(BUTTON_NAMES.filter((name, index) => getProps(name) !== initialProps[index])).toEqual(
      [],
    );
  });

  it("write nothing to storage", async () => {
    const { services } = await launchIntoSession(SCRIPT, "0:20");
    services.keyValueStore.setItem.mockClear();
    await advanceTime("2:00");
    expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
  });
});

it("logs one dose for two taps on Epinephrine in 0.4 s", async () => {
  const device = await startLiveSession();
  await pressControl("Epinephrine");
  await advanceMs(400);
  await pressControl("Epinephrine");
  expect(device.getStoredEvents()).toHaveLength(1);
});

it("asks before the same dose again within 10 s", async () => {
  await startLiveSession();

  await pressControls("Epinephrine", "Epinephrine");

  expect(screen.getByText("The same dose was logged less than 10 s ago.")).toBeOnTheScreen();
});

it("leaves CPR on after two taps on Resume CPR 0.4 s apart", async () => {
  const device = await launchIntoSession("0:00 on, 0:30 off", "0:35");

  await pressControl(/^Resume CPR/);
  await advanceMs(400);
  await pressControl("Pause CPR");

  expect(device.getStoredEvents().at(-1).type).toBe("cpr_start");
});

it.each([
  [100, 1],
  [600, 2],
])("after a tap %i ms after a reminder appears, holds %i doses", async (delayMs, expected) => {
  const device = await launchIntoSession("0:10 epinephrine", "3:09");

  await advanceMs(1000 + delayMs);
  await pressControl("Log dose");

  expect(device.getStoredEvents()).toHaveLength(expected);
});

it("stays muted across a relaunch", async () => {
  const device = await launchIntoSession("0:00 on", "0:10");
  await pressControl(/metronome$/, "switch");

  await relaunchApp(device);

  expect(device.speaker.track).toMatchObject({ clickRateBpm: null });
});

it("logs a rhythm check at one tap per fact", async () => {
  const device = await launchIntoSession("0:00 on", "2:00");
  await pressControls("Pause CPR", "VF", "Log 200 J", /^Resume CPR\s\d/);
  expect(device.getStoredEvents().map((event) => event.type)).toEqual([
    "cpr_start",
    "cpr_stop",
    "rhythm",
    "shock",
    "cpr_start",
  ]);
});

it("returns to the Live Session at the right time after a relaunch", async () => {
  await relaunchApp(await launchIntoSession("0:00 on", "3:00"), 20_000);
  expect(screen.getByLabelText("Elapsed, three minutes, twenty seconds")).toBeOnTheScreen();
});

it("shows the hands-off seconds in a pause", async () => {
  await launchIntoSession("0:00 on, 0:30 off", "0:42");
  expect(screen.getByRole("button", { name: "Resume CPR 12 s" })).toBeOnTheScreen();
});

it("dismisses the rhythm check from the ring", async () => {
  await launchIntoSession("0:00 on", "2:05");
  await pressControl(/Dismiss rhythm check$/);
  expect(screen.queryByText("Check rhythm")).not.toBeOnTheScreen();
});

describe("the rate pad", () => {
  async function tapRatePad(tapCount) {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await advanceMs(500);
      await pressControl(/^Tap rate/);
    }
  }

  it("writes one sample for a whole run of taps", async () => {
    const device = await startLiveSession();
    await tapRatePad(9);
    await advanceMs(2200);
    expect(device.getStoredEvents()).toMatchObject([
      { type: "rate_sample", payload: { rateBpm: 120 } },
    ]);
  });

  it("keeps an old reading and shows its age", async () => {
    await launchIntoSession("0:10 rate 96", "0:35");
    expect(screen.getByLabelText("Tap rate, 96/min, 25 s ago")).toBeOnTheScreen();
  });
});

describe("after ROSC", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoSession("0:00 on, 0:10 epinephrine, 1:00 rosc", "5:00");
  });

  it("re-arrests in one tap, which brings the reminder back", async () => {
    await pressControl("Pulse lost: start CPR");
    expect(screen.getByLabelText("Log dose, Epinephrine 1 mg")).toBeOnTheScreen();
  });

  async function chooseArrestEpinephrine(answer) {
    await pressControls("Drug");
    await selectSegment("drug-list", "Cardiac arrest");
    await pressControls(/^1 mg Epinephrine/, answer);
  }

  it("logs no arrest dose if the pulse question is canceled", async () => {
    await chooseArrestEpinephrine("Cancel");

    expect(device.getStoredEvents()).toHaveLength(3);
  });

  it.each([
    ["Pulse lost: log it", "Start CPR"],
    ["Still has a pulse: log dose", "Pulse lost: start CPR"],
  ])('answering "%s" leaves the CPR button at "%s"', async (answer, expected) => {
    await chooseArrestEpinephrine(answer);
    expect(screen.getByRole("button", { name: expected })).toBeOnTheScreen();
  });
});

it.each([
  ["Cancel", "Advanced"],
  ["Go back to 30:2", "30:2"],
])('answering "%s" to an airway revert selects "%s"', async (answer, expected) => {
  await launchIntoSession("0:10 airway", "0:20");
  await selectSegment("airway-mode", "30:2");
  await advanceMs(400);
  await pressControl(answer);
  expect(getSelectedSegment("airway-mode")).toBe(expected);
});

it("logs a due dose from another screen", async () => {
  const device = await launchIntoSession("0:10 epinephrine", "3:20");
  await pressControls("Minimise session", "Log dose");
  expect(device.getStoredEvents()).toHaveLength(2);
});

describe("a second session", () => {
  it("ends the old session with no outcome when a new one is confirmed", async () => {
    const device = await launchIntoSession("0:00 on", "1:00");
    await pressControls("Minimise session", "Start Live Session", "End and start new");
    expect(device.getStoredRecords().map((record) => record.session)).toMatchObject([
      { endedAt: expect.any(String), outcome: null },
      { endedAt: null },
    ]);
  });
});

describe("after 60 minutes with no event", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoSession("0:00 on, 4:30 shock", "5:00");
    act(() => device.sleepFor(HOUR_MS));
  });

  it("stops the metronome", () => {
    expect(device.speaker.track).toBeNull();
  });

  it("restarts it on Resume", async () => {
    await advanceMs(600);
    await pressControl("Resume");
    expect(device.speaker.track).not.toBeNull();
  });
});
