import type { Motion } from "@/traffic/closestApproach";
import { MINUTE_MS } from "@/ui/time";

/** A moored vessel reports every 3 minutes, so an older position means a missed report. */
export const STALE_AGE_MS = 3.5 * MINUTE_MS;
export const MAX_AGE_MS = 10 * MINUTE_MS;

export type VesselIdentity = {
  name?: string;
  callSign?: string;
  destination?: string;
  shipType?: number;
  lengthM?: number;
};

/** `timeMs` is the time of the position, on the phone's clock. */
export type Vessel = Motion & VesselIdentity & { mmsi: number; headingDeg: number | null; source: "server" | "boat" };

/** One vessel per MMSI: the newer position, with whatever either source knows of its identity. */
export function mergeVessels(vessels: readonly Vessel[]): Vessel[] {
  const merged = new Map<number, Vessel>();
  for (const vessel of vessels) {
    const other = merged.get(vessel.mmsi);
    if (!other) merged.set(vessel.mmsi, vessel);
    else merged.set(vessel.mmsi, vessel.timeMs > other.timeMs ? { ...other, ...vessel } : { ...vessel, ...other });
  }
  return [...merged.values()];
}

const TYPE_NAMES: Record<number, string> = {
  30: "Fishing vessel",
  31: "Towing",
  32: "Towing, long or wide tow",
  33: "Dredger",
  34: "Dive boat",
  35: "Military vessel",
  36: "Sailboat",
  37: "Pleasure boat",
  50: "Pilot boat",
  51: "Search and rescue",
  52: "Tug",
  53: "Port tender",
  54: "Anti-pollution vessel",
  55: "Law enforcement",
  58: "Medical transport",
};
const TYPE_NAMES_BY_FIRST_DIGIT: Record<number, string> = {
  4: "High-speed craft",
  6: "Passenger vessel",
  7: "Cargo ship",
  8: "Tanker",
};
/** These transmitters send position reports with an MMSI that starts with a reserved prefix. */
const BEACON_NAMES_BY_PREFIX: Record<number, string> = {
  970: "Distress beacon (SART)",
  972: "Man overboard beacon",
  974: "Distress beacon (EPIRB)",
};

export function getBeaconName({ mmsi }: Vessel): string | undefined {
  return BEACON_NAMES_BY_PREFIX[Math.floor(mmsi / 1_000_000)];
}

/** Names the ITU-R M.1371 type of ship. */
export function getTypeName(vessel: Vessel): string {
  const { shipType = 0 } = vessel;
  return (
    getBeaconName(vessel) ?? TYPE_NAMES[shipType] ?? TYPE_NAMES_BY_FIRST_DIGIT[Math.floor(shipType / 10)] ?? "Vessel"
  );
}

export function formatMmsi(mmsi: number): string {
  return String(mmsi).padStart(9, "0");
}
