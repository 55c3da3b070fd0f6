import { DRUG_IDS } from "../../src/drugs/drugs";
import { isArrestRegimen } from "../../src/drugs/regimens";
import { en } from "../../src/i18n/en";
import { getNode, NODES, PROTOCOLS } from "../../src/protocols/protocols";
import { REFERENCES } from "../../src/references/references";
import { findReachableNodes } from "../support/protocolWalker";

const PULSELESS_ANSWER_IDS = ["pulseLost", "turnedToVf", "noPulse", "gaspingOrUnsure"];

function findNodeIds(predicate) {
  return NODES.filter(predicate).map((node) => node.id);
}

it("defines each step's text exactly once as a node", () => {
  expect(NODES.map((node) => node.id).sort()).toEqual(Object.keys(en.steps).sort());
});

it.each(Object.keys(PROTOCOLS))("reaches every node of %s from its start", (protocolId) => {
  const reachableNodes = findReachableNodes(PROTOCOLS[protocolId].startNodeId);
  expect(
    findNodeIds((node) => node.protocolId === protocolId && !reachableNodes.includes(node)),
  ).toEqual([]);
});

it("has no dead end", () => {
  expect(findNodeIds((node) => node.options.every((option) => option.nextId === node.id))).toEqual(
    [],
  );
});

it("resolves every link", () => {
  const options = [
    ...NODES.flatMap((node) => node.options),
    ...Object.values(PROTOCOLS).flatMap((protocol) => protocol.deteriorations),
  ];
  const targetIds = [
    ...options.map((option) => option.nextId),
    ...NODES.flatMap((node) => node.relatedNodeIds ?? []),
    ...NODES.flatMap((node) => node.relatedDrugId ?? []),
  ];
  expect([...NODES.map((node) => node.id), ...DRUG_IDS]).toEqual(expect.arrayContaining(targetIds));
});

it.each(["assessment", "tachycardia", "bradycardia", "postRosc"])(
  "offers no arrest regimen in %s until the pulse is lost",
  (protocolId) => {
    const nodes = findReachableNodes(
      PROTOCOLS[protocolId].startNodeId,
      (option) => !PULSELESS_ANSWER_IDS.includes(option.answerId),
    );
    expect(nodes.flatMap((node) => node.regimenIds ?? []).filter(isArrestRegimen)).toEqual([]);
  },
);

it("ends every treatment in a reassessment", () => {
  const isReassessed = (node) => node.options.length > 1 && en.steps[node.id].question;
  expect(findNodeIds((node) => (node.regimenIds || node.shock) && !isReassessed(node))).toEqual([]);
});

it("gives each Assessment question 2 to 4 answers", () => {
  const isAssessmentQuestion = (node) =>
    node.protocolId === "assessment" && node.kind === "question";
  expect(
    findNodeIds((node) => isAssessmentQuestion(node) && ![2, 3, 4].includes(node.options.length)),
  ).toEqual([]);
});

it("asks about a shockable rhythm only when there is no pulse", () => {
  const nodes = findReachableNodes(
    "assessResponse",
    (option) => !PULSELESS_ANSWER_IDS.includes(option.answerId),
  );
  expect(nodes).not.toContain(getNode("assessRhythm"));
});

it.each(Object.keys(PROTOCOLS))("cites a source for %s", (protocolId) => {
  expect(REFERENCES.flatMap((reference) => reference.protocolIds)).toContain(protocolId);
});
