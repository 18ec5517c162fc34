import type { Storage } from "@/platform/storage";
import { decodeStoredValue, encodeStoredValue, listStoredKeys } from "@/records/storedValue";
import type { RecordKind } from "@/records/types";

/** One item as this phone last saw it on both sides. Signal K keeps no history, so changes are found against this. */
export type Baseline = {
  /** Absent while the phone's version has yet to reach the plotter. */
  phoneVersion?: string;
  plotterHash?: string;
  plotterVersion?: string;
  /** A version that was sent, when no reply has confirmed it. */
  sentVersion?: string;
  refillId?: string;
};

export type Baselines = Map<string, Baseline>;

const KEY_PREFIX = "plotter-baseline:";
/** One value for each first digit of an id keeps 200,000 items under Android's limit for a value. */
const BUCKETS = [..."0123456789abcdef"];

function getKey(deviceId: string, kind: RecordKind, bucket: string): string {
  return `${KEY_PREFIX}${deviceId}:${kind}:${bucket}`;
}

export async function loadBaselines(storage: Storage, deviceId: string, kind: RecordKind): Promise<Baselines> {
  const texts = await storage.getMany(BUCKETS.map((bucket) => getKey(deviceId, kind, bucket)));
  return new Map(texts.flatMap((text) => (text ? decodeStoredValue<[string, Baseline][]>(text) : [])));
}

export async function saveBaselines(
  storage: Storage,
  deviceId: string,
  kind: RecordKind,
  baselines: Baselines,
): Promise<void> {
  const entriesByBucket = BUCKETS.map((): [string, Baseline][] => []);
  for (const entry of baselines) entriesByBucket[parseInt(entry[0].charAt(0), 16) || 0]?.push(entry);
  await storage.setMany(
    BUCKETS.map((bucket, index) => [getKey(deviceId, kind, bucket), encodeStoredValue(entriesByBucket[index])]),
  );
}

/** The next exchange with the device then merges, and deletes nothing. */
export async function removeBaselines(storage: Storage, deviceId: string): Promise<void> {
  await storage.removeMany(await listStoredKeys(storage, KEY_PREFIX + deviceId));
}
