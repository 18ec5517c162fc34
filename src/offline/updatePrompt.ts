import { router } from "expo-router";

import { isExpired } from "@/offline/region";
import { offlineState } from "@/offline/state";
import { getServices } from "@/platform/services";
import { hasPremium } from "@/premium/entitlement";
import { DAY_MS, HOUR_MS } from "@/ui/time";
import { showToast } from "@/ui/toast";

/** Prompts for the update of expired regions now, and then at most once a day. */
export function scheduleUpdatePrompt(): void {
  const { clock } = getServices();
  const [first, ...others] = offlineState.regions.filter(
    (region) => !region.download && isExpired(region, clock.now()),
  );
  const isDue = first !== undefined && hasPremium();
  if (isDue) {
    const subject =
      others.length === 0 ? `Your offline chart “${first.name}” is` : `${others.length + 1} offline charts are`;
    showToast(`${subject} out of date`, { label: "Update", onPress: () => router.navigate("/offline") });
  }
  clock.setTimer(scheduleUpdatePrompt, isDue ? DAY_MS : HOUR_MS);
}
