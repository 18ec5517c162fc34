import { createContext, type ReactNode, use } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palette";
import { MaxFontScaleContext, Text } from "@/ui/Text";
import { GUTTER, RADIUS, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "accentTint", foreground: "accent" },
  danger: { background: "dangerTint", foreground: "danger" },
  plain: { background: null, foreground: "accent" },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
};

const IsInsideRowContext = createContext(false);

export function Button({ label, onPress, variant = "primary", icon, isDisabled, isBusy }: Props) {
  const { colors } = useTheme();
  const maxFontScale = Math.min(use(MaxFontScaleContext), 1.5);
  const isInsideRow = use(IsInsideRowContext);
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isInsideRow && styles.stretched,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon glyph={icon} color={foreground} size={20} />
      )}
      <Text variant="headline" color={foreground} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out buttons side by side at equal size, and wraps them when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }) {
  return (
    <View style={styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.cell}>
              <IsInsideRowContext value>{child}</IsInsideRowContext>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: GUTTER.small,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
  stretched: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: GUTTER.small },
  cell: { flexGrow: 1, flexBasis: 120 },
});
