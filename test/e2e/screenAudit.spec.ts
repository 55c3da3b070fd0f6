import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { findLayoutDefects } from "./support/findLayoutDefects";
import { test } from "./support/previewTest";
import { openScreen, SCREEN_CATALOG } from "./support/screenCatalog";

async function findAxeViolations(page) {
  // The page has no frames, so axe need not open a second page to merge their results.
  const { violations } = await new AxeBuilder({ page }).include("#root").setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`),
    );
}

for (const screenName of Object.keys(SCREEN_CATALOG)) {
  test(`${screenName} has no layout, accessibility or console defect`, async ({
    app,
    page,
    fontScale,
  }) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await openScreen(app, screenName);

    const layoutDefects = await page.evaluate(findLayoutDefects);
    // Roles, names and colors do not depend on the text size.
    const violations = fontScale === 1 ? await findAxeViolations(page) : [];
    // React logs the error that the catalog injects to reach the recovery screen.
    const unexpectedErrors = errors.filter((error) => !error.includes("Simulated render error"));
    expect([...layoutDefects, ...violations, ...unexpectedErrors]).toEqual([]);
  });
}
