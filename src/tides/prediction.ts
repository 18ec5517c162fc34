import { containsTime, type TimeSpan } from "@/tides/calendar";
import { findExtremes, removeMinorExtremes, type TideExtreme } from "@/tides/extremes";
import { sumConstituents } from "@/tides/harmonics";
import type { SubordinateRecord } from "@/tides/stationFile";
import type { TideStation } from "@/tides/stations";
import { HOUR_MS, MINUTE_MS } from "@/ui/time";

const STEP_MS = 20 * MINUTE_MS;
/** Covers the longest subordinate time offset (13 h) and the longest wait for the next extreme of a diurnal tide. */
const MARGIN_MS = 36 * HOUR_MS;

/** Levels are in metres above chart datum. */
export type TidePrediction = {
  /** The highs and lows within the predicted span. */
  extremes: TideExtreme[];
  /** `timeMs` must be within the predicted span, or at its end. */
  getLevelM(timeMs: number): number;
  /** Returns the first high or low after `timeMs`, which may be later than the span. */
  getNextExtreme(timeMs: number): TideExtreme | undefined;
};

export function predictTide({ harmonics, offsets }: TideStation, span: TimeSpan): TidePrediction {
  const startMs = Math.floor((span.startMs - MARGIN_MS) / STEP_MS) * STEP_MS;
  const sampleCount = Math.ceil((span.endMs + MARGIN_MS - startMs) / STEP_MS);
  const levelsM = sumConstituents(harmonics, startMs, STEP_MS, sampleCount);
  const referenceExtremes = findExtremes(levelsM, startMs, STEP_MS);
  const extremes = offsets
    ? removeMinorExtremes(referenceExtremes.map((extreme) => applyOffsets(extreme, offsets)))
    : referenceExtremes;
  return {
    extremes: extremes.filter(({ timeMs }) => containsTime(span, timeMs)),
    getLevelM: (timeMs) =>
      offsets ? interpolateExtremes(extremes, timeMs) : interpolateSamples(levelsM, (timeMs - startMs) / STEP_MS),
    getNextExtreme: (timeMs) => extremes.find((extreme) => extreme.timeMs > timeMs),
  };
}

function applyOffsets({ timeMs, levelM, isHigh }: TideExtreme, offsets: SubordinateRecord): TideExtreme {
  const [highDelayMin, lowDelayMin, heightType, highHeight, lowHeight] = offsets;
  const height = isHigh ? highHeight : lowHeight;
  return {
    timeMs: timeMs + (isHigh ? highDelayMin : lowDelayMin) * MINUTE_MS,
    levelM: heightType === "ratio" ? levelM * height : levelM + height,
    isHigh,
  };
}

function interpolateSamples(levelsM: Float64Array, fractionalIndex: number): number {
  const index = Math.floor(fractionalIndex);
  return levelsM[index]! + (fractionalIndex - index) * (levelsM[index + 1]! - levelsM[index]!);
}

/** NOAA publishes only highs and lows for a subordinate station. The curve between two is half a cosine. */
function interpolateExtremes(extremes: readonly TideExtreme[], timeMs: number): number {
  const nextIndex = extremes.findIndex((extreme) => extreme.timeMs > timeMs);
  const [previous, next] = [extremes[nextIndex - 1], extremes[nextIndex]];
  if (!previous || !next) return (next ?? extremes.at(-1))?.levelM ?? NaN;
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.levelM + ((next.levelM - previous.levelM) * (1 - Math.cos(Math.PI * fraction))) / 2;
}
