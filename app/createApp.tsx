import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { ServicesContext } from "../src/services/ServicesContext";
import type { Runtime } from "../src/store/runtime";
import { AppRoot } from "./AppRoot";
import { FONT_ASSETS } from "./fonts";

const PRELOAD_DELAY_MS = 200;

/** Home does not need it, and it would otherwise load during the first tap on Start CPR. */
function loadAnimationLibrary(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would be evaluated at launch.
  require("react-native-reanimated");
}

/**
 * Returns the root component. The runtime is launched outside React, so a session survives
 * when Android recreates the activity and mounts the root again.
 */
export function createApp(launch: Promise<Runtime>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [runtime, setRuntime] = useState<Runtime | null>(null);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    // System fonts are better than no app, so a font error does not block the launch.
    const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void launch.then(setRuntime);
    }, []);
    useEffect(() => {
      if (!isReady) return;
      SplashScreen.hide();
      const timeout = setTimeout(loadAnimationLibrary, PRELOAD_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [isReady]);

    if (!isReady) return null;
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
