import { offsetNorth } from "@tests/location/launch";

import { toText } from "@/geo/units";
import { formatElapsedTime } from "@/tracks/format";
import type { RecordedPoint } from "@/tracks/recording";
import { createLiveLineUpserts } from "@/tracks/shapes";
import { simplifyPath } from "@/tracks/simplify";
import { getTrackStatistics } from "@/tracks/statistics";

const createPoint = (distanceNM: number, minute?: number, speedKn?: number) => ({
  ...offsetNorth(distanceNM * 1852),
  t: minute === undefined ? undefined : new Date(Date.UTC(2027, 5, 5, 6, minute)).toISOString(),
  speedKn,
});

describe("getTrackStatistics", () => {
  test("excludes the gap between segments", () => {
    const points = [createPoint(0, 0, 5), createPoint(1, 10, 7), createPoint(9, 40, 11), createPoint(11, 50, 13)];

    expect(getTrackStatistics({ points, segmentStarts: [0, 2] })).toMatchObject({
      durationS: 1200,
      averageSpeedKn: expect.closeTo(9),
      maxSpeedKn: 13,
    });
  });

  test("derives the graph from times when the points have no speed", () => {
    const points = [createPoint(0, 0), createPoint(1, 10), createPoint(3, 20)];

    expect(getTrackStatistics({ points, segmentStarts: [0] }).speedProfileKn).toEqual([
      expect.closeTo(6),
      expect.closeTo(12),
    ]);
  });

  test("spans points that share one time", () => {
    const points = [createPoint(0, 0), createPoint(0.5, 0), createPoint(1, 10)];

    expect(getTrackStatistics({ points, segmentStarts: [0] }).averageSpeedKn).toBeCloseTo(6);
  });

  test("reports no time or speed for a track without times", () => {
    expect(getTrackStatistics({ points: [createPoint(0), createPoint(1)], segmentStarts: [0] })).toEqual({
      durationS: null,
      averageSpeedKn: null,
      maxSpeedKn: null,
      speedProfileKn: [],
    });
  });
});

describe("simplifyPath", () => {
  test("keeps the corner and drops the points on the straight legs", () => {
    const corner = offsetNorth(1000);
    const end = { ...corner, lon: -71.28 };
    const path = [offsetNorth(0), offsetNorth(400), corner, { ...corner, lon: -71.29 }, end];

    expect(simplifyPath(path, 5, 500).positions).toEqual([offsetNorth(0), corner, end]);
  });

  test("keeps the far end of a trip that returns to its start", () => {
    const path = [offsetNorth(0), offsetNorth(500), offsetNorth(1000), offsetNorth(500), offsetNorth(0)];

    expect(simplifyPath(path, 5, 500).positions).toEqual([offsetNorth(0), offsetNorth(1000), offsetNorth(0)]);
  });

  test("treats a line across longitude 180 as straight", () => {
    const path = [179.99, 179.995, -179.995, -179.99].map((lon) => ({ lat: -17, lon }));

    expect(simplifyPath(path, 5, 500).positions).toHaveLength(2);
  });

  test("stops at maxCount and reports the deviation that remains", () => {
    const zigzag = Array.from({ length: 2000 }, (_, index) => ({
      ...offsetNorth((index % 2) * 50),
      lon: -71.3 + index / 1000,
    }));

    const { positions, deviationM } = simplifyPath(zigzag, 5, 500);

    expect(positions).toHaveLength(500);
    expect(deviationM).toBeCloseTo(50, 0);
  });
});

describe("createLiveLineUpserts", () => {
  const createPoints = (count: number, segmentStart = 0): RecordedPoint[] =>
    Array.from({ length: count }, (_, index) => ({
      ...offsetNorth(index),
      timeMs: index,
      speedKn: 1,
      startsSegment: index === segmentStart,
    }));

  test("sends one short line for a fix, joined to the line before it", () => {
    expect(createLiveLineUpserts(createPoints(40_001), 40_000)).toMatchObject([
      { positions: [offsetNorth(39_999), offsetNorth(40_000)] },
    ]);
  });

  test("does not draw across a pause", () => {
    expect(createLiveLineUpserts(createPoints(4, 2), 0)).toMatchObject([
      { positions: [offsetNorth(0), offsetNorth(1)] },
      { positions: [offsetNorth(2), offsetNorth(3)] },
    ]);
  });
});

test.each([
  [0, "0:00"],
  [2_538_900, "42:18"],
  [3_909_000, "1:05 h"],
])("formatElapsedTime(%d) is %s", (elapsedMs, expected) => {
  expect(toText(formatElapsedTime(elapsedMs))).toBe(expected);
});
