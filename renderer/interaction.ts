import type { MapLibreMap, Point } from "maplibre-gl";
import { sendMessage } from "./bridge";
import { projectPosition, unprojectPoint } from "./coordinates";
import { recognizeGestures, type DragHandler } from "./gestures";
import { inspectChart } from "./inspection";
import type { OverlayManager } from "./overlays/manager";
import type { Relief } from "./relief";

const DRAG_REPORT_INTERVAL_MS = 50;

/** Turns gestures on the map into `tap`, `longPress` and `drag` messages. */
export function reportInteractions(map: MapLibreMap, overlays: OverlayManager, relief: Relief): void {
  function findDragHandler(start: Point): DragHandler | null {
    const draggable = overlays.findDraggable(start);
    if (!draggable) return null;
    const shape = draggable.reference;
    // The shape keeps its offset from the finger, so that it does not jump.
    const offset = projectPosition(map, draggable.position).sub(start);
    let position = draggable.position;
    let lastReportAtMs = -Infinity;
    return {
      move(point) {
        position = unprojectPoint(map, point.add(offset));
        overlays.moveDraggedShape(shape, position);
        if (performance.now() - lastReportAtMs < DRAG_REPORT_INTERVAL_MS) return;
        lastReportAtMs = performance.now();
        sendMessage({ type: "drag", shape, position, phase: "move" });
      },
      end() {
        overlays.dropDraggedShape(shape, position);
        sendMessage({ type: "drag", shape, position, phase: "end" });
      },
    };
  }

  recognizeGestures(map, {
    findDragHandler,
    async handleTap(point) {
      const hit = overlays.findTapTarget(point);
      if (hit?.kind === "cluster") return hit.expand();
      sendMessage({ type: "tap", shape: hit?.reference ?? null, inspection: await inspectChart(map, relief, point) });
    },
    async handleLongPress(point) {
      sendMessage({ type: "longPress", inspection: await inspectChart(map, relief, point) });
    },
  });
}
