import type { FindingId } from "./findings";

export type QrsWidth = "narrow" | "wide";

/** The last three have a pulse. `organized` is neither fast nor slow, or is not named. */
export type RhythmCategory = "shockable" | "nonShockable" | "fast" | "slow" | "organized";

interface Rhythm {
  category: RhythmCategory;
  /** Present if the rhythm's name implies it. */
  qrsWidth?: QrsWidth;
  /** The finding that stays on record after the rhythm has changed. */
  findingId?: FindingId;
}

/** Stored events refer to these keys, so a key is never renamed or removed. */
const RHYTHMS = {
  vf: { category: "shockable" },
  pvt: { category: "shockable" },
  torsades: { category: "shockable", findingId: "torsades" },
  shockable: { category: "shockable" },
  pea: { category: "nonShockable" },
  asystole: { category: "nonShockable" },
  nonShockable: { category: "nonShockable" },
  organized: { category: "organized" },
  sinus: { category: "organized" },
  tachycardia: { category: "fast" },
  sinusTachycardia: { category: "fast" },
  narrowRegular: { category: "fast", qrsWidth: "narrow" },
  narrowIrregular: { category: "fast", qrsWidth: "narrow" },
  svt: { category: "fast", qrsWidth: "narrow" },
  atrialFibrillation: { category: "fast" },
  atrialFlutter: { category: "fast" },
  afOrFlutter: { category: "fast" },
  multifocalAtrial: { category: "fast" },
  wideRegular: { category: "fast", qrsWidth: "wide" },
  wideIrregular: { category: "fast", qrsWidth: "wide" },
  monomorphicVt: { category: "fast", qrsWidth: "wide" },
  polymorphicVt: { category: "fast", qrsWidth: "wide" },
  torsadesWithPulse: { category: "fast", qrsWidth: "wide", findingId: "torsades" },
  preexcitedAf: { category: "fast", qrsWidth: "wide", findingId: "preexcitation" },
  bundleBranchAf: { category: "fast", qrsWidth: "wide" },
  bradycardia: { category: "slow" },
  sinusBradycardia: { category: "slow" },
  junctionalEscape: { category: "slow", qrsWidth: "narrow" },
  firstDegreeBlock: { category: "slow" },
  mobitzOne: { category: "slow", findingId: "conductionDisease" },
  mobitzTwo: { category: "slow", findingId: "conductionDisease" },
  twoToOneBlock: { category: "slow", findingId: "conductionDisease" },
  completeBlock: { category: "slow", findingId: "conductionDisease" },
  infranodalBlock: { category: "slow", findingId: "conductionDisease" },
  highGradeBlock: { category: "slow", findingId: "conductionDisease" },
} satisfies Record<string, Rhythm>;

/** `organized` states that a pulse is present; an organized rhythm without one is `pea`. */
export type RhythmCode = keyof typeof RHYTHMS;

export const RHYTHM_CODES = Object.keys(RHYTHMS) as RhythmCode[];

/** The rhythms that each grouped answer covers. */
const RHYTHM_GROUPS: Partial<Record<RhythmCode, RhythmCode[]>> = {
  // "Not sinus" logs `tachycardia`, so it must replace sinus tachycardia.
  tachycardia: RHYTHM_CODES.filter(
    (code) => getRhythmCategory(code) === "fast" && code !== "sinusTachycardia",
  ),
  bradycardia: RHYTHM_CODES.filter((code) => getRhythmCategory(code) === "slow"),
  narrowRegular: ["svt", "atrialFlutter", "afOrFlutter"],
  narrowIrregular: ["atrialFibrillation", "atrialFlutter", "afOrFlutter", "multifocalAtrial"],
  afOrFlutter: ["atrialFibrillation", "atrialFlutter", "preexcitedAf", "bundleBranchAf"],
  wideRegular: ["monomorphicVt"],
  wideIrregular: ["polymorphicVt", "torsadesWithPulse", "preexcitedAf", "bundleBranchAf"],
  polymorphicVt: ["torsadesWithPulse"],
  infranodalBlock: ["mobitzTwo"],
  highGradeBlock: ["mobitzTwo", "twoToOneBlock", "completeBlock", "infranodalBlock"],
};

export function getRhythm(code: RhythmCode): Rhythm {
  return RHYTHMS[code];
}

export function getRhythmCategory(code: RhythmCode | undefined): RhythmCategory | undefined {
  return code && RHYTHMS[code].category;
}

/** Tells whether `code` is `groupCode`, or one of the rhythms that it covers. */
export function isRhythmInGroup(code: RhythmCode | undefined, groupCode: RhythmCode): boolean {
  return [groupCode, ...(RHYTHM_GROUPS[groupCode] ?? [])].some((member) => member === code);
}

export function isShockable(code: RhythmCode | undefined): boolean {
  return getRhythmCategory(code) === "shockable";
}

export function isNonShockable(code: RhythmCode | undefined): boolean {
  return getRhythmCategory(code) === "nonShockable";
}

export function isArrestRhythm(code: RhythmCode | undefined): boolean {
  return isShockable(code) || isNonShockable(code);
}
