import fc from "fast-check";

import type { ChartAppearance } from "@/chart/messages";
import { getShadingColors, SHADING_PALETTES } from "@/layers/shading";
import { createShadingRamp, createShallowsRamp } from "../../../renderer/relief/ramps";

const APPEARANCE: ChartAppearance = {
  theme: "day",
  depthUnit: "m",
  layers: { poi: true, relief: false, bathy: false, shading: true },
  shallowM: 1,
  safetyM: 3,
  palette: "classic",
  highlightRangeM: null,
};
const COLORS = getShadingColors(APPEARANCE);

function listStops(ramp: unknown[]): { depthM: number; color: string }[] {
  return ramp.flatMap((depthM, index) =>
    typeof depthM === "number" ? [{ depthM, color: String(ramp[index + 1]) }] : [],
  );
}

function findColor(ramp: unknown[], depthM: number): string | undefined {
  return listStops(ramp).findLast((stop) => stop.depthM <= depthM)?.color;
}

it("changes from the caution colour to a safe one at the safety depth", () => {
  const ramp = createShadingRamp(APPEARANCE);

  expect(findColor(ramp, 2.99)).toBe(COLORS.caution);
  expect(COLORS.safe).toContain(findColor(ramp, 3.001));
});

it("highlights only the chosen range", () => {
  const ramp = createShallowsRamp({ ...APPEARANCE, highlightRangeM: [5, 8] });

  expect([4.9, 5.1, 7.9, 8.1].map((depthM) => findColor(ramp, depthM)?.startsWith(COLORS.highlight))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it("never highlights water above the shallow limit", () => {
  expect(findColor(createShallowsRamp({ ...APPEARANCE, highlightRangeM: [0, 8] }), 0.9)).toBe(COLORS.shallow);
});

it("gives the strictly ascending stops that MapLibre requires for any settings", () => {
  const depthM = fc.oneof(fc.integer({ min: 0, max: 30 }), fc.double({ min: 0, max: 60, noNaN: true }));
  const settings = fc.record({
    shallowM: depthM,
    safetyM: depthM,
    highlightRangeM: fc.option(fc.tuple(depthM, depthM)),
    depthUnit: fc.constantFrom("m", "ft"),
  });

  fc.assert(
    fc.property(settings, (changes) =>
      [createShadingRamp, createShallowsRamp].every((createRamp) => {
        const stops = listStops(createRamp({ ...APPEARANCE, ...changes }));
        return stops.slice(1).every((stop, index) => stop.depthM > stops[index]!.depthM);
      }),
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each(SHADING_PALETTES)("draws the $id palette without white or blue at night", ({ id }) => {
  const { safe, ...others } = getShadingColors({ theme: "night", palette: id });

  for (const color of [...safe, ...Object.values(others)]) expect(parseInt(color.slice(5), 16)).toBeLessThan(0x20);
});
