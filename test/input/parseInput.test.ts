import { ENERGY_FIELD } from "../../src/input/limits";
import { parseRequiredText, parseWholeNumber } from "../../src/input/parseInput";

it.each(["200", "２００", " 200 J", "200j", "２００　Ｊ", "0200", "200\n"])(
  "reads %j as 200 joules",
  (text) => {
    expect(parseWholeNumber(text, ENERGY_FIELD).value).toBe(200);
  },
);

it.each([
  [" ", "empty"],
  ["J", "notWholeNumber"],
  ["20.5", "notWholeNumber"],
  ["2 00", "notWholeNumber"],
  ["-200", "notWholeNumber"],
  ["2e2", "notWholeNumber"],
  ["0", "outOfRange"],
  ["1000", "outOfRange"],
])("refuses %j as %s", (text, expected) => {
  expect(parseWholeNumber(text, ENERGY_FIELD).error.code).toBe(expected);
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
