import { useRef } from "react";

import { fitPositions, useSheetFraming } from "@/chart/camera";
import type { Position } from "@/geo/position";
import { sheetState } from "@/ui/sheets";

/** For a sheet that edits `points` on the chart: moves the camera only when the phone is rotated, not while editing. */
export function useRotationFraming(points: readonly Position[]): void {
  const framedLeftRef = useRef(sheetState.coveredPt.left);
  useSheetFraming(null, () => {
    if (framedLeftRef.current === sheetState.coveredPt.left) return;
    framedLeftRef.current = sheetState.coveredPt.left;
    if (points.length > 1) fitPositions(points);
  });
}
