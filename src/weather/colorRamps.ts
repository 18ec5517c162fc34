import { METERS_PER_DEPTH_UNIT } from "@/geo/units";
import type { ThemeName } from "@/ui/palette";
import type { WeatherLayerName } from "@/weather/gridForecast";

/** Red, green and blue from 0 to 255, and opacity. Opacity stays low enough to read soundings through. */
type Rgba = readonly [red: number, green: number, blue: number, opacity: number];

const DAY_COLORS: readonly Rgba[] = [
  [70, 190, 170, 0.06],
  [110, 200, 90, 0.26],
  [250, 205, 50, 0.34],
  [245, 125, 40, 0.38],
  [220, 50, 60, 0.4],
  [150, 40, 160, 0.44],
];
const DAY_RAIN_COLORS: readonly Rgba[] = [[110, 200, 90, 0], ...DAY_COLORS.slice(1)];
const NIGHT_COLORS: readonly Rgba[] = [
  [120, 70, 10, 0],
  [140, 85, 10, 0.14],
  [170, 95, 10, 0.2],
  [200, 85, 10, 0.26],
  [220, 50, 10, 0.32],
  [240, 15, 10, 0.38],
];

/** The value of each colour: knots, metres, and millimetres an hour. */
export const RAMP_STOPS: Record<WeatherLayerName, readonly number[]> = {
  wind: [0, 10, 15, 20, 30, 40],
  waves: [0, 2, 4, 6, 10, 20].map((heightFt) => heightFt * METERS_PER_DEPTH_UNIT.ft),
  rain: [0, 0.5, 2, 5, 10, 25],
};

export function getRampColor(layer: WeatherLayerName, value: number, theme: ThemeName, opacityScale = 1): string {
  const stops = RAMP_STOPS[layer];
  const colors = theme === "night" ? NIGHT_COLORS : layer === "rain" ? DAY_RAIN_COLORS : DAY_COLORS;
  const upperIndex = stops.findIndex((stop, index) => index > 0 && (value <= stop || index === stops.length - 1));
  const [lowerStop, upperStop] = [stops[upperIndex - 1]!, stops[upperIndex]!];
  const fraction = Math.max(0, Math.min(1, (value - lowerStop) / (upperStop - lowerStop)));
  const [red, green, blue, opacity] = colors[upperIndex - 1]!.map(
    (lower, index) => lower + fraction * (colors[upperIndex]![index]! - lower),
  );
  return `rgba(${[red, green, blue].map((channel) => channel!.toFixed(0)).join()},${(opacity! * opacityScale).toFixed(2)})`;
}
