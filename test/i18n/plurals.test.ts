// Hermes has no Intl.PluralRules, so it is removed before the app's modules load.
delete Intl.PluralRules;
const { createI18n } = jest.requireActual("../../src/i18n/createI18n");

it.each([
  ["en", 1, "1 shock"],
  ["en", 2, "2 shocks"],
  ["zh-Hant", 1, "電擊 1 次"],
])("in %s writes a count of %i as %j", (language, count, expected) => {
  expect(createI18n(language).t("review.shockCount", { count })).toBe(expected);
});
