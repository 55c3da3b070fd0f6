import { getFontFamily } from "../../src/ui/fontFamily";

it.each([
  ["a dose", "1 mg", "Inter_700Bold"],
  ["the app's own Chinese", "電擊 200 J", "NotoSansTC_700Bold"],
  ["a typed name with a character outside the subset", "王鑫", "Inter_700Bold"],
])("chooses one font for %s", (_name, text, expected) => {
  expect(getFontFamily("bold", text)).toBe(expected);
});
