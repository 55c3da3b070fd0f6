// Hermes has no Intl.PluralRules, so it is removed before the app's modules load.
delete Intl.PluralRules;
const { createI18n } = jest.requireActual("../../src/i18n/createI18n");

it.each([
  ["en", 1, "1 cycle"],
  ["en", 2, "2 cycles"],
  ["zh-Hant", 1, "1 輪"],
])("in %s writes a count of %i as %j", (language, count, expected) => {
  expect(createI18n(language).t("review.cycleCount", { count })).toBe(expected);
});
