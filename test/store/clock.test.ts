import { createStore } from "../../src/store/createStore";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { timeSkipped } from "../../src/store/slices/activeRecordSlice";
import { tickClock } from "../../src/store/thunks/clockThunks";
import { skipAhead } from "../../src/store/thunks/practiceThunks";
import { startSession } from "../../src/store/thunks/sessionThunks";
import { HOUR_MS } from "../../src/time/time";
import { createFakeDevice } from "../support/fakeDevice";
import { relaunchDriver, startDriverSession } from "../support/runtimeDriver";

it("never goes back when the wall clock is set back between launches", async () => {
  const { device } = await startDriverSession("1:00 on");
  device.shiftWallClock(-HOUR_MS);
  const { getState } = await relaunchDriver(device, 10_000);
  expect(selectElapsedMs(getState())).toBe(60_000);
});

it("ticks from the audio player while timers are stopped", async () => {
  const { device, getState } = await startDriverSession("0:00 on");
  jest.clearAllTimers();
  jest.advanceTimersByTime(30_000);
  device.speaker.progressListeners.forEach((listener) =>
    listener({ track: device.speaker.track, positionMs: 30_000 }),
  );
  expect(selectElapsedMs(getState())).toBe(30_000);
});

it("replaces a stalled interval at the next tick from another source", async () => {
  const { dispatchAction, getState } = await startDriverSession();
  jest.clearAllTimers();
  jest.advanceTimersByTime(5000);
  await dispatchAction(tickClock());
  jest.advanceTimersByTime(1000);
  expect(selectElapsedMs(getState())).toBe(6000);
});

it.each([undefined, { scenarioId: "refractoryVf", studentLabel: null, practice: null }])(
  "cannot skip time in a session with megacode %j",
  async (megacode) => {
    const store = createStore({ services: createFakeDevice().services });
    store.dispatch(startSession({ megacode }));
    store.dispatch(skipAhead());
    store.dispatch(
      timeSkipped({ ...store.getState().activeRecord.clockAnchor, elapsedMs: 60_000 }),
    );

    expect(store.dispatch(tickClock()).elapsedMs).toBe(0);
  },
);

describe("in the background, with the metronome playing", () => {
  let driver;
  beforeEach(async () => {
    driver = await startDriverSession("0:00 on");
    driver.device.setForeground(false);
    await jest.advanceTimersByTimeAsync(100_000);
  });

  it("ignores a wall clock that moves an hour on", async () => {
    driver.device.shiftWallClock(HOUR_MS);
    await jest.advanceTimersByTimeAsync(70_000);
    driver.device.setForeground(true);

    expect(selectElapsedMs(driver.getState())).toBe(170_000);
  });

  it("counts a sleep that follows the last report", () => {
    driver.device.speaker.interruptPlayback();
    driver.device.sleepFor(600_000);

    expect(selectElapsedMs(driver.getState())).toBe(700_000);
  });
});
