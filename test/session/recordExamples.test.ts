import { parse } from "csv-parse/sync";
import { buildRecord } from "../../dev/samples/buildRecord";
import { parseEntries, parseTime } from "../../dev/samples/eventScript";
import { createLongArrestScript } from "../../dev/samples/sampleScripts";
import { createCodeRecord } from "../../src/export/createCodeRecord";
import { createEventCsv } from "../../src/export/createEventCsv";
import { MAX_EVENT_COUNT } from "../../src/input/limits";
import { findEntryRefusal } from "../../src/record/entryRules";
import { getImpliedOutcome, suggestArrestEndMs } from "../../src/session/arrestEnd";
import { summarizeRecord } from "../../src/session/sessionSummary";
import { saveReportedTimes } from "../../src/store/thunks/lateStartThunks";
import { endSession } from "../../src/store/thunks/sessionThunks";
import { startDriverSession } from "../support/runtimeDriver";
import {
  getPatientAfter,
  getReminderAt,
  getSnapshotAt,
  getTimeline,
} from "../support/sessionBuilders";
import { tEnglish } from "../support/translators";

async function endSessionAt(script, time, outcome) {
  const driver = await startDriverSession(script);
  await driver.advanceTo(time);
  await driver.dispatchAction(endSession(outcome));
  return driver.device.getStoredRecords()[0];
}

it("counts three cycles when ROSC follows the third check", () => {
  const script =
    "0:03 on, 2:03 off, 2:08 pea, 2:18 on, 4:18 off, 4:25 pea, 4:38 on, 6:38 off, 6:44 rosc";

  expect(summarizeRecord(buildRecord({ script })).cycleCount).toBe(3);
});

describe("CPR that stops at 20:00 in a session terminated at 30:00", () => {
  let summary;

  beforeAll(async () => {
    summary = summarizeRecord(await endSessionAt("0:00 on, 20:00 off", "30:00", "terminated"));
  });

  it("stopped at 20:00", () => {
    expect(summary.episodes[0].end).toEqual({ kind: "stop", tMs: 1_200_000 });
  });

  it.each([
    ["ccfPercent", 100],
    ["longestPause", null],
    ["cycleCount", 10],
  ])("has %s %s", (figureName, expected) => {
    expect(summary[figureName]).toBe(expected);
  });
});

describe("a pause at 2:03 in a session ended as ROSC at 3:30", () => {
  let record;

  beforeAll(async () => {
    record = await endSessionAt("0:00 on, 2:03 off", "3:30", "rosc");
  });

  it("has its ROSC at 2:03 in the text export", () => {
    expect(createCodeRecord(record, tEnglish)).toMatch(/End: 15:02:03 · ROSC after 2 min 3 s/);
  });

  it("has a CCF of 100", () => {
    expect(summarizeRecord(record).ccfPercent).toBe(100);
  });

  it("adds no CSV row", () => {
    expect(parse(createEventCsv(record, tEnglish), { columns: true })).toHaveLength(2);
  });
});

it.each([
  ["a pause of 60 s", "0:00 on, 4:00 off", "5:00"],
  ["a pause of 61 s", "0:00 on, 3:59 off", "3:59"],
  ["a rhythm in that pause", "0:00 on, 3:00 off, 3:20 asystole", "3:20"],
  ["a dose in that pause", "0:00 on, 3:00 off, 3:20 epinephrine", "5:00"],
  ["running CPR", "0:00 on", "5:00"],
])("at 5:00, after %s (%s), suggests that the arrest ended at %s", (_name, script, expected) => {
  expect(suggestArrestEndMs(getTimeline(script), 300_000)).toBe(parseTime(expected));
});

describe("cues stopped at 20:00, and ROSC at 27:00", () => {
  const script = "0:00 on, 0:10 airway, 18:00 epinephrine, 20:00 stop";

  it("is silent from 20:00", async () => {
    const { device, advanceTo } = await startDriverSession(script);
    const getCues = () => [
      device.speaker.tones.length,
      device.spokenTexts.length,
      device.haptics.length,
    ];
    const expected = getCues();

    await advanceTo("26:59");

    expect(getCues()).toEqual(expected);
  });

  it("plays no track from 20:00", async () => {
    const { device } = await startDriverSession(script);

    expect(device.speaker.track).toBeNull();
  });

  it("implies the outcome ROSC", () => {
    expect(getImpliedOutcome(getTimeline(`${script}, 27:00 rosc`), parseTime("28:00"))).toBe(
      "rosc",
    );
  });

  it("has a CCF of 100", () => {
    expect(getSnapshotAt(`${script}, 27:00 rosc`, "28:00").ccfPercent).toBe(100);
  });
});

