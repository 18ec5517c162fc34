import { useEffect, useMemo, useRef } from "react";

import { setDraft } from "@/anchor/actions";
import { frameCircle } from "@/anchor/frameCircle";
import { createCircleShapes } from "@/anchor/shapes";
import type { AnchorCircle } from "@/anchor/watch";
import { useSheetFraming } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { createBoatShape } from "@/location/boatShapes";
import type { Fix } from "@/platform/location";

/** Draws and frames the circle that is being placed, and turns taps and drags into the draft position. */
export function useDraftCircle(circle: AnchorCircle | null, boat: Fix | null, shouldDrawBoat: boolean): void {
  const isDragging = useRef(false);
  useEffect(() => () => setDraft(null), []);
  // The finger's position, because a press near the pin would otherwise snap back to the pin.
  useChartGestures(({ inspection }) => setDraft(inspection.position));
  useSheetFraming(circle?.radiusM, () => {
    if (circle && !isDragging.current) frameCircle(circle, null);
  });

  const shapes = useMemo(
    () => [
      ...(circle ? createCircleShapes(circle, boat, { color: "accent", isDraggable: true }) : []),
      ...(boat && shouldDrawBoat ? [createBoatShape(boat)] : []),
    ],
    [circle, boat, shouldDrawBoat],
  );
  useChartOverlay("anchor-draft", shapes, {
    zIndex: Z_INDEX.tool,
    onDrag(_shapeId, position, phase) {
      isDragging.current = phase === "move";
      setDraft(position);
    },
  });
}
