import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AccountSection } from "@dev/panel/AccountSection";
import { BillingSection } from "@dev/panel/BillingSection";
import { BoatSection } from "@dev/panel/BoatSection";
import { PhoneSection } from "@dev/panel/PhoneSection";
import { PlotterSection } from "@dev/panel/PlotterSection";
import { RegionSection } from "@dev/panel/RegionSection";
import type { StandIns } from "@dev/standIns";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** A tab at the left edge that opens the controls of the stand-ins. */
export function DevPanel({ standIns }: { standIns: StandIns }) {
  const [isOpen, setIsOpen] = useState(false);
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {isOpen && (
        <ScrollView
          style={[styles.panel, { backgroundColor: colors.background }]}
          contentContainerStyle={styles.sections}
        >
          <BoatSection standIns={standIns} />
          <PhoneSection standIns={standIns} />
          <AccountSection standIns={standIns} />
          <BillingSection standIns={standIns} />
          <PlotterSection standIns={standIns} />
          <RegionSection standIns={standIns} />
        </ScrollView>
      )}
      <Touchable
        aria-label="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.tab, { backgroundColor: colors.inverse }]}
      >
        <Text variant="caption" color="onInverse">
          {isOpen ? "‹" : "›"}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    maxWidth: "100%",
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  panel: { width: 340, flexShrink: 1, boxShadow: "0 0 24px rgba(0, 0, 0, 0.3)" },
  sections: { padding: 12, gap: 16 },
  tab: {
    alignSelf: "center",
    width: 12,
    height: 48,
    opacity: 0.55,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    alignItems: "center",
    justifyContent: "center",
  },
});
