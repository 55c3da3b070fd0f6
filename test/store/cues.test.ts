import { endSession } from "../../src/store/thunks/sessionThunks";
import { createFakeDevice, createPendingPromise } from "../support/fakeDevice";
import { startDriverSession } from "../support/runtimeDriver";

async function runUntil(script, time, device = createFakeDevice()) {
  const { advanceTo } = await startDriverSession(script, device);
  await advanceTo(time);
  return device;
}

describe("voice", () => {
  it("speaks the rhythm check, then the drug, then the time", async () => {
    const { spokenTexts } = await runUntil("1:00 epinephrine", "4:10");
    expect(spokenTexts.slice(-3)).toEqual([
      "Check the rhythm.",
      "Epinephrine is due.",
      "four minutes",
    ]);
  });

  it("drops a waiting reminder once its dose is logged", async () => {
    const { spokenTexts } = await runUntil("1:00 epinephrine, 4:01 epinephrine", "4:10");
    expect(spokenTexts).not.toContain("Epinephrine is due.");
  });

  it("is silent when turned off", async () => {
    const { spokenTexts } = await runUntil(
      "0:00 on",
      "2:10",
      createFakeDevice({ settings: { voiceOn: false } }),
    );
    expect(spokenTexts).toEqual([]);
  });

  it.each([
    ["1:01", true],
    ["1:02", false],
  ])("at %s has the metronome ducked: %s", async (time, expected) => {
    const { speaker } = await runUntil("0:00 on", time);
    expect(speaker.isDucked).toBe(expected);
  });

  it("restores the volume when an utterance never finishes", async () => {
    const device = createFakeDevice();
    device.services.speech.speakText = createPendingPromise;
    const { speaker } = await runUntil("0:00 on", "1:08", device);
    expect(speaker.isDucked).toBe(false);
  });
});

describe("tones", () => {
  it("sounds simultaneous cues one after the other", async () => {
    const { speaker } = await runUntil("1:00 epinephrine", "4:05");
    expect(speaker.tones).toEqual(["rhythmCheck", "rhythmCheck", "reminder"]);
  });

  it("omits only the drug tone when the reminder sound is off", async () => {
    const { speaker } = await runUntil(
      "0:10 epinephrine",
      "3:30",
      createFakeDevice({ settings: { reminderSoundOn: false } }),
    );
    expect(speaker.tones).toEqual(["rhythmCheck"]);
  });
});

describe("haptics", () => {
  it("confirms the airway, then marks each breath", async () => {
    const { haptics } = await runUntil("0:01 airway", "0:20");
    expect(haptics).toEqual(["confirmation", "breath", "breath", "breath"]);
  });

  it("alerts when a reminder falls due", async () => {
    const { haptics } = await runUntil("0:01 pulse, 0:10 adenosine", "1:15");
    expect(haptics.at(-1)).toBe("alert");
  });
});

it("announces prompts to a screen reader, and never the time", async () => {
  const { announcements } = await runUntil("0:10 epinephrine", "3:30");
  expect(announcements).toEqual(["Check the rhythm.", "Epinephrine is due."]);
});

describe("keep-awake", () => {
  it.each([true, false])("follows the setting %s during a session", async (keepAwake) => {
    const device = await runUntil("", "0:01", createFakeDevice({ settings: { keepAwake } }));
    expect(device.isScreenKeptAwake).toBe(keepAwake);
  });

  it("ends with the session", async () => {
    const { device, dispatchAction } = await startDriverSession();
    await dispatchAction(endSession(null));
    expect(device.isScreenKeptAwake).toBe(false);
  });
});
