import type { StandIns } from "@dev/standIns";
import {
  advanceClock,
  deliverFixes,
  flushPromises,
  launchApp,
  offsetNorth,
  relaunchApp,
  startLocationFeatures,
} from "@tests/location/launch";
import { setUpServices } from "@tests/support/services";

import { startWatch } from "@/anchor/actions";
import { getPosition, requestPosition } from "@/location/position";
import { locationState } from "@/location/state";
import { refreshLocationUpdates, setIsForeground, setLocationNeed } from "@/location/updates";
import { entitlementState } from "@/premium/entitlement";
import { startRecording } from "@/tracks/recorder";
import { toastState } from "@/ui/toast";

let phone: StandIns;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  entitlementState.entitlement = null;
  phone = await launchApp();
});

describe("the visible position", () => {
  beforeEach(async () => {
    Object.assign(phone.location.boat, { position: offsetNorth(0), hasSignal: true });
    await requestPosition();
    await startRecording();
    await deliverFixes(phone, [offsetNorth(100)]);
  });

  test("stays at the requested fix without Premium, also while recording", () => {
    expect(getPosition()).toMatchObject(offsetNorth(0));
  });

  test("is live during a trial", () => {
    entitlementState.entitlement = {
      userId: "u",
      tier: "trial",
      status: "active",
      trialEndsAt: "2027-06-19T12:00:00Z",
      willRenew: false,
    };

    expect(getPosition()).toMatchObject(offsetNorth(100));
  });
});

describe("requestPosition", () => {
  test.each([
    ["denied", "allow Leadline"],
    ["approximate", "Precise Location"],
    ["servicesOff", "switched off"],
  ] as const)("explains the state %s and links to Settings", async (access, expectedText) => {
    phone.location.permission.access = access;

    expect(await requestPosition()).toBeNull();

    expect(toastState.toast?.message).toContain(expectedText);
    toastState.toast?.action?.onPress();
    expect(phone.system.log.openedUrls).toEqual(["app-settings:"]);
  });

  test("gives up after 20 s without a fix", async () => {
    jest.spyOn(phone.location, "getSingleFix").mockReturnValue(new Promise(() => {}));
    const result = requestPosition();
    await flushPromises();

    await advanceClock(phone, 20_000);

    expect(await result).toBeNull();
    expect(toastState.toast?.message).toContain("No GPS position");
  });
});

describe("the location task", () => {
  test("does not run while nothing needs it", () => {
    expect(phone.location.task.isRunning).toBe(false);
  });

  test("runs for the live position only while the app is in front", async () => {
    await setLocationNeed("livePosition", true);
    await setIsForeground(false);
    expect(phone.location.task.isRunning).toBe(false);

    await setIsForeground(true);
    expect(phone.location.task.isRunning).toBe(true);
  });

  test("keeps running in the background for a recording", async () => {
    await setLocationNeed("livePosition", true);
    await startRecording();
    await setIsForeground(false);
    await setLocationNeed("livePosition", false);

    expect(phone.location.task.isRunning).toBe(true);
  });

  test("is never stopped during a launch that restores a watch", async () => {
    await startWatch({ ...offsetNorth(0), radiusM: 30 });
    const relaunched = await setUpServices({ storage: phone.storage });
    const stopUpdates = jest.spyOn(relaunched.location, "stopUpdates");

    await startLocationFeatures();

    expect(stopUpdates).not.toHaveBeenCalled();
    expect(relaunched.location.task.isRunning).toBe(true);
  });

  test("reports a revoked permission, and recovers when it returns", async () => {
    await startRecording();
    phone.location.permission.access = "denied";
    await flushPromises();
    phone = await relaunchApp(phone);
    expect(locationState).toMatchObject({ access: "denied", hasStartFailed: true });

    phone.location.permission.access = "granted";
    await refreshLocationUpdates();

    expect(phone.location.task.isRunning).toBe(true);
    expect(locationState).toMatchObject({ access: "granted", hasStartFailed: false });
  });
});

test("a fix is stale after 15 s", async () => {
  await startRecording();
  await deliverFixes(phone, [offsetNorth(0)]);

  await advanceClock(phone, 15_000);

  expect(locationState.isLatestFixFresh).toBe(false);
});
