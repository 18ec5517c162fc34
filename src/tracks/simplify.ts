import { getLonScale } from "@/geo/angles";
import { METERS_PER_DEGREE } from "@/geo/distance";
import { type Position, unwrapLongitude } from "@/geo/position";

/** The positions from `startIndex` to `endIndex`, and the one furthest from the straight line between those two. */
type Span = { startIndex: number; endIndex: number; furthestIndex: number; deviationM: number };

function measureSpan(positions: readonly Position[], startIndex: number, endIndex: number): Span {
  const span = { startIndex, endIndex, furthestIndex: startIndex, deviationM: 0 };
  const [start, end] = [positions[startIndex], positions[endIndex]];
  if (!start || !end) return span;
  const lonScale = getLonScale(start.lat);
  const getX = ({ lon }: Position) => (unwrapLongitude(lon, start.lon) - start.lon) * lonScale;
  const [endX, endY] = [getX(end), end.lat - start.lat];
  const squaredLength = endX * endX + endY * endY || 1;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const position = positions[index] ?? start;
    const [x, y] = [getX(position), position.lat - start.lat];
    const fraction = Math.min(1, Math.max(0, (x * endX + y * endY) / squaredLength));
    const deviationM = Math.hypot(x - fraction * endX, y - fraction * endY) * METERS_PER_DEGREE;
    if (deviationM > span.deviationM) Object.assign(span, { furthestIndex: index, deviationM });
  }
  return span;
}

/**
 * Douglas-Peucker, worst span first: keeps positions until none is further than `toleranceM` from the result,
 * or `maxCount` are kept. `deviationM` is the largest distance that remains.
 */
export function simplifyPath(
  positions: readonly Position[],
  toleranceM: number,
  maxCount: number,
): { positions: Position[]; deviationM: number } {
  const spans = [measureSpan(positions, 0, positions.length - 1)];
  for (;;) {
    const worst = spans.reduce((a, b) => (b.deviationM > a.deviationM ? b : a));
    if (worst.deviationM <= toleranceM || spans.length + 1 >= maxCount) {
      const keptPositions = [0, ...spans.map((span) => span.endIndex)].flatMap((index) => positions[index] ?? []);
      return { positions: keptPositions.map(({ lat, lon }) => ({ lat, lon })), deviationM: worst.deviationM };
    }
    spans.splice(
      spans.indexOf(worst),
      1,
      measureSpan(positions, worst.startIndex, worst.furthestIndex),
      measureSpan(positions, worst.furthestIndex, worst.endIndex),
    );
  }
}
