import type { ChartAppearance } from "@/chart/messages";
import { PALETTES } from "@/ui/palette";
import type { LayerSpecification } from "maplibre-gl";
import { ANCHORS, createAnchorLayer } from "./anchors";

export function createChartLayers({ theme }: ChartAppearance): LayerSpecification[] {
  return [
    { id: "background", type: "background", paint: { "background-color": PALETTES[theme].waterDeepest } },
    { id: "land", type: "fill", source: "base", "source-layer": "land", paint: { "fill-color": PALETTES[theme].land } },
    ...Object.values(ANCHORS).map(createAnchorLayer),
  ];
}
