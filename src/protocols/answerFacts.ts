import { type AnswerId, isAssessmentAnswerId } from "../clinical/answerIds";
import type { NodeId } from "../clinical/nodeIds";
import type { RhythmCode } from "../clinical/rhythms";
import type { EventData } from "../record/eventData";
import {
  ARREST,
  createFindingData,
  createObservationData,
  createPacingData,
  createProcedureData,
  createRhythmData,
  ROSC,
} from "../record/eventFactories";
import type { ProtocolPosition } from "../record/sessionRecord";
import { getNextPhase } from "../session/patient/applyCirculation";
import { hasFinding, type PatientState, type SessionPhase } from "../session/patient/patientState";
import { isReadingOnly } from "./currentStep";
import type { NodeOption } from "./protocolNode";
import { getAssessmentAnswerIds } from "./protocolPosition";
import { getNode } from "./protocols";

const UNSTABLE = createObservationData("unstable");
const NOT_CONVERTED = createObservationData("notConverted");
const NOT_IMPROVED = createObservationData("notImproved");

/** What each answer states. An answer that only chooses the next step states nothing. */
const ANSWER_FACTS: Partial<Record<AnswerId, EventData[]>> = {
  pulseLost: [ARREST],
  rosc: [ROSC],

  shockable: [createRhythmData("shockable")],
  nonShockable: [createRhythmData("nonShockable")],
  turnedToVf: [createRhythmData("vf")],
  sinusTachycardia: [createRhythmData("sinusTachycardia")],
  notSinus: [createRhythmData("tachycardia")],
  fastAgain: [createRhythmData("tachycardia")],
  narrowRegular: [createRhythmData("narrowRegular")],
  narrowIrregular: [createRhythmData("narrowIrregular")],
  wideRegular: [createRhythmData("wideRegular")],
  wideIrregular: [createRhythmData("wideIrregular")],
  svt: [createRhythmData("svt")],
  atrialFibrillation: [createRhythmData("atrialFibrillation")],
  atrialFlutter: [createRhythmData("atrialFlutter")],
  revealsFlutter: [createRhythmData("afOrFlutter")],
  multifocalAtrial: [createRhythmData("multifocalAtrial")],
  monomorphicVt: [createRhythmData("monomorphicVt")],
  polymorphicVt: [createRhythmData("polymorphicVt")],
  sustainedRun: [createRhythmData("polymorphicVt")],
  preexcitedAf: [createRhythmData("preexcitedAf")],
  bundleBranchAf: [createRhythmData("bundleBranchAf")],
  tooSlow: [createRhythmData("bradycardia")],
  nowSlow: [createRhythmData("bradycardia")],
  normalPr: [createRhythmData("sinusBradycardia")],
  noPWaves: [createRhythmData("junctionalEscape")],
  longPr: [createRhythmData("firstDegreeBlock")],
  lengtheningPr: [createRhythmData("mobitzOne")],
  fixedPr: [createRhythmData("mobitzTwo")],
  everySecondP: [createRhythmData("twoToOneBlock")],
  dissociated: [createRhythmData("completeBlock")],
  infranodalBlock: [createRhythmData("infranodalBlock")],
  noAccess: [createRhythmData("highGradeBlock")],

  stable: [createObservationData("stable")],
  notCompromised: [createObservationData("stable")],
  unstable: [UNSTABLE],
  nowUnstable: [UNSTABLE],
  compromised: [UNSTABLE],
  atropineFailed: [UNSTABLE],
  narrowQrs: [createObservationData("narrowQrs")],
  wideQrs: [createObservationData("wideQrs")],
  converted: [createObservationData("converted")],
  notConverted: [NOT_CONVERTED],
  bothDosesFailed: [NOT_CONVERTED],
  improved: [createObservationData("improved")],
  notImproved: [NOT_IMPROVED],
  addPacing: [NOT_IMPROVED],
  addInfusion: [NOT_IMPROVED],
  bothFailed: [NOT_IMPROVED],
  repeatCalcium: [NOT_IMPROVED],
  rateControlled: [createObservationData("rateControlled")],
  stillFast: [createObservationData("stillFast")],
  settling: [createObservationData("settling")],
  noRecurrence: [createObservationData("noRecurrence")],
  criticallyIll: [createObservationData("criticallyIll")],
  asystoleRisk: [createObservationData("asystoleRisk")],
  hyperkalemia: [createObservationData("hyperkalemia")],
  betaBlocker: [createObservationData("betaBlockerPoisoning")],
  calciumBlocker: [createObservationData("calciumBlockerPoisoning")],
  digoxin: [createObservationData("digoxinPoisoning")],
  lowPressure: [createObservationData("lowPressure")],
  adequatePressure: [createObservationData("adequatePressure")],
  angiographyIndicated: [createObservationData("angiographyIndicated")],
  followsCommands: [createObservationData("followsCommands")],
  noCommands: [createObservationData("noCommands")],

  asthma: [createFindingData("asthma")],
  conductionDisease: [createFindingData("conductionDisease")],
  transplant: [createFindingData("transplant")],
  centralLine: [createFindingData("centralLine")],
  interactingDrug: [createFindingData("interactingDrug")],
  exceptionApplies: [createFindingData("adenosineException")],
  knownPreexcitation: [createFindingData("preexcitation")],
  notRuledOut: [createFindingData("possiblePreexcitation")],
  ruledOut: [
    createFindingData("preexcitation", false),
    createFindingData("possiblePreexcitation", false),
  ],
  heartFailure: [createFindingData("heartFailure")],
  longQt: [createFindingData("longQt")],
  normalQt: [createFindingData("longQt", false)],

  electricalCapture: [createPacingData({ capture: "electrical" })],
  noCapture: [createPacingData({ capture: "none" })],
  pulseMatches: [createPacingData({ capture: "mechanical" })],
  pulseSlower: [createPacingData({ capture: "electricalOnly" })],
};

