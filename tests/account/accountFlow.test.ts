/** @jest-environment node */
import { randomUUID } from "node:crypto";

import { router } from "expo-router";
import { AppState, type AppStateStatus } from "react-native";
import { subscribe } from "valtio";

import type { StandIns } from "@dev/standIns";
import { createMemoryStorage } from "@dev/standIns/storage";
import { setUpServices } from "@tests/support/services";
import { type MemoryServer, SERVER_START_TIMEOUT_MS, startMemoryServer } from "@tests/sync/servers";
import { createCloudAccount, createGeometry, createWaypointFields, SimulatedPhone } from "@tests/sync/simulatedPhone";
import { revokePendingTokens } from "@/account/revocation";
import { sessionState } from "@/account/session";
import { signInWithPassword } from "@/account/signIn";
import { deleteAccount, signOut } from "@/account/signOut";
import { startAccount } from "@/account/start";
import { apiClient } from "@/api/client";
import { startNetworkMonitor } from "@/api/networkState";
import { hasPremium, refreshEntitlement, startTrial } from "@/premium/entitlement";
import { trackStore, waypointStore } from "@/records/stores";
import { loadSettings, settingsState, updateSettings } from "@/settings/state";
import { EDIT_DELAY_MS, syncNow } from "@/sync/scheduler";
import { startSync } from "@/sync/start";
import { syncStatus } from "@/sync/state";
import { trackGeometryStore } from "@/tracks/geometryStore";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

const PASSWORD = "long enough";

/** Node 20 has no WebSocket, and the stand-in has no live channel. */
class SilentWebSocket {
  close() {}
}
Object.assign(globalThis, { WebSocket: SilentWebSocket });

let server: MemoryServer;
let services: StandIns;
let storedValues: Map<string, string>;
let email: string;

async function launchApp(): Promise<void> {
  services = await setUpServices({
    storage: createMemoryStorage(storedValues),
    apiUrl: server.url,
    startMs: Date.now(),
  });
  Object.assign(apiClient.defaults, { baseURL: server.url, proxy: false });
  startNetworkMonitor();
  await loadSettings();
  await startAccount();
  await startSync();
}

