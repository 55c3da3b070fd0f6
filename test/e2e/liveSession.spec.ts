import { expect } from "@playwright/test";
import { VIEWPORTS } from "./support/previewConfig";
import { test } from "./support/previewTest";

const BEFORE_RELOAD = [
  "Start Live Session",
  "Start CPR",
  "Pause CPR",
  "VF",
  "Log 200 J",
  "Resume CPR",
  "Epinephrine",
];
const AFTER_RELOAD = ["Airway", "Drug", "300 mg", "Pause CPR", "ROSC"];
const ARREST_TAP_SEQUENCE = [...BEFORE_RELOAD, ...AFTER_RELOAD, "End", "End session"];

const FIXED_CONTROLS = [
  /^Minimise/,
  /^End$/,
  /^Rhythm/,
  /^Shock/,
  /^(Epinephrine|Pacing)/,
  /^Drug$/,
  /^Airway$/,
  /^Causes$/,
  /^Note$/,
  /^(Start|Pause|Resume|Pulse lost: start) CPR(\s\d+\ss)?$/,
  /^Undo$/,
];

async function tapWithoutScrolling(app, name) {
  await app.page.clock.fastForward(1000);
  const control = app.getControl(name);
  await expect(control).toBeInViewport({ ratio: 0.99 });
  await control.click();
}

function getStoredEventTypes(page) {
  return page.evaluate(() => {
    const recordKey = Object.keys(localStorage).find((key) => key.startsWith("session:"));
    return JSON.parse(localStorage[recordKey]).events.map((event) => event.type);
  });
}

for (const viewport of [VIEWPORTS.phone, VIEWPORTS.small, VIEWPORTS.bars]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test("a whole code takes 14 taps with no scrolling", async ({ app, page }) => {
      await app.openApp();
      for (const name of ARREST_TAP_SEQUENCE) await tapWithoutScrolling(app, name);
      await expect(page.getByRole("img", { name: /Shocks: 1. Doses: 2./ })).toBeVisible();
      expect(ARREST_TAP_SEQUENCE).toHaveLength(14);
    });

    test("no control moves during a code", async ({ app, page }) => {
      await app.openApp();
      const layouts = new Set();
      for (const name of [...BEFORE_RELOAD, ...AFTER_RELOAD]) {
        await app.tapControl(name);
        if (name === "Drug") continue;
        const boxes = FIXED_CONTROLS.map((pattern) =>
          page.getByRole("button", { name: pattern }).boundingBox(),
        );
        layouts.add(JSON.stringify(await Promise.all(boxes)));
      }
      expect([...layouts]).toHaveLength(1);
    });
  });
}

for (const [rhythm, rhythmText] of [
  ["vf", "VF"],
  ["asystole", "Asys"],
  ["shockable", "VF/VT"],
  ["nonShockable", "No VF"],
]) {
  test(`${rhythmText}, the shock count and the countdown are at least 34 pt`, async ({ app }) => {
    await app.openApp({
      session: {
        script: `0:00 on, 0:05 shock, 0:10 ${rhythm}, 0:20 epinephrine`,
        duration: "0:30",
      },
    });
    const figures = [
      app.getControl("Rhythm").getByText(rhythmText, { exact: true }),
      app.getControl("Shock").getByText("×1"),
      app.getControl("Epinephrine").getByText(/^\d:\d\d$/),
    ];
    const getFontSize = (figure) =>
      figure.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

    await expect
      .poll(async () => Math.min(...(await Promise.all(figures.map(getFontSize)))))
      .toBeGreaterThanOrEqual(34);
  });
}

test("a reminder that arrives on another screen moves no control", async ({ app, page }) => {
  await app.openApp({ session: { script: "0:10 epinephrine", duration: "2:30" } });
  await app.tapControl("Protocols");
  const expected = await app.getControl("Bradycardia").boundingBox();

  await page.clock.fastForward(45_000);
  await app.getControl("Log dose").waitFor();

  expect(await app.getControl("Bradycardia").boundingBox()).toEqual(expected);
});

test.describe("a reload in the middle of a code", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp();
    for (const name of BEFORE_RELOAD) await app.tapControl(name);
    const startedAt = await page.evaluate(
      () => JSON.parse(localStorage[`session:${localStorage.activeSessionId}`]).session.startedAt,
    );
    await page.reload();
    await app.getControl("Pause CPR").waitFor();
    await page.clock.pauseAt(Date.parse(startedAt) + 25 * 60_000 + 500);
  });

  test("keeps the elapsed time", async ({ page }) => {
    await expect(
      page.getByRole("button", { name: "Elapsed, twenty-five minutes", exact: true }),
    ).toBeVisible();
  });

  test("keeps every event", async ({ app, page }) => {
    await app.tapControl("00:");
    await expect(page.getByRole("dialog").getByRole("button", { name: /^00:/ })).toContainText([
      "Epinephrine",
      "CPR started",
      "Shock",
      "VF",
      "CPR paused",
      "CPR started",
    ]);
  });
});

test("the second tap of a double tap does not log the prompt that replaces the first", async ({
  app,
  page,
}) => {
  await app.openApp({ session: { script: "0:00 on", duration: "0:30" } });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await app.tapControl("Pause CPR");
  await app.getControl("PEA").dblclick({ delay: 50 });
  expect(await getStoredEventTypes(page)).toEqual(["cpr_start", "cpr_stop", "rhythm"]);
});

test("the real audio adapter loops a 60 s track while CPR is on", async ({ app, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordPlayback() {
      window.playedMedia = this;
      return play.call(this);
    };
  });
  await app.openApp({ session: { script: "0:00 on", duration: "0:10" } });
  await expect
    .poll(() =>
      page.evaluate(() => [
        window.playedMedia?.loop,
        window.playedMedia?.duration,
        window.playedMedia?.currentTime > 0.5,
      ]),
    )
    .toEqual([true, 60, true]);
});
