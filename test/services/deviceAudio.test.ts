import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createDeviceAudio } from "../../src/services/device/deviceAudio";
import { createPendingPromise } from "../support/fakeDevice";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLICKS = { clickRateBpm: 110, hasBreaths: false };
const BREATHS = { clickRateBpm: null, hasBreaths: true };

let audio;
let players;
let writeFile;

/** It has no `replace`, so a call to that would fail the test. */
function createMockPlayer({ uri }) {
  const listeners = new Set();
  const player = {
    uri,
    paused: true,
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    seekTo: jest.fn(async () => {}),
    play: () => Object.assign(player, { paused: false }),
    pause: () => Object.assign(player, { paused: true }),
    remove: () => players.splice(players.indexOf(player), 1),
  };
  setTimeout(() => player.emitStatus({ isLoaded: true }));
  players.push(player);
  return player;
}

function getPlayer(uri = "track-110.wav") {
  return players.find((player) => player.uri === uri);
}

function listPlayingUris() {
  return players
    .filter((player) => !player.paused)
    .map((player) => player.uri)
    .sort();
}

async function settleCall(promise) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(4000)]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  players = [];
  createAudioPlayer.mockImplementation(createMockPlayer);
  setAudioModeAsync.mockResolvedValue();
  writeFile = jest.fn(async (fileName) => fileName);
  audio = createDeviceAudio({ writeFile });
});

it.each([
  ["a cache write", () => writeFile],
  ["the audio-mode call", () => setAudioModeAsync],
])("plays on the next attempt after %s hangs", async (_name, getMock) => {
  getMock().mockImplementationOnce(createPendingPromise);
  await settleCall(audio.playTrack(CLICKS, 0));
  await settleCall(audio.playTrack(CLICKS, 0));

  expect(listPlayingUris()).toContain("track-110.wav");
});

it("does not start a track that was stopped while it loaded", async () => {
  await settleCall(Promise.all([audio.playTrack(CLICKS, 0), audio.stopTrack()]));

  expect(listPlayingUris()).toEqual([]);
});

describe("with the sounds prepared", () => {
  beforeEach(() => settleCall(audio.prepareSounds(110)));

  it("has set the audio mode once, for silent mode and the background", () => {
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

  it("starts on the first beat before the call returns", () => {
    audio.playTrack(CLICKS, 198);

    expect(getPlayer()).toMatchObject({ paused: false, loop: true });
    expect(getPlayer().seekTo.mock.calls).toEqual([[0.198, 0, 0]]);
  });

  it("changes track by changing player, over the silent track", async () => {
    await audio.playTrack(CLICKS, 198);
    await audio.playTrack(BREATHS, 4200);

    expect(listPlayingUris()).toEqual(["track-0-breaths.wav", "track-0.wav"]);
  });

  it("does not start a track that was stopped during its seek", async () => {
    await Promise.all([audio.playTrack(BREATHS, 4200), audio.stopTrack()]);

    expect(listPlayingUris()).toEqual([]);
  });

  it("does not seek a track that is already playing", async () => {
    await audio.playTrack(CLICKS, 198);
    await audio.playTrack(CLICKS, 3000);

    expect(getPlayer().seekTo).toHaveBeenCalledTimes(1);
  });

  it("writes no file in a tap", async () => {
    writeFile.mockClear();
    await Promise.all([
      audio.playTrack(CLICKS, 0),
      audio.playTrack(BREATHS, 0),
      audio.playTone("reminder"),
    ]);

    expect(writeFile).not.toHaveBeenCalled();
  });

  it("writes a track again after its player fails", async () => {
    writeFile.mockClear();
    getPlayer().emitStatus({ error: "File not found" });
    await settleCall(audio.playTrack(CLICKS, 0));

    expect(writeFile).toHaveBeenCalledWith("track-110.wav", expect.anything());
  });

  it("releases the players of an earlier rate", async () => {
    await settleCall(audio.prepareSounds(120));

    expect(getPlayer("track-110.wav")).toBeUndefined();
  });

  it("reports the position of the audible track only", async () => {
    const listener = jest.fn();
    audio.addProgressListener(listener);
    await audio.playTrack(CLICKS, 0);
    getPlayer().emitStatus({ playing: true, currentTime: 1.5 });
    getPlayer("track-0.wav").emitStatus({ playing: true, currentTime: 9 });

    expect(listener.mock.calls).toEqual([[{ track: CLICKS, positionMs: 1500 }]]);
  });

  it("pauses a player that the system resumes after the track was stopped", async () => {
    await audio.playTrack(CLICKS, 0);
    await audio.stopTrack();
    getPlayer().play().emitStatus({ playing: true, currentTime: 1 });

    expect(listPlayingUris()).toEqual([]);
  });

  it("resumes a player that the system pauses", async () => {
    await audio.playTrack(CLICKS, 0);
    getPlayer().emitStatus({ playing: true, currentTime: 1 });
    getPlayer().pause().emitStatus({ playing: false, currentTime: 1 });

    expect(getPlayer().paused).toBe(false);
  });
});
