import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createDeviceAudio } from "../../src/services/device/deviceAudio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLICKS = { clickRateBpm: 110, hasBreaths: false };
const BREATHS = { clickRateBpm: null, hasBreaths: true };

let audio;
let player;
let writeFile;

function createMockPlayer() {
  const listeners = new Set();
  const recordCall = (description, changes) =>
    Object.assign(player, changes).calls.push(description);
  return {
    calls: [],
    paused: true,
    loadError: null,
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    replace({ uri }) {
      recordCall(`replace ${uri}`, { isLoaded: false, loop: false });
      setTimeout(() =>
        Object.assign(player, { isLoaded: !player.loadError }).emitStatus({
          error: player.loadError,
        }),
      );
    },
    seekTo: async (...request) => recordCall(`seek ${request}`),
    play: () => recordCall(`play loop=${player.loop} loaded=${player.isLoaded}`, { paused: false }),
    pause: () => recordCall("pause", { paused: true }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createMockPlayer();
  createAudioPlayer.mockReturnValue(player);
  writeFile = jest.fn(async (fileName) => fileName);
  audio = createDeviceAudio({ writeFile });
});

it("sets the audio mode once, for silent mode and the background", async () => {
  await Promise.all([audio.prepareSounds(110), audio.playTrack(CLICKS, 0)]);
  expect(setAudioModeAsync.mock.calls).toEqual([
    [
      {
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        allowsRecording: false,
        interruptionMode: "mixWithOthers",
      },
    ],
  ]);
});

it("pauses, loads, seeks exactly and loops, one change at a time", async () => {
  await Promise.all([audio.playTrack(BREATHS, 4200), audio.stopTrack()]);
  expect(player.calls).toEqual([
    "pause",
    "replace track-0-breaths.wav",
    "seek 4.2,0,0",
    "play loop=true loaded=true",
    "pause",
  ]);
});

it("does not touch a track that is already playing", async () => {
  await audio.playTrack(CLICKS, 0);
  player.calls = [];
  await audio.playTrack(CLICKS, 3000);
  expect(player.calls).toEqual([]);
});

it("writes no file in a tap once the sounds are prepared", async () => {
  await audio.prepareSounds(110);
  writeFile.mockClear();
  await Promise.all([
    audio.playTrack(CLICKS, 0),
    audio.playTrack(BREATHS, 0),
    audio.playTone("reminder"),
  ]);
  expect(writeFile).not.toHaveBeenCalled();
});

it("writes a track again after it fails to load", async () => {
  player.loadError = "File not found";
  await audio.playTrack(CLICKS, 0).catch(() => {});
  player.loadError = null;
  await audio.playTrack(CLICKS, 0);
  expect(writeFile).toHaveBeenCalledTimes(2);
});

it("reports the position from status events", async () => {
  const listener = jest.fn();
  audio.addProgressListener(listener);
  await audio.playTrack(CLICKS, 0);
  player.emitStatus({ playing: true, currentTime: 1.5 });
  expect(listener).toHaveBeenCalledWith({ track: CLICKS, positionMs: 1500 });
});

it("pauses a player that the system resumes after the track was stopped", async () => {
  await audio.playTrack(CLICKS, 0);
  await audio.stopTrack();
  player.paused = false;
  player.emitStatus({ playing: true, currentTime: 1 });
  expect(player.paused).toBe(true);
});

it("resumes a player that the system pauses", async () => {
  await audio.playTrack(CLICKS, 0);
  player.emitStatus({ playing: true, currentTime: 1 });
  player.paused = true;
  player.emitStatus({ playing: false, currentTime: 1 });
  expect(player.paused).toBe(false);
});
