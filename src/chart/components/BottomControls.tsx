import CloudSun from "lucide-react-native/icons/cloud-sun";
import Layers from "lucide-react-native/icons/layers";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Ruler from "lucide-react-native/icons/ruler";
import Search from "lucide-react-native/icons/search";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AnchorButton } from "@/anchor/components/AnchorButton";
import { setControlInsets } from "@/chart/camera";
import { CompassButton, ZoomControl } from "@/chart/components/CameraControls";
import { ScaleBar } from "@/chart/components/ScaleBar";
import type { Insets } from "@/chart/messages";
import { LayerLegend } from "@/layers/components/LayerLegend";
import { LayersSheet } from "@/layers/components/LayersSheet";
import { PositionButton } from "@/location/components/PositionButton";
import { requestPosition } from "@/location/position";
import { MeasureSheet } from "@/measure/components/MeasureSheet";
import { SearchSheet } from "@/search/components/SearchSheet";
import { RecordButton } from "@/tracks/components/RecordButton";
import { FLOATING_BUTTON_SIZE, FloatingButton } from "@/ui/IconButton";
import { useLayoutHeight, useWindowClass } from "@/ui/layout";
import { openSheet } from "@/ui/sheets";
import { GUTTER, useFloatingStyle } from "@/ui/theme";
import { setChartToastMargins } from "@/ui/toast";
import { ToolbarButton } from "@/ui/ToolbarButton";
import { saveWaypoint } from "@/waypoints/actions";
import { WeatherLayer } from "@/weather/components/WeatherLayer";
import { WeatherSheet } from "@/weather/components/WeatherSheet";

async function markBoatPosition(): Promise<void> {
  const fix = await requestPosition();
  if (fix) await saveWaypoint({ lat: fix.lat, lon: fix.lon });
}

/** `margins` is the distance from each edge of the window. In a short window the buttons form a row. */
export function BottomControls({ margins: { bottom, left, right } }: { margins: Insets }) {
  const floatingStyle = useFloatingStyle();
  const { isWide, isShort: isRow } = useWindowClass();
  const isLegendAboveButtons = isRow && !isWide;
  const [toolsHeight, measureTools] = useLayoutHeight();

  useEffect(() => {
    const buttonClearance = FLOATING_BUTTON_SIZE + 8;
    const coveredBottom = bottom + toolsHeight + (isRow ? buttonClearance : 0);
    setControlInsets({ bottom: coveredBottom });
    setChartToastMargins({
      bottom: coveredBottom + GUTTER.small,
      left,
      right: right + buttonClearance,
    });
  }, [bottom, left, right, toolsHeight, isRow]);

  return (
    <View style={[styles.container, isWide && styles.column]}>
      {isLegendAboveButtons && (
        <View style={styles.raisedLegend}>
          <LayerLegend />
        </View>
      )}
      <View style={styles.sides}>
        <View style={styles.legends}>
          {!isLegendAboveButtons && <LayerLegend />}
          <ScaleBar />
        </View>
        <View style={styles.buttons}>
          <CompassButton />
          <View style={[styles.buttons, isRow && styles.buttonRow]}>
            <ZoomControl isRow={isRow} />
            <PositionButton />
            <FloatingButton
              icon={MapPinPlus}
              label="Mark my position"
              color="onAccent"
              background="accent"
              onPress={markBoatPosition}
            />
          </View>
        </View>
      </View>
      <View style={styles.tools} onLayout={measureTools}>
        <WeatherLayer />
        <View role="toolbar" aria-label="Chart tools" style={[floatingStyle, styles.toolbar]}>
          <ToolbarButton icon={Layers} label="Layers" onPress={() => openSheet(<LayersSheet />)} />
          <ToolbarButton icon={Search} label="Search" onPress={() => openSheet(<SearchSheet />)} />
          <ToolbarButton icon={Ruler} label="Measure" onPress={() => openSheet(<MeasureSheet />)} />
          <RecordButton />
          <AnchorButton />
          <ToolbarButton icon={CloudSun} label="Weather" onPress={() => openSheet(<WeatherSheet />)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GUTTER.small, pointerEvents: "box-none" },
  column: { flex: 1, justifyContent: "flex-end", maxWidth: 420, marginLeft: "auto" },
  sides: { flexDirection: "row", alignItems: "flex-end", gap: 8, pointerEvents: "box-none" },
  raisedLegend: { alignItems: "flex-start", marginBottom: -6, pointerEvents: "none" },
  legends: { flex: 1, alignItems: "flex-start", gap: 8, pointerEvents: "box-none" },
  buttons: { alignItems: "flex-end", gap: 10, pointerEvents: "box-none" },
  buttonRow: { flexDirection: "row", gap: 6 },
  tools: { gap: 8, pointerEvents: "box-none" },
  toolbar: { flexDirection: "row", paddingHorizontal: 4 },
});
