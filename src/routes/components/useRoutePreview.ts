import { fitPositions, useSheetFraming } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import type { Position } from "@/geo/position";
import { createEndPin, createRouteLine } from "@/routes/shapes";

/** Keeps a route in view, and ignores taps on the chart, while a sheet has replaced the one that drew it. */
export function useRoutePreview(points: readonly Position[]): void {
  useChartOverlay(
    "route-preview",
    [...createRouteLine(points), ...createEndPin("start", points[0]), ...createEndPin("destination", points.at(-1))],
    { zIndex: Z_INDEX.tool },
  );
  useChartGestures(() => undefined);
  useSheetFraming(null, () => fitPositions(points));
}
