import { StyleSheet } from "react-native";

import { Icon, type IconGlyph } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

type Props = { icon: IconGlyph; label: string; onPress(): void; color?: ColorRole };

export function ToolbarButton({ icon, label, onPress, color = "text" }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon glyph={icon} color={color} size={24} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 44, minHeight: 66, gap: 4, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 12, letterSpacing: -0.3 },
});
