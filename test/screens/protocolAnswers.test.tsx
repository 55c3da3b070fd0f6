import { screen } from "@testing-library/react-native";
import { describeEvent } from "../../src/format/describeEvent";
import { summarizeRecord } from "../../src/session/sessionSummary";
import {
  advanceTime,
  expectStep,
  launchApp,
  launchIntoSession,
  openStepByTitle,
  openTab,
  pressControls,
  relaunchApp,
} from "../support/screenDriver";
import { tEnglish } from "../support/translators";

async function openProtocol(script, protocolName, duration = "2:00") {
  const device = await launchIntoSession(script, duration);
  await pressControls("Protocols", protocolName);
  return device;
}

function getLoggedTexts(device) {
  return device
    .getStoredEvents()
    .filter((event) => !event.isVoided)
    .map((event) => describeEvent(event, tEnglish));
}

describe('"Log ROSC" in the arrest protocol', () => {
  let device;

  beforeEach(async () => {
    device = await openProtocol("0:00 on, 0:10 pea, 1:00 epinephrine", "Cardiac arrest");
    await pressControls("Log ROSC");
  });

  it("stops the clicks", () => {
    expect(device.speaker.track).toBeNull();
  });

  it("leaves nothing to fall due", async () => {
    await advanceTime("3:00");

    expect(device.speaker.tones).not.toContain("reminder");
  });

  it("returns to the arrest step on Undo", async () => {
    await pressControls("Undo");

    expectStep("Continue CPR and epinephrine");
  });
});

describe('"Pulse lost" from the tachycardia protocol', () => {
  let device;

  beforeEach(async () => {
    device = await openProtocol(
      "0:00 pulse, 0:05 monomorphicVt, 0:10 adenosine",
      "Tachycardia",
      "0:32",
    );
    await pressControls("Getting worse", "Pulse lost");
  });

  it("opens the Live Session, with CPR still to start", () => {
    expect(screen.getByRole("button", { name: "Start CPR" })).toBeOnTheScreen();
  });

  it("ends the adenosine reminder", async () => {
    await advanceTime("1:00");

    expect(screen.queryByLabelText(/^Log dose/)).not.toBeOnTheScreen();
  });

  it("times the first shock from that tap", async () => {
    await advanceTime("1:38");
    await pressControls("Shock", "200 J");

    expect(summarizeRecord(device.getStoredRecords()[0]).episodes[0]).toMatchObject({
      firstShockDelayMs: 100_000,
      firstRhythm: "shockable",
    });
  });
});

describe("adenosine that reveals pre-excited flutter", () => {
  let device;

  beforeEach(async () => {
    device = await openProtocol("0:00 pulse, 0:10 svt", "Tachycardia");
    await openStepByTitle("Give adenosine");
    await pressControls("Log dose", "It revealed flutter or AF", "Pre-excitation (WPW)");
  });

  it("logs each answer as worded", () => {
    expect(getLoggedTexts(device).slice(3)).toEqual([
      "Flutter or AF",
      "Pre-excitation with AF or flutter",
    ]);
  });

  it("says in the session bar what was logged", () => {
    expect(screen.getByText(/^Logged: Pre-excitation/)).toBeOnTheScreen();
  });

  it("is not due a minute later", async () => {
    await advanceTime("1:00");

    expect(screen.queryByText("Adenosine due")).not.toBeOnTheScreen();
  });

  it("is no longer ordered by its step", async () => {
    await pressControls("Back", "Back");

    expect(screen.queryByText(/12 mg|^Give adenosine$/)).not.toBeOnTheScreen();
  });

  it("logs nothing for the same finding again", async () => {
    await pressControls("Back", "Pre-excitation (WPW)");

    expect(getLoggedTexts(device)).toHaveLength(5);
  });

  it("keeps its step across a relaunch", async () => {
    await relaunchApp(device);
    await pressControls("Protocols");

    expectStep("Cardiovert pre-excited AF");
  });

  it("loses its step when the phase changes elsewhere", async () => {
    await pressControls(/^Session/, "Pulse lost: start CPR", "Pause CPR", "ROSC");

    expect(screen.getByRole("button", { name: "Post-ROSC care" })).toBeOnTheScreen();
  });
});

it("logs the vagal maneuver with its result", async () => {
  const device = await openProtocol("0:00 pulse", "Tachycardia");

  await openStepByTitle("Try a modified Valsalva");
  await pressControls("Converted");

  expect(getLoggedTexts(device)).toEqual(["Pulse present", "Vagal manoeuvre", "Converted"]);
});

describe("an Assessment that finds a slow pulse", () => {
  let device;

  beforeEach(async () => {
    device = await launchIntoSession("", "0:10");
    await pressControls(
      "Minimise session",
      "Assessment",
      "Responsive",
      "Under 60/min",
      "Log to session: Pulse present",
    );
  });

  it("is one row", () => {
    expect(getLoggedTexts(device)).toEqual(["Assessment: Responsive → Under 60/min"]);
  });

  it("shows that it is logged", () => {
    expect(screen.getByText("Logged at 00:14")).toBeOnTheScreen();
  });

  it.each(["Pulse lost: start CPR", "Brady"])('makes the Live Session show "%s"', async (text) => {
    await pressControls(/^Session/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe("the tachycardia protocol during an arrest", () => {
  it("says that it is for reading", async () => {
    await openProtocol("0:00 on", "Tachycardia");

    expect(screen.getByText("Reading only")).toBeOnTheScreen();
  });

  it("logs no answer", async () => {
    const device = await openProtocol("0:00 on", "Tachycardia");

    await openStepByTitle("Is the rhythm causing instability?");
    await pressControls("Stable");

    expect(getLoggedTexts(device)).toEqual(["CPR started"]);
  });
});

it.each([
  ["", "Bradycardia", "Pulse present", "Pulse present"],
  ["0:00 pulse", "Cardiac arrest", "Pulse lost", "Cardiac arrest"],
])('after "%s", %s leads with "%s"', async (script, protocolName, buttonName, expected) => {
  const device = await openProtocol(script, protocolName);

  await pressControls(buttonName);

  expect(getLoggedTexts(device).at(-1)).toBe(expected);
});

it("starts a session from a step's Log button, with the pulse and no earlier answer", async () => {
  const device = await launchApp();
  await openTab("Protocols");

  await pressControls("Bradycardia", "Too slow");
  await openStepByTitle("Give atropine");
  await pressControls("Log dose, Atropine 1 mg, Starts a session");

  expect(getLoggedTexts(device)).toEqual(["Pulse present", "Atropine 1 mg"]);
});

it.each([
  ["0:00 on", "Is the rhythm shockable?"],
  ["0:00 on, 0:05 shock, 1:58 vf", "Shock, CPR, then epinephrine"],
  ["0:00 on, 0:05 shock, 0:10 shock, 1:58 vf", "Shock, CPR, then an antiarrhythmic"],
  ["0:00 on, 0:05 asystole", "Epinephrine now, CPR for 2 min"],
  ["0:00 on, 0:05 asystole, 0:10 finding cardiacSurgery", "Treat reversible causes"],
])('after "%s" the arrest protocol opens at "%s"', async (script, expected) => {
  await openProtocol(script, "Cardiac arrest");

  expectStep(expected);
});

it("orders no shock in the arrest protocol once the owed one is logged", async () => {
  await openProtocol("0:00 on, 1:58 vf", "Cardiac arrest");

  await pressControls("Log shock");

  expect(screen.queryByRole("button", { name: "Log shock" })).not.toBeOnTheScreen();
});
