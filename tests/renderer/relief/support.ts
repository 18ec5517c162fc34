import { gzipSync } from "node:zlib";

const WIDTH = 264;
const BORDER = 4;

/** Encodes a tile by the description in docs/layers.md. `x` and `y` are pixel centres, without the border. */
export function encodeTile(getDepthM: (x: number, y: number) => number, version = 1): ArrayBuffer {
  const getCm = (column: number, row: number) =>
    column < 0 || row < 0 ? 0 : Math.round(100 * getDepthM(column - BORDER + 0.5, row - BORDER + 0.5));
  const bytes = [version];
  for (let row = 0; row < WIDTH; row++) {
    for (let column = 0; column < WIDTH; column++) {
      const difference =
        getCm(column, row) - getCm(column - 1, row) - getCm(column, row - 1) + getCm(column - 1, row - 1);
      let zigzag = difference < 0 ? -2 * difference - 1 : 2 * difference;
      for (; zigzag >= 128; zigzag >>= 7) bytes.push((zigzag % 128) + 128);
      bytes.push(zigzag);
    }
  }
  return new Uint8Array(gzipSync(new Uint8Array(bytes))).buffer;
}
