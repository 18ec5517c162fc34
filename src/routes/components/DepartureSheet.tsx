import { useState } from "react";

import type { Position } from "@/geo/position";
import { useRoutePreview } from "@/routes/components/useRoutePreview";
import { formatDeparture, resolveDepartureMs } from "@/routes/departure";
import { Button, ButtonRow } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheets";
import { StepperRow } from "@/ui/StepperRow";
import { DAY_MS, formatTime, MINUTE_MS, useNow } from "@/ui/time";
import { DepartureStrip } from "@/weather/components/DepartureStrip";

const MAX_LEAD_MS = 30 * DAY_MS;

type Props = {
  points: readonly Position[];
  speedKn: number;
  initialDepartureMs: number | null;
  /** Null means now. */
  onChange(departureMs: number | null): void;
};

export function DepartureSheet({ points, speedKn, initialDepartureMs, onChange }: Props) {
  const nowMs = useNow();
  const [chosenMs, setChosenMs] = useState(initialDepartureMs);
  const departureMs = resolveDepartureMs(chosenMs, nowMs);
  useRoutePreview(points);

  function chooseDeparture(timeMs: number | null) {
    setChosenMs(timeMs);
    onChange(timeMs);
  }

  return (
    <Sheet
      title="When to leave"
      subtitle={`Leave ${formatDeparture(departureMs, nowMs)}`}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Leave now"
            isDisabled={departureMs <= nowMs}
            onPress={() => chooseDeparture(null)}
          />
          <Button label="Done" onPress={closeSheet} />
        </ButtonRow>
      }
    >
      <RowGroup>
        <StepperRow
          title="Departure"
          value={departureMs}
          valueText={formatTime(departureMs)}
          step={15 * MINUTE_MS}
          min={nowMs}
          max={nowMs + MAX_LEAD_MS}
          onChange={chooseDeparture}
        />
      </RowGroup>
      {points.length > 0 && (
        <DepartureStrip
          points={points}
          speedKn={speedKn}
          departureMs={departureMs}
          onSelectDeparture={chooseDeparture}
        />
      )}
    </Sheet>
  );
}
