/** A FloatingCard at the top of the chart. */
export function RecordingCard() {
  return null;
}
