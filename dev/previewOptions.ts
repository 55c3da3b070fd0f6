import type { Services } from "../src/services/services";
import { getRecordKey, SETTINGS_KEY } from "../src/storage/keys";
import { serializeRecord } from "../src/storage/recordFormat";
import { createSampleRecords, ONBOARDED_SETTINGS } from "./samples/sampleRecords";

async function rejectOperation(): Promise<never> {
  throw new Error("Simulated fault from the preview's query string");
}

/** Each fault returns the services that it replaces. */
const FAULTS: Record<string, (services: Services) => Partial<Services>> = {
  storage: ({ keyValueStore }) => ({
    keyValueStore: { ...keyValueStore, setItem: rejectOperation },
  }),
  audio: ({ audio }) => ({ audio: { ...audio, playTrack: rejectOperation } }),
  export: ({ fileCache }) => ({ fileCache: { ...fileCache, writeFile: rejectOperation } }),
  voice: ({ speech }) => ({ speech: { ...speech, hasVoice: async () => false } }),
  notifications: ({ notifications }) => ({
    notifications: {
      ...notifications,
      hasPermission: async () => false,
      requestPermission: async () => false,
    },
  }),
  // History reads the UTC offset while it renders, so opening it shows the recovery screen.
  render: ({ clock }) => ({
    clock: {
      ...clock,
      getUtcOffsetMinutes() {
        throw new Error("Simulated render error from the preview's query string");
      },
    },
  }),
};

/** Applies the query options `samples`, `fontScale` and `fault`. */
export async function applyPreviewOptions(
  baseServices: Services,
  options: URLSearchParams,
): Promise<Services> {
  const services = { ...baseServices };
  if (options.has("samples")) await storeSamples(services);
  if (options.has("fontScale")) {
    services.accessibility = {
      ...services.accessibility,
      getFontScale: () => Number(options.get("fontScale")),
    };
  }
  for (const faultName of options.getAll("fault")) {
    const createFault = FAULTS[faultName];
    if (!createFault)
      throw new Error(
        `Unknown fault "${faultName}"; expected one of ${Object.keys(FAULTS).join(", ")}`,
      );
    Object.assign(services, createFault(services));
  }
  return services;
}

async function storeSamples({ keyValueStore, clock }: Services): Promise<void> {
  for (const record of createSampleRecords(
    clock.getReading().wallClockMs,
    clock.getUtcOffsetMinutes(),
  )) {
    await keyValueStore.setItem(getRecordKey(record.session.id), serializeRecord(record));
  }
  if ((await keyValueStore.getItem(SETTINGS_KEY)) === null) {
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(ONBOARDED_SETTINGS));
  }
}
