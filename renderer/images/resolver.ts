import type { ThemeName } from "@/ui/palette";
import type { ExpressionSpecification, MapLibreMap } from "maplibre-gl";
import { rasterizeDrawing, type Drawing } from "./canvas";
import { createChartDrawing } from "./chartSymbols";
import { createOverlayDrawing } from "./overlaySymbols";

type Text = string | ExpressionSpecification;

const IMAGE_ID_PATTERN = /^(overlay|chart)\|(day|night)\|(.*)$/s;

/** `symbolJson` is a serialised OverlaySymbol. */
export function getOverlayImageId(theme: ThemeName, symbolJson: Text): ExpressionSpecification {
  return ["concat", `overlay|${theme}|`, symbolJson];
}

/** `parts` are a symbol name and its arguments; see `createChartDrawing`. */
export function getChartImageId(theme: ThemeName, ...parts: Text[]): ExpressionSpecification {
  return ["concat", `chart|${theme}`, ...parts.flatMap((part) => ["|", part])];
}

function createDrawing(imageId: string): Drawing | null {
  const [, family, themeName, description] = IMAGE_ID_PATTERN.exec(imageId) ?? [];
  if (description === undefined) return null;
  const theme = themeName === "night" ? "night" : "day";
  return family === "overlay"
    ? createOverlayDrawing(JSON.parse(description), theme)
    : createChartDrawing(description.split("|"), theme);
}

/** Draws each image when a layer first needs it. An image's id describes it completely, so there is no sprite sheet. */
export function resolveImagesOnDemand(map: MapLibreMap): void {
  const pixelRatio = Math.max(2, Math.ceil(window.devicePixelRatio));
  const toPixels = <T extends number[]>(points: T) => points.map((value) => value * pixelRatio) as T;
  map.setMissingStyleImageResolver((imageId) => {
    const drawing = createDrawing(imageId);
    if (!drawing || map.hasImage(imageId)) return;
    const { stretch } = drawing;
    const stretchOptions = stretch && { stretchX: [toPixels(stretch.x)], content: toPixels(stretch.content) };
    map.addImage(imageId, rasterizeDrawing(drawing, pixelRatio), { pixelRatio, ...stretchOptions });
  });
}
