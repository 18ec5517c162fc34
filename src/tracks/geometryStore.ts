import { getServices } from "@/platform/services";
import type { Storage } from "@/platform/storage";
import { decodeStoredValue, listStoredKeys, readStoredValue, writeStoredValue } from "@/records/storedValue";
import type { TrackGeometry, TrackPoint } from "@/records/types";

const KEY_PREFIX = "track-points:";
/** About 200 kB a value, far below Android's limit of 2 MB. */
const POINTS_PER_CHUNK = 2000;

type Header = { chunkCount: number; segmentStarts: readonly number[] };

function getKey(trackId: string, chunk: number | "header"): string {
  return `${KEY_PREFIX}${trackId}:${chunk}`;
}

/** Track points, in chunks apart from the track's summary. Write the points before the summary that refers to them. */
export class TrackGeometryStore {
  constructor(private readonly getStorage: () => Storage) {}

  async read(trackId: string): Promise<TrackGeometry> {
    const storage = this.getStorage();
    const header = await readStoredValue<Header>(storage, getKey(trackId, "header"));
    if (!header) throw new Error(`points of track ${trackId} are missing from storage`);
    const { chunkCount, segmentStarts } = header;
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getKey(trackId, index));
    const points = (await storage.getMany(chunkKeys)).flatMap((text) => decodeStoredValue<TrackPoint[]>(text ?? ""));
    return { points, segmentStarts };
  }

  /** Writes one chunk at a time, so that a long track does not block the UI. */
  async write(trackId: string, { points, segmentStarts }: TrackGeometry): Promise<void> {
    const storage = this.getStorage();
    const chunkCount = Math.ceil(points.length / POINTS_PER_CHUNK);
    for (let index = 0; index < chunkCount; index++) {
      const chunk = points.slice(index * POINTS_PER_CHUNK, (index + 1) * POINTS_PER_CHUNK);
      await writeStoredValue(storage, getKey(trackId, index), chunk);
    }
    const header: Header = { chunkCount, segmentStarts };
    await writeStoredValue(storage, getKey(trackId, "header"), header);
  }

  /** Removes the points of every track for which `shouldRemove` is true. Purging a summary leaves its points, for Undo. */
  async removeWhere(shouldRemove: (trackId: string) => boolean): Promise<void> {
    const storage = this.getStorage();
    const keys = await listStoredKeys(storage, KEY_PREFIX);
    await storage.removeMany(keys.filter((key) => shouldRemove(key.slice(KEY_PREFIX.length, key.lastIndexOf(":")))));
  }
}

export const trackGeometryStore = new TrackGeometryStore(() => getServices().storage);
