import CloudOff from "lucide-react-native/icons/cloud-off";
import MapIcon from "lucide-react-native/icons/map";
import Telescope from "lucide-react-native/icons/telescope";

import { zoomBy } from "@/chart/camera";
import { StructureList } from "@/discover/components/StructureList";
import { WatersSheet } from "@/discover/components/WatersSheet";
import { clearFilters } from "@/discover/state";
import { type StructureResult, useStructures } from "@/discover/useStructures";
import { RowGroup } from "@/ui/Card";
import { LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { pushSheet } from "@/ui/sheets";

function NoResults({ status, retry, isFiltered }: StructureResult & { isFiltered: boolean }) {
  const clearAction = isFiltered ? { label: "Clear filters", onPress: clearFilters } : undefined;
  switch (status) {
    case "loading":
      return <LoadingState label="Looking for structure…" />;
    case "offline":
      return (
        <Notice
          icon={CloudOff}
          title="Offline – no spots saved for here"
          detail="Discover works without signal inside the charts that you download."
          action={clearAction}
        />
      );
    case "failed":
      return (
        <Notice
          tone="warning"
          title="Couldn’t load spots"
          detail="Check your signal."
          action={{ label: "Try again", onPress: retry }}
        />
      );
    case "complete":
      return (
        <Notice
          icon={Telescope}
          title={isFiltered ? "Nothing in view matches" : "No charted structure in view"}
          action={clearAction ?? { label: "Zoom out", onPress: () => zoomBy(-1) }}
        />
      );
  }
}

export function DiscoverResults({ isFiltered }: { isFiltered: boolean }) {
  const result = useStructures();
  const isFromRegions = result.status === "offline" || result.status === "failed";
  return (
    <>
      {result.structures.length === 0 ? (
        <NoResults {...result} isFiltered={isFiltered} />
      ) : (
        <StructureList structures={result.structures} title={isFromRegions ? "From your offline charts" : undefined} />
      )}
      <RowGroup footnote="Spots come from the chart’s soundings and objects, ranked by how much the depth changes.">
        <Row
          hasChevron
          icon={MapIcon}
          title="Explore waters"
          subtitle="Bays with their ramps and spots"
          onPress={() => pushSheet(<WatersSheet />)}
        />
      </RowGroup>
    </>
  );
}
