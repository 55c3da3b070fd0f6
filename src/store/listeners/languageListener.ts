import type { Runtime } from "../runtime";
import { deviceStateChanged } from "../slices/deviceSlice";
import { observeChanges, observeValue } from "./observers";

export function startLanguageListener(runtime: Runtime): void {
  const { store, services, i18n } = runtime;

  observeChanges(
    runtime,
    (state) => state.settings.language,
    (language) => i18n.changeLanguage(language),
  );

  // A voice can be installed while the app is in the background.
  observeValue(
    runtime,
    (state) => ({ language: state.settings.language, isForeground: state.device.isForeground }),
    async ({ language }) => {
      store.dispatch(deviceStateChanged({ hasVoice: await services.speech.hasVoice(language) }));
    },
  );
}
