import CloudSun from "lucide-react-native/icons/cloud-sun";
import Layers from "lucide-react-native/icons/layers";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Ruler from "lucide-react-native/icons/ruler";
import Search from "lucide-react-native/icons/search";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnchorButton } from "@/anchor/components/AnchorButton";
import { setControlInsets } from "@/chart/camera";
import { CompassButton, ZoomControl } from "@/chart/components/CameraControls";
import { ScaleBar } from "@/chart/components/ScaleBar";
import { LayerLegend } from "@/layers/components/LayerLegend";
import { LayersSheet } from "@/layers/components/LayersSheet";
import { PositionButton } from "@/location/components/PositionButton";
import { requestPosition } from "@/location/position";
import { MeasureSheet } from "@/measure/components/MeasureSheet";
import { SearchSheet } from "@/search/components/SearchSheet";
import { RecordButton } from "@/tracks/components/RecordButton";
import { FloatingButton } from "@/ui/IconButton";
import { openSheet, useIsSheetOpen } from "@/ui/sheets";
import { GUTTER, useFloatingStyle } from "@/ui/theme";
import { ToolbarButton } from "@/ui/ToolbarButton";
import { saveWaypoint } from "@/waypoints/actions";
import { WeatherLayer } from "@/weather/components/WeatherLayer";
import { WeatherSheet } from "@/weather/components/WeatherSheet";

/** Below this window height the buttons form a row, so that the cards at the top do not cover them. */
const MIN_COLUMN_WINDOW_HEIGHT = 640;

async function markBoatPosition(): Promise<void> {
  const fix = await requestPosition();
  if (fix) await saveWaypoint({ lat: fix.lat, lon: fix.lon });
}

/** Hidden, but still mounted, while a sheet is open. */
export function BottomControls() {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const floatingStyle = useFloatingStyle();
  const isRow = useWindowDimensions().height < MIN_COLUMN_WINDOW_HEIGHT;
  const bottom = Math.max(insets.bottom, GUTTER.small);
  return (
    <View
      style={[
        styles.container,
        { bottom, left: insets.left + GUTTER.small, right: insets.right + GUTTER.small },
        isSheetOpen && styles.hidden,
      ]}
    >
      <View style={styles.sides}>
        <View style={styles.legends}>
          <LayerLegend />
          <ScaleBar />
        </View>
        <View style={[styles.buttons, isRow && styles.buttonRow]}>
          <CompassButton />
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
      <View
        style={styles.center}
        onLayout={(event) => setControlInsets({ bottom: bottom + event.nativeEvent.layout.height })}
      >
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
  container: { position: "absolute", gap: GUTTER.small, pointerEvents: "box-none" },
  hidden: { display: "none" },
  sides: { flexDirection: "row", alignItems: "flex-end", gap: 8, pointerEvents: "box-none" },
  legends: { flex: 1, alignItems: "flex-start", gap: 8, pointerEvents: "box-none" },
  buttons: { gap: 10, pointerEvents: "box-none" },
  buttonRow: { flexDirection: "row", gap: 6 },
  center: { width: "100%", maxWidth: 420, alignSelf: "flex-end", gap: 8, pointerEvents: "box-none" },
  toolbar: { flexDirection: "row", paddingHorizontal: 4 },
});
