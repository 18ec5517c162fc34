import type { OverlayShape } from "@/chart/messages";
import type { Position } from "@/geo/position";
import { getSegmentStarts, type RecordedPoint } from "@/tracks/recording";
import { getSegments, type SegmentedPath } from "@/tracks/segments";

const POINTS_PER_LIVE_LINE = 200;

function createLine(id: string, points: readonly Position[], widthPt = 3): OverlayShape {
  return { id, kind: "line", color: "track", widthPt, positions: points.map(({ lat, lon }) => ({ lat, lon })) };
}

export function createTrackLines(path: SegmentedPath<Position>, widthPt?: number): OverlayShape[] {
  return getSegments(path).flatMap((segment, index) =>
    segment.length > 1 ? [createLine(`segment-${index}`, segment, widthPt)] : [],
  );
}

export function createEndDots(points: readonly Position[]): OverlayShape[] {
  const createDot = (id: string, point: Position | undefined): OverlayShape[] =>
    point
      ? [{ id, kind: "dot", color: "track", position: { lat: point.lat, lon: point.lon }, isHollow: id === "start" }]
      : [];
  return [...createDot("start", points[0]), ...createDot("end", points.at(-1))];
}

/**
 * Returns the lines that change when `points` grows beyond `drawnCount`. The live track is drawn as short lines,
 * so that a fix sends one of them to the renderer however long the track is.
 */
export function createLiveLineUpserts(points: readonly RecordedPoint[], drawnCount: number): OverlayShape[] {
  const lines: OverlayShape[] = [];
  for (
    let start = drawnCount - (drawnCount % POINTS_PER_LIVE_LINE);
    start < points.length;
    start += POINTS_PER_LIVE_LINE
  ) {
    // Each line begins at the last point of its predecessor.
    const block = points.slice(Math.max(0, start - 1), start + POINTS_PER_LIVE_LINE);
    lines.push(
      ...createTrackLines({ points: block, segmentStarts: getSegmentStarts(block) }).map((line) => ({
        ...line,
        id: `${start}-${line.id}`,
      })),
    );
  }
  return lines;
}
