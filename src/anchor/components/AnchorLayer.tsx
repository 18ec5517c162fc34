/** Draws the anchor, its circle and the swing trail. */
export function AnchorLayer() {
  return null;
}
