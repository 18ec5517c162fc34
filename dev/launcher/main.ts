/** `npm run dev`: starts the server and the preview, and stops both when either ends. */
import { type ChildProcess, spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { EXPO_ENVIRONMENT, REPOSITORY_ROOT, startDevServer, waitUntilReady } from "@dev/launcher/server";

const { values: options } = parseArgs({ options: { lan: { type: "boolean" }, "server-only": { type: "boolean" } } });
const apiPort = process.env.PORT ?? "8080";
const previewPort = process.env.PREVIEW_PORT ?? "8081";
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill("SIGTERM");
}

function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

/** The server runs in server/, so a relative path from the user is resolved first. */
function resolveDirectorySettings(): Record<string, string> {
  const { DATA_DIR, ENC_DIR } = process.env;
  return {
    ...(DATA_DIR && { DATA_DIR: resolve(DATA_DIR) }),
    ...(ENC_DIR && ENC_DIR !== "sample" && { ENC_DIR: resolve(ENC_DIR) }),
  };
}

function startPreview(): ChildProcess {
  const expoArguments = ["start", "dev", options.lan ? "--lan" : "--localhost", "--port", previewPort];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

function getHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
  return (options.lan && lanAddress) || "localhost";
}

async function launch(): Promise<void> {
  console.log("Building the server…");
  const server = superviseChild(
    startDevServer({ ...resolveDirectorySettings(), HOST: options.lan ? "0.0.0.0" : "127.0.0.1", PORT: apiPort }),
  );
  await waitUntilReady(`http://127.0.0.1:${apiPort}/healthz`, server);
  console.log(`\nAPI: http://${getHost()}:${apiPort}`);
  if (options["server-only"]) return;
  await waitUntilReady(`http://localhost:${previewPort}/status`, superviseChild(startPreview()));
  console.log(
    `\nOpen Leadline at http://${getHost()}:${previewPort} (best in a phone-sized window). Ctrl-C stops everything.\n`,
  );
}

process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
launch().catch((error: Error) => {
  console.error(`Leadline did not start: ${error.message}`);
  process.exitCode ||= 1;
  stopChildren();
});
