import { screen } from "@testing-library/react-native";
import { MAX_STUDENT_LABEL_LENGTH } from "../../src/input/limits";
import { RUBRIC_ITEM_IDS } from "../../src/record/megacodeRecord";
import {
  launchApp,
  launchIntoReview,
  launchIntoSession,
  pressControl,
  pressControls,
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
    device = await launchIntoSession("", "0:10", { scenarioId: "refractoryVf" });
    await pressControls("Stage 1 of 3");
  });

  it("logs the change of stage", async () => {
    await pressControl("Next stage");
    expect(device.getStoredEvents()).toMatchObject([{ type: "stage", payload: { stageIndex: 1 } }]);
  });

  it("keeps a tick across a relaunch", async () => {
    await selectSegment("instructor-view", "Rubric");
    await pressControl("Gives everyone a role", "checkbox");
    await relaunchApp(device);
    expect(screen.getByText("Training · score 5")).toBeOnTheScreen();
  });
});

describe("an ended run", () => {
  let device;
  beforeEach(async () => {
    device = await launchIntoReview({
      scenarioId: "hypovolemicPea",
      studentLabel: "Student 1",
      script: "0:00 pea, 0:30 shock",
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
    expect(screen.getByText("Shock given for a non-shockable rhythm at 00:30")).toBeOnTheScreen();
  });

  it("starts the next student on the same scenario with nothing carried over", async () => {
    await pressControls("Next student", "Start scenario");
    expect(device.getStoredRecords().at(-1)).toMatchObject({
      session: { scenarioId: "hypovolemicPea", studentLabel: null, score: null },
      events: [],
    });
  });
});
