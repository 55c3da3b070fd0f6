import { getMonitorState } from "../../megacode/monitorState";
import { getPracticeCondition } from "../../practice/condition";
import { createPracticeCase } from "../../practice/practiceCase";
import { simulateCase } from "../../practice/simulation";
import type { RootState } from "../createStore";
import { createSelector } from "./createSelector";
import { selectRunTimeMs } from "./megacodeSelectors";
import { selectPractice, selectTimeline } from "./sessionSelectors";

const selectPracticeCase = createSelector(
  [(state: RootState) => state.activeRecord?.session.scenarioId, selectPractice],
  (scenarioId, practice) =>
    scenarioId && practice ? createPracticeCase(scenarioId, practice.seed) : null,
);

export const selectSimulation = createSelector(
  [selectPracticeCase, selectTimeline, selectRunTimeMs],
  (practiceCase, timeline, runTimeMs) =>
    practiceCase && simulateCase(practiceCase, timeline, runTimeMs),
);

export const selectPracticeMonitor = createSelector(
  [selectSimulation],
  (simulation) =>
    simulation &&
    getMonitorState(
      getPracticeCondition(simulation),
      simulation.run.timeline,
      simulation.run.endMs,
    ),
);

export function selectIsCaseOver(state: RootState): boolean {
  return selectPractice(state) !== null && Boolean(selectSimulation(state)?.isOver);
}
