import CircleDashed from "lucide-react-native/icons/circle-dashed";

import { MAX_RADIUS_M, MIN_RADIUS_M } from "@/anchor/watch";
import { METERS_PER_DEPTH_UNIT, toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { StepperRow } from "@/ui/StepperRow";

const MAX_FINE_RADIUS_M = 75;
const STEPS = { m: { fine: 5, coarse: 25 }, ft: { fine: 10, coarse: 50 } };

export function RadiusRow({ radiusM, onChange }: { radiusM: number; onChange(radiusM: number): void }) {
  const { depthUnit } = useSettings();
  const { formatLength } = useFormatters();
  const step = STEPS[depthUnit][radiusM > MAX_FINE_RADIUS_M ? "coarse" : "fine"];
  return (
    <StepperRow
      icon={CircleDashed}
      title="Radius"
      value={radiusM}
      valueText={toText(formatLength(radiusM, 0))}
      step={step * METERS_PER_DEPTH_UNIT[depthUnit]}
      min={MIN_RADIUS_M}
      max={MAX_RADIUS_M}
      onChange={onChange}
    />
  );
}
