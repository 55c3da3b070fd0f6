import type { AnswerId } from "../../src/clinical/answerIds";

const EMERGENCY_ANSWER_IDS: AnswerId[] = [
  "pulseLost",
  "noPulse",
  "gaspingOrUnsure",
  "turnedToVf",
  "shockable",
  "polymorphicVt",
  "unstable",
  "nowUnstable",
  "compromised",
];

/** An emergency answer is drawn in red. */
export function isEmergencyAnswer(answerId: AnswerId): boolean {
  return EMERGENCY_ANSWER_IDS.includes(answerId);
}
