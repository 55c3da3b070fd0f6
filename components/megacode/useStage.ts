import { SCENARIOS } from "../../src/megacode/scenarios";
import type { StageId } from "../../src/megacode/stages";
import { useAppSelector } from "../../src/store/hooks";
import { selectStageIndex } from "../../src/store/selectors/megacodeSelectors";

interface StagePosition {
  stageIndex: number;
  stageCount: number;
  stageId: StageId;
  nextStageId: StageId | undefined;
}

/** Returns the current stage of the open Megacode. */
export function useStage(): StagePosition {
  const scenarioId = useAppSelector((state) => state.activeRecord?.session.scenarioId);
  const stageIndex = useAppSelector(selectStageIndex);
  const stageIds = scenarioId ? SCENARIOS[scenarioId].stageIds : [];
  return {
    stageIndex,
    stageCount: stageIds.length,
    stageId: stageIds[stageIndex] ?? "rosc",
    nextStageId: stageIds[stageIndex + 1],
  };
}
