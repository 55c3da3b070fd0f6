import { opensWithPulse } from "../../src/megacode/scenarios";
import { createRandom } from "../../src/practice/createRandom";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { useServices } from "../../src/services/ServicesContext";
import { useStartSession } from "../session/useStartSession";

/** Returns a function that starts a practice run with a new seed, on one of `scenarioIds`. */
export function useStartPractice(): (
  scenarioIds: readonly ScenarioId[],
  isCoached: boolean,
) => Promise<void> {
  const { clock } = useServices();
  const startSession = useStartSession();

  return (scenarioIds, isCoached) => {
    const seed = clock.getReading().wallClockMs;
    const scenarioId = createRandom(seed).drawItem(scenarioIds);
    return startSession({
      megacode: { scenarioId, studentLabel: null, practice: { seed, isCoached } },
      hasPulse: opensWithPulse(scenarioId),
    });
  };
}
