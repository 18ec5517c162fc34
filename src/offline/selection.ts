/** The rectangle of the region picker; pure. */
import type { OverlayShape, Viewport } from "@/chart/messages";
import { getLonScale } from "@/geo/angles";
import { METERS_PER_DEGREE } from "@/geo/distance";
import { type Bounds, getBounds, type Position, wrapLongitude } from "@/geo/position";

/** Two opposite corners. Either may lie on any side of the other, so a handle can be dragged past its neighbour. */
export type Selection = readonly [Position, Position];

const INITIAL_HALF_SIZE_PT = 150;
const MAX_HALF_SIZE_DEG = 30;
const MAX_LATITUDE = 85;
const COORDINATE_DECIMAL_COUNT = 5;

/** For each handle, the corner that gives its latitude and the corner that gives its longitude. */
const HANDLES = [
  [0, 0],
  [0, 1],
  [1, 0],
  [1, 1],
] as const;

function createSelectionAround({ lat, lon }: Position, halfLatDeg: number, halfLonDeg: number): Selection {
  return [
    { lat: Math.max(lat - halfLatDeg, -MAX_LATITUDE), lon: wrapLongitude(lon - halfLonDeg) },
    { lat: Math.min(lat + halfLatDeg, MAX_LATITUDE), lon: wrapLongitude(lon + halfLonDeg) },
  ];
}

/** Returns a square around most of the view. */
export function createSelection({ center, metersPerPoint }: Pick<Viewport, "center" | "metersPerPoint">): Selection {
  const halfLatDeg = (INITIAL_HALF_SIZE_PT * metersPerPoint) / METERS_PER_DEGREE;
  const halfLonDeg = halfLatDeg / getLonScale(center.lat);
  return createSelectionAround(
    center,
    Math.min(halfLatDeg, MAX_HALF_SIZE_DEG),
    Math.min(halfLonDeg, MAX_HALF_SIZE_DEG),
  );
}

export function centerSelection([first, second]: Selection, center: Position): Selection {
  return createSelectionAround(
    center,
    Math.abs(first.lat - second.lat) / 2,
    Math.abs(wrapLongitude(first.lon - second.lon)) / 2,
  );
}

export function moveHandle(selection: Selection, handleId: string, { lat, lon }: Position): Selection {
  const [latCorner, lonCorner] = HANDLES[Number(handleId)] ?? [];
  const moveCorner = (index: 0 | 1) => ({
    lat: index === latCorner ? lat : selection[index].lat,
    lon: index === lonCorner ? lon : selection[index].lon,
  });
  return [moveCorner(0), moveCorner(1)];
}

export function getSelectionBounds(selection: Selection): Bounds {
  const round = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  const [west, south, east, north] = getBounds(selection);
  return [round(west), round(south), round(east), round(north)];
}

export function createSelectionShapes(selection: Selection): OverlayShape[] {
  const handles = HANDLES.map(([latCorner, lonCorner], index): OverlayShape => {
    const position = { lat: selection[latCorner].lat, lon: selection[lonCorner].lon };
    return { id: String(index), kind: "dot", position, color: "accent", isDraggable: true };
  });
  return [{ id: "box", kind: "box", bounds: getSelectionBounds(selection), color: "accent" }, ...handles];
}
