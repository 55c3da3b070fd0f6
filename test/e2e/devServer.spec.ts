import { spawn } from "node:child_process";
import { expect, test } from "@playwright/test";

const PORT = 4174;

/** Metro bundles the app at the first request, with a cold cache in CI. */
const BUNDLE_TIMEOUT_MS = 600_000;
const RENDER_TIMEOUT_MS = 90_000;

let devServer;

test.beforeEach(() => {
  devServer = spawn("npm", ["run", "dev", "--", "--port", String(PORT)], {
    detached: true,
    env: { ...process.env, BROWSER: "none", CI: "1" },
    stdio: "ignore",
  });
});

test.afterEach(() => process.kill(-devServer.pid));

test("`npm run dev` serves the app with its lazy import", async ({ page }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  await expect(() => page.goto(`http://localhost:${PORT}/?samples`)).toPass();

  await page.getByRole("tab", { name: "History" }).click({ timeout: RENDER_TIMEOUT_MS });

  await expect(page.getByTestId("swipeable-row").first()).toBeVisible({
    timeout: RENDER_TIMEOUT_MS,
  });
});
