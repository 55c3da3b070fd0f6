/** The special circumstances that change the arrest sequence. */
export const CIRCUMSTANCE_IDS = [
  "deepHypothermia",
  "cardiacSurgery",
  "localAnestheticToxicity",
  "pregnancy",
] as const;
