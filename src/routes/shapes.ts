import type { Schemas } from "@/api/client";
import type { OverlayShape } from "@/chart/messages";
import { getMidpoint } from "@/geo/distance";
import type { Position } from "@/geo/position";

/** More pins than this would hide the chart. */
const MAX_UNSAFE_MARK_COUNT = 12;

export function createRouteLine(positions: readonly Position[]): OverlayShape[] {
  return positions.length < 2
    ? []
    : [
        {
          id: "route",
          kind: "line",
          positions: positions.map(({ lat, lon }) => ({ lat, lon })),
          color: "route",
          widthPt: 4,
        },
      ];
}

/** The id of each pin is its slot. */
export function createEndPin(
  slot: "start" | "destination",
  position: Position | null | undefined,
  isDraggable = false,
): OverlayShape[] {
  if (!position) return [];
  const isStart = slot === "start";
  return [
    {
      id: slot,
      kind: "pin",
      position: { lat: position.lat, lon: position.lon },
      text: isStart ? "A" : "B",
      color: isStart ? "accent" : "route",
      isDraggable,
    },
  ];
}

export function createUncheckedLines(stretches: readonly Schemas["UncheckedStretch"][]): OverlayShape[] {
  return stretches.map(({ from, to }, index) => ({
    id: `unchecked-${index}`,
    kind: "line",
    positions: [from, to],
    color: "warning",
    widthPt: 3,
    isDashed: true,
  }));
}

/** A wide line on each stretch, and a warning pin, since a stretch can be shorter than a pixel. */
export function createUnsafeMarks(stretches: readonly Schemas["UnsafeStretch"][]): OverlayShape[] {
  const getLengthM = (stretch: Schemas["UnsafeStretch"]) => stretch.endDistanceM - stretch.startDistanceM;
  const longestPerLeg = new Map(
    [...stretches].sort((a, b) => getLengthM(a) - getLengthM(b)).map((stretch) => [stretch.legIndex, stretch]),
  );
  return [
    ...stretches.map(({ from, to }, index): OverlayShape => ({
      id: `unsafe-${index}`,
      kind: "line",
      positions: [from, to],
      color: "danger",
      widthPt: 10,
    })),
    ...[...longestPerLeg.values()].slice(0, MAX_UNSAFE_MARK_COUNT).map(({ from, to, legIndex }): OverlayShape => {
      return {
        id: `unsafe-mark-${legIndex}`,
        kind: "pin",
        size: "small",
        position: getMidpoint(from, to),
        icon: "hazard",
        color: "danger",
      };
    }),
  ];
}
