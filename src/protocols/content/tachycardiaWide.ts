import { CARDIOVERSION_JOULES } from "../../clinical/shockEnergies";
import { EXPERT_CONSULTATION } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";
import { CONVERTED, CONVERTED_FROM_AF, createCardioversionNode } from "./tachycardiaTriage";

const AFTER_SUPPRESSION = [
  createOption("noRecurrence", "tachyMonitor"),
  createOption("sustainedRun", "polymorphicShock"),
];

export const WIDE_REGULAR: ProtocolSection = {
  id: "wideRegular",
  hasPulse: true,
  nodes: {
    vtAssume: {
      kind: "action",
      entries: [EXPERT_CONSULTATION],
      options: [
        createOption("tryAdenosine", "vtAdenosineCheck"),
        createOption("antiarrhythmicInfusion", "vtInfusion"),
      ],
    },
    vtAdenosineCheck: {
      kind: "checklist",
      options: [
        createOption("exceptionApplies", "vtInfusion"),
        createOption("noException", "vtAdenosine"),
      ],
    },
    vtAdenosine: {
      kind: "action",
      regimenIds: ["adenosineStandard"],
      options: [CONVERTED, createOption("notConverted", "vtInfusion")],
    },
    vtInfusion: {
      kind: "action",
      regimenIds: ["amiodaroneWideComplex", "procainamideWideComplex"],
      options: [CONVERTED, createOption("notConverted", "cardiovertVt")],
    },
  },
};

export const WIDE_IRREGULAR: ProtocolSection = {
  id: "wideIrregular",
  hasPulse: true,
  nodes: {
    wideIrregularRhythm: {
      kind: "question",
      options: [
        createOption("polymorphicVt", "polymorphicShock", "polymorphicVt"),
        createOption("preexcitedAf", "preexcitedAf", "preexcitedAf"),
        createOption("bundleBranchAf", "bundleBranchAf", "afWithBundleBranchBlock"),
      ],
    },
    preexcitedAf: {
      ...createCardioversionNode(CARDIOVERSION_JOULES.atrialFibrillation, CONVERTED_FROM_AF),
      relatedDrugId: "procainamide",
    },
    bundleBranchAf: {
      kind: "action",
      entries: [EXPERT_CONSULTATION],
      options: [createOption("ruledOut", "afProfile"), createOption("notRuledOut", "preexcitedAf")],
    },
    polymorphicShock: {
      kind: "action",
      shock: { isSynchronized: false, energyJoules: "maximum" },
      options: [
        createOption("converted", "polymorphicQt"),
        createOption("notConverted", "polymorphicShock"),
        createOption("pulseLost", "arrestStart"),
      ],
    },
    polymorphicQt: {
      kind: "question",
      options: [
        createOption("longQt", "torsadesCare", "longQt"),
        createOption("normalQt", "ischemicVtCare", "sinus"),
      ],
    },
    torsadesCare: {
      kind: "action",
      stripId: "torsades",
      regimenIds: ["magnesiumWithPulse"],
      options: AFTER_SUPPRESSION,
    },
    ischemicVtCare: {
      kind: "action",
      regimenIds: ["lidocaineWithPulse", "amiodaroneWideComplex"],
      options: AFTER_SUPPRESSION,
    },
  },
};
