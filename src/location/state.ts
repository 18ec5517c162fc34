import { proxy, ref, useSnapshot } from "valtio";

import type { Fix, LocationAccess } from "@/platform/location";
import { getServices } from "@/platform/services";

const FRESH_FIX_DURATION_MS = 15_000;

export type FollowMode = "off" | "northUp" | "courseUp";

type LocationState = {
  access: LocationAccess;
  isForeground: boolean;
  /** True when the system refused to start the location task. */
  hasStartFailed: boolean;
  /** The latest fix of the location task, on every tier and at any accuracy. */
  latestFix: Fix | null;
  isLatestFixFresh: boolean;
  /** The latest result of requestPosition. */
  requestedFix: Fix | null;
  followMode: FollowMode;
};

export function createLocationState(): LocationState {
  return {
    access: "undetermined",
    isForeground: true,
    hasStartFailed: false,
    latestFix: null,
    isLatestFixFresh: false,
    requestedFix: null,
    followMode: "off",
  };
}

export const locationState = proxy(createLocationState());

let cancelStaleTimer: (() => void) | undefined;

export function setLatestFix(fix: Fix): void {
  locationState.latestFix = ref(fix);
  locationState.isLatestFixFresh = true;
  cancelStaleTimer?.();
  cancelStaleTimer = getServices().clock.setTimer(
    () => (locationState.isLatestFixFresh = false),
    FRESH_FIX_DURATION_MS,
  );
}

export function setFollowMode(followMode: FollowMode): void {
  locationState.followMode = followMode;
}

/** The current fix on every tier, for the recorder and the anchor watch. Other features use location/position. */
export function useFreshFix(): Fix | null {
  const { latestFix, isLatestFixFresh } = useSnapshot(locationState);
  return isLatestFixFresh ? latestFix : null;
}
