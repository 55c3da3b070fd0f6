import { act, screen } from "@testing-library/react-native";
import { parse } from "csv-parse/sync";
import { LIGHT_THEME } from "../../src/ui/themes";
import { createFakeDevice } from "../support/fakeDevice";
import {
  advanceMs,
  advanceTime,
  getSelectedSegment,
  launchApp,
  launchIntoReview,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  selectSegment,
  startLiveSession,
} from "../support/screenDriver";

describe("acceptance check 1: a fresh install", () => {
  beforeEach(() => launchApp(createFakeDevice({ settings: null })));

  it("shows the Disclaimer", () => {
    expect(screen.getByText("Before you start")).toBeOnTheScreen();
  });

  it("keeps Home unreachable before Accept", () => {
    expect(
      screen.queryByText("Start Live Session", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it("reaches Home after Accept", async () => {
    await pressControls("Accept", "Skip");
    expect(screen.getByRole("button", { name: "Start Live Session" })).toBeOnTheScreen();
  });
});

it('acceptance check 2: an empty History shows "No sessions yet"', async () => {
  await launchApp();
  await openTab("History");
  expect(screen.getByRole("heading", { name: "No sessions yet" })).toBeOnTheScreen();
});

const CPR_STATES = [
  ["never started", []],
  ["running", ["Start CPR"]],
  ["paused", ["Start CPR", "Pause CPR"]],
];

/** Starts a session and presses `buttonNames` within its first 2 s. */
async function startSessionWith(buttonNames) {
  const device = await startLiveSession();
  await advanceMs(2000 - buttonNames.length * 1000);
  await pressControls(...buttonNames);
  return device;
}

describe.each(CPR_STATES)("acceptance check 3: two minutes with CPR %s", (_name, buttonNames) => {
  beforeEach(() => startSessionWith(buttonNames));

  it("shows no rhythm-check prompt at 1:59", async () => {
    await advanceTime("1:57");
    expect(screen.queryByText("Check rhythm")).not.toBeOnTheScreen();
  });

  it("shows the rhythm-check prompt at 2:00", async () => {
    await advanceTime("1:58");
    expect(screen.getByText("Check rhythm")).toBeOnTheScreen();
  });

  it("raises the cycle number by one at 2:00", async () => {
    await advanceTime("1:58");
    expect(screen.getByText("Cycle 2")).toBeOnTheScreen();
  });
});

describe("acceptance check 4: Airway placed", () => {
  let device;
  beforeEach(async () => {
    device = await startLiveSession();
    await pressControl("Airway");
  });

  it("shows the Advanced mode", () => {
    expect(getSelectedSegment("airway-mode")).toBe("Advanced");
  });

  it("counts down from 6 and starts again as it reaches 0", async () => {
    const countdown = [];
    for (let second = 0; second < 8; second++) {
      countdown.push(screen.getByText(/^\d$/).props.children[0]);
      await advanceTime("0:01");
    }
    expect(countdown.join(" ")).toBe("6 5 4 3 2 1 6 5");
  });

  it("loops the track that has a breath tone every 6 s", () => {
    expect(device.speaker.track).toEqual({ clickRateBpm: null, hasBreaths: true });
  });
});

it("acceptance check 5: six taps at 140 per minute read 140 in red", async () => {
  await startLiveSession();
  for (let tapIndex = 0; tapIndex < 6; tapIndex++) {
    await pressControl(/^Tap rate/);
    await advanceMs(429);
  }
  expect(screen.getByText("140")).toHaveStyle({ color: LIGHT_THEME.tones.danger.text });
});

it("acceptance check 6: 90 s on and 30 s off read 75% in green", async () => {
  await startLiveSession();
  await pressControl("Start CPR");
  await advanceTime("1:30");
  await pressControl("Pause CPR");
  await advanceTime("0:30");
  expect(screen.getByText("CCF 75%")).toHaveStyle({ color: LIGHT_THEME.tones.success.text });
});

describe.each(CPR_STATES)(
  "acceptance check 7: epinephrine at 1:00, CPR %s",
  (_name, buttonNames) => {
    let device;
    beforeEach(async () => {
      device = await startSessionWith(buttonNames);
      await advanceTime("0:58");
      await pressControl("Epinephrine");
    });

    it("shows no banner at 3:59", async () => {
      await advanceTime("2:59");
      expect(screen.queryByLabelText("Log dose, Epinephrine 1 mg")).not.toBeOnTheScreen();
    });

    it("shows the banner at 4:00", async () => {
      await advanceTime("3:00");
      expect(screen.getByLabelText("Log dose, Epinephrine 1 mg")).toBeOnTheScreen();
    });

    it("delivers a notification at 4:00 in the background", async () => {
      act(() => device.setForeground(false));
      await advanceTime("3:00");
      expect(device.getDeliveredNotifications()).toContainEqual(
        expect.objectContaining({ title: "Epinephrine due", body: "1 mg" }),
      );
    });
  },
);

describe("acceptance check 8: amiodarone twice", () => {
  let device;
  beforeEach(async () => {
    device = await startLiveSession();
    await pressControls("Drug", /^300 mg Amiodarone/, "Drug", /^150 mg Amiodarone/);
  });

  it("fires no further reminder", async () => {
    await advanceTime("6:00");
    expect(device.speaker.tones).not.toContain("reminder");
  });

  it('shows "Max doses reached" for the drug', async () => {
    await pressControl("Drug");
    expect(screen.getByText(/^Max doses reached/)).toBeOnTheScreen();
  });
});

describe('acceptance check 9: an advanced-standard Megacode that fails "pauses for breaths"', () => {
  beforeEach(async () => {
    const marks = { depthAndRecoil: true, noBreathPauses: true };
    await launchIntoSession("0:00 on, 0:20 rate 110, 0:30 off, 0:35 on, 0:40 airway", "1:00", {
      scenarioId: "refractoryVf",
      marks,
    });
    await pressControls("End", "End and score");
  });

  it("starts from a full CPR dimension", () => {
    expect(screen.getByRole("button", { name: "CPR quality" })).toHaveTextContent(/20 \/ 20/);
  });

  it("puts the CPR dimension below 20", async () => {
    await pressControl("No pauses for breaths", "checkbox");
    expect(screen.getByRole("button", { name: "CPR quality" })).toHaveTextContent(/16 \/ 20/);
  });

  it("updates the total", async () => {
    await pressControl("No pauses for breaths", "checkbox");
    expect(screen.getByLabelText(/^Score 16,/)).toBeOnTheScreen();
  });
});

it("acceptance check 10: the CSV of 10 events has a header and 10 rows in time order", async () => {
  const script =
    "0:01 on, 0:03 off, 0:05 shock, 0:04 vf, 0:06 on, 0:02 airway, 0:07 epinephrine, 0:08 amiodarone, 0:09 off, 0:10 rosc";
  const device = await launchIntoReview({ script });
  await pressControl("Export CSV");
  const firstColumn = parse(device.sharedFiles[0].content, { bom: true }).map(([offset]) => offset);
  const expectedOffsets = ["01", "02", "03", "04", "05", "06", "07", "08", "09", "10"].map(
    (seconds) => `00:00:${seconds}`,
  );
  expect(firstColumn).toEqual(["offset", ...expectedOffsets]);
});

describe("acceptance check 11: Traditional Chinese, chosen mid-session", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoSession("0:05 pulse", "3:20");
    await pressControl("Minimise session");
    await openTab("Settings");
    await selectSegment("language", "繁體中文");
  });

  it("switches the protocol screens", async () => {
    await openTab("處置流程");
    await pressControl("心搏過緩");
    expect(screen.getByRole("heading", { name: "心跳對這位病人而言太慢嗎？" })).toBeOnTheScreen();
  });

  it("switches the timer voice", async () => {
    await pressControl(/^回到急救/);
    await pressControl(/^經過時間/);
    expect(device.spokenTexts).toEqual(["三分二十秒"]);
  });
});

it("acceptance check 12: View official label in airplane mode shows the offline message", async () => {
  const device = await launchApp();
  device.isOnline = false;
  await openTab("Drugs");
  await pressControls("Epinephrine", "View official label");
  expect(screen.getByText("Label unavailable offline")).toBeOnTheScreen();
});
