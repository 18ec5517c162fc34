import CalendarDays from "lucide-react-native/icons/calendar-days";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import { useState } from "react";

import { getChartCenter, revealPosition, useSheetFraming } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { getLocalDay } from "@/tides/calendar";
import { MonthCalendar } from "@/tides/components/MonthCalendar";
import { SunMoonCard } from "@/tides/components/SunMoonCard";
import { TideCard } from "@/tides/components/TideCard";
import { findNearestStation } from "@/tides/stations";
import { Chips } from "@/ui/Choice";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { formatDate, formatWeekday, isSameDay } from "@/ui/time";
import { describeForecast, ForecastNotice } from "@/weather/components/ForecastNotice";
import { HourlyForecast } from "@/weather/components/HourlyForecast";
import { formatDayName } from "@/weather/format";
import { getForecastDistanceM, SAME_FORECAST_DISTANCE_M, usePointForecast } from "@/weather/pointForecast";

/** Five days ahead end on the sixth calendar day. */
const DAY_COUNT = 6;
const FIRST_SHOWN_HOUR = 6;
const MAX_NAMING_DISTANCE_M = 4000;

type Place = { position: Position; title?: string };

function getDefaultTitle(position: Position): string {
  const nearest = findNearestStation(position);
  return nearest && nearest.distanceM <= MAX_NAMING_DISTANCE_M ? `Near ${nearest.station.name}` : "Weather";
}

function listDayOptions(selectedDayMs: number, nowMs: number) {
  const options = Array.from({ length: DAY_COUNT }, (_, offset) => getLocalDay(nowMs, offset).startMs).map((value) => ({
    value,
    label: formatDayName(value, nowMs),
  }));
  if (options.some(({ value }) => value === selectedDayMs)) return options;
  return [
    { value: selectedDayMs, label: `${formatWeekday(selectedDayMs)} ${formatDate(selectedDayMs, nowMs)}` },
    ...options,
  ];
}

/** The forecast, tide, sun and moon at `position`, by default the chart centre. A tap on the chart moves it. */
export function WeatherSheet({ position, title }: Partial<Place>) {
  const [place, setPlace] = useState<Place | null>(() => {
    const initial = position ?? getChartCenter();
    return initial && { position: { lat: initial.lat, lon: initial.lon }, title };
  });
  useChartGestures((press) => setPlace({ position: press.position }));
  if (place) return <PlaceWeatherSheet {...place} />;
  return (
    <Sheet title="Weather">
      <EmptyState icon={CloudSun} title="Pick a spot" detail="Tap the chart to see its weather and tide." />
    </Sheet>
  );
}

function PlaceWeatherSheet({ position, title }: Place) {
  const { formatDistance, formatPosition } = useFormatters();
  const status = usePointForecast(position, "sheet");
  const { entry, nowMs } = status;
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedMs = chosenMs ?? nowMs;
  const dayMs = getLocalDay(selectedMs).startMs;
  useChartOverlay("weatherPoint", [{ id: "ring", kind: "dot", position, color: "accent", isHollow: true }], {
    zIndex: Z_INDEX.selection,
  });
  useSheetFraming(position, () => revealPosition(position));

  function selectDay(timeMs: number): void {
    setChosenMs(isSameDay(timeMs, nowMs) ? null : new Date(timeMs).setHours(FIRST_SHOWN_HOUR));
    setIsCalendarOpen(false);
  }
  const distanceM = entry ? getForecastDistanceM(entry.forecast, position) : 0;
  const note =
    distanceM > SAME_FORECAST_DISTANCE_M ? `It is for a spot ${toText(formatDistance(distanceM))} away.` : "";

  return (
    <Sheet
      title={title ?? getDefaultTitle(position)}
      subtitle={describeForecast(status) ?? formatPosition(position)}
      headerAction={
        <IconButton
          icon={CalendarDays}
          label="Choose a date"
          color={isCalendarOpen ? "onAccent" : "text"}
          background={isCalendarOpen ? "accent" : "separator"}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      }
      header={<Chips label="Day" options={listDayOptions(dayMs, nowMs)} value={dayMs} onChange={selectDay} />}
    >
      {isCalendarOpen ? (
        <MonthCalendar selectedMs={selectedMs} nowMs={nowMs} onSelect={selectDay} />
      ) : (
        <>
          <ForecastNotice status={status} note={note} />
          {entry && (
            <HourlyForecast forecast={entry.forecast} selectedMs={selectedMs} nowMs={nowMs} onSelect={setChosenMs} />
          )}
          <TideCard position={position} selectedMs={selectedMs} />
          <SunMoonCard position={position} dayMs={dayMs} />
        </>
      )}
    </Sheet>
  );
}
