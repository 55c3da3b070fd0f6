import path from "node:path";
import which from "which";

const PORT = 4173;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  /** What remains of 360 × 640 between Android's status bar and its navigation bar. */
  bars: { width: 360, height: 568 },
  narrow: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

/** Serves the exported preview on the loopback interface, for every Playwright configuration. */
export const PREVIEW_CONFIG = {
  fullyParallel: true,
  workers: "100%",
  timeout: 90_000,
  reporter: "dot",
  outputDir: path.join(__dirname, "../../../test-results"),
  expect: { timeout: 15_000 },
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    cwd: path.join(__dirname, "../../.."),
    port: PORT,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: VIEWPORTS.phone,
    locale: "en-GB",
    timezoneId: "Asia/Taipei",
    actionTimeout: 20_000,
    // Opening a browser window costs more than most of these tests. Storage is still reset.
    reuseContext: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--autoplay-policy=no-user-gesture-required", "--disable-gpu"],
    },
  },
};
