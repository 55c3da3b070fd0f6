import { createStageSpan, type Run } from "../megacode/run";
import { SCENARIOS } from "../megacode/scenarios";
import { type StageId, STAGES } from "../megacode/stages";
import type { SessionSnapshot } from "../session/sessionSnapshot";
import type { Timeline } from "../session/timeline";
import { SECOND_MS } from "../time/time";
import type { PracticeCase } from "./practiceCase";
import { getStageCourse, type StageCourse } from "./stageCourse";

export interface Simulation {
  practiceCase: PracticeCase;
  /** The case so far. Entries made after its end are left out. */
  run: Run;
  /** The stage that is under way, or in which the case ended. */
  course: StageCourse;
  isOver: boolean;
}

/** Plays a case from its start to `elapsedMs`. Each stage has a time limit, so every case ends. */
export function simulateCase(
  practiceCase: PracticeCase,
  timeline: Timeline,
  elapsedMs: number,
): Simulation {
  const { scenarioId } = practiceCase;
  let [firstId, ...laterIds] = SCENARIOS[scenarioId].stageIds;
  let course = getStageCourse(practiceCase, firstId, 0, timeline);
  const spans: Run["spans"] = [createStageSpan(firstId, 0)];

  while (
    course.endMs <= elapsedMs &&
    (course.exit === "nextStage" || course.exit === "inducedVf")
  ) {
    [firstId = "rosc", ...laterIds] = course.exit === "inducedVf" ? skipToVf(laterIds) : laterIds;
    course = getStageCourse(practiceCase, firstId, course.endMs, timeline);
    spans.push(createStageSpan(firstId, course.startMs));
  }

  const endMs = Math.min(course.endMs, elapsedMs);
  const run = {
    scenarioId,
    timeline: timeline.filter(({ tMs }) => tMs <= endMs),
    spans,
    hasExactSpans: true,
    endMs,
  };
  return { practiceCase, run, course, isOver: course.endMs <= elapsedMs };
}

/** VF takes the place of the first shockable stage, and of any stage before it. */
function skipToVf(stageIds: StageId[]): StageId[] {
  const [shockableId = "vf", ...laterIds] = stageIds.slice(
    stageIds.findIndex((stageId) => STAGES[stageId].shockCount),
  );
  return [
    STAGES[shockableId].shockCount === STAGES.vf.shockCount ? "vf" : "persistentVf",
    ...laterIds,
  ];
}

const MAX_SKIP_WITHOUT_CPR_MS = 30 * SECOND_MS;

/** "Skip ahead" goes to the next rhythm check. With no CPR it goes a short way, or to the next change. */
export function getSkipMs(
  { course }: Simulation,
  { patient, cycle, elapsedMs }: SessionSnapshot,
): number {
  return patient.isCprOn
    ? cycle.remainingMs
    : Math.max(Math.min(course.endMs - elapsedMs, MAX_SKIP_WITHOUT_CPR_MS), 0);
}
