/** Draws waypoints. */
export function WaypointLayer() {
  return null;
}
