import { buildRecord } from "../../dev/samples/buildRecord";
import { serializeRecord } from "../../src/storage/recordFormat";
import { launchRuntime } from "../../src/store/launchRuntime";
import { selectEvents } from "../../src/store/selectors/sessionSelectors";
import { notesEdited } from "../../src/store/slices/historySlice";
import { deleteSession, loadRecord } from "../../src/store/thunks/historyThunks";
import { endSession } from "../../src/store/thunks/sessionThunks";
import { createFakeDevice, hangCall, rejectCall } from "../support/fakeDevice";
import { launchDriver, relaunchDriver, startDriverSession } from "../support/runtimeDriver";

function createDeviceWith(values) {
  const device = createFakeDevice({ records: [buildRecord({ id: "whole" })] });
  Object.entries(values).forEach(([key, value]) => device.storage.set(key, value));
  return device;
}

describe.each([
  ["corrupt JSON", '{"version":1,"sess'],
  [
    "a newer version",
    serializeRecord(buildRecord({ id: "damaged" })).replace('"version":2', '"version":3'),
  ],
  [
    "an unknown event type",
    serializeRecord(buildRecord({ id: "damaged", script: "0:01 on" })).replace("cpr_start", "ecmo"),
  ],
])("a record with %s", (_name, damagedValue) => {
  it("is listed as unreadable beside the other records", async () => {
    const { getState } = await launchDriver(createDeviceWith({ "session:damaged": damagedValue }));
    expect(getState().history).toMatchObject({
      unreadableIds: ["damaged"],
      entries: [{ id: "whole" }],
    });
  });

  it("is never overwritten", async () => {
    const device = createDeviceWith({
      "session:damaged": damagedValue,
      activeSessionId: "damaged",
    });
    const { dispatchAction } = await startDriverSession("0:01 on", device);
    await dispatchAction(notesEdited({ sessionId: "damaged", notes: "text" }));
    await dispatchAction(endSession("rosc"));
    expect(device.storage.get("session:damaged")).toBe(damagedValue);
  });
});

it.each([
  ["missing", {}],
  ["corrupt", { sessions: "[{" }],
  ["empty", { sessions: "[]" }],
])("rebuilds a %s index", async (_name, values) => {
  const { device } = await launchDriver(createDeviceWith(values));
  expect(JSON.parse(device.storage.get("sessions")).entries).toMatchObject([{ id: "whole" }]);
});

it("reads no indexed record at launch", async () => {
  const { device } = await launchDriver(createDeviceWith({}));
  const getItem = jest.spyOn(device.services.keyValueStore, "getItem");
  await relaunchDriver(device);
  expect(getItem).not.toHaveBeenCalledWith("session:whole");
});

it("marks an indexed record unreadable when it fails to open", async () => {
  const { device, dispatchAction, getState } = await launchDriver(createDeviceWith({}));
  device.storage.set("session:whole", "{");
  await dispatchAction(loadRecord("whole"));
  expect(getState().history).toMatchObject({ unreadableIds: ["whole"], entries: [] });
});

it("resumes the newer of two open sessions and closes the one that it replaced", async () => {
  const device = createFakeDevice({
    records: ["newer", "replaced"].map((id) => buildRecord({ id, isOpen: true })),
  });
  device.storage.set("activeSessionId", "replaced");
  const { getState } = await launchDriver(device);
  expect(getState()).toMatchObject({
    activeRecord: { session: { id: "newer" } },
    history: { entries: [{ id: "replaced" }] },
  });
});

it("resets only the setting that is invalid", async () => {
  const { getState } = await launchDriver(
    createFakeDevice({ settings: { metronomeRate: 300, language: "zh-Hant" } }),
  );
  expect(getState().settings).toMatchObject({ metronomeRate: 110, language: "zh-Hant" });
});

it.each([
  ["fails", rejectCall],
  ["never answers", hangCall],
])("launches with a message when storage %s", async (_name, fault) => {
  const { services } = createFakeDevice();
  Object.assign(services.keyValueStore, { getItem: fault, getAllKeys: fault });
  const launch = launchRuntime(services);
  await jest.advanceTimersByTimeAsync(4000);
  expect((await launch).store.getState().toast).toBe("loadFailed");
});

describe("a full disk", () => {
  let driver;
  let workingSetItem;
  beforeEach(async () => {
    const device = createDeviceWith({});
    workingSetItem = device.services.keyValueStore.setItem;
    device.services.keyValueStore.setItem = rejectCall;
    driver = await startDriverSession("0:01 on, 0:05 epinephrine", device);
  });

  it("keeps the session in memory", () => {
    expect(selectEvents(driver.getState())).toHaveLength(2);
  });

  it("still deletes a session", async () => {
    await driver.dispatchAction(deleteSession("whole"));
    expect(driver.device.storage.has("session:whole")).toBe(false);
  });

  it("stores the session once there is space, with no further tap", async () => {
    driver.device.services.keyValueStore.setItem = workingSetItem;
    await driver.advanceTo("0:10");
    expect(driver.device.getStoredEvents()).toHaveLength(2);
  });
});
