import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import Mountain from "lucide-react-native/icons/mountain";
import Palette from "lucide-react-native/icons/palette";
import Ship from "lucide-react-native/icons/ship";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Waves from "lucide-react-native/icons/waves-horizontal";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";

import { ShadingSheet } from "@/layers/components/ShadingSheet";
import { ThemeTiles } from "@/layers/components/ThemeTiles";
import { useHasPremium } from "@/premium/entitlement";
import { type LayerName, setLayerEnabled, updateSettings, useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { SegmentedControl } from "@/ui/Choice";
import { Icon, type IconGlyph } from "@/ui/Icon";
import { useWindowClass } from "@/ui/layout";
import { Badge } from "@/ui/Notice";
import { Row, SwitchRow } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheets";
import { GUTTER } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const WEATHER_OPTIONS = [
  { value: "wind", label: "Wind" },
  { value: "waves", label: "Waves" },
  { value: "rain", label: "Rain" },
] as const;

const INTERPOLATION_NOTE =
  "Relief, fine contours and shading are interpolated between the chart’s soundings. Steer by the charted depths and hazards.";

type LayerRowProps = { layer: LayerName; title: string; icon: IconGlyph };

function LayerRow({ layer, title, icon }: LayerRowProps) {
  const isOn = useSettings().layers[layer];
  return (
    <SwitchRow title={title} icon={icon} isOn={isOn} onChange={(isEnabled) => setLayerEnabled(layer, isEnabled)} />
  );
}

function PremiumLayerRow(props: LayerRowProps) {
  const { hasLargeText } = useWindowClass();
  if (useHasPremium()) return <LayerRow {...props} />;
  const badge = (
    <View style={styles.badge}>
      {hasLargeText ? <Icon glyph={Lock} color="warning" /> : <Badge label="Premium" icon={Lock} />}
    </View>
  );
  return (
    <Touchable aria-label={`${props.title}, Premium`} onPress={() => router.push("/paywall")}>
      <Row title={props.title} icon={props.icon} trailing={badge} />
    </Touchable>
  );
}

export function LayersSheet() {
  const { layers, weatherLayer } = useSettings();
  const hasPremium = useHasPremium();
  const isInterpolated = hasPremium && (layers.relief || layers.bathy || layers.shading);
  return (
    <Sheet title="Layers">
      <ThemeTiles />
      <RowGroup>
        <LayerRow layer="poi" title="Points of interest" icon={MapPin} />
        <View>
          <LayerRow layer="weather" title="Weather" icon={Wind} />
          {layers.weather && (
            <View style={styles.weatherKinds}>
              <SegmentedControl
                label="Weather overlay"
                options={WEATHER_OPTIONS}
                value={weatherLayer}
                onChange={(kind) => updateSettings({ weatherLayer: kind })}
              />
            </View>
          )}
        </View>
      </RowGroup>
      <RowGroup footnote={isInterpolated ? INTERPOLATION_NOTE : undefined}>
        <PremiumLayerRow layer="relief" title="Shaded relief" icon={Mountain} />
        <PremiumLayerRow layer="bathy" title="Detailed bathymetry" icon={Waves} />
        <PremiumLayerRow layer="shading" title="Depth shading" icon={Palette} />
        {hasPremium && layers.shading && (
          <Row
            hasChevron
            icon={SlidersHorizontal}
            title="Shading depths and colours"
            onPress={() => pushSheet(<ShadingSheet />)}
          />
        )}
        <PremiumLayerRow layer="traffic" title="Vessel traffic" icon={Ship} />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: 4 },
  weatherKinds: { paddingHorizontal: GUTTER.large - 2, paddingBottom: GUTTER.small },
});
