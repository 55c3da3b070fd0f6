import { readRecord } from "../../storage/storageReader";
import type { AppThunk } from "../createStore";
import { recordFoundUnreadable, recordLoaded, sessionDeleted } from "../slices/historySlice";

export function loadRecord(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().history.records[sessionId]) return;
    const record = await readRecord(services, sessionId);
    const isDeleted = !getState().history.entries.some((entry) => entry.id === sessionId);
    if (isDeleted) return;
    dispatch(record ? recordLoaded(record) : recordFoundUnreadable(sessionId));
  };
}

/** Deletes an ended or unreadable session. The open session cannot be deleted. */
export function deleteSession(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().activeRecord?.session.id === sessionId) return;
    dispatch(sessionDeleted(sessionId));
  };
}
