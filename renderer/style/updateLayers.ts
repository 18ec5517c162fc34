import type { LayerSpecification, MapLibreMap } from "maplibre-gl";

type PaintArguments = Parameters<MapLibreMap["setPaintProperty"]>;
type LayoutArguments = Parameters<MapLibreMap["setLayoutProperty"]>;

/** Applies the filter, layout and paint of `layers` to the map's layers with the same ids. Equal values cost nothing. */
export function updateLayers(map: MapLibreMap, layers: readonly LayerSpecification[]): void {
  for (const layer of layers) {
    if ("filter" in layer) map.setFilter(layer.id, layer.filter);
    for (const [name, value] of Object.entries(layer.layout ?? {})) {
      map.setLayoutProperty(layer.id, name as LayoutArguments[1], value);
    }
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name as PaintArguments[1], value);
    }
  }
}
