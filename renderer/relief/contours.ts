/** Traces the fine contours of a vector tile. */
import { type DepthUnit, METERS_PER_DEPTH_UNIT } from "@/geo/units";
import type { Feature } from "@maplibre/vt-pbf";
import maplibreContour from "maplibre-contour";
import type { TileAddress } from "../tiles/address";
import { BORDER, type DepthTile, ROW_LENGTH, TILE_SIZE } from "./depthTile";
import type { DepthSurface } from "./surface";

export const CONTOUR_LAYER = "contours";
export const MIN_CONTOUR_ZOOM = 10;
export const MAX_CONTOUR_ZOOM = 15;

/** For each zoom from MIN_CONTOUR_ZOOM, the interval of all contours and of the major ones, in the depth unit. */
const INTERVALS: Record<DepthUnit, readonly (readonly [minor: number, major: number])[]> = {
  ft: [
    [30, 60],
    [15, 30],
    [5, 20],
    [2, 10],
    [1, 5],
    [1, 5],
  ],
  m: [
    [10, 20],
    [5, 10],
    [2, 10],
    [1, 5],
    [0.5, 2],
    [0.5, 1],
  ],
};
/** Below this many intervals of depth, only major contours are drawn, since the others would merge. */
const MAX_MINOR_COUNT = 150;

const UNITS_PER_PIXEL = 16;
/** A vector tile spans two depth tiles each way. */
export const CONTOUR_EXTENT = 2 * TILE_SIZE * UNITS_PER_PIXEL;

/** Returns the contours of `tile` as lines in vector tile units, moved by `offsetX`, `offsetY` pixels. */
function traceContours(tile: DepthTile, offsetX: number, offsetY: number, unit: DepthUnit, zoom: number): Feature[] {
  const [minor, major] = INTERVALS[unit][zoom - MIN_CONTOUR_ZOOM]!;
  const intervalM = minor * METERS_PER_DEPTH_UNIT[unit];
  // Lines start half a pixel outside the vector tile, and end where those of the next depth tile start.
  const sampleCount = TILE_SIZE + 2;
  const [firstX, firstY] = [offsetX === 0 ? -1 : 0, offsetY === 0 ? -1 : 0];
  const firstIndex = (BORDER + firstY) * ROW_LENGTH + BORDER + firstX;
  const counts = new maplibreContour.HeightTile(sampleCount, sampleCount, (x, y) => {
    // Drying heights get no contours.
    return Math.max(tile[firstIndex + y * ROW_LENGTH + x]! / intervalM, 0.5);
  });
  const isolines = maplibreContour.generateIsolines(1, counts, (sampleCount - 1) * UNITS_PER_PIXEL, 0);
  const toUnits = (value: number, pixelOffset: number) => value + (pixelOffset + 0.5) * UNITS_PER_PIXEL;
  return Object.entries(isolines).flatMap(([count, lines]): Feature[] => {
    const depth = Number(count) * minor;
    const isMajor = depth % major === 0;
    if (!isMajor && Number(count) > MAX_MINOR_COUNT) return [];
    const geometry = lines.map((line) =>
      Array.from({ length: line.length / 2 }, (_, index): [number, number] => [
        toUnits(line[2 * index]!, offsetX + firstX),
        toUnits(line[2 * index + 1]!, offsetY + firstY),
      ]),
    );
    return [{ type: 2, tags: { depth, isMajor }, geometry }];
  });
}

/** Returns the contours of the vector tile at `address`, whose `depth` property is in `unit`. */
export async function listContours(
  surface: Pick<DepthSurface, "loadTile">,
  { z, x, y }: TileAddress,
  unit: DepthUnit,
): Promise<Feature[]> {
  const quadrants = [0, 1, 2, 3].map(async (quadrant) => {
    const [quadrantX, quadrantY] = [quadrant & 1, quadrant >> 1];
    const tile = await surface.loadTile({ z: z + 1, x: 2 * x + quadrantX, y: 2 * y + quadrantY });
    return tile ? traceContours(tile, quadrantX * TILE_SIZE, quadrantY * TILE_SIZE, unit, z) : [];
  });
  return (await Promise.all(quadrants)).flat();
}
