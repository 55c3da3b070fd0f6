import { createI18n } from "../../src/i18n/createI18n";

export const tEnglish = createI18n("en").t;
export const tChinese = createI18n("zh-Hant").t;

/** Returns every string of a resource tree as `[dottedKey, text]`. */
export function flattenStrings(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}
