import Crosshair from "lucide-react-native/icons/crosshair";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";

import { getChartCenter } from "@/chart/camera";
import { parsePosition } from "@/geo/coordinates";
import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { getPosition } from "@/location/position";
import { PLACE_KINDS } from "@/search/placeKinds";
import { type SearchResult, useSearch } from "@/search/useSearch";
import { useFormatters } from "@/settings/formatters";
import { RowGroup } from "@/ui/Card";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { IconDisc } from "@/ui/IconDisc";
import { Notice } from "@/ui/Notice";
import { PALETTES } from "@/ui/palette";
import { Row } from "@/ui/Row";
import { getWaypointGlyph } from "@/waypoints/appearance";

type Props = { query: string; onSelectResult(result: SearchResult): void; onSelectPosition(position: Position): void };

export function SearchResultRow({
  result,
  origin,
  onPress,
}: {
  result: SearchResult;
  origin: Position | null;
  onPress(): void;
}) {
  const { formatDistance } = useFormatters();
  const { label, glyph, hexColor } =
    "kind" in result
      ? { ...PLACE_KINDS[result.kind], hexColor: PALETTES.day.secondaryText }
      : { label: "Waypoint", glyph: getWaypointGlyph(result.icon), hexColor: result.colour };
  const distance = origin ? toText(formatDistance(getDistanceM(origin, result))) : undefined;
  return (
    <Row
      title={result.name}
      subtitle={label}
      value={distance}
      leading={<IconDisc glyph={glyph} hexColor={hexColor} />}
      onPress={onPress}
    />
  );
}

/** Waypoints, places or typed coordinates for `query`. Distances are from the boat, else from the chart's centre. */
export function SearchResults({ query, onSelectResult, onSelectPosition }: Props) {
  const [origin] = useState(() => getPosition() ?? getChartCenter());
  const { formatPosition } = useFormatters();
  const coordinates = parsePosition(query);
  const position = coordinates?.value;
  const { results, serverStatus } = useSearch(query, origin);
  if (query.trim() === "") return null;

  const hasResults = position !== undefined || results.length > 0;
  return (
    <>
      {serverStatus === "failure" && !position && (
        <Notice icon={WifiOff} title="No connection" detail="Showing only what’s on your phone." />
      )}
      {hasResults ? (
        <RowGroup>
          {position && (
            <Row
              icon={Crosshair}
              title={formatPosition(position)}
              subtitle="Coordinates"
              onPress={() => onSelectPosition(position)}
            />
          )}
          {results.map((result) => (
            <SearchResultRow key={result.id} result={result} origin={origin} onPress={() => onSelectResult(result)} />
          ))}
        </RowGroup>
      ) : coordinates?.error ? (
        <Notice tone="danger" title="Check those coordinates" detail={coordinates.error} />
      ) : serverStatus === "loading" ? (
        <LoadingState label="Searching…" />
      ) : (
        <EmptyState
          icon={SearchX}
          title={`Nothing found for “${query.trim()}”`}
          detail="Try a shorter name, “ramp”, or paste coordinates."
        />
      )}
    </>
  );
}
