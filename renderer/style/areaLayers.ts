/** The fills and lines of the chart. Each function returns layers from bottom to top. */
import type { ChartAppearance } from "@/chart/messages";
import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";
import { getChartImageId } from "../images/resolver";
import { ANCHORS, createAnchorLayer } from "./anchors";
import { CHART_COLORS, type ChartColors } from "./chartColors";
import { bindLayer, interpolateByZoom, IS_DANGEROUS, IS_LINE, IS_POINT, IS_POLYGON, matchKind } from "./expressions";

/** Just below NOAA's 6, 18 and 30 ft contours and its 2, 5 and 10 m contours. */
const BAND_LIMITS_M = { shallowest: 1.7, shallow: 4.9, deep: 9 };
/** An area of unknown least depth is drawn as the shallowest. */
const LEAST_DEPTH_M: ExpressionSpecification = ["coalesce", ["get", "minM"], 0];
const ROUND_LINE = { "line-join": "round", "line-cap": "round" } as const;

function getOceanColor(colors: ChartColors): ExpressionSpecification {
  return [
    "step",
    LEAST_DEPTH_M,
    colors.waterShallow,
    200,
    colors.oceanSlope,
    1000,
    colors.waterDeep,
    3000,
    colors.oceanFloor,
  ];
}

/** Zoomed out, the overview is a world map. Zoomed in, it turns grey and hatched, since it is no chart. */
export function createOverviewLayers({ theme }: ChartAppearance): LayerSpecification[] {
  const colors = CHART_COLORS[theme];
  const isLand = matchKind("land");
  const color = interpolateByZoom(6, ["case", isLand, colors.land, getOceanColor(colors)], 8, [
    "case",
    isLand,
    colors.unchartedLand,
    colors.uncharted,
  ]);
  return [
    { id: "background", type: "background", paint: { "background-color": colors.uncharted } },
    {
      ...bindLayer("overview_areas"),
      type: "fill",
      filter: ["!", isLand],
      paint: { "fill-color": color, "fill-antialias": false },
    },
    {
      ...bindLayer("uncharted", "overview_areas"),
      type: "fill",
      minzoom: 7,
      paint: {
        "fill-pattern": getChartImageId(theme, "hatch"),
        "fill-opacity": interpolateByZoom(7, 0, 8, 1),
      },
    },
    { ...bindLayer("overview_land", "overview_areas"), type: "fill", filter: isLand, paint: { "fill-color": color } },
    {
      ...bindLayer("overview_coastline", "overview_areas"),
      type: "line",
      filter: isLand,
      paint: { "line-color": colors.coastline, "line-width": 0.6, "line-opacity": 0.7 },
    },
  ];
}

