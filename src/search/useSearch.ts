import { useMemo } from "react";

import { apiClient, type Schemas } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import type { Position } from "@/geo/position";
import { useRegionPlaces } from "@/offline/regionData";
import { useRecords } from "@/records/hooks";
import { waypointStore } from "@/records/stores";
import type { Waypoint } from "@/records/types";
import { type Place, useCachedPlacesJson } from "@/search/placeCache";
import { PLACE_KINDS } from "@/search/placeKinds";
import { createIndexEntry, rankMatches } from "@/search/rankMatches";
import { getWaypointIndex } from "@/search/waypointIndex";
import { removeDuplicates } from "@/utils/removeDuplicates";

export type SearchResult = Waypoint | Place;

export const MAX_QUERY_LENGTH = 200;
const RESULT_LIMIT = 30;
const DEBOUNCE_MS = 150;

const indexPlace = (place: Place) => createIndexEntry(place, PLACE_KINDS[place.kind].keywords);

/** Results from what the phone holds come at once; the server's are merged in when they arrive. */
export function useSearch(query: string, origin: Position | null) {
  const text = query.trim();
  const waypointIndex = getWaypointIndex(useRecords(waypointStore));
  const regionPlaces = useRegionPlaces();
  const cachedPlacesJson = useCachedPlacesJson();
  const placeIndex = useMemo(
    () => removeDuplicates([...(JSON.parse(cachedPlacesJson) as Place[]), ...regionPlaces]).map(indexPlace),
    [cachedPlacesJson, regionPlaces],
  );

  const request = useRequest(
    text || null,
    async (signal) =>
      (
        await apiClient.get<Schemas["PlaceList"]>("/places", {
          params: { q: text, lat: origin?.lat, lon: origin?.lon },
          signal,
        })
      ).data.places,
    DEBOUNCE_MS,
  );
  const serverPlaces = request.status === "success" ? request.data : undefined;

  const results = useMemo(() => {
    const places = serverPlaces ?? [];
    const matches = rankMatches<SearchResult>(
      [waypointIndex, placeIndex, places.map(indexPlace)],
      text,
      origin,
      RESULT_LIMIT,
    );
    // The server also knows synonyms that the phone's index does not.
    return removeDuplicates([...matches, ...places]);
  }, [waypointIndex, placeIndex, serverPlaces, text, origin]);
  return { results, serverStatus: request.status };
}
