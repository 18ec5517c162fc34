/** Sums a station's harmonic constituents. The astronomy and the nodal corrections come from @neaps/tide-predictor. */
import { astro, constituents as constituentModels } from "@neaps/tide-predictor";

import { toRadians } from "@/geo/angles";
import type { HarmonicRecord } from "@/tides/stationFile";
import { HOUR_MS } from "@/ui/time";

/** Returns the level above chart datum at `sampleCount` times, `stepMs` apart from `startMs`. */
export function sumConstituents(
  [meanLevelM, constituents]: HarmonicRecord,
  startMs: number,
  stepMs: number,
  sampleCount: number,
): Float64Array {
  const levelsM = new Float64Array(sampleCount).fill(meanLevelM);
  const startAstronomy = astro(new Date(startMs));
  // NOAA's tables hold the nodal corrections at their mid-year values for the whole year.
  const year = new Date(startMs + (stepMs * sampleCount) / 2).getUTCFullYear();
  const midYearAstronomy = astro(new Date(Date.UTC(year, 6, 2)));
  // The library counts the longitude of lunar perigee in both the argument and the nodal angle of M1.
  // NOAA takes it from the nodal angle, and adds only its advance since the start of the year.
  const m1OffsetDeg = -astro(new Date(Date.UTC(year, 0, 1))).p.value;
  for (const [name, amplitudeM, phaseDeg] of constituents) {
    const model = constituentModels[name];
    if (!model) continue;
    const { f: nodeFactor, u: nodeAngleDeg } = model.correction(midYearAstronomy);
    const argumentDeg = model.value(startAstronomy) + nodeAngleDeg + (name === "M1" ? m1OffsetDeg : 0);
    const startRad = toRadians(argumentDeg - phaseDeg);
    addCosine(levelsM, amplitudeM * nodeFactor, startRad, (toRadians(model.speed) * stepMs) / HOUR_MS);
  }
  return levelsM;
}

/** Uses cos(x + d) = 2 cos(d) cos(x) - cos(x - d), which needs no call to Math.cos for each sample. */
function addCosine(samples: Float64Array, amplitude: number, startRad: number, stepRad: number): void {
  const factor = 2 * Math.cos(stepRad);
  let previous = amplitude * Math.cos(startRad - stepRad);
  let current = amplitude * Math.cos(startRad);
  for (let index = 0, count = samples.length; index < count; index++) {
    samples[index]! += current;
    const next = factor * current - previous;
    previous = current;
    current = next;
  }
}
