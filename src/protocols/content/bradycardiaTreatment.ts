import {
  createProcedureData,
  EXPERT_CONSULTATION,
  IV_ACCESS,
  OXYGEN,
  PACING_STARTED,
  SEDATION,
  TWELVE_LEAD_ECG,
} from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

const PACE_OR_INFUSE = [
  createOption("pacing", "pacingStart"),
  createOption("infusion", "bradyInfusion"),
];
const BOTH_FAILED = createOption("bothFailed", "bradyTransvenous");

const CAPTURE_CHECK = [
  createOption("electricalCapture", "pacingMechanicalCapture", "pacedCapture"),
  createOption("noCapture", "pacingNoCapture", "pacedNoCapture"),
];

export const BRADYCARDIA_TRIAGE: ProtocolSection = {
  id: "firstSteps",
  hasPulse: true,
  nodes: {
    bradyRate: {
      kind: "question",
      options: [
        createOption("tooSlow", "bradyCompromise"),
        createOption("normalForPatient", "bradyObserve"),
      ],
    },
    bradyCompromise: {
      kind: "checklist",
      formIds: ["vitals"],
      options: [
        createOption("compromised", "bradySupport"),
        createOption("notCompromised", "bradyAsystoleRisk"),
      ],
    },
    bradyAsystoleRisk: {
      kind: "checklist",
      relatedNodeIds: ["blockGuide"],
      options: [
        createOption("asystoleRisk", "bradyPadsOn"),
        createOption("lowRisk", "bradyObserve"),
      ],
    },
    bradyObserve: {
      kind: "action",
      entries: [TWELVE_LEAD_ECG, OXYGEN],
      formIds: ["vitals"],
      relatedNodeIds: ["blockGuide", "bradyCauses"],
      options: [createOption("reassess", "bradyCompromise")],
    },
    bradyPadsOn: {
      kind: "action",
      entries: [createProcedureData("pacingPads")],
      options: [
        createOption("compromised", "bradySupport"),
        createOption("notCompromised", "bradyTransvenous"),
      ],
    },
    bradySupport: {
      kind: "action",
      entries: [OXYGEN, IV_ACCESS, TWELVE_LEAD_ECG],
      relatedNodeIds: ["bradyCauses"],
      options: [
        createOption("compromised", "atropineCheck"),
        createOption("notCompromised", "bradyAsystoleRisk"),
      ],
    },
  },
};

export const BRADYCARDIA_DRUGS: ProtocolSection = {
  id: "atropineAndInfusions",
  hasPulse: true,
  nodes: {
    atropineCheck: {
      kind: "question",
      relatedNodeIds: ["blockGuide"],
      options: [
        createOption("infranodalBlock", "atropineSkip", "completeBlock"),
        createOption("transplant", "bradyTransplant"),
        createOption("noAccess", "pacingStart"),
        createOption("noException", "atropineGive"),
      ],
    },
    atropineGive: {
      kind: "action",
      regimenIds: ["atropineBradycardia"],
      relatedNodeIds: ["blockGuide"],
      options: [
        createOption("improved", "bradyAsystoleRisk"),
        createOption("notImproved", "bradySecondLine"),
      ],
    },
    atropineSkip: { kind: "action", options: PACE_OR_INFUSE },
    bradyTransplant: { kind: "action", options: PACE_OR_INFUSE },
    bradySecondLine: { kind: "question", options: PACE_OR_INFUSE },
    bradyInfusion: {
      kind: "action",
      regimenIds: ["dopamineBradycardia", "epinephrineBradycardia"],
      options: [
        createOption("improved", "bradyTransvenous"),
        createOption("addPacing", "pacingStart"),
        BOTH_FAILED,
      ],
    },
  },
};

export const PACING: ProtocolSection = {
  id: "pacing",
  hasPulse: true,
  nodes: {
    pacingStart: {
      kind: "action",
      entries: [PACING_STARTED, SEDATION],
      formIds: ["pacing"],
      options: CAPTURE_CHECK,
    },
    pacingElectricalCapture: { kind: "question", options: CAPTURE_CHECK },
    pacingMechanicalCapture: {
      kind: "question",
      options: [
        createOption("pulseMatches", "pacingMargin"),
        createOption("pulseSlower", "pacingNoCapture"),
        createOption("pulseLost", "arrestStart"),
      ],
    },
    pacingMargin: {
      kind: "action",
      formIds: ["pacing", "vitals"],
      options: [
        createOption("improved", "bradyTransvenous"),
        createOption("addInfusion", "bradyInfusion"),
        BOTH_FAILED,
      ],
    },
    pacingNoCapture: {
      kind: "action",
      formIds: ["pacing"],
      options: [
        createOption("recheckCapture", "pacingElectricalCapture"),
        createOption("infusion", "bradyInfusion"),
      ],
    },
    bradyTransvenous: {
      kind: "action",
      entries: [EXPERT_CONSULTATION, createProcedureData("transvenousPacing")],
      options: [
        createOption("notCompromised", "bradyObserve"),
        createOption("compromised", "bradySecondLine"),
        createOption("bothFailed", "bradyCauses"),
      ],
    },
  },
};
