import * as fc from "fast-check";
import { describeNarration } from "../../src/format/describePractice";
import { judgeDose } from "../../src/megacode/amounts";
import { createDebrief } from "../../src/practice/debrief";
import { DOSE_CHOICES, getChoiceUnit } from "../../src/practice/doseChoices";
import { SCENARIO_IDS } from "../../src/record/megacodeRecord";
import { parseTable } from "../support/parseTable";
import { playCorrectly, readMonitor, simulateScript } from "../support/practiceStudent";
import { getTimeline } from "../support/sessionBuilders";
import { tEnglish } from "../support/translators";
const SEEDS = [1, 7, 1_800_000_000_000];
const RANDOM_COMMANDS =
  "on,off,shock,shock 20,cardioversion,epinephrine,amiodarone,atropine,adenosine,rosc,vf,pea,pacing 70 60,fluid 500,airway".split(
    ",",
  );

function showScript(scenarioId, script, time) {
  return readMonitor(simulateScript(scenarioId, script, time));
}

function getFaults(simulation) {
  return createDebrief(simulation)
    .stages.flatMap((stage) => stage.decisions)
    .filter(({ status }) => status !== "right")
    .map(({ id, status }) => `${id} ${status}`);
}

describe.each(SCENARIO_IDS)("%s", (scenarioId) => {
  describe.each(SEEDS)("with a correct student and seed %i", (seed) => {
    const { script, duration } = playCorrectly(scenarioId, seed);
    const simulation = simulateScript(scenarioId, script, duration, seed);

    it("ends with ROSC", () => {
      expect(simulation).toMatchObject({ isOver: true, course: { exit: "survival" } });
    });

    it("has every decision right", () => {
      expect(getFaults(simulation)).toEqual([]);
    });
  });

  it.each(SEEDS)("ends within 8 min for an idle student, with seed %i", (seed) => {
    expect(simulateScript(scenarioId, "", "8:00", seed)).toMatchObject({
      isOver: true,
      course: { exit: "death" },
    });
  });

  it("ends with a debrief for a random student", () => {
    const taps = fc.array(
      fc.tuple(fc.integer({ min: 1, max: 90 }), fc.constantFrom(...RANDOM_COMMANDS)),
      { maxLength: 60, size: "max" },
    );

    fc.assert(
      fc.property(taps, fc.nat(), (delayedCommands, seed) => {
        let seconds = 0;
        const script = delayedCommands
          .map(([delay, command]) => `0:${(seconds += delay)} ${command}`)
          .join();
        const simulation = simulateScript(scenarioId, script, "45:00", seed);
        return simulation.isOver && createDebrief(simulation).decisionCount > 0;
      }),
      { numRuns: 25 },
    );
  });
});

it("varies the story with the seed", () => {
  const stories = SEEDS.map((seed) =>
    describeNarration(simulateScript("unstableVt", "", "0:01", seed), tEnglish),
  );

  expect(new Set(stories).size).toBe(3);
});

it("lowers the pressure while treatment is delayed", () => {
  const [earlyMmHg, lateMmHg] = ["0:00", "2:05"].map((time) =>
    parseInt(showScript("unstableVt", "", time).bloodPressure),
  );

  expect(earlyMmHg - lateMmHg).toBe(15);
});

it.each(
  parseTable(`
  an unsynchronized shock with a pulse causes VF | stableSvt | 0:10 shock | 0:11 | vf
  a synchronized shock converts | unstableVt | 0:10 cardioversion 100 | 0:11 | sinus
  too little energy does not | unstableAf | 0:10 cardioversion 50 | 0:11 | atrialFibrillation
  adenosine shows its pause | stableSvt | 0:10 adenosine | 0:14 | ventricularStandstill
  the SVT comes back after it | stableSvt | 0:10 adenosine | 0:17 | svt
  a low current does not capture | completeBlock | 0:10 pacing 70 40 mechanical | 0:15 | completeBlock
  a high current does | completeBlock | 0:10 pacing 70 90 | 0:15 | pacedCapture
  stacked shocks do not end VF | refractoryVf | 0:05 shock, 0:10 shock, 0:15 shock, 0:16 on, 2:16 off | 2:17 | vf
  PEA lasts until its cause is treated | hyperkalemia | 2:35 shock, 2:36 on, 4:36 off, 4:40 on, 4:45 epinephrine, 6:40 off | 6:41 | pea
`),
)("%s", (_name, scenarioId, script, time, expected) => {
  expect(showScript(scenarioId, script, time).stripId).toBe(expected);
});

it("does not respond to atropine in wide complete block", () => {
  expect(showScript("completeBlock", "0:10 atropine", "0:20")).toEqual(
    showScript("completeBlock", "", "0:20"),
  );
});

it("lowers the EtCO2 in a long pause", () => {
  expect(
    ["1:30", "1:58"].map((time) => showScript("refractoryVf", "0:00 on, 1:30 off", time).etco2MmHg),
  ).toEqual([19, 8]);
});

it.each(
  parseTable(`
  unstableVt | 0:10 monomorphicVt, 2:00 cardioversion 100 | 2:05 | cardioverts late
  unstableVt | 0:10 svt, 0:20 cardioversion 100 | 0:25 | namesRhythm wrong
  completeBlock | 0:10 completeBlock, 0:20 pacing 70 20 | 0:25 | reachesCapture wrong
  sinusBradycardia | 0:10 sinusBradycardia, 0:15 epinephrine, 0:20 atropine | 0:25 | epinephrineWithPulse wrong
`),
)('debriefs %s after "%s" at %s with "%s"', (scenarioId, script, time, expected) => {
  expect(getFaults(simulateScript(scenarioId, `0:00 pulse, ${script}`, time))).toEqual([expected]);
});

it.each(DOSE_CHOICES)("offers exactly one right first dose of $regimenId", (choice) => {
  const rightValues = choice.values.filter(
    (value) =>
      judgeDose(getTimeline(`0:00 ${choice.regimenId} ${value} ${getChoiceUnit(choice)}`)[0]) ===
      "right",
  );

  expect(rightValues).toHaveLength(1);
});
