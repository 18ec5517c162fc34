import { LinearGradient } from "expo-linear-gradient";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { describePlan } from "@/account/plan";
import { FeatureList } from "@/premium/components/FeatureList";
import { PaywallActions } from "@/premium/components/PaywallActions";
import { ReliefPicture } from "@/premium/components/ReliefPicture";
import { refreshEntitlement, useEntitlement } from "@/premium/entitlement";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { goBack } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import { useNow } from "@/ui/time";

const MIN_PICTURE_HEIGHT = 120;

function PlanStatus() {
  const { entitlement, tier } = useEntitlement();
  const { title, subtitle } = describePlan(entitlement, useNow());
  if (tier !== "free") return <Notice tone="success" title={`${title} is on`} detail={subtitle} />;
  if (!entitlement?.trialStartedAt && !entitlement?.periodEndsAt) return null;
  return <Notice title={subtitle} detail="Charts you downloaded come back when you subscribe." />;
}

export function PaywallScreen() {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  useEffect(() => void refreshEntitlement(), []);
  return (
    <View style={styles.fill}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.picture, { minHeight: insets.top + MIN_PICTURE_HEIGHT }]}>
          <ReliefPicture />
        </View>
        <SafeAreaView edges={["left", "right", "bottom"]} style={styles.column}>
          <View>
            <Text variant="caption" color="accent">
              LEADLINE PREMIUM
            </Text>
            <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
              See the bottom
            </Text>
          </View>
          <PlanStatus />
          <FeatureList />
          <PaywallActions />
        </SafeAreaView>
      </ScrollView>
      {/* Keeps the dark status bar readable above the picture and above scrolled text. */}
      <LinearGradient
        colors={[colors.background, `${colors.background}B3`, `${colors.background}00`]}
        style={[styles.scrim, { height: insets.top * 1.6 }]}
      />
      <View style={[styles.close, { top: insets.top + 8, right: insets.right + 8 }]}>
        <IconButton icon={X} label="Close" color="secondaryText" background="card" onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: GUTTER.small },
  picture: { flexGrow: 1, marginBottom: -8 },
  column: { width: "100%", maxWidth: 640, alignSelf: "center", paddingHorizontal: 20, gap: GUTTER.small },
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  close: { position: "absolute" },
});
