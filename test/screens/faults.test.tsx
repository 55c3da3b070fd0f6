import { screen } from "@testing-library/react-native";
import { rejectCall } from "../support/fakeDevice";
import {
  advanceTime,
  endSessionAs,
  launchApp,
  launchIntoReview,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  typeText,
} from "../support/screenDriver";

describe("while writes fail, an ended session", () => {
  let device;
  let workingSetItem;
  beforeEach(async () => {
    device = await launchIntoSession("0:00 on, 0:05 epinephrine", "0:10");
    workingSetItem = device.services.keyValueStore.setItem;
    device.services.keyValueStore.setItem = rejectCall;
    await endSessionAs("ROSC");
    await pressControls("Back");
    await advanceTime("1:00");
  });

  it('still shows "Not saved" a minute later', () => {
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });

  it("can be exported from that notice", async () => {
    await pressControls("Export, Not saved");

    expect(device.sharedFiles[0].content).toContain("Epinephrine 1 mg");
  });

  it("loses the notice once it is stored", async () => {
    device.services.keyValueStore.setItem = workingSetItem;
    await advanceTime("0:04");

    expect(screen.queryByText("Not saved")).not.toBeOnTheScreen();
  });
});

it('shows "Not saved" for a deletion that fails', async () => {
  const { services } = await launchIntoReview();
  services.keyValueStore.removeItem = rejectCall;
  await pressControls("Delete", "Delete");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
});

it("refuses a 1 MB paste and keeps the notes", async () => {
  await launchIntoReview({ notes: "To ICU" });
  await typeText("Notes", "x".repeat(1_000_000));

  expect(screen.getByText(/^That paste is far too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("To ICU");
});

it("shows only the real dose prompt in Quick Start while a session is open", async () => {
  await launchIntoSession("0:00 on, 0:05 epinephrine", "3:10");
  await pressControls("Minimise session", "Quick Start", ...Array(5).fill("Next"));

  expect(screen.getAllByRole("button", { name: /^Log dose/ })).toHaveLength(1);
});

it("reports a voice that fails in the sound check", async () => {
  const { services } = await launchApp();
  services.speech.speakText = rejectCall;
  await openTab("Settings");
  await pressControls("Play a sound check");

  expect(screen.getByText("No offline English voice")).toBeOnTheScreen();
});

it('shows "Not saved" in the Live Session when a write fails', async () => {
  const { services } = await launchIntoSession("", "0:10");
  services.keyValueStore.setItem = rejectCall;
  await pressControl("Start CPR");
  expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
});

it('shows "Audio stopped" when the metronome cannot play', async () => {
  const { services } = await launchIntoSession("", "0:10");
  services.audio.playTrack = rejectCall;
  await pressControl("Start CPR");
  await advanceTime("0:05");
  expect(screen.getByText("Audio stopped")).toBeOnTheScreen();
});

describe("a render error", () => {
  let device;
  let getUtcOffsetMinutes;
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    device = await launchIntoSession("0:00 on", "1:55");
    // History calls this while it renders.
    getUtcOffsetMinutes = jest
      .spyOn(device.services.clock, "getUtcOffsetMinutes")
      .mockImplementation(() => {
        throw new Error("Simulated render error");
      });
    await pressControl("Minimise session");
    await openTab("History");
  });

  it("shows the recovery screen", () => {
    expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  });

  it("does not stop the session's cues", async () => {
    await advanceTime("0:06");
    expect(device.speaker.tones).toEqual(["rhythmCheck"]);
  });

  it("reloads into the Live Session", async () => {
    getUtcOffsetMinutes.mockRestore();
    await pressControl("Reload screen");
    expect(screen.getByRole("button", { name: "Pause CPR" })).toBeOnTheScreen();
  });
});
