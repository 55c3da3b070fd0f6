import { selectReminder } from "../../src/store/selectors/sessionSelectors";
import storageVersion2 from "../fixtures/storageVersion2.json";
import { exportRows, launchWithStorage, openRecord } from "./fixtureReaders";

// The fixture is frozen: a release that cannot open it needs a migration, not a new fixture.
const RECORD_KEYS = Object.keys(storageVersion2).filter((key) => key.startsWith("session:"));

it("has an event of each of format 2's 26 types in its fixture", () => {
  const events = RECORD_KEYS.flatMap((key) => storageVersion2[key].events);
  expect(new Set(events.map(({ type }) => type)).size).toBe(26);
});

describe.each(RECORD_KEYS)("%s", (key) => {
  const stored = storageVersion2[key];

  it("keeps its session", () => {
    const { state, airwayMode, ccfPercent, ...expected } = stored.session;
    expect(openRecord(stored).session).toMatchObject(expected);
  });

  it.each(["events", "corrections"])("keeps its %s", (field) => {
    expect(openRecord(stored)[field]).toMatchObject(stored[field]);
  });
});

describe("a launch on format 2", () => {
  let state;
  beforeEach(async () => {
    state = (await launchWithStorage(storageVersion2)).getState();
  });

  it("opens the settings", () => {
    expect(state.settings).toMatchObject(storageVersion2.settings);
  });

  it("lists the ended sessions", () => {
    expect(state.history.entries.map(({ id }) => id).sort()).toEqual([
      "every-event",
      "megacode",
      "practice",
    ]);
  });

  it("resumes the open session with its reminder", () => {
    expect(selectReminder(state, "epinephrineArrest").dueAtMs).toBe(210_000);
  });
});

it.each([
  ["a replaced value", "00:04:36", "Shock 200 J"],
  ["a moved time", "00:04:55", "Epinephrine 1 mg"],
  ["a voided entry", "00:04:50", "Entered in error"],
])("exports %s as corrected", (_name, offset, expected) => {
  const rows = exportRows(storageVersion2["session:every-event"]);
  expect(rows.find((row) => row.offset === offset).detail).toContain(expected);
});
