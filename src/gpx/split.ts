import { appendSuffix } from "@/gpx/text";
import type { TrackGeometry } from "@/records/types";

/** Splits `points` into parts of at most `maxPointCount`. Each part starts at the last point of the one before. */
export function splitPath<Point>(points: readonly Point[], maxPointCount: number): Point[][] {
  const parts = [points.slice(0, maxPointCount)];
  for (let startIndex = maxPointCount - 1; startIndex < points.length - 1; startIndex += maxPointCount - 1) {
    parts.push(points.slice(startIndex, startIndex + maxPointCount));
  }
  return parts;
}

/** Splits a track as `splitPath` does, keeping its segment breaks. */
export function splitTrack({ points, segmentStarts }: TrackGeometry, maxPointCount: number): TrackGeometry[] {
  return splitPath(points, maxPointCount).map((part, partIndex) => {
    const offset = partIndex * (maxPointCount - 1);
    const innerStarts = segmentStarts
      .map((start) => start - offset)
      .filter((start) => start > 0 && start < part.length);
    return { points: part, segmentStarts: [0, ...innerStarts] };
  });
}

/** Returns, for example, "Harbour run (2/3)", or `name` itself when there is one part. */
export function getPartName(name: string, partIndex: number, partCount: number): string {
  return partCount === 1 ? name : appendSuffix(name, ` (${partIndex + 1}/${partCount})`);
}
