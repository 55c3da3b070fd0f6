import type { NodeId } from "../clinical/nodeIds";
import type { StripId } from "../ecg/strips";

/** Pulseless VT shares its strip with VT. Ventricular standstill is only ever a pause. */
export type DrillRhythmId = Exclude<StripId, "ventricularStandstill"> | "pvt";

interface DrillRhythm {
  nodeId: NodeId;
  /** What it is mistaken for. None may also be true of it, as polymorphic VT is of torsades. */
  distractorIds: DrillRhythmId[];
}

function defineRhythm(nodeId: NodeId, ...distractorIds: DrillRhythmId[]): DrillRhythm {
  return { nodeId, distractorIds };
}

export const DRILL_RHYTHMS: Record<DrillRhythmId, DrillRhythm> = {
  sinus: defineRhythm("foundNormalRate", "firstDegreeBlock", "atrialFlutter", "junctionalEscape"),
  longQt: defineRhythm("torsadesCare", "firstDegreeBlock", "twoToOneBlock", "junctionalEscape"),
  sinusTachycardia: defineRhythm("tachySinusCare", "svt", "atrialFlutter", "multifocalAtrial"),
  svt: defineRhythm("svtVagal", "sinusTachycardia", "atrialFibrillation", "monomorphicVt"),
  atrialFibrillation: defineRhythm(
    "afProfile",
    "multifocalAtrial",
    "atrialFlutter",
    "sinusTachycardia",
  ),
  atrialFlutter: defineRhythm(
    "afProfile",
    "atrialFibrillation",
    "sinusTachycardia",
    "multifocalAtrial",
  ),
  multifocalAtrial: defineRhythm(
    "multifocalCare",
    "atrialFibrillation",
    "sinusTachycardia",
    "mobitzOne",
  ),
  afWithBundleBranchBlock: defineRhythm(
    "bundleBranchAf",
    "preexcitedAf",
    "monomorphicVt",
    "polymorphicVt",
  ),
  preexcitedAf: defineRhythm(
    "preexcitedAf",
    "afWithBundleBranchBlock",
    "monomorphicVt",
    "torsades",
  ),
  monomorphicVt: defineRhythm("vtAssume", "pvt", "preexcitedAf", "torsades"),
  polymorphicVt: defineRhythm("polymorphicShock", "vf", "monomorphicVt", "preexcitedAf"),
  torsades: defineRhythm("polymorphicShock", "vf", "monomorphicVt", "preexcitedAf"),
  vf: defineRhythm("arrestShockFirst", "torsades", "pvt", "asystole"),
  pvt: defineRhythm("arrestShockFirst", "pea", "vf", "torsades"),
  pea: defineRhythm("arrestEpinephrine", "pvt", "completeBlock", "asystole"),
  asystole: defineRhythm("arrestEpinephrine", "vf", "pea", "completeBlock"),
  sinusBradycardia: defineRhythm(
    "blockSinus",
    "junctionalEscape",
    "twoToOneBlock",
    "firstDegreeBlock",
  ),
  junctionalEscape: defineRhythm(
    "blockJunctional",
    "sinusBradycardia",
    "completeBlock",
    "atrialFibrillation",
  ),
  firstDegreeBlock: defineRhythm(
    "blockFirstDegree",
    "mobitzOne",
    "twoToOneBlock",
    "junctionalEscape",
  ),
  mobitzOne: defineRhythm("blockMobitzOne", "mobitzTwo", "completeBlock", "twoToOneBlock"),
  mobitzTwo: defineRhythm("blockMobitzTwo", "mobitzOne", "completeBlock", "sinusBradycardia"),
  twoToOneBlock: defineRhythm(
    "blockTwoToOne",
    "sinusBradycardia",
    "completeBlock",
    "firstDegreeBlock",
  ),
  completeBlock: defineRhythm("blockComplete", "mobitzTwo", "mobitzOne", "sinusBradycardia"),
  pacedCapture: defineRhythm("pacingMechanicalCapture", "pacedNoCapture", "monomorphicVt", "sinus"),
  pacedNoCapture: defineRhythm("pacingNoCapture", "pacedCapture", "sinus", "mobitzTwo"),
};

export function hasDrillPulse(rhythmId: DrillRhythmId): boolean {
  return !["vf", "pvt", "pea", "asystole"].includes(rhythmId);
}

export function getDrillStripId(rhythmId: DrillRhythmId): StripId {
  return rhythmId === "pvt" ? "monomorphicVt" : rhythmId;
}
