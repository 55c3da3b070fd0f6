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
    settingId: random.drawItem(SETTING_IDS),
    ageYears: SCENARIOS[scenarioId].ageYears + random.drawInteger(-6, 6),
    weightKg: random.drawItem([60, 70, 80]),
    rateFactor: random.drawInteger(92, 108) / 100,
    gain: random.drawInteger(85, 110) / 100,
    pressureOffsetMmHg: random.drawInteger(-5, 3),
    captureThresholdMa: random.drawInteger(5, 9) * 10,
  };
}
