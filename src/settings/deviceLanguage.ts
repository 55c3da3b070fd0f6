import type { Language } from "./settings";

const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
}

/** Android can omit the script, in which case the region decides. */
export function getLanguageForLocale(locale: DeviceLocale): Language {
  if (locale.languageCode !== "zh") return "en";
  const isTraditional = locale.languageScriptCode
    ? locale.languageScriptCode === "Hant"
    : TRADITIONAL_CHINESE_REGIONS.includes(locale.regionCode ?? "");
  return isTraditional ? "zh-Hant" : "en";
}
