import { gradeMegacode } from "../../megacode/scoring";
import type { RubricItemId } from "../../record/megacodeRecord";
import { getDurationMs } from "../../record/sessionRecord";
import type { AppThunk } from "../createStore";
import { activeRecordChanged } from "../slices/activeRecordSlice";
import { recordScored } from "../slices/historySlice";
import { saveEndedRecord } from "./historyThunks";

/** Shows a stage to the instructor. It writes no event. */
export function showStage(stageIndex: number): AppThunk {
  return (dispatch, getState) => {
    const progress = getState().activeRecord?.megacodeProgress;
    if (progress) dispatch(activeRecordChanged({ megacodeProgress: { ...progress, stageIndex } }));
  };
}

/** Marks an item during the run or after End, until the score is saved. */
export function markRubricItem(
  sessionId: string,
  itemId: RubricItemId,
  isPassed: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const { activeRecord, history } = getState();
    const record =
      activeRecord?.session.id === sessionId ? activeRecord : history.records[sessionId];
    if (!record?.megacodeProgress || record.score) return;
    const { stageIndex, marks } = record.megacodeProgress;
    const megacodeProgress = { stageIndex, marks: { ...marks, [itemId]: isPassed } };
    if (record === activeRecord) dispatch(activeRecordChanged({ megacodeProgress }));
    else dispatch(saveEndedRecord({ ...record, megacodeProgress }));
  };
}

/** Saves the score of an ended Megacode. A saved score never changes. */
export function saveScore(sessionId: string): AppThunk {
  return (dispatch, getState, { storageWriter }) => {
    const record = getState().history.records[sessionId];
    const grading = record && gradeMegacode(record, getDurationMs(record));
    if (!grading || record.score) return;
    const scoredRecord = { ...record, score: grading.score };
    storageWriter.saveRecord(scoredRecord);
    dispatch(recordScored(scoredRecord));
  };
}
