import { REMINDER_DUE, RUNNING, SAMPLES } from "./launchOptions";
import { openTab } from "./steps";

const QUICK_START_PAGES = Array.from({ length: 8 }, (_, index) => [
  `quick-start-${index + 1}`,
  [{}, "onboarding.quickStart.name", ...Array(index).fill("common.next")],
]);

export const SETUP_SCREENS = {
  disclaimer: [{ isFreshInstall: true }],
  ...Object.fromEntries(QUICK_START_PAGES),
  "home-empty": [{}],
  "home-samples": [SAMPLES],
  "home-open-session": [REMINDER_DUE, "session.minimize"],
  "home-save-failed": [{ ...RUNNING, query: "fault=storage" }, "session.minimize"],
  settings: [{}, openTab("settings")],
  "settings-warnings": [{ query: "fault=notifications&fault=voice" }, openTab("settings")],
  "settings-references": [{}, openTab("settings"), "protocols.references.title"],
  "settings-privacy": [{}, openTab("settings"), "settings.privacy.title"],
  "settings-disclaimer": [{}, openTab("settings"), "onboarding.disclaimer.name"],
  recovery: [{ ...RUNNING, query: "fault=render" }, "session.minimize", openTab("history")],
};
