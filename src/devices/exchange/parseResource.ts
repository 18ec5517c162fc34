/** Converts Signal K resources to the app's items. The server checks little, so everything read is validated. */
import { pickDetails, pickPointDetails } from "@/devices/exchange/details";
import { hashSharedContent } from "@/devices/exchange/fingerprints";
import { parseStamp, type Stamp } from "@/devices/exchange/stamp";
import {
  isJsonObject,
  type JsonObject,
  toArrayOrEmpty,
  toObjectOrEmpty,
  toStringOrEmpty,
} from "@/devices/signalK/json";
import { getPathLengthM } from "@/geo/distance";
import { cleanName, cleanText, shortenText } from "@/gpx/text";
import type { GpxItem } from "@/gpx/types";
import { isValidPosition, parseDatetime } from "@/gpx/values";
import {
  DEFAULT_CRUISE_SPEED_KN,
  DEFAULT_WAYPOINT_COLOUR,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ROUTE_POINTS,
  MIN_ROUTE_POINTS,
  type RecordKind,
  type RoutePoint,
  type TrackPoint,
} from "@/records/types";

export type PlotterItem = {
  item: GpxItem & { createdAt?: string };
  hash: string;
  /** Absent when another client has written or edited the resource. */
  stamp?: Stamp;
  /** The stamp's time, else the server's. */
  updatedAt?: string;
  resource: JsonObject;
};

/** Returns the item in `resource`, or a message for the user that says why it cannot be saved. */
export function parseResource(kind: RecordKind, resource: unknown): PlotterItem | string {
  if (!isJsonObject(resource)) return "The plotter’s copy can’t be read";
  const feature = toObjectOrEmpty(resource.feature);
  const properties = toObjectOrEmpty(feature.properties);
  const geometry = parseGeometry(kind, toObjectOrEmpty(feature.geometry), properties);
  if (typeof geometry === "string") return geometry;

  const sharedItem = { ...geometry, ...parseLabels(kind, resource) };
  const hash = hashSharedContent(sharedItem);
  const leadline = toObjectOrEmpty(properties.leadline);
  const stamp = leadline.hash === hash ? parseStamp(leadline) : undefined;
  const item = {
    ...sharedItem,
    ...pickDetails(kind, toObjectOrEmpty(leadline.details), stamp ? "all" : "descriptive"),
  };
  if ("points" in item && stamp) {
    const pointDetails = toArrayOrEmpty(leadline.pointDetails);
    pointDetails.forEach((details, index) =>
      Object.assign(item.points[index] ?? {}, pickPointDetails(toObjectOrEmpty(details))),
    );
  }
  return {
    item,
    hash,
    stamp,
    updatedAt: stamp?.updatedAt ?? parseDatetime(toStringOrEmpty(resource.timestamp)),
    resource,
  };
}

export function getRefillId(resource: unknown): string | undefined {
  return (
    toStringOrEmpty(
      toObjectOrEmpty(toObjectOrEmpty(toObjectOrEmpty(toObjectOrEmpty(resource).feature).properties).leadline).refillId,
    ) || undefined
  );
}

export function getResourceName(kind: RecordKind, resource: unknown): string {
  return parseLabels(kind, toObjectOrEmpty(resource)).name;
}

function parseLabels(kind: RecordKind, resource: JsonObject): { name: string; notes?: string } {
  const properties = toObjectOrEmpty(toObjectOrEmpty(resource.feature).properties);
  const fullName = cleanName(toStringOrEmpty(resource.name ?? properties.name)) || `Unnamed ${kind}`;
  const name = shortenText(fullName, MAX_NAME_LENGTH);
  const description = cleanText(toStringOrEmpty(resource.description));
  const notes = shortenText(name === fullName ? description : `${fullName}\n${description}`.trim(), MAX_NOTES_LENGTH);
  return notes ? { name, notes } : { name };
}

function parseGeometry(kind: RecordKind, { type, coordinates }: JsonObject, properties: JsonObject): GpxItem | string {
  const isMultiLine = kind === "track" && type === "MultiLineString";
  const lines =
    kind === "waypoint"
      ? [[coordinates]]
      : isMultiLine
        ? toArrayOrEmpty(coordinates).map(toArrayOrEmpty)
        : [toArrayOrEmpty(coordinates)];
  const points: (RoutePoint & TrackPoint)[] = lines.flat().map((pair) => {
    const [lon, lat] = toArrayOrEmpty(pair);
    return { lat: typeof lat === "number" ? lat : NaN, lon: typeof lon === "number" ? lon : NaN };
  });
  const [firstPoint] = points;
  if (!firstPoint || !points.every(isValidPosition)) return "Its position on the plotter isn’t valid";
  if (kind === "waypoint") return { name: "", ...firstPoint, icon: "pin", colour: DEFAULT_WAYPOINT_COLOUR };

  if (kind === "route") {
    if (points.length < MIN_ROUTE_POINTS || points.length > MAX_ROUTE_POINTS) {
      return `A route needs ${MIN_ROUTE_POINTS} to ${MAX_ROUTE_POINTS} points`;
    }
    const pointMetadata = toArrayOrEmpty(properties.coordinatesMeta);
    for (const [index, point] of points.entries()) {
      const name = shortenText(cleanName(toStringOrEmpty(toObjectOrEmpty(pointMetadata[index]).name)), MAX_NAME_LENGTH);
      if (name) point.name = name;
    }
    return {
      name: "",
      points,
      lengthM: getPathLengthM(points),
      autoRouted: false,
      cruiseSpeedKn: DEFAULT_CRUISE_SPEED_KN,
    };
  }

  const times = toArrayOrEmpty(properties.coordTimes).flat();
  for (const [index, point] of times.length === points.length ? points.entries() : []) {
    const time = parseDatetime(toStringOrEmpty(times[index]));
    if (time) point.t = time;
  }
  const segmentStarts: number[] = [];
  let pointCount = 0;
  for (const { length } of lines) {
    if (length > 0) segmentStarts.push(pointCount);
    pointCount += length;
  }
  // Measuring a long track is slow, so that waits until the track is saved.
  return { name: "", points, segmentStarts, distanceM: 0, state: "saved" };
}
