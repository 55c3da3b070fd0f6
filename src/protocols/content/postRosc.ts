import { createProcedureData, TWELVE_LEAD_ECG } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

const PRESSURE_CHECK = [
  createOption("adequatePressure", "roscEcg"),
  createOption("lowPressure", "roscVasopressor"),
];

const COMMAND_CHECK = [
  createOption("followsCommands", "roscCriticalCare"),
  createOption("noCommands", "roscTemperature"),
];

export const POST_ROSC_SECTIONS: ProtocolSection[] = [
  {
    id: "firstSteps",
    hasPulse: true,
    nodes: {
      roscAirway: { kind: "action", formIds: ["vitals", "airway"], options: PRESSURE_CHECK },
      roscVasopressor: {
        kind: "action",
        regimenIds: ["norepinephrinePostRosc", "epinephrinePostRosc", "dopaminePostRosc"],
        formIds: ["fluid", "vitals"],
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
      roscAngiography: {
        kind: "action",
        entries: [createProcedureData("angiography")],
        options: COMMAND_CHECK,
      },
    },
  },
  {
    id: "criticalCare",
    hasPulse: true,
    nodes: {
      roscCommands: { kind: "question", options: COMMAND_CHECK },
      roscTemperature: {
        kind: "action",
        entries: [createProcedureData("temperatureControl")],
        options: [createOption("next", "roscCriticalCare")],
      },
      roscCriticalCare: {
        kind: "action",
        formIds: ["vitals"],
        options: [createOption("reassess", "roscAirway")],
      },
    },
  },
];
