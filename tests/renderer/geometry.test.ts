import { getDistanceM } from "@/geo/distance";

import { createCircleRing, unwrapPath } from "../../renderer/overlays/geometry";

test("field case 8: a line across longitude 180 takes the short way", () => {
  const [start, end] = unwrapPath([
    { lat: -17, lon: 179.99 },
    { lat: -17, lon: -179.99 },
  ]);
  expect(start).toEqual([179.99, -17]);
  expect(end?.[0]).toBeCloseTo(180.01, 9);
});

test("every point of a circle lies at its radius, also far north", () => {
  const center = { lat: 71, lon: -156 };
  for (const [lon = 0, lat = 0] of createCircleRing(center, 500))
    expect(getDistanceM(center, { lat, lon })).toBeCloseTo(500, 1);
});
