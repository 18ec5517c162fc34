import { Dimensions } from "react-native";

import type { AnchorCircle } from "@/anchor/watch";
import { moveCamera, viewportState } from "@/chart/camera";
import { getLonScale } from "@/geo/angles";
import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { sheetState } from "@/ui/sheets";

/** The share of the uncovered chart's shorter side that the circle spans. */
const DIAMETER_SHARE = 0.55;

/** Centres the circle, with `boat` in view. fitPositions stops at a zoom where a 30 m circle is the size of its pin. */
export function frameCircle(circle: AnchorCircle, boat: Position | null): void {
  const { viewport } = viewportState;
  if (!viewport) return;
  const { width, height } = Dimensions.get("window");
  const { left, bottom } = sheetState.coveredPt;
  const diameterPt = DIAMETER_SHARE * Math.max(1, Math.min(width - left, height - bottom));
  const diameterM = 2 * Math.max(circle.radiusM, boat ? getDistanceM(circle, boat) : 0);
  const metersPerPoint = (viewport.metersPerPoint * getLonScale(circle.lat)) / getLonScale(viewport.center.lat);
  const zoom = viewport.zoom + Math.log2((metersPerPoint * diameterPt) / diameterM);
  moveCamera({ center: { lat: circle.lat, lon: circle.lon }, zoom });
}
