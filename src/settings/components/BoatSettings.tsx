import { convertKnots, METERS_PER_DEPTH_UNIT, toText } from "@/geo/units";
import { setSafetyDepth } from "@/layers/shadingActions";
import { useFormatters } from "@/settings/formatters";
import { MAX_SAFETY_DEPTH_M, updateSettings, useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { StepperRow } from "@/ui/StepperRow";

const MAX_SPEED_KN = 80;
const MAX_AIR_DRAFT_M = 60;

/** Steps grow with the value, so that both 5 ft and 50 m are a few presses away. */
function getStepFactor(lengthM: number): number {
  return lengthM < 5.99 ? 1 : lengthM < 19.9 ? 2 : 10;
}

export function SpeedRow({ speedKn, onChange }: { speedKn: number; onChange(speedKn: number): void }) {
  const stepKn = 1 / convertKnots(1, useSettings().units);
  const valueText = toText(useFormatters().formatSpeed(speedKn, 0));
  return (
    <StepperRow
      title="Speed"
      value={speedKn}
      valueText={valueText}
      step={stepKn}
      min={stepKn}
      max={MAX_SPEED_KN}
      onChange={onChange}
    />
  );
}

export function BoatSettings() {
  const { depthUnit, cruiseSpeedKn, safetyM, airDraftM } = useSettings();
  const { formatLength } = useFormatters();
  const lengthStepM = depthUnit === "ft" ? METERS_PER_DEPTH_UNIT.ft : 0.5;
  return (
    <RowGroup
      title="Your boat"
      footnote="Safety depth is your draft plus a margin, at low water. Air draft is your height above the water."
    >
      <SpeedRow speedKn={cruiseSpeedKn} onChange={(speedKn) => updateSettings({ cruiseSpeedKn: speedKn })} />
      <StepperRow
        title="Safety depth"
        value={safetyM}
        valueText={toText(formatLength(safetyM))}
        step={lengthStepM * getStepFactor(safetyM)}
        min={lengthStepM}
        max={MAX_SAFETY_DEPTH_M}
        onChange={setSafetyDepth}
      />
      <StepperRow
        title="Air draft"
        value={airDraftM ?? 0}
        valueText={airDraftM ? toText(formatLength(airDraftM)) : "Not set"}
        step={lengthStepM}
        min={0}
        max={MAX_AIR_DRAFT_M}
        onChange={(value) => updateSettings({ airDraftM: value || null })}
      />
    </RowGroup>
  );
}
