import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import Hourglass from "lucide-react-native/icons/hourglass";
import Navigation from "lucide-react-native/icons/navigation";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import { useState } from "react";
import { useSnapshot } from "valtio";

import { showPosition } from "@/chart/camera";
import { runWithLocationAccess } from "@/location/components/LocationAccessSheet";
import { requestPosition } from "@/location/position";
import { locationState, setFollowMode } from "@/location/state";
import { useHasPremium } from "@/premium/entitlement";
import { FloatingButton } from "@/ui/IconButton";
import { formatTime } from "@/ui/time";
import { showToast } from "@/ui/toast";

/** Without Premium it shows one fix. With Premium it follows the boat, and then switches the chart's orientation. */
export function PositionButton() {
  const isPremium = useHasPremium();
  const { followMode } = useSnapshot(locationState);
  const [isLocating, setIsLocating] = useState(false);

  async function showSingleFix() {
    setIsLocating(true);
    const fix = await requestPosition();
    setIsLocating(false);
    if (!fix) return;
    showPosition(fix);
    showToast(`Your position at ${formatTime(fix.timeMs)}`, {
      label: "Follow live",
      onPress: () => router.push("/paywall"),
    });
  }

  if (!isPremium) {
    return (
      <FloatingButton
        icon={isLocating ? Hourglass : Navigation}
        label={isLocating ? "Finding your position" : "Show my position"}
        color="accent"
        isDisabled={isLocating}
        onPress={() => void runWithLocationAccess("position", () => void showSingleFix())}
      />
    );
  }
  if (followMode === "off") {
    const startFollowing = () => void runWithLocationAccess("position", () => setFollowMode("northUp"));
    return <FloatingButton icon={Navigation} label="Follow my boat" color="accent" onPress={startFollowing} />;
  }
  const action =
    followMode === "northUp"
      ? { icon: Navigation2, label: "Switch to course up", onPress: () => setFollowMode("courseUp") }
      : { icon: Compass, label: "Switch to north up", onPress: () => setFollowMode("northUp") };
  return <FloatingButton {...action} color="onAccent" background="accent" />;
}
