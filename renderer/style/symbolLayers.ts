/** The text and symbols of the chart, from bottom to top. A higher layer wins a collision. */
import type { ChartAppearance } from "@/chart/messages";
import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from "maplibre-gl";
import { getChartImageId } from "../images/resolver";
import { CHART_COLORS } from "./chartColors";
import { bindLayer, formatRoundedDown, interpolateByZoom, IS_DANGEROUS, IS_POINT, matchKind } from "./expressions";
import { FONTS } from "./fonts";

type Layout = SymbolLayerSpecification["layout"];
type Paint = SymbolLayerSpecification["paint"];

const IS_DRYING_ROCK: ExpressionSpecification = [
  "all",
  matchKind("rock"),
  ["in", ["get", "waterLevel"], ["literal", ["covers", "dry"]]],
];
const BESIDE_SYMBOL: Layout = {
  "text-variable-anchor": ["left", "right", "top", "bottom"],
  "text-justify": "auto",
  "text-padding": 1,
};

function createTextPaint(color: string, haloColor: string): Paint {
  return { "text-color": color, "text-halo-color": haloColor, "text-halo-width": 1.2, "text-halo-blur": 0.4 };
}

/** Text on the water turns light over the day theme's dark relief. */
function createWaterTextPaint({ theme, layers }: ChartAppearance, color: string): Paint {
  const { halo, waterDeepest } = CHART_COLORS[theme];
  return layers.relief && !layers.shading && theme === "day"
    ? createTextPaint(halo, "#12396699")
    : createTextPaint(color, `${waterDeepest}80`);
}

export function createSoundingLayers(appearance: ChartAppearance): LayerSpecification[] {
  const { sounding, ink } = CHART_COLORS[appearance.theme];
  const layout: Layout = {
    "text-field": formatRoundedDown("depthM", appearance.depthUnit),
    "text-size": interpolateByZoom(10, 10.5, 13, 11.5, 16, 14),
    "text-padding": interpolateByZoom(10, 8, 13, 6, 15, 4),
    "symbol-sort-key": ["get", "depthM"],
  };
  const isUnsafe: ExpressionSpecification = ["<", ["get", "depthM"], appearance.safetyM];
  return [
    {
      ...bindLayer("seabed"),
      type: "symbol",
      minzoom: 14,
      layout: { "text-field": ["get", "label"], "text-font": FONTS.italic, "text-size": 10.5, "text-padding": 8 },
      paint: createWaterTextPaint(appearance, sounding),
    },
    {
      ...bindLayer("soundings"),
      type: "symbol",
      filter: ["!", isUnsafe],
      layout: { ...layout, "text-font": FONTS.italic },
      paint: createWaterTextPaint(appearance, sounding),
    },
    {
      ...bindLayer("unsafe_soundings", "soundings"),
      type: "symbol",
      minzoom: 11,
      filter: isUnsafe,
      layout: { ...layout, "text-font": FONTS.italic },
      paint: createWaterTextPaint(appearance, ink),
    },
  ];
}

export function createNameLayers(appearance: ChartAppearance): LayerSpecification[] {
  const { landName, waterName, land } = CHART_COLORS[appearance.theme];
  const layout: Layout = {
    "text-field": ["get", "name"],
    "text-max-width": 5,
    "text-line-height": 1.15,
    "text-padding": interpolateByZoom(9, 10, 12, 0),
    "symbol-sort-key": ["get", "rank"],
    // A name moves aside for a rock rather than disappear.
    "text-variable-anchor": [
      "center",
      "top",
      "bottom",
      "left",
      "right",
      "top-left",
      "top-right",
      "bottom-left",
      "bottom-right",
    ],
    "text-radial-offset": ["case", matchKind("island"), 1.6, 0.9],
  };
  const landLayout: Layout = {
    ...layout,
    "text-font": FONTS.medium,
    "text-size": interpolateByZoom(4, 11, 12, 12, 16, 15),
  };
  const landPaint = createTextPaint(landName, `${land}E6`);
  return [
    { ...bindLayer("overview_names"), type: "symbol", layout: { ...landLayout, "text-padding": 14 }, paint: landPaint },
    {
      ...bindLayer("water_names", "names"),
      type: "symbol",
      filter: matchKind("water"),
      layout: {
        ...layout,
        "text-font": FONTS.italic,
        "text-size": interpolateByZoom(8, 11, 12, 12, 16, 15),
        "text-letter-spacing": 0.04,
      },
      paint: createWaterTextPaint(appearance, waterName),
    },
    {
      ...bindLayer("land_names", "names"),
      type: "symbol",
      filter: ["!", matchKind("water")],
      layout: landLayout,
      paint: landPaint,
    },
  ];
}

export function createPoiLayers({ theme, layers }: ChartAppearance): LayerSpecification[] {
  const { poi, card } = CHART_COLORS[theme];
  return [
    {
      ...bindLayer("pois"),
      type: "symbol",
      layout: {
        ...BESIDE_SYMBOL,
        visibility: layers.poi ? "visible" : "none",
        "icon-image": getChartImageId(theme, "poi", ["get", "kind"]),
        "icon-size": interpolateByZoom(11, 0.8, 14, 1),
        "icon-padding": interpolateByZoom(11, 8, 14, 0),
        "symbol-sort-key": ["match", ["get", "kind"], "ramp", 0, "fuel", 1, "marina", 2, 3],
        "text-field": ["step", ["zoom"], "", 14, ["get", "name"]],
        "text-font": FONTS.medium,
        "text-size": 11.5,
        "text-max-width": 8,
        "text-radial-offset": 1.25,
        "text-optional": true,
      },
      paint: createTextPaint(poi, card),
    },
  ];
}

