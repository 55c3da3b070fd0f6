import { applyKey } from "../../src/input/keypad";
import { NUMBER_RANGES } from "../../src/input/limits";
import { getRangeError, parseRequiredText } from "../../src/input/parseInput";

it.each([
  [0, "outOfRange"],
  [1, undefined],
  [999, undefined],
  [1000, "outOfRange"],
])("checks an energy of %i J as %s", (energyJoules, expected) => {
  expect(getRangeError(energyJoules, NUMBER_RANGES.energyJoules)?.code).toBe(expected);
});

it.each([
  ["", ".", "0."],
  ["0.5", ".", "0.5"],
  ["0", "7", "7"],
  ["120", "backspace", "12"],
  ["123456", "7", "123456"],
])("turns the keypad text %j with the key %j into %j", (text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});

it("keeps full-width characters in text", () => {
  expect(parseRequiredText(" ＩＶ，已插管 ", 10).value).toBe("ＩＶ，已插管");
});

it("says how much text is over the limit", () => {
  expect(parseRequiredText("abcdefg", 5).error).toEqual({
    code: "tooLong",
    maxLength: 5,
    excessLength: 2,
  });
});

it.each(["\u200B", "\u200D ", "\u202E"])("refuses the invisible text %j as empty", (text) => {
  expect(parseRequiredText(text, 10).error).toEqual({ code: "empty" });
});

it.each([
  ["Saline\u202E 10 ml", "Saline 10 ml"],
  ["👩‍⚕️ Lin", "👩‍⚕️ Lin"],
])("keeps only what is visible of %j", (text, expected) => {
  expect(parseRequiredText(text, 20).value).toBe(expected);
});
