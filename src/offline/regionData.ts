import type { Schemas } from "@/api/client";
import type { Position } from "@/geo/position";

/** True when a usable downloaded region contains `position`. */
export function useIsInsideRegion(_position: Position | null): boolean {
  return false;
}

/** The places (Schemas["Place"]) of all usable regions, for Search. The array keeps its identity until they change. */
export function useRegionPlaces(): readonly Schemas["Place"][] {
  return NONE;
}

/** The fishing structure (Schemas["Structure"]) of all usable regions, for Discover. */
export function useRegionStructures(): readonly never[] {
  return NONE;
}

const NONE: readonly never[] = [];
