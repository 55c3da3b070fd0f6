import { gradeScript } from "../support/gradeScript";
import { parseTable } from "../support/parseTable";

function findErrorIds(scenarioId, script, marks) {
  return gradeScript(scenarioId, script, marks)
    .errors.map((error) => error.errorId)
    .join(" ");
}

/** Each error comes in both orders in which an instructor might tap it. */
it.each(
  parseTable(`
  shockedNonShockable | refractoryVf | 0:00 on, 1:00 stage 1, 2:00 off, 2:03 shock
  shockedNonShockable | refractoryVf | 0:00 on, 1:00 stage 1, 2:00 off, 2:03 shock, 2:05 pea
  shockedNonShockable | refractoryVf | 0:00 on, 1:00 stage 1, 2:00 off, 2:03 vf, 2:05 shock
  shockedNonShockable | refractoryVf | 0:00 on, 1:00 stage 1, 2:00 off, 2:03 shock, 2:05 vf
  shockedNonShockable | hypovolemicPea | 0:00 on, 2:00 off, 2:03 shock, 2:05 pea
  unsynchronizedShock | unstableVt | 0:00 pulse, 0:20 monomorphicVt, 0:30 shock, 0:35 stage 1
  unsynchronizedShock | unstableVt | 0:00 pulse, 0:30 shock, 0:32 monomorphicVt
  wrongDose | sinusBradycardia | 0:00 pulse, 0:30 atropine 0.1 mg
  wrongDose | sinusBradycardia | 0:00 pulse, 0:30 atropine 2 mg
  wrongDose | hypovolemicPea | 0:00 on, 0:20 pea, 0:30 epinephrine 10 mg
  wrongDose | hypovolemicPea | 0:00 on, 0:30 epinephrine 10 mg, 0:32 pea
  wrongEnergy | refractoryVf | 0:00 on, 0:20 vf, 0:30 shock 20
  wrongEnergy | refractoryVf | 0:00 on, 0:30 shock 20, 0:32 vf
  conflictingDrug | mobitzTwo | 0:00 pulse, 0:20 sinusBradycardia, 0:30 atropine
  conflictingDrug | mobitzTwo | 0:00 pulse, 0:30 atropine, 0:32 mobitzTwo
  conflictingDrug | torsades | 0:00 on, 0:30 amiodarone
  conflictingDrug | unstableAf | 0:00 pulse, 0:30 metoprolol 5 mg
  epinephrineWithPulse | sinusBradycardia | 0:00 pulse, 0:30 epinephrine
  epinephrineWithPulse | sinusBradycardia | 0:00 pulse, 0:20 pea, 0:30 epinephrine, 1:00 stage 1
  epinephrineWithPulse | refractoryVf | 0:00 on, 0:30 stage 1, 1:00 rosc, 1:30 epinephrine
  noCpr | refractoryVf | 0:10 vf, 1:00 on
  noCpr | refractoryVf | 1:00 on, 1:05 vf
  noCpr | unstableVt | 0:00 pulse, 2:00 stage 1, 2:10 on, 3:00 off, 4:00 on
`),
)('finds %s in %s for "%s"', (expected, scenarioId, script) => {
  expect(findErrorIds(scenarioId, script)).toBe(expected);
});

it.each(
  parseTable(`
  sinusBradycardia | 0:00 pulse, 0:30 atropine 0.6 mg
  sinusBradycardia | 0:00 pulse, 0:20 mobitzTwo, 0:30 atropine
  refractoryVf | 0:10 vf, 0:59 on
  refractoryVf | 0:00 on, 1:00 off, 1:03 shock, 1:05 stage 1
`),
)('finds none in %s for "%s"', (scenarioId, script) => {
  expect(findErrorIds(scenarioId, script)).toBe("");
});

it("counts a patient who was not cleared", () => {
  expect(findErrorIds("refractoryVf", "", { clearsPatient: false })).toBe("notCleared");
});
