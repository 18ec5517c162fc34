import Waves from "lucide-react-native/icons/waves";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { getLocalDay } from "@/tides/calendar";
import { TideCurve } from "@/tides/components/TideCurve";
import { describeTide, formatTideLevel } from "@/tides/describeTide";
import { useDaylightSpans, useTide } from "@/tides/hooks";
import { MAX_STATION_DISTANCE_M } from "@/tides/stations";
import { Card, RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatTime } from "@/ui/time";

const CURVE_HEIGHT = 76;
/** Keeps a day's four highs and lows on one line. */
const MAX_FONT_SCALE = 1.4;

/** The tide on the day of `selectedMs` at the station nearest to `position`. */
export function TideCard({ position, selectedMs }: { position: Position; selectedMs: number }) {
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);
  const day = getLocalDay(selectedMs);
  const tide = useTide(position, day);
  const daylightSpans = useDaylightSpans(position, day);
  if (!tide) {
    const limit = toText(formatters.formatDistance(MAX_STATION_DISTANCE_M)).replace(".0", "");
    return (
      <RowGroup>
        <Row
          icon={Waves}
          title="No tide station here"
          subtitle={`Pick a spot within ${limit} of a NOAA tide station.`}
        />
      </RowGroup>
    );
  }

  const { station, distanceM, prediction } = tide;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" style={styles.title}>
          Tide · {station.name}
        </Text>
        <Text variant="secondary">
          {formatTime(selectedMs)} · {describeTide(prediction, selectedMs, formatters)}
        </Text>
      </View>
      <View style={styles.curve} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <TideCurve
          prediction={prediction}
          span={day}
          daylightSpans={daylightSpans}
          markedMs={selectedMs}
          width={width}
          height={CURVE_HEIGHT}
        />
      </View>
      <View role="list" aria-label="High and low water" style={styles.extremes}>
        {prediction.extremes.map(({ timeMs, levelM, isHigh }) => (
          <View key={timeMs} accessible role="listitem">
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {isHigh ? "High" : "Low"}
            </Text>
            <Text variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTime(timeMs)}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTideLevel(levelM, formatters)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" style={styles.note}>
        Station {toText(formatters.formatDistance(distanceM))} away. Heights above chart datum.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
  curve: { height: CURVE_HEIGHT, borderRadius: 6, overflow: "hidden" },
  extremes: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 8 },
  note: { fontWeight: "400" },
});
