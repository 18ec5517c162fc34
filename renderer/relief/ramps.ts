/** The `color-relief-color` expressions. Their input, `elevation`, is the depth in metres. */
import type { ChartAppearance } from "@/chart/messages";
import { getShadingColors, listReliefBands, listSafeBands, type ShadingBand } from "@/layers/shading";
import type { ExpressionSpecification } from "maplibre-gl";

type Stop = readonly [depthM: number, color: string];

const TRANSPARENT = "rgba(0, 0, 0, 0)";
/** Above any drying height. Uncharted pixels have a lower value, and stay transparent. */
const MIN_DEPTH_M = -15;
/** The resolution of the depth source, and so the width of a sharp step. */
const STEP_M = 0.01;
/** The alpha of the highlighted range, as two hexadecimal digits. The bands under it stay visible. */
const HIGHLIGHT_ALPHA = "A8";

function createRamp(stops: readonly Stop[]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["elevation"], MIN_DEPTH_M - STEP_M, TRANSPARENT, ...stops.flat()];
}

/** MapLibre accepts only `interpolate` here, so each step is two stops. A band without extent is dropped. */
function createSteps(bands: readonly ShadingBand[]): ExpressionSpecification {
  const toSteps = (depthM: number) => Math.round(depthM / STEP_M);
  return createRamp(
    bands.flatMap(({ fromM, color }, index): Stop[] => {
      const [first, next] = [toSteps(fromM), toSteps(bands[index + 1]?.fromM ?? fromM + 1)];
      if (next <= first) return [];
      return [...new Set([first, next - 1])].map((stepCount) => [stepCount * STEP_M, color]);
    }),
  );
}

export function createReliefRamp(appearance: ChartAppearance): ExpressionSpecification {
  const stops = listReliefBands(appearance).map(({ fromM, color }): Stop => [fromM, color]);
  return createRamp([[MIN_DEPTH_M, stops[0]![1]], ...stops]);
}

export function createShadingRamp(appearance: ChartAppearance): ExpressionSpecification {
  return createSteps([
    { fromM: MIN_DEPTH_M, color: getShadingColors(appearance).caution },
    ...listSafeBands(appearance),
  ]);
}

/** Colours the water above the shallow limit and the highlighted range. The former wins where they overlap. */
export function createShallowsRamp(appearance: ChartAppearance): ExpressionSpecification {
  const { shallow, highlight } = getShadingColors(appearance);
  const shallowM = Math.min(appearance.shallowM, appearance.safetyM);
  const [minM, maxM] = appearance.highlightRangeM ?? [shallowM, shallowM];
  return createSteps([
    { fromM: MIN_DEPTH_M, color: shallow },
    { fromM: shallowM, color: TRANSPARENT },
    { fromM: Math.max(minM, shallowM), color: highlight + HIGHLIGHT_ALPHA },
    { fromM: Math.max(minM, maxM, shallowM), color: TRANSPARENT },
  ]);
}