/** The depths of hazards, the clearances of bridges and the numbers and lights of aids. */
export function createAnnotationLayers(appearance: ChartAppearance): LayerSpecification[] {
  const { depthUnit, theme } = appearance;
  const { ink, card } = CHART_COLORS[theme];
  const paint = createWaterTextPaint(appearance, ink);
  const aidNumber: ExpressionSpecification = ["case", ["has", "label"], ["concat", "“", ["get", "label"], "”"], ""];
  const aidLight: ExpressionSpecification = ["case", ["has", "light"], ["concat", "\n", ["get", "light"]], ""];
  return [
    {
      ...bindLayer("aid_labels", "aids"),
      type: "symbol",
      minzoom: 13,
      layout: {
        ...BESIDE_SYMBOL,
        // The flare is at the lower right.
        "text-variable-anchor": ["right", "bottom", "bottom-left", "top-right"],
        "text-field": ["step", ["zoom"], aidNumber, 14, ["concat", aidNumber, aidLight]],
        "text-font": FONTS.medium,
        "text-size": 10.5,
        "text-radial-offset": 1.1,
      },
      paint,
    },
    {
      ...bindLayer("hazard_depths", "hazards"),
      type: "symbol",
      minzoom: 14,
      filter: ["has", "depthM"],
      layout: {
        ...BESIDE_SYMBOL,
        "text-field": ["concat", "(", formatRoundedDown("depthM", depthUnit), ")"],
        "text-font": FONTS.italic,
        "text-size": 11,
        "text-radial-offset": ["case", matchKind("rock"), 0.7, 1.15],
        "symbol-sort-key": ["get", "depthM"],
      },
      paint,
    },
    {
      ...bindLayer("bridge_labels", "bridges"),
      type: "symbol",
      minzoom: 13,
      filter: ["all", IS_POINT, ["has", "clearanceM"]],
      layout: {
        "text-field": ["concat", "Clearance ", formatRoundedDown("clearanceM", depthUnit), ` ${depthUnit}`],
        "text-font": FONTS.semibold,
        "text-size": 11,
        "text-variable-anchor": ["center", "top", "bottom"],
        "symbol-sort-key": ["get", "clearanceM"],
      },
      paint: createTextPaint(ink, card),
    },
  ];
}

/** Dangers and aids are always drawn, and every label gives way to them. */
export function createMarkLayers({ theme }: ChartAppearance): LayerSpecification[] {
  const hazardLayout: Layout = {
    "icon-image": getChartImageId(theme, "hazard", ["get", "kind"], ["get", "waterLevel"], ["get", "isDangerous"]),
    "icon-size": interpolateByZoom(10, 0.45, 12, 0.7, 14, 1, 17, 1.3),
    "icon-padding": -1,
  };
  const aidLayout: Layout = {
    "icon-size": interpolateByZoom(8, 0.45, 11, 0.6, 13, 0.92, 17, 1.4),
    "icon-allow-overlap": true,
  };
  return [
    {
      ...bindLayer("deep_hazards", "hazards"),
      type: "symbol",
      minzoom: 10,
      filter: ["!", IS_DANGEROUS],
      layout: hazardLayout,
      paint: { "icon-opacity": 0.75 },
    },
    {
      ...bindLayer("light_flares", "aids"),
      type: "symbol",
      minzoom: 13,
      filter: ["has", "light"],
      layout: {
        ...aidLayout,
        "icon-image": getChartImageId(theme, "flare", ["coalesce", ["get", "lightColor"], "white"]),
        "icon-ignore-placement": true,
      },
    },
    {
      ...bindLayer("drying_rocks", "hazards"),
      type: "symbol",
      filter: ["all", IS_DANGEROUS, IS_DRYING_ROCK],
      // Hundreds line a rocky shore. Zoomed out, one stands for the rocks that touch it; no label displaces one.
      layout: {
        ...hazardLayout,
        "icon-allow-overlap": ["step", ["zoom"], false, 14, true],
        "icon-padding": ["step", ["zoom"], 2, 14, -2],
      },
      paint: { "icon-opacity": interpolateByZoom(12, 0.75, 14, 1) },
    },
    {
      ...bindLayer("hazards"),
      type: "symbol",
      minzoom: 7,
      filter: ["all", IS_DANGEROUS, ["!", IS_DRYING_ROCK]],
      layout: { ...hazardLayout, "icon-allow-overlap": true },
    },
    {
      ...bindLayer("aids"),
      type: "symbol",
      layout: {
        ...aidLayout,
        "icon-image": getChartImageId(
          theme,
          "aid",
          ["get", "kind"],
          ["get", "shape"],
          ["get", "colors"],
          ["get", "purpose"],
        ),
        "icon-padding": -2,
      },
    },
  ];
}
