import type { NodeId } from "../clinical/nodeIds";
import { isRhythmInGroup, type RhythmCode } from "../clinical/rhythms";
import type { ProtocolPosition } from "../record/sessionRecord";
import type { PatientState } from "../session/patient/patientState";
import { getNode } from "./protocols";

type TreatmentSteps = [group: RhythmCode, ifStable: NodeId, ifUnstable?: NodeId];

/** Where each rhythm's treatment begins. The first group that covers the rhythm decides. */
const TREATMENT_STEPS: TreatmentSteps[] = [
  ["sinusTachycardia", "tachySinusCare"],
  ["multifocalAtrial", "multifocalCare"],
  ["polymorphicVt", "polymorphicShock"],
  ["preexcitedAf", "preexcitedAf"],
  ["bundleBranchAf", "bundleBranchAf", "cardiovertAf"],
  ["atrialFlutter", "afProfile", "cardiovertFlutter"],
  ["afOrFlutter", "afProfile", "cardiovertAf"],
  ["narrowRegular", "svtVagal", "cardiovertSvt"],
  ["narrowIrregular", "narrowIrregularRhythm", "cardioversionRhythm"],
  ["wideRegular", "vtAssume", "cardiovertVt"],
  ["wideIrregular", "wideIrregularRhythm", "cardioversionRhythm"],
  ["tachycardia", "tachySinus"],
  ["infranodalBlock", "bradyPadsOn", "atropineSkip"],
  ["completeBlock", "bradyPadsOn", "atropineCheck"],
  ["bradycardia", "bradyAsystoleRisk", "atropineCheck"],
];

/** Returns the first step of a rhythm's treatment, or `null` while it depends on the stability. */
export function findTreatmentNodeId(
  rhythm: RhythmCode,
  stability: PatientState["stability"],
): NodeId | null {
  const steps = TREATMENT_STEPS.find(([group]) => isRhythmInGroup(rhythm, group));
  if (!steps) return "foundNormalRate";
  const [, ifStable, ifUnstable] = steps;
  if (!ifUnstable || stability === "stable") return ifStable;
  return stability === "unstable" ? ifUnstable : null;
}

/** Where pacing that was logged outside a protocol goes on, by its capture. */
const PACING_STEPS = {
  unchecked: "pacingElectricalCapture",
  none: "pacingNoCapture",
  electrical: "pacingMechanicalCapture",
  electricalOnly: "pacingNoCapture",
  mechanical: "pacingMargin",
} as const;

/** Once pacing runs, a position at one of these is out of date. */
const STEPS_BEFORE_PACING: NodeId[] = [
  "bradyRate",
  "bradyCompromise",
  "bradyAsystoleRisk",
  "bradyObserve",
  "bradyPadsOn",
  "atropineCheck",
  "atropineGive",
  "atropineSkip",
  "bradyTransplant",
  "bradySecondLine",
];

type PulsePrompt =
  | { kind: "step"; position: ProtocolPosition }
  | { kind: "postRoscCare" | "nameRhythm" | "judgeStability" };

/** Returns what the action row shows with a pulse. `position` is the current one, if any. */
export function getPulsePrompt(
  { episodeCount, rhythm, stability, pacing }: PatientState,
  position: ProtocolPosition | null,
): PulsePrompt {
  const pacingPrompt = pacing && createStepPrompt(PACING_STEPS[pacing.capture ?? "unchecked"]);
  if (position) {
    return pacingPrompt && STEPS_BEFORE_PACING.includes(position.nodeId)
      ? pacingPrompt
      : { kind: "step", position };
  }
  if (episodeCount > 0) return { kind: "postRoscCare" };
  if (pacingPrompt) return pacingPrompt;
  if (!rhythm) return { kind: "nameRhythm" };
  const nodeId = findTreatmentNodeId(rhythm.code, stability);
  return nodeId ? createStepPrompt(nodeId) : { kind: "judgeStability" };
}

function createStepPrompt(nodeId: NodeId): PulsePrompt {
  return { kind: "step", position: { nodeId, path: [] } };
}

/** Tells whether one of a step's doses, or a shock of its kind, has been given in this phase. */
export function isStepTreated(patient: PatientState, nodeId: NodeId): boolean {
  const { regimenIds = [], shock } = getNode(nodeId);
  const treatments = [
    ...patient.doses.filter(({ payload }) => regimenIds.some((id) => id === payload.regimenId)),
    ...patient.cardioversions.filter(
      ({ payload }) => payload.isSynchronized === shock?.isSynchronized,
    ),
  ];
  return treatments.some(({ tMs }) => tMs >= (patient.phaseEvent?.tMs ?? 0));
}
