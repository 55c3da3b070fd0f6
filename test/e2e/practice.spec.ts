import { expect } from "@playwright/test";
import { STRIPS } from "../../src/ecg/strips";
import { VIEWPORTS } from "./support/previewConfig";
import { test } from "./support/previewTest";

const createShockTaps = (rhythmKey) => [
  "session.cprActions.pause",
  "session.rhythm",
  rhythmKey,
  "session.shock",
  "200 J",
  "session.cprActions.resume",
];
const NAME_PEA = [
  "session.cprActions.pause",
  "session.rhythm",
  "sheets.rhythm.pea",
  "session.cprActions.resume",
];
const EPINEPHRINE = ["session.drug", "1 mg Epinephrine"];
const SKIP = "practice.skipAhead";

/** Each tap is a text key or a literal name. */
const CASE_TAPS = {
  hyperkalemia: [
    "session.rhythm",
    "sheets.rhythm.more",
    "sheets.rhythm.labels.junctionalEscape",
    "session.drug",
    "1 mg Atropine",
    SKIP,
    "practice.checkPulse",
    "session.cprActions.start",
    ...createShockTaps("rhythms.vf.name"),
    SKIP,
    ...NAME_PEA,
    ...EPINEPHRINE,
    "practice.askForClues",
    "session.drug",
    "1 g Calcium",
    SKIP,
  ],
  stableSvt: [
    "session.rhythm",
    "sheets.rhythm.labels.svt",
    "session.drug",
    "6 mg Adenosine",
    SKIP,
    "session.shock",
    "sheets.shock.synchronized",
    "100 J",
    SKIP,
    "session.cprActions.startAfterPulse",
    ...NAME_PEA,
    ...EPINEPHRINE,
    "session.drug",
    "50 mg Alteplase",
    SKIP,
    ...createShockTaps("rhythms.vf.name"),
    SKIP,
  ],
  hypovolemicPea: [
    "session.cprActions.start",
    ...NAME_PEA,
    ...EPINEPHRINE,
    SKIP,
    "session.cprActions.pause",
    "session.rhythm",
    "rhythms.asystole.name",
    "session.cprActions.resume",
    "session.note",
    "sheets.fluid.title",
    "sheets.fluid.submit.crystalloid",
    SKIP,
    ...createShockTaps("rhythms.vf.name"),
    ...EPINEPHRINE,
    SKIP,
  ],
};
const FINISH_TAPS = [
  "session.cprActions.pause",
  "practice.checkPulse",
  "session.note",
  "events.procedures.twelveLeadEcg",
  "practice.seeDebrief",
];

for (const locale of ["en-GB", "zh-TW"]) {
  test.describe(`in ${locale} at 360 × 640`, () => {
    test.use({ locale, viewport: VIEWPORTS.small });

    for (const [scenarioId, taps] of Object.entries(CASE_TAPS)) {
      test(`${scenarioId} can be practiced to ROSC with no critical error`, async ({
        app,
        page,
      }) => {
        await app.openApp();
        for (const key of ["home.megacode", "practice.title"]) await app.tapControl(app.t(key));
        await app.tapControl(app.t(`scenarios.cases.${scenarioId}.title`), "radio");
        for (const key of ["practice.start", ...taps, ...FINISH_TAPS])
          await app.tapControl(app.t(key));

        await expect(page.getByText(app.t("practice.noErrors"))).toBeVisible();
      });
    }

    test("a drill can be finished", async ({ app, page }) => {
      await app.openApp();
      for (const key of ["home.megacode", "drill.name"]) await app.tapControl(app.t(key));

      for (let index = 0; index < 10; index++) {
        await page.clock.fastForward(1000);
        await page.getByRole("button", { name: await findDrillAnswer(app), exact: true }).click();
        await app.tapControl(app.t("common.next"));
      }

      await expect(page.getByText(app.t("drill.rightFirstTime"))).toBeVisible();
    });
  });
}

/** Reads the strip as a screen reader would. */
async function findDrillAnswer({ page, t }) {
  const description = await page
    .getByRole("img", { name: /^(ECG|心電圖)/ })
    .last()
    .getAttribute("aria-label");
  const stripId = Object.keys(STRIPS).find((id) => t(`strips.${id}`) === description);
  const isPulseless = await page
    .getByText(new RegExp(`^${t("answers.noPulse.label")}`))
    .filter({ visible: true })
    .isVisible();
  return t(`drill.rhythms.${stripId === "monomorphicVt" && isPulseless ? "pvt" : stripId}.name`);
}
