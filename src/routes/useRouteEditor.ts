import { useState } from "react";

import { useChartGestures } from "@/chart/gestures";
import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { getLegs, getMidpoint } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { MAX_ROUTE_POINTS, type RoutePoint } from "@/records/types";
import { toPressedPoint } from "@/routes/pressedPoint";
import { createRouteLine } from "@/routes/shapes";
import { showToast } from "@/ui/toast";

const OVERLAY_ID = "route-handles";

type Points = readonly RoutePoint[];
/** A vertex moves the point at `index`; a midpoint inserts one before it. */
type Handle = { kind: "vertex" | "midpoint"; index: number };

function parseHandle(shapeId: string): Handle {
  const [kind, index] = shapeId.split(":");
  return { kind: kind === "vertex" ? "vertex" : "midpoint", index: Number(index) };
}

function applyHandle(points: Points, { kind, index }: Handle, position: Position): Points {
  return [...points.slice(0, index), position, ...points.slice(kind === "vertex" ? index + 1 : index)];
}

function createHandles(points: Points, selectedIndex: number | null): OverlayShape[] {
  const midpoints = getLegs(points).map(({ from, to }, legIndex): OverlayShape => {
    return {
      id: `midpoint:${legIndex + 1}`,
      kind: "dot",
      position: getMidpoint(from, to),
      color: "route",
      isHollow: true,
      isDraggable: true,
    };
  });
  const vertices = points.map(({ lat, lon }, index): OverlayShape => {
    const color = index === selectedIndex ? "accent" : "route";
    return {
      id: `vertex:${index}`,
      kind: "pin",
      size: "small",
      position: { lat, lon },
      text: String(index + 1),
      color,
      isDraggable: true,
    };
  });
  return [...midpoints, ...vertices];
}

/** Edits a route on the chart: tap to add, drag a point to move it, tap or drag the middle of a leg to insert. */
export function useRouteEditor(initialPoints: Points) {
  const [history, setHistory] = useState<readonly Points[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [draggedPoints, setDraggedPoints] = useState<Points | null>(null);
  const points = history.at(-1) ?? initialPoints;

  function commitPoints(newPoints: Points) {
    setSelectedIndex(null);
    if (newPoints.length > MAX_ROUTE_POINTS) showToast(`A route holds up to ${MAX_ROUTE_POINTS} points`);
    else setHistory([...history, newPoints]);
  }

  useChartOverlay("edited-route", createRouteLine(draggedPoints ?? points), { zIndex: Z_INDEX.route });
  useChartOverlay(OVERLAY_ID, createHandles(points, selectedIndex), {
    zIndex: Z_INDEX.selection,
    onTap: () => undefined,
    onDrag(shapeId, position, phase) {
      const newPoints = applyHandle(points, parseHandle(shapeId), position);
      setDraggedPoints(phase === "move" ? newPoints : null);
      if (phase === "end") commitPoints(newPoints);
    },
  });
  useChartGestures((press) => {
    const handle = press.shape?.overlayId === OVERLAY_ID ? parseHandle(press.shape.shapeId) : undefined;
    if (!handle) commitPoints([...points, toPressedPoint(press)]);
    else if (handle.kind === "midpoint") commitPoints(applyHandle(points, handle, press.position));
    else setSelectedIndex(handle.index === selectedIndex ? null : handle.index);
  });

  return {
    points,
    selectedIndex,
    isEdited: history.length > 0,
    removeSelected: () => commitPoints(points.filter((_, index) => index !== selectedIndex)),
    reverse: () => commitPoints([...points].reverse()),
    undo() {
      setSelectedIndex(null);
      setHistory(history.slice(0, -1));
    },
  };
}
