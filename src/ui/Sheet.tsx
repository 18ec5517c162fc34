import BottomSheet from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayoutHeight, useWindowClass } from "@/ui/layout";
import { closeSheet, IsInsideSheetContext, sheetState } from "@/ui/sheets";
import { SheetTitle } from "@/ui/SheetTitle";
import { GUTTER, RADIUS, useTheme } from "@/ui/theme";

const SIDE_PANEL_WIDTH = 390;
const HANDLE_HEIGHT = 14;
/** The share of the window that a sheet takes at first; the user can drag a longer one higher. */
const HEIGHT_SHARES = { short: 0.36, half: 0.52, tall: 0.78, full: 1 };

type Props = {
  title: string;
  subtitle?: string;
  /** The height at first, at most. `full` is fixed, whatever the content. */
  size?: keyof typeof HEIGHT_SHARES;
  /** Replaces closeSheet for the close button and Android's Back, and turns swipe-to-close off. */
  onClose?(): void;
  headerAction?: ReactNode;
  /** Stays visible above the scrolling content. */
  header?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A sheet above the chart that fits its content; a side panel in a wide window. Children are stacked with a gap. */
export function Sheet({ title, subtitle, size = "tall", onClose, headerAction, header, footer, children }: Props) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [contentHeight, measureContent] = useLayoutHeight();
  const [lastFooterHeight, measureFooter] = useLayoutHeight();
  const footerHeight = footer ? lastFooterHeight : 0;
  const stopIndex = useSharedValue(0);
  const close = onClose ?? closeSheet;

  const { isWide: isSidePanel } = useWindowClass();
  const topInset = insets.top + 8;
  const maxHeight = windowSize.height - topInset;
  const fixedHeight = HANDLE_HEIGHT + headerHeight + footerHeight;
  const fullHeight = size === "full" ? maxHeight : Math.min(maxHeight, fixedHeight + contentHeight);
  const preferredHeight = Math.round(Math.max(windowSize.height * HEIGHT_SHARES[size], fixedHeight + 140));
  const hasTwoStops = !isSidePanel && fullHeight > preferredHeight + 48;
  const restingHeight = hasTwoStops ? preferredHeight : fullHeight;
  const panelWidth = Math.min(SIDE_PANEL_WIDTH, windowSize.width * 0.55);
  const panelLeft = insets.left + GUTTER.small;
  const isMeasured = headerHeight > 0 && contentHeight > 0 && (!footer || footerHeight > 0);
  const isOverflowing = fixedHeight + contentHeight > restingHeight;
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, GUTTER.large) };

  // The box ends at the window's edge at either stop, so that the footer stays on screen.
  const boxStyle = useAnimatedStyle(
    () => ({ maxHeight: interpolate(stopIndex.get(), [0, 1], [restingHeight, fullHeight], "clamp") - HANDLE_HEIGHT }),
    [restingHeight, fullHeight],
  );

  useEffect(() => {
    if (!isMeasured) return;
    sheetState.coveredPt = isSidePanel
      ? { bottom: 0, left: panelLeft + panelWidth }
      : { bottom: restingHeight, left: 0 };
  }, [isMeasured, isSidePanel, panelLeft, panelWidth, restingHeight]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );

  return (
    <BottomSheet
      // After a rotation the library can keep a position from the old window, so the sheet is laid out anew.
      key={windowSize.width}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={hasTwoStops ? [restingHeight, fullHeight] : [restingHeight]}
      enableDynamicSizing={false}
      enablePanDownToClose={!onClose}
      // Beyond the scroll threshold of both platforms, so that a scroll view in the sheet takes the touch first.
      activeOffsetY={[-20, 20]}
      onClose={close}
      animatedIndex={stopIndex}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={[
        styles.sheet,
        isSidePanel && styles.sidePanel,
        { backgroundColor: colors.background, boxShadow: `0 0 12px ${colors.shadow}` },
      ]}
      containerStyle={isSidePanel && { marginLeft: insets.left, width: panelWidth + 2 * GUTTER.small }}
    >
      <IsInsideSheetContext value>
        <Animated.View role="dialog" aria-label={title} style={[styles.fill, boxStyle]}>
          <View onLayout={measureHeader} style={styles.header}>
            <SheetTitle title={title} subtitle={subtitle} action={headerAction} onClose={close} />
            {header}
          </View>
          {/* BottomSheetScrollView would scroll only at the higher stop. The header drags the sheet. */}
          <ScrollView keyboardShouldPersistTaps="handled">
            <View onLayout={measureContent} style={[styles.content, !footer && bottomPadding]}>
              {children}
            </View>
          </ScrollView>
          {!!footer && (
            <View
              onLayout={measureFooter}
              style={[
                styles.footer,
                bottomPadding,
                { borderColor: isOverflowing ? colors.separator : colors.background },
              ]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
      </IsInsideSheetContext>
    </BottomSheet>
  );
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useTheme().colors.secondaryText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  // The margin leaves room for the shadow, which the container clips.
  sidePanel: { marginHorizontal: GUTTER.small },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  grip: { width: 36, height: 5, borderRadius: 3, opacity: 0.4 },
  header: { paddingHorizontal: GUTTER.large, paddingBottom: GUTTER.small, gap: 8 },
  content: { paddingHorizontal: GUTTER.large, paddingBottom: 6, gap: GUTTER.small },
  footer: { paddingHorizontal: GUTTER.large, paddingTop: 8, borderTopWidth: 1, gap: 8 },
});
