import type { NodeId } from "../clinical/nodeIds";
import { NARROW_IRREGULAR, NARROW_REGULAR } from "./content/tachycardiaNarrow";
import { CARDIOVERSION } from "./content/tachycardiaTriage";
import { WIDE_IRREGULAR, WIDE_REGULAR } from "./content/tachycardiaWide";
import type { ProtocolSection } from "./protocolNode";

interface AlgorithmBox {
  kind: "question" | "action" | "shock";
  /** The steps that the box summarizes. It opens the first. */
  nodeIds: [NodeId, ...NodeId[]];
}

function createBox(kind: AlgorithmBox["kind"], ...nodeIds: AlgorithmBox["nodeIds"]): AlgorithmBox {
  return { kind, nodeIds };
}

function createSectionBox(kind: AlgorithmBox["kind"], { nodes }: ProtocolSection): AlgorithmBox {
  return { kind, nodeIds: Object.keys(nodes) as AlgorithmBox["nodeIds"] };
}

export const ALGORITHM_BOXES = {
  arrestStart: createBox("action", "arrestStart"),
  arrestRhythm: createBox("question", "arrestRhythm"),
  firstShock: createBox("shock", "arrestShockFirst"),
  secondShock: createBox("shock", "arrestShockSecond"),
  thirdShock: createBox("shock", "arrestShockThird"),
  earlyEpinephrine: createBox("action", "arrestEpinephrine"),
  arrestCauses: createBox("action", "arrestCauses"),
  arrestContinue: createBox("action", "arrestContinue"),
  rosc: createBox("action", "roscAirway"),

  tachySupport: createBox("action", "tachySinus", "tachySinusCare", "tachyPolymorphic"),
  tachyStability: createBox("question", "tachyStability"),
  cardioversion: createSectionBox("shock", CARDIOVERSION),
  qrsWidth: createBox("question", "tachyQrsWidth", "narrowRegularity", "wideRegularity"),
  narrowRegular: createSectionBox("action", NARROW_REGULAR),
  narrowIrregular: createSectionBox("action", NARROW_IRREGULAR),
  wideRegular: createSectionBox("action", WIDE_REGULAR),
  wideIrregular: createSectionBox("action", WIDE_IRREGULAR),

  bradyRate: createBox("action", "bradyRate"),
  bradyCompromise: createBox("question", "bradyCompromise", "bradySupport"),
  atropineCheck: createBox("question", "atropineCheck", "atropineSkip", "bradyTransplant"),
  observation: createBox("action", "bradyAsystoleRisk", "bradyObserve", "bradyPadsOn"),
  atropine: createBox("action", "atropineGive", "bradySecondLine"),
  pacing: createBox(
    "shock",
    "pacingStart",
    "pacingElectricalCapture",
    "pacingMechanicalCapture",
    "pacingMargin",
    "pacingNoCapture",
  ),
  bradyInfusion: createBox("action", "bradyInfusion"),
  transvenousPacing: createBox("action", "bradyTransvenous"),

  roscAirway: createBox("action", "roscAirway"),
  vasopressor: createBox("action", "roscVasopressor"),
  roscEcg: createBox("question", "roscEcg"),
  angiography: createBox("action", "roscAngiography"),
  commandCheck: createBox("question", "roscCommands"),
  temperatureControl: createBox("action", "roscTemperature"),
  criticalCare: createBox("action", "roscCriticalCare"),
};

export type BoxId = keyof typeof ALGORITHM_BOXES;
