import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, TOUCH_TARGET, useTheme } from "@/ui/theme";
import type { ToastAction } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";

const TONES = {
  info: { icon: Info, foreground: "accent", background: "accentTint" },
  success: { icon: CircleCheck, foreground: "success", background: "successTint" },
  warning: { icon: TriangleAlert, foreground: "warning", background: "warningTint" },
  danger: { icon: CircleAlert, foreground: "danger", background: "dangerTint" },
} satisfies Record<string, { icon: IconGlyph; foreground: ColorRole; background: ColorRole }>;

type Tone = keyof typeof TONES;
type Props = { tone?: Tone; title: string; detail?: string; icon?: IconGlyph; action?: ToastAction };

/** An inline message with an optional next step. */
export function Notice({ tone = "info", title, detail, icon, action }: Props) {
  const { colors } = useTheme();
  const { icon: defaultIcon, foreground, background } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon ?? defaultIcon} color={foreground} size={20} />
      <View style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="secondary" color="text">
            {detail}
          </Text>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A small label, such as "Premium" or "Sample data". */
export function Badge({ label, tone = "warning", icon }: { label: string; tone?: Tone; icon?: IconGlyph }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size={13} />}
      <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: GUTTER.small, borderRadius: RADIUS.card },
  texts: { flex: 1, gap: 2, paddingTop: 1 },
  action: { minHeight: TOUCH_TARGET, paddingVertical: 10, marginBottom: -10, marginTop: -4, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 12,
  },
});
