import { useEffect, useEffectEvent } from "react";

import type { ChartInspection, RendererMessage, ShapeReference } from "@/chart/messages";
import { getShape, getShapeHandlers } from "@/chart/overlays";
import type { Position } from "@/geo/position";

export type ChartPress = {
  /** The position of the pressed pin or dot, else of the finger. */
  position: Position;
  shape: ShapeReference | null;
  inspection: ChartInspection;
};

export type DefaultGestures = { onTap(inspection: ChartInspection): void; onLongPress(position: Position): void };

const toolHandlers: ((press: ChartPress) => void)[] = [];

/**
 * While the component is mounted, taps and long-presses go to `onPress` and open no sheet.
 * For tools such as Measure, and for forms that a stray tap must not replace.
 */
export function useChartGestures(onPress: (press: ChartPress) => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const handler = (press: ChartPress) => handlePress(press);
    toolHandlers.push(handler);
    return () => void toolHandlers.splice(toolHandlers.indexOf(handler), 1);
  }, []);
}

export function dispatchGesture(message: RendererMessage, defaults: DefaultGestures): void {
  if (message.type === "drag") {
    getShapeHandlers(message.shape.overlayId)?.onDrag?.(message.shape.shapeId, message.position, message.phase);
  }
  if (message.type !== "tap" && message.type !== "longPress") return;

  const { inspection } = message;
  const shape = message.type === "tap" ? message.shape : null;
  const toolHandler = toolHandlers.at(-1);
  if (toolHandler) {
    const pressedShape = shape && getShape(shape);
    toolHandler({
      position: pressedShape && "position" in pressedShape ? pressedShape.position : inspection.position,
      shape,
      inspection,
    });
  } else if (message.type === "longPress") {
    defaults.onLongPress(inspection.position);
  } else if (shape) {
    getShapeHandlers(shape.overlayId)?.onTap?.(shape.shapeId);
  } else {
    defaults.onTap(inspection);
  }
}
