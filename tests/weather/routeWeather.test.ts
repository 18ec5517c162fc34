import { METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import { HOUR_MS } from "@/ui/time";
import { rateDepartures, type Trip } from "@/weather/departures";
import { getConditionsAlongRoute, type RouteForecast } from "@/weather/routeConditions";
import { sampleRoute } from "@/weather/routeSamples";

const START_TIME = "2027-06-05T00:00:00Z";
const START_MS = Date.parse(START_TIME);
const DEGREES_PER_NAUTICAL_MILE = METERS_PER_NAUTICAL_MILE / 111_194.93;
const LIMITS = { windLimitKn: 15, waveLimitM: 1 };

function createNorthboundRoute(...distancesNm: number[]) {
  return distancesNm.map((distanceNm) => ({ lat: distanceNm * DEGREES_PER_NAUTICAL_MILE, lon: 0 }));
}

function getDistancesNm(...distancesNm: number[]): number[] {
  const samples = sampleRoute(createNorthboundRoute(...distancesNm));
  return samples.map(({ position }) => Number((position.lat / DEGREES_PER_NAUTICAL_MILE).toFixed(2)));
}

/** 24 calm hours at each of three samples. */
function createForecast(): RouteForecast {
  const fill = (value: number) => Array<number | null>(24).fill(value);
  return {
    origin: { modelRunAt: START_TIME, isOutdated: false, isSample: false },
    startTime: START_TIME,
    series: [0, 1, 2].map(() => ({
      windKn: fill(5),
      gustKn: fill(8),
      windDirDeg: fill(270),
      waveM: fill(0.3),
      waveSourceDistanceM: null,
    })),
  };
}

describe("sampleRoute", () => {
  it("samples every 5 NM across legs, and the destination", () => {
    expect(getDistancesNm(0, 3, 3, 11, 17)).toEqual([0, 5, 10, 15, 17]);
  });

  it("gives a short route two samples", () => {
    expect(getDistancesNm(0, 0.2)).toEqual([0, 0.2]);
  });

  it("does not repeat a destination that falls on a sample", () => {
    expect(getDistancesNm(0, 10)).toEqual([0, 5, 10]);
  });

  it("stays within the server's 200 positions", () => {
    expect(getDistancesNm(0, 996).slice(0, 2)).toEqual([0, 10]);
    expect(getDistancesNm(0, 994.9)).toHaveLength(200);
  });

  it("takes the short way across longitude 180", () => {
    const samples = sampleRoute([
      { lat: 0, lon: 179.95 },
      { lat: 0, lon: -179.9 },
    ]);

    expect(samples).toHaveLength(3);
    expect(samples[1]!.position.lon).toBeCloseTo(-179.967, 3);
  });
});

describe("getConditionsAlongRoute", () => {
  const samples = sampleRoute(createNorthboundRoute(0, 10));

  it("reads each sample at the hour of its ETA", () => {
    const forecast = createForecast();
    for (const series of forecast.series) series.windKn = series.windKn.map((_, hourIndex) => hourIndex);

    const conditions = getConditionsAlongRoute(forecast, samples, START_MS + 6 * HOUR_MS, 2.5);

    expect(conditions.map(({ windKn }) => windKn)).toEqual([6, 8, 10]);
  });

  it("has no values past the end of the forecast", () => {
    const conditions = getConditionsAlongRoute(createForecast(), samples, START_MS + 22 * HOUR_MS, 5);

    expect(conditions.map(({ windKn }) => windKn)).toEqual([5, 5, null]);
  });
});

describe("rateDepartures", () => {
  /** Leaves at hour 6: at the samples at hours 6, 7 and 8, stays until 10, and is back at 12. */
  function rateTrip(change: (series: RouteForecast["series"]) => void, tripChanges: Partial<Trip> = {}) {
    const forecast = createForecast();
    change(forecast.series);
    const trip = { samples: sampleRoute(createNorthboundRoute(0, 10)), speedKn: 5, stayHours: 2, ...tripChanges };
    return rateDepartures(forecast, trip, [START_MS + 6 * HOUR_MS], LIMITS)[0]!;
  }

  it.each([
    ["on the way out", 1, 7, "overLimit"],
    ["during the stay", 2, 9, "overLimit"],
    ["on the way back", 1, 11, "overLimit"],
    ["at the return", 0, 12, "overLimit"],
    ["at the start while the boat is away", 0, 9, "good"],
    ["after the return", 0, 14, "good"],
  ])("rates strong wind %s (sample %d, hour %d) as %s", (_, sampleIndex, hourIndex, expected) => {
    expect(rateTrip((series) => (series[sampleIndex]!.windKn[hourIndex] = 16)).rating).toBe(expected);
  });

  it("checks the hours between the samples of a slow boat", () => {
    expect(rateTrip((series) => (series[0]!.windKn[7] = 16), { speedKn: 2 }).rating).toBe("overLimit");
  });

  it("rates waves above the limit as over the limit", () => {
    expect(rateTrip((series) => (series[2]!.waveM[8] = 1.1))).toMatchObject({ rating: "overLimit", maxWaveM: 1.1 });
  });

  it("rates wind at the limit as marginal", () => {
    expect(rateTrip((series) => (series[2]!.windKn[8] = 15)).rating).toBe("marginal");
  });

  it("rates gusts above the wind limit as marginal", () => {
    expect(rateTrip((series) => (series[2]!.gustKn[8] = 20)).rating).toBe("marginal");
  });

  it("does not rate a trip as good when it outlasts the forecast", () => {
    expect(rateTrip(() => undefined, { stayHours: 14 }).rating).toBe("unknown");
  });

  it("does not rate a trip as good when it outlasts the wave forecast", () => {
    expect(rateTrip((series) => series[0]!.waveM.fill(null, 10)).rating).toBe("unknown");
  });

  it("rates on wind alone where there is no wave forecast", () => {
    const departure = rateTrip((series) => series.forEach(({ waveM }) => waveM.fill(null)));

    expect(departure).toMatchObject({ rating: "good", maxWaveM: null });
  });
});
