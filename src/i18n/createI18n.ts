// Hermes has no Intl.PluralRules, and i18next needs it to select plural forms.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import type { Language } from "../settings/settings";
import { en } from "./en";
import { SHARED_FIGURES } from "./sharedFigures";
import { zhHant } from "./zh-Hant";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, initialization completes before `init` returns.
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, "zh-Hant": { translation: zhHant } },
    initAsync: false,
    interpolation: { escapeValue: false, defaultVariables: SHARED_FIGURES },
  });
  return i18n;
}
