import { gradeMegacode } from "../../megacode/scoring";
import { getRecordedMs } from "../../record/sessionRecord";
import type { AppThunk } from "../createStore";
import { scoreSaved } from "../slices/historySlice";
import { logEvent } from "./eventThunks";

export function enterStage(stageIndex: number): AppThunk {
  return logEvent({ type: "stage", payload: { stageIndex } });
}

/** Saves the score of an ended Megacode. A saved score never changes. */
export function saveScore(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const record = getState().history.records[sessionId];
    const grading = record && gradeMegacode(record, getRecordedMs(record));
    if (grading) dispatch(scoreSaved(grading.score));
  };
}
