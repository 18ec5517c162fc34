import { getMoonIllumination, getMoonTimes, getTimes } from "suncalc";

import type { Position } from "@/geo/position";
import { containsTime, type TimeSpan } from "@/tides/calendar";
import { DAY_MS, HOUR_MS } from "@/ui/time";

const MAJOR_PERIOD_MS = 2 * HOUR_MS;
const MINOR_PERIOD_MS = HOUR_MS;

export type SunEvents = {
  /** Null when the sun does not rise, or does not set, within the span. */
  sunriseMs: number | null;
  sunsetMs: number | null;
};

/** A major period is centred on a transit of the moon, and a minor one on moonrise or moonset. */
export type SolunarPeriod = TimeSpan & { isMajor: boolean };

export type MoonPhase = {
  /** 0 is new, 2 first quarter, 4 full and 6 last quarter; the odd values lie between them. */
  octant: number;
  illuminatedFraction: number;
};

/** suncalc works in solar days, which the phone's calendar days overlap in any time zone. */
function listSolarDays({ startMs, endMs }: TimeSpan): Date[] {
  const dayCount = Math.ceil((endMs - startMs) / DAY_MS) + 3;
  return Array.from({ length: dayCount }, (_, index) => new Date(startMs + (index - 1) * DAY_MS));
}

/** Returns the periods between sunrise and sunset that overlap `span`. In polar day, each lasts a whole solar day. */
export function listDaylightSpans({ lat, lon }: Position, span: TimeSpan): TimeSpan[] {
  return listSolarDays(span)
    .map((date) => getTimes(date, lat, lon))
    .filter(({ alwaysDown }) => !alwaysDown)
    .map(({ sunrise, sunset, solarNoon }) => ({
      startMs: sunrise?.getTime() ?? solarNoon.getTime() - DAY_MS / 2,
      endMs: sunset?.getTime() ?? solarNoon.getTime() + DAY_MS / 2,
    }))
    .filter(({ startMs, endMs }) => startMs < span.endMs && endMs > span.startMs);
}

export function getSunEvents({ lat, lon }: Position, day: TimeSpan): SunEvents {
  const solarDays = listSolarDays(day).map((date) => getTimes(date, lat, lon));
  const findEventMs = (name: "sunrise" | "sunset") =>
    solarDays.map((times) => times[name]?.getTime() ?? NaN).find((timeMs) => containsTime(day, timeMs)) ?? null;
  return { sunriseMs: findEventMs("sunrise"), sunsetMs: findEventMs("sunset") };
}

/** Returns the periods whose centre is within `day`, in time order. */
export function listSolunarPeriods({ lat, lon }: Position, day: TimeSpan): SolunarPeriod[] {
  const createPeriods = (events: (Date | undefined)[], isMajor: boolean) => {
    const halfMs = (isMajor ? MAJOR_PERIOD_MS : MINOR_PERIOD_MS) / 2;
    return events
      .map((event) => event?.getTime() ?? NaN)
      .filter((timeMs) => containsTime(day, timeMs))
      .map((timeMs) => ({ startMs: timeMs - halfMs, endMs: timeMs + halfMs, isMajor }));
  };
  return listSolarDays(day)
    .map((date) => getMoonTimes(date, lat, lon))
    .flatMap((moon) => [
      ...createPeriods([moon.transit, moon.lowerTransit], true),
      ...createPeriods([moon.rise, moon.set], false),
    ])
    .sort((a, b) => a.startMs - b.startMs);
}

/** A day is new, full or a quarter only when that instant falls within it, as in an almanac. */
export function getMoonPhase({ startMs, endMs }: TimeSpan): MoonPhase {
  const getQuarter = (timeMs: number) => Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4) % 4;
  const quarter = getQuarter(endMs);
  return {
    octant: getQuarter(startMs) === quarter ? 2 * quarter + 1 : 2 * quarter,
    illuminatedFraction: getMoonIllumination(new Date((startMs + endMs) / 2)).fraction,
  };
}
