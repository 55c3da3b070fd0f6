import { expect } from "@playwright/test";
import { ALGORITHMS } from "../../src/protocols/algorithms";
import { NODES } from "../../src/protocols/protocols";
import { test } from "./support/previewTest";

const ALGORITHM_IDS = Object.keys(ALGORITHMS);
const WITH_PULSE = { session: { script: "0:10 pulse", duration: "0:20" } };

async function openAlgorithm(app, algorithmId) {
  await app.tapControl("Minimise session");
  await app.tapControl("Protocols", "tab");
  await app.tapControl(`Algorithm, ${app.t(`protocols.names.${algorithmId}`)}`);
}

for (const algorithmId of ALGORITHM_IDS) {
  test(`the ${algorithmId} algorithm fits between the system bars of a 390 × 844 phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 763 });
    await app.openApp(WITH_PULSE);
    await openAlgorithm(app, algorithmId);

    await expect(page.getByText("Tap a box for its step")).toBeInViewport({ ratio: 1 });
  });

  test(`every ${algorithmId} step shows its answers at 360 × 640`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 640 });
    await app.openApp(WITH_PULSE);
    await openAlgorithm(app, algorithmId);

    for (const { id, options } of NODES.filter(
      (node) => node.protocolId === algorithmId && !node.isReference,
    )) {
      await app.tapControl("All steps");
      await app.tapControl(app.t(`steps.${id}.title`));
      await page.clock.runFor(200);
      for (const { answerId } of options) {
        await expect
          .soft(app.getControl(app.t(`answers.${answerId}.label`)), id)
          .toBeInViewport({ ratio: 0.6, timeout: 1000 });
      }
      await app.tapControl("Algorithm");
    }
  });
}
