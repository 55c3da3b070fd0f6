import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceMs,
  advanceTime,
  launchApp,
  launchIntoSession,
  pressControl,
  pressControls,
} from "../support/screenDriver";

const TOUCH = { nativeEvent: { pageX: 195, pageY: 300 } };

/** Waits on Home until the Live Session is mounted. */
async function launchAndPreload() {
  const device = await launchApp();
  await advanceMs(1000);
  return device;
}

/** Every touch has the same coordinates, as in a double tap. */
async function touchControl(name) {
  fireEvent(screen.getByRole("button", { name }), "startShouldSetResponderCapture", TOUCH);
  await pressControl(name);
}

it("mounts the Live Session hidden while Home is shown", async () => {
  await launchAndPreload();

  expect(screen.getByLabelText("Start CPR", { includeHiddenElements: true })).not.toBeVisible();
});

describe("a minimized practice case", () => {
  let device;

  beforeEach(async () => {
    device = await launchIntoSession("", "0:03", {
      scenarioId: "refractoryVf",
      practice: { seed: 1, isCoached: false },
    });
    device.announcements.length = 0;
    await pressControls(/^Minimi/);
  });

  it("is not narrated while it is hidden", () => {
    expect(device.announcements).toEqual([]);
  });

  it("is narrated when the session bar shows it again", async () => {
    await pressControl(/^Session, Training/);

    expect(device.announcements).toHaveLength(1);
  });
});

it("times the session from the tap, not from the mount", async () => {
  await launchAndPreload();
  await advanceTime("0:30");
  await pressControl("Start Live Session");
  await advanceTime("0:05");

  expect(screen.getByText("00:05")).toBeOnTheScreen();
});

it("logs nothing from the second half of a double tap on the start button", async () => {
  await launchAndPreload();
  await touchControl("Start Live Session");
  await advanceMs(200);
  await touchControl("Start CPR");

  expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});
