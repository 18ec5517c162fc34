import { proxy, ref, useSnapshot } from "valtio";

import type { Schemas } from "@/api/client";
import { getServices } from "@/platform/services";
import { MAX_AGE_MS, mergeVessels, type Vessel } from "@/traffic/vessel";

const PUBLISH_INTERVAL_MS = 1000;

export type ServerStatus = Schemas["TrafficUpdate"]["feed"] | "connecting" | "unreachable" | "overLimit";

type TrafficState = {
  vessels: readonly Vessel[];
  serverStatus: ServerStatus;
  isSample: boolean;
  isBoatStreamOpen: boolean;
  /** From the Signal K server. The boat's own transponder also appears in the server's feed. */
  ownMmsi: number | null;
};

export const trafficState = proxy<TrafficState>({
  vessels: ref([]),
  serverStatus: "connecting",
  isSample: false,
  isBoatStreamOpen: false,
  ownMmsi: null,
});

/** The latest report of each source, by MMSI. Call publishVessels after a change. */
export const vesselReports = { server: new Map<number, Vessel>(), boat: new Map<number, Vessel>() };

let cancelThrottle: (() => void) | undefined;
let hasPendingChange = false;

export function useTraffic() {
  return useSnapshot(trafficState);
}

/** Merges the reports into `trafficState.vessels`, at most once a second. */
export function publishVessels(): void {
  hasPendingChange = cancelThrottle !== undefined;
  if (hasPendingChange) return;
  const { clock } = getServices();
  const nowMs = clock.now();
  for (const source of [vesselReports.server, vesselReports.boat]) {
    for (const { mmsi, timeMs } of source.values()) if (nowMs - timeMs > MAX_AGE_MS) source.delete(mmsi);
  }
  const vessels = mergeVessels([...vesselReports.server.values(), ...vesselReports.boat.values()]);
  trafficState.vessels = ref(vessels.filter(({ mmsi }) => mmsi !== trafficState.ownMmsi));
  cancelThrottle = clock.setTimer(() => {
    cancelThrottle = undefined;
    if (hasPendingChange) publishVessels();
  }, PUBLISH_INTERVAL_MS);
}

export function clearTraffic(): void {
  cancelThrottle?.();
  cancelThrottle = undefined;
  vesselReports.server.clear();
  vesselReports.boat.clear();
  Object.assign(trafficState, { vessels: ref([]), serverStatus: "connecting", isSample: false, ownMmsi: null });
}
