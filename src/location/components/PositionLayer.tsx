import { useMemo } from "react";
import { useSnapshot } from "valtio";

import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { createPositionShapes } from "@/location/boatShapes";
import { useLiveFix, usePosition } from "@/location/position";
import { locationState } from "@/location/state";
import { useLocationNeed } from "@/location/updates";
import { useFollowing } from "@/location/useFollowing";
import { useHasPremium } from "@/premium/entitlement";

/** Draws the boat and moves the camera while following. */
export function PositionLayer() {
  const { access } = useSnapshot(locationState);
  const position = usePosition();
  const liveFix = useLiveFix();
  const isLive = liveFix !== null;
  useLocationNeed("livePosition", useHasPremium() && access === "granted");
  useFollowing(liveFix);

  const shapes = useMemo(() => (position ? createPositionShapes(position, isLive) : []), [position, isLive]);
  useChartOverlay("position", shapes, { zIndex: Z_INDEX.boat });
  return null;
}
