import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Separator } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { useWindowClass } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  id: string;
  title: string;
  subtitle: string;
  value?: string;
  leading: ReactNode;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
  onDelete(): void;
};

export function RecordRow({
  id,
  title,
  subtitle,
  value,
  leading,
  isSelected,
  isFirst,
  isLast,
  onPress,
  onDelete,
}: Props) {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowClass();
  const isSelecting = isSelected !== undefined;
  const renderDeleteButton = () => (
    <Touchable
      aria-label={`Delete ${title}`}
      onPress={onDelete}
      style={[styles.delete, { backgroundColor: colors.danger }]}
    >
      <Icon glyph={Trash} color="onAccent" />
    </Touchable>
  );
  return (
    <View style={[styles.container, { backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}>
      {/* The key keeps a recycled row from inheriting another record's open swipe. */}
      <Swipeable
        key={id}
        enabled={!isSelecting}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        childrenContainerStyle={{ backgroundColor: colors.card }}
      >
        <Touchable
          role={isSelecting ? "checkbox" : "button"}
          aria-checked={isSelected}
          accessibilityActions={[{ name: "delete", label: "Delete" }]}
          onAccessibilityAction={onDelete}
          onPress={onPress}
          style={styles.row}
        >
          {isSelecting && (
            <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? "accent" : "secondaryText"} size={24} />
          )}
          {leading}
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={hasLargeText ? 4 : 2}>
              {title}
            </Text>
            <Text variant="secondary">{subtitle}</Text>
            {value !== undefined && hasLargeText && <Text variant="secondary">{value}</Text>}
          </View>
          {value !== undefined && !hasLargeText && <Text variant="secondary">{value}</Text>}
        </Touchable>
        {/* Out of the flow: FlashList ignores a height change of 1 pt when a row stops being the first. */}
        {!isFirst && (
          <View style={styles.separator}>
            <Separator />
          </View>
        )}
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  separator: { position: "absolute", top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER.small,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
  delete: { width: 62, alignItems: "center", justifyContent: "center" },
});
