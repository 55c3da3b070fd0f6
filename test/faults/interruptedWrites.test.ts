import { buildRecord } from "../../dev/samples/buildRecord";
import { gradeMegacode } from "../../src/megacode/scoring";
import { notesEdited, scoreSaved } from "../../src/store/slices/historySlice";
import { deleteSession, loadRecord } from "../../src/store/thunks/historyThunks";
import { markItems } from "../../src/store/thunks/megacodeThunks";
import { endSession, startSession } from "../../src/store/thunks/sessionThunks";
import { createFakeDevice, createPendingPromise, rejectCall } from "../support/fakeDevice";
import { launchDriver, relaunchDriver } from "../support/runtimeDriver";

/** Runs a live session, a scored Megacode and a Delete. `getFault` may replace each write. */
async function runWriteSequence(getFault = () => null) {
  const device = createFakeDevice({
    records: [buildRecord({ id: "kept", script: "0:01 on" }), buildRecord({ id: "deleted" })],
  });
  const workingStore = device.services.keyValueStore;
  let writeCount = 0;
  const interceptWrite =
    (write) =>
    (...request) =>
      (getFault(writeCount++) ?? write)(...request);
  device.services.keyValueStore = {
    ...workingStore,
    setItem: interceptWrite(workingStore.setItem),
    removeItem: interceptWrite(workingStore.removeItem),
  };

  const { dispatchAction, playScript, getState } = await launchDriver(device);
  await dispatchAction(startSession());
  await playScript("0:00 on, 0:00.2 vf, 0:00.4 shock, 0:00.6 epinephrine");
  await dispatchAction(
    startSession({ megacode: { scenarioId: "refractoryVf", studentLabel: "A", practice: null } }),
  );
  const megacodeId = getState().activeRecord.session.id;
  await dispatchAction(markItems(getState().activeRecord.session, ["assignsRoles"], true));
  await dispatchAction(endSession("rosc"));
  await dispatchAction(scoreSaved(gradeMegacode(getState().history.records[megacodeId]).score));
  await dispatchAction(notesEdited({ sessionId: megacodeId, notes: "Debriefed" }));
  await dispatchAction(deleteSession("deleted"));
  await jest.advanceTimersByTimeAsync(20_000);

  device.services.keyValueStore = workingStore;
  return { device, writeCount };
}

async function openEveryRecord(device) {
  const { dispatchAction, getState } = await relaunchDriver(device);
  for (const { id } of getState().history.entries) await dispatchAction(loadRecord(id));
  const { activeRecord, history } = getState();
  return [...Object.values(history.records), activeRecord].filter(Boolean);
}

function getContents(records) {
  return Object.fromEntries(
    records.map(({ clockAnchor, ...content }) => [content.session.id, content]),
  );
}

let faultlessRun;
beforeAll(async () => {
  faultlessRun = await runWriteSequence();
});

it("makes enough writes to interrupt", () => {
  expect(faultlessRun.writeCount).toBeGreaterThan(15);
});

it("stores every event and edit when nothing fails", () => {
  expect(faultlessRun.device.getStoredRecords()).toMatchObject([
    { session: { id: "kept" } },
    { events: [{ type: "cpr_start" }, { type: "rhythm" }, { type: "shock" }, { type: "drug" }] },
    { session: { notes: "Debriefed", marks: { assignsRoles: true }, score: { total: 5 } } },
  ]);
});

it("stores each tap by itself, so a kill loses only the write in progress", async () => {
  const eventCounts = new Set();
  for (let killIndex = 0; killIndex <= faultlessRun.writeCount; killIndex++) {
    const { device } = await runWriteSequence((writeIndex) =>
      writeIndex >= killIndex ? createPendingPromise : null,
    );
    const liveRecord = device.getStoredRecords().find(({ session }) => session.id === "id-1");
    if (liveRecord) eventCounts.add(liveRecord.events.length);
  }

  expect([...eventCounts]).toEqual([0, 1, 2, 3, 4]);
});

it("opens every stored record whole after a kill at each write", async () => {
  for (let killIndex = 0; killIndex <= faultlessRun.writeCount; killIndex++) {
    const { device } = await runWriteSequence((writeIndex) =>
      writeIndex >= killIndex ? createPendingPromise : null,
    );
    const expected = getContents(device.getStoredRecords());
    expect({ killIndex, contents: getContents(await openEveryRecord(device)) }).toEqual({
      killIndex,
      contents: expected,
    });
  }
});

it.each([
  ["fails", rejectCall],
  ["never answers", createPendingPromise],
])("stores the same data when any one write %s", async (_name, fault) => {
  for (let faultIndex = 0; faultIndex < faultlessRun.writeCount; faultIndex++) {
    const { device } = await runWriteSequence((writeIndex) =>
      writeIndex === faultIndex ? fault : null,
    );
    expect({ faultIndex, storage: device.storage }).toEqual({
      faultIndex,
      storage: faultlessRun.device.storage,
    });
  }
});
