import { StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { RATING_STYLES } from "@/weather/components/ratingStyles";
import type { Departure, Rating } from "@/weather/departures";
import { formatDayName } from "@/weather/format";

/** Height repeats the colour, for night and for colour-blind users. */
const BAR_HEIGHTS: Record<Rating, number> = { good: 18, marginal: 11, overLimit: 4, unknown: 1 };

/** The day palette's status colours are dark enough for text, and look alike as narrow bars. */
const DAY_BAR_COLORS: Partial<Record<Rating, string>> = { good: "#2FA565", marginal: "#EDB028", overLimit: "#E2513F" };

export type DepartureDay = { dayMs: number; departures: Departure[] };

type Props = { days: readonly DepartureDay[]; selectedDayMs: number; nowMs: number; onSelect(dayMs: number): void };

/** All days at a glance, with one bar for each departure hour. */
export function DepartureDays({ days, selectedDayMs, nowMs, onSelect }: Props) {
  const { name: theme, colors } = useTheme();
  const getBarColor = (rating: Rating) =>
    (theme === "day" && DAY_BAR_COLORS[rating]) || colors[RATING_STYLES[rating].color];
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
              {departures.map(({ departureMs, rating }) => (
                <View
                  key={departureMs}
                  style={[styles.bar, { height: BAR_HEIGHTS[rating], backgroundColor: getBarColor(rating) }]}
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
  bars: { height: BAR_HEIGHTS.good, width: "84%", flexDirection: "row", alignItems: "flex-end" },
  barsOfToday: { justifyContent: "flex-end" },
  bar: { width: "4.16%" },
});
