import pRetry from "p-retry";
import { closeRecord, getRecordedMs, type SessionRecord } from "../../record/sessionRecord";
import { readSessions, readSettings } from "../../storage/storageReader";
import { calculateElapsedMs } from "../../time/sessionClock";
import { SECOND_MS } from "../../time/time";
import type { AppThunk } from "../createStore";
import { sessionOpened } from "../slices/activeRecordSlice";
import { deviceStateChanged } from "../slices/deviceSlice";
import { historyLoaded, replacedSessionEnded } from "../slices/historySlice";
import { settingsChanged, settingsRestored } from "../slices/settingsSlice";

const RETRY_OPTIONS = { forever: true, minTimeout: 100, maxTimeout: 10 * SECOND_MS };
/** After a failed read, the launch waits this long for a retry before it shows the app anyway. */
const RETRY_WAIT_MS = SECOND_MS;

/** Resolves when the stored state is restored, or soon after a read fails. Retries go on until all is read. */
export function restoreStoredState(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) =>
    new Promise((resolve) => {
      function handleFailure(error: unknown): void {
        services.logFailure(error);
        dispatch(deviceStateChanged({ hasUnreadStorage: true }));
        setTimeout(resolve, RETRY_WAIT_MS);
      }

      dispatch(settingsChanged({ language: services.getDeviceLanguage() }));
      const restorations = [restoreSettings, restoreSessions].map((restore) =>
        pRetry(() => dispatch(restore()), { ...RETRY_OPTIONS, onFailedAttempt: handleFailure }),
      );
      Promise.all(restorations)
        .then(() => dispatch(deviceStateChanged({ hasUnreadStorage: false })), handleFailure)
        .finally(resolve);
    });
}

function restoreSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const settings = await readSettings(services);
    if (settings) dispatch(settingsRestored(settings));
    dispatch(deviceStateChanged({ areSettingsRestored: true }));
  };
}

/** A later attempt adds only what is new. A session that was started meanwhile stays the open one. */
function restoreSessions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { entries, unreadableIds, openRecords, hasFailedRead } = await readSessions(services);
    const activeId = getState().activeRecord?.session.id;
    dispatch(
      historyLoaded({ entries, unreadableIds: unreadableIds.filter((id) => id !== activeId) }),
    );

    for (const record of openRecords) {
      const { activeRecord, history } = getState();
      const { id } = record.session;
      if (id === activeId || id in history.records || history.deletedIds.includes(id)) continue;

      if (!activeRecord) dispatch(resumeRecord(record));
      else
        dispatch(
          replacedSessionEnded(
            closeRecord(record, getRecordedMs(record), { outcome: null, arrestEndMs: null }),
          ),
        );
    }
    if (hasFailedRead) throw new Error("Storage failed to return at least one session record");
  };
}

function resumeRecord(record: SessionRecord): AppThunk {
  return (dispatch, _getState, { services }) => {
    const reading = services.clock.getReading();
    const elapsedMs = calculateElapsedMs(record.clockAnchor, reading, false);
    dispatch(sessionOpened({ ...record, clockAnchor: { ...reading, elapsedMs } }));
  };
}
