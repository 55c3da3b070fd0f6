import { buildRecord } from "../../dev/samples/buildRecord";
import { MAX_EVENT_COUNT, MAX_NOTE_LENGTH, MAX_SESSION_NOTES_LENGTH } from "../../src/input/limits";
import { serializeRecord } from "../../src/storage/recordFormat";
import { loadRecord } from "../../src/store/thunks/historyThunks";
import storageVersion1 from "../fixtures/storageVersion1.json";
import { createFakeDevice } from "../support/fakeDevice";
import { launchDriver } from "../support/runtimeDriver";

// The fixture is frozen: a release that cannot open it needs a migration, not a new fixture.
describe("storage version 1", () => {
  let driver;
  beforeEach(async () => {
    const device = createFakeDevice({ settings: null });
    for (const [key, value] of Object.entries(storageVersion1)) {
      device.storage.set(key, typeof value === "string" ? value : JSON.stringify(value));
    }
    driver = await launchDriver(device);
  });

  it("opens the settings", () => {
    expect(driver.getState().settings).toMatchObject(storageVersion1.settings);
  });

  it.each(Object.keys(storageVersion1).filter((key) => key.startsWith("session:")))(
    "opens %s whole",
    async (key) => {
      const {
        session: { state, airwayMode, ccfPercent, ...session },
        events,
        megacodeProgress,
        score,
      } = storageVersion1[key];
      await driver.dispatchAction(loadRecord(session.id));
      const { activeRecord, history } = driver.getState();
      expect(state === "ended" ? history.records[session.id] : activeRecord).toMatchObject({
        session,
        events,
        megacodeProgress,
        score,
      });
    },
  );
});

it("stores snapshots of the derived state", () => {
  const record = buildRecord({
    script: "0:00 on, 0:10 epinephrine, 0:20 airway, 0:45 off",
    duration: "1:00",
    isOpen: true,
  });
  expect(JSON.parse(serializeRecord(record))).toMatchObject({
    session: { state: "paused", airwayMode: "advanced", ccfPercent: 75 },
    reminders: [
      {
        drugId: "epinephrine",
        state: "waiting",
        lastGivenMs: 10_000,
        dueAtMs: 190_000,
        doseCount: 1,
      },
    ],
  });
});

it("keeps a record at every limit under the 2 MB that Android can read", () => {
  const uuid = crypto.randomUUID();
  const event = {
    id: uuid,
    sessionId: uuid,
    tMs: 99_999_999,
    originalTMs: 99_999_999,
    isVoided: false,
    type: "note",
    payload: { kind: "text", text: "插".repeat(MAX_NOTE_LENGTH) },
  };
  const record = {
    ...buildRecord({ notes: "插".repeat(MAX_SESSION_NOTES_LENGTH) }),
    events: Array(MAX_EVENT_COUNT).fill(event),
  };
  expect(Buffer.byteLength(serializeRecord(record))).toBeLessThan(2_000_000);
});
