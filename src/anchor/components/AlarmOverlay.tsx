import Anchor from "lucide-react-native/icons/anchor";
import BellRing from "lucide-react-native/icons/bell-ring";
import SatelliteDish from "lucide-react-native/icons/satellite-dish";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { acknowledgeAlarm } from "@/anchor/actions";
import { ALERT_TEXTS, type AlertKind, getAlertKind } from "@/anchor/alerts";
import { AlarmReadout } from "@/anchor/components/AlarmReadout";
import { useAnchorState } from "@/anchor/state";
import { DRAG_SNOOZE_MS, GPS_LOST_SNOOZE_MS } from "@/anchor/watch";
import { Icon, type IconGlyph } from "@/ui/Icon";
import { useWindowClass } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, useTheme } from "@/ui/theme";
import { MINUTE_MS } from "@/ui/time";
import { Touchable } from "@/ui/Touchable";

const ALERTS: Record<AlertKind, { icon: IconGlyph; buttonLabel: string; footnote: string }> = {
  drag: {
    icon: Anchor,
    buttonLabel: "Silence alarm",
    footnote: `The watch stays on. It sounds again in ${DRAG_SNOOZE_MS / MINUTE_MS} minutes if you are still outside.`,
  },
  gpsLost: {
    icon: SatelliteDish,
    buttonLabel: "Silence alarm",
    footnote: `The watch stays on. It sounds again in ${GPS_LOST_SNOOZE_MS / MINUTE_MS} minutes if there is still no GPS.`,
  },
  test: {
    icon: BellRing,
    buttonLabel: "Stop test",
    footnote: "Turn the volume up until it would wake you, and keep your phone on its charger.",
  },
};

/** The full-screen alarm. It is mounted above every screen, outside the router and the error boundary. */
export function AlarmOverlay() {
  const { watch, isTesting } = useAnchorState();
  const { name: theme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLandscapePhone } = useWindowClass();
  const kind = getAlertKind(watch, isTesting);
  useEffect(() => {
    // An open keyboard would cover the button.
    if (kind) Keyboard.dismiss();
  }, [kind]);
  if (!kind) return null;

  const { icon, buttonLabel, footnote } = ALERTS[kind];
  const { title, body } = ALERT_TEXTS[kind];
  const [background, foreground] =
    theme === "night" ? (["dangerTint", "danger"] as const) : (["danger", "onAccent"] as const);
  const padding = {
    paddingTop: insets.top + GUTTER.large,
    paddingBottom: insets.bottom + GUTTER.large,
    paddingLeft: insets.left + 24,
    paddingRight: insets.right + 24,
  };
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.screen, padding, { backgroundColor: colors[background] }]}
    >
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, isLandscapePhone && styles.columns]}>
        <View style={[styles.message, isLandscapePhone && styles.column]}>
          <Icon glyph={icon} color={foreground} size={isLandscapePhone ? 48 : 72} />
          <Text
            role="alert"
            variant="largeTitle"
            color={foreground}
            maxFontSizeMultiplier={1.3}
            style={styles.centered}
          >
            {title}
          </Text>
          <Text color={foreground} maxFontSizeMultiplier={1.5} style={styles.centered}>
            {body}
          </Text>
        </View>
        {watch && kind !== "test" && (
          <View style={isLandscapePhone && styles.column}>
            <AlarmReadout watch={watch} color={foreground} />
          </View>
        )}
      </ScrollView>
      <Text variant="secondary" color={foreground} maxFontSizeMultiplier={1.3} style={styles.centered}>
        {footnote}
      </Text>
      <Touchable
        onPress={() => void acknowledgeAlarm()}
        style={[styles.button, { backgroundColor: colors[foreground] }]}
      >
        <Text variant="title" color={background} maxFontSizeMultiplier={1.3}>
          {buttonLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: GUTTER.large },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GUTTER.small },
  message: { alignItems: "center", gap: GUTTER.small },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  centered: { textAlign: "center" },
  button: { minHeight: 76, borderRadius: RADIUS.floating, alignItems: "center", justifyContent: "center" },
});
