import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { isSameDay } from "@/ui/time";
import { Touchable } from "@/ui/Touchable";

const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];
const MAX_FONT_SCALE = 1.4;

type Props = { selectedMs: number; nowMs: number; onSelect(dayMs: number): void };

/** Picks a day. Drawn here because the platforms' date pickers are white or blue at night. */
export function MonthCalendar({ selectedMs, nowMs, onSelect }: Props) {
  const { colors } = useTheme();
  const [monthOffset, setMonthOffset] = useState(0);
  const selected = new Date(selectedMs);
  const getDate = (dayOfMonth: number, offset = monthOffset) =>
    new Date(selected.getFullYear(), selected.getMonth() + offset, dayOfMonth);
  const dates = Array.from({ length: getDate(0, monthOffset + 1).getDate() }, (_, index) => getDate(index + 1));
  const monthName = getDate(1).toLocaleDateString("en-US", { month: "long", year: "numeric" });

  return (
    <View style={styles.calendar}>
      <View style={styles.heading}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => setMonthOffset(monthOffset - 1)} />
        <Text variant="headline" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {monthName}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonthOffset(monthOffset + 1)} />
      </View>
      <View aria-hidden style={styles.cells}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {initial}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.cells}>
        {WEEKDAY_INITIALS.slice(0, getDate(1).getDay()).map((_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date) => {
          const isSelected = isSameDay(date.getTime(), selectedMs);
          return (
            <Touchable
              key={date.getTime()}
              aria-label={`${date.getDate()} ${monthName}`}
              onPress={() => onSelect(date.getTime())}
              style={[styles.cell, styles.day]}
            >
              <View
                style={[
                  styles.disc,
                  { borderColor: isSameDay(date.getTime(), nowMs) ? colors.accent : "transparent" },
                  isSelected && { backgroundColor: colors.accent },
                ]}
              >
                <Text color={isSelected ? "onAccent" : "text"} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {date.getDate()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt columns need nearly the whole of a 320 pt screen.
  calendar: { marginHorizontal: 4 - GUTTER.large },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  cells: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%", alignItems: "center", justifyContent: "center" },
  day: { minHeight: TOUCH_TARGET },
  disc: { width: 40, height: 40, borderWidth: 1.5, borderRadius: 20, alignItems: "center", justifyContent: "center" },
});
