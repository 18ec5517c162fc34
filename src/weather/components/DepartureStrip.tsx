import { useMemo, useState } from "react";
import { useSnapshot } from "valtio";

import type { Position } from "@/geo/position";
import { useSettings } from "@/settings/state";
import { floorToHour, getLocalDay } from "@/tides/calendar";
import { Card } from "@/ui/Card";
import { HOUR_MS } from "@/ui/time";
import { type DepartureDay, DepartureDays } from "@/weather/components/DepartureDays";
import { DepartureHours } from "@/weather/components/DepartureHours";
import { DepartureSummary } from "@/weather/components/DepartureSummary";
import { ForecastCaption, ForecastNotice } from "@/weather/components/ForecastNotice";
import { TripLimits } from "@/weather/components/TripLimits";
import { type Departure, rateDepartures } from "@/weather/departures";
import { useRouteForecast } from "@/weather/routeForecast";
import { tripState } from "@/weather/tripState";

const DEPARTURE_COUNT = 5 * 24;

type Props = {
  points: readonly Position[];
  speedKn: number;
  departureMs: number;
  onSelectDeparture(departureMs: number): void;
};

function groupByDay(departures: readonly Departure[]): DepartureDay[] {
  const days: DepartureDay[] = [];
  for (const departure of departures) {
    const dayMs = getLocalDay(departure.departureMs).startMs;
    if (days.at(-1)?.dayMs !== dayMs) days.push({ dayMs, departures: [] });
    days.at(-1)?.departures.push(departure);
  }
  return days;
}

/** The When to leave strip, shown in its own sheet. Without a forecast it still offers each hour with daylight and tide. */
export function DepartureStrip({ points, speedKn, departureMs, onSelectDeparture }: Props) {
  const status = useRouteForecast(points);
  const { samples, nowMs } = status;
  const forecast = status.entry?.forecast;
  const { windLimitKn, waveLimitM } = useSettings();
  const { stayHours } = useSnapshot(tripState);
  // The user can look at another day; the strip returns to the departure's day when the departure moves.
  const [view, setView] = useState({ departureMs, dayMs: getLocalDay(departureMs).startMs });
  const hasDepartureMoved = floorToHour(view.departureMs) !== floorToHour(departureMs);
  const viewedDayMs = hasDepartureMoved ? getLocalDay(departureMs).startMs : view.dayMs;

  const { chosen, days } = useMemo(() => {
    // The first departure is now; the others are on the hour.
    const timesMs = Array.from({ length: DEPARTURE_COUNT }, (_, index) =>
      Math.max(nowMs, floorToHour(nowMs) + index * HOUR_MS),
    );
    const trip = { samples, speedKn, stayHours };
    const [first, ...others] = rateDepartures(forecast, trip, [departureMs, ...timesMs], { windLimitKn, waveLimitM });
    return { chosen: first, days: groupByDay(others) };
  }, [forecast, samples, speedKn, stayHours, departureMs, nowMs, windLimitKn, waveLimitM]);
  const start = samples[0]?.position;
  const day = days.find(({ dayMs }) => dayMs === viewedDayMs) ?? days[0];
  if (!start || !day || !chosen) return null;

  return (
    <>
      <ForecastNotice status={status} />
      <DepartureDays
        days={days}
        selectedDayMs={day.dayMs}
        nowMs={nowMs}
        onSelect={(dayMs) => setView({ departureMs, dayMs })}
      />
      <Card>
        <DepartureHours
          key={day.dayMs}
          departures={day.departures}
          start={start}
          selectedMs={departureMs}
          onSelect={onSelectDeparture}
        />
        <ForecastCaption status={status} />
      </Card>
      <DepartureSummary departure={chosen} start={start} nowMs={nowMs} />
      <TripLimits />
    </>
  );
}
