import { toText } from "@/geo/units";
import type { Formatters } from "@/settings/formatters";
import type { TidePrediction } from "@/tides/prediction";

/** Tenths of a foot or of a metre, with a true minus sign. */
export function formatTideLevel(levelM: number, { formatLength }: Formatters): string {
  const { value, unit } = formatLength(levelM);
  return toText({ value: Number(value).toFixed(1).replace("-", "−"), unit });
}

/** "6.2 ft rising". */
export function describeTide(prediction: TidePrediction, timeMs: number, formatters: Formatters): string {
  const level = formatTideLevel(prediction.getLevelM(timeMs), formatters);
  const next = prediction.getNextExtreme(timeMs);
  return next ? `${level} ${next.isHigh ? "rising" : "falling"}` : level;
}
