import { useSyncExternalStore } from "react";

import type { Schemas } from "@/api/client";
import { getServices } from "@/platform/services";
import { decodeStoredValue, listStoredKeys, writeStoredValue } from "@/records/storedValue";
import { DAY_MS } from "@/ui/time";

/** By this age, all of a five-day forecast is in the past. */
const MAX_ENTRY_AGE_MS = 6 * DAY_MS;

export type Forecast = { origin: Schemas["ForecastOrigin"] };
export type CacheEntry<T extends Forecast> = { key: string; receivedAtMs: number; forecast: T };

/** The latest replies of one kind, newest first: in memory, and in storage under one key each. */
export class ForecastCache<T extends Forecast> {
  private entries: readonly CacheEntry<T>[] = [];
  private readonly listeners = new Set<() => void>();

  /** Entries for which `isPinned` is true are kept until they expire, and do not count towards `capacity`. */
  constructor(
    private readonly keyPrefix: string,
    private readonly capacity: number,
    private readonly isPinned: (key: string) => boolean = () => false,
  ) {}

  readonly getEntries = (): readonly CacheEntry<T>[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces memory with the content of storage, and deletes what is expired or unreadable. */
  async load(): Promise<void> {
    const { storage } = getServices();
    const storageKeys = await listStoredKeys(storage, this.keyPrefix);
    const entries = (await storage.getMany(storageKeys)).flatMap((text) => {
      try {
        return [decodeStoredValue<CacheEntry<T>>(text ?? "")];
      } catch {
        return [];
      }
    });
    this.retainEntries(entries.sort((a, b) => b.receivedAtMs - a.receivedAtMs));
    await this.removeEvicted(storageKeys);
  }

  /** Resolves also when storage fails: the forecast is then shown from memory, and fetched again after a restart. */
  async put(key: string, forecast: T): Promise<void> {
    const { storage, clock } = getServices();
    const entry = { key, receivedAtMs: clock.now(), forecast };
    const previousStorageKeys = this.entries.map((previous) => this.keyPrefix + previous.key);
    this.retainEntries([entry, ...this.entries.filter((previous) => previous.key !== key)]);
    try {
      await this.removeEvicted(previousStorageKeys);
      await writeStoredValue(storage, this.keyPrefix + key, entry);
    } catch (error) {
      console.warn(`forecast under key prefix ${this.keyPrefix} was not stored`, error);
    }
  }

  private retainEntries(candidates: readonly CacheEntry<T>[]): void {
    const nowMs = getServices().clock.now();
    let unpinnedCount = 0;
    this.entries = candidates
      .filter(({ receivedAtMs }) => nowMs - receivedAtMs < MAX_ENTRY_AGE_MS)
      .filter(({ key }) => this.isPinned(key) || ++unpinnedCount <= this.capacity);
    for (const listener of this.listeners) listener();
  }

  private removeEvicted(storageKeys: readonly string[]): Promise<void> {
    const retainedKeys = new Set(this.entries.map(({ key }) => this.keyPrefix + key));
    return getServices().storage.removeMany(storageKeys.filter((key) => !retainedKeys.has(key)));
  }
}

export function useCacheEntries<T extends Forecast>(cache: ForecastCache<T>): readonly CacheEntry<T>[] {
  return useSyncExternalStore(cache.subscribe, cache.getEntries);
}
