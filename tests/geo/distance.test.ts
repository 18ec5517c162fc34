import { getBearingDeg, getDistanceM, getMidpoint, getTravelTimeS } from "@/geo/distance";
import { getBounds } from "@/geo/position";
import { formatDepth, formatDistance, formatDuration, formatSpeed, toText } from "@/geo/units";

const WEST_OF_180 = { lat: -17, lon: 179.99 };
const EAST_OF_180 = { lat: -17, lon: -179.99 };

it("measures one degree of latitude as 111,194.9 m", () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.9, 1);
});

it("field case 8: measures the short way across longitude 180", () => {
  expect(getDistanceM(WEST_OF_180, EAST_OF_180)).toBeCloseTo(2127, 0);
});

it("heads east across longitude 180", () => {
  expect(getBearingDeg(WEST_OF_180, EAST_OF_180)).toBeCloseTo(90, 1);
});

it("puts the midpoint of a leg across longitude 180 on that meridian", () => {
  expect(Math.abs(getMidpoint(WEST_OF_180, EAST_OF_180).lon)).toBeCloseTo(180, 5);
});

it("bounds a path across longitude 180 the short way", () => {
  expect(getBounds([WEST_OF_180, EAST_OF_180])).toEqual([expect.closeTo(179.99), -17, expect.closeTo(-179.99), -17]);
});

it("computes the travel time with 0.5144 m/s per knot", () => {
  expect(getTravelTimeS(5144, 10)).toBeCloseTo(1000);
});

it.each([
  ["nautical", "1.00 NM"],
  ["metric", "1.85 km"],
  ["imperial", "1.15 mi"],
] as const)("shows 1852 m in %s units as %s", (units, expected) => {
  expect(toText(formatDistance(1852, units, "m"))).toBe(expected);
});

it.each([
  ["nautical", "10.0 kn"],
  ["metric", "18.5 km/h"],
  ["imperial", "11.5 mph"],
] as const)("shows 10 kn in %s units as %s", (units, expected) => {
  expect(toText(formatSpeed(10, units))).toBe(expected);
});

it.each([
  [1.8, "ft", "5 ft"],
  [4.8768, "ft", "16 ft"],
  [2.39, "m", "2.3 m"],
] as const)("rounds a depth of %d m down in %s to %s", (depthM, unit, expected) => {
  expect(toText(formatDepth(depthM, unit))).toBe(expected);
});

it("shows a duration over an hour in hours and minutes", () => {
  expect(toText(formatDuration(3900))).toBe("1:05 h");
});
