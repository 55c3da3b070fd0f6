import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { ServicesContext } from "../src/services/ServicesContext";
import type { Runtime } from "../src/store/runtime";
import { AppRoot } from "./AppRoot";
import { FONT_ASSETS } from "./fonts";

/**
 * Returns the root component. The runtime is launched outside React, so a session survives
 * when Android recreates the activity and mounts the root again.
 */
export function createApp(launch: Promise<Runtime>): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // System fonts are better than no app, so a font error does not block the launch.
  const fontLoading = Promise.allSettled([loadAsync(FONT_ASSETS)]);

  return function App() {
    const [runtime, setRuntime] = useState<Runtime | null>(null);
    useEffect(() => {
      void fontLoading.then(() => launch).then(setRuntime);
    }, []);
    useEffect(() => {
      if (runtime) SplashScreen.hide();
    }, [runtime]);

    if (!runtime) return null;
    return (
      <ServicesContext value={runtime.services}>
        <Provider store={runtime.store}>
          <I18nextProvider i18n={runtime.i18n}>
            <AppRoot />
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    );
  };
}
