import type { NodeId } from "../clinical/nodeIds";
import { ASSESSMENT_SECTIONS } from "./content/assessment";
import { BLOCK_GUIDE, BRADYCARDIA_CAUSES } from "./content/bradycardiaDiagnosis";
import { BRADYCARDIA_DRUGS, BRADYCARDIA_TRIAGE, PACING } from "./content/bradycardiaTreatment";
import { CARDIAC_ARREST_SECTIONS } from "./content/cardiacArrest";
import { POST_ROSC_SECTIONS } from "./content/postRosc";
import { NARROW_IRREGULAR, NARROW_REGULAR } from "./content/tachycardiaNarrow";
import {
  CARDIOVERSION,
  TACHYCARDIA_AFTERCARE,
  TACHYCARDIA_TRIAGE,
} from "./content/tachycardiaTriage";
import { WIDE_IRREGULAR, WIDE_REGULAR } from "./content/tachycardiaWide";
import {
  createOption,
  type NodeOption,
  type ProtocolNode,
  type ProtocolSection,
} from "./protocolNode";

export type ProtocolId =
  "assessment" | "cardiacArrest" | "tachycardia" | "bradycardia" | "postRosc";

interface Protocol {
  startNodeId: NodeId;
  sections: ProtocolSection[];
  /** What "Getting worse" offers from any step. */
  deteriorations: NodeOption[];
}

const PULSE_LOST = createOption("pulseLost", "arrestStart");

/** The nodes of all protocols form one graph, so an answer can lead into another protocol. */
export const PROTOCOLS: Record<ProtocolId, Protocol> = {
  assessment: {
    startNodeId: "assessResponse",
    sections: ASSESSMENT_SECTIONS,
    deteriorations: [PULSE_LOST, createOption("unresponsive", "assessPulse")],
  },
  cardiacArrest: {
    startNodeId: "arrestStart",
    sections: CARDIAC_ARREST_SECTIONS,
    deteriorations: [],
  },
  tachycardia: {
    startNodeId: "tachySinus",
    sections: [
      TACHYCARDIA_TRIAGE,
      CARDIOVERSION,
      NARROW_REGULAR,
      NARROW_IRREGULAR,
      WIDE_REGULAR,
      WIDE_IRREGULAR,
      TACHYCARDIA_AFTERCARE,
    ],
    deteriorations: [
      PULSE_LOST,
      createOption("polymorphicVt", "polymorphicShock"),
      createOption("nowUnstable", "cardioversionRhythm"),
    ],
  },
  bradycardia: {
    startNodeId: "bradyRate",
    sections: [BRADYCARDIA_TRIAGE, BRADYCARDIA_DRUGS, PACING, BLOCK_GUIDE, BRADYCARDIA_CAUSES],
    deteriorations: [
      PULSE_LOST,
      createOption("nowUnstable", "bradySupport"),
      createOption("atropineFailed", "bradySecondLine"),
    ],
  },
  postRosc: {
    startNodeId: "roscAirway",
    sections: POST_ROSC_SECTIONS,
    deteriorations: [PULSE_LOST, createOption("lowPressure", "roscVasopressor")],
  },
};

export interface LocatedNode extends ProtocolNode {
  id: NodeId;
  protocolId: ProtocolId;
  section: ProtocolSection;
}

export const NODES: LocatedNode[] = Object.entries(PROTOCOLS).flatMap(
  ([protocolId, { sections }]) =>
    sections.flatMap((section) =>
      Object.entries(section.nodes).map(([nodeId, node]) => ({
        ...node,
        id: nodeId as NodeId,
        protocolId: protocolId as ProtocolId,
        section,
      })),
    ),
);

export function getNode(nodeId: NodeId): LocatedNode {
  const node = NODES.find((candidate) => candidate.id === nodeId);
  if (!node) throw new Error(`No protocol section defines nodeId "${nodeId}"`);
  return node;
}
