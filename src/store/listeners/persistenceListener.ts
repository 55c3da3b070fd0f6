import type { Runtime } from "../runtime";
import { selectActiveRecord } from "../selectors/sessionSelectors";
import { observeChanges, observeValue } from "./observers";

export function startPersistenceListener(runtime: Runtime): void {
  const { storageWriter } = runtime;

  observeChanges(runtime, (state) => state.settings, storageWriter.saveSettings);
  observeValue(runtime, selectActiveRecord, (record) => {
    if (record) storageWriter.saveRecord(record);
  });
  // These two also run at launch, which repairs the keys after an interrupted write.
  observeValue(runtime, (state) => state.history.entries, storageWriter.saveIndex);
  observeValue(
    runtime,
    (state) => state.activeRecord?.session.id ?? null,
    storageWriter.saveActiveSessionId,
  );
}
