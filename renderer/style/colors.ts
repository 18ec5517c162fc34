import type { ShapeColor } from "@/chart/messages";
import { adaptColor, PALETTES, type ColorRole, type ThemeName } from "@/ui/palette";

function isColorRole(color: ShapeColor): color is ColorRole {
  return !color.startsWith("#");
}

export function resolveColor(color: ShapeColor, theme: ThemeName): string {
  return isColorRole(color) ? PALETTES[theme][color] : adaptColor(color, theme);
}
