import { useMemo } from "react";

import type { Position } from "@/geo/position";
import { listDaylightSpans } from "@/tides/astronomy";
import type { TimeSpan } from "@/tides/calendar";
import { predictTide, type TidePrediction } from "@/tides/prediction";
import { findNearestStation, type NearestStation } from "@/tides/stations";

export type Tide = NearestStation & { prediction: TidePrediction };

/** Returns null when no station is near `position`. */
export function useTide({ lat, lon }: Position, { startMs, endMs }: TimeSpan): Tide | null {
  const nearest = useMemo(() => findNearestStation({ lat, lon }), [lat, lon]);
  const station = nearest?.station;
  const prediction = useMemo(() => station && predictTide(station, { startMs, endMs }), [station, startMs, endMs]);
  return nearest && prediction ? { ...nearest, prediction } : null;
}

export function useDaylightSpans({ lat, lon }: Position, { startMs, endMs }: TimeSpan): TimeSpan[] {
  return useMemo(() => listDaylightSpans({ lat, lon }, { startMs, endMs }), [lat, lon, startMs, endMs]);
}
