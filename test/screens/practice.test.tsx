import { screen } from "@testing-library/react-native";
import { SCENARIO_IDS } from "../../src/record/megacodeRecord";
import {
  advanceTime,
  expectStep,
  launchApp,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  relaunchApp,
  selectSegment,
} from "../support/screenDriver";
import { tEnglish } from "../support/translators";

const RHYTHM_NAMES =
  /\b(p?VT|VF|PEA|SVT|AF)\b|asystol|brady|tachy|block|mobitz|torsades|junctional|fibrillat|shockable/i;

function launchPractice(scenarioId, script, duration, isCoached = false) {
  return launchIntoSession(script, duration, { scenarioId, practice: { seed: 1, isCoached } });
}

describe.each(SCENARIO_IDS)("%s", (scenarioId) => {
  it.each([
    ["", "0:05"],
    ["0:01 on, 5:10 off, 5:13 procedure clueRequest", "5:15"],
  ])('gives no rhythm away after "%s"', async (script, duration) => {
    await launchPractice(scenarioId, script, duration);

    expect([
      ...screen.queryAllByText(RHYTHM_NAMES),
      ...screen.queryAllByLabelText(RHYTHM_NAMES),
    ]).toEqual([]);
  });
});

it("gives a screen reader the strip's features", async () => {
  await launchPractice("refractoryVf", "", "0:05");

  expect(screen.getByLabelText("ECG: chaotic waves with no complexes")).toBeOnTheScreen();
});

it("lists no rhythm among the cases", async () => {
  await launchApp();
  await pressControls("Start Megacode", "Practise alone");

  expect(screen.queryByText(RHYTHM_NAMES)).not.toBeOnTheScreen();
});

describe("a run in PEA", () => {
  let device;
  beforeEach(async () => {
    device = await launchPractice("hypovolemicPea", "0:00 on, 0:05 pea, 0:06 epinephrine", "0:10");
  });

  it("skips to the next rhythm check", async () => {
    await pressControl("Skip ahead");

    expect(screen.getByText("02:00")).toBeOnTheScreen();
  });

  it("keeps skipped time across a relaunch", async () => {
    await pressControl("Skip ahead");
    await relaunchApp(device);

    expect(screen.getByText("02:00")).toBeOnTheScreen();
  });

  it("sounds no reminder", async () => {
    await advanceTime("3:10");

    expect(device.speaker.tones).toEqual([]);
  });

  it("schedules no notification", () => {
    expect(device.getPendingNotifications()).toEqual([]);
  });

  it("shows no reminder when minimized", async () => {
    await pressControls("Skip ahead", "Skip ahead", "Minimise session");

    expect(screen.queryByText(/Epinephrine/)).not.toBeOnTheScreen();
  });

  it("gives a clue on request", async () => {
    await pressControls("Ask for clues");

    expect(screen.getByText("She is white, and her thigh is tense and swollen.")).toBeOnTheScreen();
  });

  it("leaves a real session one confirmation away", async () => {
    await pressControls(
      "Minimise session",
      "Start Live Session",
      tEnglish("confirmations.replaceSession.confirm"),
    );

    expect(device.getStoredRecords().at(-1).session.kind).toBe("live");
  });
});

it("shows the prompts with the coach", async () => {
  await launchPractice("hypovolemicPea", "0:00 on, 0:05 pea", "0:10", true);

  expect(screen.getByRole("button", { name: /^Log dose/ })).toBeOnTheScreen();
});

it("stops the clicks when the case ends in an arrest", async () => {
  const device = await launchPractice("refractoryVf", "0:00 on", "11:58");
  await advanceTime("0:03");

  expect(device.speaker.track).toBeNull();
});

describe("the debrief of a wrong dose", () => {
  beforeEach(async () => {
    await launchPractice("sinusBradycardia", "0:00 pulse", "0:05");
    await pressControls(
      "Rhythm",
      "Sinus brady",
      "Drug",
      "0.1 mg Atropine",
      "End",
      "End and see the debrief",
    );
  });

  it("calls it critical", () => {
    expect(screen.getByText("Critical: wrong amount, Atropine 0.1 mg")).toBeOnTheScreen();
  });

  it("links to the protocol step", async () => {
    await pressControls("Give atropine");

    expectStep("Give atropine");
  });

  it("is kept under Training", async () => {
    await pressControls("Back");
    await openTab("History");
    await selectSegment("history-view", "Training");

    expect(screen.getByRole("button", { name: "Practice" })).toHaveTextContent(/1 of 2/);
  });
});
