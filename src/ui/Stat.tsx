import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Quantity, toText } from "@/geo/units";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";

type Props = { label: string; quantity: Quantity | null; color?: ColorRole; labelPrefix?: ReactNode };

/** A large value with a quieter unit. A null quantity shows a dash. */
export function Stat({ label, quantity, color, labelPrefix }: Props) {
  return (
    <View accessible role="group" aria-label={`${label} ${quantity ? toText(quantity) : "unknown"}`}>
      <View style={styles.label}>
        {labelPrefix}
        <Text variant="caption">{label}</Text>
      </View>
      <Text variant="value" color={quantity ? color : "secondaryText"} maxFontSizeMultiplier={1.5}>
        {quantity?.value ?? "–"}
        {!!quantity?.unit && (
          <Text variant="secondary" maxFontSizeMultiplier={1.5} style={styles.unit}>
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
  unit: { fontWeight: "400" },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GUTTER.small,
    rowGap: 4,
  },
});
