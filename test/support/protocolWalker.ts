import { getNode, PROTOCOLS } from "../../src/protocols/protocols";

/** Follows space-separated answer ids from a protocol's start, and returns the last node. */
export function walkProtocol(protocolId, answerIds) {
  return answerIds.split(" ").reduce((node, answerId) => {
    const option = node.options.find((candidate) => candidate.answerId === answerId);
    if (!option) throw new Error(`Node "${node.id}" has no answerId "${answerId}"`);
    return getNode(option.nextId);
  }, getNode(PROTOCOLS[protocolId].startNodeId));
}

/** Returns the nodes that links and the options accepted by `followsOption` lead to. */
export function findReachableNodes(startNodeId, followsOption = () => true) {
  const nodeIds = new Set([startNodeId]);
  for (const nodeId of nodeIds) {
    const { options, relatedNodeIds = [] } = getNode(nodeId);
    const nextIds = options.filter(followsOption).map((option) => option.nextId);
    [...nextIds, ...relatedNodeIds].forEach((nextId) => nodeIds.add(nextId));
  }
  return [...nodeIds].map(getNode);
}
