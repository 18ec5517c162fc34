import type { ChartSource } from "@/chart/messages";
import { formatTileAddress, type TileAddress } from "./address";
import type { RegionReader } from "./regionReader";

const FREE_TILE_SET = "base";
const REQUEST_TIMEOUT_MS = 10_000;

/** Reads the tiles of any tile set from regions or from the server. Every set but `base` needs Premium. */
export class TileLoader {
  private source: ChartSource | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly regions: RegionReader) {}

  setSource(source: ChartSource): void {
    this.source = source;
    this.notifyListeners();
  }

  /** Call it after the regions have changed. */
  notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  /** Calls `listener` whenever a tile that failed may have become available. */
  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  /** Returns the decompressed tile, or null if the chart has none there. Rejects if that cannot be determined. */
  async loadTile(tileSet: string, tile: TileAddress, signal?: AbortSignal): Promise<ArrayBuffer | null> {
    // Regions come first: on a weak signal, a request takes its whole timeout to fail.
    const stored = await this.regions.readTile(tileSet, tile);
    if (stored instanceof ArrayBuffer) return stored;
    try {
      return await this.fetchTile(tileSet, tile, signal);
    } catch (error) {
      if (stored === "absent" && !signal?.aborted) return null;
      throw error;
    }
  }

  private async fetchTile(tileSet: string, tile: TileAddress, signal?: AbortSignal): Promise<ArrayBuffer | null> {
    signal?.throwIfAborted();
    const path = `/tiles/${tileSet}/${formatTileAddress(tile)}`;
    if (!this.source?.isOnline) throw new Error(`Cannot fetch ${path} while offline`);
    const { apiUrl, packId, premiumToken } = this.source;
    const needsToken = tileSet !== FREE_TILE_SET;
    if (needsToken && premiumToken === null) throw new Error(`Cannot fetch ${path} without premiumToken`);

    // AbortSignal.any needs iOS 17.4.
    const controller = new AbortController();
    signal?.addEventListener("abort", () => controller.abort());
    const timer = setTimeout(() => controller.abort(new Error(`GET ${path} timed out`)), REQUEST_TIMEOUT_MS);
    try {
      const headers = needsToken ? { Authorization: `Bearer ${premiumToken}` } : undefined;
      const query = packId && !needsToken ? `?pack=${encodeURIComponent(packId)}` : "";
      const response = await fetch(apiUrl + path + query, { headers, signal: controller.signal });
      if (response.status === 204 || response.status === 404) return null;
      if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
      return await response.arrayBuffer();
    } finally {
      clearTimeout(timer);
    }
  }
}
