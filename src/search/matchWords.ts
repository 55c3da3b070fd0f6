import { normalizeInput } from "../input/parseInput";

/** Chinese has no spaces between words, so a run of its characters is matched anywhere. */
const WORD = /[a-z\d]+|[\u4e00-\u9fff]+/g;
const CHINESE = /[\u4e00-\u9fff]/;

/** Each also starts an unrelated word, such as "after", so it matches only as a whole word. */
const ABBREVIATIONS = ["af", "av", "im", "io", "iv", "map", "pe", "pea", "vf", "vt"];

export function splitWords(text: string): string[] {
  return normalizeInput(text).match(WORD) ?? [];
}

/** Counts the query words that start one of `words`. */
export function countMatches(queryWords: string[], words: string[]): number {
  return queryWords.filter((queryWord) => words.some((word) => isMatch(queryWord, word))).length;
}

export function matchesAll(queryWords: string[], words: string[]): boolean {
  return countMatches(queryWords, words) === queryWords.length;
}

function isMatch(queryWord: string, word: string): boolean {
  if (CHINESE.test(queryWord)) return word.includes(queryWord);
  if (ABBREVIATIONS.includes(queryWord)) return word === queryWord;
  // "Hyperkalaemia" is also found by its American spelling.
  return word.startsWith(queryWord) || word.replaceAll("ae", "e").startsWith(queryWord);
}
