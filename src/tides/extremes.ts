export type TideExtreme = { timeMs: number; levelM: number; isHigh: boolean };

/** NOAA's tables omit a rise or fall of less than 0.1 ft. */
const MIN_RANGE_M = 0.03;
/** Where the whole tide is a few centimetres, the threshold is this share of it instead. */
const MAX_OMITTED_SHARE = 0.1;

/** Returns alternating highs and lows of the levels sampled every `stepMs` from `startMs`. */
export function findExtremes(levelsM: Float64Array, startMs: number, stepMs: number): TideExtreme[] {
  const extremes: TideExtreme[] = [];
  for (let index = 1; index < levelsM.length - 1; index++) {
    const levelM = levelsM[index]!;
    const changeBeforeM = levelM - levelsM[index - 1]!;
    const changeAfterM = levelsM[index + 1]! - levelM;
    if (changeBeforeM > 0 === changeAfterM > 0) continue;
    // The vertex of the parabola through the three samples, in steps from `index`.
    const slopeM = (changeBeforeM + changeAfterM) / 2;
    const shift = slopeM / (changeBeforeM - changeAfterM);
    extremes.push({
      timeMs: Math.round(startMs + (index + shift) * stepMs),
      levelM: levelM + (slopeM * shift) / 2,
      isHigh: changeBeforeM > 0,
    });
  }
  return removeMinorExtremes(extremes);
}

/** Removes adjacent pairs, least range first, whose range is negligible or whose times are out of order. */
export function removeMinorExtremes(extremes: readonly TideExtreme[]): TideExtreme[] {
  const levelsM = extremes.map(({ levelM }) => levelM);
  const minRangeM = Math.min(MIN_RANGE_M, (Math.max(...levelsM) - Math.min(...levelsM)) * MAX_OMITTED_SHARE);
  const remaining = [...extremes];
  for (;;) {
    const rangesM = remaining.slice(1).map((next, index) => getRangeM(remaining[index]!, next));
    const leastRangeM = Math.min(...rangesM);
    if (leastRangeM >= minRangeM) return remaining;
    remaining.splice(rangesM.indexOf(leastRangeM), 2);
  }
}

/** Negative when offsets have put the high below the low, or `next` before `previous`. */
function getRangeM(previous: TideExtreme, next: TideExtreme): number {
  if (next.timeMs <= previous.timeMs) return -Infinity;
  return next.isHigh ? next.levelM - previous.levelM : previous.levelM - next.levelM;
}
