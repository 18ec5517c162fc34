import Menu from "lucide-react-native/icons/menu";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnchorCard } from "@/anchor/components/AnchorCard";
import { setControlInsets } from "@/chart/camera";
import { ChartBanner } from "@/chart/components/ChartBanner";
import { MenuSheet } from "@/chart/components/MenuSheet";
import { SpeedCard } from "@/location/components/SpeedCard";
import { NavigationCard } from "@/routes/components/NavigationCard";
import { RecordingCard } from "@/tracks/components/RecordingCard";
import { TrafficLayer } from "@/traffic/components/TrafficLayer";
import { FloatingButton } from "@/ui/IconButton";
import { openSheet, useIsSheetOpen } from "@/ui/sheets";
import { GUTTER } from "@/ui/theme";
import { WeatherChip } from "@/weather/components/WeatherChip";

/** Hidden, but still mounted, while a sheet is open: the sheet's subject gets the rest of the chart. */
export function TopControls() {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const padding = {
    paddingTop: Math.max(insets.top, GUTTER.small),
    paddingLeft: insets.left + GUTTER.small,
    paddingRight: insets.right + GUTTER.small,
  };
  return (
    <View
      style={[styles.container, padding]}
      onLayout={(event) => setControlInsets({ top: event.nativeEvent.layout.height })}
    >
      <View style={[styles.stack, isSheetOpen && styles.hidden]}>
        <View style={styles.bar}>
          <FloatingButton icon={Menu} label="Menu" onPress={() => openSheet(<MenuSheet />)} />
          <WeatherChip />
        </View>
        <View style={[styles.stack, styles.cards]}>
          <AnchorCard />
          <NavigationCard />
          <RecordingCard />
          <SpeedCard />
          <TrafficLayer />
          <ChartBanner />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  stack: { gap: 8, pointerEvents: "box-none" },
  bar: { flexDirection: "row", justifyContent: "space-between", gap: 8, pointerEvents: "box-none" },
  cards: { maxWidth: 420 },
  hidden: { display: "none" },
});
