import { StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palette";
import { TOUCH_TARGET, useFloatingStyle, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export const FLOATING_BUTTON_SIZE = 48;

type Props = {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  color?: ColorRole;
  /** The colour of the disc behind the icon. */
  background?: ColorRole;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, color = "accent", background, isDisabled }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.target}>
      <View style={[styles.disc, background && { backgroundColor: colors[background] }]}>
        <Icon glyph={icon} color={color} size={background ? 18 : 22} />
      </View>
    </Touchable>
  );
}

/** A round control above the chart. */
export function FloatingButton({ icon, label, onPress, color = "text", background = "card", isDisabled }: Props) {
  const { colors } = useTheme();
  const style = [useFloatingStyle(), styles.floating, { backgroundColor: colors[background] }];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={isDisabled} style={style}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: "center", justifyContent: "center" },
  floating: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
