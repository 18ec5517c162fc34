/** Converts a depth tile to the RGBA pixels of MapLibre's sources. */
import type { ThemeName } from "@/ui/palette";
import type { TileAddress } from "../tiles/address";
import { BORDER, type DepthTile, ROW_LENGTH, TILE_SIZE } from "./depthTile";

type Pixels = Uint8ClampedArray<ArrayBuffer>;
type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

/** MapLibre's "elevation" holds the depth in centimetre steps. The lowest value marks an uncharted pixel. */
export const DEM_ENCODING = { redFactor: 655.36, greenFactor: 2.56, blueFactor: 0.01, baseShift: 100 };

const EARTH_CIRCUMFERENCE_M = 40_075_017;
/** The vertical exaggeration at zoom 13. It grows when zoomed out, where slopes are averaged. */
const EXAGGERATION = 22;
const EXAGGERATION_PER_ZOOM = 1.15;
/** A unit vector to the light: from the north-west, 45 degrees above the horizon. */
const LIGHT = { west: 0.5, north: 0.5, up: Math.SQRT1_2 };
/** The colours of a slope that is fully in shadow and of one that faces the light. */
const LIGHTING: Record<ThemeName, { shadow: Rgba; highlight: Rgba }> = {
  day: { shadow: [6, 32, 78, 165], highlight: [170, 240, 255, 80] },
  night: { shadow: [0, 0, 0, 215], highlight: [140, 62, 26, 60] },
};

export function encodeDem(tile: DepthTile): Pixels {
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4);
  for (let row = 0, offset = 0; row < TILE_SIZE; row++) {
    for (let column = 0; column < TILE_SIZE; column++, offset += 4) {
      const depthM = tile[(row + BORDER) * ROW_LENGTH + column + BORDER]!;
      const value = Math.round((depthM + DEM_ENCODING.baseShift) / DEM_ENCODING.blueFactor) || 0;
      pixels[offset] = value >> 16;
      pixels[offset + 1] = (value >> 8) & 255;
      pixels[offset + 2] = value & 255;
      pixels[offset + 3] = 255;
    }
  }
  return pixels;
}

/** Applies a 7-pixel binomial filter along one axis. Only values 3 or more pixels from the edge are valid. */
function blurAxis(values: Float32Array, step: number): Float32Array {
  const blurred = new Float32Array(values.length);
  for (let index = 3 * step; index < values.length - 3 * step; index++) {
    const near = values[index - step]! + values[index + step]!;
    const middle = values[index - 2 * step]! + values[index + 2 * step]!;
    const far = values[index - 3 * step]! + values[index + 3 * step]!;
    blurred[index] = (20 * values[index]! + 15 * near + 6 * middle + far) / 64;
  }
  return blurred;
}

/**
 * Returns translucent shadows and highlights; level and uncharted pixels are transparent.
 * MapLibre's hillshade layer is not used: it cannot smooth its input, and would draw a cliff where the chart ends.
 */
export function paintHillshade(tile: DepthTile, { z, y }: TileAddress, theme: ThemeName): Pixels {
  const depthsM = blurAxis(blurAxis(tile, 1), ROW_LENGTH);
  const exaggeration = EXAGGERATION * EXAGGERATION_PER_ZOOM ** (13 - Math.max(z, 10));
  const { shadow, highlight } = LIGHTING[theme];
  const pixels = new Uint8ClampedArray(TILE_SIZE * TILE_SIZE * 4);
  for (let row = 0, offset = 0; row < TILE_SIZE; row++) {
    const mercatorScale = Math.cosh(Math.PI * (1 - (2 * (y + row / TILE_SIZE)) / 2 ** z));
    const pixelSizeM = EARTH_CIRCUMFERENCE_M / (TILE_SIZE * 2 ** z * mercatorScale);
    const slopePerMeter = exaggeration / (2 * pixelSizeM);
    for (let column = 0; column < TILE_SIZE; column++, offset += 4) {
      const index = (row + BORDER) * ROW_LENGTH + column + BORDER;
      const westward = (depthsM[index - 1]! - depthsM[index + 1]!) * slopePerMeter;
      const northward = (depthsM[index - ROW_LENGTH]! - depthsM[index + ROW_LENGTH]!) * slopePerMeter;
      const illumination =
        (LIGHT.up + LIGHT.west * westward + LIGHT.north * northward) /
        Math.sqrt(1 + westward * westward + northward * northward);
      const isLit = illumination > LIGHT.up;
      const color = isLit ? highlight : shadow;
      const strength = isLit ? (illumination - LIGHT.up) / (1 - LIGHT.up) : Math.min(LIGHT.up - illumination, 1);
      pixels[offset] = color[0];
      pixels[offset + 1] = color[1];
      pixels[offset + 2] = color[2];
      pixels[offset + 3] = color[3] * strength || 0;
    }
  }
  return pixels;
}
