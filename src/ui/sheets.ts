import { router } from "expo-router";
import { createContext, type ReactElement } from "react";
import { proxy, ref, useSnapshot } from "valtio";

type SheetEntry = { key: number; element: ReactElement };

/** The sheets above the chart. Only the last entry is mounted. `coveredPt` is how much of the chart it covers. */
export const sheetState = proxy({ entries: ref<readonly SheetEntry[]>([]), coveredPt: { bottom: 0, left: 0 } });

export const IsInsideSheetContext = createContext(false);

let nextKey = 0;

/** Shows `element`, which renders a Sheet, above the current sheet; closing it returns to that one. */
export function pushSheet(element: ReactElement): void {
  sheetState.entries = ref([...sheetState.entries, { key: nextKey++, element }]);
}

/** Replaces all sheets with `element`. */
export function openSheet(element: ReactElement): void {
  sheetState.entries = ref([{ key: nextKey++, element }]);
}

/** openSheet from a full screen: returns to the chart first. */
export function openSheetOnChart(element: ReactElement): void {
  router.dismissTo("/");
  openSheet(element);
}

export function closeSheet(): void {
  sheetState.entries = ref(sheetState.entries.slice(0, -1));
}

export function closeAllSheets(): void {
  sheetState.entries = ref([]);
}

export function useIsSheetOpen(): boolean {
  return useSnapshot(sheetState).entries.length > 0;
}

export function useTopSheet(): SheetEntry | undefined {
  return (useSnapshot(sheetState).entries as readonly SheetEntry[]).at(-1);
}
