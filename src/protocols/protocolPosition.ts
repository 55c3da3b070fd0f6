import {
  type AnswerId,
  type AssessmentAnswerId,
  isAssessmentAnswerId,
} from "../clinical/answerIds";
import type { NodeId } from "../clinical/nodeIds";
import type { ProtocolPosition } from "../record/sessionRecord";
import { getNode, type ProtocolId, PROTOCOLS } from "./protocols";

/** Bounds the stored position, since a protocol can loop for as long as the session lasts. */
const MAX_PATH_LENGTH = 60;

export type PathEntry = ProtocolPosition["path"][number];

export function getStartPosition(protocolId: ProtocolId): ProtocolPosition {
  return { nodeId: PROTOCOLS[protocolId].startNodeId, path: [] };
}

export function advancePosition(
  { nodeId, path }: ProtocolPosition,
  nextId: NodeId,
  answerId: AnswerId | null,
  eventId?: string,
): ProtocolPosition {
  return { nodeId: nextId, path: [...path, { nodeId, answerId, eventId }].slice(-MAX_PATH_LENGTH) };
}

/** Returns to the step at `pathIndex`; a negative index counts from the end of the path. */
export function rewindPosition(position: ProtocolPosition, pathIndex: number): ProtocolPosition {
  const entry = position.path.at(pathIndex);
  return entry ? { nodeId: entry.nodeId, path: position.path.slice(0, pathIndex) } : position;
}

export function isLinkedReference({ nodeId, path }: ProtocolPosition): boolean {
  const origin = path.at(-1);
  if (!origin || !getNode(nodeId).isReference) return false;
  return getNode(origin.nodeId).relatedNodeIds?.includes(nodeId) ?? false;
}

/** Returns the answers of the latest pass through the Assessment. */
export function getAssessmentAnswerIds({ path }: ProtocolPosition): AssessmentAnswerId[] {
  const startIndex = path.findLastIndex(
    (entry) => entry.nodeId === PROTOCOLS.assessment.startNodeId,
  );
  return path
    .slice(Math.max(startIndex, 0))
    .map((entry) => entry.answerId)
    .filter(isAssessmentAnswerId);
}
