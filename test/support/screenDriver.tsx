import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createApp } from "../../app/createApp";
import { buildRecord } from "../../dev/samples/buildRecord";
import { parseTime } from "../../dev/samples/eventScript";
import { launchRuntime } from "../../src/store/launchRuntime";
import { createFakeDevice, LAUNCH_WALL_CLOCK_MS } from "./fakeDevice";

export async function launchApp(device = createFakeDevice()) {
  const App = createApp(launchRuntime(device.services));
  render(<App />);
  await advanceMs(0);
  return device;
}

/** Launches into a session that has logged `script` and has run for `duration`. */
export function launchIntoSession(script, duration, { settings, ...recordOptions } = {}) {
  const startedAt = new Date(LAUNCH_WALL_CLOCK_MS - parseTime(duration)).toISOString();
  const record = buildRecord({ script, duration, startedAt, isOpen: true, ...recordOptions });
  return launchApp(createFakeDevice({ settings, records: [record] }));
}

export async function launchIntoReview(recordOptions) {
  const device = await launchApp(createFakeDevice({ records: [buildRecord(recordOptions)] }));
  await pressControl(/^Today \d/);
  return device;
}

export async function startLiveSession() {
  const device = await launchApp();
  await pressControl("Start Live Session");
  return device;
}

export function relaunchApp(device, downtimeMs = 0) {
  screen.unmount();
  device.killApp(downtimeMs);
  return launchApp(device);
}

export async function advanceMs(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances by a duration written as `m:ss`. */
export function advanceTime(duration) {
  return advanceMs(parseTime(duration));
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceMs(0);
}

/** Presses each control in turn, a second apart. */
export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
    await advanceMs(1000);
  }
}

export async function openTab(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceMs(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceMs(0);
}

/** On iOS the segmented control is one native view, and its segments are not elements. */
export async function selectSegment(testID, label) {
  if (Platform.OS !== "ios") return pressControl(label);
  const control = screen.getByTestId(testID);
  fireEvent(control, "change", {
    nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) },
  });
  await advanceMs(0);
}

export function getSelectedSegment(testID) {
  if (Platform.OS !== "ios")
    return screen.getByRole("button", { selected: true }).props.accessibilityLabel;
  const { values, selectedIndex } = screen.getByTestId(testID).props;
  return values[selectedIndex];
}

/** Presses keypad keys with no time between them. A space is the Next key. */
export async function pressKeys(keys) {
  for (const key of keys) await pressControl(key === " " ? "Next" : key);
}

/** Jumps to a step of the protocol on screen. */
export async function openStepByTitle(title) {
  await pressControls("Algorithm", "All steps");
  // A box can have the same title, and comes before the list.
  await pressLastControl(title);
}

export async function pressLastControl(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceMs(1000);
}

export function expectStep(title) {
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
}

export async function endSessionAs(outcomeName) {
  await pressControls("End");
  await pressControl(outcomeName, "radio");
  await pressControls("End session");
}
