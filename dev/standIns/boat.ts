import { getChartCenter } from "@/chart/camera";
import { getDestination, getDistanceM, METERS_PER_SECOND_PER_KNOT } from "@/geo/distance";
import type { Position } from "@/geo/position";

const BOSTON_HARBOR = { lat: 42.3345, lon: -70.9565 };
const SAMPLE_BAY = { lat: 42.4, lon: -70.5 };

export type SimulatedBoat = {
  /** Null until it is first needed; it then starts in the waters that the chart shows. */
  position: Position | null;
  speedKn: number;
  courseDeg: number;
  turnRateDegPerS: number;
  accuracyM: number;
  /** False stops the fixes that arrive by themselves. `emitFixes` still delivers. */
  hasSignal: boolean;
};

export function createSimulatedBoat(): SimulatedBoat {
  return { position: null, speedKn: 0, courseDeg: 75, turnRateDegPerS: 0, accuracyM: 4, hasSignal: true };
}

export function locateBoat(boat: SimulatedBoat): Position {
  const center = getChartCenter() ?? BOSTON_HARBOR;
  const isNearSampleBay = getDistanceM(center, SAMPLE_BAY) < getDistanceM(center, BOSTON_HARBOR);
  boat.position ??= { ...(isNearSampleBay ? SAMPLE_BAY : BOSTON_HARBOR) };
  return boat.position;
}

export function moveBoat(boat: SimulatedBoat, durationS: number): void {
  if (boat.speedKn === 0) return;
  boat.courseDeg = (boat.courseDeg + boat.turnRateDegPerS * durationS + 360) % 360;
  boat.position = getDestination(
    locateBoat(boat),
    boat.speedKn * METERS_PER_SECOND_PER_KNOT * durationS,
    boat.courseDeg,
  );
}
