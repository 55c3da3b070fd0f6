/** Joins short facts into one line, and skips those that do not apply. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
