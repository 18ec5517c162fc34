import { getPathLengthM } from "@/geo/distance";
import type { TrackGeometry, TrackSummary } from "@/records/types";
import { getSegments } from "@/tracks/segments";
import type { Task } from "@/utils/task";

const POINTS_PER_STEP = 500;

/** The gaps between segments add no distance. A track without times has no start and end. */
export function* measureTrack(
  geometry: TrackGeometry,
): Task<Pick<TrackSummary, "distanceM" | "startedAt" | "endedAt">> {
  let distanceM = 0;
  let startedAt: string | undefined;
  let endedAt: string | undefined;
  for (const segment of getSegments(geometry)) {
    for (let startIndex = 0; startIndex < segment.length; startIndex += POINTS_PER_STEP) {
      const stepPoints = segment.slice(startIndex, startIndex + POINTS_PER_STEP + 1);
      distanceM += getPathLengthM(stepPoints);
      for (const { t } of stepPoints) {
        if (!t) continue;
        if (!endedAt || t > endedAt) endedAt = t;
        if (!startedAt || (t !== endedAt && t < startedAt)) startedAt = t;
      }
      yield;
    }
  }
  return startedAt ? { distanceM, startedAt, endedAt } : { distanceM };
}
