import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { resolve } from "node:path";
import { setTimeout as delay } from "node:timers/promises";

export const REPOSITORY_ROOT = resolve(__dirname, "../..");
/** Keeps Expo from contacting any outside host. Headless mode stops its DevTools download and its mDNS announcement. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TELEMETRY: "1",
  BROWSER: "none",
};

/** Builds and starts the server's dev entry point. The binary is run directly so that a signal reaches it. */
export function startDevServer(environment: Record<string, string>): ChildProcess {
  const binaryPath = resolve(REPOSITORY_ROOT, ".cache", "leadline-dev");
  execFileSync("go", ["-C", "server", "build", "-o", binaryPath, "./dev"], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, CGO_ENABLED: "0" },
    stdio: "inherit",
  });
  return spawn(binaryPath, {
    cwd: resolve(REPOSITORY_ROOT, "server"),
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

/** Resolves once `url` answers 200. Rejects if `child` exits first. */
export async function waitUntilReady(url: string, child: ChildProcess): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    if (
      await fetch(url).then(
        (response) => response.ok,
        () => false,
      )
    )
      return;
    await delay(200);
  }
  throw new Error(`process exited before ${url} was ready`);
}
