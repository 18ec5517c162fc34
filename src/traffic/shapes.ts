import type { OverlayShape } from "@/chart/messages";
import { getCourseLine } from "@/location/boatShapes";
import { getCourseDeg } from "@/location/fix";
import { getBeaconName, type Vessel } from "@/traffic/vessel";

/** Neither red nor green, which are the colours of lateral buoys. */
const VESSEL_COLOR = "#5B46B8";
const STALE_OPACITY = 0.45;

type Style = { isStale: boolean; isClose: boolean; isDetailed: boolean };

/** Shape ids start with the MMSI. */
export function createVesselShapes(vessel: Vessel, { isStale, isClose, isDetailed }: Style): OverlayShape[] {
  const beaconName = getBeaconName(vessel);
  const color = isClose || beaconName ? "danger" : VESSEL_COLOR;
  const symbol: OverlayShape = {
    id: String(vessel.mmsi),
    kind: "vessel",
    color,
    position: { lat: vessel.lat, lon: vessel.lon },
    headingDeg: vessel.headingDeg ?? getCourseDeg(vessel) ?? undefined,
    label: beaconName ?? (isDetailed ? vessel.name : undefined),
    opacity: isStale ? STALE_OPACITY : 1,
  };
  const positions = isDetailed && !isStale && getCourseLine(vessel);
  return positions
    ? [symbol, { id: `${vessel.mmsi}-course`, kind: "line", color, positions, widthPt: 1.5, isDashed: true }]
    : [symbol];
}
