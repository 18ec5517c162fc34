import { ref, useSnapshot } from "valtio";

import { ACCESS_ADVICE, OPEN_SETTINGS_ACTION, requestLocationAccess } from "@/location/access";
import { isAccurate } from "@/location/fix";
import { locationState, useFreshFix } from "@/location/state";
import type { Fix } from "@/platform/location";
import { getServices } from "@/platform/services";
import { hasPremium, useHasPremium } from "@/premium/entitlement";
import { showError, showToast } from "@/ui/toast";

export type { Fix };

const SINGLE_FIX_TIMEOUT_MS = 20_000;

function selectVisibleFix(state: { latestFix: Fix | null; requestedFix: Fix | null }, isPremium: boolean): Fix | null {
  const { requestedFix } = state;
  const liveFix = isPremium ? state.latestFix : null;
  return liveFix && (!requestedFix || liveFix.timeMs >= requestedFix.timeMs) ? liveFix : requestedFix;
}

/** The position that the user may see: live with Premium, else the last single fix. */
export function usePosition(): Fix | null {
  return selectVisibleFix(useSnapshot(locationState), useHasPremium());
}

/** usePosition outside React. */
export function getPosition(): Fix | null {
  return selectVisibleFix(locationState, hasPremium());
}

/** The current fix while live position runs (Premium, with permission); null otherwise, also once it is stale. */
export function useLiveFix(): Fix | null {
  const fix = useFreshFix();
  return useHasPremium() ? fix : null;
}

function getCurrentFix(): Promise<Fix> {
  const { latestFix, isLatestFixFresh } = locationState;
  if (latestFix && isLatestFixFresh && isAccurate(latestFix)) return Promise.resolve(latestFix);
  const { clock, location } = getServices();
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`no fix within ${SINGLE_FIX_TIMEOUT_MS} ms`);
    const cancelTimer = clock.setTimer(() => reject(timeoutError), SINGLE_FIX_TIMEOUT_MS);
    location.getSingleFix().then(resolve, reject).finally(cancelTimer);
  });
}

/** Returns a fresh fix, asking for permission if needed. On refusal or failure it tells the user and returns null. */
export async function requestPosition(): Promise<Fix | null> {
  const access = await requestLocationAccess();
  if (access !== "granted") {
    showToast(ACCESS_ADVICE[access], OPEN_SETTINGS_ACTION);
    return null;
  }
  try {
    const fix = await getCurrentFix();
    locationState.requestedFix = ref(fix);
    return fix;
  } catch (error) {
    showError("No GPS position yet. Give your phone a clear view of the sky and try again.", error);
    return null;
  }
}
