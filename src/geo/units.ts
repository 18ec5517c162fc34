import { METERS_PER_NAUTICAL_MILE } from "@/geo/distance";

export type UnitSystem = "metric" | "imperial" | "nautical";
export type DepthUnit = "m" | "ft";

/** A value ready for display, such as `{ value: "1.00", unit: "NM" }`. */
export type Quantity = { value: string; unit: string };

export const METERS_PER_DEPTH_UNIT: Record<DepthUnit, number> = { m: 1, ft: 0.3048 };
/** From this depth on, metres are shown without decimals. */
export const MAX_DECIMAL_DEPTH_M = 31;

export const DISTANCE_UNITS: Record<UnitSystem, { symbol: string; speedSymbol: string; meters: number }> = {
  metric: { symbol: "km", speedSymbol: "km/h", meters: 1000 },
  imperial: { symbol: "mi", speedSymbol: "mph", meters: 1609.344 },
  nautical: { symbol: "NM", speedSymbol: "kn", meters: METERS_PER_NAUTICAL_MILE },
};

export function toText({ value, unit }: Quantity): string {
  return unit.startsWith("°") || unit === "" ? `${value}${unit}` : `${value} ${unit}`;
}

export function convertKnots(speedKn: number, units: UnitSystem): number {
  return (speedKn * METERS_PER_NAUTICAL_MILE) / DISTANCE_UNITS[units].meters;
}

/** Below a tenth of the large unit, the distance is shown in metres or feet. */
export function formatDistance(distanceM: number, units: UnitSystem, shortUnit: DepthUnit): Quantity {
  const { symbol, meters } = DISTANCE_UNITS[units];
  const distance = distanceM / meters;
  if (distance > 0 && distance < 0.1) {
    return { value: (distanceM / METERS_PER_DEPTH_UNIT[shortUnit]).toFixed(0), unit: shortUnit };
  }
  return { value: distance.toFixed(distance < 10 ? 2 : distance < 100 ? 1 : 0), unit: symbol };
}

export function formatSpeed(speedKn: number, units: UnitSystem, decimalCount = 1): Quantity {
  return { value: convertKnots(speedKn, units).toFixed(decimalCount), unit: DISTANCE_UNITS[units].speedSymbol };
}

/** Rounds down, so that a depth or a clearance is never overstated. */
export function formatDepth(depthM: number, unit: DepthUnit): Quantity {
  const stepsPerUnit = unit === "m" && depthM < MAX_DECIMAL_DEPTH_M ? 10 : 1;
  const stepCount = Math.floor((depthM / METERS_PER_DEPTH_UNIT[unit]) * stepsPerUnit + 1e-6);
  return { value: String(stepCount / stepsPerUnit), unit };
}

/** Rounds to nearest: for wave and tide heights, radii and the user's own limits. */
export function formatLength(lengthM: number, unit: DepthUnit, maxDecimalCount = 1): Quantity {
  return { value: String(Number((lengthM / METERS_PER_DEPTH_UNIT[unit]).toFixed(maxDecimalCount))), unit };
}

export function formatTemperature(temperatureC: number, unit: "C" | "F"): Quantity {
  return { value: String(Math.round(unit === "F" ? temperatureC * 1.8 + 32 : temperatureC)), unit: `°${unit}` };
}

export function formatBearing(bearingDeg: number): Quantity {
  return { value: String(Math.round(bearingDeg) % 360).padStart(3, "0"), unit: "°T" };
}

/** "20 min" below an hour, then "1:05 h". */
export function formatDuration(durationS: number): Quantity {
  const minuteCount = Math.round(durationS / 60);
  if (minuteCount < 60) return { value: minuteCount === 0 && durationS > 0 ? "<1" : String(minuteCount), unit: "min" };
  return { value: `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, "0")}`, unit: "h" };
}

/** Parses a number typed with a decimal point or a decimal comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace("−", "-").replace(",", ".");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
