import { STRIPS } from "../ecg/strips";
import type { Signal } from "../ecg/sweep";
import { createRandom, type Random } from "./createRandom";
import { DRILL_RHYTHMS, type DrillRhythmId, getDrillStripId } from "./drillRhythms";
export const DRILL_LENGTH = 10;

export interface DrillQuestion {
  rhythmId: DrillRhythmId;
  signal: Signal;
  choiceIds: DrillRhythmId[];
}

/** Returns ten different rhythms, followed by a fresh strip of each that `answerIds` got wrong. */
export function createDrill(seed: number, answerIds: DrillRhythmId[]): DrillQuestion[] {
  const random = createRandom(seed);
  const rhythmIds = random
    .shuffleItems(Object.keys(DRILL_RHYTHMS) as DrillRhythmId[])
    .slice(0, DRILL_LENGTH);
  const questions = rhythmIds.map((rhythmId) => createQuestion(rhythmId, random));

  for (const [index, answerId] of answerIds.entries()) {
    const rhythmId = questions[index]?.rhythmId;
    if (rhythmId && rhythmId !== answerId) questions.push(createQuestion(rhythmId, random));
  }
  return questions;
}

/** The rate varies too little to turn one rhythm into another. */
function createQuestion(rhythmId: DrillRhythmId, random: Random): DrillQuestion {
  const stripId = getDrillStripId(rhythmId);
  const { rateBpm } = STRIPS[stripId];

  return {
    rhythmId,
    signal: {
      stripId,
      rateBpm: rateBpm && Math.round(rateBpm * (random.drawInteger(90, 112) / 100)),
      gain: random.drawInteger(75, 115) / 100,
    },
    choiceIds: random.shuffleItems([rhythmId, ...DRILL_RHYTHMS[rhythmId].distractorIds]),
  };
}
