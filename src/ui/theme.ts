import type { ViewStyle } from "react-native";
import { proxy, useSnapshot } from "valtio";

import { type Palette, PALETTES, type ThemeName } from "@/ui/palette";

export const RADIUS = { card: 16, floating: 24, sheet: 28 };
export const GUTTER = { small: 12, large: 16 };
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;

/** The theme in effect. settings/themeSchedule keeps it current. */
export const themeState = proxy<{ name: ThemeName }>({ name: "day" });

export function useTheme(): { name: ThemeName; colors: Palette } {
  const { name } = useSnapshot(themeState);
  return { name, colors: PALETTES[name] };
}

/** The surface of a control that floats above the chart. */
export function useFloatingStyle(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.card, borderRadius: RADIUS.floating, boxShadow: `0 2px 12px ${colors.shadow}` };
}
