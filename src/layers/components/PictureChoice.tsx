import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ChoiceOption } from "@/ui/Choice";
import { Text } from "@/ui/Text";
import { RADIUS, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props<T> = {
  label: string;
  options: readonly (ChoiceOption<T> & { picture: ReactNode })[];
  value: T;
  pictureHeight: number;
  onChange(value: T): void;
};

/** A row of captioned pictures, of which one is selected. Each picture fills its frame. */
export function PictureChoice<T extends string>({ label, options, value, pictureHeight, onChange }: Props<T>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.frame, { borderColor: isSelected ? colors.accent : "transparent" }]}>
              <View aria-hidden style={[styles.picture, { height: pictureHeight, borderColor: colors.separator }]}>
                {option.picture}
              </View>
            </View>
            <Text
              variant="label"
              color={isSelected ? "accent" : "text"}
              maxFontSizeMultiplier={1.2}
              style={styles.caption}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4, marginHorizontal: -2 },
  option: { flex: 1, gap: 2 },
  frame: { borderWidth: 2.5, padding: 1, borderRadius: RADIUS.card + 1 },
  picture: { borderWidth: 1, borderRadius: RADIUS.card - 2, overflow: "hidden" },
  caption: { textAlign: "center" },
});
