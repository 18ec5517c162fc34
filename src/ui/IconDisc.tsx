import { StyleSheet, View } from "react-native";

import type { IconGlyph } from "@/ui/Icon";
import { adaptColor } from "@/ui/palette";
import { useTheme } from "@/ui/theme";

/** An icon on a disc of `hexColor`, as a pin appears on the chart. */
export function IconDisc({ glyph: Glyph, hexColor }: { glyph: IconGlyph; hexColor: string }) {
  const { name, colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: adaptColor(hexColor, name) }]}>
      <Glyph aria-hidden size={19} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: "center", justifyContent: "center" },
});
