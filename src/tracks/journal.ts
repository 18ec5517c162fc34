import type { Storage } from "@/platform/storage";
import { decodeStoredValue, encodeStoredValue, listStoredKeys, readStoredValue } from "@/records/storedValue";
import type { RecordedPoint, Recording } from "@/tracks/recording";
import { createSerialQueue } from "@/utils/serialQueue";

const HEADER_KEY = "recording";
const CHUNK_KEY_PREFIX = "recording-points:";
/** A fix rewrites only the last chunk, so its cost does not grow with the track. */
const POINTS_PER_CHUNK = 25;

type StoredPoint = [lat: number, lon: number, timeMs: number, speedKn: number | null, startsSegment: 0 | 1];

function toStoredPoint({ lat, lon, timeMs, speedKn, startsSegment }: RecordedPoint): StoredPoint {
  return [lat, lon, timeMs, speedKn, startsSegment ? 1 : 0];
}

function toRecordedPoint([lat, lon, timeMs, speedKn, startsSegment]: StoredPoint): RecordedPoint {
  return { lat, lon, timeMs, speedKn, startsSegment: startsSegment === 1 };
}

function getChunkKeys(trackId: string, fromPointIndex: number, pointCount: number): [key: string, start: number][] {
  const keys: [string, number][] = [];
  for (let index = Math.floor(fromPointIndex / POINTS_PER_CHUNK); index * POINTS_PER_CHUNK < pointCount; index++) {
    keys.push([`${CHUNK_KEY_PREFIX}${trackId}:${index}`, index * POINTS_PER_CHUNK]);
  }
  return keys;
}

/** The recording in progress, in memory and in storage. It is kept apart from saved tracks and is never synced. */
export class RecordingJournal {
  points: RecordedPoint[] = [];
  private storedPointCount = 0;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly getStorage: () => Storage) {}

  /** Empties memory for a new recording. */
  reset(): void {
    this.points = [];
    this.storedPointCount = 0;
  }

  /** Returns null when no recording is in progress. An unreadable chunk costs only its own points. */
  async load(): Promise<Recording | null> {
    const recording = await readStoredValue<Recording>(this.getStorage(), HEADER_KEY);
    if (!recording) return null;
    const keys = getChunkKeys(recording.trackId, 0, recording.pointCount).map(([key]) => key);
    this.points = (await this.getStorage().getMany(keys)).flatMap((text, index) => {
      try {
        return decodeStoredValue<StoredPoint[]>(text ?? "").map(toRecordedPoint);
      } catch (error) {
        console.warn(`unreadable recording chunk ${keys[index]}`, error);
        return [];
      }
    });
    // After a loss the chunk boundaries have moved, and the next write replaces every chunk.
    this.storedPointCount = this.points.length === recording.pointCount ? this.points.length : 0;
    return { ...recording, pointCount: this.points.length };
  }

  /** Stores `recording` and every point of it that is not stored yet, including those of a failed write. */
  write(recording: Recording): Promise<void> {
    const { points } = this;
    return this.enqueue(async () => {
      const { trackId, pointCount } = recording;
      const chunks = getChunkKeys(trackId, this.storedPointCount, pointCount).map(([key, start]) => {
        const chunk = points.slice(start, Math.min(start + POINTS_PER_CHUNK, pointCount));
        return [key, encodeStoredValue(chunk.map(toStoredPoint))] as const;
      });
      await this.getStorage().setMany([...chunks, [HEADER_KEY, encodeStoredValue(recording)]]);
      this.storedPointCount = pointCount;
    });
  }

  /** Removes the header first, so that an interruption cannot leave a recording without its points. */
  clear(): Promise<void> {
    const storage = this.getStorage();
    return this.enqueue(async () => {
      await storage.removeMany([HEADER_KEY]);
      await storage.removeMany(await listStoredKeys(storage, CHUNK_KEY_PREFIX));
      this.reset();
    });
  }
}
