import { useEffect, useRef } from "react";
import { useSnapshot } from "valtio";

import { subscribeToRenderer } from "@/chart/bridge";
import { moveCamera, showPosition } from "@/chart/camera";
import { getCourseDeg } from "@/location/fix";
import { locationState, setFollowMode } from "@/location/state";
import type { Fix } from "@/platform/location";
import { getServices } from "@/platform/services";
import { useHasPremium } from "@/premium/entitlement";
import { useIsSheetOpen } from "@/ui/sheets";

/** Just under the interval of fixes, so that the chart glides. */
const FOLLOW_DURATION_MS = 900;

function setScreenAwake(isEnabled: boolean): void {
  getServices()
    .keepAwake.setEnabled(isEnabled)
    .catch((error) => console.warn(`keep-awake could not be set to ${isEnabled}`, error));
}

/** Keeps `fix` centred and the screen on while following. A pan ends following; an open sheet suspends it. */
export function useFollowing(fix: Fix | null): void {
  const { followMode } = useSnapshot(locationState);
  const isPremium = useHasPremium();
  const isSheetOpen = useIsSheetOpen();
  const isFollowing = followMode !== "off";
  const hasZoomedIn = useRef(false);

  useEffect(() => {
    if (!isPremium) setFollowMode("off");
  }, [isPremium]);

  useEffect(() => {
    if (!isFollowing) return;
    hasZoomedIn.current = false;
    setScreenAwake(true);
    const unsubscribe = subscribeToRenderer((message) => {
      if (message.type === "viewportChanged" && message.isUserPan) setFollowMode("off");
    });
    return () => {
      unsubscribe();
      setScreenAwake(false);
    };
  }, [isFollowing]);

  useEffect(() => {
    if (followMode === "off" || isSheetOpen || !fix) return;
    const bearingDeg = followMode === "courseUp" ? (getCourseDeg(fix) ?? undefined) : 0;
    if (hasZoomedIn.current) moveCamera({ center: { lat: fix.lat, lon: fix.lon }, bearingDeg }, FOLLOW_DURATION_MS);
    else showPosition(fix);
    hasZoomedIn.current = true;
  }, [followMode, isSheetOpen, fix]);
}
