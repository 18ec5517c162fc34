/** Draws the recording and the tracks shown on the chart. */
export function TrackLayer() {
  return null;
}
