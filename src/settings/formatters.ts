import { useMemo } from "react";

import { formatPosition } from "@/geo/coordinates";
import type { Position } from "@/geo/position";
import { formatDepth, formatDistance, formatLength, formatSpeed, formatTemperature } from "@/geo/units";
import { type Settings, settingsState, useSettings } from "@/settings/state";

function createFormatters({
  units,
  depthUnit,
  coordinateStyle,
}: Pick<Settings, "units" | "depthUnit" | "coordinateStyle">) {
  const shortUnit = units === "nautical" ? depthUnit : units === "metric" ? "m" : "ft";
  return {
    formatDistance: (distanceM: number) => formatDistance(distanceM, units, shortUnit),
    formatSpeed: (speedKn: number, decimalCount?: number) => formatSpeed(speedKn, units, decimalCount),
    formatDepth: (depthM: number) => formatDepth(depthM, depthUnit),
    formatLength: (lengthM: number, maxDecimalCount?: number) => formatLength(lengthM, depthUnit, maxDecimalCount),
    formatTemperature: (temperatureC: number) => formatTemperature(temperatureC, shortUnit === "ft" ? "F" : "C"),
    formatPosition: (position: Position) => formatPosition(position, coordinateStyle),
  };
}

/** The functions of geo/units and geo/coordinates, bound to the user's settings. */
export type Formatters = ReturnType<typeof createFormatters>;

export function getFormatters(): Formatters {
  return createFormatters(settingsState);
}

export function useFormatters(): Formatters {
  const { units, depthUnit, coordinateStyle } = useSettings();
  return useMemo(() => createFormatters({ units, depthUnit, coordinateStyle }), [units, depthUnit, coordinateStyle]);
}
