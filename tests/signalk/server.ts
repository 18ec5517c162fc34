/**
 * Runs the real signalk-server for tests and benchmarks. Install it with `npm run install:signalk`.
 * A Jest file that uses it needs the node environment, where axios can make requests.
 */
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";

import { create, type AxiosInstance } from "axios";

import { pollAccess, requestAccess } from "@/devices/signalK/access";
import { getClientConfig } from "@/devices/signalK/client";

/** Jest and the benchmarks both run in the repository's root. */
const MODULES_DIRECTORY = resolve("tests", "signalk", "node_modules");
const SERVER_PROGRAM = join(MODULES_DIRECTORY, "signalk-server", "bin", "signalk-server");
/** Each of these would open a socket of its own or contact an outside host. */
const DISABLED_INTERFACES = ["appstore", "tcp", "nmea-tcp", "mfd_webapp", "wasm"];

export const SIGNALK_REQUIREMENT = "signalk-server (npm run install:signalk)";

export type SignalKServer = {
  baseUrl: string;
  /** Holds one directory per collection, with one file per resource. */
  resourcesDirectory: string;
  createClient(token?: string | null): AxiosInstance;
  /** Answers the pending access request of `clientId`, as the owner does in the admin page. */
  answerAccessRequest(clientId: string, answer: "approved" | "denied", permissions?: string): Promise<void>;
  /** Requests and approves access, and returns a client that holds the token. */
  createPairedClient(permissions?: string): Promise<AxiosInstance>;
  stop(): Promise<void>;
};

export function isSignalKInstalled(): boolean {
  return existsSync(SERVER_PROGRAM);
}

export async function startSignalKServer({ isSecured = true, hasTracks = true } = {}): Promise<SignalKServer> {
  const adminPassword = randomUUID();
  const directory = createConfigDirectory(hasTracks, adminPassword);
  // The server binds every interface unless it is handed a socket, as systemd does. This one is on loopback.
  const socket = createServer().listen(0, "127.0.0.1");
  await once(socket, "listening");
  const baseUrl = `http://127.0.0.1:${(socket.address() as AddressInfo).port}`;
  // Node has no public accessor for the descriptor.
  const socketDescriptor = (socket as unknown as { _handle: { fd: number } })._handle.fd;
  const child = spawn(process.execPath, [SERVER_PROGRAM], {
    stdio: ["ignore", "pipe", "pipe", socketDescriptor],
    env: {
      NODE_ENV: "production",
      LISTEN_FDS: "1",
      SIGNALK_NODE_CONFIG_DIR: directory,
      SIGNALK_DISABLE_SERVER_UPDATES: "1",
      ...(isSecured && { SECURITYSTRATEGY: "./tokensecurity" }),
    },
  });
  socket.close();
  const exited = once(child, "exit");
  await new Promise<void>((resolveStart, reject) => {
    let output = "";
    const readOutput = (chunk: Buffer) => {
      output = (output + chunk.toString()).slice(-10_000);
      if (output.includes("signalk-server running at")) resolveStart();
    };
    child.stdout?.on("data", readOutput);
    child.stderr?.on("data", readOutput);
    void exited.then(() => reject(new Error(`signalk-server exited during start-up:\n${output}`)));
  });

  const createClient = (token: string | null = null) => create({ ...getClientConfig(baseUrl, token), proxy: false });
  async function answerAccessRequest(clientId: string, answer: string, permissions = "readwrite"): Promise<void> {
    const login = await createClient().post("/signalk/v1/auth/login", { username: "admin", password: adminPassword });
    const path = `/skServer/security/access/requests/${clientId}/${answer}`;
    await createClient(login.data.token).put(path, { permissions, expiration: "1y" });
  }
  return {
    baseUrl,
    resourcesDirectory: join(directory, "plugin-config-data", "resources-provider", "resources"),
    createClient,
    answerAccessRequest,
    async createPairedClient(permissions) {
      const clientId = randomUUID();
      let access = await requestAccess(createClient(), clientId);
      if (access.status === "pending") {
        await answerAccessRequest(clientId, "approved", permissions);
        access = await pollAccess(createClient(), access.href);
      }
      if (access.status !== "granted") throw new Error(`pairing failed: ${JSON.stringify(access)}`);
      return createClient(access.token);
    },
    async stop() {
      child.kill("SIGKILL");
      await exited;
      rmSync(directory, { recursive: true });
    },
  };
}

function createConfigDirectory(hasTracks: boolean, adminPassword: string): string {
  const directory = mkdtempSync(join(tmpdir(), "leadline-signalk-"));
  const writeJson = (path: string, value: unknown) => {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), JSON.stringify(value));
  };
  const interfaces = Object.fromEntries(DISABLED_INTERFACES.map((name) => [name, false]));
  writeJson("settings.json", { mdns: false, interfaces, pipedProviders: [] });
  const bcrypt: { hashSync(password: string, cost: number): string } = createRequire(SERVER_PROGRAM)("bcryptjs");
  writeJson("security.json", {
    secretKey: randomUUID(),
    allowDeviceAccessRequests: true,
    users: [{ username: "admin", type: "admin", password: bcrypt.hashSync(adminPassword, 4) }],
  });
  writeJson("plugin-config-data/resources-provider.json", {
    enabled: true,
    configuration: { standard: { waypoints: true, routes: true }, custom: hasTracks ? [{ name: "tracks" }] : [] },
  });
  // npm hoists the provider out of the server's own directory, and the server also looks for plugins here.
  const providerPath = join("@signalk", "resources-provider");
  mkdirSync(join(directory, "node_modules", "@signalk"), { recursive: true });
  symlinkSync(join(MODULES_DIRECTORY, providerPath), join(directory, "node_modules", providerPath));
  return directory;
}
