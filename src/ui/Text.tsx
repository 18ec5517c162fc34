import { createContext, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ColorRole } from "@/ui/palette";
import { useTheme } from "@/ui/theme";

export type TextVariant = keyof typeof variants;
export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorRole };

/** The default limit on the phone's text size setting, lowered where text would hide the chart. */
export const MaxFontScaleContext = createContext(2);

export function Text({ variant = "body", color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const defaultColor = variant === "secondary" || variant === "caption" ? "secondaryText" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[variants[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  largeTitle: { fontSize: 32, fontWeight: "700", letterSpacing: -0.6 },
  title: { fontSize: 24, fontWeight: "700", letterSpacing: -0.5 },
  value: { fontSize: 26, fontWeight: "700", letterSpacing: -0.5, fontVariant: ["tabular-nums"] },
  headline: { fontSize: 17, fontWeight: "600", letterSpacing: -0.3 },
  body: { fontSize: 17, letterSpacing: -0.3 },
  label: { fontSize: 15, fontWeight: "600", letterSpacing: -0.2 },
  secondary: { fontSize: 15, letterSpacing: -0.2 },
  caption: { fontSize: 13, fontWeight: "600", letterSpacing: -0.1 },
});
