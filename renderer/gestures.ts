import { Point, type MapLibreMap } from "maplibre-gl";

const LONG_PRESS_MS = 500;
const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_RADIUS_PT = 30;
const MOVE_TOLERANCE_PT = 8;

export type DragHandler = { move(point: Point): void; end(): void };

export type GestureHandlers = {
  /** Returns the handler for a drag that starts at `point`, or null if nothing there is draggable. */
  findDragHandler(point: Point): DragHandler | null;
  handleTap(point: Point): void;
  handleLongPress(point: Point): void;
};

type Press = {
  pointerId: number;
  start: Point;
  dragHandler: DragHandler | null;
  /** `consumed`: the press became a pan, a long-press or the second half of a double tap. */
  phase: "pending" | "dragging" | "consumed";
  longPressTimer: number;
};

/** Recognises taps, long-presses and drags of shapes. Panning, zooming and rotating stay with MapLibre. */
export function recognizeGestures(map: MapLibreMap, handlers: GestureHandlers): void {
  const canvas = map.getCanvas();
  let press: Press | null = null;
  let pendingTap: { point: Point; timer: number } | null = null;

  const getPoint = (event: PointerEvent) => new Point(event.clientX, event.clientY);

  function takePendingTap(): Point | null {
    const point = pendingTap?.point ?? null;
    window.clearTimeout(pendingTap?.timer);
    pendingTap = null;
    return point;
  }

  function flushPendingTap(): void {
    const point = takePendingTap();
    if (point) handlers.handleTap(point);
  }

  function endPress(): void {
    if (!press) return;
    window.clearTimeout(press.longPressTimer);
    if (press.phase === "dragging") press.dragHandler?.end();
    if (press.dragHandler) map.dragPan.enable();
    press = null;
  }

  function handleLongPressTimeout(): void {
    // A held draggable shape waits for its drag.
    if (press?.phase !== "pending" || press.dragHandler) return;
    press.phase = "consumed";
    handlers.handleLongPress(press.start);
  }

  canvas.addEventListener("pointerdown", (event) => {
    endPress();
    if (!event.isPrimary || event.button !== 0) return;
    const start = getPoint(event);
    const isDoubleTap = pendingTap !== null && pendingTap.point.dist(start) < DOUBLE_TAP_RADIUS_PT;
    if (isDoubleTap) takePendingTap();
    else flushPendingTap();
    const dragHandler = isDoubleTap ? null : handlers.findDragHandler(start);
    if (dragHandler) {
      map.dragPan.disable();
      canvas.setPointerCapture(event.pointerId);
    }
    const longPressTimer = window.setTimeout(handleLongPressTimeout, LONG_PRESS_MS);
    press = {
      pointerId: event.pointerId,
      start,
      dragHandler,
      phase: isDoubleTap ? "consumed" : "pending",
      longPressTimer,
    };
  });

  canvas.addEventListener("pointermove", (event) => {
    if (press?.pointerId !== event.pointerId) return;
    const point = getPoint(event);
    if (press.phase === "pending" && point.dist(press.start) > MOVE_TOLERANCE_PT) {
      press.phase = press.dragHandler ? "dragging" : "consumed";
    }
    if (press.phase === "dragging") press.dragHandler?.move(point);
  });

  canvas.addEventListener("pointerup", () => {
    if (press?.phase === "pending") {
      pendingTap = { point: press.start, timer: window.setTimeout(flushPendingTap, DOUBLE_TAP_MS) };
    }
    endPress();
  });

  canvas.addEventListener("pointercancel", endPress);
  canvas.addEventListener("contextmenu", (event) => event.preventDefault());
}
