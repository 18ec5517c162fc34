import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { type Quantity, toText } from "@/geo/units";
import { IsCompactContext, useWindowClass } from "@/ui/layout";
import type { ColorRole } from "@/ui/palette";
import { MaxFontScaleContext, Text } from "@/ui/Text";

type Props = {
  label: string;
  quantity: Quantity | null;
  color?: ColorRole;
  labelPrefix?: ReactNode;
  /** The unit identifies the value, so a compact card shows no label. */
  isLabelOptional?: boolean;
};

/** A large value with a quieter unit. A null quantity shows a dash. */
export function Stat({ label, quantity, color, labelPrefix, isLabelOptional }: Props) {
  const isCompact = use(IsCompactContext);
  const { isNarrow } = useWindowClass();
  const isInline = isCompact && isLabelOptional;
  const maxFontScale = Math.min(use(MaxFontScaleContext), isCompact ? 1.2 : 1.4);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${quantity ? toText(quantity) : "unknown"}`}
      style={isInline && styles.label}
    >
      {isInline && quantity ? (
        labelPrefix
      ) : (
        <View style={styles.label}>
          {labelPrefix}
          <Text variant="caption" maxFontSizeMultiplier={maxFontScale}>
            {label}
          </Text>
        </View>
      )}
      <Text
        variant="value"
        color={quantity ? color : "secondaryText"}
        maxFontSizeMultiplier={maxFontScale}
        style={[isNarrow && styles.narrowValue, isCompact && styles.compactValue]}
      >
        {quantity?.value ?? "–"}
        {!!quantity?.unit && (
          <Text variant="secondary" maxFontSizeMultiplier={maxFontScale} style={styles.unit}>
            {`\u2009${quantity.unit}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: 4 },
  narrowValue: { fontSize: 22 },
  compactValue: { fontSize: 20 },
  unit: { fontWeight: "400" },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
});
