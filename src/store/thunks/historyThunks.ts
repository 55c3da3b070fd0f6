import type { SessionRecord } from "../../record/sessionRecord";
import { readRecord } from "../../storage/storageReader";
import type { AppThunk } from "../createStore";
import {
  recordEdited,
  recordFoundUnreadable,
  recordLoaded,
  sessionDeleted,
} from "../slices/historySlice";

export function loadRecord(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().history.records[sessionId]) return;
    const record = await readRecord(services, sessionId);
    const isDeleted = !getState().history.entries.some((entry) => entry.id === sessionId);
    if (isDeleted) return;
    dispatch(record ? recordLoaded(record) : recordFoundUnreadable(sessionId));
  };
}

export function saveEndedRecord(record: SessionRecord): AppThunk {
  return (dispatch, _getState, { storageWriter }) => {
    storageWriter.saveRecord(record);
    dispatch(recordEdited(record));
  };
}

export function saveSessionNotes(sessionId: string, notes: string): AppThunk {
  return (dispatch, getState) => {
    const record = getState().history.records[sessionId];
    if (record) dispatch(saveEndedRecord({ ...record, session: { ...record.session, notes } }));
  };
}

/** Deletes an ended or unreadable session. The open session cannot be deleted. */
export function deleteSession(sessionId: string): AppThunk {
  return (dispatch, getState, { storageWriter }) => {
    if (getState().activeRecord?.session.id === sessionId) return;
    storageWriter.deleteRecord(sessionId);
    dispatch(sessionDeleted(sessionId));
  };
}
