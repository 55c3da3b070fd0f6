import { buildRecord } from "../../dev/samples/buildRecord";
import { serializeRecord } from "../../src/storage/recordFormat";
import { launchRuntime } from "../../src/store/launchRuntime";
import { selectEvents } from "../../src/store/selectors/sessionSelectors";
import { notesEdited } from "../../src/store/slices/historySlice";
import { deleteSession, loadRecord } from "../../src/store/thunks/historyThunks";
import { acceptDisclaimer } from "../../src/store/thunks/permissionThunks";
import { endSession, startSession } from "../../src/store/thunks/sessionThunks";
import {
  createFakeDevice,
  createPendingPromise,
  LAUNCH_WALL_CLOCK_MS,
  rejectCall,
} from "../support/fakeDevice";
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
  ["never answers", createPendingPromise],
])("launches with a message when storage %s", async (_name, fault) => {
  const { services } = createFakeDevice();
  Object.assign(services.keyValueStore, { getItem: fault, getAllKeys: fault });
  const launch = launchRuntime(services);
  await jest.advanceTimersByTimeAsync(5000);

  expect((await launch).store.getState().device.hasUnreadStorage).toBe(true);
});

describe("a launch with a running code", () => {
  let device;
  let workingStore;

  async function launchStore() {
    const launch = launchRuntime(device.services);
    await jest.advanceTimersByTimeAsync(1000);
    return (await launch).store;
  }

  beforeEach(() => {
    const startedAt = new Date(LAUNCH_WALL_CLOCK_MS - 600_000).toISOString();
    device = createFakeDevice({
      settings: { metronomeRate: 118 },
      records: [buildRecord({ id: "code", isOpen: true, startedAt })],
    });
    workingStore = { ...device.services.keyValueStore };
  });

  it.each(["settings", "sessions", "activeSessionId", "session:code"])(
    "restores everything if one read of %s fails",
    async (failingKey) => {
      const getFailingItem = jest.fn(workingStore.getItem).mockImplementationOnce(rejectCall);
      device.services.keyValueStore.getItem = (key) =>
        (key === failingKey ? getFailingItem : workingStore.getItem)(key);

      expect((await launchStore()).getState()).toMatchObject({
        settings: { metronomeRate: 118 },
        activeRecord: { session: { id: "code" } },
        history: { unreadableIds: [] },
      });
    },
  );

  describe("and reads that fail until the user has accepted and started again", () => {
    let store;
    beforeEach(async () => {
      device.services.keyValueStore.getItem = rejectCall;
      store = await launchStore();
      store.dispatch(acceptDisclaimer());
      store.dispatch(startSession());
      await jest.advanceTimersByTimeAsync(1000);
      device.services.keyValueStore.getItem = workingStore.getItem;
      await jest.advanceTimersByTimeAsync(10_000);
    });

    it("keeps the stored settings", () => {
      expect(JSON.parse(device.storage.get("settings")).metronomeRate).toBe(118);
    });

    it("keeps the new session open, and stores the earlier one as ended", () => {
      expect(
        device.getStoredRecords().map(({ session }) => [session.id, session.endedAt === null]),
      ).toEqual([
        ["code", false],
        ["id-1", true],
      ]);
    });
  });
});

it("keeps the ended record when a timed-out write lands after End", async () => {
  const { device, dispatchAction, playScript } = await startDriverSession();
  device.services.keyValueStore.setItem.mockImplementationOnce(
    (key, value) =>
      new Promise((resolve) => setTimeout(() => resolve(device.storage.set(key, value)), 20_000)),
  );
  await playScript("0:01 on, 0:10 epinephrine");
  await dispatchAction(endSession("rosc"));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(device.getStoredRecords()[0].session.outcome).toBe("rosc");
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
