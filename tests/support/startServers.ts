import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { resolve } from "node:path";

import sirv from "sirv";

import { REPOSITORY_ROOT, startDevServer, waitUntilReady } from "@dev/launcher/server";
import { API_URL, E2E_API_PORT, E2E_PREVIEW_PORT } from "@tests/support/addresses";

/** Playwright's global setup: the dev server on the sample chart and a new database, and the exported preview. */
export default async function startServers(): Promise<() => Promise<void>> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432/leadline");
  const databaseName = `leadline_e2e_${E2E_API_PORT}`;
  databaseUrl.pathname = "/postgres";
  execFileSync("psql", [databaseUrl.href, "-qc", `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`], {
    stdio: "ignore",
  });
  databaseUrl.pathname = `/${databaseName}`;

  const server = startDevServer({
    PORT: String(E2E_API_PORT),
    DATABASE_URL: databaseUrl.href,
    DATA_DIR: process.env.E2E_DATA_DIR ?? resolve(REPOSITORY_ROOT, ".cache", "e2e-data"),
    ENC_DIR: process.env.E2E_ENC_DIR ?? "sample",
  });
  await waitUntilReady(`${API_URL}/healthz`, server);
  const preview = createServer(sirv(resolve(REPOSITORY_ROOT, "dev", "dist"), { single: true, etag: true }));
  await once(preview.listen(E2E_PREVIEW_PORT, "127.0.0.1"), "listening");

  return async () => {
    preview.close();
    server.kill("SIGTERM");
    await once(server, "exit");
  };
}
