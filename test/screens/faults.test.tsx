import { screen } from "@testing-library/react-native";
import { rejectCall } from "../support/fakeDevice";
import { advanceTime, launchIntoSession, openTab, pressControl } from "../support/screenDriver";

it("shows a toast when a write fails", async () => {
  const { services } = await launchIntoSession("", "0:10");
  services.keyValueStore.setItem = rejectCall;
  await pressControl("Start CPR");
  expect(screen.getByText("Could not save")).toBeOnTheScreen();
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
