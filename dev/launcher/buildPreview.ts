/** Exports the preview to dev/dist for Playwright. */
import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

import { EXPO_ENVIRONMENT, REPOSITORY_ROOT } from "@dev/launcher/server";

execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify"], {
  cwd: resolve(REPOSITORY_ROOT, "dev"),
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: ["ignore", "ignore", "inherit"],
});
