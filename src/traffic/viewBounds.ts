import { type Bounds, containsPosition, getLonSpanDeg, unwrapEast, wrapBounds } from "@/geo/position";

/** The margin on each side, as a share of the view, lets the chart pan and follow without a new request. */
const MARGIN_SHARE = 0.5;
const MAX_WIDTH_RATIO = 4;

function addMargin(view: Bounds): Bounds {
  const [west, south, , north] = view;
  const [lonMargin, latMargin] = [getLonSpanDeg(view) * MARGIN_SHARE, (north - south) * MARGIN_SHARE];
  const [paddedSouth, paddedNorth] = [Math.max(-90, south - latMargin), Math.min(90, north + latMargin)];
  return wrapBounds(west - lonMargin, paddedSouth, unwrapEast(view) + lonMargin, paddedNorth);
}

/** Returns the box to request for `view`: `requested` itself while it covers the view and is not far larger. */
export function chooseRequestBounds(requested: Bounds | null, view: Bounds): Bounds {
  const [west, south, east, north] = view;
  const isSuitable =
    requested &&
    containsPosition(requested, { lat: south, lon: west }) &&
    containsPosition(requested, { lat: north, lon: east }) &&
    getLonSpanDeg(requested) <= MAX_WIDTH_RATIO * getLonSpanDeg(view);
  return isSuitable ? requested : addMargin(view);
}
