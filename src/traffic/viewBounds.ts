import { type Bounds, containsPosition, wrapLongitude } from "@/geo/position";

/** The margin on each side, as a share of the view, lets the chart pan and follow without a new request. */
const MARGIN_SHARE = 0.5;
const MAX_WIDTH_RATIO = 4;

function getWidthDeg([west, , east]: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

function addMargin(view: Bounds): Bounds {
  const [west, south, east, north] = view;
  const [lonMargin, latMargin] = [getWidthDeg(view) * MARGIN_SHARE, (north - south) * MARGIN_SHARE];
  const [paddedSouth, paddedNorth] = [Math.max(-90, south - latMargin), Math.min(90, north + latMargin)];
  if (getWidthDeg(view) + 2 * lonMargin >= 360) return [-180, paddedSouth, 180, paddedNorth];
  return [wrapLongitude(west - lonMargin), paddedSouth, wrapLongitude(east + lonMargin), paddedNorth];
}

/** Returns the box to request for `view`: `requested` itself while it covers the view and is not far larger. */
export function chooseRequestBounds(requested: Bounds | null, view: Bounds): Bounds {
  const [west, south, east, north] = view;
  const isSuitable =
    requested &&
    containsPosition(requested, { lat: south, lon: west }) &&
    containsPosition(requested, { lat: north, lon: east }) &&
    getWidthDeg(requested) <= MAX_WIDTH_RATIO * getWidthDeg(view);
  return isSuitable ? requested : addMargin(view);
}
