import { applyCorrections } from "../../src/record/sessionEvent";
import { buildTimeline, getPatientState } from "../../src/session/timeline";
import { selectReminder } from "../../src/store/selectors/sessionSelectors";
import { setCprOn } from "../../src/store/thunks/eventThunks";
import storageVersion1 from "../fixtures/storageVersion1.json";
import { parseTable } from "../support/parseTable";
import { exportRows, launchWithStorage, openRecord } from "./fixtureReaders";

// The fixture is frozen: a release that cannot open it needs a migration, not a new fixture.
const RECORD_KEYS = Object.keys(storageVersion1).filter((key) => key.startsWith("session:"));
const MEGACODE_KEYS = RECORD_KEYS.filter((key) => storageVersion1[key].session.kind === "megacode");
const EVERY_EVENT = storageVersion1["session:every-event"];

describe("a launch on format 1", () => {
  it("opens the settings", async () => {
    const { getState } = await launchWithStorage(storageVersion1);

    expect(getState().settings).toMatchObject(storageVersion1.settings);
  });

  it("lists all eight ended sessions", async () => {
    const { getState } = await launchWithStorage(storageVersion1);

    expect(getState().history.entries).toHaveLength(8);
  });

  it("derives the History rows again", async () => {
    const { getState } = await launchWithStorage({
      ...storageVersion1,
      sessions: storageVersion1.sessions.map((row) => ({ ...row, ccfPercent: 1 })),
    });

    expect(getState().history.entries.find(({ id }) => id === "every-event").ccfPercent).toBe(6);
  });

  it("resumes the open session with its reminder", async () => {
    const { getState } = await launchWithStorage(storageVersion1);

    expect(selectReminder(getState(), "epinephrineArrest")).toMatchObject({
      state: "due",
      dueAtMs: 240_000,
    });
  });

  it("stores new entries after the old ones", async () => {
    const { device, dispatchAction } = await launchWithStorage(storageVersion1);

    await dispatchAction(setCprOn(false));

    expect(device.getStoredEvents().map(({ type }) => type)).toEqual([
      "cpr_start",
      "drug",
      "cpr_stop",
    ]);
  });
});

describe.each(RECORD_KEYS)("%s", (key) => {
  const stored = storageVersion1[key];

  it("keeps its session", () => {
    const { state, airwayMode, ccfPercent, ...expected } = stored.session;

    expect(openRecord(stored).session).toMatchObject(expected);
  });

  it("keeps every event at its time", () => {
    const expected = stored.events.map(({ id, tMs, isVoided = false }) => ({ id, tMs, isVoided }));

    expect(applyCorrections(openRecord(stored))).toMatchObject(expected);
  });
});

it.each(MEGACODE_KEYS)("%s keeps its stage, its ticks and its locked score", (key) => {
  const { megacodeProgress, score } = storageVersion1[key];

  expect(openRecord(storageVersion1[key]).session).toMatchObject({
    initialStageIndex: megacodeProgress.stageIndex,
    marks: megacodeProgress.marks,
    score,
  });
});

it("keeps the text of every dose", () => {
  const getDoseTexts = ({ events }) => events.flatMap(({ payload }) => payload.doseText ?? []);

  expect(getDoseTexts(openRecord(EVERY_EVENT))).toEqual(getDoseTexts(EVERY_EVENT));
});

it.each([
  ["300 mg", { value: 300, unit: "mg" }],
  ["50 mEq", { value: 50, unit: "mEq" }],
  ["1–2 g", null],
  ["≤ 3 mg", null],
  ["0.25 mg/kg", null],
])('reads the dose text "%s" as the amount %j', (doseText, expected) => {
  expect(
    openRecord(EVERY_EVENT).events.find(({ payload }) => payload.doseText === doseText).payload
      .amount,
  ).toEqual(expected);
});

it("keeps an arrest that a dose started after a pulse", () => {
  const [pulse] = EVERY_EVENT.events;
  const dose = EVERY_EVENT.events.find(({ type }) => type === "drug");

  expect(
    getPatientState(buildTimeline(openRecord({ ...EVERY_EVENT, events: [pulse, dose] }))).phase,
  ).toBe("arrest");
});

it("exports one row for each event", () => {
  expect(exportRows(EVERY_EVENT)).toHaveLength(EVERY_EVENT.events.length);
});

it.each(
  parseTable(`
  00:01:10 | drug | Lidocaine 1–1.5 mg/kg [VF or pVT despite shocks]
  00:02:40 | infusion | Dopamine infusion started 5–20 mcg/kg/min [Bradycardia with compromise]
  00:04:40 | cause | Cause considered: Hypovolaemia
  00:05:30 | access | IV access
  00:05:40 | pacing | Pacing started
  00:05:45 | procedure | 12-lead ECG
  00:08:20 | note | '=已插管, "7.5" [Moved from 09:50]
  00:08:21 | etco2 | EtCO₂ 22 mmHg [Entered in error]
  00:08:23 | shock | Shock (energy unknown) [With a pulse]
  00:08:24 | drug | Alteplase 50 mg
  00:08:25 | drug | Epinephrine 1 mg [Cardiac arrest · With a pulse]
`),
)("exports the entry at %s as %s: %s", (offset, type, detail) => {
  expect(exportRows(EVERY_EVENT).find((row) => row.offset === offset)).toMatchObject({
    type,
    detail,
  });
});
