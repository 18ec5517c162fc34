import type { TrailPoint } from "@/anchor/trail";
import type { AnchorWatch } from "@/anchor/watch";
import { getServices } from "@/platform/services";
import { encodeStoredValue, readStoredValue } from "@/records/storedValue";
import { createSerialQueue } from "@/utils/serialQueue";

const WATCH_KEY = "anchor-watch";
const TRAIL_KEY = "anchor-trail";

const enqueue = createSerialQueue();

export function readWatch(): Promise<AnchorWatch | null> {
  return readStoredValue(getServices().storage, WATCH_KEY);
}

/** An unreadable trail must not cost the watch, so it reads as empty. */
export async function readTrail(): Promise<readonly TrailPoint[]> {
  try {
    return (await readStoredValue<TrailPoint[]>(getServices().storage, TRAIL_KEY)) ?? [];
  } catch (error) {
    console.warn("unreadable anchor trail", error);
    return [];
  }
}

/** Stores `watch`, and `trail` if it is given. A null `watch` removes both. */
export function writeWatch(watch: AnchorWatch | null, trail?: readonly TrailPoint[]): Promise<void> {
  const { storage } = getServices();
  return enqueue(() => {
    if (!watch) return storage.removeMany([WATCH_KEY, TRAIL_KEY]);
    const watchEntry = [WATCH_KEY, encodeStoredValue(watch)] as const;
    return storage.setMany(trail ? [watchEntry, [TRAIL_KEY, encodeStoredValue(trail)]] : [watchEntry]);
  });
}
