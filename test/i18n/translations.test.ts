import { openSync } from "fontkit";
import { DOSE_FIGURES } from "../../src/drugs/doseFigures";
import { DRUGS } from "../../src/drugs/drugs";
import { createI18n } from "../../src/i18n/createI18n";
import { en } from "../../src/i18n/en";
import { zhHant } from "../../src/i18n/zh-Hant";
import { getLanguageForLocale } from "../../src/settings/deviceLanguage";
import { flattenStrings, tChinese, tEnglish } from "../support/translators";

const ENGLISH_STRINGS = flattenStrings(en).filter(([key]) => !key.endsWith("_one"));
const CHINESE_STRINGS = flattenStrings(zhHant);

const MAINLAND_TERMS =
  `除顫 電復律 心臟驟停 心肺復蘇 起搏器 心動過速 心動過緩 室顫 室速 房顫 心律失常
  高級氣道 導聯 高級生命支持 自主循環恢復 胺碘酮 去甲腎上腺素 胰高血糖素 阻滯劑 心肌梗死 監護儀
  綜合徵 指南 設置 導出 保存 屏幕 默認 會話`.split(/\s+/);
const APPROVED_TERMS_CONTAINING_ONE = /心室顫動|心房顫動/g;

function getPlaceholders(strings) {
  return Object.fromEntries(
    strings.map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

it("has the same keys and placeholders in both languages", () => {
  expect(getPlaceholders(CHINESE_STRINGS)).toEqual(getPlaceholders(ENGLISH_STRINGS));
});

it.each(MAINLAND_TERMS)("does not use the Mainland term %s", (term) => {
  expect(
    CHINESE_STRINGS.filter(([, text]) =>
      text.replace(APPROVED_TERMS_CONTAINING_ONE, "").includes(term),
    ),
  ).toEqual([]);
});

it("writes no dose or energy into a string", () => {
  const literalDose = /\d\s?(mg|mcg|g|mEq|mmol|mL|L|units?|J)\b(?!\/d?L)/;
  expect(
    [...ENGLISH_STRINGS, ...CHINESE_STRINGS].filter(([, text]) => literalDose.test(text)),
  ).toEqual([]);
});

it("resolves every shared figure", () => {
  expect(ENGLISH_STRINGS.filter(([key]) => /{{\w+\./.test(tEnglish(key)))).toEqual([]);
});

it("uses every dose figure", () => {
  expect(
    Object.keys(DOSE_FIGURES).filter((name) => !JSON.stringify(en).includes(`{{dose.${name}}}`)),
  ).toEqual([]);
});

it.each(["NotoSansTC_500Medium", "NotoSansTC_700Bold"])(
  "covers every Chinese string with the subset %s",
  (fontName) => {
    const font = openSync(`assets/fonts/${fontName}.ttf`);
    const characters = new Set(
      CHINESE_STRINGS.map(([key]) => tChinese(key)).join("") + JSON.stringify(DRUGS),
    );
    // Noto Sans TC has no subscript, so Inter draws it.
    characters.delete("₂");
    expect(
      [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
    ).toEqual([]);
  },
);

it("falls back to English for a missing key", () => {
  const i18n = createI18n("zh-Hant");
  i18n.addResourceBundle("en", "extra", { onlyInEnglish: "English text" });
  expect(i18n.t("extra:onlyInEnglish")).toBe("English text");
});

it.each([
  ["zh", "Hant", "US", "zh-Hant"],
  ["zh", null, "TW", "zh-Hant"],
  ["zh", "Hans", "HK", "en"],
  ["zh", null, "CN", "en"],
  ["en", null, "TW", "en"],
])("maps the locale %s-%s-%s to %s", (languageCode, languageScriptCode, regionCode, expected) => {
  expect(getLanguageForLocale({ languageCode, languageScriptCode, regionCode })).toBe(expected);
});
