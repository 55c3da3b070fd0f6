import type { DrugId } from "../drugs/drugs";
import type { RegimenId } from "../drugs/regimens";
import type { StripId } from "../ecg/strips";
import type { en } from "../i18n/en";
import type { NotePreset } from "../session/sessionEvent";

/** A node's id is also the key of its text, so a node without text does not compile. */
export type NodeId = keyof typeof en.steps;
export type AnswerId = keyof typeof en.answers;

export interface NodeOption {
  answerId: AnswerId;
  nextId: NodeId;
  stripId?: StripId;
}

export type ShockOrder =
  | { isSynchronized: true; energy: number | "higher" }
  | { isSynchronized: false; energy: "deviceSetting" | "maximum" };

/** One decision or one action. An action with several options ends in a reassessment question. */
export interface ProtocolNode {
  kind: "question" | "action";
  options: NodeOption[];
  regimenIds?: RegimenId[];
  shock?: ShockOrder;
  notePreset?: NotePreset;
  stripId?: StripId;
  listsCauses?: boolean;
  /** When opened by a link, this step only leads back, so the sequence keeps its position. */
  isReference?: boolean;
  /** Steps that can be opened from this one without answering it. */
  relatedNodeIds?: NodeId[];
  relatedDrugId?: DrugId;
}

export interface ProtocolSection {
  id: keyof typeof en.protocols.sections;
  /** True if every patient who reaches this section has a pulse. */
  hasPulse: boolean;
  nodes: Partial<Record<NodeId, ProtocolNode>>;
}

export interface StepText {
  title: string;
  body?: string;
  points?: string[];
  warning?: string;
  doNotGive?: string;
  details?: string[];
  question?: string;
}

export function createOption(answerId: AnswerId, nextId: NodeId, stripId?: StripId): NodeOption {
  return { answerId, nextId, stripId };
}
