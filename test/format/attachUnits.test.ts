import { attachUnits } from "../../src/format/attachUnits";

// In the expected text, "~" is a no-break space and "^" is a word joiner.
it.each([
  ["Give 1 mg now", "Give 1~mg now"],
  ["then 2.5–5 mg", "then 2.5–^5~mg"],
  ["under 30 °C", "under 30~°C"],
  ["after 1 h 36 min 5 s", "after 1~h~36~min~5~s"],
  ["全程 9 分鐘 36 秒", "全程 9~分^鐘~36~秒"],
  ["last 0:13 ago", "last 0:13~ago"],
  ["38/min · SpO₂ 95%", "38/min~· SpO₂~95%"],
  ["3 more uses", "3 more uses"],
])('keeps the figures of "%s" together', (text, expected) => {
  expect(attachUnits(text).replaceAll("\u00A0", "~").replaceAll("\u2060", "^")).toBe(expected);
});
