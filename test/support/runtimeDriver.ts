import { parseEntries, parseTime } from "../../dev/samples/eventScript";
import { launchRuntime } from "../../src/store/launchRuntime";
import { tickClock } from "../../src/store/thunks/clockThunks";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { startSession } from "../../src/store/thunks/sessionThunks";
import { createFakeDevice } from "./fakeDevice";

/** Launches the store and its listeners with no screens. */
export async function launchDriver(device = createFakeDevice()) {
  const { store } = await launchRuntime(device.services);
  await jest.advanceTimersByTimeAsync(0);

  async function dispatchAction(action) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function advanceToMs(targetMs) {
    await jest.advanceTimersByTimeAsync(targetMs - store.dispatch(tickClock()).elapsedMs);
  }

  /** Logs each event of `script` when the session's clock reaches its time. */
  async function playScript(script) {
    for (const { tMs, type, payload } of parseEntries(script).events) {
      await advanceToMs(tMs);
      await dispatchAction(logEvent({ type, payload }));
    }
  }

  return {
    device,
    dispatchAction,
    playScript,
    advanceTo: (time) => advanceToMs(parseTime(time)),
    getState: store.getState,
  };
}

export async function startDriverSession(script = "", device = createFakeDevice()) {
  const driver = await launchDriver(device);
  await driver.dispatchAction(startSession());
  await driver.playScript(script);
  return driver;
}

export function relaunchDriver(device, downtimeMs = 0) {
  device.killApp(downtimeMs);
  return launchDriver(device);
}
