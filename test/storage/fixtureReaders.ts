import { parse } from "csv-parse/sync";
import { createEventCsv } from "../../src/export/createEventCsv";
import { parseRecord } from "../../src/storage/recordFormat";
import { createFakeDevice } from "../support/fakeDevice";
import { launchDriver } from "../support/runtimeDriver";
import { tEnglish } from "../support/translators";
export function openRecord(storedRecord) {
  return parseRecord(JSON.stringify(storedRecord));
}

export function exportRows(storedRecord) {
  return parse(createEventCsv(openRecord(storedRecord), tEnglish), { columns: true });
}

export function launchWithStorage(storedValues) {
  const device = createFakeDevice({ settings: null });
  for (const [key, value] of Object.entries(storedValues)) {
    device.storage.set(key, typeof value === "string" ? value : JSON.stringify(value));
  }
  return launchDriver(device);
}
