import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSnapshot } from "valtio";

import { AnchorCard } from "@/anchor/components/AnchorCard";
import { useAnchorState } from "@/anchor/state";
import { ChartBanner } from "@/chart/components/ChartBanner";
import { SpeedCard } from "@/location/components/SpeedCard";
import { locationState } from "@/location/state";
import { NavigationCard } from "@/routes/components/NavigationCard";
import { useNavigation } from "@/routes/navigation";
import { RecordingCard } from "@/tracks/components/RecordingCard";
import { useRecorder } from "@/tracks/recorder";
import { TrafficLayer } from "@/traffic/components/TrafficLayer";
import { IsCompactContext, useWindowClass } from "@/ui/layout";
import { GUTTER } from "@/ui/theme";

const VERTICAL_PADDING = 8;

function useCardCount(): number {
  const { watch } = useAnchorState();
  const { route } = useNavigation();
  const { recording } = useRecorder();
  const { followMode } = useSnapshot(locationState);
  return [watch, route, recording, followMode !== "off"].filter(Boolean).length;
}

/** The cards of whatever is running. Several become compact, and scroll if they still exceed the parent's height. */
export function StatusCards({ onHeightChange }: { onHeightChange(height: number): void }) {
  const { isShort } = useWindowClass();
  const isCompact = useCardCount() > (isShort ? 1 : 2);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > visibleHeight + 1;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent: { layout } }) => {
        setVisibleHeight(layout.height);
        onHeightChange(Math.max(0, Math.floor(layout.height) - 2 * VERTICAL_PADDING));
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scroller, !isOverflowing && styles.touchTransparent]}
      contentContainerStyle={[styles.cards, styles.touchTransparent, isCompact && styles.compactCards]}
    >
      <IsCompactContext value={isCompact}>
        <AnchorCard />
        <NavigationCard />
        <RecordingCard />
        <SpeedCard />
        <TrafficLayer />
        <ChartBanner />
      </IsCompactContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin and the padding leave room for the cards' shadows, which a ScrollView clips.
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER.small },
  cards: { paddingHorizontal: GUTTER.small, paddingVertical: VERTICAL_PADDING, gap: 8 },
  compactCards: { gap: 6 },
  touchTransparent: { pointerEvents: "box-none" },
});
