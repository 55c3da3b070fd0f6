import type { AnswerId } from "../../src/clinical/answerIds";
import type { Tone } from "../../src/ui/themes";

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

/** An emergency answer is red, and ROSC is green. */
export function getAnswerTone(answerId: AnswerId): Tone | undefined {
  if (answerId === "rosc") return "success";
  return EMERGENCY_ANSWER_IDS.includes(answerId) ? "danger" : undefined;
}
