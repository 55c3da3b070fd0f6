import { parseTime } from "../../dev/samples/eventScript";
import { formatPause, formatSpokenDuration } from "../../src/format/formatDuration";
import { formatOffset } from "../../src/time/formatTime";
import { tChinese, tEnglish } from "../support/translators";

describe.each([
  ["3:20", "three minutes, twenty seconds", "三分二十秒"],
  ["0:00", "zero seconds", "零秒"],
  ["1:00", "one minute", "一分鐘"],
  ["2:00", "two minutes", "兩分鐘"],
  ["22:01", "twenty-two minutes, one second", "二十二分一秒"],
  ["72:00", "one hour, twelve minutes", "一小時十二分鐘"],
])("%s", (time, expectedEnglish, expectedChinese) => {
  it(`is spoken as "${expectedEnglish}"`, () => {
    expect(formatSpokenDuration(parseTime(time), tEnglish)).toBe(expectedEnglish);
  });

  it(`is spoken as ${expectedChinese}`, () => {
    expect(formatSpokenDuration(parseTime(time), tChinese)).toBe(expectedChinese);
  });
});

it.each([
  ["3:05.9", "03:05"],
  ["59:59", "59:59"],
  ["60:00", "1:00:00"],
])("shows the offset %s as %s", (time, expected) => {
  expect(formatOffset(parseTime(time))).toBe(expected);
});

it("never shows a pause over 10 s as 10 s", () => {
  expect(formatPause(10_020, tEnglish)).toBe("10.1 s");
});
