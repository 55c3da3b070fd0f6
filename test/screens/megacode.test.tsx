import { fireEvent, screen } from "@testing-library/react-native";
import { parse } from "csv-parse/sync";
import { buildRecord } from "../../dev/samples/buildRecord";
import { MAX_STUDENT_LABEL_LENGTH } from "../../src/input/limits";
import { RUBRIC_ITEM_IDS } from "../../src/record/megacodeRecord";
import { createFakeDevice } from "../support/fakeDevice";
import {
  advanceTime,
  launchApp,
  launchIntoReview,
  launchIntoSession,
  openTab,
  pressControl,
  pressControls,
  pressKeys,
  relaunchApp,
  selectSegment,
  typeText,
} from "../support/screenDriver";

const ALL_ITEMS_PASSED = Object.fromEntries(RUBRIC_ITEM_IDS.map((itemId) => [itemId, true]));

describe("setup", () => {
  let device;
  beforeEach(async () => {
    device = await launchApp();
    await pressControl("Start Megacode");
  });

  it.each([
    ["Blackouts at home", ["rhythm"]],
    ["Collapse in the corridor", []],
  ])('starts "%s" with the events %j', async (title, expected) => {
    await pressControl(title, "radio");
    await pressControl("Start scenario");
    expect(device.getStoredEvents().map((event) => event.type)).toEqual(expected);
  });

  it("names the limit for a long student label", async () => {
    await typeText("Student label (optional)", "x".repeat(MAX_STUDENT_LABEL_LENGTH + 1));
    expect(
      screen.getByText("The limit is 60 characters. Remove 1 to save this."),
    ).toBeOnTheScreen();
  });
});

describe("a run", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoSession("0:00 on", "0:10", { scenarioId: "refractoryVf" });
  });

  it("logs the change of stage in one tap", async () => {
    await pressControl("Next, PEA");

    expect(device.getStoredEvents().at(-1)).toMatchObject({
      type: "stage",
      payload: { stageIndex: 1 },
    });
  });

  it("keeps a tick across a relaunch", async () => {
    await pressControls(/^1 of 3/);
    await pressControl("Gives everyone a role", "checkbox");
    await relaunchApp(device);

    expect(screen.getByText("Training · score 9")).toBeOnTheScreen();
  });

  it("shows no item of another stage", async () => {
    await pressControls(/^1 of 3/);

    expect(screen.queryByText("Recognises ROSC")).not.toBeOnTheScreen();
  });

  it("hands an item back to the timeline on a second tap", async () => {
    await pressControls("Megacode");
    await pressControl("CCF 60% or more", "checkbox");
    await advanceTime("0:01");
    await pressControl("CCF 60% or more", "checkbox");

    expect(device.getStoredRecords()[0].session.marks).toEqual({});
  });

  it("records a wrong dose with no question", async () => {
    await pressControls("Drug", "Other, Epinephrine, Cardiac arrest");
    await pressKeys("10");
    await pressControls("Save", "End", "End and score");

    expect(screen.getByText(/Epinephrine 10 mg, not 1 mg$/)).toBeOnTheScreen();
  });

  it("names no rhythm on the monitor", async () => {
    await pressControls("Pause CPR", "Show the monitor");

    expect([screen.queryByText(/VF|PEA/), screen.queryByLabelText(/VF|PEA/)]).toEqual([null, null]);
  });

  it.each(["Resume training", "Start Live Session"])(
    'offers "%s" on Home when it is minimised',
    async (name) => {
      await pressControls("Minimise session");

      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );

  it("asks before saving items that were never judged", async () => {
    await pressControls("End", "End and score", "Save score");

    expect(screen.getByText("Save with 21 items not judged?")).toBeOnTheScreen();
  });
});

