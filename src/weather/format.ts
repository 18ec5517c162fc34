import { useMemo } from "react";

import { type Quantity, toText } from "@/geo/units";
import { type Formatters, useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { formatTime, formatWeekday, isSameDay } from "@/ui/time";

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const MILLIMETERS_PER_INCH = 25.4;

export function formatCompassPoint(directionDeg: number): string {
  return COMPASS_POINTS[Math.round(directionDeg / 22.5) % COMPASS_POINTS.length] ?? "";
}

export function formatDayName(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? "Today" : formatWeekday(timeMs);
}

export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return `${formatDayName(timeMs, nowMs)} ${formatTime(timeMs)}`;
}

/** "Wind 11 kn", or "Wind unknown". */
export function describeQuantity(name: string, quantity: Quantity | null): string {
  return `${name} ${quantity ? toText(quantity) : "unknown"}`;
}

function acceptNull(format: (value: number) => Quantity) {
  return (value: number | null) => (value === null ? null : format(value));
}

function createWeatherFormatters({ formatSpeed, formatLength, formatTemperature }: Formatters, usesFeet: boolean) {
  return {
    formatWind: acceptNull((speedKn) => formatSpeed(speedKn, 0)),
    formatWave(heightM: number | null): Quantity | null {
      if (heightM === null) return null;
      const { value, unit } = formatLength(heightM);
      return { value: Number(value).toFixed(1), unit };
    },
    formatAir: acceptNull(formatTemperature),
    formatRain: acceptNull((rateMm) =>
      usesFeet
        ? { value: String(Number((rateMm / MILLIMETERS_PER_INCH).toFixed(2))), unit: "in/h" }
        : { value: String(Number(rateMm.toFixed(1))), unit: "mm/h" },
    ),
    formatPeriod: acceptNull((periodS) => ({ value: periodS.toFixed(0), unit: "s" })),
    formatPressure: acceptNull((pressureHpa) => ({ value: pressureHpa.toFixed(0), unit: "hPa" })),
  };
}

/** Each function returns null for an unknown value. */
export function useWeatherFormatters() {
  const formatters = useFormatters();
  const { depthUnit } = useSettings();
  return useMemo(() => createWeatherFormatters(formatters, depthUnit === "ft"), [formatters, depthUnit]);
}
