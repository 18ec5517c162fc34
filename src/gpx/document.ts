import { METERS_PER_SECOND_PER_KNOT } from "@/geo/distance";
import { GpxError, INVALID_FILE_TITLE } from "@/gpx/errors";
import { LEADLINE_NAMESPACE } from "@/gpx/types";
import { isValidPosition, parseDatetime, parseDecimal } from "@/gpx/values";
import { getAttribute, type XmlAttributes, type XmlHandler } from "@/gpx/xmlHandler";
import { scanXml } from "@/gpx/xmlScanner";
import type { TrackPoint } from "@/records/types";
import type { Task } from "@/utils/task";

/** Far more than a record keeps. It bounds the time spent on cleaning one text. */
const MAX_TEXT_LENGTH = 10_000;
const GPX_NAMESPACE = /^$|topografix\.com\/GPX\/1\/\d\/?$/i;
/** An undeclared prefix stands for its namespace. */
const HUMMINBIRD_NAMESPACE = /humminbird\.com|^h$/i;

type TextField = "name" | "cmt" | "desc" | "sym" | "icon" | "colour" | "cruiseSpeedKn" | "departureAt";
type Field = TextField | "time" | "speed" | "depthM" | "depthCm" | "shapingPoint";
export type SourceText = Partial<Record<TextField, string>>;

/** A wpt, rte or trk element, before any import rule. A wpt has one point, or none when its position is invalid. */
export type SourceItem = {
  kind: "waypoint" | "route" | "track";
  text: SourceText;
  points: TrackPoint[];
  /** For a route, the text of each point. */
  pointTexts: SourceText[];
  segmentStarts: number[];
  invalidPointCount: number;
  /** Times, speeds and depths that could not be read. */
  invalidValueCount: number;
  /** Whether Garmin's extension bends the legs between the route's points. */
  hasShapingPoints?: true;
};

const CONTAINERS = ["wpt", "rte", "trk", "rtept", "trkpt", "trkseg"] as const;
const ITEM_KINDS = { wpt: "waypoint", rte: "route", trk: "track" } as const;
const GPX_FIELDS = ["name", "cmt", "desc", "sym", "time"] as const;
const LEADLINE_FIELDS = ["icon", "colour", "cruiseSpeedKn", "departureAt"] as const;
type Container = (typeof CONTAINERS)[number];

/** GPX 1.0's speed, and the extensions of Garmin, Raymarine, Humminbird and OpenCPN, by local name. */
const EXTENSION_FIELDS = new Map<string, Field>([
  ["Depth", "depthM"],
  ["depth", "depthM"],
  ["WaterDepth", "depthM"],
  ["speed", "speed"],
  ["rpt", "shapingPoint"],
  ["planned_speed", "cruiseSpeedKn"],
]);

/** Returns the items of a GPX 1.0 or 1.1 document in file order. */
export function* parseDocument(source: string): Task<SourceItem[]> {
  const builder = new DocumentBuilder();
  yield* scanXml(source, builder);
  return builder.items;
}

/** Stands for each list that an item's kind never appends to, which saves three arrays per waypoint. */
const UNUSED_LIST: never[] = [];

function createSourceItem(kind: SourceItem["kind"]): SourceItem {
  return {
    kind,
    text: {},
    points: kind === "waypoint" ? UNUSED_LIST : [],
    pointTexts: kind === "route" ? [] : UNUSED_LIST,
    segmentStarts: kind === "track" ? [] : UNUSED_LIST,
    invalidPointCount: 0,
    invalidValueCount: 0,
  };
}

class DocumentBuilder implements XmlHandler<Container, Field> {
  readonly items: SourceItem[] = [];
  private rootNamespace: string | undefined;
  private item: SourceItem | undefined;
  private point: TrackPoint | undefined;
  /** The depth and text of the innermost open item or point. A track point has no text. */
  private ownerDepth = 1;
  private ownerText: SourceText | undefined;
  private isSegmentPending = false;

