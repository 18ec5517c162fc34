import type { ThemeName } from "@/ui/palette";
import { CHART_COLORS } from "../style/chartColors";
import { drawPath, getEllipsePath, type Drawing } from "./canvas";

/** A symbol of U.S. Chart No. 1, section K. `dangerRadii` are those of the dotted danger line around it. */
type HazardSymbol = { lines?: string; solid?: string; dangerRadii?: [number, number] };

const CROSS = "M-4 0H4M0-4V4";
const AWASH_DOTS = [-2.6, 2.6].flatMap((x) => [-2.6, 2.6].map((y) => getEllipsePath(0.8, 0.8, x, y))).join("");
const ASTERISK = "M-4 0H4M-2-3.5L2 3.5M2-3.5L-2 3.5";
const SUNKEN_WRECK = "M-6.5 0H6.5M0-4V4M-3.6-2.5V2.5M3.6-2.5V2.5";
const VISIBLE_WRECK: HazardSymbol = { lines: "M-8 4H8M0 1L2.5-6", solid: "M-5 4L-7.5-2.5 6 4Z" };
const FISH = "M-5.5-2Q1 5 5.5 0Q1-5-5.5 2";

function getRockSymbol(waterLevel: string): HazardSymbol {
  if (waterLevel === "dry") return { solid: getEllipsePath(2.2) };
  if (waterLevel === "covers") return { lines: ASTERISK };
  return { lines: CROSS, solid: waterLevel === "awash" ? AWASH_DOTS : undefined };
}

function getHazardSymbol(kind: string, waterLevel: string): HazardSymbol {
  const isVisible = waterLevel === "dry" || waterLevel === "covers" || waterLevel === "awash";
  switch (kind) {
    case "rock":
      return getRockSymbol(waterLevel);
    case "wreck":
      return isVisible ? VISIBLE_WRECK : { lines: SUNKEN_WRECK, dangerRadii: [9, 6] };
    case "foul":
      return { lines: "M-4-1.5H4.5M-4.5 1.5H4M-1-4L-2 4M2-4L1 4" };
    case "fish_haven":
    case "fish_trap":
    case "marine_farm":
      return { lines: FISH, dangerRadii: [9, 6] };
    default:
      return { solid: getEllipsePath(isVisible ? 1.8 : 0.9), dangerRadii: [5, 5] };
  }
}

/** `parts` are the hazard's `kind`, `waterLevel` and `isDangerous`. */
export function createHazardDrawing([kind = "", waterLevel = "", isDangerous]: string[], theme: ThemeName): Drawing {
  const { ink, halo, waterShallowest } = CHART_COLORS[theme];
  const { lines = "", solid = "", dangerRadii } = getHazardSymbol(kind, waterLevel);
  return {
    widthPt: kind === "rock" ? 12 : 22,
    heightPt: kind === "rock" ? 12 : 16,
    draw(context) {
      drawPath(context, lines + solid, { stroke: `${halo}B3`, widthPt: 2.6 });
      if (dangerRadii && (isDangerous === "true" || kind === "obstruction")) {
        const fill = isDangerous === "true" ? waterShallowest : undefined;
        drawPath(context, getEllipsePath(...dangerRadii), { fill, stroke: ink, widthPt: 1.1, dash: [0.01, 2.4] });
      }
      drawPath(context, lines, { stroke: ink, widthPt: 1.1 });
      drawPath(context, solid, { fill: ink });
    },
  };
}
