import type { RootState } from "../createStore";
import type { Runtime } from "../runtime";
import { createSelector } from "../selectors/createSelector";
import { selectActiveRecord } from "../selectors/sessionSelectors";
import { observeChanges, observeValue } from "./observers";

/** The only writer to storage. */
export function startPersistenceListener(runtime: Runtime): void {
  const { store, storageWriter } = runtime;

  // Until the stored settings have been read, a write would replace them with the defaults.
  observeChanges(
    runtime,
    ({ settings, device }) => device.areSettingsRestored && settings,
    (settings) => settings && storageWriter.saveSettings(settings),
  );
  // At launch these are the resumed session, and any whose End had not been stored.
  Object.values(selectLoadedRecords(store.getState())).forEach(storageWriter.saveRecord);
  observeChanges(
    runtime,
    (state) => ({ records: selectLoadedRecords(state), entries: state.history.entries }),
    ({ records, entries }, previous) => {
      for (const [sessionId, record] of Object.entries(records)) {
        const isJustRead =
          !previous.records[sessionId] &&
          record.session.endedAt !== null &&
          entries === previous.entries;
        if (record !== previous.records[sessionId] && !isJustRead) storageWriter.saveRecord(record);
      }
    },
  );
  observeChanges(
    runtime,
    (state) => state.history.deletedIds,
    (deletedIds, previousIds) =>
      deletedIds.slice(previousIds.length).forEach(storageWriter.deleteRecord),
  );
  // These two also run at launch, which repairs the keys after an interrupted write.
  observeValue(runtime, (state) => state.history.entries, storageWriter.saveIndex);
  observeValue(
    runtime,
    (state) => state.activeRecord?.session.id ?? null,
    storageWriter.saveActiveSessionId,
  );
}

const selectLoadedRecords = createSelector(
  [selectActiveRecord, (state: RootState) => state.history.records],
  (activeRecord, endedRecords) =>
    activeRecord ? { ...endedRecords, [activeRecord.session.id]: activeRecord } : endedRecords,
);
