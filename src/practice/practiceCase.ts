import { SCENARIOS } from "../megacode/scenarios";
import type { ScenarioId } from "../record/megacodeRecord";
import { createRandom } from "./createRandom";

const SETTING_IDS = ["night", "weekend", "handover"] as const;

/** A scenario as one seed varies it. */
export interface PracticeCase {
  scenarioId: ScenarioId;
  settingId: (typeof SETTING_IDS)[number];
  ageYears: number;
  weightKg: number;
  rateFactor: number;
  gain: number;
  pressureOffsetMmHg: number;
  captureThresholdMa: number;
}

/** Stored runs are replayed from their seed, so a new draw must come after the existing ones. */
export function createPracticeCase(scenarioId: ScenarioId, seed: number): PracticeCase {
  const random = createRandom(seed);

  return {
    scenarioId,
    settingId: random.pick([...SETTING_IDS]),
    ageYears: SCENARIOS[scenarioId].ageYears + random.integer(-6, 6),
    weightKg: random.pick([60, 70, 80]),
    rateFactor: random.real(0.92, 1.08),
    gain: random.real(0.85, 1.1),
    pressureOffsetMmHg: random.integer(-5, 3),
    captureThresholdMa: random.integer(5, 9) * 10,
  };
}
