import type { RegimenId } from "../../drugs/regimens";
import { createProcedureData, EXPERT_CONSULTATION } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";
import { CONVERTED, RHYTHM_CHANGES } from "./tachycardiaTriage";

const CALCIUM_BLOCKERS: RegimenId[] = ["diltiazemRateControl", "verapamilRateControl"];
const NODAL_BLOCKERS: RegimenId[] = [
  ...CALCIUM_BLOCKERS,
  "metoprololRateControl",
  "esmololRateControl",
];

const REVEALS_FLUTTER = createOption("revealsFlutter", "afProfile");
const AFTER_SECOND_LINE = [CONVERTED, createOption("notConverted", "cardiovertSvt")];
const AFTER_REDUCED_ADENOSINE = [...AFTER_SECOND_LINE, REVEALS_FLUTTER];
const AFTER_RATE_CONTROL = [
  createOption("rateControlled", "afStrokeRisk"),
  createOption("stillFast", "afAddOn"),
];

export const NARROW_REGULAR: ProtocolSection = {
  id: "narrowRegular",
  hasPulse: true,
  nodes: {
    svtVagal: {
      kind: "action",
      procedureId: "vagalManeuver",
      options: [CONVERTED, createOption("notConverted", "adenosineCheck")],
    },
    adenosineCheck: {
      kind: "question",
      options: [
        createOption("asthma", "svtAsthma"),
        createOption("conductionDisease", "svtConductionDisease"),
        createOption("transplant", "adenosineTransplant"),
        createOption("centralLine", "adenosineCentralLine"),
        createOption("interactingDrug", "adenosineInteraction"),
        createOption("noException", "adenosineGive"),
      ],
    },
    adenosineGive: {
      kind: "action",
      regimenIds: ["adenosineStandard"],
      options: [CONVERTED, createOption("bothDosesFailed", "svtNodalBlocker"), REVEALS_FLUTTER],
    },
    adenosineTransplant: {
      kind: "action",
      regimenIds: ["adenosineTransplant"],
      options: AFTER_REDUCED_ADENOSINE,
    },
    adenosineCentralLine: {
      kind: "action",
      regimenIds: ["adenosineCentralLine"],
      options: AFTER_REDUCED_ADENOSINE,
    },
    adenosineInteraction: {
      kind: "action",
      regimenIds: ["adenosineInteraction"],
      options: AFTER_REDUCED_ADENOSINE,
    },
    svtNodalBlocker: { kind: "action", regimenIds: NODAL_BLOCKERS, options: AFTER_SECOND_LINE },
    svtAsthma: { kind: "action", regimenIds: CALCIUM_BLOCKERS, options: AFTER_SECOND_LINE },
    svtConductionDisease: {
      kind: "action",
      entries: [EXPERT_CONSULTATION],
      options: AFTER_SECOND_LINE,
    },
  },
};

export const NARROW_IRREGULAR: ProtocolSection = {
  id: "narrowIrregular",
  hasPulse: true,
  nodes: {
    narrowIrregularRhythm: {
      kind: "question",
      options: [
        createOption("atrialFibrillation", "afProfile", "atrialFibrillation"),
        createOption("atrialFlutter", "afProfile", "atrialFlutter"),
        createOption("multifocalAtrial", "multifocalCare", "multifocalAtrial"),
      ],
    },
    afProfile: {
      kind: "question",
      options: [
        createOption("knownPreexcitation", "preexcitedAf"),
        createOption("heartFailure", "afHeartFailure"),
        createOption("criticallyIll", "afAmiodarone"),
        createOption("noException", "afRateControl"),
      ],
    },
    afRateControl: { kind: "action", regimenIds: NODAL_BLOCKERS, options: AFTER_RATE_CONTROL },
    afHeartFailure: {
      kind: "action",
      regimenIds: ["amiodaroneRateControl", "digoxinRateControl"],
      options: AFTER_RATE_CONTROL,
    },
    afAmiodarone: {
      kind: "action",
      regimenIds: ["amiodaroneRateControl"],
      options: AFTER_RATE_CONTROL,
    },
    afAddOn: {
      kind: "action",
      regimenIds: ["digoxinRateControl"],
      entries: [EXPERT_CONSULTATION],
      options: [
        createOption("rateControlled", "afStrokeRisk"),
        createOption("stillFast", "tachyStability"),
      ],
    },
    afStrokeRisk: {
      kind: "action",
      entries: [createProcedureData("anticoagulation"), EXPERT_CONSULTATION],
      formIds: ["vitals"],
      options: RHYTHM_CHANGES,
    },
    multifocalCare: {
      kind: "action",
      options: [
        createOption("settling", "tachyMonitor"),
        createOption("stillFast", "narrowIrregularRhythm"),
      ],
    },
  },
};
