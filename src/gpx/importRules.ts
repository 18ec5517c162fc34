import { getPathLengthM } from "@/geo/distance";
import type { SourceItem, SourceText } from "@/gpx/document";
import { getPartName, splitPath } from "@/gpx/split";
import { getIconForSymbol } from "@/gpx/symbols";
import { cleanName, cleanText, shortenText } from "@/gpx/text";
import type { Adjustment, AdjustmentKind, GpxRoute, GpxTrack, GpxWaypoint } from "@/gpx/types";
import { parseDatetime, parseDecimal } from "@/gpx/values";
import {
  DEFAULT_CRUISE_SPEED_KN,
  DEFAULT_WAYPOINT_COLOUR,
  isWaypointColour,
  isWaypointIcon,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ROUTE_POINTS,
  type RoutePoint,
  type TrackPoint,
} from "@/records/types";
import { measureTrack } from "@/tracks/measureTrack";
import type { Task } from "@/utils/task";
import { formatCount } from "@/utils/text";

const MAX_CRUISE_SPEED_KN = 100;
const MAX_SYMBOL_LENGTH = 100;
const POINTS_PER_STEP = 500;

/** Returns the name that the source gives to `item`, or "". */
export function getSourceName({ text, pointTexts }: SourceItem): string {
  return cleanName(text.name ?? "") || (pointTexts.length === 1 ? cleanName(pointTexts[0]?.name ?? "") : "");
}

/** Fits one source item, which has at least one point, to the data model, and reports each change. */
export class ItemConverter {
  private readonly name: string;

  constructor(
    private readonly item: SourceItem,
    private readonly fullName: string,
    private readonly adjustments: Adjustment[],
  ) {
    this.name = shortenText(fullName, MAX_NAME_LENGTH);
    if (item.invalidPointCount > 0) {
      this.report(
        "pointsSkipped",
        `${formatCount(item.invalidPointCount, "point")} with invalid coordinates left out.`,
      );
    }
    if (item.invalidValueCount > 0) {
      const count = formatCount(item.invalidValueCount, "unreadable value");
      this.report("valuesSkipped", `${count} (time, speed or depth) left out.`);
    }
  }

  createWaypoint(): GpxWaypoint {
    const { item } = this;
    if (item.kind === "route") this.report("routeConverted", "a route with one point becomes a waypoint.");
    const text = item.kind === "route" ? { ...item.pointTexts[0], ...item.text } : item.text;
    const { lat, lon, depthM, t } = item.points[0] as TrackPoint;
    const { icon, colour } = text;
    const sym = text.sym && shortenText(cleanName(text.sym), MAX_SYMBOL_LENGTH);
    const notes = this.createNotes(text, this.name);
    const waypoint: GpxWaypoint = {
      name: this.name,
      lat,
      lon,
      icon: icon && isWaypointIcon(icon) ? icon : getIconForSymbol(sym),
      colour: colour && isWaypointColour(colour) ? colour : DEFAULT_WAYPOINT_COLOUR,
    };
    if (notes) waypoint.notes = notes;
    if (depthM !== undefined) waypoint.depthM = depthM;
    if (sym) waypoint.sym = sym;
    if (t) waypoint.createdAt = t;
    return waypoint;
  }

  *createRoutes(): Task<GpxRoute[]> {
    const { text, points: sourcePoints } = this.item;
    const parts = splitPath(yield* this.createRoutePoints(), MAX_ROUTE_POINTS);
    if (parts.length > 1) {
      const count = formatCount(sourcePoints.length, "point");
      this.report("routeSplit", `${count} split into ${parts.length} routes of up to ${MAX_ROUTE_POINTS}.`);
    }
    const notes = this.createNotes(text, getPartName(this.name, parts.length - 1, parts.length));
    if (this.item.hasShapingPoints) {
      this.report(
        "valuesSkipped",
        "Garmin’s calculated path is left out, so the legs are straight. Check them for land.",
      );
    }
    const speedKn = parseDecimal(text.cruiseSpeedKn) ?? 0;
    const departureAt = parseDatetime(text.departureAt ?? "");
    const routes: GpxRoute[] = [];
    for (const points of parts) {
      routes.push({
        name: getPartName(this.name, routes.length, parts.length),
        points,
        lengthM: getPathLengthM(points),
        autoRouted: false,
        cruiseSpeedKn: speedKn > 0 && speedKn <= MAX_CRUISE_SPEED_KN ? speedKn : DEFAULT_CRUISE_SPEED_KN,
        ...(notes && { notes }),
        ...(departureAt && { departureAt }),
      });
      yield;
    }
    return routes;
  }

  *createTrack(): Task<GpxTrack> {
    const { points, segmentStarts, text } = this.item;
    const notes = this.createNotes(text, this.name);
    const statistics = yield* measureTrack(this.item);
    return { name: this.name, points, segmentStarts, state: "saved", ...statistics, ...(notes && { notes }) };
  }

  private *createRoutePoints(): Task<RoutePoint[]> {
    const points: RoutePoint[] = [];
    let shortenedCount = 0;
    let notesCount = 0;
    for (const { lat, lon } of this.item.points) {
      const text = this.item.pointTexts[points.length] ?? {};
      const fullName = text.name ? cleanName(text.name) : "";
      const name = shortenText(fullName, MAX_NAME_LENGTH);
      if (name !== fullName) shortenedCount++;
      if (getSourceNotes(text, fullName)) notesCount++;
      points.push(name ? { lat, lon, name } : { lat, lon });
      if (points.length % POINTS_PER_STEP === 0) yield;
    }
    if (shortenedCount > 0) this.report("nameShortened", `${formatCount(shortenedCount, "point name")} shortened.`);
    if (notesCount > 0)
      this.report("valuesSkipped", `the notes of ${formatCount(notesCount, "route point")} left out.`);
    return points;
  }

  /** The notes start with the full name when `savedName` does not hold all of it. */
  private createNotes(text: SourceText, savedName: string): string {
    const { fullName } = this;
    let fullNotes = getSourceNotes(text, fullName);
    if (savedName !== fullName && !savedName.startsWith(fullName)) {
      fullNotes = fullNotes ? `${fullName}\n${fullNotes}` : fullName;
      this.report("nameShortened", `name shortened to ${MAX_NAME_LENGTH} characters; the full name is in the notes.`);
    }
    const notes = shortenText(fullNotes, MAX_NOTES_LENGTH);
    if (notes !== fullNotes) this.report("notesShortened", `notes shortened to ${MAX_NOTES_LENGTH} characters.`);
    return notes;
  }

  private report(kind: AdjustmentKind, change: string): void {
    this.adjustments.push({ kind, message: `“${this.name}”: ${change}` });
  }
}

function cleanNote(text: string, fullName: string): string {
  const note = text === fullName ? "" : cleanText(text);
  return note.length === fullName.length && cleanName(note) === fullName ? "" : note;
}

/** Many exporters fill `desc` and `cmt` with copies of the name or of each other. */
function getSourceNotes({ desc, cmt }: SourceText, fullName: string): string {
  const description = desc ? cleanNote(desc, fullName) : "";
  const comment = cmt && cmt !== desc ? cleanNote(cmt, fullName) : "";
  return description && comment ? `${description}\n${comment}` : description || comment;
}
