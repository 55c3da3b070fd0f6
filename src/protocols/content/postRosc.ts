import { TWELVE_LEAD_ECG } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

const PRESSURE_CHECK = [
  createOption("adequatePressure", "roscEcg"),
  createOption("lowPressure", "roscVasopressor"),
];

export const POST_ROSC_SECTIONS: ProtocolSection[] = [
  {
    id: "firstSteps",
    hasPulse: true,
    nodes: {
      roscAirway: { kind: "action", options: [createOption("next", "roscPressure")] },
      roscPressure: { kind: "question", options: PRESSURE_CHECK },
      roscVasopressor: {
        kind: "action",
        regimenIds: ["norepinephrinePostRosc", "epinephrinePostRosc", "dopaminePostRosc"],
        relatedNodeIds: ["roscEcg"],
        options: PRESSURE_CHECK,
      },
      roscEcg: {
        kind: "action",
        entries: [TWELVE_LEAD_ECG],
        options: [
          createOption("angiographyIndicated", "roscAngiography"),
          createOption("noException", "roscCommands"),
        ],
      },
      roscAngiography: { kind: "action", options: [createOption("next", "roscCommands")] },
    },
  },
  {
    id: "criticalCare",
    hasPulse: true,
    nodes: {
      roscCommands: {
        kind: "question",
        options: [
          createOption("followsCommands", "roscCriticalCare"),
          createOption("noCommands", "roscTemperature"),
        ],
      },
      roscTemperature: { kind: "action", options: [createOption("next", "roscCriticalCare")] },
      roscCriticalCare: { kind: "action", options: [createOption("reassess", "roscAirway")] },
    },
  },
];
