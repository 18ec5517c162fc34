import { router } from "expo-router";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { getPathLengthM, getTravelTimeS } from "@/geo/distance";
import { formatBearing, formatDuration, toText } from "@/geo/units";
import { requestPosition, useLiveFix } from "@/location/position";
import { useHasPremium } from "@/premium/entitlement";
import { type ActiveRoute, endNavigation, skipPoint, useNavigation } from "@/routes/navigation";
import { getGuidance, type Guidance } from "@/routes/progress";
import { useFormatters } from "@/settings/formatters";
import { Button } from "@/ui/Button";
import { FloatingCard } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { useWindowClass } from "@/ui/layout";
import { Stat, StatRow } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { formatTime } from "@/ui/time";

/** Below this speed the boat is drifting, and the ETA uses the route's own speed. */
const MIN_UNDERWAY_SPEED_KN = 1;
const ON_TRACK_M = 5;

function GuidanceStats({ guidance: { bearingDeg, distanceM, crossTrackM } }: { guidance: Guidance }) {
  const { formatDistance } = useFormatters();
  const steerLabel =
    crossTrackM === null || Math.abs(crossTrackM) < ON_TRACK_M
      ? "Off track"
      : crossTrackM > 0
        ? "← Steer left"
        : "Steer right →";
  return (
    <StatRow>
      <Stat label="Bearing" quantity={formatBearing(bearingDeg)} />
      <Stat label="Distance" quantity={formatDistance(distanceM)} />
      <Stat
        label={steerLabel}
        quantity={crossTrackM === null ? null : formatDistance(Math.max(0.01, Math.abs(crossTrackM)))}
      />
    </StatRow>
  );
}

function useCardContent({ name, points, cruiseSpeedKn }: ActiveRoute, nextIndex: number) {
  const fix = useLiveFix();
  const { formatDistance } = useFormatters();
  const { isNarrow, hasLargeText } = useWindowClass();
  if (nextIndex >= points.length) return { title: "You have arrived", subtitle: name };
  const guidance = fix && getGuidance(points, nextIndex, fix);
  if (!fix || !guidance) {
    const lengthM = getPathLengthM(points);
    return {
      title: name,
      subtitle: `${toText(formatDistance(lengthM))} · ${toText(formatDuration(getTravelTimeS(lengthM, cruiseSpeedKn)))}`,
      needsPosition: true,
    };
  }
  const speedKn = fix.speedKn !== null && fix.speedKn >= MIN_UNDERWAY_SPEED_KN ? fix.speedKn : cruiseSpeedKn;
  const arrivalMs = fix.timeMs + getTravelTimeS(guidance.remainingM, speedKn) * 1000;
  return {
    title: `Next: ${points[nextIndex]?.name ?? `point ${nextIndex + 1} of ${points.length}`}`,
    subtitle: `Arrive ${formatTime(arrivalMs)} · ${toText(formatDistance(guidance.remainingM))}${isNarrow || hasLargeText ? "" : " to go"}`,
    guidance,
  };
}

function ActiveRouteCard({ route, nextIndex }: { route: ActiveRoute; nextIndex: number }) {
  const { title, subtitle, guidance, needsPosition } = useCardContent(route, nextIndex);
  const hasPremium = useHasPremium();
  return (
    <FloatingCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="headline" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        {guidance && nextIndex < route.points.length - 1 && (
          <IconButton icon={SkipForward} label="Skip this point" background="accentTint" onPress={skipPoint} />
        )}
        <IconButton icon={X} label="End route" color="text" background="separator" onPress={endNavigation} />
      </View>
      {guidance && <GuidanceStats guidance={guidance} />}
      {needsPosition &&
        (hasPremium ? (
          <Button variant="plain" label="No GPS position – try again" onPress={requestPosition} />
        ) : (
          <Button variant="plain" label="Get live guidance with Premium" onPress={() => router.push("/paywall")} />
        ))}
    </FloatingCard>
  );
}

export function NavigationCard() {
  const { route, nextIndex } = useNavigation();
  return route && <ActiveRouteCard route={route} nextIndex={nextIndex} />;
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -6 },
  titles: { flex: 1 },
});
