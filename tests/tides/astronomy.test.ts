import { getMoonPhase, getSunEvents, listDaylightSpans, listSolunarPeriods } from "@/tides/astronomy";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/ui/time";

const BOSTON = { lat: 42.36, lon: -71.06 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

function getDay(start: string, durationMs = DAY_MS) {
  return { startMs: Date.parse(start), endMs: Date.parse(start) + durationMs };
}

function getErrorMin(actualMs: number | null | undefined, expected: string): number {
  return Math.abs((actualMs ?? NaN) - Date.parse(expected)) / MINUTE_MS;
}

it("gives Boston's sunrise and sunset at the June solstice", () => {
  const { sunriseMs, sunsetMs } = getSunEvents(BOSTON, getDay("2027-06-21T00:00-04:00"));

  expect(getErrorMin(sunriseMs, "2027-06-21T05:07-04:00")).toBeLessThan(2);
  expect(getErrorMin(sunsetMs, "2027-06-21T20:24-04:00")).toBeLessThan(2);
});

it("finds both sun events in the day of a phone that is set to a distant time zone", () => {
  const { sunriseMs, sunsetMs } = getSunEvents(BOSTON, getDay("2027-06-21T00:00+09:00"));

  expect(getErrorMin(sunsetMs, "2027-06-20T20:24-04:00")).toBeLessThan(2);
  expect(getErrorMin(sunriseMs, "2027-06-21T05:07-04:00")).toBeLessThan(2);
});

it("has no sunrise and no daylight in polar night", () => {
  const day = getDay("2027-12-21T00:00-09:00");

  expect(getSunEvents(UTQIAGVIK, day)).toEqual({ sunriseMs: null, sunsetMs: null });
  expect(listDaylightSpans(UTQIAGVIK, day)).toEqual([]);
});

it("has daylight throughout a polar day", () => {
  const day = getDay("2027-06-21T00:00-08:00");

  const spans = listDaylightSpans(UTQIAGVIK, day);

  expect(spans[0]!.startMs).toBeLessThan(day.startMs);
  expect(spans.at(-1)!.endMs).toBeGreaterThan(day.endMs);
});

// The total solar eclipse of 8 April 2024 and the total lunar eclipse of 14 March 2025.
it.each([
  ["2024-04-07", 7],
  ["2024-04-08", 0],
  ["2024-04-09", 1],
  ["2025-03-14", 4],
  ["2025-03-15", 5],
])("puts the moon on %s in octant %d", (date, octant) => {
  expect(getMoonPhase(getDay(`${date}T00:00-04:00`)).octant).toBe(octant);
});

it("centres a major period on local noon where and when an eclipse is at its greatest near noon", () => {
  // Greatest eclipse on 21 August 2017 was at 18:25 UTC, 36.97 N, 87.67 W; solar noon there was at 17:54 UTC.
  const periods = listSolunarPeriods({ lat: 36.97, lon: -87.67 }, getDay("2017-08-21T06:00-05:00", 12 * HOUR_MS));

  const majors = periods.filter(({ isMajor }) => isMajor);

  expect(majors).toHaveLength(1);
  expect(getErrorMin(majors[0]?.startMs, "2017-08-21T16:54Z")).toBeLessThan(5);
  expect(getErrorMin(majors[0]?.endMs, "2017-08-21T18:54Z")).toBeLessThan(5);
});

it("alternates major and minor periods, with none repeated, through a month", () => {
  const periods = listSolunarPeriods(BOSTON, getDay("2027-06-01T00:00Z", 30 * DAY_MS));

  // A lunar day of 24.84 h has four periods.
  expect(Math.abs(periods.length - 116)).toBeLessThanOrEqual(1);
  expect(periods.slice(1).every(({ isMajor }, index) => isMajor !== periods[index]!.isMajor)).toBe(true);
});
