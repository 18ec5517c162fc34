import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSnapshot } from "valtio";

import { apiClient } from "@/api/client";
import { useNetwork } from "@/api/networkState";
import { useRequest } from "@/api/useRequest";
import { useSettledViewport } from "@/chart/camera";
import {
  KIND_FILTERS,
  listDepthFilters,
  selectStructures,
  type Structure,
  type StructureQuery,
} from "@/discover/filters";
import { discoverState, recordReply } from "@/discover/state";
import { getVisibleBounds } from "@/discover/visibleBounds";
import { useRegionStructures } from "@/offline/regionData";
import { useSettings } from "@/settings/state";
import { sheetState } from "@/ui/sheets";

const MAX_RESULT_COUNT = 12;
const DEBOUNCE_MS = 200;
/** The status bar and the controls at the top of the chart. */
const COVERED_TOP_PT = 70;
/** Keeps a whole pin in view. */
const MARGIN_PT = 18;

export type StructureResult = {
  /** With `offline` and `failed`, `structures` come from downloaded regions. */
  status: "loading" | "complete" | "offline" | "failed";
  structures: readonly Structure[];
  retry(): void;
};

async function fetchStructures(
  { bounds, kinds, ...filters }: StructureQuery,
  signal: AbortSignal,
): Promise<Structure[]> {
  const params = { ...filters, bbox: bounds.join(","), kinds: kinds.join(",") || undefined };
  const { data } = await apiClient.get<{ structures: Structure[] }>("/structures", { params, signal });
  recordReply(data.structures);
  return data.structures;
}

function useStructureQuery(): StructureQuery | null {
  const viewport = useSettledViewport();
  const { width, height } = useWindowDimensions();
  const { bottom, left } = useSnapshot(sheetState).coveredPt;
  const { kindFilter, depthFilterIndex } = useSnapshot(discoverState);
  const { depthUnit } = useSettings();
  return useMemo(() => {
    if (!viewport) return null;
    const { minDepthM, maxDepthM } = listDepthFilters(depthUnit)[depthFilterIndex] ?? {};
    const bounds = getVisibleBounds(viewport, {
      top: COVERED_TOP_PT / height,
      right: MARGIN_PT / width,
      bottom: (bottom + MARGIN_PT) / height,
      left: (left + MARGIN_PT) / width,
    });
    return { bounds, kinds: KIND_FILTERS[kindFilter].kinds, minDepthM, maxDepthM, limit: MAX_RESULT_COUNT };
  }, [viewport, width, height, bottom, left, kindFilter, depthFilterIndex, depthUnit]);
}

/** The best structure in the visible part of the chart that passes the filters. */
export function useStructures(): StructureResult {
  const query = useStructureQuery();
  const { isOnline } = useNetwork();
  const regionStructures = useRegionStructures();
  const request = useRequest(
    query && isOnline ? JSON.stringify(query) : null,
    (signal) => fetchStructures(query!, signal),
    DEBOUNCE_MS,
  );
  const { lastReply } = useSnapshot(discoverState);

  // Until the reply arrives, the list shows what is already known for the view, so that it does not flicker.
  const isLoading = isOnline && request.status !== "failure";
  const knownStructures = useMemo(
    () => (query ? selectStructures(isLoading ? [...regionStructures, ...lastReply] : regionStructures, query) : []),
    [query, isLoading, regionStructures, lastReply],
  );
  const { retry } = request;
  if (request.status === "success") return { status: "complete", structures: request.data, retry };
  if (isLoading) return { status: "loading", structures: knownStructures, retry };
  return { status: isOnline ? "failed" : "offline", structures: knownStructures, retry };
}
