import { type AnchorWatch, getWatchStatus, type WatchStatus } from "@/anchor/watch";
import { getDistanceM } from "@/geo/distance";
import type { ColorRole } from "@/ui/palette";
import { useNow } from "@/ui/time";

const STATUS_STYLES: Record<WatchStatus, { title: string; color: ColorRole }> = {
  holding: { title: "Holding", color: "accent" },
  outside: { title: "Outside the circle", color: "danger" },
  waiting: { title: "Waiting for GPS", color: "warning" },
  gpsLost: { title: "GPS lost", color: "danger" },
};

/** What the card, the sheet and the alarm show. `distanceM` is null while the boat's position is not known. */
export function useWatchSummary(watch: AnchorWatch) {
  const status = getWatchStatus(watch, useNow(1000));
  const boat = status === "holding" || status === "outside" ? watch.boat : null;
  return { status, ...STATUS_STYLES[status], boat, distanceM: boat && getDistanceM(watch, boat) };
}
