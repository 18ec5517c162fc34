/** A FloatingCard at the top of the chart. */
export function AnchorCard() {
  return null;
}
