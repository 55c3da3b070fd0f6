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
    expect(screen.getByText("Bradycardia with compromise")).toBeOnTheScreen();
  });
});

it.each([
  ["Tachycardia", "Cardiovert the AF", "Log shock", { energyJoules: 200, isSynchronized: true }],
  [
    "Bradycardia",
    /^Pace at 60/,
    "Log: Pacing started",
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
