import { proxy, useSnapshot } from "valtio";

import type { TrailPoint } from "@/anchor/trail";
import type { AnchorWatch } from "@/anchor/watch";
import type { Position } from "@/geo/position";
import { METERS_PER_DEPTH_UNIT } from "@/geo/units";
import type { NotificationAccess } from "@/platform/notifications";
import { useSettings } from "@/settings/state";

/** `watch`, `trail` and `draft` are immutable values, held with valtio's `ref`. */
type AnchorState = {
  watch: AnchorWatch | null;
  trail: readonly TrailPoint[];
  /** An anchor position that is being chosen. The watch does not use it until it is confirmed. */
  draft: Position | null;
  isTesting: boolean;
  notificationAccess: NotificationAccess;
  /** True while the watch is in memory only, and would not survive a restart. */
  hasStorageError: boolean;
};

export function createAnchorState(): AnchorState {
  return {
    watch: null,
    trail: [],
    draft: null,
    isTesting: false,
    notificationAccess: "undetermined",
    hasStorageError: false,
  };
}

export const anchorState = proxy(createAnchorState());

/** Stored, so that the next watch starts with the same radius. */
export const anchorSettings = proxy<{ radiusM: number | null }>({ radiusM: null });

const DEFAULT_RADII_M = { m: 30, ft: 100 * METERS_PER_DEPTH_UNIT.ft };

export function usePreferredRadiusM(): number {
  const { depthUnit } = useSettings();
  return useSnapshot(anchorSettings).radiusM ?? DEFAULT_RADII_M[depthUnit];
}

export function useAnchorState() {
  return useSnapshot(anchorState);
}
