import { DISTANCE_UNITS, type DepthUnit, METERS_PER_DEPTH_UNIT, type UnitSystem } from "@/geo/units";

function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return Number((magnitude * ([5, 2.5, 1].find((step) => step * magnitude <= value) ?? 1)).toPrecision(2));
}

/** Returns the longest round distance that fits in `maxLengthM`. */
export function getScale(
  maxLengthM: number,
  units: UnitSystem,
  shortUnit: DepthUnit,
): { label: string; lengthM: number } {
  const longUnit = DISTANCE_UNITS[units];
  const { symbol, meters } =
    maxLengthM >= longUnit.meters / 10 ? longUnit : { symbol: shortUnit, meters: METERS_PER_DEPTH_UNIT[shortUnit] };
  const value = roundDownToStep(maxLengthM / meters);
  return { label: `${value} ${symbol}`, lengthM: value * meters };
}
