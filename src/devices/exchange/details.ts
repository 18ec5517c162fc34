/** The fields of a record that Signal K has no place for. They travel in the resource's `leadline` property. */
import type { JsonObject } from "@/devices/signalK/json";
import { cleanName } from "@/gpx/text";
import { parseDatetime } from "@/gpx/values";
import { isWaypointColour, type RecordKind } from "@/records/types";

type Rules = Record<string, (value: unknown) => boolean>;

const isLabel = (value: unknown) => typeof value === "string" && value.length <= 100 && cleanName(value) === value;
const isDatetime = (value: unknown) =>
  typeof value === "string" && value.endsWith("Z") && parseDatetime(value) !== undefined;
const isNonNegative = (value: unknown) => Number.isFinite(value) && (value as number) >= 0;

/** These stay true when another client edits the item. */
const DESCRIPTIVE_RULES: Record<RecordKind, Rules> = {
  waypoint: { createdAt: isDatetime, icon: isLabel, colour: isWaypointColour, sym: isLabel, depthM: Number.isFinite },
  route: { createdAt: isDatetime, cruiseSpeedKn: isNonNegative, departureAt: isDatetime },
  track: { createdAt: isDatetime },
};

/** These hold only for the geometry that they were computed from. */
const DERIVED_RULES: Record<RecordKind, Rules> = {
  waypoint: {},
  route: { lengthM: isNonNegative, autoRouted: (value) => typeof value === "boolean" },
  track: { distanceM: isNonNegative, startedAt: isDatetime, endedAt: isDatetime },
};

export function pickDetails(kind: RecordKind, source: object, scope: "descriptive" | "all"): object {
  const rules = { ...DESCRIPTIVE_RULES[kind], ...(scope === "all" && DERIVED_RULES[kind]) };
  return Object.fromEntries(
    Object.entries(source).filter(([key, value]) => Object.hasOwn(rules, key) && rules[key]?.(value)),
  );
}

export function pickPointDetails(source: object): object {
  const { waypointId, speedKn, depthM } = source as JsonObject;
  const details: JsonObject = {};
  if (isLabel(waypointId)) details.waypointId = waypointId;
  if (isNonNegative(speedKn)) details.speedKn = speedKn;
  if (Number.isFinite(depthM)) details.depthM = depthM;
  return details;
}
