import type { NodeId } from "../clinical/nodeIds";
import { getRhythmCategory, isArrestRhythm, isShockable } from "../clinical/rhythms";
import { type CriticalError, findCriticalErrors } from "../megacode/criticalErrors";
import type { Evidence } from "../megacode/evidence/evidence";
import { isUnstableStage, type StageId, STAGES } from "../megacode/stages";
import { findTreatmentNodeId } from "../protocols/pulseCare";
import type { CriticalErrorId } from "../record/megacodeRecord";
import { getRecordedMs, isMegacodeRecord, type SessionRecord } from "../record/sessionRecord";
import { buildTimeline, type Timeline } from "../session/timeline";
import { DECISION_RULES, type DecisionId, getDecisionIds } from "./decisions";
import { createPracticeCase, type PracticeCase } from "./practiceCase";
import { simulateCase, type Simulation } from "./simulation";
import { isCaptured } from "./stageCourse";

export interface Decision {
  /** A critical error that no decision covers stands as a decision of its own. */
  id: DecisionId | CriticalErrorId | "reachesCapture";
  status: "right" | "late" | "wrong";
  /** `null` if the student did not do it. */
  evidence: Evidence | null;
  error?: CriticalError;
  nodeId: NodeId;
}

interface DebriefStage {
  stageId: StageId;
  decisions: Decision[];
}

export interface Debrief {
  stages: DebriefStage[];
  errors: CriticalError[];
  rightCount: number;
  decisionCount: number;
}

/** Returns `null` for a record that is not a practice run. */
export function debriefRecord(record: SessionRecord): Debrief | null {
  if (!isMegacodeRecord(record) || !record.session.practice) return null;

  const practiceCase = createPracticeCase(record.session.scenarioId, record.session.practice.seed);
  return createDebrief(simulateCase(practiceCase, buildTimeline(record), getRecordedMs(record)));
}

export function createDebrief({ run, practiceCase }: Simulation): Debrief {
  const errors = findCriticalErrors(run);
  const lastArrestIndex = run.spans.findLastIndex(({ rhythm }) => isArrestRhythm(rhythm));
  const judgedIds = new Set<DecisionId>();

  const stages = run.spans.map(({ stageId = "rosc", rhythm, startMs }, index) => {
    const isInStage = (tMs: number | null): boolean =>
      tMs !== null && tMs >= startMs && tMs < (run.spans[index + 1]?.startMs ?? Infinity);
    const events = run.timeline.filter(({ tMs }) => isInStage(tMs));
    const stageNodeId = getStageNodeId(stageId);
    const decisions: Decision[] = [];
    if (rhythm !== run.spans[index - 1]?.rhythm) judgedIds.delete("namesRhythm");

    for (const id of getDecisionIds(stageId, index === lastArrestIndex).filter(
      (decisionId) => !judgedIds.has(decisionId),
    )) {
      const { findEvidence, isRequired, nodeId = stageNodeId } = DECISION_RULES[id];
      const evidence = findEvidence(run, { stageId, rhythm, startMs, events });
      if (evidence || isRequired)
        decisions.push({ id, status: getStatus(evidence), evidence, nodeId });
      judgedIds.add(id);
    }
    if (getRhythmCategory(rhythm) === "slow") decisions.push(...judgeCapture(practiceCase, events));

    for (const error of errors.filter(({ tMs }) => isInStage(tMs))) {
      const decision = decisions.find(
        ({ status, evidence }) =>
          status === "wrong" && error.event && evidence?.event === error.event,
      );
      if (decision && !decision.error) decision.error = error;
      else
        decisions.push({
          id: error.errorId,
          status: "wrong",
          evidence: null,
          error,
          nodeId: stageNodeId,
        });
    }
    return { stageId, decisions };
  });

  const decisions = stages.flatMap((stage) => stage.decisions);
  return {
    stages,
    errors,
    rightCount: decisions.filter(({ status }) => status === "right").length,
    decisionCount: decisions.length,
  };
}

function getStatus(evidence: Evidence | null): Decision["status"] {
  if (evidence?.isPassed) return "right";
  return evidence?.isLate ? "late" : "wrong";
}

/** Pacing that was started also has to reach the patient's threshold. */
function judgeCapture(practiceCase: PracticeCase, events: Timeline): Decision[] {
  const pacingEvents = events.filter(({ type }) => type === "pacing");
  const capture = pacingEvents.find(({ after }) => isCaptured(practiceCase, after));
  const evidence: Evidence = {
    isPassed: capture !== undefined,
    textKey: "logged",
    event: capture ?? pacingEvents.at(-1),
  };
  return evidence.event
    ? [{ id: "reachesCapture", status: getStatus(evidence), evidence, nodeId: "pacingStart" }]
    : [];
}

function getStageNodeId(stageId: StageId): NodeId {
  const { rhythm } = STAGES[stageId];
  if (stageId === "rosc") return "roscAirway";
  if (isArrestRhythm(rhythm)) return isShockable(rhythm) ? "arrestShockFirst" : "arrestEpinephrine";
  return (
    findTreatmentNodeId(rhythm, isUnstableStage(stageId) ? "unstable" : "stable") ?? "tachySinus"
  );
}