/** Returns what choosing `option` at `position` logs for this patient. */
export function getAnswerFacts(
  patient: PatientState,
  position: ProtocolPosition,
  option: NodeOption,
): EventData[] {
  const { protocolId, procedureId, options } = getNode(position.nodeId);
  // The Assessment logs its answers as one row, from "Log to session".
  const isAssessmentAnswer = protocolId === "assessment" && isAssessmentAnswerId(option.answerId);
  if (isAssessmentAnswer || isReadingOnly(patient, position)) return [];

  const facts = (ANSWER_FACTS[option.answerId] ?? []).filter(
    (fact) => !isUnchangedFinding(patient, fact),
  );
  return procedureId && options.includes(option)
    ? [createProcedureData(procedureId), ...facts]
    : facts;
}

function isUnchangedFinding(patient: PatientState, fact: EventData): boolean {
  return (
    fact.type === "finding" &&
    hasFinding(patient, fact.payload.findingId) === fact.payload.isPresent
  );
}

/** Returns the phase that `facts` lead to, or `null` if they leave it as it is. */
export function getChangedPhase({ phase }: PatientState, facts: EventData[]): SessionPhase | null {
  const nextPhase = facts.reduce(getNextPhase, phase);
  return nextPhase === phase ? null : nextPhase;
}

const ASSESSED_RHYTHMS: Partial<Record<NodeId, RhythmCode>> = {
  foundShockable: "shockable",
  foundNonShockable: "nonShockable",
  foundRespiratoryArrest: "organized",
  foundNormalRate: "organized",
  foundBradycardia: "bradycardia",
  foundTachycardia: "tachycardia",
};

/** Returns the row that "Log to session" logs, or `null` if `position` is no assessed result. */
export function createAssessmentData(position: ProtocolPosition): EventData | null {
  const rhythm = ASSESSED_RHYTHMS[position.nodeId];
  const isAnswered = Boolean(position.path.at(-1)?.answerId);
  return rhythm && isAnswered
    ? { type: "assessment", payload: { answerIds: getAssessmentAnswerIds(position), rhythm } }
    : null;
}
