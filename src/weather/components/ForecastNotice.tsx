import CloudOff from "lucide-react-native/icons/cloud-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import type { Forecast } from "@/weather/forecastCache";
import { describeUpdate, type StaleReason } from "@/weather/freshness";
import type { ForecastStatus } from "@/weather/useForecast";

const PROBLEMS = {
  offline: { icon: WifiOff, title: "No forecast saved for here", detail: "Connect to the internet to get one." },
  noForecast: { icon: CloudOff, title: "No forecast here", detail: "Try another spot, or check again later." },
  serverError: { icon: CloudOff, title: "Couldn’t get the forecast", detail: "The server had a problem." },
};

const STALE_DETAILS: Record<StaleReason, string> = {
  offline: "No connection, so this is the last saved forecast.",
  noForecast: "No newer forecast is available, so this is the last saved one.",
  serverError: "It couldn’t be refreshed, so this is the last saved forecast.",
  oldModelRun: "No newer forecast has come in. Check another source before you go.",
  age: "It is more than 3 hours old.",
};

/** Says why a forecast is missing or stale. It renders nothing for a fresh one. `note` is added to the stale warning. */
export function ForecastNotice({ status, note }: { status: ForecastStatus<Forecast>; note?: string }) {
  const { colors } = useTheme();
  const { entry, problem, staleReason, retry } = status;
  const action = problem ? { label: "Try again", onPress: retry } : undefined;
  if (staleReason) {
    const detail = [STALE_DETAILS[staleReason], note].filter(Boolean).join(" ");
    return <Notice tone="warning" title="Stale forecast" detail={detail} action={action} />;
  }
  if (entry) return null;
  if (problem) return <Notice {...PROBLEMS[problem]} action={action} />;
  return (
    <Card>
      <View role="status" style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="secondary">Getting the forecast…</Text>
      </View>
    </Card>
  );
}

/** "Updated 09:12 · Sample data". */
export function describeForecast({ entry, nowMs }: ForecastStatus<Forecast>): string | undefined {
  return entry && describeUpdate(entry, nowMs) + (entry.forecast.origin.isSample ? " · Sample data" : "");
}

/** describeForecast as a caption, which is highlighted when the forecast is stale. */
export function ForecastCaption({ status, note }: { status: ForecastStatus<Forecast>; note?: string }) {
  const { entry, staleReason } = status;
  if (!entry) return null;
  return (
    <Text
      variant="caption"
      color={staleReason ? "warning" : undefined}
      maxFontSizeMultiplier={1.3}
      style={!staleReason && styles.quiet}
    >
      {[staleReason && "Stale forecast", describeForecast(status), note].filter(Boolean).join(" · ")}
    </Text>
  );
}

const styles = StyleSheet.create({
  quiet: { fontWeight: "400" },
  loading: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: GUTTER.small },
});
