/** The wind and tide chip at the top right of the chart. */
export function WeatherChip() {
  return null;
}
