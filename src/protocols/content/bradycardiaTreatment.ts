import { PACING_STARTED, TWELVE_LEAD_ECG } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

const PACE_OR_INFUSE = [
  createOption("pacing", "pacingPads"),
  createOption("infusion", "bradyInfusion"),
];
const BOTH_FAILED = createOption("bothFailed", "bradyTransvenous");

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
      kind: "question",
      options: [
        createOption("compromised", "bradySupport"),
        createOption("notCompromised", "bradyAsystoleRisk"),
      ],
    },
    bradyAsystoleRisk: {
      kind: "question",
      relatedNodeIds: ["blockGuide"],
      options: [
        createOption("asystoleRisk", "bradyPadsOn"),
        createOption("lowRisk", "bradyObserve"),
      ],
    },
    bradyObserve: {
      kind: "action",
      entries: [TWELVE_LEAD_ECG],
      relatedNodeIds: ["blockGuide", "bradyCauses"],
      options: [createOption("reassess", "bradyCompromise")],
    },
    bradyPadsOn: { kind: "action", options: [createOption("next", "bradyTransvenous")] },
    bradySupport: {
      kind: "action",
      entries: [TWELVE_LEAD_ECG],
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
        createOption("noAccess", "pacingPads"),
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
        createOption("addPacing", "pacingPads"),
        BOTH_FAILED,
      ],
    },
  },
};

export const PACING: ProtocolSection = {
  id: "pacing",
  hasPulse: true,
  nodes: {
    pacingPads: { kind: "action", options: [createOption("next", "pacingComfort")] },
    pacingComfort: { kind: "action", options: [createOption("next", "pacingStart")] },
    pacingStart: {
      kind: "action",
      entries: [PACING_STARTED],
      options: [createOption("next", "pacingElectricalCapture")],
    },
    pacingElectricalCapture: {
      kind: "question",
      options: [
        createOption("electricalCapture", "pacingMechanicalCapture", "pacedCapture"),
        createOption("noCapture", "pacingNoCapture", "pacedNoCapture"),
      ],
    },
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
      options: [
        createOption("improved", "bradyTransvenous"),
        createOption("addInfusion", "bradyInfusion"),
        BOTH_FAILED,
      ],
    },
    pacingNoCapture: {
      kind: "action",
      options: [
        createOption("recheckCapture", "pacingElectricalCapture"),
        createOption("infusion", "bradyInfusion"),
      ],
    },
    bradyTransvenous: {
      kind: "action",
      options: [
        createOption("notCompromised", "bradyObserve"),
        createOption("compromised", "bradySecondLine"),
        createOption("bothFailed", "bradyCauses"),
      ],
    },
  },
};
