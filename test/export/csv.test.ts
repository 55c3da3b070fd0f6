import { parse } from "csv-parse/sync";
import * as fc from "fast-check";
import { buildRecord } from "../../dev/samples/buildRecord";
import { createExportFile } from "../../src/export/createExportFile";
import { tChinese, tEnglish } from "../support/translators";

function exportCsv(record, t = tEnglish) {
  return createExportFile(record, "csv", t);
}

function readRows(record, t) {
  return parse(exportCsv(record, t).content, { bom: true, columns: true });
}

function buildRecordWithNotes(texts) {
  const events = texts.map((text, index) => ({
    id: `${index}`,
    tMs: index,
    enteredAtMs: index,
    timing: "live",
    type: "note",
    payload: { text },
  }));
  return { ...buildRecord(), events };
}

it("has a byte-order mark, the header and CRLF line ends", () => {
  expect(exportCsv(buildRecord({ script: "0:46 shock" })).content).toBe(
    "\uFEFFoffset,clock_time,type,detail\r\n00:00:46,2027-01-09T14:30:51+08:00,shock,Shock 200 J\r\n",
  );
});

it("gives an independent parser every note back, with an apostrophe before a formula", () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      "已插管",
      ",",
      '"',
      "\n",
      "\r\n",
      "🫀",
      "=",
      "+",
      "-",
      "@",
      " ",
      "{{x}}",
      "$t(x)",
    ),
    fc.string({ unit: "grapheme" }),
  );
  const note = fc
    .array(fragment, { minLength: 1 })
    .map((fragments) => fragments.join("").trim())
    .filter(Boolean);
  const property = fc.property(fc.array(note, { minLength: 1 }), (texts) => {
    const expected = texts.map((text) => ("=+-@＝＋－＠".includes(text[0]) ? `'${text}` : text));
    expect(readRows(buildRecordWithNotes(texts)).map((row) => row.detail)).toEqual(expected);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

it.each(["=1+1", "+886", "-5", "@SUM(A1)", "=A1\nsecond line", "＝1+1"])(
  "keeps %j as text in a spreadsheet",
  (text) => {
    expect(readRows(buildRecordWithNotes([text]))[0].detail).toBe(`'${text}`);
  },
);

it.each([
  [
    "across midnight",
    "2027-01-09T15:58:00.000Z",
    480,
    "5:00",
    "00:05:00",
    "2027-01-10T00:03:00+08:00",
  ],
  [
    "across a daylight-saving change",
    "2027-03-14T06:55:00.000Z",
    -300,
    "10:00",
    "00:10:00",
    "2027-03-14T02:05:00-05:00",
  ],
  [
    "past one hour",
    "2027-01-09T00:00:00.000Z",
    345,
    "96:05",
    "01:36:05",
    "2027-01-09T07:21:05+05:45",
  ],
])(
  "times an event %s",
  (_name, startedAt, utcOffsetMinutes, time, expectedOffset, expectedClockTime) => {
    expect(
      readRows(buildRecord({ startedAt, utcOffsetMinutes, script: `${time} on` })),
    ).toMatchObject([{ offset: expectedOffset, clock_time: expectedClockTime }]);
  },
);

it("translates the detail and not the type", () => {
  expect(readRows(buildRecord({ script: "0:46 shock" }), tChinese)).toMatchObject([
    { type: "shock", detail: "電擊 200 J" },
  ]);
});

it.each([
  [
    "0:56 shock, 1:00 move 0 0:46, 1:05 void 0",
    "Shock 200 J [Entered in error · Moved from 00:56]",
  ],
  ["0:56 shock, 1:00 replace 0 shock 150", "Shock 150 J [Entered as Shock 200 J]"],
  ["0:56 shock, 1:00 move 0 0:46, 1:05 move 0 0:56", "Shock 200 J"],
  ["0:56 lidocaine", "Lidocaine (amount not recorded) [IV/IO · VF or pVT despite shocks]"],
  [
    "0:56 lidocaine, 1:00 replace 0 lidocaine 100 mg",
    "Lidocaine 100 mg [IV/IO · VF or pVT despite shocks]",
  ],
])('exports "%s" as one row', (script, expected) => {
  expect(readRows(buildRecord({ script })).map(({ detail }) => detail)).toEqual([expected]);
});

it("names two sessions of one day differently", () => {
  const fileNames = ["2027-01-09T06:30:05.000Z", "2027-01-09T06:30:06.000Z"].map(
    (startedAt) => exportCsv(buildRecord({ startedAt, scenarioId: "stableSvt" })).fileName,
  );
  expect(fileNames).toEqual(["megacode_2027-01-09_143005.csv", "megacode_2027-01-09_143006.csv"]);
});
