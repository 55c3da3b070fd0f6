import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "../support/fakeDevice";
import {
  launchApp,
  openTab,
  pressControl,
  pressControls,
  relaunchApp,
} from "../support/screenDriver";

describe("the first launch", () => {
  it("follows the device language", async () => {
    const device = createFakeDevice({ settings: null });
    device.language = "zh-Hant";
    await launchApp(device);
    expect(screen.getByText("使用前請先閱讀")).toBeOnTheScreen();
  });

  it.each([
    [[], 0],
    [["Accept"], 1],
  ])("after %j has asked %i times for notifications", async (buttonNames, expectedCount) => {
    const { services } = await launchApp(createFakeDevice({ settings: null }));
    await pressControls(...buttonNames);
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
  });

  it("shows eight Quick Start pages once", async () => {
    const device = await launchApp(createFakeDevice({ settings: null }));
    await pressControls("Accept", ...Array(7).fill("Next"), "Done");
    await relaunchApp(device);
    expect(screen.getByText("Start Megacode")).toBeOnTheScreen();
  });
});

describe("Quick Start", () => {
  it("plays a sound check", async () => {
    const { speaker } = await launchApp();
    await pressControls("Quick Start", "Next", "Next", "Play a sound check");
    expect(speaker.tones).toEqual(["clickSample"]);
  });

  it("records nothing when its controls are tried", async () => {
    const device = await launchApp();
    await pressControls("Quick Start", "Next", "VF");
    expect(device.getStoredRecords()).toEqual([]);
  });
});

describe("Settings", () => {
  it("has every switch on by default", async () => {
    await launchApp();
    await openTab("Settings");
    expect(screen.getAllByRole("switch", { checked: true })).toHaveLength(4);
  });

  it("keeps a change across a relaunch", async () => {
    const device = await launchApp();
    await openTab("Settings");
    await pressControl("Voice announcements", "switch");
    await relaunchApp(device);
    await openTab("Settings");
    expect(screen.getByRole("switch", { name: "Voice announcements" })).not.toBeChecked();
  });

  it("stops the rate at 120", async () => {
    await launchApp(createFakeDevice({ settings: { metronomeRate: 119 } }));
    await openTab("Settings");
    await pressControls("Faster", "Faster");
    expect(screen.getByText("120")).toBeOnTheScreen();
  });

  it("shows a note when notifications are denied", async () => {
    const device = createFakeDevice();
    device.allowsNotifications = false;
    await launchApp(device);
    await openTab("Settings");
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });
});
