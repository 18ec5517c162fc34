import fc from "fast-check";

import type { Viewport } from "@/chart/messages";
import { type Bounds, containsPosition, wrapLongitude } from "@/geo/position";
import { getRampColor, RAMP_STOPS } from "@/weather/colorRamps";
import type { GridForecast } from "@/weather/gridForecast";
import { getGridArea, type GridArea, sampleFrame } from "@/weather/overlayGrid";
import { buildOverlayShapes } from "@/weather/overlayShapes";

const TIME = "2027-06-05T12:00:00Z";
const AREA: GridArea = { bounds: [179, 0, -179, 2], columnCount: 2, rowCount: 2 };

describe("getGridArea", () => {
  it("covers any view with a grid that the server accepts", () => {
    const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const views = fc.tuple(degrees(-180, 179.9), degrees(-85, 84), degrees(0.001, 359), degrees(0.001, 170));
    fc.assert(
      fc.property(views, ([west, south, lonSpan, latSpan]) => {
        const view: Bounds = [west, south, wrapLongitude(west + lonSpan), Math.min(85, south + latSpan)];

        const { bounds, columnCount, rowCount } = getGridArea(view);

        expect(containsPosition(bounds, { lat: view[1], lon: view[0] })).toBe(true);
        expect(containsPosition(bounds, { lat: view[3], lon: view[2] })).toBe(true);
        expect(Math.min(columnCount, rowCount)).toBeGreaterThanOrEqual(2);
        expect(Math.max(columnCount, rowCount)).toBeLessThanOrEqual(32);
      }),
      { seed: 1 },
    );
  });

  it("is unchanged by a small pan", () => {
    expect(getGridArea([-70.96, 42.3, -70.92, 42.34])).toEqual(getGridArea([-70.95, 42.31, -70.91, 42.35]));
  });
});

describe("sampleFrame", () => {
  it("interpolates across longitude 180", () => {
    expect(sampleFrame(AREA, { time: TIME, values: [0, 4, 10, 14] }, { lat: 1.5, lon: -179.5 })?.value).toBe(5.5);
  });

  it("interpolates direction through north", () => {
    const frame = { time: TIME, values: [10, 10, 10, 10], directionsDeg: [350, 30, 350, 30] };

    expect(sampleFrame(AREA, frame, { lat: 1, lon: 180 })?.directionDeg).toBeCloseTo(10);
  });

  it("has no value near a node without one", () => {
    expect(sampleFrame(AREA, { time: TIME, values: [null, 4, 4, 4] }, { lat: 1.9, lon: 179.1 })).toBeNull();
  });
});

it("points the arrows of a west wind to the east", () => {
  const frame = { time: TIME, values: [10, 10, 10, 10], directionsDeg: [270, 270, 270, 270] };
  const origin = { modelRunAt: TIME, isOutdated: false, isSample: false };
  const forecast: GridForecast = { layer: "wind", area: AREA, frames: [frame], origin };
  const viewport: Viewport = {
    center: { lat: 1, lon: 180 },
    zoom: 8,
    bearingDeg: 0,
    bounds: [179.5, 0.2, -179.5, 1.8],
    metersPerPoint: 305,
  };

  const shapes = buildOverlayShapes(forecast, frame, viewport, "day");

  const headingsDeg = shapes.flatMap((shape) => (shape.kind === "arrow" ? [shape.headingDeg] : []));
  expect(new Set(headingsDeg)).toEqual(new Set([90]));
});

it("has no blue in the night ramp", () => {
  for (const value of [...RAMP_STOPS.wind, 99]) {
    const [, , blue] = getRampColor("wind", value, "night").match(/[\d.]+/g)!;
    expect(Number(blue)).toBeLessThan(32);
  }
});

it("leaves the chart untinted where there is no rain", () => {
  expect(getRampColor("rain", 0, "day")).toMatch(/,0\.00\)$/);
});
