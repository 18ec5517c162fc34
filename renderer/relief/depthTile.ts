/** The depth tile format, which docs/layers.md describes. */
import { gunzipSync } from "fflate";

const FORMAT_VERSION = 1;
const NO_DATA_CM = -10_000;

export const TILE_SIZE = 256;
/** The number of pixels beyond each edge, which lets a tile be drawn without its neighbours. */
export const BORDER = 4;
export const ROW_LENGTH = TILE_SIZE + 2 * BORDER;

/** Row-major depths in metres, with the border. NaN marks uncharted pixels. */
export type DepthTile = Float32Array;

export function decodeDepthTile(compressed: ArrayBuffer): DepthTile {
  const bytes = gunzipSync(new Uint8Array(compressed));
  if (bytes[0] !== FORMAT_VERSION) throw new Error(`Depth tile has version ${bytes[0]}, expected ${FORMAT_VERSION}`);
  const tile = new Float32Array(ROW_LENGTH * ROW_LENGTH);
  const northRowCm = new Int32Array(ROW_LENGTH);
  let offset = 1;
  for (let row = 0; row < ROW_LENGTH; row++) {
    let westCm = 0;
    let northWestCm = 0;
    for (let column = 0; column < ROW_LENGTH; column++) {
      let zigzag = 0;
      for (let shift = 0, byte = 0x80; byte & 0x80; shift += 7) {
        byte = bytes[offset++] ?? 0;
        zigzag |= (byte & 0x7f) << shift;
      }
      const northCm = northRowCm[column]!;
      westCm += northCm - northWestCm + ((zigzag >>> 1) ^ -(zigzag & 1));
      northWestCm = northCm;
      northRowCm[column] = westCm;
      tile[row * ROW_LENGTH + column] = westCm === NO_DATA_CM ? NaN : westCm / 100;
    }
  }
  if (offset !== bytes.length) throw new Error(`Depth tile has ${bytes.length} bytes, expected ${offset}`);
  return tile;
}

/** Returns the bilinear depth at `x`, `y`, in pixels from the north-west corner of the tile without its border. */
export function sampleDepthM(tile: DepthTile, x: number, y: number): number {
  const column = Math.floor(x + BORDER - 0.5);
  const row = Math.floor(y + BORDER - 0.5);
  const fractionX = x + BORDER - 0.5 - column;
  const index = row * ROW_LENGTH + column;
  const northM = tile[index]! * (1 - fractionX) + tile[index + 1]! * fractionX;
  const southM = tile[index + ROW_LENGTH]! * (1 - fractionX) + tile[index + ROW_LENGTH + 1]! * fractionX;
  return northM + (southM - northM) * (y + BORDER - 0.5 - row);
}

/**
 * Returns the child of `parent` in the quadrant `quadrantX`, `quadrantY` (each 0 or 1).
 * The server starts each tile from its parent by the same rule, so enlarged and stored tiles join without a seam.
 */
export function enlargeDepthTile(parent: DepthTile, quadrantX: number, quadrantY: number): DepthTile {
  const tile = new Float32Array(ROW_LENGTH * ROW_LENGTH);
  for (let row = 0; row < ROW_LENGTH; row++) {
    const y = (quadrantY * TILE_SIZE + row - BORDER + 0.5) / 2;
    for (let column = 0; column < ROW_LENGTH; column++) {
      tile[row * ROW_LENGTH + column] = sampleDepthM(parent, (quadrantX * TILE_SIZE + column - BORDER + 0.5) / 2, y);
    }
  }
  return tile;
}
