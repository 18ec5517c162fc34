import { useSnapshot } from "valtio";

import { convertKnots, METERS_PER_DEPTH_UNIT, toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { updateSettings, useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { StepperRow } from "@/ui/StepperRow";
import { setStayHours, tripState } from "@/weather/tripState";

const MAX_WIND_LIMIT_KN = 50;
const MAX_WAVE_LIMIT_M = 6;
const MAX_STAY_HOURS = 12;

export function TripLimits() {
  const { windLimitKn, waveLimitM, units, depthUnit } = useSettings();
  const { stayHours } = useSnapshot(tripState);
  const { formatSpeed, formatLength } = useFormatters();
  const windStepKn = 1 / convertKnots(1, units);
  const waveStepM = depthUnit === "ft" ? METERS_PER_DEPTH_UNIT.ft / 2 : 0.1;
  return (
    <RowGroup footnote="Each hour shows the worst of the whole trip: out, fishing and back.">
      <StepperRow
        title="Wind limit"
        value={windLimitKn}
        valueText={toText(formatSpeed(windLimitKn, 0))}
        step={windStepKn}
        min={3 * windStepKn}
        max={MAX_WIND_LIMIT_KN}
        onChange={(value) => updateSettings({ windLimitKn: value })}
      />
      <StepperRow
        title="Wave limit"
        value={waveLimitM}
        valueText={toText(formatLength(waveLimitM))}
        step={waveStepM}
        min={waveStepM}
        max={MAX_WAVE_LIMIT_M}
        onChange={(value) => updateSettings({ waveLimitM: value })}
      />
      <StepperRow
        title="Time fishing"
        value={stayHours}
        valueText={`${stayHours} h`}
        step={1}
        min={0}
        max={MAX_STAY_HOURS}
        onChange={setStayHours}
      />
    </RowGroup>
  );
}
