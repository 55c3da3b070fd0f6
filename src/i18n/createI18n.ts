// Hermes has no Intl.PluralRules, and i18next needs it to select plural forms.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import { DOSE_FIGURES } from "../drugs/doseFigures";
import { REGIMEN_TABLE } from "../drugs/regimenTable";
import { MAX_EVENT_COUNT } from "../input/limits";
import { CARDIOVERSION_JOULES } from "../protocols/cardioversionEnergies";
import type { Language } from "../settings/settings";
import { en } from "./en";
import { zhHant } from "./zh-Hant";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Any string can interpolate these, so each figure is written once for all languages. */
const SHARED_FIGURES = {
  dose: DOSE_FIGURES,
  regimen: REGIMEN_TABLE,
  joules: CARDIOVERSION_JOULES,
  maxEventCount: MAX_EVENT_COUNT,
};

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
