import Compass from "lucide-react-native/icons/compass";
import { useState } from "react";

import { PositionSheet } from "@/chart/components/PositionSheet";
import { PlaceSheet } from "@/chartObjects/components/PlaceSheet";
import { DiscoverSheet } from "@/discover/components/DiscoverSheet";
import { SearchField } from "@/search/components/SearchField";
import { SearchResults } from "@/search/components/SearchResults";
import { PLACE_KINDS } from "@/search/placeKinds";
import type { SearchResult } from "@/search/useSearch";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { openSheet } from "@/ui/sheets";
import { WaypointDetailSheet } from "@/waypoints/components/WaypointDetailSheet";

const CATEGORIES = [
  ["ramp", "Boat ramps"],
  ["fuel", "Fuel"],
  ["marina", "Marinas"],
  ["harbour", "Harbours"],
  ["beach", "Beaches"],
  ["shop", "Shops"],
] as const;

function openResult(result: SearchResult): void {
  openSheet(
    "kind" in result ? <PlaceSheet place={result} /> : <WaypointDetailSheet waypointId={result.id} isCentered />,
  );
}

export function SearchSheet() {
  const [query, setQuery] = useState("");
  return (
    <Sheet title="Search" size="full" header={<SearchField query={query} onChange={setQuery} />}>
      <SearchResults
        query={query}
        onSelectResult={openResult}
        onSelectPosition={(position) => openSheet(<PositionSheet title="Coordinates" position={position} isCentered />)}
      />
      {query.trim() === "" && (
        <>
          <RowGroup>
            <Row
              hasChevron
              icon={Compass}
              title="Discover"
              subtitle="Ledges, wrecks and holes in view"
              onPress={() => openSheet(<DiscoverSheet />)}
            />
          </RowGroup>
          <RowGroup title="Nearby">
            {CATEGORIES.map(([kind, label]) => (
              <Row key={kind} icon={PLACE_KINDS[kind].glyph} title={label} onPress={() => setQuery(kind)} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
