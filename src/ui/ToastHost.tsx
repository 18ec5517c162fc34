import { usePathname } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { useIsSheetOpen } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { dismissToast, toastState } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";

const TOOLBAR_CLEARANCE = 78;

/** Shows the current toast where it covers neither the chart's toolbar nor a sheet's buttons. */
export function ToastHost() {
  const { toast } = useSnapshot(toastState);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnChart = usePathname() === "/";
  const isSheetOpen = useIsSheetOpen();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;

  const bottom = Math.max(insets.bottom, GUTTER.small) + (isOnChart ? TOOLBAR_CLEARANCE : 0);
  const { action } = toast;
  return (
    <View style={[styles.container, isOnChart && isSheetOpen ? { top: insets.top + 8 } : { bottom }]}>
      <View role={toast.isError ? "alert" : "status"} style={[styles.toast, { backgroundColor: colors.inverse }]}>
        <Text color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="headline" color="inverseAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: GUTTER.small,
    right: GUTTER.small,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingHorizontal: GUTTER.large, paddingVertical: GUTTER.small },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: GUTTER.large },
});
