import { defineConfig } from "@playwright/test";
import { PREVIEW_CONFIG, VIEWPORTS } from "../e2e/support/previewConfig";

const LOCALES = { en: "en-GB", zh: "zh-TW" };

const projects = Object.entries(LOCALES).flatMap(([languageName, locale]) => [
  ...Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    ["light", "dark"].map((colorScheme) => ({
      name: `${sizeName}-${languageName}-${colorScheme}`,
      use: { viewport, locale, colorScheme },
    })),
  ),
  {
    name: `small-${languageName}-large-text`,
    use: { viewport: VIEWPORTS.small, locale, fontScale: 2 },
  },
]);

export default defineConfig(PREVIEW_CONFIG, { projects, use: { deviceScaleFactor: 2 } });
