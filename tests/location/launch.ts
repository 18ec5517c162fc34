import type { StandIns } from "@dev/standIns";
import { setUpServices } from "@tests/support/services";

import { startAnchorWatch, startRecorder } from "@/location/start";
import { createLocationState, locationState } from "@/location/state";
import type { Fix } from "@/platform/location";

/** Lets pending promise callbacks run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The location steps of a launch, from the state of a new process. */
export async function startLocationFeatures(): Promise<void> {
  Object.assign(locationState, createLocationState());
  await Promise.all([startAnchorWatch(), startRecorder()]);
}

/** Launches with location allowed. Fixes arrive only through `location.emitFixes`. */
export async function launchApp(options?: Parameters<typeof setUpServices>[0]): Promise<StandIns> {
  const phone = await setUpServices(options);
  await phone.location.requestAccess();
  phone.location.boat.hasSignal = false;
  await startLocationFeatures();
  return phone;
}

/** Ends the process of `phone` and launches again after `downtimeMs`. */
export function relaunchApp(phone: StandIns, downtimeMs = 1000): Promise<StandIns> {
  return launchApp({ storage: phone.storage, startMs: phone.clock.now() + downtimeMs });
}

export async function advanceClock(phone: StandIns, durationMs: number): Promise<void> {
  phone.clock.advance(durationMs);
  await flushPromises();
}

/** Delivers each fix in a callback of its own, `intervalMs` after the previous one. */
export async function deliverFixes(phone: StandIns, fixes: readonly Partial<Fix>[], intervalMs = 1000): Promise<void> {
  for (const fix of fixes) {
    await advanceClock(phone, intervalMs);
    await phone.location.emitFixes([fix]);
  }
}

const METERS_PER_DEGREE_OF_LATITUDE = 111_194.9;

/** The position `distanceM` north of 41.5, -71.3. */
export function offsetNorth(distanceM: number) {
  return { lat: 41.5 + distanceM / METERS_PER_DEGREE_OF_LATITUDE, lon: -71.3 };
}
