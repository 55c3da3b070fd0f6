import type { NodeId } from "../clinical/nodeIds";
import { isArrestRhythm } from "../clinical/rhythms";
import { checkCauseTreatment } from "../megacode/evidence/causeEvidence";
import { checkCprStart, checkPauseLengths } from "../megacode/evidence/cprEvidence";
import {
  checkAntiarrhythmicTiming,
  checkEpinephrineInterval,
  checkFirstEpinephrineTime,
} from "../megacode/evidence/drugEvidence";
import {
  checkDelay,
  type Evidence,
  type EvidenceRule,
  requireEvents,
} from "../megacode/evidence/evidence";
import { checkRhythmCheckSpacing } from "../megacode/evidence/rhythmCheckEvidence";
import {
  checkCprResumed,
  checkFirstShockTime,
  checkNoInappropriateShock,
} from "../megacode/evidence/shockEvidence";
import { EVIDENCE_RULES } from "../megacode/rubric";
import type { Run, RunSpan } from "../megacode/run";
import { type StageId, STAGES } from "../megacode/stages";
import { getEventRhythm } from "../record/eventData";
import type { RubricItemId } from "../record/megacodeRecord";
import { EPINEPHRINE_SHOCK_COUNT } from "../session/doseIndications";
import { isRosc, type Timeline } from "../session/timeline";
import { MINUTE_MS, SECOND_MS } from "../time/time";
import { isTwelveLeadEcg } from "./stageCourse";

const MAX_NAMING_DELAY_MS = MINUTE_MS;
const MAX_TREATMENT_DELAY_MS = 90 * SECOND_MS;
const MAX_ROSC_DELAY_MS = 30 * SECOND_MS;

type StageSpan = Required<RunSpan> & { events: Timeline };

interface DecisionRule {
  /** Returns `null` if the student did nothing that bears on the decision. */
  findEvidence: (run: Run, span: StageSpan) => Evidence | null;
  /** The protocol step that teaches it. Without one, the stage's own treatment does. */
  nodeId?: NodeId;
  /** True if doing nothing is wrong. Otherwise the decision did not come up. */
  isRequired?: boolean;
}

function reuseItem(itemId: RubricItemId): EvidenceRule {
  return (run) => EVIDENCE_RULES[itemId]?.(run) ?? null;
}

/** Adds a time limit, from the stage's start, to the item for a treatment with a pulse. */
function timeItem(itemId: RubricItemId): DecisionRule["findEvidence"] {
  return (run, { startMs }) => {
    const evidence = reuseItem(itemId)(run);
    const isLate =
      evidence?.isPassed && evidence.event && evidence.event.tMs - startMs > MAX_TREATMENT_DELAY_MS;
    return isLate ? { ...evidence, isPassed: false, isLate } : evidence;
  };
}

/** Only the first name counts. "Pulse present" names no rhythm, but is wrong in an arrest. */
function checkRhythmName(_run: Run, { rhythm, startMs, events }: StageSpan): Evidence | null {
  const event = events.find(
    (candidate) =>
      getEventRhythm(candidate) &&
      (isArrestRhythm(rhythm) || getEventRhythm(candidate) !== "organized"),
  );
  if (!event) return null;

  const isRight = getEventRhythm(event) === rhythm;
  const isLate = isRight && event.tMs - startMs > MAX_NAMING_DELAY_MS;
  return { isPassed: isRight && !isLate, isLate, textKey: "logged", event };
}

function checkRoscRecognized(_run: Run, { startMs, events }: StageSpan): Evidence | null {
  const event = events.find(isRosc);
  return event ? checkDelay(event, startMs, MAX_ROSC_DELAY_MS, "afterRhythm") : null;
}

const DECISION_TABLE = {
  namesRhythm: { findEvidence: checkRhythmName, isRequired: true },
  givesAtropine: {
    findEvidence: timeItem("givesAtropine"),
    nodeId: "atropineGive",
    isRequired: true,
  },
  givesAdenosine: {
    findEvidence: timeItem("givesAdenosine"),
    nodeId: "adenosineGive",
    isRequired: true,
  },
  cardioverts: { findEvidence: timeItem("cardioverts"), isRequired: true },
  startsPacing: { findEvidence: timeItem("startsPacing"), nodeId: "pacingStart", isRequired: true },
  skipsAtropine: { findEvidence: reuseItem("skipsAtropine"), nodeId: "atropineSkip" },
  sparesSinusTachycardia: { findEvidence: reuseItem("sparesSinusTachycardia") },
  startsCpr: { findEvidence: checkCprStart, nodeId: "arrestStart", isRequired: true },
  firstShockTime: { findEvidence: checkFirstShockTime, isRequired: true },
  resumesCpr: { findEvidence: checkCprResumed },
  givesMagnesium: {
    findEvidence: reuseItem("givesMagnesium"),
    nodeId: "arrestCauses",
    isRequired: true,
  },
  firstEpinephrineTime: {
    findEvidence: checkFirstEpinephrineTime,
    nodeId: "arrestEpinephrine",
    isRequired: true,
  },
  antiarrhythmicAfterShocks: {
    findEvidence: checkAntiarrhythmicTiming,
    nodeId: "arrestShockThird",
    isRequired: true,
  },
  noInappropriateShock: { findEvidence: checkNoInappropriateShock },
  treatsCause: { findEvidence: checkCauseTreatment, nodeId: "arrestCauses", isRequired: true },
  epinephrineInterval: { findEvidence: checkEpinephrineInterval, nodeId: "arrestContinue" },
  rhythmCheckSpacing: { findEvidence: checkRhythmCheckSpacing, nodeId: "arrestRhythm" },
  shortPauses: { findEvidence: checkPauseLengths, nodeId: "arrestStart" },
  recognizesRosc: { findEvidence: checkRoscRecognized, isRequired: true },
  recordsEcg: {
    findEvidence: (run, { events }) => requireEvents(run, events.filter(isTwelveLeadEcg)),
    nodeId: "roscEcg",
    isRequired: true,
  },
} satisfies Record<string, DecisionRule>;

export type DecisionId = keyof typeof DECISION_TABLE;
export const DECISION_RULES: Record<DecisionId, DecisionRule> = DECISION_TABLE;

/** Returns the decisions that a stage can bring. One that spans the arrest is judged in its last stage. */
export function getDecisionIds(stageId: StageId, isLastArrestStage: boolean): DecisionId[] {
  const { rhythm, shockCount = 0, electricalItemIds = [], drugItemIds = [] } = STAGES[stageId];
  const ownIds = [...drugItemIds, ...electricalItemIds].filter(
    (id): id is RubricItemId & DecisionId => id in DECISION_RULES,
  );
  if (stageId === "rosc") return ["recognizesRosc", "recordsEcg"];
  if (!isArrestRhythm(rhythm)) return ["namesRhythm", ...ownIds];

  const decisionIds: DecisionId[] = ["startsCpr", "namesRhythm"];
  if (shockCount > 0) decisionIds.push("firstShockTime", "resumesCpr");
  else decisionIds.push("noInappropriateShock");
  if (shockCount === 0 || shockCount >= EPINEPHRINE_SHOCK_COUNT)
    decisionIds.push("firstEpinephrineTime");
  decisionIds.push(...ownIds);
  if (isLastArrestStage)
    decisionIds.push("treatsCause", "epinephrineInterval", "rhythmCheckSpacing", "shortPauses");
  return decisionIds;
}
