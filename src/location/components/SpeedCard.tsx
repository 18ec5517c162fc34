/** A FloatingCard at the top of the chart. */
export function SpeedCard() {
  return null;
}
