import { proxy, ref } from "valtio";

import type { KindFilterName, Structure } from "@/discover/filters";

type State = { kindFilter: KindFilterName; depthFilterIndex: number; lastReply: readonly Structure[] };

/** This outlives the sheet, which unmounts while a spot's detail is open. */
export const discoverState = proxy<State>({ kindFilter: "all", depthFilterIndex: 0, lastReply: ref([]) });

export function recordReply(structures: readonly Structure[]): void {
  discoverState.lastReply = ref(structures);
}

export function setKindFilter(kindFilter: KindFilterName): void {
  discoverState.kindFilter = kindFilter;
}

export function setDepthFilter(depthFilterIndex: number): void {
  discoverState.depthFilterIndex = depthFilterIndex;
}

export function clearFilters(): void {
  setKindFilter("all");
  setDepthFilter(0);
}
