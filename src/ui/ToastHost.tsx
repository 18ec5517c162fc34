import { usePathname } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { sheetState, useIsSheetOpen } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { GUTTER, RADIUS, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { dismissToast, toastState } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";

const TOAST_HEIGHT = 52;

/** Returns a position at which the toast covers neither the chart's controls nor a sheet's buttons. */
function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { chartMargins } = useSnapshot(toastState);
  const { coveredPt } = useSnapshot(sheetState);
  const isOnChart = usePathname() === "/";
  const isSheetOpen = useIsSheetOpen();
  const bottom = Math.max(insets.bottom, GUTTER.small);
  const left = insets.left + GUTTER.small;
  const right = insets.right + GUTTER.small;

  if (!isOnChart) return { bottom, left, right };
  if (!isSheetOpen) return { ...chartMargins };
  if (coveredPt.left > 0) return { bottom, left: coveredPt.left + GUTTER.small, right };
  const top = insets.top + 8;
  const overlapsSheetHeader = height - coveredPt.bottom < top + TOAST_HEIGHT;
  return { top, left, right: right + (overlapsSheetHeader ? TOUCH_TARGET : 0) };
}

export function ToastHost() {
  const { toast } = useSnapshot(toastState);
  const { colors } = useTheme();
  const position = useToastPosition();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;

  const { action } = toast;
  return (
    <View style={[styles.container, position]}>
      <View role={toast.isError ? "alert" : "status"} style={[styles.toast, { backgroundColor: colors.inverse }]}>
        <Text color="onInverse" maxFontSizeMultiplier={1.4} style={styles.message}>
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
            <Text variant="headline" color="inverseAccent" maxFontSizeMultiplier={1.4}>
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
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    minHeight: TOAST_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingHorizontal: GUTTER.large, paddingVertical: GUTTER.small },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: GUTTER.large },
});
