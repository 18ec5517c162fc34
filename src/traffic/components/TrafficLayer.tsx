/** Draws vessels. What it renders appears below the cards at the top of the chart. */
export function TrafficLayer() {
  return null;
}
