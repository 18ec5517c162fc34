/** The legend of the Premium depth layers, above the scale bar. */
export function LayerLegend() {
  return null;
}
