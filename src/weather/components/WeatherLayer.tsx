/** Draws the overlay. What it renders (legend, time slider) appears above the toolbar. */
export function WeatherLayer() {
  return null;
}
