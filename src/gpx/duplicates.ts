import { shortenText } from "@/gpx/text";
import type { GpxItem, GpxItems, GpxTrack } from "@/gpx/types";
import { MAX_NAME_LENGTH, type TrackGeometry, type TrackPoint } from "@/records/types";
import type { Task } from "@/utils/task";

const ASSIGNED_NAME = /^Imported (\d{1,9})\b/;
/** About a millimetre: exporters that print fewer digits still give the same point. */
const TOLERANCE_DEGREES = 1e-8;

export type SavedTrack = Omit<GpxTrack, keyof TrackGeometry> & { readGeometry(): Promise<TrackGeometry> };
export type SavedItems = Omit<GpxItems, "tracks"> & { tracks: readonly SavedTrack[] };

/** Reads the points of the saved tracks that a track with one of `sourceNames` could duplicate. The rest get none. */
export async function loadComparableTracks(
  savedTracks: readonly SavedTrack[],
  sourceNames: string[],
): Promise<GpxTrack[]> {
  const nameKeys = new Set(sourceNames.map((name) => getNameKey(shortenText(name, MAX_NAME_LENGTH))));
  const tracks: GpxTrack[] = [];
  for (const track of savedTracks) {
    const isComparable = nameKeys.has(getNameKey(track.name));
    tracks.push({ ...track, ...(isComparable ? await track.readGeometry() : { points: [], segmentStarts: [] }) });
  }
  return tracks;
}

/** The saved items, indexed to recognise exact duplicates: the same name, notes, depths, times and positions. */
export class SavedItemIndex {
  /** The highest N among the saved items named "Imported N". */
  lastAssignedNumber = 0;
  private readonly itemsByKey = new Map<string, GpxItem[]>();

  *addItems({ waypoints, routes, tracks }: GpxItems): Task<void> {
    for (const item of [...waypoints, ...routes, ...tracks]) {
      this.lastAssignedNumber = Math.max(this.lastAssignedNumber, Number(ASSIGNED_NAME.exec(item.name)?.[1] ?? 0));
      const key = getKey(item);
      const items = this.itemsByKey.get(key);
      if (items) items.push(item);
      else this.itemsByKey.set(key, [item]);
      yield;
    }
  }

  /** An item that the file leaves unnamed matches a saved "Imported N" whatever its number. */
  hasDuplicate(item: GpxItem, isNameAssigned: boolean): boolean {
    if (this.itemsByKey.size === 0) return false;
    const candidates = this.itemsByKey.get(getKey(item)) ?? [];
    return candidates.some((saved) => (isNameAssigned || saved.name === item.name) && haveSameContent(saved, item));
  }
}

function getPoints(item: GpxItem): readonly TrackPoint[] {
  return "points" in item ? item.points : [item];
}

function getNameKey(name: string): string {
  return name.replace(ASSIGNED_NAME, "");
}

function getKey(item: GpxItem): string {
  const points = getPoints(item);
  const kind = "segmentStarts" in item ? "track" : "route";
  // The offset keeps coordinates with few decimals away from the edge of a cell.
  const latitudeCell = Math.floor((points[0]?.lat ?? 0) * 1e4 + Math.SQRT1_2);
  return `${kind} ${points.length} ${latitudeCell} ${getNameKey(item.name)}`;
}

function haveSameContent(saved: GpxItem, item: GpxItem): boolean {
  const points = getPoints(item);
  return (
    (saved.notes ?? "").trim() === (item.notes ?? "") &&
    getPoints(saved).every((savedPoint, index) => isSamePoint(savedPoint, points[index] as TrackPoint))
  );
}

function isSamePoint(a: TrackPoint, b: TrackPoint): boolean {
  return (
    Math.abs(a.lat - b.lat) < TOLERANCE_DEGREES &&
    Math.abs(a.lon - b.lon) % 360 < TOLERANCE_DEGREES &&
    a.depthM === b.depthM &&
    (a.t === b.t || Date.parse(a.t ?? "") === Date.parse(b.t ?? ""))
  );
}
