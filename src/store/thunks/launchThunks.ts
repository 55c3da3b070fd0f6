import { getRecordedMs, type SessionRecord } from "../../record/sessionRecord";
import { DEFAULT_SETTINGS } from "../../settings/settings";
import { readSessions, readSettings } from "../../storage/storageReader";
import { calculateElapsedMs } from "../../time/sessionClock";
import type { AppThunk } from "../createStore";
import { sessionOpened } from "../slices/activeRecordSlice";
import { historyLoaded } from "../slices/historySlice";
import { settingsRestored } from "../slices/settingsSlice";
import { toastRequested } from "../slices/toastSlice";
import { closeRecord, NO_OUTCOME } from "./sessionThunks";

/** With nothing stored, the language follows the device. */
export function restoreSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const settings = await readSettings(services);
    dispatch(
      settingsRestored(settings ?? { ...DEFAULT_SETTINGS, language: services.getDeviceLanguage() }),
    );
  };
}

/** If storage cannot be listed, the app starts with an empty history and says so. */
export function restoreSessions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const { entries, unreadableIds, openRecords } = await readSessions(services);
      const [activeRecord, ...replacedRecords] = openRecords;
      dispatch(historyLoaded({ entries, unreadableIds }));
      for (const record of replacedRecords) {
        dispatch(closeRecord(record, getRecordedMs(record), NO_OUTCOME));
      }
      if (activeRecord) dispatch(resumeRecord(activeRecord));
    } catch (error) {
      services.logFailure(error);
      dispatch(toastRequested("loadFailed"));
    }
  };
}

function resumeRecord(record: SessionRecord): AppThunk {
  return (dispatch, _getState, { services }) => {
    const reading = services.clock.getReading();
    const elapsedMs = calculateElapsedMs(record.clockAnchor, reading, false);
    dispatch(sessionOpened({ ...record, clockAnchor: { ...reading, elapsedMs } }));
  };
}
