import type { ThemeName } from "@/ui/palette";
import { CHART_COLORS } from "../style/chartColors";
import { createAidDrawing, createFlareDrawing } from "./aidSymbols";
import { drawPath, type Drawing } from "./canvas";
import { createHazardDrawing } from "./hazardSymbols";
import { drawIcon } from "./icons";

const ROUNDED_SQUARE = "M-5-10H5Q10-10 10-5V5Q10 10 5 10H-5Q-10 10-10 5V-5Q-10-10-5-10Z";

/** A POI is a light square, so that it is not taken for a waypoint's coloured disc. */
function createPoiDrawing(category: string, theme: ThemeName): Drawing {
  const { card, poi } = CHART_COLORS[theme];
  return {
    widthPt: 22,
    heightPt: 22,
    draw(context) {
      drawPath(context, ROUNDED_SQUARE, { fill: card, stroke: `${poi}99`, widthPt: 1 });
      drawIcon(context, category, 13.5, poi);
    },
  };
}

function createHatchDrawing(theme: ThemeName): Drawing {
  const style = { stroke: CHART_COLORS[theme].hatch, widthPt: 0.6 };
  return {
    widthPt: 16,
    heightPt: 16,
    draw: (context) => drawPath(context, "M-16 16L16-16M-16 0L0-16M0 16L16 0", style),
  };
}

/** Returns the symbol `name`, varied by the tile properties in `parts`. */
export function createChartDrawing([name, ...parts]: string[], theme: ThemeName): Drawing | null {
  switch (name) {
    case "aid":
      return createAidDrawing(parts, theme);
    case "flare":
      return createFlareDrawing(parts[0] ?? "", theme);
    case "hazard":
      return createHazardDrawing(parts, theme);
    case "poi":
      return createPoiDrawing(parts[0] ?? "", theme);
    case "hatch":
      return createHatchDrawing(theme);
    default:
      return null;
  }
}
