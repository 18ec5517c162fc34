import { snapshot } from "valtio";

import { getServices } from "@/platform/services";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import { settingsState } from "@/settings/state";
import { Collection } from "@/sync/collection";
import type { LocalData, SettingsDocument } from "@/sync/types";
import { trackGeometryStore } from "@/tracks/geometryStore";

const settings: SettingsDocument = {
  read() {
    const { updatedAt, ...content } = snapshot(settingsState);
    return { content, updatedAt };
  },
  write(content, updatedAt) {
    const layers = { ...settingsState.layers, ...(content.layers as object | undefined) };
    Object.assign(settingsState, content, { layers, updatedAt });
  },
};

let collections: LocalData["collections"] | undefined;

/** The app's own stores, for the sync engine. */
export function getLocalData(): LocalData {
  const { storage, system } = getServices();
  collections ??= {
    waypoint: new Collection(waypointStore),
    route: new Collection(routeStore),
    track: new Collection(trackStore, trackGeometryStore),
  };
  return { collections, settings, storage, createUuid: system.createUuid };
}
