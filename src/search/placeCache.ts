import { subscribeKey } from "valtio/utils";
import { proxy, useSnapshot } from "valtio";

import { apiClient, getApiFailure, type Schemas } from "@/api/client";
import { viewportState } from "@/chart/camera";
import { type Position, wrapLongitude } from "@/geo/position";
import { persistState } from "@/records/persistState";

export type Place = Schemas["Place"];

const CELL_SIZE_DEG = 0.5;
const MIN_ZOOM = 9;
const PLACES_PER_CELL = 1500;
const MAX_PLACE_COUNT = 3000;

/** The places around the latest chart views, newest first, as JSON: one string is not proxied item by item. */
const placeCacheState = proxy({ placesJson: "[]" });

export function useCachedPlacesJson(): string {
  return useSnapshot(placeCacheState).placesJson;
}

function storePlaces(newPlaces: readonly Place[]): void {
  const newIds = new Set(newPlaces.map(({ id }) => id));
  const oldPlaces = (JSON.parse(placeCacheState.placesJson) as Place[]).filter(({ id }) => !newIds.has(id));
  placeCacheState.placesJson = JSON.stringify([...newPlaces, ...oldPlaces].slice(0, MAX_PLACE_COUNT));
}

let cachedCell = "";

async function cacheCellAt(center: Position): Promise<void> {
  const [lat, lon] = [center.lat, center.lon].map((degrees) => Math.round(degrees / CELL_SIZE_DEG) * CELL_SIZE_DEG) as [
    number,
    number,
  ];
  const bbox = [
    wrapLongitude(lon - CELL_SIZE_DEG),
    lat - CELL_SIZE_DEG,
    wrapLongitude(lon + CELL_SIZE_DEG),
    lat + CELL_SIZE_DEG,
  ].join(",");
  if (bbox === cachedCell) return;
  cachedCell = bbox;
  try {
    const params = { bbox, lat: center.lat, lon: wrapLongitude(center.lon), limit: PLACES_PER_CELL };
    storePlaces((await apiClient.get<Schemas["PlaceList"]>("/places", { params })).data.places);
  } catch (error) {
    getApiFailure(error);
    cachedCell = "";
  }
}

/** Keeps the places near the chart view on the phone, so that Search finds them without signal. */
export async function startPlaceCache(): Promise<void> {
  await persistState("place-cache", placeCacheState);
  subscribeKey(viewportState, "settledViewport", (viewport) => {
    if (viewport && viewport.zoom >= MIN_ZOOM) void cacheCellAt(viewport.center);
  });
}
