import { FONT_FAMILIES } from "../style/fonts";

export type Context = CanvasRenderingContext2D;

/** A picture in points. `draw` receives a context whose origin is the picture's centre. */
export type Drawing = {
  widthPt: number;
  heightPt: number;
  draw(context: Context): void;
  /** For a picture that widens around text: the columns that stretch and the box that holds the text. */
  stretch?: { x: [number, number]; content: [left: number, top: number, right: number, bottom: number] };
};

export type PathStyle = { fill?: string; stroke?: string; widthPt?: number; dash?: number[] };

export function createContext(widthPx: number, heightPx: number): Context {
  const canvas = Object.assign(document.createElement("canvas"), { width: widthPx, height: heightPx });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D context of ${widthPx} x ${heightPx} pixels`);
  return context;
}

export function rasterizeDrawing({ widthPt, heightPt, draw }: Drawing, pixelRatio: number): ImageData {
  const context = createContext(widthPt * pixelRatio, heightPt * pixelRatio);
  context.scale(pixelRatio, pixelRatio);
  context.translate(widthPt / 2, heightPt / 2);
  context.lineCap = "round";
  context.lineJoin = "round";
  draw(context);
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

/** Fills, then strokes, the SVG path `pathData`. */
export function drawPath(
  context: Context,
  pathData: string,
  { fill, stroke, widthPt = 1, dash = [] }: PathStyle,
): void {
  const path = new Path2D(pathData);
  if (fill) {
    context.fillStyle = fill;
    context.fill(path);
  }
  if (stroke) {
    context.strokeStyle = stroke;
    context.lineWidth = widthPt;
    context.setLineDash(dash);
    context.stroke(path);
  }
}

export function getEllipsePath(radiusX: number, radiusY = radiusX, centerX = 0, centerY = 0): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function drawWithShadow(context: Context, color: string, draw: () => void): void {
  // Canvas shadows ignore the transform.
  const pixelRatio = context.getTransform().a;
  context.save();
  context.shadowColor = color;
  context.shadowBlur = 3 * pixelRatio;
  context.shadowOffsetY = pixelRatio;
  draw();
  context.restore();
}

export function drawCenteredText(
  context: Context,
  text: string,
  sizePt: number,
  color: string,
  maxWidthPt: number,
): void {
  context.font = `700 ${sizePt}px ${FONT_FAMILIES.join(",")}`;
  context.textAlign = "center";
  context.fillStyle = color;
  context.fillText(text, 0, sizePt * 0.36, maxWidthPt);
}
