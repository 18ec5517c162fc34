import { type ComponentRef, type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { formatTime } from "@/ui/time";
import { Touchable } from "@/ui/Touchable";

const COLUMN_WIDTH = 48;
const ROW_HEIGHT = 21;
const TALL_ROW_HEIGHT = 28;
const MAX_FONT_SCALE = 1.5;

export type HourRow<T> = {
  label: string;
  /** A string is set as text; null is an unknown value. */
  render(item: T): ReactNode;
  /** Makes the cells of the row tall, bold and tinted. */
  getTint?(item: T): ColorRole;
};

type Props<T> = {
  label: string;
  items: readonly T[];
  rows: readonly HourRow<T>[];
  getTimeMs(item: T): number;
  describeItem(item: T): string;
  /** -1 for none. */
  selectedIndex: number;
  /** The column that is scrolled into view at first. */
  initialIndex: number;
  onSelect(item: T): void;
  /** A last row that spans all columns. */
  footer?: { label: string; height: number; render(width: number): ReactNode };
};

/** A table with one selectable column an hour, which scrolls beside its row labels. */
export function HourColumns<T>(props: Props<T>) {
  const { label, items, rows, getTimeMs, describeItem, selectedIndex, initialIndex, onSelect, footer } = props;
  const { colors } = useTheme();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scale = Math.max(1, Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale));
  const columnWidth = COLUMN_WIDTH * scale;
  const allRows: HourRow<T>[] = [{ label: "", render: (item) => formatTime(getTimeMs(item)) }, ...rows];
  const getHeight = ({ getTint }: HourRow<T>) => (getTint ? TALL_ROW_HEIGHT : ROW_HEIGHT) * scale;
  const labels = [...allRows.map((row) => ({ ...row, height: getHeight(row) })), ...(footer ? [footer] : [])];

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.labels}>
        {labels.map((row, index) => (
          <View key={index} style={[styles.label, { height: row.height }]}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {row.label}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollTo({ x: initialIndex * columnWidth, animated: false })}
      >
        <View>
          <View role="radiogroup" aria-label={label} style={styles.columns}>
            {items.map((item, index) => (
              <Touchable
                key={getTimeMs(item)}
                role="radio"
                aria-checked={index === selectedIndex}
                aria-label={`${formatTime(getTimeMs(item))}, ${describeItem(item)}`}
                onPress={() => onSelect(item)}
                style={[
                  styles.column,
                  { width: columnWidth, borderColor: index === selectedIndex ? colors.accent : "transparent" },
                ]}
              >
                {allRows.map((row, rowIndex) => (
                  <Cell
                    key={rowIndex}
                    content={row.render(item)}
                    tint={row.getTint?.(item)}
                    height={getHeight(row)}
                    isHeading={rowIndex === 0}
                  />
                ))}
              </Touchable>
            ))}
          </View>
          {footer?.render(items.length * columnWidth)}
        </View>
      </ScrollView>
    </View>
  );
}

type CellProps = { content: ReactNode; tint: ColorRole | undefined; height: number; isHeading: boolean };

function Cell({ content, tint, height, isHeading }: CellProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cell, { height }, tint && { backgroundColor: colors[tint] }]}>
      {typeof content === "object" && content !== null ? (
        content
      ) : (
        <Text
          variant={isHeading ? "caption" : tint ? "label" : "secondary"}
          color={isHeading ? "secondaryText" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.value}
        >
          {content ?? "–"}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: "row", gap: 4, marginVertical: -4, marginRight: -14 },
  labels: { paddingTop: 4 },
  label: { justifyContent: "center" },
  columns: { flexDirection: "row" },
  column: { borderWidth: 1.5, borderRadius: 10, paddingVertical: 2.5, paddingHorizontal: 1 },
  cell: { alignItems: "center", justifyContent: "center", borderRadius: 7 },
  value: { fontVariant: ["tabular-nums"] },
});