describe("a start 4 min after the arrest, and 2 min after a shock and epinephrine", () => {
  const script = "0:02 on, -4:00 arrest, -2:00 shock, -2:00 epinephrine";

  it("runs the cycle from the recording", () => {
    expect(getSnapshotAt(script, "0:30").cycle.remainingMs).toBe(90_000);
  });

  it("measures the CCF over the recording", () => {
    expect(getSnapshotAt(script, "0:30").ccfPercent).toBe(100);
  });

  it("times the first shock from the arrest", () => {
    expect(summarizeRecord(buildRecord({ script })).episodes[0].firstShockDelayMs).toBe(120_000);
  });

  it("leaves the time to first CPR unknown", () => {
    expect(summarizeRecord(buildRecord({ script })).episodes[0].firstCprDelayMs).toBe("unknown");
  });

  it("has epinephrine due a minute into the recording", () => {
    expect(getReminderAt(script, "0:30").dueAtMs).toBe(60_000);
  });

  it("counts offsets from the arrest, and changes no clock time", () => {
    expect(createEventCsv(buildRecord({ script }), tEnglish)).toContain(
      "00:04:02,2027-01-09T14:30:07+08:00,cpr_start",
    );
  });

  it("speaks the time since the arrest", async () => {
    const { device, dispatchAction, advanceTo } = await startDriverSession();
    await dispatchAction(saveReportedTimes({ tMs: -270_000, timing: "reported" }, {}));

    await advanceTo("0:31");

    expect(device.spokenTexts).toEqual(["five minutes"]);
  });
});

describe("a reported shock and dose with no times", () => {
  const script = "0:02 on, -4:00 arrest, ? shock, ? epinephrine";

  it("leave the time to first shock unknown", () => {
    expect(summarizeRecord(buildRecord({ script })).episodes[0].firstShockDelayMs).toBe("unknown");
  });

  it("are exported with no time", () => {
    expect(createEventCsv(buildRecord({ script }), tEnglish)).toContain(
      '\n,,shock,"Shock 200 J [Reported, time unknown]"',
    );
  });

  it("start the reminder from the recording", () => {
    expect(getReminderAt(script, "0:30").dueAtMs).toBe(180_000);
  });

  it.each(["", ", -1:00 rosc"])("count in the arrest%s", (ending) => {
    expect(getPatientAfter(script + ending).defibrillations).toHaveLength(1);
  });
});

it("runs no cycle after a reported ROSC", () => {
  expect(getSnapshotAt("-9:00 arrest, -1:00 rosc", "3:00").rhythmCheckMs).toBeNull();
});

describe("an entry", () => {
  const script = "0:00 on, 0:30 off, 0:35 on";

  it.each([
    ["0:40 move 2 0:29", "timeOutOfRange"],
    ["0:40 move 2 0:30", null],
    ["0:40 move 2 0:41", "timeOutOfRange"],
    ["0:40 void 7", "unknownEvent"],
    ["-180:01 arrest", "timeOutOfRange"],
    ["60:35 shock", "sessionIdle"],
  ])('"%s" is refused for %s', (entryScript, expected) => {
    const { events, corrections } = parseEntries(entryScript);

    expect(findEntryRefusal(buildRecord({ script }), events[0] ?? corrections[0])).toBe(expected);
  });

  it.each([
    ["off", null],
    ["rosc", null],
    ["stop", null],
    ["on", "entryLimit"],
  ])('"%s" in a full record is refused for %s', (command, expected) => {
    const record = buildRecord(createLongArrestScript(MAX_EVENT_COUNT));

    expect(findEntryRefusal(record, parseEntries(`0:10 ${command}`).events[0])).toBe(expected);
  });
});
