/** Draws the active route. */
export function ActiveRouteLayer() {
  return null;
}