  classifyName(localName: string, namespace: string): { container?: Container; field?: Field } {
    if (this.rootNamespace === undefined && localName !== "gpx") {
      throw new GpxError(INVALID_FILE_TITLE, `It is a <${localName}> document. Export it again as GPX.`);
    }
    this.rootNamespace ??= namespace;
    const isLocalName = (name: string) => name === localName;
    if (namespace === LEADLINE_NAMESPACE) return { field: LEADLINE_FIELDS.find(isLocalName) };
    const field = EXTENSION_FIELDS.get(localName);
    if (field) return { field: field === "depthM" && HUMMINBIRD_NAMESPACE.test(namespace) ? "depthCm" : field };
    const container = CONTAINERS.find(isLocalName);
    const isGpx = namespace === this.rootNamespace || GPX_NAMESPACE.test(namespace);
    return isGpx ? { container, field: GPX_FIELDS.find(isLocalName) } : {};
  }

  openContainer(container: Container, attributes: XmlAttributes, depth: number): void {
    const { item } = this;
    if (container === "trkpt" || container === "rtept") {
      if (item?.kind !== (container === "trkpt" ? "track" : "route") || this.point) return;
      this.ownerText = container === "rtept" ? {} : undefined;
    } else if (container === "trkseg") {
      this.isSegmentPending = item?.kind === "track";
      return;
    } else {
      if (depth !== 1) return;
      this.item = createSourceItem(ITEM_KINDS[container]);
      this.items.push(this.item);
      this.ownerText = this.item.text;
      this.isSegmentPending = container === "trk";
      if (container !== "wpt") return;
    }
    this.ownerDepth = depth;
    this.point = {
      lat: parseDecimal(getAttribute(attributes, "lat")) ?? NaN,
      lon: parseDecimal(getAttribute(attributes, "lon")) ?? NaN,
    };
  }

  closeContainer(depth: number): void {
    const { item, point } = this;
    if (!item || depth !== this.ownerDepth) return;
    if (point && isValidPosition(point)) {
      if (this.isSegmentPending) item.segmentStarts.push(item.points.length);
      this.isSegmentPending = false;
      // A literal holds one point in a fraction of the memory that `push` reserves.
      if (depth === 1) item.points = [point];
      else item.points.push(point);
      if (item.kind === "route") item.pointTexts.push(this.ownerText ?? {});
    } else if (point) {
      item.invalidPointCount++;
    }
    if (depth === 1) this.item = undefined;
    this.point = undefined;
    this.ownerDepth = 1;
    this.ownerText = item.text;
  }

  setField(field: Field, text: string, depth: number): void {
    const { item, point, ownerText } = this;
    if (!item) return;
    const isChild = depth === this.ownerDepth + 1;
    let isValid = true;
    switch (field) {
      case "time":
        if (point && isChild) isValid = setTime(point, text);
        break;
      case "speed":
      case "depthM":
      case "depthCm":
        if (point) isValid = setMeasurement(point, field, text);
        break;
      case "name":
      case "cmt":
      case "desc":
      case "sym":
        if (ownerText && isChild) ownerText[field] = text.length > MAX_TEXT_LENGTH ? limitText(text) : text;
        break;
      case "shapingPoint":
        item.hasShapingPoints = true;
        break;
      default:
        if (ownerText) ownerText[field] = text;
    }
    if (!isValid && item.kind !== "route" && text.trim()) item.invalidValueCount++;
  }
}

function limitText(text: string): string {
  return text.trimStart().slice(0, MAX_TEXT_LENGTH);
}

function setTime(point: TrackPoint, text: string): boolean {
  const datetime = parseDatetime(text);
  if (datetime) point.t = datetime;
  return datetime !== undefined;
}

function setMeasurement(point: TrackPoint, field: "speed" | "depthM" | "depthCm", text: string): boolean {
  const value = parseDecimal(text);
  if (value === undefined || value > 1e9 || value < (field === "speed" ? 0 : -1e9)) return false;
  if (field === "speed") point.speedKn = Math.round((value / METERS_PER_SECOND_PER_KNOT) * 1000) / 1000;
  else point.depthM = field === "depthCm" ? value / 100 : value;
  return true;
}
