/** @jest-environment node */
import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { join } from "node:path";

import { isSignalKInstalled, SIGNALK_REQUIREMENT, startSignalKServer, type SignalKServer } from "@tests/signalk/server";
import { describeIfAvailable } from "@tests/support/requirements";
import { pollAccess, requestAccess } from "@/devices/signalK/access";
import { getVesselId } from "@/devices/signalK/client";

import { TestPhone } from "./support";

describeIfAvailable(isSignalKInstalled(), SIGNALK_REQUIREMENT, () => {
  let securedServer: SignalKServer;
  let openServer: SignalKServer;
  beforeAll(async () => {
    [securedServer, openServer] = await Promise.all([
      startSignalKServer(),
      startSignalKServer({ isSecured: false, hasTracks: false }),
    ]);
  }, 180_000);
  afterAll(() => Promise.all([securedServer.stop(), openServer.stop()]));

  test.each([
    ["approved", { status: "granted", token: expect.any(String) }],
    ["denied", { status: "failed", failure: "denied" }],
  ] as const)("an access request is pending until it is %s", async (answer, expected) => {
    const http = securedServer.createClient();
    const clientId = randomUUID();
    const { href } = (await requestAccess(http, clientId)) as { href: string };
    expect(await pollAccess(http, href)).toEqual({ status: "pending", href });
    await securedServer.answerAccessRequest(clientId, answer);
    expect(await pollAccess(http, href)).toEqual(expected);
  });

  test("a request that the server has forgotten has expired", async () => {
    const access = await pollAccess(securedServer.createClient(), `/signalk/v1/requests/${randomUUID()}`);
    expect(access).toEqual({ status: "failed", failure: "expired" });
  });

  test("a server without security needs no token", async () => {
    expect(await requestAccess(openServer.createClient(), randomUUID())).toEqual({ status: "granted", token: null });
  });

  test("two servers have different vessel identifiers", async () => {
    const vesselId = await getVesselId(await securedServer.createPairedClient());
    expect(vesselId).toMatch(/^vessels\.urn:/);
    expect(await getVesselId(openServer.createClient())).not.toBe(vesselId);
  });

  test("a read-only token interrupts the exchange as unauthorized", async () => {
    const phone = new TestPhone(await securedServer.createPairedClient("readonly"));
    await phone.addWaypoint("Spot");
    expect(await phone.exchange()).toMatchObject({ interruption: "unauthorized", items: [{ outcome: "failed" }] });
  });

  test("a server without a tracks collection is reported", async () => {
    const { skippedKinds } = await new TestPhone(openServer.createClient()).exchange();
    expect(skippedKinds).toEqual([{ kind: "track", reason: "unsupported" }]);
  });

  test("a collection whose directory cannot be read deletes nothing", async () => {
    const phone = new TestPhone(openServer.createClient());
    await phone.addWaypoint("Spot");
    await phone.exchange();
    rmSync(join(openServer.resourcesDirectory, "waypoints"), { recursive: true });
    await phone.exchange();
    expect(phone.getWaypointNames()).toEqual(["Spot"]);
  });
});
