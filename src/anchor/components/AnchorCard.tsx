import Anchor from "lucide-react-native/icons/anchor";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { openAnchorSheet } from "@/anchor/components/AnchorSheet";
import { GaugeBar } from "@/anchor/components/DistanceGauge";
import { describeGap } from "@/anchor/components/WatchNotices";
import { useAnchorState } from "@/anchor/state";
import { useWatchSummary } from "@/anchor/useWatchSummary";
import type { AnchorWatch } from "@/anchor/watch";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { FloatingCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

export function AnchorCard() {
  const { watch } = useAnchorState();
  return watch && <WatchCard watch={watch} />;
}

function WatchCard({ watch }: { watch: AnchorWatch }) {
  const { notificationAccess } = useAnchorState();
  const { title, color, distanceM } = useWatchSummary(watch);
  const { formatLength } = useFormatters();
  const radiusText = toText(formatLength(watch.radiusM, 0));
  const distanceText = distanceM === null ? "" : `${formatLength(distanceM, 0).value} of ${radiusText}`;
  const lastGap = watch.gaps.at(-1);
  const warning = lastGap
    ? `No position from ${describeGap(lastGap)}`
    : notificationAccess === "denied"
      ? "Notifications are off"
      : "";
  return (
    <Touchable
      aria-label={["Anchor watch", title, distanceText, warning].filter(Boolean).join(", ")}
      onPress={openAnchorSheet}
    >
      <FloatingCard style={styles.card}>
        <Icon glyph={Anchor} color={color} size={26} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text variant="headline" color={color === "accent" ? "text" : color}>
              {title}
            </Text>
            <Text variant="headline" style={styles.distance}>
              {distanceText}
            </Text>
          </View>
          <GaugeBar distanceM={distanceM} radiusM={watch.radiusM} color={color} />
          {warning !== "" && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </View>
        <Icon glyph={ChevronRight} color="secondaryText" size={18} />
      </FloatingCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, paddingRight: 10 },
  content: { flex: 1, gap: 4, paddingBottom: 3 },
  texts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  distance: { fontVariant: ["tabular-nums"] },
});