it("tests one student on four stages in 36 taps or fewer", async () => {
  // Each row is followed by a cycle of CPR.
  const tapRows = [
    [
      "Start Megacode",
      "Start scenario",
      "Drug",
      /^1 mg Atropine/,
      "Next, pVT",
      "Start CPR",
      "Pause CPR",
      "pVT",
      "Log 200 J",
      /^Resume CPR\s+\d/,
    ],
    ["Pause CPR", "pVT", "Log 200 J", /^Resume CPR\s+\d/, "Log dose"],
    ["Pause CPR", "pVT", "Log 200 J", /^Resume CPR\s+\d/, "Log dose"],
    ["Pause CPR", "Next, PEA", /^Resume CPR\s+\d/, "Log dose"],
    ["Pause CPR", "PEA", /^Resume CPR\s+\d/],
    ["Pause CPR", "Next, ROSC", "Finish", "End and score", "Tick the rest", "Save score"],
  ];
  await launchApp();
  for (const names of tapRows) {
    for (const name of names) {
      fireEvent.press(screen.queryByLabelText(name) ?? screen.getByRole("button", { name }));
      await advanceTime("0:01");
    }
    await advanceTime("1:58");
  }

  expect(tapRows.flat().length).toBeLessThanOrEqual(36);
  expect(screen.getByLabelText("Score 100, Pass")).toBeOnTheScreen();
});

describe("class results", () => {
  const createRun = (id, failedIds, options) =>
    buildRecord({
      id,
      studentLabel: id,
      scenarioId: "hypovolemicPea",
      script: "0:00 on",
      isScored: true,
      marks: {
        ...ALL_ITEMS_PASSED,
        ...Object.fromEntries(failedIds.map((itemId) => [itemId, false])),
      },
      ...options,
    });

  let device;
  beforeEach(async () => {
    const records = [
      createRun("Ann", ["closedLoop"], { script: "0:00 on, 1:00 shock" }),
      createRun("=Bo", ["closedLoop", "assignsRoles", "summarizesAloud"]),
      createRun("Cy", []),
      createRun("Di", [], { isScored: false }),
    ];
    device = await launchApp(createFakeDevice({ records }));
    await openTab("History");
    await selectSegment("history-view", "Training");
  });

  it.each([
    "3 students · 2 passed",
    "1 of 3",
    "1 run",
    "1 run is not scored yet.",
    /1 critical error/,
  ])('show "%s"', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("export as one CSV", async () => {
    await pressControls("Export");
    const rows = parse(device.sharedFiles[0].content, { bom: true });

    expect(rows.map((row) => row.slice(2).join()).sort()).toEqual([
      "'=Bo,hypovolemicPea,5,20,20,20,20,85,notPassed,",
      "Ann,hypovolemicPea,15,20,20,20,20,95,pass,shockedNonShockable",
      "Cy,hypovolemicPea,20,20,20,20,20,100,pass,",
      "Di,hypovolemicPea,,,,,,,notScored,",
      "student,scenario,leadership,cpr,rhythm,electrical,drugs,total,verdict,critical_errors",
    ]);
  });
});

describe("an ended run", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoReview({
      scenarioId: "hypovolemicPea",
      studentLabel: "Student 1",
      script: "0:00 on, 0:10 pea, 0:30 shock",
      marks: ALL_ITEMS_PASSED,
    });
  });

  it('shows "Not scored" until the score is saved', () => {
    expect(screen.getByText("Not scored")).toBeOnTheScreen();
  });

  it("locks the score once it is saved", async () => {
    await pressControls("Score this run", "Save score");
    expect(screen.queryByText("Score this run")).not.toBeOnTheScreen();
  });

  it("shows the saved score in the session's row", async () => {
    await pressControls("Score this run", "Save score", "Back");
    expect(screen.getByText("Pass 100")).toBeOnTheScreen();
  });

  it("calls out a shock for PEA even on a pass", async () => {
    await pressControls("Score this run", "Save score");
    expect(screen.getByLabelText("Score 100, Pass, 1 critical error")).toBeOnTheScreen();
  });

  it("drops an error that the instructor withdraws", async () => {
    await pressControls("Score this run", "Withdraw", "Save score");

    expect(screen.getByLabelText("Score 100, Pass")).toBeOnTheScreen();
  });

  it("starts the next student on the same scenario with nothing carried over", async () => {
    await pressControls("Next student", "Start scenario");
    expect(device.getStoredRecords().at(-1)).toMatchObject({
      session: { scenarioId: "hypovolemicPea", studentLabel: null, score: null },
      events: [],
    });
  });
});

it("keeps the instructor on the run after logging that the student said stable", async () => {
  await launchIntoSession("0:00 pulse", "0:10", { scenarioId: "stableSvt" });

  await pressControls("Rhythm", "SVT", /^Stable, /);

  expect(screen.getByRole("button", { name: "Show the monitor" })).toBeOnTheScreen();
});
