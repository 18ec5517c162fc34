import { METERS_PER_SECOND_PER_KNOT } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { getPartName, splitTrack } from "@/gpx/split";
import { getSymbolForIcon } from "@/gpx/symbols";
import { cleanText } from "@/gpx/text";
import { LEADLINE_NAMESPACE, type GpxItems, type GpxRoute, type GpxTrack, type GpxWaypoint } from "@/gpx/types";
import { formatDecimal } from "@/gpx/values";
import type { TrackPoint } from "@/records/types";
import { getSegments } from "@/tracks/segments";
import { runTask, type Task, type TaskOptions } from "@/utils/task";

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Leadline" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
 xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
 xmlns:leadline="${LEADLINE_NAMESPACE}"
 xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
`;
const FOOTER = "</gpx>\n";
/** With the header, under 10 MB however a reader counts them. */
const MAX_BODY_BYTES = 9_990_000;
const POINTS_PER_STEP = 200;
const ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

/** Returns `items` as GPX 1.1: one document, or several when one would be too large to import again. */
export function writeGpx(items: GpxItems, options?: TaskOptions): Promise<string[]> {
  return runTask(createDocuments(items), options);
}

function* createDocuments({ waypoints, routes, tracks }: GpxItems): Task<string[]> {
  const encoder = new TextEncoder();
  const itemCount = waypoints.length + routes.length + tracks.length;
  const documents: string[] = [];
  let elements: string[] = [];
  let bodyBytes = 0;
  let doneCount = 0;

  function finishDocument(): void {
    documents.push(HEADER + elements.join("") + FOOTER);
    elements = [];
    bodyBytes = 0;
  }
  function addElement(element: string, sizeBytes = encoder.encode(element).length): void {
    if (bodyBytes + sizeBytes > MAX_BODY_BYTES) finishDocument();
    elements.push(element);
    bodyBytes += sizeBytes;
  }
  function* addTrack(track: GpxTrack): Task<void> {
    const element = yield* formatTrack(track);
    const sizeBytes = encoder.encode(element).length;
    if (sizeBytes <= MAX_BODY_BYTES) return addElement(element, sizeBytes);
    const parts = splitTrack(track, Math.ceil(track.points.length / Math.ceil(sizeBytes / MAX_BODY_BYTES)) + 1);
    for (const [index, part] of parts.entries()) {
      yield* addTrack({ ...track, ...part, name: getPartName(track.name, index, parts.length) });
    }
  }

  for (const waypoint of waypoints) {
    addElement(formatWaypoint(waypoint));
    yield ++doneCount / itemCount;
  }
  for (const route of routes) {
    addElement(formatRoute(route));
    yield ++doneCount / itemCount;
  }
  for (const track of tracks) {
    yield* addTrack(track);
    yield ++doneCount / itemCount;
  }
  finishDocument();
  return documents;
}

function formatText(tag: string, text: string | undefined): string {
  if (!text) return "";
  return `<${tag}>${cleanText(text).replace(/[&<>]/g, (character) => ESCAPES[character] as string)}</${tag}>`;
}

function formatNumber(tag: string, value: number | undefined): string {
  return value === undefined ? "" : `<${tag}>${formatDecimal(value)}</${tag}>`;
}

function formatParent(tag: string, children: string): string {
  return children && `<${tag}>${children}</${tag}>`;
}

function formatPoint(tag: string, { lat, lon }: Position, children: string): string {
  // The schema excludes longitude 180.
  const start = `<${tag} lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
  return children ? `${start}>${children}</${tag}>\n` : `${start}/>\n`;
}

function formatTime(datetime: string | undefined): string {
  return datetime ? `<time>${datetime.replace(".000Z", "Z")}</time>` : "";
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  const extensions =
    formatParent("gpxx:WaypointExtension", formatNumber("gpxx:Depth", waypoint.depthM)) +
    formatText("leadline:icon", waypoint.icon) +
    formatText("leadline:colour", waypoint.colour);
  const children =
    formatTime(waypoint.createdAt) +
    formatText("name", waypoint.name) +
    formatText("desc", waypoint.notes) +
    formatText("sym", waypoint.sym ?? getSymbolForIcon(waypoint.icon)) +
    formatParent("extensions", extensions);
  return formatPoint("wpt", waypoint, children);
}

function formatRoute(route: GpxRoute): string {
  const extensions =
    formatNumber("leadline:cruiseSpeedKn", route.cruiseSpeedKn) + formatText("leadline:departureAt", route.departureAt);
  const header =
    formatText("name", route.name) + formatText("desc", route.notes) + formatParent("extensions", extensions);
  const points = route.points.map((point) => formatPoint("rtept", point, formatText("name", point.name)));
  return `<rte>${header}\n${points.join("")}</rte>\n`;
}

function* formatTrack(track: GpxTrack): Task<string> {
  const chunks = [`<trk>${formatText("name", track.name)}${formatText("desc", track.notes)}\n`];
  for (const segment of getSegments(track)) {
    chunks.push("<trkseg>\n");
    for (let startIndex = 0; startIndex < segment.length; startIndex += POINTS_PER_STEP) {
      chunks.push(
        segment
          .slice(startIndex, startIndex + POINTS_PER_STEP)
          .map(formatTrackPoint)
          .join(""),
      );
      yield;
    }
    chunks.push("</trkseg>\n");
  }
  chunks.push("</trk>\n");
  return chunks.join("");
}

function formatTrackPoint(point: TrackPoint): string {
  const speedMps =
    point.speedKn === undefined ? undefined : Math.round(point.speedKn * METERS_PER_SECOND_PER_KNOT * 1e4) / 1e4;
  const measurements = formatNumber("gpxtpx:depth", point.depthM) + formatNumber("gpxtpx:speed", speedMps);
  const extensions = formatParent("extensions", formatParent("gpxtpx:TrackPointExtension", measurements));
  return formatPoint("trkpt", point, formatTime(point.t) + extensions);
}
