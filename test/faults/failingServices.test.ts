import { selectElapsedMs, selectPrompt } from "../../src/store/selectors/sessionSelectors";
import { createFakeDevice, hangCall, rejectCall } from "../support/fakeDevice";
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
  ["never answers", hangCall, ASYNCHRONOUS_SERVICES],
])("a service that %s", (_name, fault, serviceNames) => {
  it.each(serviceNames)("does not stop the session: %s", async (serviceName) => {
    const device = createFakeDevice();
    device.services[serviceName] = replaceService(device.services[serviceName], fault);
    const { getState } = await startDriverSession("0:01 on, 0:02 airway, 0:10 epinephrine", device);
    await jest.advanceTimersByTimeAsync(180_000);
    expect({
      elapsedMs: selectElapsedMs(getState()),
      promptKind: selectPrompt(getState()).kind,
      storedEventCount: device.getStoredEvents().length,
    }).toEqual({ elapsedMs: 190_000, promptKind: "reminder", storedEventCount: 3 });
  });
});
