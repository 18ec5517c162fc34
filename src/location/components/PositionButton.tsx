/** The FloatingButton under the zoom control. */
export function PositionButton() {
  return null;
}
