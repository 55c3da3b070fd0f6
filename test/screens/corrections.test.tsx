import { screen } from "@testing-library/react-native";
import { summarizeRecord } from "../../src/session/sessionSummary";
import {
  launchIntoSession,
  pressControl,
  pressControls,
  pressKeys,
  relaunchApp,
  startLiveSession,
} from "../support/screenDriver";

async function openCorrection(script, entryName) {
  const device = await launchIntoSession(script, "1:20");
  await pressControls(/Timeline$/, entryName);
  return device;
}

it("corrects a shock's energy in four taps, at the same time", async () => {
  const device = await openCorrection("0:35 shock", "Shock 200 J");

  await pressControl("150 J", "radio");
  await pressControls("Save");

  expect(device.getStoredEvents()).toMatchObject([{ tMs: 35_000, payload: { energyJoules: 150 } }]);
});

it("corrects a number from the timeline's pencil", async () => {
  const device = await openCorrection("0:35 etco2 12", "Change, EtCO₂ 12 mmHg");

  await pressKeys("21");
  await pressControls("Save");

  expect(device.getStoredEvents()).toMatchObject([{ tMs: 35_000, payload: { etco2MmHg: 21 } }]);
});

it("corrects a rhythm, and the prompts follow", async () => {
  await openCorrection("0:00 on, 1:10 pea", "Change, PEA");

  await pressControls("VF", "Close");

  expect(screen.getByText("VF: give shock 1")).toBeOnTheScreen();
});

it.each([
  [["Entered in error"], { isVoided: true }],
  [["Entered in error", "Shock 200 J", "Restore"], { isVoided: false }],
  [["−5 s", "−5 s", "Save"], { tMs: 30_000 }],
  [["−1 min", "Save"], { tMs: 0 }],
  [["−1 min", "Save", "Shock 200 J", "Reset time", "Save"], { tMs: 40_000 }],
])("corrects an entry with %j", async (buttonNames, expected) => {
  const device = await openCorrection("0:40 shock", "Shock 200 J");

  await pressControls(...buttonNames);

  expect(device.getStoredEvents()).toMatchObject([expected]);
});

describe("CPR moved 10 s earlier, past a pause of 7 s", () => {
  let device;

  beforeEach(async () => {
    device = await openCorrection("0:00 on, 0:30 off, 0:37 on", "00:37");
    await pressControls("−5 s", "−5 s", "Save");
  });

  it("stops at the pause", () => {
    expect(device.getStoredEvents()[2].tMs).toBe(30_000);
  });

  it("keeps the metronome on", () => {
    expect(device.speaker.track).not.toBeNull();
  });
});

describe("a missed entry", () => {
  let device;

  beforeEach(async () => {
    device = await openCorrection("0:00 on", "Add a missed entry");
    await pressControls("−1 min");
  });

  it("is added at the chosen time", async () => {
    await pressControls("Drug", /^1 mg Epinephrine/);

    expect(device.getStoredEvents()[1]).toMatchObject({ type: "drug", tMs: 21_000 });
  });

  it("can be a whole pause", async () => {
    await pressControls("10 s");

    expect(device.getStoredEvents().slice(1)).toMatchObject([
      { type: "cpr_stop", tMs: 21_000 },
      { type: "cpr_start", tMs: 31_000 },
    ]);
  });
});

describe("a late start at 15:00, with the arrest at 14:57, and a shock and a dose at 14:58", () => {
  const EARLIER = "One minute earlier, Arrest recognised";
  const BUTTON_NAMES = [
    "Live Session",
    EARLIER,
    EARLIER,
    EARLIER,
    "+ Shock",
    /^Time unknown, Shock/,
    /^One minute later, Shock/,
    "+ Epinephrine",
    /^Time unknown, Epi/,
    /^One minute later, Epi/,
    "Done",
  ];
  let device;

  beforeEach(async () => {
    device = await startLiveSession();
    await pressControls(...BUTTON_NAMES);
  });

  it("counts the elapsed time from the arrest after 11 taps, a second apart", () => {
    expect(screen.getByLabelText("Elapsed, three minutes, eleven seconds")).toBeOnTheScreen();
  });

  it("times the first shock at 1:00", () => {
    expect(summarizeRecord(device.getStoredRecords()[0]).episodes[0].firstShockDelayMs).toBe(
      60_000,
    );
  });

  it("schedules epinephrine for 15:01", () => {
    expect(device.getPendingNotifications()).toContainEqual(
      expect.objectContaining({ title: "Epinephrine due", remainingMs: 49_000 }),
    );
  });
});

it("shares the summary of an open session as text", async () => {
  const device = await launchIntoSession(
    "0:00 on, 0:20 vf, 0:25 shock, 0:40 access, 2:20 vf, 2:25 shock, 3:00 epinephrine, 3:10 fluid 500, 3:20 fluid 250",
    "5:52",
  );

  await pressControls("Summary", "Share as text");

  expect(device.sharedFiles[0].content.split("\n").slice(3, -1)).toEqual([
    "In arrest: 5 min 53 s, since 14:54",
    "Rhythm: VF throughout",
    "Shocks: 2 · last 200 J, 3 min ago",
    "Epinephrine: 1 mg · 3 min ago",
    "Airway: No advanced airway",
    "Access: IV",
    "Fluid or blood: Crystalloid 750 mL",
  ]);
});

it("keeps the arrest time if the app is killed while earlier shocks are being added", async () => {
  const device = await launchIntoSession("0:00 on", "1:00");
  await pressControls("Live Session", "−10 min", "+ Shock");

  await relaunchApp(device);

  expect(screen.getByLabelText("Elapsed, eleven minutes, three seconds")).toBeOnTheScreen();
});