export function createWaterLayers({ theme, safetyM, layers }: ChartAppearance): LayerSpecification[] {
  const colors = CHART_COLORS[theme];
  // Water shallower than the safety depth is never drawn in a deep band.
  const shallowLimitM = Math.max(BAND_LIMITS_M.shallow, safetyM);
  const deepLimitM = shallowLimitM + BAND_LIMITS_M.deep - BAND_LIMITS_M.shallow;
  const bandColor: ExpressionSpecification = [
    "step",
    LEAST_DEPTH_M,
    // A small-scale chart has one area from the shore to 18 m or more.
    ["case", [">", ["coalesce", ["get", "maxM"], 0], deepLimitM], colors.waterShallow, colors.waterShallowest],
    BAND_LIMITS_M.shallowest,
    colors.waterShallow,
    shallowLimitM,
    colors.waterDeep,
    deepLimitM,
    colors.waterDeepest,
  ];
  const isSafetyContour: ExpressionSpecification = [
    "all",
    ["has", "depthM"],
    ["<", ["get", "shallowerM"], safetyM],
    [">=", ["get", "depthM"], safetyM],
  ];
  return [
    // Antialiasing would show the borders between tiles and between cells.
    { ...bindLayer("coverage"), type: "fill", paint: { "fill-color": colors.waterShallow, "fill-antialias": false } },
    {
      ...bindLayer("depth_areas"),
      type: "fill",
      paint: {
        // Zoomed out, charted water takes the colours of the overview around it.
        "fill-color": interpolateByZoom(6, getOceanColor(colors), 7.5, bandColor),
        "fill-antialias": false,
      },
    },
    createAnchorLayer(ANCHORS.waterFills),
    {
      ...bindLayer("drying_areas", "depth_areas"),
      type: "fill",
      filter: ["<", LEAST_DEPTH_M, 0],
      paint: { "fill-color": colors.drying },
    },
    {
      ...bindLayer("unsurveyed_areas", "depth_areas"),
      type: "fill",
      filter: matchKind("unsurveyed"),
      paint: { "fill-color": colors.uncharted },
    },
    {
      ...bindLayer("contours"),
      type: "line",
      layout: ROUND_LINE,
      paint: {
        "line-color": colors.contour,
        "line-width": interpolateByZoom(9, 0.35, 13, 0.6, 16, 1),
        "line-opacity": layers.bathy ? 0 : layers.relief ? 0.45 : 1,
      },
    },
    createAnchorLayer(ANCHORS.waterLines),
    {
      ...bindLayer("safety_contour", "contours"),
      type: "line",
      filter: isSafetyContour,
      layout: ROUND_LINE,
      paint: { "line-color": colors.safetyContour, "line-width": interpolateByZoom(9, 0.3, 12, 0.8, 16, 1.6) },
    },
    {
      ...bindLayer("hazard_areas"),
      type: "fill",
      filter: ["all", IS_POLYGON, IS_DANGEROUS],
      paint: { "fill-color": colors.waterShallowest, "fill-opacity": 0.35 },
    },
    {
      ...bindLayer("hazard_limits", "hazard_areas"),
      type: "line",
      layout: ROUND_LINE,
      paint: {
        "line-color": colors.ink,
        "line-width": interpolateByZoom(11, 0.6, 15, 1.2),
        "line-dasharray": [0.1, 2.5],
        "line-opacity": 0.7,
      },
    },
    {
      ...bindLayer("zones"),
      type: "line",
      minzoom: 12,
      paint: {
        "line-color": colors.zone,
        "line-width": interpolateByZoom(12, 0.6, 16, 1.2),
        "line-dasharray": [5, 4],
        "line-opacity": interpolateByZoom(12, 0.25, 14, 0.55),
      },
    },
  ];
}

export function createLandLayers({ theme }: ChartAppearance): LayerSpecification[] {
  const colors = CHART_COLORS[theme];
  const coverColor: ExpressionSpecification = [
    "match",
    ["get", "kind"],
    "built_up",
    colors.builtUp,
    "marsh",
    colors.marsh,
    colors.waterShallow,
  ];
  return [
    { ...bindLayer("land"), type: "fill", filter: IS_POLYGON, paint: { "fill-color": colors.land } },
    { ...bindLayer("land_cover"), type: "fill", filter: IS_POLYGON, paint: { "fill-color": coverColor } },
    {
      ...bindLayer("coastline"),
      type: "line",
      layout: ROUND_LINE,
      paint: { "line-color": colors.coastline, "line-width": interpolateByZoom(6, 0.3, 11, 0.6, 16, 1.3) },
    },
    {
      ...bindLayer("islets", "land"),
      type: "circle",
      minzoom: 9,
      filter: IS_POINT,
      paint: {
        "circle-color": colors.land,
        "circle-radius": interpolateByZoom(10, 0.5, 16, 3),
        "circle-stroke-color": colors.coastline,
        "circle-stroke-width": 0.9,
      },
    },
    {
      ...bindLayer("structure_areas", "structures"),
      type: "fill",
      filter: IS_POLYGON,
      paint: { "fill-color": colors.structure },
    },
    {
      ...bindLayer("structure_lines", "structures"),
      type: "line",
      filter: IS_LINE,
      paint: { "line-color": colors.coastline, "line-width": interpolateByZoom(12, 0.5, 15, 1.2, 18, 3.5) },
    },
    {
      ...bindLayer("structure_points", "structures"),
      type: "circle",
      minzoom: 13,
      filter: IS_POINT,
      paint: { "circle-color": colors.coastline, "circle-radius": interpolateByZoom(13, 1, 17, 3) },
    },
    {
      ...bindLayer("bridge_areas", "bridges"),
      type: "fill",
      filter: IS_POLYGON,
      paint: { "fill-color": colors.structure, "fill-opacity": 0.75, "fill-outline-color": colors.coastline },
    },
    {
      ...bindLayer("bridge_lines", "bridges"),
      type: "line",
      filter: ["all", IS_LINE, matchKind("bridge")],
      paint: { "line-color": colors.coastline, "line-width": interpolateByZoom(11, 1.2, 16, 4) },
    },
    {
      ...bindLayer("overhead_lines", "bridges"),
      type: "line",
      filter: ["!", matchKind("bridge")],
      paint: { "line-color": colors.ink, "line-width": 1, "line-dasharray": [6, 2, 1, 2] },
    },
  ];
}
