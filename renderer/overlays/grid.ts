import { MercatorCoordinate, type Coordinates, type ImageSource, type MapLibreMap } from "maplibre-gl";
import { MAX_MERCATOR_LATITUDE, unwrapBounds } from "../coordinates";
import { createContext } from "../images/canvas";
import { ANCHORS } from "../style/anchors";
import type { GridShape } from "./features";

const RASTER_SIZE_PX = 256;

/** Returns an image with one pixel per node. */
function paintNodes({ columnCount, cellColors }: GridShape): HTMLCanvasElement {
  const context = createContext(columnCount, Math.ceil(cellColors.length / columnCount));
  cellColors.forEach((color, index) => {
    if (color === null) return;
    context.fillStyle = color;
    context.fillRect(index % columnCount, Math.floor(index / columnCount), 1, 1);
  });
  return context.canvas;
}

/** Resamples the nodes, which are evenly spaced in latitude, to Mercator rows from `top` to `bottom` latitude. */
function rasterizeGrid(grid: GridShape, top: number, bottom: number): HTMLCanvasElement {
  const nodes = paintNodes(grid);
  const smoothed = createContext(RASTER_SIZE_PX, RASTER_SIZE_PX);
  // The bounds pass through the centres of the outer pixels.
  smoothed.drawImage(nodes, 0.5, 0.5, nodes.width - 1, nodes.height - 1, 0, 0, RASTER_SIZE_PX, RASTER_SIZE_PX);

  const [, south, , north] = grid.bounds;
  const topY = MercatorCoordinate.fromLngLat([0, top]).y;
  const bottomY = MercatorCoordinate.fromLngLat([0, bottom]).y;
  const projected = createContext(RASTER_SIZE_PX, RASTER_SIZE_PX);
  for (let row = 0; row < RASTER_SIZE_PX; row++) {
    const { lat } = new MercatorCoordinate(0, topY + ((bottomY - topY) * (row + 0.5)) / RASTER_SIZE_PX).toLngLat();
    const sourceRow = Math.floor(((north - lat) / (north - south)) * RASTER_SIZE_PX);
    projected.drawImage(smoothed.canvas, 0, sourceRow, RASTER_SIZE_PX, 1, 0, row, RASTER_SIZE_PX, 1);
  }
  return projected.canvas;
}

/** Creates or replaces the source and layer `id`. */
export function drawGrid(map: MapLibreMap, id: string, grid: GridShape): void {
  if (grid.columnCount < 1 || grid.cellColors.length === 0) return removeGrid(map, id);
  const [west, south, east, north] = unwrapBounds(grid.bounds);
  const top = Math.min(north, MAX_MERCATOR_LATITUDE);
  const bottom = Math.max(south, -MAX_MERCATOR_LATITUDE);
  const coordinates: Coordinates = [
    [west, top],
    [east, top],
    [east, bottom],
    [west, bottom],
  ];
  if (!map.getSource(id)) {
    map.addSource(id, { type: "image", coordinates });
    map.addLayer({ id, type: "raster", source: id, paint: { "raster-fade-duration": 0 } }, ANCHORS.rasters);
  }
  map.getSource<ImageSource>(id)?.updateImage({ image: rasterizeGrid(grid, top, bottom), coordinates });
}

export function removeGrid(map: MapLibreMap, id: string): void {
  if (!map.getSource(id)) return;
  map.removeLayer(id);
  map.removeSource(id);
}
