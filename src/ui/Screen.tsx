import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Icon } from "@/ui/Icon";
import { useWindowClass } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = {
  title?: string;
  /** Null hides the back button. */
  backLabel?: string | null;
  onBack?(): void;
  headerAction?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * A full screen with a large title, which moves beside the back button in landscape.
 * Children are stacked with the standard gap.
 */
export function Screen({
  title,
  backLabel = "Back",
  onBack = goBack,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: Props) {
  const { isShort, isLandscapePhone: isTitleInHeader } = useWindowClass();
  const heading = title !== undefined && (
    <Text role="heading" variant={isTitleInHeader ? "title" : "largeTitle"} maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
  const content = (
    <>
      {!isTitleInHeader && heading}
      {children}
    </>
  );
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: useTheme().colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.column]}>
        <View style={[styles.header, !isShort && styles.tallHeader]}>
          {backLabel !== null && (
            <Touchable aria-label={backLabel} onPress={() => onBack()} style={styles.back}>
              <Icon glyph={ChevronLeft} size={24} />
              <Text color="accent" maxFontSizeMultiplier={1.4}>
                {backLabel}
              </Text>
            </Touchable>
          )}
          <View style={styles.headerTitle}>{isTitleInHeader && heading}</View>
          {headerAction}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollEnd]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{content}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: 640, alignSelf: "center" },
  header: { minHeight: GUTTER.small, flexDirection: "row", alignItems: "center", paddingHorizontal: 8 },
  tallHeader: { minHeight: 48 },
  headerTitle: { flex: 1, paddingHorizontal: 8 },
  back: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 2, paddingRight: GUTTER.large },
  content: { paddingHorizontal: GUTTER.large, gap: GUTTER.small },
  scrollEnd: { paddingBottom: 24 },
  footer: { paddingHorizontal: GUTTER.large, paddingVertical: GUTTER.small, gap: 8 },
});
