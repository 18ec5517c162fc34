import { formatPosition } from "@/geo/coordinates";
import { BoatSettings } from "@/settings/components/BoatSettings";
import { updateSettings, useSettings } from "@/settings/state";
import { Card } from "@/ui/Card";
import { type ChoiceOption, SegmentedControl } from "@/ui/Choice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

const EXAMPLE_POSITION = { lat: 42.3265, lon: -70.9203 };
const UNIT_HINTS = { nautical: "Nautical miles and knots", metric: "Kilometres and km/h", imperial: "Miles and mph" };

type ChoiceProps<T> = {
  label: string;
  hint?: string;
  options: readonly ChoiceOption<T>[];
  value: T;
  onChange(value: T): void;
};

function ChoiceCard<T extends string>({ hint, ...control }: ChoiceProps<T>) {
  return (
    <Card>
      <Text variant="headline">{control.label}</Text>
      <SegmentedControl {...control} />
      {hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </Card>
  );
}

export function SettingsScreen() {
  const settings = useSettings();
  return (
    <Screen title="Settings" backLabel="Chart">
      <ChoiceCard
        label="Units"
        hint={UNIT_HINTS[settings.units]}
        options={[
          { value: "nautical", label: "Nautical" },
          { value: "metric", label: "Metric" },
          { value: "imperial", label: "Imperial" },
        ]}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <ChoiceCard
        label="Depths"
        options={[
          { value: "ft", label: "Feet" },
          { value: "m", label: "Metres" },
        ]}
        value={settings.depthUnit}
        onChange={(depthUnit) => updateSettings({ depthUnit })}
      />
      <ChoiceCard
        label="Coordinates"
        hint={formatPosition(EXAMPLE_POSITION, settings.coordinateStyle)}
        options={[
          { value: "degrees", label: "Degrees" },
          { value: "minutes", label: "Minutes" },
          { value: "seconds", label: "Seconds" },
        ]}
        value={settings.coordinateStyle}
        onChange={(coordinateStyle) => updateSettings({ coordinateStyle })}
      />
      <ChoiceCard
        label="Theme"
        hint="Auto turns to night at sunset."
        options={[
          { value: "day", label: "Day" },
          { value: "night", label: "Night" },
          { value: "auto", label: "Auto" },
        ]}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <BoatSettings />
    </Screen>
  );
}
