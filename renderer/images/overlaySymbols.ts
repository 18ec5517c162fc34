import type { ShapeColor } from "@/chart/messages";
import { PALETTES, type ThemeName } from "@/ui/palette";
import { resolveColor } from "../style/colors";
import { drawCenteredText, drawPath, drawWithShadow, getEllipsePath, type Context, type Drawing } from "./canvas";
import { drawIcon } from "./icons";

export const PIN_RADII_PT = { small: 10, normal: 13, large: 18 };

export type OverlaySymbol = { color: ShapeColor } & (
  | { kind: "pin"; size: keyof typeof PIN_RADII_PT; icon?: string; text?: string }
  | { kind: "dot"; isHollow: boolean }
  | { kind: "boat" | "vessel"; hasHeading: boolean }
  | { kind: "arrow" | "ring" | "pill" | "cluster" }
);

const RIM_PT = 2;
const SHADOW_MARGIN_PT = 4;

export function createOverlayDrawing(symbol: OverlaySymbol, theme: ThemeName): Drawing {
  const { card, onAccent, shadow } = PALETTES[theme];
  const color = resolveColor(symbol.color, theme);

  const createSquare = (radiusPt: number, draw: Drawing["draw"]): Drawing => {
    const sizePt = 2 * (radiusPt + RIM_PT + SHADOW_MARGIN_PT);
    return { widthPt: sizePt, heightPt: sizePt, draw };
  };
  const drawWithRim = (context: Context, pathData: string, fill = color, rim = card) => {
    drawWithShadow(context, shadow, () => drawPath(context, pathData, { stroke: rim, widthPt: 2 * RIM_PT }));
    drawPath(context, pathData, { fill });
  };

  switch (symbol.kind) {
    case "pin": {
      const radiusPt = PIN_RADII_PT[symbol.size];
      return createSquare(radiusPt, (context) => {
        drawWithRim(context, getEllipsePath(radiusPt));
        if (symbol.text) drawCenteredText(context, symbol.text, radiusPt * 1.1, onAccent, radiusPt * 1.6);
        else drawIcon(context, symbol.icon ?? "pin", radiusPt * 1.3, onAccent);
      });
    }
    case "cluster":
      return createSquare(15, (context) => drawWithRim(context, getEllipsePath(15)));
    case "dot":
      return createSquare(6, (context) =>
        symbol.isHollow
          ? drawWithRim(context, getEllipsePath(4), card, color)
          : drawWithRim(context, getEllipsePath(6)),
      );
    case "ring":
      return createSquare(14, (context) => {
        drawPath(context, getEllipsePath(16), { fill: `${color}1F`, stroke: card, widthPt: 5 });
        drawPath(context, getEllipsePath(16), { stroke: color, widthPt: 2.5 });
      });
    case "boat":
      return createSquare(16, (context) => {
        drawPath(context, getEllipsePath(20), { fill: `${color}26` });
        drawWithRim(context, symbol.hasHeading ? "M0-13L9 10 0 5.5-9 10Z" : getEllipsePath(7));
      });
    case "vessel":
      return createSquare(10, (context) =>
        drawWithRim(context, symbol.hasHeading ? "M0-10Q5-5 5 1V8H-5V1Q-5-5 0-10Z" : getEllipsePath(4.5)),
      );
    case "arrow":
      return createSquare(6, (context) => {
        const pathData = "M0 8V-8M-4.5-3L0-8 4.5-3";
        drawPath(context, pathData, { stroke: `${card}99`, widthPt: 4 });
        drawPath(context, pathData, { stroke: color, widthPt: 2 });
      });
    case "pill":
      return {
        widthPt: 24,
        heightPt: 22,
        draw: (context) =>
          drawPath(context, "M-1-10H1A10 10 0 0 1 1 10H-1A10 10 0 0 1-1-10Z", {
            fill: card,
            stroke: color,
            widthPt: 1.5,
          }),
        stretch: { x: [11, 13], content: [8, 0, 16, 22] },
      };
  }
}
