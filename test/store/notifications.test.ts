import { metronomeOverridden } from "../../src/store/slices/activeRecordSlice";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { logRhythm } from "../../src/store/thunks/eventThunks";
import { endSession } from "../../src/store/thunks/sessionThunks";
import { undoLastTap } from "../../src/store/thunks/undoThunks";
import { formatDuration } from "../../src/time/formatTime";
import { HOUR_MS } from "../../src/time/time";
import { createFakeDevice, rejectCall } from "../support/fakeDevice";
import { startDriverSession } from "../support/runtimeDriver";

/** Lists what is pending for the next five minutes, half a second after the last tap. */
async function listPendingAlerts(device) {
  await jest.advanceTimersByTimeAsync(500);
  return device
    .getPendingNotifications()
    .filter(({ remainingMs }) => remainingMs < 300_000)
    .map(({ title, remainingMs }) => `${title} in ${formatDuration(remainingMs + 500)}`)
    .sort();
}

const RHYTHM_CHECKS = ["Check rhythm in 1:00", "Check rhythm in 3:00", "Check rhythm in 5:00"];

it("schedules the latest dose's reminder and the rhythm checks", async () => {
  const { device } = await startDriverSession("0:30 epinephrine, 1:00 epinephrine");

  expect(await listPendingAlerts(device)).toEqual([...RHYTHM_CHECKS, "Epinephrine due in 3:00"]);
});

it("schedules a rhythm check for every cycle up to the idle limit", async () => {
  const { device, advanceTo } = await startDriverSession("0:10 on");
  await advanceTo("0:11");

  expect(device.getPendingNotifications()).toHaveLength(30);
});

it("schedules a hands-off alert in a pause", async () => {
  const { device } = await startDriverSession("0:00 on, 1:00 off");

  expect(await listPendingAlerts(device)).toContain("Resume CPR now in 0:10");
});

it.each([
  ["Undo", undoLastTap(), RHYTHM_CHECKS],
  ["ROSC", logRhythm("organized"), []],
  ["End", endSession("terminated"), []],
])("leaves no stale notification after %s", async (_name, action, expected) => {
  const { device, dispatchAction } = await startDriverSession("0:59 epinephrine");
  await jest.advanceTimersByTimeAsync(1000);
  await dispatchAction(action);

  expect(await listPendingAlerts(device)).toEqual(expected);
});

describe("in the background", () => {
  let driver;
  const listDelivered = () =>
    driver.device.getDeliveredNotifications().map(({ title, hasSound }) => [title, hasSound]);

  beforeEach(async () => {
    driver = await startDriverSession("0:00 on, 0:10 epinephrine");
    await driver.dispatchAction(metronomeOverridden(false));
    driver.device.setForeground(false);
  });

  it("sounds the cues itself with the metronome muted", async () => {
    await driver.advanceTo("3:15");

    expect(driver.device.speaker.tones).toEqual(["prepare", "rhythmCheck", "reminder"]);
  });

  it("adds only a silent notice of the dose", async () => {
    await driver.advanceTo("3:15");

    expect(listDelivered()).toEqual([["Epinephrine due", false]]);
  });

  it("falls back on sounding notifications if audio has stopped", async () => {
    driver.device.services.audio.playTrack = rejectCall;
    driver.device.speaker.interruptPlayback();
    await driver.advanceTo("3:15");

    expect(listDelivered()).toEqual([
      ["Check rhythm", true],
      ["Epinephrine due", true],
    ]);
  });
});

describe.each([
  ["ROSC", logRhythm("organized")],
  ["End", endSession("terminated")],
])("leaves no alert after %s", (_name, action) => {
  async function finishArrest(device) {
    const { dispatchAction } = await startDriverSession(
      "0:00 on, 0:30 epinephrine, 0:31 note x",
      device,
    );
    await dispatchAction(action);
    await jest.advanceTimersByTimeAsync(80_000);
  }

  it.each([9000, 20_000])("when every call takes %i ms", async (delayMs) => {
    const device = createFakeDevice();
    const { notifications } = device.services;
    for (const name of ["getNotificationIds", "scheduleNotification", "cancelNotification"]) {
      const runCall = notifications[name];
      notifications[name] = (request) =>
        new Promise((resolve) => setTimeout(() => resolve(runCall(request)), delayMs));
    }
    await finishArrest(device);

    expect(device.getPendingNotifications()).toEqual([]);
  });

  it("when each cancel fails once", async () => {
    const device = createFakeDevice();
    const { cancelNotification } = device.services.notifications;
    const failedIds = new Set();
    device.services.notifications.cancelNotification = (id) =>
      failedIds.has(id) ? cancelNotification(id) : failedIds.add(id) && rejectCall();
    await finishArrest(device);

    expect(device.getPendingNotifications()).toEqual([]);
  });
});

it.each([
  ["states a reminder's condition", {}, { body: "If still compromised: 1 mg" }],
  ["follows a language change", { language: "zh-Hant" }, { title: "Atropine 時間到" }],
  ["follows the reminder-sound setting", { reminderSoundOn: false }, { hasSound: false }],
])("%s", async (_name, settings, expected) => {
  const { device, dispatchAction } = await startDriverSession("0:01 pulse, 0:10 atropine");
  await dispatchAction(settingsChanged(settings));
  await jest.advanceTimersByTimeAsync(500);
  expect(device.getPendingNotifications()).toMatchObject([expected]);
});

it("schedules nothing without permission", async () => {
  const device = createFakeDevice();
  device.allowsNotifications = false;
  await startDriverSession("1:00 epinephrine", device);
  expect(await listPendingAlerts(device)).toEqual([]);
});

it("schedules nothing in an idle session", async () => {
  const { device } = await startDriverSession("0:00 on");
  device.sleepFor(HOUR_MS);
  await jest.advanceTimersByTimeAsync(0);
  expect(await listPendingAlerts(device)).toEqual([]);
});
