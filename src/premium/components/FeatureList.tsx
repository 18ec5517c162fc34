import Download from "lucide-react-native/icons/download";
import Mountain from "lucide-react-native/icons/mountain";
import Navigation from "lucide-react-native/icons/navigation";
import Palette from "lucide-react-native/icons/palette";
import Ship from "lucide-react-native/icons/ship";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";

const FEATURES = [
  { icon: Mountain, title: "Relief and detailed depths", detail: "Find ledges, humps and holes" },
  { icon: Download, title: "Offline charts", detail: "No signal needed on the water" },
  { icon: Navigation, title: "Live GPS", detail: "Follow your boat on the chart" },
  { icon: Palette, title: "Custom depth shading", detail: "Colour the depths you fish" },
  { icon: Ship, title: "Vessel traffic", detail: "See AIS targets around you" },
];

export function FeatureList() {
  const { colors } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" style={styles.feature}>
          <View style={[styles.tile, { backgroundColor: colors.accentTint }]}>
            <Icon glyph={icon} />
          </View>
          <View style={styles.texts}>
            <Text variant="headline">{title}</Text>
            <Text variant="secondary">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GUTTER.small, marginBottom: 8 },
  feature: { flexDirection: "row", alignItems: "center", gap: GUTTER.small },
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1 },
});
