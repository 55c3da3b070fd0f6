import type { AnswerId } from "../clinical/answerIds";
import type { ProcedureId } from "../clinical/findings";
import type { NodeId } from "../clinical/nodeIds";
import type { DrugId } from "../drugs/drugs";
import type { RegimenId } from "../drugs/regimens";
import type { StripId } from "../ecg/strips";
import type { EventData } from "../record/eventData";

type SectionId =
  | "firstSteps"
  | "cardioversion"
  | "narrowRegular"
  | "narrowIrregular"
  | "wideRegular"
  | "wideIrregular"
  | "aftercare"
  | "atropineAndInfusions"
  | "pacing"
  | "blocks"
  | "antidotes"
  | "shockable"
  | "nonShockable"
  | "reading"
  | "criticalCare"
  | "noPulse"
  | "withPulse";

export interface NodeOption {
  answerId: AnswerId;
  nextId: NodeId;
  stripId?: StripId;
}

export type ShockOrder =
  | { isSynchronized: true; energyJoules: number | "higher" }
  | { isSynchronized: false; energyJoules: "deviceSetting" | "maximum" };

/** An entry whose values have to be typed or chosen. */
export type FormId = "vitals" | "pacing" | "fluid" | "airway" | "etco2" | "drug" | "causes";

/** One decision or one action. */
export interface ProtocolNode {
  /** A checklist asks whether any of its points applies. An action ends in a reassessment. */
  kind: "question" | "checklist" | "action";
  options: NodeOption[];
  /** The step orders one of these. */
  regimenIds?: RegimenId[];
  /** It also orders one of these. */
  additionalRegimenIds?: RegimenId[];
  shock?: ShockOrder;
  /** What the step orders besides drugs and shocks. Each has its own Log button. */
  entries?: EventData[];
  formIds?: FormId[];
  /** Any answer to the step's question states that this was done. */
  procedureId?: ProcedureId;
  stripId?: StripId;
  list?: "causes" | "circumstances";
  /** When opened by a link, this step only leads back, so the sequence keeps its position. */
  isReference?: boolean;
  /** Steps that can be opened from this one without answering it. */
  relatedNodeIds?: NodeId[];
  relatedDrugId?: DrugId;
}

export interface ProtocolSection {
  id: SectionId;
  /** True if every patient who reaches this section has a pulse. */
  hasPulse: boolean;
  nodes: Partial<Record<NodeId, ProtocolNode>>;
}

export function createOption(answerId: AnswerId, nextId: NodeId, stripId?: StripId): NodeOption {
  return { answerId, nextId, stripId };
}
