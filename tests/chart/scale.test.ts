import { getScale } from "@/chart/scale";

it.each([
  [600, "nautical", "ft", "0.25 NM"],
  [100, "nautical", "ft", "250 ft"],
  [12_000, "metric", "m", "10 km"],
] as const)("fits %d m in %s units", (maxLengthM, units, shortUnit, expected) => {
  expect(getScale(maxLengthM, units, shortUnit).label).toBe(expected);
});