function waitForRunToEnd(): Promise<void> {
  return new Promise((resolve) => {
    const checkStatus = () => {
      if (syncStatus.isSyncing) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = subscribe(syncStatus, checkStatus);
    checkStatus();
  });
}

async function advanceAndSync(durationMs: number): Promise<void> {
  services.clock.advance(durationMs);
  await waitForRunToEnd();
}

async function getCloudNames(address = email): Promise<unknown[]> {
  const { items } = await (await createCloudAccount(server.url, address)).client.pull("");
  return items.map(({ content }) => content?.name);
}

const createWaypoint = (name = "Weed edge") => waypointStore.create(createWaypointFields(name));
const getSyncStates = () => waypointStore.getAll().map(({ syncState }) => syncState);

beforeAll(async () => void (server = await startMemoryServer()), SERVER_START_TIMEOUT_MS);
afterAll(() => server.stop());
beforeEach(async () => {
  jest.clearAllMocks();
  await server.setFault("none");
  storedValues = new Map();
  email = `${randomUUID()}@example.com`;
  await launchApp();
  await signInWithPassword(email, PASSWORD);
  await syncNow();
});

describe("sync schedule", () => {
  test("pushes an edit shortly after it is made", async () => {
    await createWaypoint();

    await advanceAndSync(EDIT_DELAY_MS);

    expect(getSyncStates()).toEqual(["synced"]);
    expect(await getCloudNames()).toEqual(["Weed edge"]);
  });

  test("keeps an offline edit queued across a restart, and pushes it on reconnect", async () => {
    await server.setFault("unreachable");
    await createWaypoint();
    await launchApp();
    await waitForRunToEnd();
    services.network.state.isOnline = false;
    await server.setFault("none");
    expect(getSyncStates()).toEqual(["local"]);

    services.network.state.isOnline = true;
    await waitForRunToEnd();

    expect(getSyncStates()).toEqual(["synced"]);
  });

  test.each([
    ["unreachable", "unreachable"],
    ["refusing", "refused"],
    ["lostReply", "unreachable"],
  ] as const)("keeps the edit while the server is %s, and retries", async (mode, expectedFailure) => {
    await server.setFault(mode);
    await createWaypoint();
    await advanceAndSync(EDIT_DELAY_MS);
    expect([syncStatus.failure, ...getSyncStates()]).toEqual([expectedFailure, "local"]);

    await server.setFault("none");
    await advanceAndSync(2000);

    expect([syncStatus.failure, ...getSyncStates()]).toEqual([null, "synced"]);
    expect(await getCloudNames()).toEqual(["Weed edge"]);
  });

  test("gives up on a slow server after 10 s", async () => {
    await server.setFault("slow");
    const requestStarted = new Promise<void>((resolve) => {
      const interceptorId = apiClient.interceptors.request.use((request) => {
        apiClient.interceptors.request.eject(interceptorId);
        resolve();
        return request;
      });
    });
    await createWaypoint();
    services.clock.advance(EDIT_DELAY_MS);
    await requestStarted;

    await advanceAndSync(10_000);

    expect([syncStatus.failure, ...getSyncStates()]).toEqual(["unreachable", "local"]);
  });

  test("waits longer after each failure", async () => {
    await server.setFault("refusing");
    for (let failureCount = 0; failureCount < 5; failureCount++) await syncNow();

    services.clock.advance(15_000);
    expect(syncStatus.isSyncing).toBe(false);
    services.clock.advance(17_000);
    expect(syncStatus.isSyncing).toBe(true);
  });

  test("pulls when the app returns to the foreground", async () => {
    const otherPhone = new SimulatedPhone(await createCloudAccount(server.url, email));
    await otherPhone.waypointStore.create(createWaypointFields("From the other phone"));
    await otherPhone.sync();

    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("active" satisfies AppStateStatus);
    await waitForRunToEnd();

    expect(waypointStore.getAll()).toMatchObject([{ name: "From the other phone" }]);
  });

  test("brings the settings back to a phone that signs in again", async () => {
    updateSettings({ safetyM: 4 });
    await syncNow();
    await signOut();
    updateSettings({ safetyM: 1 });

    await signInWithPassword(email, PASSWORD);
    await syncNow();

    expect(settingsState.safetyM).toBe(4);
  });
});

describe("session", () => {
  test("keeps the token in the secure store only, and restores it", async () => {
    const { token } = sessionState;

    await launchApp();

    const keysWithToken = [...storedValues].filter(([, value]) => value.includes(`${token}`)).map(([key]) => key);
    expect(keysWithToken).toEqual(["dev:secure:session-token"]);
    expect(sessionState.token).toBe(token);
  });

  test("ignores a token that an earlier install left in the secure store", async () => {
    storedValues = new Map([...storedValues].filter(([key]) => key.startsWith("dev:secure:")));

    await launchApp();

    expect(sessionState).toEqual({ account: null, token: null });
  });

  test("a 401 opens sign-in once, and keeps the queue and Premium", async () => {
    await startTrial();
    await createWaypoint();
    await server.setFault("unauthorized");

    await Promise.all([syncNow(), refreshEntitlement()]);

    expect(jest.mocked(router.navigate).mock.calls).toEqual([["/welcome"]]);
    expect([sessionState.token, hasPremium(), ...getSyncStates()]).toEqual([null, true, "local"]);
    await server.setFault("none");
    await signInWithPassword(email, PASSWORD);
    await waitForRunToEnd();
    expect(await getCloudNames()).toEqual(["Weed edge"]);
  });

  test("a wrong password does not end the session", async () => {
    await expect(signInWithPassword(email, "another one")).rejects.toMatchObject({ status: 401 });

    expect(sessionState.token).not.toBeNull();
  });

  test("refuses another address while the phone holds this account's records", async () => {
    await expect(signInWithPassword("other@example.com", PASSWORD)).rejects.toThrow("must sign out");
  });

  test("records made while signed out join the account", async () => {
    await signOut();
    await createWaypoint();

    await signInWithPassword(email, PASSWORD);
    await waitForRunToEnd();

    expect(await getCloudNames()).toEqual(["Weed edge"]);
  });

  test("sign-out leaves no record, track point or entitlement in storage", async () => {
    await startTrial();
    await createWaypoint("Secret spot");
    const track = await trackStore.create({ name: "Secret track", distanceM: 1, state: "saved" });
    await trackGeometryStore.write(track.id, createGeometry(2));
    await syncNow();
    const userId = `${sessionState.account?.id}`;

    await signOut();

    expect(JSON.stringify([...storedValues])).not.toMatch(new RegExp(`Secret|${track.id}|${userId}|${email}`));
    expect(hasPremium()).toBe(false);
  });

  test("sign-out without a connection revokes the token later", async () => {
    const headers = { Authorization: `Bearer ${sessionState.token}` };
    await server.setFault("unreachable");
    await signOut();
    await server.setFault("none");

    await revokePendingTokens();

    await expect(apiClient.get("/account", { headers })).rejects.toMatchObject({ status: 401 });
  });

  test("deleting the account removes its records from the phone only once the server confirms", async () => {
    await createWaypoint();
    await server.setFault("refusing");
    await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });
    expect(waypointStore.getAll()).toHaveLength(1);

    await server.setFault("none");
    await deleteAccount();

    expect([sessionState.account, ...waypointStore.getAll()]).toEqual([null]);
  });
});
