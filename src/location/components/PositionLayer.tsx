/** Draws the boat and moves the camera while following. */
export function PositionLayer() {
  return null;
}
