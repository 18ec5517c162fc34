import type { Schemas } from "@/api/client";
import { toDegrees, toRadians } from "@/geo/angles";
import { type Bounds, getLonSpanDeg, type Position, wrapBounds } from "@/geo/position";

/** Half the spacing of the finest model grid. */
const MIN_STEP_DEG = 0.125;
const MAX_STEPS_IN_VIEW = 12;
const MARGIN_STEPS = 2;

/** Nodes run row by row from the north-west corner of `bounds` to its south-east corner. */
export type GridArea = { bounds: Bounds; columnCount: number; rowCount: number };

export type Frame = Schemas["ForecastFrame"];

/** Returns a grid around `view` that is snapped to its own step, so that a small pan asks for the same grid. */
export function getGridArea(view: Bounds): GridArea {
  const [viewWest, viewSouth, , viewNorth] = view;
  const spanDeg = Math.max(getLonSpanDeg(view), viewNorth - viewSouth);
  const stepDeg = Math.max(MIN_STEP_DEG, 2 ** Math.ceil(Math.log2(spanDeg / MAX_STEPS_IN_VIEW)));
  const snapDown = (degrees: number) => (Math.floor(degrees / stepDeg) - MARGIN_STEPS) * stepDeg;
  const snapUp = (degrees: number) => (Math.ceil(degrees / stepDeg) + MARGIN_STEPS) * stepDeg;
  const [west, east] = [snapDown(viewWest), snapUp(viewWest + getLonSpanDeg(view))];
  const [south, north] = [Math.max(-90, snapDown(viewSouth)), Math.min(90, snapUp(viewNorth))];
  return {
    bounds: wrapBounds(west, south, east, north),
    columnCount: Math.round(Math.min(360, east - west) / stepDeg) + 1,
    rowCount: Math.round((north - south) / stepDeg) + 1,
  };
}

/** Interpolates `frame` between the nodes that have a value. Returns null outside the grid, or nearer to nodes with none. */
export function sampleFrame(
  { bounds, columnCount, rowCount }: GridArea,
  { values, directionsDeg }: Frame,
  { lat, lon }: Position,
): { value: number; directionDeg: number } | null {
  const [west, south, , north] = bounds;
  const x = (((lon - west + 720) % 360) / getLonSpanDeg(bounds)) * (columnCount - 1);
  const y = ((north - lat) / (north - south)) * (rowCount - 1);
  if (x > columnCount - 1 || y < 0 || y > rowCount - 1) return null;

  let [totalWeight, sum, eastSum, northSum] = [0, 0, 0, 0];
  for (let row = Math.floor(y); row <= Math.ceil(y); row++) {
    for (let column = Math.floor(x); column <= Math.ceil(x); column++) {
      const value = values[row * columnCount + column] ?? null;
      if (value === null) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      const directionRad = toRadians(directionsDeg?.[row * columnCount + column] ?? 0);
      totalWeight += weight;
      sum += weight * value;
      eastSum += weight * value * Math.sin(directionRad);
      northSum += weight * value * Math.cos(directionRad);
    }
  }
  if (totalWeight < 0.5) return null;
  return { value: sum / totalWeight, directionDeg: (toDegrees(Math.atan2(eastSum, northSum)) + 360) % 360 };
}
