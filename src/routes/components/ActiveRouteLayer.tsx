import { useEffect, useMemo } from "react";

import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { useLiveFix } from "@/location/position";
import { updateProgress, useNavigation } from "@/routes/navigation";
import { createEndPin, createRouteLine } from "@/routes/shapes";

/** Draws the route being followed, and advances it as the boat moves. */
export function ActiveRouteLayer() {
  const { route, nextIndex } = useNavigation();
  const fix = useLiveFix();
  const shapes = useMemo(() => {
    const points = route?.points ?? [];
    const next = nextIndex < points.length - 1 ? points[nextIndex] : undefined;
    const nextDot: OverlayShape[] = next
      ? [{ id: "next", kind: "dot", position: { lat: next.lat, lon: next.lon }, color: "route" }]
      : [];
    return [...createRouteLine(points), ...nextDot, ...createEndPin("destination", points.at(-1))];
  }, [route, nextIndex]);
  useChartOverlay("active-route", shapes, { zIndex: Z_INDEX.route });
  useEffect(() => {
    if (fix) updateProgress(fix);
  }, [fix, route]);
  return null;
}
