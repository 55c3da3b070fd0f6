import { buildRecord } from "../../dev/samples/buildRecord";
import { describeFailureReasons } from "../../src/format/describeScore";
import { EVIDENCE_RULES, getRubric } from "../../src/megacode/rubric";
import { gradeMegacode } from "../../src/megacode/scoring";
import { isPassingScore } from "../../src/megacode/verdict";
import { RUBRIC_ITEM_IDS, SCENARIO_IDS } from "../../src/record/megacodeRecord";
import { getLastEntryMs } from "../../src/record/sessionRecord";
import { createCorrectRunScript } from "../support/correctRunScript";
import { tEnglish } from "../support/translators";

function gradeRun(options) {
  const record = buildRecord({ scenarioId: "sinusBradycardia", ...options });
  return gradeMegacode(record, getLastEntryMs(record));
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
  const { items } = gradeRun({ scenarioId, script: createCorrectRunScript(scenarioId) });

  it("has 4 or 5 items in each dimension", () => {
    expect([4, 5]).toEqual(
      expect.arrayContaining(
        Object.values(getRubric(scenarioId, "standard")).map((itemIds) => itemIds.length),
      ),
    );
  });

  it("passes every decidable item on a correct timeline", () => {
    // A timeline can only fail skipsAtropine.
    const decidableItems = items.filter(
      (item) => EVIDENCE_RULES[item.id] && item.id !== "skipsAtropine",
    );
    expect(decidableItems.filter((item) => !item.isPassed)).toEqual([]);
  });

  it("pre-fills at least eight items", () => {
    expect(items.filter((item) => item.evidence).length).toBeGreaterThanOrEqual(8);
  });
});
