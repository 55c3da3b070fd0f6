import { createProcedureData, TWELVE_LEAD_ECG } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

export const ASSESSMENT_SECTIONS: ProtocolSection[] = [
  {
    id: "firstSteps",
    hasPulse: false,
    nodes: {
      assessResponse: {
        kind: "question",
        options: [
          createOption("unresponsive", "assessPulse"),
          createOption("responsive", "assessRate"),
        ],
      },
      assessPulse: {
        kind: "question",
        options: [
          createOption("noPulse", "assessRhythm"),
          createOption("gaspingOrUnsure", "assessRhythm"),
          createOption("pulseNotBreathing", "foundRespiratoryArrest"),
          createOption("pulseAndBreathing", "assessRate"),
        ],
      },
    },
  },
  {
    id: "noPulse",
    hasPulse: false,
    nodes: {
      assessRhythm: {
        kind: "question",
        options: [
          createOption("shockable", "foundShockable", "vf"),
          createOption("nonShockable", "foundNonShockable", "pea"),
        ],
      },
      foundShockable: {
        kind: "action",
        stripId: "vf",
        options: [createOption("openProtocol", "arrestShockFirst")],
      },
      foundNonShockable: {
        kind: "action",
        stripId: "pea",
        options: [createOption("openProtocol", "arrestEpinephrine")],
      },
    },
  },
  {
    id: "withPulse",
    hasPulse: true,
    nodes: {
      foundRespiratoryArrest: {
        kind: "action",
        regimenIds: ["naloxoneOverdose"],
        entries: [createProcedureData("rescueBreaths")],
        options: [
          createOption("pulseAndBreathing", "assessRate"),
          createOption("noPulse", "assessRhythm"),
        ],
      },
      assessRate: {
        kind: "question",
        options: [
          createOption("slowRate", "foundBradycardia", "sinusBradycardia"),
          createOption("normalRate", "foundNormalRate", "sinus"),
          createOption("fastRate", "foundTachycardia", "svt"),
        ],
      },
      foundBradycardia: {
        kind: "action",
        stripId: "sinusBradycardia",
        options: [createOption("openProtocol", "bradyRate")],
      },
      foundNormalRate: {
        kind: "action",
        stripId: "sinus",
        entries: [TWELVE_LEAD_ECG],
        formIds: ["vitals"],
        options: [createOption("reassess", "assessResponse")],
      },
      foundTachycardia: {
        kind: "action",
        stripId: "svt",
        options: [createOption("openProtocol", "tachySinus")],
      },
    },
  },
];
