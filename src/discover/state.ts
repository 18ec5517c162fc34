import { proxy } from "valtio";

import type { KindFilterName } from "@/discover/filters";

/** The filters outlive the sheet, which unmounts while a spot's detail is open. */
export const discoverState = proxy<{ kindFilter: KindFilterName; depthFilterIndex: number }>({
  kindFilter: "all",
  depthFilterIndex: 0,
});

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
