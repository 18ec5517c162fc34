import { StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { Departure, Rating } from "@/weather/departures";
import { formatDayName } from "@/weather/format";

const HOURS_PER_DAY = 24;

/** Height repeats the colour, for night and for colour-blind users. */
const BAR_HEIGHTS: Record<Rating, number> = { good: 18, marginal: 11, overLimit: 5, unknown: 3 };

/** The palettes' status colours are made for text, and look alike as narrow bars. At night a better hour is brighter. */
const BAR_COLORS = {
  day: { good: "#2FA565", marginal: "#EDB028", overLimit: "#E2513F" },
  night: { good: "#F09A3E", marginal: "#A85A28", overLimit: "#B52E1E" },
};

export type DepartureDay = { dayMs: number; departures: Departure[] };

type Props = { days: readonly DepartureDay[]; selectedDayMs: number; nowMs: number; onSelect(dayMs: number): void };

type RatingSpan = { startMs: number; rating: Rating; hourCount: number };

function groupByRating(departures: readonly Departure[]): RatingSpan[] {
  const spans: RatingSpan[] = [];
  for (const { departureMs, rating } of departures) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.rating === rating) lastSpan.hourCount++;
    else spans.push({ startMs: departureMs, rating, hourCount: 1 });
  }
  return spans;
}

/** All days at a glance, with one bar for each run of departure hours with the same rating. */
export function DepartureDays({ days, selectedDayMs, nowMs, onSelect }: Props) {
  const { name: theme, colors } = useTheme();
  const getBarColor = (rating: Rating) => (rating === "unknown" ? colors.separator : BAR_COLORS[theme][rating]);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.days}>
      {days.map(({ dayMs, departures }, dayIndex) => {
        const name = formatDayName(dayMs, nowMs);
        const goodCount = departures.filter(({ rating }) => rating === "good").length;
        const isSelected = dayMs === selectedDayMs;
        return (
          <Touchable
            key={dayMs}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${goodCount} of ${departures.length} hours within your limits`}
            onPress={() => onSelect(dayMs)}
            style={[
              styles.day,
              { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.card },
            ]}
          >
            <Text variant="caption" color={isSelected ? "accent" : "text"} maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
            <View style={[styles.bars, dayIndex === 0 && styles.barsOfToday]}>
              {groupByRating(departures).map(({ startMs, rating, hourCount }) => (
                <View
                  key={startMs}
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * hourCount) / HOURS_PER_DAY}%`,
                      height: BAR_HEIGHTS[rating],
                      backgroundColor: getBarColor(rating),
                    },
                  ]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", gap: 4 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    gap: 4,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: 12,
  },
  bars: { height: BAR_HEIGHTS.good, width: "84%", flexDirection: "row", alignItems: "flex-end", gap: 1 },
  barsOfToday: { justifyContent: "flex-end" },
  bar: { flexShrink: 1, borderRadius: 3 },
});
