import type { ThemeName } from "@/ui/palette";
import { CHART_COLORS, getAidColor } from "../style/chartColors";
import { drawPath, getEllipsePath, type Context, type Drawing } from "./canvas";

/** An outline around the charted position, and the y of its top and bottom. */
type Body = { pathData: string; top: number; bottom: number };

const PILLAR: Body = { pathData: "M-5.5 5L-2.2 1-0.6-8H2.6L2.8 1 5.5 5Z", top: -8, bottom: 5 };
const BUOY_BODIES = new Map<string, Body>([
  ["cone", { pathData: "M-5 5L0.8-7.5 5 5Z", top: -7.5, bottom: 5 }],
  ["can", { pathData: "M-4.8 5L-3.4-5H4.8L3.8 5Z", top: -5, bottom: 5 }],
  ["sphere", { pathData: "M-3.8 5A5.5 5.5 0 1 1 3.8 5Z", top: -4.5, bottom: 5 }],
  ["spar", { pathData: "M-2.2 5L-0.6-9H2.8L1.4 5Z", top: -9, bottom: 5 }],
  ["barrel", { pathData: "M-4 5A4 4.2 0 0 1-4-2.5H4A4 4.2 0 0 1 4 5Z", top: -2.5, bottom: 5 }],
  ["super", { pathData: "M-7.5 5L-5.5-1H5.5L7.5 5Z", top: -1, bottom: 5 }],
]);

const STAKE: Body = { pathData: "M-1.8 5V-8H1.8V5Z", top: -8, bottom: 5 };
const TOWER: Body = { pathData: "M-4.5 5L-2.5-8H2.5L4.5 5Z", top: -8, bottom: 5 };
const BEACON_BODIES = new Map<string, Body>([
  ["triangle", { pathData: "M-5.5 0L0-9.5 5.5 0Z", top: -9.5, bottom: 0 }],
  ["square", { pathData: "M-4.2 0V-8.4H4.2V0Z", top: -8.4, bottom: 0 }],
  ["tower", TOWER],
  ["lattice", TOWER],
  ["cairn", { pathData: "M-5.5 5Q-5-5 0-5T5.5 5Z", top: -5, bottom: 5 }],
]);

const getUpConePath = (y: number) => `M-2.6 ${y}L0 ${y - 3.8} 2.6 ${y}Z`;
const getDownConePath = (y: number) => `M-2.6 ${y - 3.8}L0 ${y} 2.6 ${y - 3.8}Z`;
/** Drawn upwards from the origin. */
const TOPMARKS = new Map([
  ["north", getUpConePath(-1) + getUpConePath(-5.3)],
  ["south", getDownConePath(-1) + getDownConePath(-5.3)],
  ["east", getDownConePath(-1) + getUpConePath(-5.3)],
  ["west", getUpConePath(-1) + getDownConePath(-5.3)],
  ["isolated_danger", getEllipsePath(1.8, 1.8, 0, -2.8) + getEllipsePath(1.8, 1.8, 0, -7)],
]);

const LIGHT_FLARE = "M0 0L10.5 6.2A3.1 3.1 0 1 1 6.2 10.5Z";
const LIGHT_STAR = "M0-6L1.5-2 5.7-1.9 2.4 0.8 3.5 4.9 0 2.5-3.5 4.9-2.4 0.8-5.7-1.9-1.5-2Z";

function paintBands(context: Context, { pathData, top, bottom }: Body, colors: string[], isStriped: boolean): void {
  context.save();
  context.clip(new Path2D(pathData));
  colors.forEach((color, index) => {
    const fraction = index / colors.length;
    context.fillStyle = color;
    if (isStriped) context.fillRect(index === 0 ? -8 : -4 + 9 * fraction, top, 16, bottom - top);
    else context.fillRect(-8, top + (bottom - top) * fraction, 16, bottom - top);
  });
  context.restore();
}

/** `parts` are the aid's `kind`, `shape`, `colors` and `purpose`, each empty if unknown. */
export function createAidDrawing(
  [kind, shape = "", colorNames = "", purpose = ""]: string[],
  theme: ThemeName,
): Drawing {
  const { ink, halo } = CHART_COLORS[theme];
  const isBeacon = kind === "beacon";
  const buoyShape = kind === "mooring" ? "barrel" : shape;
  const body = isBeacon ? (BEACON_BODIES.get(shape) ?? STAKE) : (BUOY_BODIES.get(buoyShape) ?? PILLAR);
  const base = isBeacon ? `M0 ${body.bottom}V5M-3.5 5H3.5` : "M-6.5 5H6.5";
  const colors = colorNames.split(",").map((name) => getAidColor(name, theme));
  const topmark = TOPMARKS.get(purpose);

  function draw(context: Context): void {
    if (kind === "light") {
      drawPath(context, LIGHT_STAR, { stroke: `${halo}B3`, widthPt: 2.5 });
      return drawPath(context, LIGHT_STAR, { fill: ink });
    }
    drawPath(context, body.pathData + base, { stroke: `${halo}B3`, widthPt: 2.6 });
    paintBands(context, body, colors, purpose === "safe_water");
    drawPath(context, body.pathData, { stroke: `${ink}B3`, widthPt: 0.7 });
    drawPath(context, base, { stroke: ink, widthPt: 1 });
    if (kind === "mooring") drawPath(context, getEllipsePath(1.6, 1.6, 0, -4.2), { stroke: ink });
    if (!topmark) return;
    context.translate(isBeacon ? 0 : 1, body.top);
    drawPath(context, topmark, { fill: ink });
  }
  return { widthPt: 18, heightPt: topmark ? 38 : 22, draw };
}

/** The flare that marks a lit aid. Charts show a white light in yellow. */
export function createFlareDrawing(colorName: string, theme: ThemeName): Drawing {
  const color = getAidColor(colorName === "white" ? "yellow" : colorName, theme);
  const style = { fill: `${color}99`, stroke: color, widthPt: 0.7 };
  return { widthPt: 28, heightPt: 28, draw: (context) => drawPath(context, LIGHT_FLARE, style) };
}
