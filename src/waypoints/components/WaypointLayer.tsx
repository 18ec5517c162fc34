import { useEffect } from "react";

import { useShapeHandlers } from "@/chart/overlays";
import { openSheet } from "@/ui/sheets";
import { WaypointDetailSheet } from "@/waypoints/components/WaypointDetailSheet";
import { showWaypointOverlay, WAYPOINT_OVERLAY_ID } from "@/waypoints/overlay";

export function WaypointLayer() {
  useEffect(() => showWaypointOverlay(), []);
  useShapeHandlers(WAYPOINT_OVERLAY_ID, { onTap: (id) => openSheet(<WaypointDetailSheet waypointId={id} />) });
  return null;
}
