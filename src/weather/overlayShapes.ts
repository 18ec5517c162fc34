import type { OverlayShape, Viewport } from "@/chart/messages";
import { getLonScale, toDegrees, toRadians } from "@/geo/angles";
import { EARTH_RADIUS_M } from "@/geo/distance";
import { getLonSpanDeg, type Position, wrapLongitude } from "@/geo/position";
import type { ThemeName } from "@/ui/palette";
import { getRampColor } from "@/weather/colorRamps";
import type { GridForecast } from "@/weather/gridForecast";
import { type Frame, sampleFrame } from "@/weather/overlayGrid";

const FADE_START_ZOOM = 8;
const FADE_END_ZOOM = 11;
const MIN_OPACITY_SCALE = 0.3;
const ARROW_SPACING_PT = 90;
const MAX_ARROW_COUNT = 400;
/** Below this speed the direction means nothing. */
const MIN_ARROW_WIND_KN = 1;

/** Returns a lattice that is fixed to the Mercator chart, so that arrows stay in place during a pan. */
function listArrowPositions({ bounds, center, metersPerPoint }: Viewport): Position[] {
  const [west, south, , north] = bounds;
  const getMercatorY = (lat: number) => Math.asinh(Math.tan(toRadians(lat)));
  const spacingRad = (ARROW_SPACING_PT * metersPerPoint) / (EARTH_RADIUS_M * getLonScale(center.lat));
  const stepRad = 2 ** (Math.round(2 * Math.log2(spacingRad)) / 2);
  const listMultiples = (from: number, to: number) => {
    const first = Math.floor(from / stepRad);
    return Array.from({ length: Math.ceil(to / stepRad) - first + 1 }, (_, index) => (first + index) * stepRad);
  };
  const lons = listMultiples(toRadians(west), toRadians(west + getLonSpanDeg(bounds))).map(toDegrees);
  return listMultiples(getMercatorY(south), getMercatorY(north))
    .flatMap((y) => lons.map((lon) => ({ lat: toDegrees(Math.atan(Math.sinh(y))), lon: wrapLongitude(lon) })))
    .slice(0, MAX_ARROW_COUNT);
}

/** Zoomed in, the view is one model cell, and a strong tint would make shallow water look like drying ground. */
function getOpacityScale(zoom: number): number {
  const fraction = Math.max(0, Math.min(1, (zoom - FADE_START_ZOOM) / (FADE_END_ZOOM - FADE_START_ZOOM)));
  return 1 - fraction * (1 - MIN_OPACITY_SCALE);
}

export function buildOverlayShapes(
  { layer, area }: GridForecast,
  frame: Frame,
  viewport: Viewport,
  theme: ThemeName,
): OverlayShape[] {
  const opacityScale = getOpacityScale(viewport.zoom);
  const cellColors = frame.values.map((value) =>
    value === null ? null : getRampColor(layer, value, theme, opacityScale),
  );
  const { bounds, columnCount } = area;
  const grid: OverlayShape = { id: "grid", kind: "grid", color: "accent", bounds, columnCount, cellColors };
  if (layer !== "wind") return [grid];
  const arrows = listArrowPositions(viewport).flatMap((position, index): OverlayShape[] => {
    const wind = sampleFrame(area, frame, position);
    if (!wind || wind.value < MIN_ARROW_WIND_KN) return [];
    const headingDeg = Math.round(wind.directionDeg + 180) % 360;
    return [{ id: `arrow${index}`, kind: "arrow", color: "accent", position, headingDeg }];
  });
  return [grid, ...arrows];
}
