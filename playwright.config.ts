import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

import { defineConfig } from "@playwright/test";

import { PREVIEW_URL } from "./tests/support/addresses";

const chromiumPath = process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

export default defineConfig({
  globalSetup: "./tests/support/startServers.ts",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // The chart is drawn in software, which takes about two cores a page.
  workers: Number(process.env.E2E_WORKERS ?? 1),
  fullyParallel: true,
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    reducedMotion: "reduce",
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      env: { ...process.env, FONTCONFIG_FILE: resolve(__dirname, "tests/support/fonts.conf") },
    },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "bench", testDir: "bench" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
