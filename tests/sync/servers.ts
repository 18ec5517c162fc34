import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { create } from "axios";

export type TestServer = { url: string; stop(): Promise<void> };
export type FaultMode = "none" | "slow" | "unreachable" | "refusing" | "unauthorized" | "lostReply";

/** The time that compiling a server may take with a cold build cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;

const http = create({ proxy: false });

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function waitUntilListening(url: string, child: ChildProcess): Promise<void> {
  while (child.exitCode === null) {
    if (await http.get(`${url}/healthz`, { validateStatus: null }).catch(() => null)) return;
    await delay(50);
  }
  throw new Error(`server exited with code ${child.exitCode} before it listened on ${url}`);
}

async function startGoServer(packagePath: string, commandArguments: string[], environment = {}): Promise<TestServer> {
  const directory = mkdtempSync(join(tmpdir(), "leadline-"));
  const binaryPath = join(directory, "server");
  execFileSync("go", ["-C", resolve("server"), "build", "-o", binaryPath, packagePath], {
    env: { ...process.env, CGO_ENABLED: "0" },
  });
  const port = await findFreePort();
  const child = spawn(binaryPath, commandArguments, {
    env: { ...process.env, ...environment, HOST: "127.0.0.1", PORT: String(port), DATA_DIR: directory },
    stdio: "ignore",
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilListening(url, child);
  return {
    url,
    async stop() {
      child.kill("SIGKILL");
      await once(child, "exit");
      rmSync(directory, { recursive: true });
    },
  };
}

/** The in-memory stand-in of server/dev/memoryserver. */
export async function startMemoryServer() {
  const server = await startGoServer("./dev/memoryserver", []);
  return { ...server, setFault: async (mode: FaultMode) => void (await http.put(`${server.url}/dev/fault`, { mode })) };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

/** The production command on a new database of the DATABASE_URL server. */
export async function startRealServer(): Promise<TestServer> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432/leadline");
  const databaseName = `leadline_test_${randomUUID().replaceAll("-", "")}`;
  databaseUrl.pathname = "/postgres";
  const maintenanceUrl = databaseUrl.href;
  const executeStatement = (statement: string) => execFileSync("psql", [maintenanceUrl, "-qc", statement]);
  executeStatement(`CREATE DATABASE ${databaseName}`);
  databaseUrl.pathname = `/${databaseName}`;
  const server = await startGoServer("./cmd/leadline", ["serve"], {
    DATABASE_URL: databaseUrl.href,
    SESSION_SECRET: randomUUID(),
    PUBLIC_URL: "https://api.example.com",
    MAIL_FROM: "test@example.com",
    SMTP_HOST: "127.0.0.1",
    BCRYPT_COST: "4",
    AUTH_REQUESTS_PER_CLIENT: "0",
  });
  return {
    url: server.url,
    async stop() {
      await server.stop();
      executeStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
