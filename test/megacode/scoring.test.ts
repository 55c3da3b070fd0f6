import { describeFailureReasons } from "../../src/format/describeScore";
import { EVIDENCE_RULES, getRubric, getStageItemIds } from "../../src/megacode/rubric";
import { SCENARIOS } from "../../src/megacode/scenarios";
import { isPassingScore } from "../../src/megacode/verdict";
import { RUBRIC_ITEM_IDS, SCENARIO_IDS } from "../../src/record/megacodeRecord";
import { createCorrectRunScript } from "../support/correctRunScript";
import { gradeScript } from "../support/gradeScript";
import { tEnglish } from "../support/translators";

function gradeRun({ script, marks }) {
  return gradeScript("sinusBradycardia", script, marks);
}

function scoreWithFailures(...failedItemIds) {
  return gradeRun({
    marks: Object.fromEntries(
      RUBRIC_ITEM_IDS.map((itemId) => [itemId, !failedItemIds.includes(itemId)]),
    ),
  }).score;
}

const FOUR_POINT_ITEM_IDS = ["ccfTarget", "namesRhythms", "clearsPatient", "accessAndFlush"];

it.each([
  [80, "shortPauses", true],
  [79, "closedLoop", false],
])("totals %i with %s also failed, and passes: %s", (expectedTotal, itemId, expectedPass) => {
  const score = scoreWithFailures(...FOUR_POINT_ITEM_IDS, itemId);
  expect([score.total, isPassingScore(score)]).toEqual([expectedTotal, expectedPass]);
});

describe("a total of 85 with one dimension under 10", () => {
  const score = scoreWithFailures("assignsRoles", "closedLoop", "summarizesAloud");

  it("does not pass", () => {
    expect([score.total, isPassingScore(score)]).toEqual([85, false]);
  });

  it("says why", () => {
    expect(describeFailureReasons(score, tEnglish)).toEqual(["Leadership is under 10."]);
  });
});

it("passes with a dimension of exactly 10", () => {
  expect(isPassingScore(scoreWithFailures("assignsRoles", "closedLoop"))).toBe(true);
});

it("passes nothing by default", () => {
  expect(gradeRun({ script: "0:00 pulse" }).score.total).toBe(0);
});

it("drops a 30:2 tick when an airway is placed mid-run", () => {
  expect(gradeRun({ script: "3:00 airway", marks: { standardRatio: true } }).score).toMatchObject({
    standard: "advanced",
    total: 0,
  });
});

it("lets the instructor override a pre-filled item, and keeps its evidence", () => {
  const { items } = gradeRun({ script: "0:10 rate 130", marks: { compressionRate: true } });
  expect(items.find((item) => item.id === "compressionRate")).toMatchObject({
    isPassed: true,
    evidence: { isPassed: false },
  });
});

describe.each(SCENARIO_IDS)("scenario %s", (scenarioId) => {
  it("has 4 or 5 items in each dimension", () => {
    expect([4, 5]).toEqual(
      expect.arrayContaining(
        Object.values(getRubric(scenarioId, "standard")).map((itemIds) => itemIds.length),
      ),
    );
  });

  it("shows every item in one of its stages", () => {
    const stageItemIds = SCENARIOS[scenarioId].stageIds.flatMap((_, index) =>
      getStageItemIds(scenarioId, index),
    );

    expect(stageItemIds).toEqual(
      expect.arrayContaining(Object.values(getRubric(scenarioId, "standard")).flat()),
    );
  });

  describe.each([
    {},
    { cprSeconds: 95 },
    { cprSeconds: 140 },
    { chargingSeconds: 15 },
    { isShockTappedFirst: true },
    { stageTaps: "afterCheck" },
    { stageTaps: "afterCheck", isShockTappedFirst: true },
    { stageTaps: "never" },
    { stageTaps: "never", isShockTappedFirst: true },
  ])("run correctly with %j", (timing) => {
    const { items, errors } = gradeScript(scenarioId, createCorrectRunScript(scenarioId, timing));

    it("meets every timeline item", () => {
      expect(
        items.filter((item) => EVIDENCE_RULES[item.id] && !item.isPassed).map((item) => item.id),
      ).toEqual([]);
    });

    it("has no critical error", () => {
      expect(errors.map((error) => error.errorId)).toEqual([]);
    });
  });
});
