import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { rejectCall } from "../support/fakeDevice";
import {
  advanceTime,
  expectStep,
  launchApp,
  launchIntoSession,
  openStepByTitle,
  openTab,
  pressControl,
  pressControls,
} from "../support/screenDriver";

async function openStep(protocolName, stepTitle) {
  const device = await launchIntoSession("0:00 pulse", "0:10");
  await pressControls("Protocols", protocolName);
  await openStepByTitle(stepTitle);
  return device;
}

describe("three steps into bradycardia, with no session", () => {
  let device;
  let addBackListener;
  beforeEach(async () => {
    addBackListener = jest.spyOn(BackHandler, "addEventListener");
    device = await launchApp();
    await openTab("Protocols");
    await pressControls("Bradycardia", "Too slow", "No compromise");
  });

  it("returns one step on Back", async () => {
    await pressControl("Back");
    expectStep("Is the slow rate causing compromise?");
  });

  if (Platform.OS === "android") {
    it("returns one step on the system Back", () => {
      const [, handleBack] = addBackListener.mock.lastCall;
      act(() => handleBack());
      expectStep("Is the slow rate causing compromise?");
    });
  }

  it("jumps back from a chip", async () => {
    await pressControl("Too slow, return to step 1");
    expectStep("Is the rate too slow for this patient?");
  });

  it('reaches cardiac arrest from "Getting worse"', async () => {
    await pressControls("Getting worse", "Pulse lost");
    expectStep("Start CPR");
  });

  it("starts a session with the pulse recorded", async () => {
    await pressControl("Start a session");
    expect(device.getStoredEvents()).toMatchObject([
      { type: "rhythm", payload: { rhythm: "organized" } },
    ]);
  });

  it("keeps its step across a visit to the new session", async () => {
    await pressControls("Start a session", /^Session/, "Protocols");
    expectStep("Is there a risk of asystole?");
  });

  it("opens a reference's DOI in the browser", async () => {
    await pressControl("References");
    await pressControl(/Bradycardia and Cardiac Conduction Delay/, "link");
    expect(device.services.openUrl).toHaveBeenCalledWith(
      "https://doi.org/10.1161/CIR.0000000000000628",
    );
  });

  it("shows a toast when a DOI cannot be opened", async () => {
    device.services.openUrl = rejectCall;
    await pressControl("References");
    await pressControl(/Bradycardia and Cardiac Conduction Delay/, "link");
    expect(screen.getByText("Could not open the link")).toBeOnTheScreen();
  });
});

describe("a dose in a protocol", () => {
  beforeEach(() => openStep("Bradycardia", "Give atropine"));

  it("shows its count after one tap", async () => {
    await pressControl("Log dose");
    expect(screen.getByText(/^1 of 3 given/)).toBeOnTheScreen();
  });

  it("starts its reminder", async () => {
    await pressControl("Log dose");
    await advanceTime("0:10");
    expect(screen.getByText("Atropine due in 2:50")).toBeOnTheScreen();
  });

  it("links to its regimen", async () => {
    await pressControl("Atropine", "link");
    expect(screen.getByRole("heading", { name: "Bradycardia with compromise" })).toBeOnTheScreen();
  });
});

it.each([
  ["Tachycardia", "Cardiovert the AF", "Log shock", { energyJoules: 200, isSynchronized: true }],
  [
    "Bradycardia",
    /^Pace at 60/,
    "Log, Pacing started",
    { action: "start", rateBpm: null, currentMa: null, capture: null },
  ],
])("%s logs the step %s in one tap", async (protocolName, stepTitle, buttonName, expected) => {
  const device = await openStep(protocolName, stepTitle);
  await pressControl(buttonName);
  expect(device.getStoredEvents().at(-1).payload).toEqual(expected);
});

it("returns from a linked reference to the same point of the arrest sequence", async () => {
  await openStep("Cardiac arrest", "Shock, CPR, then epinephrine");
  await pressControls("Advanced airway and EtCO₂", "Back to the sequence");
  expectStep("Shock, CPR, then epinephrine");
});

it("logs either end of a short range in one tap", async () => {
  const device = await openStep("Tachycardia", "Slow the rate with one drug");
  await pressControls("Log 2.5 mg, Metoprolol");

  expect(device.getStoredEvents().at(-1).payload.amount).toEqual({ value: 2.5, unit: "mg" });
});

it("shows the last energy on a retry, after it was changed before logging", async () => {
  await openStep("Tachycardia", "Cardiovert the SVT");
  await pressControls("Other energy", "120 J", "Not converted");

  expect(screen.getByText("1 logged · last: Synchronised shock 120 J")).toBeOnTheScreen();
});

it("still shows an entry as logged on returning to its step", async () => {
  await openStep("Bradycardia", /^Pace at 60/);
  await pressControls("Log, Pacing started", "Electrical capture", "Back");

  expect(screen.getByText("Logged at 00:15")).toBeOnTheScreen();
});

describe("a one-page algorithm", () => {
  it("shows the adenosine doses two taps from Home", async () => {
    await launchApp();
    await openTab("Protocols");
    await pressControls("Algorithm, Tachycardia");

    expect(screen.getByText("2. Adenosine 6 mg, then 12 mg")).toBeOnTheScreen();
  });

  it("marks the box of the arrest's own step", async () => {
    await launchIntoSession("0:00 on, 0:05 asystole", "0:10");
    await pressControls("Protocols", "Algorithm, Cardiac arrest");

    expect(screen.getByLabelText(/^PEA, asystole.*You are here$/s)).toBeOnTheScreen();
  });

  it("tells a screen reader which answer leads to a box", async () => {
    await launchApp();
    await openTab("Protocols");
    await pressControls("Algorithm, Bradycardia");

    expect(
      screen.getByLabelText(/^Observe.*Compromised by the slow rate\? No$/s),
    ).toBeOnTheScreen();
  });

  it("logs nothing when a box opens its step", async () => {
    const device = await launchIntoSession("0:00 pulse", "0:10");
    await pressControls("Protocols", "Algorithm, Tachycardia", "Regular: SVT");

    expectStep("Try a modified Valsalva");
    expect(device.getStoredEvents()).toHaveLength(1);
  });
});
