import type { ThemeName } from "@/ui/palette";
import type { Drawing } from "./canvas";

export function createChartDrawing(_parts: string[], _theme: ThemeName): Drawing | null {
  return null;
}
