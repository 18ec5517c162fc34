import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SortOrder } from "@/lists/sortRecords";
import { setSortOrder } from "@/lists/state";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const SORT_LABELS: Record<SortOrder, string> = { date: "Newest", name: "Name", distance: "Nearest" };

export function ListSummary({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View style={styles.summary}>
      <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

/** Each press moves to the next of `orders`. */
export function SortButton({ order, orders }: { order: SortOrder; orders: readonly SortOrder[] }) {
  const nextOrder = orders[orders.indexOf(order) + 1] ?? "date";
  return (
    <Touchable aria-label={`Sort: ${SORT_LABELS[order]}`} onPress={() => setSortOrder(nextOrder)} style={styles.sort}>
      <Icon glyph={ArrowUpDown} size={16} />
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.4}>
        {SORT_LABELS[order]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 8, marginVertical: -10 },
  text: { flex: 1 },
  sort: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 8 },
});
