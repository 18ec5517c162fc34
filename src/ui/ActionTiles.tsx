import { StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADIUS, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export type TileAction = { label: string; icon: IconGlyph; onPress(): void };

/** The row of actions at the top of a detail sheet. The first one is the main action. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }, index) => {
        const foreground = index === 0 ? "onAccent" : "accent";
        return (
          <Touchable
            key={label}
            onPress={() => onPress()}
            style={[styles.tile, { backgroundColor: index === 0 ? colors.accent : colors.card }]}
          >
            <Icon glyph={icon} color={foreground} />
            <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  tile: {
    flex: 1,
    minHeight: 62,
    paddingVertical: 10,
    gap: 3,
    borderRadius: RADIUS.card,
    alignItems: "center",
  },
  label: { textAlign: "center" },
});
