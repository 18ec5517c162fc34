import { cleanName, cleanText } from "@/gpx/text";
import type { GpxItem } from "@/gpx/types";
import type { RoutePoint, SyncedRecord } from "@/records/types";

/** About a centimetre. */
const STEPS_PER_DEGREE = 1e7;
const METADATA_KEYS = new Set(["id", "userId", "updatedAt", "deleted", "syncState", "revision"]);

/** A 64-bit hash that detects changes. It is not cryptographic. */
class Hasher {
  private first = 0x811c9dc5;
  private second = 0x9e3779b9;

  addInteger(value: number): void {
    this.first = Math.imul(this.first ^ value, 0x85ebca6b);
    this.first ^= this.first >>> 13;
    this.second = Math.imul(this.second ^ value, 0xc2b2ae35);
    this.second ^= this.second >>> 16;
  }

  addText(text: string): this {
    this.addInteger(text.length);
    for (let index = 0; index < text.length; index++) this.addInteger(text.charCodeAt(index));
    return this;
  }

  toString(): string {
    return `${(this.first >>> 0).toString(36)}-${(this.second >>> 0).toString(36)}`;
  }
}

export function hashGeometry(item: GpxItem): string {
  const hasher = new Hasher();
  const points: readonly RoutePoint[] = "points" in item ? item.points : [{ lat: item.lat, lon: item.lon }];
  for (const { lat, lon, name } of points) {
    hasher.addInteger(Math.round(lat * STEPS_PER_DEGREE));
    hasher.addInteger(Math.round(lon * STEPS_PER_DEGREE));
    if (name) hasher.addText(cleanName(name));
  }
  return hasher.toString();
}

/** Identifies what any Signal K client sees of an item: its name, notes and geometry. */
export function hashSharedContent(item: GpxItem): string {
  return new Hasher()
    .addText(cleanName(item.name))
    .addText(cleanText(item.notes ?? ""))
    .addText(hashGeometry(item))
    .toString();
}

/** Identifies all content of a stored record, alike on every phone. A saved track's points count through its distance. */
export function getVersion(record: SyncedRecord): string {
  const keys = Object.keys(record).filter((key) => !METADATA_KEYS.has(key));
  const pointKeys: (keyof RoutePoint)[] = ["lat", "lon", "name", "waypointId"];
  return new Hasher().addText(JSON.stringify(record, [...pointKeys, ...keys.sort()])).toString();
}
