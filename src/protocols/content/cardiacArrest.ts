import type { NodeId } from "../../clinical/nodeIds";
import { CPR_START, IV_ACCESS } from "../../record/eventFactories";
import {
  createOption,
  type NodeOption,
  type ProtocolSection,
  type ShockOrder,
} from "../protocolNode";

const DEFIBRILLATION: ShockOrder = { isSynchronized: false, energyJoules: "deviceSetting" };

function createRhythmCheck(shockableId: NodeId, nonShockableId: NodeId): NodeOption[] {
  return [
    createOption("shockable", shockableId),
    createOption("nonShockable", nonShockableId),
    createOption("rosc", "roscAirway"),
  ];
}

export const CARDIAC_ARREST_SECTIONS: ProtocolSection[] = [
  {
    id: "firstSteps",
    hasPulse: false,
    nodes: {
      arrestStart: {
        kind: "action",
        entries: [CPR_START],
        relatedNodeIds: ["arrestCircumstances"],
        options: [createOption("next", "arrestRhythm")],
      },
      arrestRhythm: {
        kind: "question",
        options: [
          createOption("shockable", "arrestShockFirst", "vf"),
          createOption("nonShockable", "arrestEpinephrine", "pea"),
        ],
      },
    },
  },
  {
    id: "shockable",
    hasPulse: false,
    nodes: {
      arrestShockFirst: {
        kind: "action",
        shock: DEFIBRILLATION,
        entries: [IV_ACCESS],
        options: createRhythmCheck("arrestShockSecond", "arrestEpinephrine"),
      },
      arrestShockSecond: {
        kind: "action",
        shock: DEFIBRILLATION,
        regimenIds: ["epinephrineArrest"],
        relatedNodeIds: ["arrestAirway"],
        options: createRhythmCheck("arrestShockThird", "arrestContinue"),
      },
      arrestShockThird: {
        kind: "action",
        shock: DEFIBRILLATION,
        regimenIds: ["amiodaroneArrest", "lidocaineArrest"],
        relatedNodeIds: ["arrestCauses"],
        options: createRhythmCheck("arrestShockSecond", "arrestContinue"),
      },
    },
  },
  {
    id: "nonShockable",
    hasPulse: false,
    nodes: {
      arrestEpinephrine: {
        kind: "action",
        regimenIds: ["epinephrineArrest"],
        relatedNodeIds: ["arrestAirway"],
        options: createRhythmCheck("arrestShockFirst", "arrestCauses"),
      },
      arrestCauses: {
        kind: "action",
        list: "causes",
        formIds: ["causes"],
        relatedNodeIds: ["arrestCircumstances"],
        isReference: true,
        options: createRhythmCheck("arrestShockFirst", "arrestContinue"),
      },
      arrestContinue: {
        kind: "action",
        regimenIds: ["epinephrineArrest"],
        relatedNodeIds: ["arrestCauses", "arrestAirway", "arrestDuration"],
        options: createRhythmCheck("arrestShockFirst", "arrestCauses"),
      },
    },
  },
  {
    id: "reading",
    hasPulse: false,
    nodes: {
      arrestAirway: {
        kind: "action",
        formIds: ["airway", "etco2"],
        isReference: true,
        options: [createOption("reassess", "arrestRhythm")],
      },
      arrestCircumstances: {
        kind: "action",
        list: "circumstances",
        isReference: true,
        options: [createOption("reassess", "arrestRhythm")],
      },
      arrestDuration: {
        kind: "action",
        isReference: true,
        options: [createOption("reassess", "arrestRhythm")],
      },
    },
  },
];
