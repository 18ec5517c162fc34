/** Reads Signal K values. A plugin on the server can send anything, so each value is checked. */
import { toDegrees } from "@/geo/angles";
import { METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { Vessel } from "@/traffic/vessel";

export type VesselFields = Partial<Omit<Vessel, "mmsi" | "source">>;

function getProperty(value: unknown, key: string): unknown {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>)[key] : undefined;
}

function readNumber(value: unknown, limit = Infinity): number | null {
  return typeof value === "number" && Math.abs(value) <= limit ? value : null;
}

function readAngleDeg(value: unknown): number | null {
  // AIS sends 360 degrees for "not available", and some gateways pass it on.
  return typeof value === "number" && value >= 0 && value < 2 * Math.PI - 1e-4 ? toDegrees(value) : null;
}

function readText(field: "name" | "callSign" | "destination", value: unknown): VesselFields {
  return typeof value === "string" && value.trim() !== "" ? { [field]: value.trim() } : {};
}

function readPositive(field: "shipType" | "lengthM", value: unknown): VesselFields {
  return typeof value === "number" && value > 0 ? { [field]: value } : {};
}

const READERS: Record<string, (value: unknown, timeMs: number) => VesselFields> = {
  "navigation.position": (value, timeMs) => {
    const [lat, lon] = [
      readNumber(getProperty(value, "latitude"), 90),
      readNumber(getProperty(value, "longitude"), 180),
    ];
    return lat === null || lon === null ? {} : { lat, lon, timeMs };
  },
  "navigation.speedOverGround": (value) => {
    const speedMps = readNumber(value);
    return { speedKn: speedMps === null ? null : (speedMps * 3600) / METERS_PER_NAUTICAL_MILE };
  },
  "navigation.courseOverGroundTrue": (value) => ({ courseDeg: readAngleDeg(value) }),
  "navigation.headingTrue": (value) => ({ headingDeg: readAngleDeg(value) }),
  "navigation.destination.commonName": (value) => readText("destination", value),
  "design.aisShipType": (value) => readPositive("shipType", getProperty(value, "id")),
  "design.length": (value) => readPositive("lengthM", getProperty(value, "overall")),
  name: (value) => readText("name", value),
  // The empty path carries the properties at the root of a vessel.
  "": (value) => ({
    ...readText("name", getProperty(value, "name")),
    ...readText("callSign", getProperty(getProperty(value, "communication"), "callsignVhf")),
  }),
};

export const SUBSCRIBED_PATHS = Object.keys(READERS);

/** Returns the MMSI in a context such as "vessels.urn:mrn:imo:mmsi:366999001", or null. */
export function parseMmsi(context: string | undefined): number | null {
  const digits = context?.match(/^(?:vessels\.)?urn:mrn:imo:mmsi:(\d{1,9})$/)?.[1];
  return Number(digits) || null;
}

export function readVesselFields(path: string, value: unknown, timeMs: number): VesselFields {
  return SUBSCRIBED_PATHS.includes(path) ? (READERS[path]?.(value, timeMs) ?? {}) : {};
}
