import { buildRecord } from "../../dev/samples/buildRecord";
import { MAX_EVENT_COUNT, MAX_NOTE_LENGTH, MAX_SESSION_NOTES_LENGTH } from "../../src/input/limits";
import { parseRecord, serializeRecord } from "../../src/storage/recordFormat";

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
    enteredAtMs: 99_999_999,
    timing: "reported",
    type: "note",
    payload: { text: "插".repeat(MAX_NOTE_LENGTH) },
  };
  const record = {
    ...buildRecord({ notes: "插".repeat(MAX_SESSION_NOTES_LENGTH) }),
    events: Array(MAX_EVENT_COUNT).fill(event),
  };
  expect(Buffer.byteLength(serializeRecord(record))).toBeLessThan(2_000_000);
});

it("drops a position whose step no longer exists, and opens the record", () => {
  const protocol = { position: { nodeId: "removedStep", path: [] }, phaseEventId: null };
  const json = serializeRecord({ ...buildRecord({ script: "0:00 on" }), protocol });

  expect(parseRecord(json)).toMatchObject({ protocol: null, events: [{ type: "cpr_start" }] });
});
