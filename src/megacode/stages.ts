import type { FindingId } from "../clinical/findings";
import type { RhythmCode } from "../clinical/rhythms";
import { LOW_SYSTOLIC_MMHG } from "../clinical/vitalSigns";
import type { StripId } from "../ecg/strips";
import type { RubricItemId } from "../record/megacodeRecord";

export interface StageVitals {
  systolicMmHg: number;
  diastolicMmHg: number;
  spo2Percent: number;
}

export interface Stage {
  rhythm: RhythmCode;
  stripId: RhythmCode & StripId;
  /** `null` keeps the waveform's own rate. */
  rateBpm: number | null;
  /** `null` with no pulse. */
  vitals: StageVitals | null;
  /** The shocks that a shockable stage takes to end. */
  shockCount?: number;
  /** What the rhythm itself rules out, for the rest of the run. */
  findingIds?: FindingId[];
  /** The rubric items that this stage adds to those shared by all scenarios. */
  electricalItemIds?: RubricItemId[];
  drugItemIds?: RubricItemId[];
}

/** `vitals` are the systolic pressure, the diastolic pressure and the SpO2. */
function createPulseStage(
  rhythm: RhythmCode & StripId,
  rateBpm: number,
  vitals: [number, number, number],
): Stage {
  const [systolicMmHg, diastolicMmHg, spo2Percent] = vitals;
  return { rhythm, stripId: rhythm, rateBpm, vitals: { systolicMmHg, diastolicMmHg, spo2Percent } };
}

function createArrestStage(rhythm: RhythmCode, stripId: Stage["stripId"]): Stage {
  return { rhythm, stripId, rateBpm: null, vitals: null };
}

const NODAL_BRADYCARDIA: Partial<Stage> = {
  electricalItemIds: ["preparesPacing"],
  drugItemIds: ["givesAtropine"],
};
const INFRANODAL_BLOCK: Partial<Stage> = {
  findingIds: ["infranodalBlock"],
  electricalItemIds: ["startsPacing"],
  drugItemIds: ["skipsAtropine"],
};
const CARDIOVERTED: Partial<Stage> = { electricalItemIds: ["cardioverts"] };
const PERSISTENT: Partial<Stage> = { shockCount: 3, drugItemIds: ["antiarrhythmicAfterShocks"] };

const STAGE_TABLE = {
  sinusBradycardia: {
    ...createPulseStage("sinusBradycardia", 40, [78, 46, 93]),
    ...NODAL_BRADYCARDIA,
  },
  junctionalEscape: {
    ...createPulseStage("junctionalEscape", 42, [80, 44, 95]),
    ...NODAL_BRADYCARDIA,
  },
  mobitzTwo: { ...createPulseStage("mobitzTwo", 44, [76, 50, 94]), ...INFRANODAL_BLOCK },
  completeBlock: { ...createPulseStage("completeBlock", 33, [70, 40, 91]), ...INFRANODAL_BLOCK },
  sinusTachycardia: {
    ...createPulseStage("sinusTachycardia", 138, [78, 52, 82]),
    electricalItemIds: ["sparesSinusTachycardia"],
  },
  stableSvt: { ...createPulseStage("svt", 185, [124, 78, 97]), drugItemIds: ["givesAdenosine"] },
  unstableSvt: { ...createPulseStage("svt", 185, [72, 40, 91]), ...CARDIOVERTED },
  unstableAf: { ...createPulseStage("atrialFibrillation", 170, [74, 42, 86]), ...CARDIOVERTED },
  unstableVt: { ...createPulseStage("monomorphicVt", 175, [74, 44, 90]), ...CARDIOVERTED },
  vf: { ...createArrestStage("vf", "vf"), shockCount: 1 },
  pvt: { ...createArrestStage("pvt", "monomorphicVt"), shockCount: 1 },
  persistentVf: { ...createArrestStage("vf", "vf"), ...PERSISTENT },
  persistentPvt: { ...createArrestStage("pvt", "monomorphicVt"), ...PERSISTENT },
  torsades: {
    ...createArrestStage("torsades", "torsades"),
    shockCount: 2,
    findingIds: ["torsades"],
    drugItemIds: ["givesMagnesium"],
  },
  pea: createArrestStage("pea", "pea"),
  asystole: createArrestStage("asystole", "asystole"),
  rosc: { ...createPulseStage("sinusTachycardia", 120, [86, 50, 94]), rhythm: "organized" },
} satisfies Record<string, Stage>;

export type StageId = keyof typeof STAGE_TABLE;
export const STAGES: Record<StageId, Stage> = STAGE_TABLE;

export function isUnstableStage(stageId: StageId): boolean {
  return (STAGES[stageId].vitals?.systolicMmHg ?? Infinity) < LOW_SYSTOLIC_MMHG;
}
