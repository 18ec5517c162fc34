import Ship from "lucide-react-native/icons/ship";
import { StyleSheet } from "react-native";

import { useSessionToken } from "@/account/session";
import { useNetwork } from "@/api/networkState";
import { type ServerStatus, useTraffic } from "@/traffic/state";
import { FloatingCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const MESSAGES: Record<Exclude<ServerStatus, "live"> | "offline" | "signedOut", string> = {
  connecting: "Looking for vessels…",
  none: "No traffic feed – pair your boat’s AIS under Chartplotters",
  down: "The traffic feed is down – keep a good lookout",
  unreachable: "Can’t reach the traffic feed – trying again",
  overLimit: "Zoom in to see vessels",
  offline: "Offline – no live traffic",
  signedOut: "Sign in again to see traffic",
};

/** Says when an empty chart does not mean empty water. */
export function TrafficStatus() {
  const { serverStatus, isSample, isBoatStreamOpen } = useTraffic();
  const { isOnline } = useNetwork();
  const status = useSessionToken() === null ? "signedOut" : isOnline ? serverStatus : "offline";
  if (status === "live") return isSample ? <StatusPill text="Traffic · Sample data" /> : null;
  return <StatusPill text={isBoatStreamOpen ? "Traffic from your boat’s network only" : MESSAGES[status]} />;
}

function StatusPill({ text }: { text: string }) {
  return (
    <FloatingCard style={styles.pill}>
      <Icon glyph={Ship} color="warning" size={18} />
      <Text role="status" variant="label" style={styles.text}>
        {text}
      </Text>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 8,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1 },
});
