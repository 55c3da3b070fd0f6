import { CARDIOVERSION_JOULES } from "../../clinical/shockEnergies";
import {
  createProcedureData,
  EXPERT_CONSULTATION,
  IV_ACCESS,
  OXYGEN,
  SEDATION,
  TWELVE_LEAD_ECG,
} from "../../record/eventFactories";
import { createOption, type ProtocolNode, type ProtocolSection } from "../protocolNode";

export const CONVERTED = createOption("converted", "tachyMonitor");
export const CONVERTED_FROM_AF = createOption("converted", "afAnticoagulation");
export const RHYTHM_CHANGES = [
  createOption("fastAgain", "tachySinus"),
  createOption("nowSlow", "bradyCompromise"),
];
const TURNED_TO_VF = createOption("turnedToVf", "arrestShockFirst");

export function createCardioversionNode(
  energyJoules: number,
  convertedOption = CONVERTED,
): ProtocolNode {
  return {
    kind: "action",
    shock: { isSynchronized: true, energyJoules },
    entries: [SEDATION],
    options: [convertedOption, createOption("notConverted", "cardioversionRetry"), TURNED_TO_VF],
  };
}

export const TACHYCARDIA_TRIAGE: ProtocolSection = {
  id: "firstSteps",
  hasPulse: true,
  nodes: {
    tachySinus: {
      kind: "question",
      entries: [OXYGEN, IV_ACCESS, TWELVE_LEAD_ECG],
      options: [
        createOption("sinusTachycardia", "tachySinusCare", "sinusTachycardia"),
        createOption("notSinus", "tachyPolymorphic", "svt"),
      ],
    },
    tachySinusCare: {
      kind: "action",
      options: [createOption("settling", "tachyMonitor"), createOption("stillFast", "tachySinus")],
    },
    tachyPolymorphic: {
      kind: "question",
      options: [
        createOption("polymorphicVt", "polymorphicShock", "polymorphicVt"),
        createOption("notPolymorphic", "tachyStability", "monomorphicVt"),
      ],
    },
    tachyStability: {
      kind: "checklist",
      formIds: ["vitals"],
      options: [
        createOption("unstable", "cardioversionRhythm"),
        createOption("stable", "tachyQrsWidth"),
      ],
    },
    tachyQrsWidth: {
      kind: "question",
      options: [
        createOption("narrowQrs", "narrowRegularity", "svt"),
        createOption("wideQrs", "wideRegularity", "monomorphicVt"),
      ],
    },
    narrowRegularity: {
      kind: "question",
      options: [
        createOption("narrowRegular", "svtVagal", "svt"),
        createOption("narrowIrregular", "narrowIrregularRhythm", "atrialFibrillation"),
      ],
    },
    wideRegularity: {
      kind: "question",
      options: [
        createOption("wideRegular", "vtAssume", "monomorphicVt"),
        createOption("wideIrregular", "wideIrregularRhythm", "preexcitedAf"),
      ],
    },
  },
};

export const CARDIOVERSION: ProtocolSection = {
  id: "cardioversion",
  hasPulse: true,
  nodes: {
    cardioversionRhythm: {
      kind: "question",
      options: [
        createOption("atrialFibrillation", "cardiovertAf", "atrialFibrillation"),
        createOption("atrialFlutter", "cardiovertFlutter", "atrialFlutter"),
        createOption("svt", "cardiovertSvt", "svt"),
        createOption("monomorphicVt", "cardiovertVt", "monomorphicVt"),
        createOption("polymorphicVt", "polymorphicShock", "polymorphicVt"),
      ],
    },
    cardiovertAf: createCardioversionNode(
      CARDIOVERSION_JOULES.atrialFibrillation,
      CONVERTED_FROM_AF,
    ),
    cardiovertFlutter: createCardioversionNode(
      CARDIOVERSION_JOULES.atrialFlutter,
      CONVERTED_FROM_AF,
    ),
    cardiovertSvt: {
      ...createCardioversionNode(CARDIOVERSION_JOULES.svt),
      relatedDrugId: "adenosine",
    },
    cardiovertVt: createCardioversionNode(CARDIOVERSION_JOULES.monomorphicVt),
    cardioversionRetry: {
      kind: "action",
      shock: { isSynchronized: true, energyJoules: "higher" },
      options: [CONVERTED, createOption("notConverted", "cardioversionRefractory"), TURNED_TO_VF],
    },
    cardioversionRefractory: {
      kind: "action",
      entries: [EXPERT_CONSULTATION],
      formIds: ["drug"],
      options: [CONVERTED, createOption("notConverted", "cardioversionRetry"), TURNED_TO_VF],
    },
  },
};

export const TACHYCARDIA_AFTERCARE: ProtocolSection = {
  id: "aftercare",
  hasPulse: true,
  nodes: {
    afAnticoagulation: {
      kind: "action",
      entries: [createProcedureData("anticoagulation"), TWELVE_LEAD_ECG, EXPERT_CONSULTATION],
      formIds: ["vitals"],
      options: RHYTHM_CHANGES,
    },
    tachyMonitor: {
      kind: "action",
      entries: [TWELVE_LEAD_ECG, EXPERT_CONSULTATION],
      formIds: ["vitals"],
      options: RHYTHM_CHANGES,
    },
  },
};
