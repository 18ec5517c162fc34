import { formatTileAddress, type TileAddress } from "../tiles/address";
import type { TileLoader } from "../tiles/loader";
import { decodeDepthTile, type DepthTile, enlargeDepthTile } from "./depthTile";

export const MIN_ZOOM = 6;
export const MAX_STORED_ZOOM = 14;
/** At 279 kB a tile, 27 MB. */
const MAX_CACHED_TILES = 96;

/** The depth surface at any zoom. Where the chart stores no tile, it enlarges the nearest ancestor. */
export class DepthSurface {
  /** Least recently used first. */
  private readonly cache = new Map<string, Promise<DepthTile | null>>();

  constructor(private readonly loader: Pick<TileLoader, "loadTile">) {}

  /** Returns null where nothing is charted. Rejects if a tile cannot be loaded; a later call tries again. */
  loadTile(address: TileAddress): Promise<DepthTile | null> {
    const key = formatTileAddress(address);
    let tile = this.cache.get(key);
    if (!tile) {
      tile = this.createTile(address);
      tile.catch(() => this.cache.delete(key));
    }
    this.cache.delete(key);
    this.cache.set(key, tile);
    if (this.cache.size > MAX_CACHED_TILES) this.cache.delete(this.cache.keys().next().value!);
    return tile;
  }

  clearCache(): void {
    this.cache.clear();
  }

  private async createTile({ z, x, y }: TileAddress): Promise<DepthTile | null> {
    if (z < MIN_ZOOM) return null;
    const content = z <= MAX_STORED_ZOOM ? await this.loader.loadTile("depth", { z, x, y }) : null;
    if (content) return decodeDepthTile(content);
    const parent = await this.loadTile({ z: z - 1, x: x >> 1, y: y >> 1 });
    return parent && enlargeDepthTile(parent, x & 1, y & 1);
  }
}
