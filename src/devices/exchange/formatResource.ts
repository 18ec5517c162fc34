/** Converts the app's items to Signal K resources. */
import { pickDetails, pickPointDetails } from "@/devices/exchange/details";
import { hashSharedContent } from "@/devices/exchange/fingerprints";
import { type Stamp, STAMP_FORMAT_VERSION } from "@/devices/exchange/stamp";
import { type JsonObject, toObjectOrEmpty } from "@/devices/signalK/json";
import type { GpxItem } from "@/gpx/types";
import type { RecordKind, RoutePoint } from "@/records/types";
import { getSegments } from "@/tracks/segments";

/** `previous` is the resource to replace. What other clients keep in it is preserved. */
export function formatResource(kind: RecordKind, item: GpxItem, stamp: Stamp, previous: JsonObject = {}): JsonObject {
  const { timestamp: _timestamp, $source: _source, feature, ...foreignFields } = previous;
  const { geometry, properties, distance } = formatGeometry(item);
  const points: readonly object[] = "points" in item ? item.points : [];
  const pointDetails = points.map(pickPointDetails);
  const leadline = {
    formatVersion: STAMP_FORMAT_VERSION,
    ...stamp,
    hash: hashSharedContent(item),
    details: pickDetails(kind, item, "all"),
    ...(pointDetails.some((details) => Object.keys(details).length > 0) && { pointDetails }),
  };
  return {
    ...foreignFields,
    name: item.name,
    description: item.notes ?? "",
    distance,
    feature: {
      type: "Feature",
      geometry,
      properties: { ...toObjectOrEmpty(toObjectOrEmpty(feature).properties), ...properties, leadline },
    },
  };
}

function formatGeometry(item: GpxItem): { geometry: JsonObject; properties?: JsonObject; distance?: number } {
  const toCoordinates = ({ lon, lat }: RoutePoint) => [lon, lat];
  if (!("points" in item)) return { geometry: { type: "Point", coordinates: toCoordinates(item) } };
  if ("lengthM" in item) {
    const hasNames = item.points.some(({ name }) => name);
    return {
      geometry: { type: "LineString", coordinates: item.points.map(toCoordinates) },
      properties: { coordinatesMeta: hasNames ? item.points.map(({ name = "" }) => ({ name })) : undefined },
      distance: item.lengthM,
    };
  }
  const segments = getSegments(item);
  return {
    geometry: { type: "MultiLineString", coordinates: segments.map((segment) => segment.map(toCoordinates)) },
    properties: { coordTimes: segments.map((segment) => segment.map(({ t }) => t ?? null)) },
  };
}
