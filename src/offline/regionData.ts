/** What other features read from the usable regions: whole copies, while the user has Premium. */
import { useEffect } from "react";
import { proxy, ref, useSnapshot } from "valtio";

import type { Schemas } from "@/api/client";
import { containsPosition, type Position } from "@/geo/position";
import { listCopies } from "@/offline/region";
import { useOfflineState } from "@/offline/state";
import { getServices } from "@/platform/services";
import { useHasPremium } from "@/premium/entitlement";
import { showError } from "@/ui/toast";
import { removeDuplicates } from "@/utils/removeDuplicates";

type Catalog = Schemas["RegionCatalog"];

const EMPTY_CATALOG: Catalog = { places: [], structures: [] };

/** `key` lists the hashes of the catalogs that were merged. */
const catalogState = proxy({ merged: ref({ key: "", catalog: EMPTY_CATALOG }) });
let requestedKey = "";

function useUsableCopies() {
  const { regions } = useOfflineState();
  return listCopies(useHasPremium() ? regions : []);
}

async function loadCatalogs(key: string): Promise<void> {
  if (key === "" || key === requestedKey) return;
  requestedKey = key;
  try {
    const contents = await Promise.all(key.split(",").map((sha256) => getServices().regionFiles.read(sha256)));
    const catalogs = contents.map((content): Catalog => JSON.parse(new TextDecoder().decode(content)));
    const places = removeDuplicates(catalogs.flatMap((catalog) => catalog.places));
    const structures = removeDuplicates(catalogs.flatMap((catalog) => catalog.structures)).sort(
      (a, b) => b.score - a.score,
    );
    if (key === requestedKey) catalogState.merged = ref({ key, catalog: { places, structures } });
  } catch (error) {
    requestedKey = "";
    showError("The places in your offline charts could not be read.", error);
  }
}

/** Reads the catalogs on first use, so that they do not delay the launch. */
function useRegionCatalog(): Catalog {
  const key = useUsableCopies()
    .map(({ manifest }) => manifest.catalog.sha256)
    .join(",");
  const { merged } = useSnapshot(catalogState);
  useEffect(() => void loadCatalogs(key), [key]);
  return merged.key === key ? merged.catalog : EMPTY_CATALOG;
}

/** True when a usable downloaded region contains `position`. */
export function useIsInsideRegion(position: Position | null): boolean {
  return useUsableCopies().some(({ bbox }) => position !== null && containsPosition(bbox, position));
}

/** The places of all usable regions, for Search. The array keeps its identity until they change. */
export function useRegionPlaces(): readonly Schemas["Place"][] {
  return useRegionCatalog().places;
}

/** The fishing structure of all usable regions, best first, for Discover. */
export function useRegionStructures(): readonly Schemas["Structure"][] {
  return useRegionCatalog().structures;
}
