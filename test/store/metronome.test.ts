import { getTimeSinceBreathMs } from "../../src/session/ventilation";
import { selectBreathOriginMs } from "../../src/store/selectors/audioSelectors";
import { metronomeOverridden } from "../../src/store/slices/activeRecordSlice";
import { settingsChanged } from "../../src/store/slices/settingsSlice";
import { endSession, startSession } from "../../src/store/thunks/sessionThunks";
import { createFakeDevice, rejectCall } from "../support/fakeDevice";
import { launchDriver, relaunchDriver, startDriverSession } from "../support/runtimeDriver";

const CLICKS = { clickRateBpm: 110, hasBreaths: false };
const SILENCE = { clickRateBpm: null, hasBreaths: false };
const BREATHS = { clickRateBpm: null, hasBreaths: true };

it.each([
  ["runs silently before CPR", "", SILENCE],
  ["runs silently while a dose with a pulse is pending", "0:01 pulse, 0:02 atropine", SILENCE],
  ["stops with a pulse and nothing pending", "0:01 pulse", null],
  ["stops after the last cue has sounded", "0:01 pulse, 0:02 atropine, 3:13 note x", null],
  ["clicks while CPR is on", "0:01 on", CLICKS],
  ["runs silently in a pause", "0:01 on, 0:05 off", SILENCE],
  ["adds breaths with an advanced airway", "0:01 on, 0:02 airway", { ...CLICKS, hasBreaths: true }],
  ["keeps the breaths in a pause", "0:01 on, 0:02 airway, 0:05 off", BREATHS],
  ["keeps the breaths after ROSC", "0:01 on, 0:02 airway, 0:05 rosc", BREATHS],
])("%s", async (_name, script, expected) => {
  const { device } = await startDriverSession(script);
  expect(device.speaker.track).toEqual(expected);
});

it.each([
  ["keeps the breaths when muted", metronomeOverridden(false), BREATHS],
  [
    "keeps the breaths with the metronome setting off",
    settingsChanged({ metronomeOn: false }),
    BREATHS,
  ],
  [
    "follows a new rate at once",
    settingsChanged({ metronomeRate: 120 }),
    { clickRateBpm: 120, hasBreaths: true },
  ],
  ["stops at End", endSession("terminated"), null],
])("%s", async (_name, action, expected) => {
  const { device, dispatchAction } = await startDriverSession("0:01 on, 0:02 airway");
  await dispatchAction(action);
  expect(device.speaker.track).toEqual(expected);
});

it("does not carry a mute into the next session", async () => {
  const { device, dispatchAction, playScript } = await startDriverSession();
  await dispatchAction(metronomeOverridden(false));
  await dispatchAction(startSession());
  await playScript("0:01 on");
  expect(device.speaker.track).toEqual(CLICKS);
});

it("prepares the sounds before any session", async () => {
  const { device } = await launchDriver();
  await jest.advanceTimersByTimeAsync(1000);
  expect(device.services.audio.prepareSounds).toHaveBeenCalledWith(110);
});

it("keeps the breath schedule when the track changes", async () => {
  const { device } = await startDriverSession("0:01 on, 0:02 airway, 0:12 off");
  expect(device.speaker.startPositionMs).toBe(4200);
});

it("moves the breath countdown to a track that started a second late", async () => {
  const device = createFakeDevice();
  const { playTrack } = device.services.audio;
  device.services.audio.playTrack = async (...request) =>
    setTimeout(() => playTrack(...request), 1000);
  const { advanceTo, getState } = await startDriverSession("0:10 airway", device);
  await advanceTo("0:13");
  expect(getTimeSinceBreathMs(selectBreathOriginMs(getState()), 13_000)).toBe(2000);
});

it("resumes after an interruption", async () => {
  const { device, advanceTo } = await startDriverSession("0:01 on");
  device.speaker.interruptPlayback();
  await advanceTo("0:04");
  expect(device.speaker.track).toEqual(CLICKS);
});

it("reports stopped audio when resuming fails", async () => {
  const { device, advanceTo, getState } = await startDriverSession("0:01 on");
  device.services.audio.playTrack = rejectCall;
  device.speaker.interruptPlayback();
  await advanceTo("0:07");
  expect(getState().device.isAudioStopped).toBe(true);
});

it("resumes after a relaunch", async () => {
  const { device } = await startDriverSession("0:01 on");
  await relaunchDriver(device);
  expect(device.speaker.track).toEqual(CLICKS);
});

it("holds the lock-screen session during a session", async () => {
  const { device } = await startDriverSession();
  expect(device.speaker.lockScreenTitle).toBe("CodeTempo session");
});

it("releases the lock-screen session at End", async () => {
  const { device, dispatchAction } = await startDriverSession();
  await dispatchAction(endSession(null));
  expect(device.speaker.lockScreenTitle).toBeNull();
});
