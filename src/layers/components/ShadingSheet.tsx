import { StyleSheet, View } from "react-native";

import { METERS_PER_DEPTH_UNIT, toText } from "@/geo/units";
import { PictureChoice } from "@/layers/components/PictureChoice";
import { getShadingColors, SHADING_PALETTES } from "@/layers/shading";
import { setHighlightEnabled, setHighlightLimit, setSafetyDepth, setShallowLimit } from "@/layers/shadingActions";
import { useFormatters } from "@/settings/formatters";
import { MAX_SAFETY_DEPTH_M, updateSettings, useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { SegmentedControl } from "@/ui/Choice";
import { SwitchRow } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { StepperRow } from "@/ui/StepperRow";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const STEPS_M = { m: 0.5, ft: METERS_PER_DEPTH_UNIT.ft };
const MAX_HIGHLIGHT_DEPTH_M = 300;
/** Beyond this many steps of depth, a step is five times as large. */
const MAX_FINE_STEP_COUNT = 40;
const UNIT_OPTIONS = [
  { value: "ft", label: "Feet" },
  { value: "m", label: "Metres" },
] as const;

type DepthRowProps = { title: string; valueM: number; minM: number; maxM: number; onChange(valueM: number): void };

function DepthRow({ title, valueM, minM, maxM, onChange }: DepthRowProps) {
  const { formatLength } = useFormatters();
  const fineStepM = STEPS_M[useSettings().depthUnit];
  const step = Math.round(valueM / fineStepM) < MAX_FINE_STEP_COUNT ? fineStepM : 5 * fineStepM;
  return (
    <StepperRow
      title={title}
      value={valueM}
      valueText={toText(formatLength(valueM))}
      step={step}
      min={minM}
      max={maxM}
      onChange={onChange}
    />
  );
}

function PaletteSwatch({ palette }: { palette: string }) {
  const { shallow, caution, safe } = getShadingColors({ theme: useTheme().name, palette });
  return (
    <View style={styles.swatch}>
      {[shallow, caution, ...safe].map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
      ))}
    </View>
  );
}

/** Half height, so that each change shows on the chart above. */
export function ShadingSheet() {
  const { depthUnit, shallowM, safetyM, palette, highlightRangeM } = useSettings();
  const isNight = useTheme().name === "night";
  const stepM = STEPS_M[depthUnit];
  return (
    <Sheet title="Depth shading" size="half">
      <PictureChoice
        label="Colours"
        pictureHeight={30}
        value={palette}
        onChange={(id) => updateSettings({ palette: id })}
        options={SHADING_PALETTES.map(({ id, label }) => ({
          value: id,
          label,
          picture: <PaletteSwatch palette={id} />,
        }))}
      />
      {isNight && <Text variant="secondary">At night all colours turn amber, to protect your night vision.</Text>}
      <RowGroup>
        <DepthRow
          title="Shallow limit"
          valueM={Math.min(shallowM, safetyM)}
          minM={0}
          maxM={MAX_SAFETY_DEPTH_M}
          onChange={setShallowLimit}
        />
        <DepthRow
          title="Safety depth"
          valueM={safetyM}
          minM={stepM}
          maxM={MAX_SAFETY_DEPTH_M}
          onChange={setSafetyDepth}
        />
      </RowGroup>
      <RowGroup footnote="Autoroute uses the same safety depth. A charted area that may be shallower than it is shaded unsafe as a whole.">
        <SwitchRow title="Highlight depths to fish" isOn={highlightRangeM !== null} onChange={setHighlightEnabled} />
        {highlightRangeM && (
          <DepthRow
            title="From"
            valueM={highlightRangeM[0]}
            minM={0}
            maxM={MAX_HIGHLIGHT_DEPTH_M}
            onChange={(depthM) => setHighlightLimit("min", depthM, stepM)}
          />
        )}
        {highlightRangeM && (
          <DepthRow
            title="To"
            valueM={highlightRangeM[1]}
            minM={stepM}
            maxM={MAX_HIGHLIGHT_DEPTH_M}
            onChange={(depthM) => setHighlightLimit("max", depthM, stepM)}
          />
        )}
      </RowGroup>
      <SegmentedControl
        label="Depth unit"
        options={UNIT_OPTIONS}
        value={depthUnit}
        onChange={(unit) => updateSettings({ depthUnit: unit })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { flex: 1, flexDirection: "row" },
  band: { flex: 1 },
});
