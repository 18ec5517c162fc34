export type SegmentedPath<T> = { points: readonly T[]; segmentStarts: readonly number[] };

export function getSegments<T>({ points, segmentStarts }: SegmentedPath<T>): T[][] {
  return segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1]));
}
