import { Children, Fragment, type ReactNode, use } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { IsCompactContext } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, useFloatingStyle, useTheme } from "@/ui/theme";

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props) {
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: useTheme().colors.card }, style]}>{children}</View>
  );
}

/** A card above the chart, such as the recording card. */
export function FloatingCard({ children, style }: Props) {
  const isCompact = use(IsCompactContext);
  return <View style={[useFloatingStyle(), styles.floating, isCompact && styles.compact, style]}>{children}</View>;
}

export function Separator() {
  return <View style={[styles.separator, { backgroundColor: useTheme().colors.separator }]} />;
}

/** A card of rows with separators between them, and an optional heading and footnote. */
export function RowGroup({ title, footnote, children }: { title?: string; footnote?: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.note}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="secondary" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  padded: { paddingHorizontal: GUTTER.large - 2, paddingVertical: GUTTER.small, gap: 8 },
  floating: { paddingHorizontal: GUTTER.large, paddingVertical: 10, gap: 8 },
  compact: { paddingVertical: 6, gap: 4, borderRadius: RADIUS.card },
  separator: { height: 1, marginHorizontal: GUTTER.large - 2 },
  group: { gap: 6 },
  note: { paddingHorizontal: 4 },
});
