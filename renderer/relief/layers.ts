/** The style layers of relief, depth shading and fine contours. */
import type { ChartAppearance } from "@/chart/messages";
import { getShadingColors } from "@/layers/shading";
import type { ThemeName } from "@/ui/palette";
import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";
import { ANCHORS } from "../style/anchors";
import { bindLayer, interpolateByZoom } from "../style/expressions";
import { FONTS } from "../style/fonts";
import { CONTOUR_LAYER } from "./contours";
import { createReliefRamp, createShallowsRamp, createShadingRamp } from "./ramps";

export const SOURCE_IDS = { depth: "depth", hillshade: "hillshade", contours: "isobaths" } as const;

/** The tint of charted water that is shallower than the safety depth, over the relief. */
const RELIEF_CAUTION_COLORS: Record<ThemeName, string> = {
  day: "rgba(214, 238, 214, 0.7)",
  night: "rgba(84, 36, 16, 0.7)",
};

const CONTOUR_COLORS = {
  chart: { line: "#4F87AB", text: "#2F6488", halo: "rgba(255, 255, 255, 0.85)" },
  relief: { line: "#FFFFFF", text: "#FFFFFF", halo: "rgba(14, 52, 96, 0.7)" },
  night: { line: "#7A3E28", text: "#B0623F", halo: "#050303" },
};

function getVisibility(isVisible: boolean) {
  return { visibility: isVisible ? "visible" : "none" } as const;
}

function createFillLayers(appearance: ChartAppearance): LayerSpecification[] {
  const { layers, theme, safetyM } = appearance;
  const isColored = getVisibility(layers.relief || layers.shading);
  return [
    {
      id: "depth_colors",
      type: "color-relief",
      source: SOURCE_IDS.depth,
      layout: isColored,
      paint: { "color-relief-color": layers.shading ? createShadingRamp(appearance) : createReliefRamp(appearance) },
    },
    // The chart, not the interpolation, decides which water is unsafe.
    {
      ...bindLayer("charted_shallows", "depth_areas"),
      type: "fill",
      layout: isColored,
      filter: ["<", ["coalesce", ["get", "minM"], 0], safetyM],
      paint: {
        "fill-color": layers.shading ? getShadingColors(appearance).caution : RELIEF_CAUTION_COLORS[theme],
        "fill-antialias": false,
      },
    },
    {
      id: "depth_marks",
      type: "color-relief",
      source: SOURCE_IDS.depth,
      layout: getVisibility(layers.shading),
      paint: { "color-relief-color": createShallowsRamp(appearance) },
    },
    {
      id: "hillshade",
      type: "raster",
      source: SOURCE_IDS.hillshade,
      layout: getVisibility(layers.relief),
      paint: { "raster-fade-duration": 0, "raster-opacity": layers.shading ? 0.6 : 1 },
    },
  ];
}

function createContourLayers({
  layers,
  theme,
}: ChartAppearance): [lines: LayerSpecification, labels: LayerSpecification] {
  const dayColors = layers.relief && !layers.shading ? CONTOUR_COLORS.relief : CONTOUR_COLORS.chart;
  const colors = theme === "night" ? CONTOUR_COLORS.night : dayColors;
  const source = { source: SOURCE_IDS.contours, "source-layer": CONTOUR_LAYER };
  const selectByRank = (major: number, minor: number): ExpressionSpecification => [
    "case",
    ["get", "isMajor"],
    major,
    minor,
  ];
  return [
    {
      id: "fine_contours",
      type: "line",
      ...source,
      layout: { ...getVisibility(layers.bathy), "line-join": "round" },
      paint: {
        "line-color": colors.line,
        "line-opacity": selectByRank(0.7, 0.36),
        "line-width": interpolateByZoom(11, selectByRank(0.6, 0.45), 16, selectByRank(1.2, 0.7)),
      },
    },
    {
      id: "fine_contour_labels",
      type: "symbol",
      ...source,
      minzoom: 12,
      filter: ["any", ["get", "isMajor"], [">=", ["zoom"], 15]],
      layout: {
        ...getVisibility(layers.bathy),
        "symbol-placement": "line",
        "symbol-spacing": 220,
        "symbol-sort-key": selectByRank(0, 1),
        "text-field": ["to-string", ["get", "depth"]],
        "text-font": FONTS.medium,
        "text-size": 10.5,
        "text-padding": 10,
        "text-max-angle": 30,
      },
      paint: { "text-color": colors.text, "text-halo-color": colors.halo, "text-halo-width": 1.2 },
    },
  ];
}

/** Returns the layers from bottom to top, each with the anchor that it goes below. */
export function createReliefLayers(appearance: ChartAppearance): { layer: LayerSpecification; anchor: string }[] {
  const [lines, labels] = createContourLayers(appearance);
  return [
    ...createFillLayers(appearance).map((layer) => ({ layer, anchor: ANCHORS.waterFills })),
    { layer: lines, anchor: ANCHORS.waterLines },
    { layer: labels, anchor: ANCHORS.waterLabels },
  ];
}
