import { proxy } from "valtio";

import { createSimulatedBoat, locateBoat, moveBoat } from "@dev/standIns/boat";
import type { StandInContext } from "@dev/standIns/context";
import { keepAcrossRestarts } from "@dev/standIns/storedState";

import { handleFixes } from "@/location/handleFixes";
import type { Fix, LocationAccess, LocationService } from "@/platform/location";

const FIX_INTERVAL_MS = 1000;

/** A phone on a simulated boat. It calls handleFixes as the native location task does. */
export function createLocationStandIn({ clock, storage }: StandInContext) {
  const boat = proxy(createSimulatedBoat());
  /** `reply` is what the user answers to the prompt, which appears only while `access` is undetermined. */
  const permission = proxy<{ access: LocationAccess; reply: LocationAccess }>({
    access: "undetermined",
    reply: "granted",
  });
  const task = proxy({ isRunning: false });
  const loaded = Promise.all([
    keepAcrossRestarts(storage, "dev:boat", boat),
    keepAcrossRestarts(storage, "dev:location-permission", permission),
  ]);
  let cancelTimer: (() => void) | undefined;
  let latestTimeMs = 0;

  function createFix(overrides: Partial<Fix> = {}): Fix {
    const { speedKn, courseDeg, accuracyM } = boat;
    latestTimeMs = Math.max(clock.now(), latestTimeMs + 1);
    return { ...locateBoat(boat), timeMs: latestTimeMs, speedKn, courseDeg, accuracyM, ...overrides };
  }

  /** Delivers one callback while the task runs. The boat supplies the fields that a fix omits, and moves to the last one. */
  async function emitFixes(fixes: readonly Partial<Fix>[]): Promise<void> {
    const completeFixes = fixes.map(createFix);
    const lastFix = completeFixes.at(-1);
    if (lastFix) boat.position = { lat: lastFix.lat, lon: lastFix.lon };
    if (task.isRunning && permission.access === "granted") await handleFixes(completeFixes);
  }

  /** The next fix is scheduled after this one is handled, so a jump of the clock yields one fix, not thousands. */
  function scheduleFix(): void {
    cancelTimer?.();
    if (!task.isRunning) return;
    cancelTimer = clock.setTimer(() => {
      moveBoat(boat, FIX_INTERVAL_MS / 1000);
      void (boat.hasSignal ? emitFixes([{}]) : Promise.resolve()).then(scheduleFix);
    }, FIX_INTERVAL_MS);
  }

  async function getAccess(): Promise<LocationAccess> {
    await loaded;
    return permission.access;
  }

  async function requireAccess(): Promise<void> {
    const access = await getAccess();
    if (access !== "granted" && access !== "approximate") throw new Error(`location access is ${access}`);
  }

  const service: LocationService = {
    getAccess,
    async requestAccess() {
      if ((await getAccess()) === "undetermined") permission.access = permission.reply;
      return permission.access;
    },
    requestRelaunchAccess: async () => {},
    async getSingleFix() {
      await requireAccess();
      if (!boat.hasSignal) throw new Error("current location is unavailable");
      return createFix();
    },
    async startUpdates() {
      await requireAccess();
      task.isRunning = true;
      scheduleFix();
    },
    async stopUpdates() {
      task.isRunning = false;
      scheduleFix();
    },
  };
  return { ...service, boat, permission, task, emitFixes };
}
