/** The answers of the Assessment tree. "Log to session" stores them in a note. */
export const FINDING_IDS = [
  "responsive",
  "unresponsive",
  "noPulse",
  "gaspingOrUnsure",
  "pulseNotBreathing",
  "pulseAndBreathing",
  "shockable",
  "nonShockable",
  "slowRate",
  "normalRate",
  "fastRate",
] as const;

export type FindingId = (typeof FINDING_IDS)[number];

export function isFindingId(value: unknown): value is FindingId {
  return FINDING_IDS.some((findingId) => findingId === value);
}
