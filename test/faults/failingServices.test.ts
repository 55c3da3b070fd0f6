import { selectDueRegimenIds, selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { createFakeDevice, createPendingPromise, rejectCall } from "../support/fakeDevice";
import { startDriverSession } from "../support/runtimeDriver";

const ASYNCHRONOUS_SERVICES = [
  "audio",
  "fileCache",
  "notifications",
  "speech",
  "playHaptic",
  "setKeepAwake",
];
const SYNCHRONOUS_SERVICES = ["accessibility", "lifecycle"];

function throwError() {
  throw new Error("Simulated failure");
}

/** Replaces every method but `addProgressListener`, which only stores a callback. */
function replaceService(service, fault) {
  if (typeof service === "function") return fault;
  const faultyMethods = Object.fromEntries(
    Object.keys(service).map((methodName) => [methodName, fault]),
  );
  return { ...faultyMethods, addProgressListener: service.addProgressListener };
}

describe.each([
  ["throws", throwError, [...ASYNCHRONOUS_SERVICES, ...SYNCHRONOUS_SERVICES]],
  ["rejects", rejectCall, ASYNCHRONOUS_SERVICES],
  ["never answers", createPendingPromise, ASYNCHRONOUS_SERVICES],
])("a service that %s", (_name, fault, serviceNames) => {
  describe.each(serviceNames)("%s", (serviceName) => {
    let driver;

    beforeAll(async () => {
      const device = createFakeDevice();
      device.services[serviceName] = replaceService(device.services[serviceName], fault);
      driver = await startDriverSession("0:01 on, 0:02 airway, 0:10 epinephrine", device);
      await jest.advanceTimersByTimeAsync(180_000);
    });

    it("leaves the clock running", () => {
      expect(selectElapsedMs(driver.getState())).toBe(190_000);
    });

    it("leaves the reminder to fall due", () => {
      expect(selectDueRegimenIds(driver.getState())).toEqual(["epinephrineArrest"]);
    });

    it("leaves every event stored", () => {
      expect(driver.device.getStoredEvents()).toHaveLength(3);
    });
  });
});
