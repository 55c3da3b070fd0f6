import { readFile } from "node:fs/promises";
import { test as baseTest } from "@playwright/test";
import { buildRecord } from "../../../dev/samples/buildRecord";
import { parseTime } from "../../../dev/samples/eventScript";
import { ONBOARDED_SETTINGS } from "../../../dev/samples/sampleRecords";
import { attachUnits } from "../../../src/format/attachUnits";
import { createI18n } from "../../../src/i18n/createI18n";
import { AFTER_ENTRY_MS } from "../../../src/input/pressGuard";
import { getRecordKey, SETTINGS_KEY } from "../../../src/storage/keys";
import { serializeRecord } from "../../../src/storage/recordFormat";

export const NOW_MS = Date.parse("2027-01-09T14:06:00+08:00");

function createPreviewDriver(page, language, fontScale) {
  const { t } = createI18n(language);

  /** Finds the topmost control whose accessible name starts with `name`. */
  function getControl(name, role = "button") {
    const escapedName = attachUnits(name).replace(/[.*+?^${}()|[\]\\/]/g, "\\$&");
    return page
      .getByRole(role, {
        name: new RegExp(`^${escapedName.replace(/\s/g, "\\s").replaceAll("\u2060", "\u2060?")}`),
      })
      .last();
  }

  /** `session` is a record's options; it is open and has just reached its `duration`. */
  async function openApp({
    session,
    records = [],
    storage = {},
    query = "",
    isFreshInstall,
    hasRealClock,
  } = {}) {
    const nowMs = hasRealClock ? Date.now() : NOW_MS;
    const storedValues = { ...storage };
    if (!isFreshInstall)
      storedValues[SETTINGS_KEY] = JSON.stringify({ ...ONBOARDED_SETTINGS, language });
    const startedAt = session && new Date(nowMs - parseTime(session.duration)).toISOString();
    const openRecords = session
      ? [buildRecord({ ...session, id: "open", isOpen: true, startedAt })]
      : [];
    for (const record of [...records, ...openRecords]) {
      storedValues[getRecordKey(record.session.id)] = serializeRecord(record);
    }

    await page.addInitScript((values) => {
      if (localStorage.length === 0) Object.assign(localStorage, values);
    }, storedValues);
    if (!hasRealClock) await page.clock.install({ time: NOW_MS });
    await page.context().setOffline(false);
    await page.goto(`/?fontScale=${fontScale}&${query}`);
    await page.getByRole("button").first().waitFor();
  }

  /** Taps as a person would: late enough not to be the second half of a double tap. */
  async function tapControl(name, role) {
    await getControl(name, role).waitFor();
    await page.clock.fastForward(AFTER_ENTRY_MS);
    await getControl(name, role).click();
  }

  async function pressKeys(keys) {
    for (const key of keys) await page.getByRole("button", { name: key, exact: true }).click();
  }

  async function downloadExport(buttonName) {
    const [download] = await Promise.all([page.waitForEvent("download"), tapControl(buttonName)]);
    return readFile(await download.path(), "utf8");
  }

  return { page, t, getControl, openApp, tapControl, pressKeys, downloadExport };
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  app: async ({ page, locale, fontScale }, provideFixture) => {
    await provideFixture(
      createPreviewDriver(page, locale === "zh-TW" ? "zh-Hant" : "en", fontScale),
    );
  },
});
