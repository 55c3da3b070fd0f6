import { createDrill } from "../../src/practice/drill";
import { DRILL_RHYTHMS } from "../../src/practice/drillRhythms";
import { parseTable } from "../support/parseTable";

const QUESTIONS = Array.from({ length: 40 }, (_, seed) => createDrill(seed, [])).flat();

it("asks ten different rhythms", () => {
  expect(new Set(createDrill(1, []).map((question) => question.rhythmId)).size).toBe(10);
});

it("draws on all 25 rhythms", () => {
  expect(new Set(QUESTIONS.map((question) => question.rhythmId)).size).toBe(25);
});

it("offers the right answer once among four", () => {
  expect(
    QUESTIONS.filter(
      ({ rhythmId, choiceIds }) => new Set(choiceIds).size !== 4 || !choiceIds.includes(rhythmId),
    ),
  ).toEqual([]);
});

it.each(
  parseTable(`
  torsades | polymorphicVt
  polymorphicVt | torsades
  preexcitedAf | atrialFibrillation
  afWithBundleBranchBlock | atrialFibrillation
  twoToOneBlock | mobitzOne mobitzTwo
  firstDegreeBlock | sinus sinusBradycardia
  longQt | sinus sinusBradycardia
  sinusBradycardia | sinus
  sinusTachycardia | sinus
  atrialFlutter | svt
  pacedNoCapture | completeBlock
`),
)("never offers %s the choices that are also true of it: %s", (rhythmId, trueIds) => {
  expect(
    DRILL_RHYTHMS[rhythmId].distractorIds.filter((id) => trueIds.split(" ").includes(id)),
  ).toEqual([]);
});

it.each([
  ["sinus", 60, 100],
  ["sinusTachycardia", 101, 150],
  ["sinusBradycardia", 30, 59],
  ["junctionalEscape", 40, 60],
])("keeps %s within %i to %i/min", (rhythmId, minBpm, maxBpm) => {
  const ratesBpm = QUESTIONS.filter((question) => question.rhythmId === rhythmId).map(
    ({ signal }) => signal.rateBpm,
  );

  expect(ratesBpm.filter((rateBpm) => rateBpm < minBpm || rateBpm > maxBpm)).toEqual([]);
});

describe("a miss", () => {
  const [first] = createDrill(1, []);
  const repeat = createDrill(1, [first.choiceIds.find((id) => id !== first.rhythmId)])[10];

  it("comes back after the ten", () => {
    expect(repeat.rhythmId).toBe(first.rhythmId);
  });

  it("comes back as another strip", () => {
    expect(repeat.signal).not.toEqual(first.signal);
  });
});
