import { PALETTES, type ThemeName } from "@/ui/palette";
import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from "maplibre-gl";
import { getOverlayImageId } from "../images/resolver";
import { FONTS } from "../style/fonts";

export type OverlaySourceIds = { points: string; paths: string };

const LABEL_SIZE_PT = 12;
const OPACITY: ExpressionSpecification = ["coalesce", ["get", "opacity"], 1];
/** Symbols that displace nothing on the chart: those that move, and those that point at a chart object. */
const IS_POINTER: ExpressionSpecification = [
  "in",
  ["get", "kind"],
  ["literal", ["boat", "vessel", "arrow", "dot", "ring"]],
];
const CLUSTER_SYMBOL = JSON.stringify({ kind: "cluster", color: "accent" });

function createPathLayers(source: string, theme: ThemeName): LayerSpecification[] {
  const color: ExpressionSpecification = ["get", `${theme}Color`];
  const linePaint = {
    "line-color": color,
    "line-width": ["get", "widthPt"] as ExpressionSpecification,
    "line-opacity": OPACITY,
  };
  const roundLayout = { "line-cap": "round", "line-join": "round" } as const;
  return [
    {
      id: `${source}/fill`,
      type: "fill",
      source,
      filter: ["!=", ["get", "kind"], "line"],
      paint: { "fill-color": color, "fill-opacity": 0.08 },
    },
    {
      id: `${source}/casing`,
      type: "line",
      source,
      filter: ["all", ["==", ["get", "kind"], "line"], ["!", ["get", "isDashed"]]],
      layout: roundLayout,
      paint: {
        "line-color": PALETTES[theme].card,
        "line-width": ["+", ["get", "widthPt"], 2.5],
        "line-opacity": ["*", OPACITY, 0.8],
      },
    },
    {
      id: `${source}/solid`,
      type: "line",
      source,
      filter: ["!", ["get", "isDashed"]],
      layout: roundLayout,
      paint: linePaint,
    },
    {
      id: `${source}/dashed`,
      type: "line",
      source,
      filter: ["get", "isDashed"],
      layout: { "line-join": "round" },
      paint: { ...linePaint, "line-dasharray": [2.5, 2] },
    },
  ];
}

function createPointLayers(source: string, theme: ThemeName): SymbolLayerSpecification[] {
  const palette = PALETTES[theme];
  const image = getOverlayImageId(theme, ["get", "symbol"]);
  return [
    {
      id: `${source}/pills`,
      type: "symbol",
      source,
      filter: ["==", ["get", "kind"], "label"],
      layout: {
        "icon-image": image,
        "icon-text-fit": "width",
        "text-field": ["get", "text"],
        "text-font": FONTS.semibold,
        "text-size": LABEL_SIZE_PT,
        "text-max-width": 40,
      },
      paint: { "text-color": palette.text },
    },
    {
      id: `${source}/pointers`,
      type: "symbol",
      source,
      filter: IS_POINTER,
      layout: {
        "icon-image": image,
        "icon-rotate": ["coalesce", ["get", "headingDeg"], 0],
        "icon-rotation-alignment": "map",
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
      paint: { "icon-opacity": OPACITY },
    },
    {
      id: `${source}/markers`,
      type: "symbol",
      source,
      filter: ["==", ["get", "kind"], "pin"],
      // The negative padding leaves the image's shadow margin out of collisions.
      layout: { "icon-image": image, "icon-allow-overlap": true, "icon-padding": -4 },
      paint: { "icon-opacity": OPACITY },
    },
    {
      id: `${source}/clusters`,
      type: "symbol",
      source,
      filter: ["has", "point_count"],
      layout: {
        "icon-image": getOverlayImageId(theme, CLUSTER_SYMBOL),
        "icon-size": ["step", ["get", "point_count"], 1, 100, 1.15, 1000, 1.3],
        "icon-allow-overlap": true,
        "text-field": ["to-string", ["get", "point_count_abbreviated"]],
        "text-font": FONTS.semibold,
        "text-size": 13,
        "text-allow-overlap": true,
      },
      paint: { "text-color": palette.onAccent },
    },
  ];
}

/** Returns the layers that draw an overlay's shapes, from bottom to top. */
export function createShapeLayers({ points, paths }: OverlaySourceIds, theme: ThemeName): LayerSpecification[] {
  return [...createPathLayers(paths, theme), ...createPointLayers(points, theme)];
}

/** Returns the layer of the names beside an overlay's symbols. It is kept apart so that no name covers a hazard. */
export function createLabelLayer({ points }: OverlaySourceIds, theme: ThemeName): LayerSpecification {
  const { text, card } = PALETTES[theme];
  return {
    id: `${points}/labels`,
    type: "symbol",
    source: points,
    filter: ["has", "label"],
    layout: {
      "text-field": ["get", "label"],
      "text-font": FONTS.semibold,
      "text-size": LABEL_SIZE_PT,
      "text-max-width": 9,
      "text-padding": 0,
      "text-variable-anchor": ["top", "bottom", "left", "right"],
      "text-radial-offset": ["/", ["+", ["coalesce", ["get", "radiusPt"], 16], 7], LABEL_SIZE_PT],
    },
    paint: { "text-color": text, "text-halo-color": card, "text-halo-width": 1.5, "text-opacity": OPACITY },
  };
}
