import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import { useWindowClass } from "@/ui/layout";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  title: string;
  subtitle?: string;
  /** Quiet text at the end of the row. */
  value?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** A control or badge at the end. It receives its own presses. */
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  color?: ColorRole;
  isDisabled?: boolean;
};

function RowContent({ title, subtitle, value, icon, leading, hasChevron, color }: Props) {
  const { hasLargeText } = useWindowClass();
  return (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text variant={subtitle === undefined ? "body" : "headline"} color={color}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {value !== undefined && hasLargeText && <Text variant="secondary">{value}</Text>}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon glyph={ChevronRight} color="secondaryText" size={18} />}
    </>
  );
}

export function Row(props: Props) {
  const { onPress, trailing, isDisabled } = props;
  const content = <RowContent {...props} />;
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

type SwitchRowProps = Pick<Props, "title" | "subtitle" | "icon"> & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch. It is drawn here because the platforms' switches have a white thumb at night. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          isOn ? { backgroundColor: colors.accent, alignItems: "flex-end" } : { backgroundColor: colors.separator },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onAccent, boxShadow: `0 1px 3px ${colors.shadow}` }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER.small,
    paddingHorizontal: GUTTER.large - 2,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: "55%", textAlign: "right", fontVariant: ["tabular-nums"] },
  trailing: { paddingRight: 8 },
  track: { width: 51, height: 31, borderRadius: 16, padding: 2 },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
