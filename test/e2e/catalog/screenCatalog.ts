import { LIVE_SCREENS } from "./liveScreens";
import { RECORD_SCREENS } from "./recordScreens";
import { REFERENCE_SCREENS } from "./referenceScreens";
import { SETUP_SCREENS } from "./setupScreens";
import { SHEET_SCREENS } from "./sheetScreens";
import { TRAINING_SCREENS } from "./trainingScreens";

/** Each entry is the launch options followed by steps. A string step taps the button with that text key. */
export const SCREEN_CATALOG = {
  ...SETUP_SCREENS,
  ...LIVE_SCREENS,
  ...SHEET_SCREENS,
  ...REFERENCE_SCREENS,
  ...RECORD_SCREENS,
  ...TRAINING_SCREENS,
};

export async function openScreen(app, screenName) {
  const [launchOptions, ...steps] = SCREEN_CATALOG[screenName];
  await app.openApp(launchOptions);
  for (const step of steps) {
    await (typeof step === "string" ? app.tapControl(app.t(step)) : step(app));
  }
  // Lets entrance transitions finish.
  await app.page.clock.runFor(50);
  await app.page.clock.fastForward(400);
}
