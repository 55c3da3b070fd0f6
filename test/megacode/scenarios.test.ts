import { getRhythmCategory, isArrestRhythm } from "../../src/clinical/rhythms";
import { SCENARIOS } from "../../src/megacode/scenarios";
import { STAGES } from "../../src/megacode/stages";
import { SCENARIO_IDS } from "../../src/record/megacodeRecord";
import { parseTable } from "../support/parseTable";

function getSequence(scenarioId) {
  return SCENARIOS[scenarioId].stageIds.map((stageId) => {
    const { rhythm } = STAGES[stageId];
    return isArrestRhythm(rhythm) ? rhythm : getRhythmCategory(rhythm);
  });
}

it.each([
  "slow pvt pea",
  "slow vf asystole",
  "fast vf pea",
  "slow vf pea",
  "fast pea vf",
  "slow vf asystole pea",
])('has a scenario for the course sequence "%s"', (expected) => {
  expect(
    SCENARIO_IDS.map((scenarioId) => [...new Set(getSequence(scenarioId))].join(" ")),
  ).toContain(`${expected} organized`);
});

it.each(
  parseTable(`
  sinusBradycardia | slow pvt pea organized
  completeBlock | slow vf asystole pea organized
  unstableVt | fast vf pea organized
  stableSvt | fast fast pea vf organized
  refractoryVf | vf pea organized
  hypovolemicPea | pea asystole vf organized
  mobitzTwo | slow vf asystole organized
  hyperkalemia | slow vf pea organized
  unstableAf | fast vf pea organized
  torsades | torsades pea organized
  opioidAsystole | asystole vf organized
  pneumothorax | fast pea pvt organized
`),
)("keeps the stages that stored runs of %s refer to", (scenarioId, expected) => {
  expect(getSequence(scenarioId).join(" ")).toBe(expected);
});
