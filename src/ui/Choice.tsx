import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { Text } from "@/ui/Text";
import { GUTTER, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export type ChoiceOption<T> = { value: T; label: string };

type Props<T> = { label: string; options: readonly ChoiceOption<T>[]; value: T | null; onChange(value: T): void };

export function SegmentedControl<T extends string | number>({ label, options, value, onChange }: Props<T>) {
  const { name, colors } = useTheme();
  // At night the card colour is too close to the track's to show the selection.
  const selectedFace = { backgroundColor: colors.card, borderColor: name === "night" ? colors.accent : colors.card };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, { backgroundColor: colors.separator }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.segmentFace, isSelected && selectedFace]}>
              <Text variant="label" maxFontSizeMultiplier={1.4} style={!isSelected && styles.unselected}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A horizontally scrolling row of pills that reaches the edges of its sheet or screen. */
export function Chips<T extends string | number>({ label, options, value, onChange }: Props<T>) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.chip}
            >
              <View style={[styles.chipFace, { backgroundColor: isSelected ? colors.accent : colors.card }]}>
                <Text variant="label" color={isSelected ? "onAccent" : "text"}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", borderRadius: 12 },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, padding: 3 },
  segmentFace: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: 9,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  unselected: { fontWeight: "500" },
  chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER.large },
  chips: { flexDirection: "row", gap: 8, paddingHorizontal: GUTTER.large },
  chip: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  chipFace: { minHeight: 38, borderRadius: 19, paddingHorizontal: GUTTER.large, justifyContent: "center" },
});
