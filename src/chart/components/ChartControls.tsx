import Menu from "lucide-react-native/icons/menu";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { setControlInsets } from "@/chart/camera";
import { BottomControls } from "@/chart/components/BottomControls";
import { MenuSheet } from "@/chart/components/MenuSheet";
import { StatusCards } from "@/chart/components/StatusCards";
import { FLOATING_BUTTON_SIZE, FloatingButton } from "@/ui/IconButton";
import { useWindowClass } from "@/ui/layout";
import { openSheet, useIsSheetOpen } from "@/ui/sheets";
import { MaxFontScaleContext } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { WeatherChip } from "@/weather/components/WeatherChip";

const MAX_FONT_SCALE = 1.3;
const MAX_CARD_COLUMN_WIDTH = 360;
const CARD_COLUMN_WIDTH_SHARE = 0.44;

/**
 * Everything that floats above the chart, in one flex layout, so that a card cannot cover a control.
 * Hidden, but still mounted, while a sheet is open: the sheet's subject gets the rest of the chart.
 */
export function ChartControls() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isWide } = useWindowClass();
  const isSheetOpen = useIsSheetOpen();
  const [cardsHeight, setCardsHeight] = useState(0);
  const margins = {
    top: Math.max(insets.top, GUTTER.small),
    bottom: Math.max(insets.bottom, GUTTER.small),
    left: insets.left + GUTTER.small,
    right: insets.right + GUTTER.small,
  };
  const columnWidth = Math.min(MAX_CARD_COLUMN_WIDTH, (width - margins.left - margins.right) * CARD_COLUMN_WIDTH_SHARE);
  const coveredTop = margins.top + (isSheetOpen ? 0 : FLOATING_BUTTON_SIZE + (isWide ? 0 : cardsHeight));
  const coveredLeft = isWide && cardsHeight > 0 ? margins.left + columnWidth : 0;
  useEffect(() => setControlInsets({ top: coveredTop, left: coveredLeft }), [coveredTop, coveredLeft]);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={[styles.container, margins, isSheetOpen && styles.hidden]}>
        <View style={styles.bar}>
          <FloatingButton icon={Menu} label="Menu" onPress={() => openSheet(<MenuSheet />)} />
          <WeatherChip />
        </View>
        <View style={[styles.fill, isWide && styles.columns]}>
          <View style={isWide ? [styles.cardColumn, { width: columnWidth }] : styles.fill}>
            <StatusCards onHeightChange={setCardsHeight} />
          </View>
          <BottomControls margins={{ ...margins, left: margins.left + (isWide ? columnWidth + GUTTER.small : 0) }} />
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", pointerEvents: "box-none" },
  hidden: { display: "none" },
  bar: { flexDirection: "row", justifyContent: "space-between", gap: 8, zIndex: 1, pointerEvents: "box-none" },
  fill: { flex: 1, pointerEvents: "box-none" },
  columns: { flexDirection: "row", gap: GUTTER.small },
  cardColumn: { pointerEvents: "box-none" },
});
