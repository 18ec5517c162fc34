import type { Viewport } from "@/chart/messages";
import { type Bounds, getLonSpanDeg, wrapLongitude } from "@/geo/position";

/** The shares of the window that a sheet or a margin covers, each from 0 to 1. */
export type CoveredShares = { top: number; right: number; bottom: number; left: number };

const MAX_NORTH_UP_BEARING_DEG = 10;

/** Returns the part of `viewport` that is not covered. A rotated chart gives its whole bounds. */
export function getVisibleBounds(
  { bounds, bearingDeg }: Pick<Viewport, "bounds" | "bearingDeg">,
  covered: CoveredShares,
): Bounds {
  if (Math.abs(wrapLongitude(bearingDeg)) > MAX_NORTH_UP_BEARING_DEG) return bounds;
  const [west, south, east, north] = bounds;
  const widthDeg = getLonSpanDeg(bounds);
  const heightDeg = north - south;
  const visibleNorth = north - heightDeg * covered.top;
  return [
    wrapLongitude(west + widthDeg * covered.left),
    Math.min(south + heightDeg * covered.bottom, visibleNorth),
    wrapLongitude(east - widthDeg * covered.right),
    visibleNorth,
  ];
}
