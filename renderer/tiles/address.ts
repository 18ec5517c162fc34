export type TileAddress = { z: number; x: number; y: number };

/** Returns "z/x/y". */
export function formatTileAddress({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Parses a URL that ends in "/z/x/y". */
export function parseTileUrl(url: string): TileAddress {
  const [z = 0, x = 0, y = 0] = url.split("/").slice(-3).map(Number);
  return { z, x, y };
}
