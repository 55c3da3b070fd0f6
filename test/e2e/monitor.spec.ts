import { expect } from "@playwright/test";
import { test } from "./support/previewTest";

const RUN = { session: { scenarioId: "stableSvt", script: "0:00 pulse", duration: "0:10" } };

function readCursor(page) {
  return page
    .getByTestId("sweep-cover")
    .nth(1)
    .evaluate((cover) => {
      const trace = cover.parentElement.getBoundingClientRect();
      return 1 + (cover.getBoundingClientRect().left - trace.left) / trace.width;
    });
}

test("the cursor crosses two fifths of the monitor in 2 s", async ({ app, page }) => {
  await app.openApp(RUN);
  await app.tapControl("Show the monitor");
  await page.getByTestId("sweep-cover").nth(1).waitFor({ state: "attached" });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.clock.runFor(100);
  const start = await readCursor(page);
  await page.clock.runFor(2000);

  expect(((await readCursor(page)) - start + 1) % 1).toBeCloseTo(0.4, 1);
});

test("under Reduce Motion the monitor is a still strip", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.openApp(RUN);
  await app.tapControl("Show the monitor");

  await expect(page.getByRole("img", { name: /^ECG/ }).locator("path")).toHaveCount(1);
});

test("the stage sheet returns to its top on Next stage", async ({ app, page }) => {
  await app.openApp(RUN);
  await app.tapControl("Stable SVT");
  await page.getByText("Give alteplase.").scrollIntoViewIfNeeded();
  await app.tapControl("Next stage");

  await expect(page.getByText("The rhythm persists")).toBeInViewport();
});
