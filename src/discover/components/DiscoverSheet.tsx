import MapIcon from "lucide-react-native/icons/map";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSnapshot } from "valtio";

import { getChartCenter, moveCamera, useSheetFraming } from "@/chart/camera";
import { useChartSummary } from "@/chart/summary";
import { DiscoverResults } from "@/discover/components/DiscoverResults";
import { WatersSheet } from "@/discover/components/WatersSheet";
import { KIND_FILTERS, type KindFilterName, listDepthFilters } from "@/discover/filters";
import { discoverState, setDepthFilter, setKindFilter } from "@/discover/state";
import { useSettings } from "@/settings/state";
import { Chips } from "@/ui/Choice";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { pushSheet, useTopSheet } from "@/ui/sheets";
import { GUTTER } from "@/ui/theme";

const KIND_OPTIONS = (Object.keys(KIND_FILTERS) as KindFilterName[]).map((value) => ({
  value,
  label: KIND_FILTERS[value].label,
}));

/** The sheet elements that have moved the chart. One that returns from a detail must not move it again. */
const framedSheets = new WeakSet<object>();

/** Moves the chart's centre into the part that the sheet leaves visible. */
function useInitialFraming(): void {
  const sheet = useTopSheet()?.element;
  const [center] = useState(() => (sheet && framedSheets.has(sheet) ? null : getChartCenter()));
  useSheetFraming(center, () => {
    if (sheet) framedSheets.add(sheet);
    if (center) moveCamera({ center: { lat: center.lat, lon: center.lon } });
  });
}

export function DiscoverSheet() {
  const { kindFilter, depthFilterIndex } = useSnapshot(discoverState);
  const [isDepthFilterOpen, setIsDepthFilterOpen] = useState(depthFilterIndex !== 0);
  const depthOptions = listDepthFilters(useSettings().depthUnit).map(({ label }, value) => ({ value, label }));
  const isSample = useChartSummary()?.isSample;
  // A constant height keeps the visible area, and so the results, from changing with the length of the list.
  const minHeight = useWindowDimensions().height / 2;
  useInitialFraming();

  const toggleDepthFilter = () => {
    setDepthFilter(0);
    setIsDepthFilterOpen(!isDepthFilterOpen);
  };
  return (
    <Sheet
      title="Discover"
      subtitle={isSample ? "Sample data" : "Structure in this area"}
      size="half"
      headerAction={
        <>
          <IconButton
            icon={MapIcon}
            label="Explore waters"
            color="text"
            background="separator"
            onPress={() => pushSheet(<WatersSheet />)}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={isDepthFilterOpen ? "Remove the depth filter" : "Filter by depth"}
            color={isDepthFilterOpen ? "onAccent" : "text"}
            background={isDepthFilterOpen ? "accent" : "separator"}
            onPress={toggleDepthFilter}
          />
        </>
      }
      header={
        <View>
          <Chips label="Type" options={KIND_OPTIONS} value={kindFilter} onChange={setKindFilter} />
          {isDepthFilterOpen && (
            <Chips label="Depth" options={depthOptions} value={depthFilterIndex} onChange={setDepthFilter} />
          )}
        </View>
      }
    >
      <View style={{ minHeight, gap: GUTTER.small }}>
        <DiscoverResults isFiltered={kindFilter !== "all" || depthFilterIndex !== 0} />
      </View>
    </Sheet>
  );
}
