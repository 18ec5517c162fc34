import { getDistanceM, METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { TrackGeometry, TrackPoint } from "@/records/types";
import { getSegments } from "@/tracks/segments";

const GRAPH_SAMPLE_COUNT = 80;

export type TrackStatistics = {
  /** Excludes pauses. Null for a track without times, as are the speeds. */
  durationS: number | null;
  averageSpeedKn: number | null;
  maxSpeedKn: number | null;
  /** Mean speeds at equal steps of recorded time, or of points for a track without times. */
  speedProfileKn: number[];
};

type SpeedSample = { offset: number; speedKn: number };

function toKnots(distanceM: number, durationS: number): number {
  return distanceM / METERS_PER_NAUTICAL_MILE / (durationS / 3600);
}

export function getTrackStatistics(geometry: TrackGeometry): TrackStatistics {
  let durationS = 0;
  let timedDistanceM = 0;
  let maxSpeedKn: number | null = null;
  const samples: SpeedSample[] = [];
  for (const segment of getSegments(geometry)) {
    let previous: { point: TrackPoint; timeMs: number } | undefined;
    for (const point of segment) {
      const timeMs = point.t ? Date.parse(point.t) : NaN;
      const stepS = previous ? (timeMs - previous.timeMs) / 1000 : NaN;
      let { speedKn } = point;
      if (previous && stepS > 0) {
        const stepM = getDistanceM(previous.point, point);
        durationS += stepS;
        timedDistanceM += stepM;
        speedKn ??= toKnots(stepM, stepS);
      }
      if (speedKn !== undefined) {
        samples.push({ offset: durationS, speedKn });
        maxSpeedKn = Math.max(maxSpeedKn ?? 0, speedKn);
      }
      // Some plotters stamp several points with one time; the step then spans all of them.
      if (stepS !== 0) previous = { point, timeMs };
    }
  }
  const hasTimes = durationS > 0;
  return {
    durationS: hasTimes ? durationS : null,
    averageSpeedKn: hasTimes ? toKnots(timedDistanceM, durationS) : null,
    maxSpeedKn,
    speedProfileKn: resampleSpeeds(hasTimes ? samples : samples.map(({ speedKn }, offset) => ({ offset, speedKn }))),
  };
}

/** Averages `samples` into equal steps of `offset`. A step without a sample repeats the previous value. */
function resampleSpeeds(samples: readonly SpeedSample[]): number[] {
  const firstOffset = samples[0]?.offset ?? 0;
  const offsetRange = (samples.at(-1)?.offset ?? 0) - firstOffset;
  if (offsetRange === 0) return [];
  const steps = Array.from({ length: Math.min(GRAPH_SAMPLE_COUNT, samples.length) }, () => ({ sumKn: 0, count: 0 }));
  for (const { offset, speedKn } of samples) {
    const step = steps[Math.round(((offset - firstOffset) / offsetRange) * (steps.length - 1))];
    if (!step) continue;
    step.sumKn += speedKn;
    step.count++;
  }
  let meanKn = samples[0]?.speedKn ?? 0;
  return steps.map(({ sumKn, count }) => (meanKn = count > 0 ? sumKn / count : meanKn));
}
