import type { TrailPoint } from "@/anchor/trail";
import type { AnchorWatch } from "@/anchor/watch";
import { createSerialQueue } from "@/location/serialQueue";
import { getServices } from "@/platform/services";
import { decodeStoredValue, encodeStoredValue } from "@/records/storedValue";

const WATCH_KEY = "anchor-watch";
const TRAIL_KEY = "anchor-trail";

const enqueue = createSerialQueue();

async function readValue<T>(key: string): Promise<T | null> {
  const [text] = await getServices().storage.getMany([key]);
  return text ? decodeStoredValue<T>(text) : null;
}

export function readWatch(): Promise<AnchorWatch | null> {
  return readValue(WATCH_KEY);
}

/** An unreadable trail must not cost the watch, so it reads as empty. */
export async function readTrail(): Promise<readonly TrailPoint[]> {
  return (
    (await readValue<TrailPoint[]>(TRAIL_KEY).catch((error) => console.warn("unreadable anchor trail", error))) ?? []
  );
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
