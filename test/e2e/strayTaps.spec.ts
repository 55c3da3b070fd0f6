import { expect } from "@playwright/test";
import { VIEWPORTS } from "./support/previewConfig";
import { NOW_MS, test } from "./support/previewTest";

const RUNNING = { script: "0:00 on, 0:20 vf, 0:25 shock, 0:40 epinephrine", duration: "0:50" };

/** Each session is 20 s short of a change that the clock makes. */
const TIMED_CHANGES = {
  "a rhythm check replaces a hint": [{ ...RUNNING, duration: "2:05" }, "Check rhythm"],
  "a rhythm check replaces the pulse question": [{ script: "", duration: "1:40" }, "Check rhythm"],
  "a dose falls due": [{ ...RUNNING, duration: "3:20" }, "Log dose"],
};

const SHEET_OPENINGS = [
  ...[
    "Rhythm",
    "Shock",
    "Drug",
    "Causes",
    "Note",
    "End",
    "Live Session",
    "Get IV",
    "Given",
    "00:40",
  ].map((name) => [name, RUNNING]),
  ["Airway", { script: "0:00 on, 0:10 airway", duration: "0:20" }],
  ["Vital signs", { script: "0:00 pulse", duration: "0:20" }],
  ["Pacing", { script: "0:00 pulse, 0:10 pacing", duration: "0:20" }],
];

function readStoredRecord(page) {
  return page.evaluate(() => {
    const { events, corrections, session } = JSON.parse(localStorage["session:open"]);
    return { events, corrections, endedAt: session.endedAt };
  });
}

function getCenter({ x, y, width, height }) {
  return [x + width / 2, y + height / 2];
}

async function getControlBoxes(page) {
  return Promise.all(
    (await page.getByRole("button").all()).map((control) => control.boundingBox()),
  );
}

/** Opens `session` with the clock stopped `delayMs` after its duration. */
async function openPaused(app, session, delayMs = 15_000) {
  await app.openApp({ session });
  await app.page.clock.pauseAt(NOW_MS + delayMs);
}

for (const viewport of [VIEWPORTS.phone, VIEWPORTS.small]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport, reducedMotion: "reduce" });

    for (const [name, [session, newControlName]] of Object.entries(TIMED_CHANGES)) {
      test(`no tap along the row logs just after ${name}`, async ({ app, page }) => {
        await openPaused(app, session, 19_900);
        const expected = await readStoredRecord(page);

        await page.clock.runFor(400);
        const [, y] = getCenter(await app.getControl(newControlName).boundingBox());
        for (let x = 20; x < viewport.width; x += 20) await page.mouse.click(x, y);

        expect(await readStoredRecord(page)).toEqual(expected);
      });
    }

    for (const [name, session] of SHEET_OPENINGS) {
      test(`no tap where a control was logs just after "${name}" opens its sheet`, async ({
        app,
        page,
      }) => {
        await openPaused(app, session);
        const expected = await readStoredRecord(page);
        const boxes = await getControlBoxes(page);

        await app.tapControl(name);
        await page.getByRole("dialog").waitFor();
        await page.clock.runFor(300);
        for (const box of boxes) await page.mouse.click(...getCenter(box));

        expect(await readStoredRecord(page)).toEqual(expected);
      });
    }

    for (const fontScale of [1, 2]) {
      test.describe(`with text at ${fontScale * 100}%`, () => {
        test.use({ fontScale });

        test('only "Keep the session open" lies over the CPR button', async ({ app }) => {
          await app.openApp({ session: RUNNING });
          const cprBox = await app.getControl("Pause CPR").boundingBox();

          await app.tapControl("End");

          await expect
            .poll(async () => (await app.getControl("Keep the session open").boundingBox()).y)
            .toBeLessThanOrEqual(cprBox.y);
        });
      });
    }

    test("a pause, rhythm, shock and resume at 0.5 s a tap lose no tap", async ({ app, page }) => {
      await openPaused(app, { script: "0:00 on", duration: "1:50" });

      for (const name of ["Pause CPR", "VF", "Log 200 J", "Resume CPR"]) {
        await page.clock.runFor(500);
        await app.getControl(name).click();
      }

      expect((await readStoredRecord(page)).events.map(({ type }) => type)).toEqual([
        "cpr_start",
        "cpr_stop",
        "rhythm",
        "shock",
        "cpr_start",
      ]);
    });
  });
}
