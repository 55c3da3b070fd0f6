import { defineConfig } from "@playwright/test";
import { PREVIEW_CONFIG, VIEWPORTS } from "./test/e2e/support/previewConfig";

const AUDIT = "screenAudit.spec.ts";

export default defineConfig(PREVIEW_CONFIG, {
  testDir: "test/e2e",
  projects: [
    { name: "flows", testIgnore: AUDIT },
    { name: "audit-en", testMatch: AUDIT, use: { viewport: VIEWPORTS.bars } },
    { name: "audit-zh-dark", testMatch: AUDIT, use: { locale: "zh-TW", colorScheme: "dark" } },
    { name: "audit-narrow", testMatch: AUDIT, use: { viewport: VIEWPORTS.narrow } },
    // Only the Live Session and the monitor lay out differently in a tablet's two orientations.
    {
      name: "audit-tablet",
      testMatch: AUDIT,
      grep: / (live|practice|monitor)/,
      use: { viewport: VIEWPORTS.tablet },
    },
    { name: "audit-landscape", testMatch: AUDIT, use: { viewport: VIEWPORTS.landscape } },
    { name: "audit-en-200%", testMatch: AUDIT, use: { viewport: VIEWPORTS.small, fontScale: 2 } },
    {
      name: "audit-zh-200%",
      testMatch: AUDIT,
      use: { viewport: VIEWPORTS.small, locale: "zh-TW", fontScale: 2 },
    },
  ],
});
