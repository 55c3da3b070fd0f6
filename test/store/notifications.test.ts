import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { logRhythm } from "../../src/store/thunks/eventThunks";
import { endSession } from "../../src/store/thunks/sessionThunks";
import { undoLastTap } from "../../src/store/thunks/undoThunks";
import { formatDuration } from "../../src/time/formatTime";
import { HOUR_MS } from "../../src/time/time";
import { createFakeDevice } from "../support/fakeDevice";
import { startDriverSession } from "../support/runtimeDriver";

const RHYTHM_CHECKS = ["Check rhythm in 1:00", "Check rhythm in 3:00", "Check rhythm in 5:00"];

function describePending(device) {
  return device
    .getPendingNotifications()
    .map(({ title, remainingMs }) => `${title} in ${formatDuration(remainingMs)}`)
    .sort();
}

it("schedules the latest dose's reminder and the next three rhythm checks", async () => {
  const { device } = await startDriverSession("0:30 epinephrine, 1:00 epinephrine");
  expect(describePending(device)).toEqual([...RHYTHM_CHECKS, "Epinephrine due in 3:00"]);
});

it.each([
  ["Undo", undoLastTap(), RHYTHM_CHECKS],
  ["ROSC", logRhythm("organized"), []],
  ["End", endSession("terminated"), []],
])("leaves no stale notification after %s", async (_name, action, expected) => {
  const { device, dispatchAction } = await startDriverSession("1:00 epinephrine");
  await dispatchAction(action);
  expect(describePending(device)).toEqual(expected);
});

it.each([
  ["states a reminder's condition", {}, { body: "If still compromised: 1 mg" }],
  ["follows a language change", { language: "zh-Hant" }, { title: "Atropine 時間到" }],
  ["follows the reminder-sound setting", { reminderSoundOn: false }, { hasSound: false }],
])("%s", async (_name, settings, expected) => {
  const { device, dispatchAction } = await startDriverSession("0:01 pulse, 0:10 atropine");
  await dispatchAction(settingsChanged(settings));
  expect(device.getPendingNotifications()).toMatchObject([expected]);
});

it("schedules nothing without permission", async () => {
  const device = createFakeDevice();
  device.allowsNotifications = false;
  await startDriverSession("1:00 epinephrine", device);
  expect(describePending(device)).toEqual([]);
});

it("schedules nothing in an idle session", async () => {
  const { device } = await startDriverSession("0:00 on");
  device.sleepFor(HOUR_MS);
  await jest.advanceTimersByTimeAsync(0);
  expect(describePending(device)).toEqual([]);
});
