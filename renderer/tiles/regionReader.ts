import type { StoredRegion, TileBlock } from "@/chart/messages";
import type { Bounds } from "@/geo/position";
import { MercatorCoordinate } from "maplibre-gl";
import { PMTiles, SharedPromiseCache } from "pmtiles";
import { sendMessage } from "../bridge";
import { formatTileAddress, type TileAddress } from "./address";

/** `absent`: a region covers the tile, and the chart has none there. `unknown`: no region can tell. */
export type StoredTile = ArrayBuffer | "absent" | "unknown";

function getBlockKey(tileSet: string, tile: TileAddress): string {
  return `${tileSet}/${formatTileAddress(tile)}`;
}

function intersectsTile([west, south, east, north]: Bounds, { z, x, y }: TileAddress): boolean {
  const northWest = new MercatorCoordinate(x / 2 ** z, y / 2 ** z).toLngLat();
  const southEast = new MercatorCoordinate((x + 1) / 2 ** z, (y + 1) / 2 ** z).toLngLat();
  const [reachesWest, reachesEast] = [southEast.lng > west, northWest.lng < east];
  const intersectsLon = west <= east ? reachesWest && reachesEast : reachesWest || reachesEast;
  return intersectsLon && northWest.lat > south && southEast.lat < north;
}

function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes.buffer;
}

/** Reads tiles from downloaded blocks. The page has no file access, so it asks the app for byte ranges. */
export class RegionReader {
  private regionBounds: Bounds[] = [];
  private blocks = new Map<string, TileBlock>();
  private directoryCache = new SharedPromiseCache();
  private readonly pendingReads = new Map<number, (base64: string | null) => void>();
  private nextRequestId = 1;

  setRegions(regions: readonly StoredRegion[]): { hasLostBlocks: boolean } {
    const previousBlocks = [...this.blocks];
    this.regionBounds = regions.map(({ bounds }) => bounds);
    this.blocks = new Map(
      regions.flatMap(({ blocks }) => blocks).map((block) => [getBlockKey(block.tileSet, block), block]),
    );
    this.directoryCache = new SharedPromiseCache();
    return { hasLostBlocks: previousBlocks.some(([key, { sha256 }]) => this.blocks.get(key)?.sha256 !== sha256) };
  }

  resolveRead(requestId: number, base64: string | null): void {
    this.pendingReads.get(requestId)?.(base64);
    this.pendingReads.delete(requestId);
  }

  async readTile(tileSet: string, tile: TileAddress): Promise<StoredTile> {
    const sha256 = this.findBlock(tileSet, tile)?.sha256;
    if (!sha256) return this.regionBounds.some((bounds) => intersectsTile(bounds, tile)) ? "absent" : "unknown";
    const source = {
      getKey: () => sha256,
      getBytes: (offset: number, length: number) => this.readRange(sha256, offset, length),
    };
    try {
      const response = await new PMTiles(source, this.directoryCache).getZxy(tile.z, tile.x, tile.y);
      return response?.data ?? "absent";
    } catch (error) {
      console.warn(`Cannot read tile ${getBlockKey(tileSet, tile)} from block ${sha256}`, error);
      // The cache would keep the failed read.
      this.directoryCache = new SharedPromiseCache();
      return "unknown";
    }
  }

  private findBlock(tileSet: string, { z, x, y }: TileAddress): TileBlock | null {
    for (let shift = 0; shift <= z; shift++) {
      const block = this.blocks.get(getBlockKey(tileSet, { z: z - shift, x: x >> shift, y: y >> shift }));
      if (block) return z <= block.maxZoom ? block : null;
    }
    return null;
  }

  private async readRange(sha256: string, offset: number, length: number): Promise<{ data: ArrayBuffer }> {
    const requestId = this.nextRequestId++;
    const base64 = await new Promise<string | null>((resolve) => {
      this.pendingReads.set(requestId, resolve);
      sendMessage({ type: "readBlock", requestId, sha256, offset, length });
    });
    if (base64 === null) throw new Error(`The app cannot read ${length} bytes at offset ${offset}`);
    return { data: decodeBase64(base64) };
  }
}
