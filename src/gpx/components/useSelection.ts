import { useMemo, useState } from "react";
import { countItems, filterCollection, type Collection } from "@/gpx/collection";

export type Selection<W, R, T> = ReturnType<typeof useSelection<W, R, T>>;

/** Everything in `items` starts selected. */
export function useSelection<W, R, T>(items: Collection<W, R, T>) {
  const [excludedItems, setExcludedItems] = useState<ReadonlySet<unknown>>(new Set());
  const allItems = useMemo(() => [...items.waypoints, ...items.routes, ...items.tracks], [items]);
  const selectedItems = useMemo(
    () => filterCollection(items, (item) => !excludedItems.has(item)),
    [items, excludedItems],
  );
  const selectedCount = countItems(selectedItems);
  const isAllSelected = selectedCount === allItems.length;
  return {
    allItems,
    selectedItems,
    selectedCount,
    isAllSelected,
    isSelected: (item: W | R | T) => !excludedItems.has(item),
    toggleAll: () => setExcludedItems(new Set(isAllSelected ? allItems : [])),
    toggleItem(item: W | R | T) {
      const nextItems = new Set(excludedItems);
      if (!nextItems.delete(item)) nextItems.add(item);
      setExcludedItems(nextItems);
    },
  };
}
