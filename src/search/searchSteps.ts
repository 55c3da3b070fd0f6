import { en } from "../i18n/en";
import { zhHant } from "../i18n/zh-Hant";
import { type LocatedNode, NODES } from "../protocols/protocols";
import { countMatches, matchesAll, splitWords } from "./matchWords";

/** Returns the actions whose title or section matches every word of `query`, best title first. */
export function searchSteps(query: string): LocatedNode[] {
  const queryWords = splitWords(query);
  const countTitleMatches = (node: LocatedNode): number =>
    countMatches(queryWords, getTitleWords(node));

  return NODES.filter(
    (node) =>
      node.kind === "action" &&
      matchesAll(queryWords, [...getTitleWords(node), ...getSectionWords(node)]),
  ).sort((first, second) => countTitleMatches(second) - countTitleMatches(first));
}

function getTitleWords({ id }: LocatedNode): string[] {
  return [en, zhHant].flatMap(({ steps }) => splitWords(steps[id].title));
}

function getSectionWords({ section }: LocatedNode): string[] {
  return [en, zhHant].flatMap(({ protocols }) => splitWords(protocols.sections[section.id]));
}
