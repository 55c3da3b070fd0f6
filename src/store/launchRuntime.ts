import { createI18n } from "../i18n/createI18n";
import { runBestEffort } from "../services/runBestEffort";
import type { Services } from "../services/services";
import { createStorageWriter } from "../storage/storageWriter";
import { createStore } from "./createStore";
import { startClockListener } from "./listeners/clockListener";
import { startHapticsListener } from "./listeners/hapticsListener";
import { startKeepAwakeListener } from "./listeners/keepAwakeListener";
import { startLanguageListener } from "./listeners/languageListener";
import { startMetronomeListener } from "./listeners/metronomeListener";
import { startNotificationListener } from "./listeners/notificationListener";
import { startPersistenceListener } from "./listeners/persistenceListener";
import { startPracticeListener } from "./listeners/practiceListener";
import { startRateRunListener } from "./listeners/rateRunListener";
import { startScreenReaderListener } from "./listeners/screenReaderListener";
import { startSoundSetupListener } from "./listeners/soundSetupListener";
import { startSpeechListener } from "./listeners/speechListener";
import { startToastListener } from "./listeners/toastListener";
import { startToneListener } from "./listeners/toneListener";
import type { Runtime } from "./runtime";
import { deviceStateChanged } from "./slices/deviceSlice";
import { restoreStoredState } from "./thunks/launchThunks";

/** The record is stored before any cue, and the language changes before any text is produced. */
const LISTENER_STARTERS = [
  startPersistenceListener,
  startLanguageListener,
  startClockListener,
  startRateRunListener,
  startPracticeListener,
  startSoundSetupListener,
  startMetronomeListener,
  startToneListener,
  startSpeechListener,
  startHapticsListener,
  startScreenReaderListener,
  startNotificationListener,
  startKeepAwakeListener,
  startToastListener,
];

/** Restores the stored state and starts every side effect. None of it depends on React. */
export async function launchRuntime(services: Services): Promise<Runtime> {
  const storageWriter = createStorageWriter(services.keyValueStore, {
    onWriteFailed(error, key) {
      services.logFailure(error);
      const { unsavedKeys } = store.getState().device;
      if (!unsavedKeys.includes(key))
        store.dispatch(deviceStateChanged({ unsavedKeys: [...unsavedKeys, key] }));
    },
    onAllWritten() {
      if (store.getState().device.unsavedKeys.length > 0)
        store.dispatch(deviceStateChanged({ unsavedKeys: [] }));
    },
  });
  const store = createStore({ services });

  runBestEffort(services, () => services.fileCache.deleteAllFiles());
  await store.dispatch(restoreStoredState());

  const i18n = createI18n(store.getState().settings.language);
  const runtime = { services, storageWriter, store, i18n };
  for (const startListener of LISTENER_STARTERS) {
    runBestEffort(services, () => startListener(runtime));
  }
  return runtime;
}
