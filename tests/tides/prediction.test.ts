import { createTidePredictor } from "@neaps/tide-predictor";

import { predictTide } from "@/tides/prediction";
import { countStations, findNearestStation, getStation } from "@/tides/stations";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/ui/time";

import { NOAA_PREDICTION_SPAN, NOAA_PREDICTIONS } from "./noaaPredictions";

const BOSTON_LIGHT = { lat: 42.3283, lon: -70.8917 };

describe.each(NOAA_PREDICTIONS)("$description", ({ station: stationId, position, extremes }) => {
  const { station } = findNearestStation(position)!;
  const prediction = predictTide(station, NOAA_PREDICTION_SPAN);

  it("agrees with NOAA's highs and lows within 5 minutes and 0.03 m", () => {
    expect(station.id).toBe(stationId);
    expect(prediction.extremes.map(({ isHigh }) => isHigh)).toEqual(extremes.map(({ isHigh }) => isHigh));
    extremes.forEach((expected, index) => {
      expect(Math.abs(prediction.extremes[index]!.timeMs - expected.timeMs)).toBeLessThan(5 * MINUTE_MS);
      expect(Math.abs(prediction.extremes[index]!.levelM - expected.levelM)).toBeLessThan(0.03);
    });
  });

  it("has a curve that passes through NOAA's highs and lows", () => {
    for (const { timeMs, levelM } of extremes) {
      expect(Math.abs(prediction.getLevelM(timeMs) - levelM)).toBeLessThan(0.03);
    }
  });
});

it.each(["1995-02-01", "2027-12-29", "2060-09-09"])("agrees with @neaps/tide-predictor in the week of %s", (date) => {
  const { station } = findNearestStation(BOSTON_LIGHT)!;
  const [offset, constituents] = station.harmonics;
  const span = { startMs: Date.parse(date), endMs: Date.parse(date) + 7 * DAY_MS };
  const timeline = createTidePredictor(
    constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset },
  ).getTimelinePrediction({ start: new Date(span.startMs), end: new Date(span.endMs) });

  const { getLevelM } = predictTide(station, span);

  expect(Math.max(...timeline.map(({ time, level }) => Math.abs(getLevelM(time.getTime()) - level)))).toBeLessThan(0.1);
});

it("gives every station a finite curve and alternating highs and lows in time order", () => {
  const startMs = Date.parse("2027-03-14T00:00Z");
  const faultyIds = Array.from({ length: countStations() }, (_, index) => getStation(index))
    .filter((station) => {
      const { extremes, getLevelM } = predictTide(station, { startMs, endMs: startMs + DAY_MS });
      const isOrdered = extremes
        .slice(1)
        .every((next, index) => next.timeMs > extremes[index]!.timeMs && next.isHigh !== extremes[index]!.isHigh);
      return !isOrdered || [0, 12, 24].some((hours) => !Number.isFinite(getLevelM(startMs + hours * HOUR_MS)));
    })
    .map(({ id }) => id);

  expect(countStations()).toBeGreaterThan(3000);
  expect(faultyIds).toEqual([]);
});

describe("findNearestStation", () => {
  it("returns the station's name and distance", () => {
    const nearest = findNearestStation({ ...BOSTON_LIGHT, lat: BOSTON_LIGHT.lat + 0.01 });

    expect(nearest?.station.name).toBe("Boston Light");
    expect(nearest?.distanceM).toBeCloseTo(1112, 0);
  });

  it("searches across longitude 180", () => {
    expect(findNearestStation({ lat: 51.4, lon: -179.99 })?.station.position.lon).toBeGreaterThan(179);
  });

  it.each([
    ["Lake Michigan", { lat: 43, lon: -87 }],
    ["the open Atlantic", { lat: 40, lon: -60 }],
    ["the English Channel, which has only other agencies' stations", { lat: 50.7, lon: -1.3 }],
  ])("finds none in %s", (_, position) => {
    expect(findNearestStation(position)).toBeNull();
  });
});
