/** Runs the one location task while any feature needs it. */
import { useEffect } from "react";

import { locationState } from "@/location/state";
import { getServices } from "@/platform/services";
import { createSerialQueue } from "@/utils/serialQueue";

export type LocationNeed = "recording" | "anchorWatch" | "anchorSetup" | "livePosition";

const needs = new Set<LocationNeed>();
const enqueue = createSerialQueue();
let isRunning = false;

function isNeeded(): boolean {
  return needs.has("recording") || needs.has("anchorWatch") || (locationState.isForeground && needs.size > 0);
}

async function applyNeeds(): Promise<void> {
  const { location } = getServices();
  const shouldRun = isNeeded();
  try {
    await (shouldRun ? location.startUpdates() : location.stopUpdates());
    isRunning = shouldRun;
    locationState.hasStartFailed = false;
  } catch (error) {
    console.warn("location updates could not be started or stopped", error);
    isRunning = false;
    locationState.hasStartFailed = shouldRun;
  }
}

/** Restarts or stops the task, whatever `isRunning` says, and reads the permission again. Never rejects. */
export function refreshLocationUpdates(): Promise<void> {
  return enqueue(async () => {
    await applyNeeds();
    locationState.access = await getServices().location.getAccess();
  }).catch((error) => console.warn("location access could not be read", error));
}

/** Sets all needs at once, at launch. Setting them one by one would stop a task that the system has restored. */
export function restoreLocationNeeds(restoredNeeds: readonly LocationNeed[]): Promise<void> {
  needs.clear();
  for (const need of restoredNeeds) needs.add(need);
  return refreshLocationUpdates();
}

/** Never rejects: a failure sets `locationState.hasStartFailed`. */
export function setLocationNeed(need: LocationNeed, isSet: boolean): Promise<void> {
  if (isSet) needs.add(need);
  else needs.delete(need);
  return enqueue(async () => {
    if (isRunning !== isNeeded()) await applyNeeds();
  });
}

export function setIsForeground(isForeground: boolean): Promise<void> {
  locationState.isForeground = isForeground;
  return isForeground || !isNeeded() ? refreshLocationUpdates() : Promise.resolve();
}

export function useLocationNeed(need: LocationNeed, isSet: boolean): void {
  useEffect(() => {
    if (!isSet) return;
    void setLocationNeed(need, true);
    return () => void setLocationNeed(need, false);
  }, [need, isSet]);
}
