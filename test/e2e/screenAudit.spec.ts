import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { openScreen, SCREEN_CATALOG } from "./catalog/screenCatalog";
import { findLayoutDefects } from "./support/findLayoutDefects";
import { test } from "./support/previewTest";

/** Roles, names and colors depend on the language and the theme, and not on any size. */
const AXE_PROJECT_NAMES = ["audit-en", "audit-zh-dark"];

async function findAxeViolations(page) {
  // The page has no frames, so axe need not open a second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .include("#root")
    // This rule is about a browser's keyboard focus. A phone's scroll views need none.
    .disableRules("scrollable-region-focusable")
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`),
    );
}

for (const screenName of Object.keys(SCREEN_CATALOG)) {
  test(`${screenName} has no layout, accessibility or console defect`, async ({ app, page }, {
    project,
  }) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await openScreen(app, screenName);

    const layoutDefects = await page.evaluate(findLayoutDefects);
    const violations = AXE_PROJECT_NAMES.includes(project.name)
      ? await findAxeViolations(page)
      : [];
    // React logs the error that the catalog injects to reach the recovery screen.
    const unexpectedErrors = errors.filter((error) => !error.includes("Simulated render error"));
    expect([...layoutDefects, ...violations, ...unexpectedErrors]).toEqual([]);
  });
}
