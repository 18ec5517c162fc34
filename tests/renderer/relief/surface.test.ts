import { listContours } from "../../../renderer/relief/contours";
import { decodeDepthTile, sampleDepthM } from "../../../renderer/relief/depthTile";
import { paintHillshade } from "../../../renderer/relief/rasters";
import { DepthSurface } from "../../../renderer/relief/surface";
import { encodeTile } from "./support";

// The package's `exports` lists its ES module first, which Jest cannot load, and it creates a worker URL on load.
jest.mock("maplibre-contour", () => {
  URL.createObjectURL = () => "blob:unused";
  return jest.requireActual("../../../node_modules/maplibre-contour/dist/index.cjs");
});

/** Only tile 13/0/0 is stored. */
function createSurface(getDepthM: (x: number, y: number) => number): DepthSurface {
  const content = encodeTile(getDepthM);
  return new DepthSurface({ loadTile: async (_, { z, x, y }) => (z === 13 && x === 0 && y === 0 ? content : null) });
}

describe("decodeDepthTile", () => {
  it("restores depths, drying heights and uncharted pixels", () => {
    const tile = decodeDepthTile(encodeTile((x) => (x < 50 ? -100 : x < 100 ? -1.25 : 4321.5)));

    expect([25, 75, 125].map((x) => sampleDepthM(tile, x, 10))).toEqual([NaN, -1.25, 4321.5]);
  });

  it("refuses another format version", () => {
    expect(() => decodeDepthTile(encodeTile(() => 5, 2))).toThrow("version 2");
  });
});

describe("DepthSurface", () => {
  it("enlarges the nearest stored ancestor", async () => {
    const tile = await createSurface((x, y) => x / 10 + y / 50).loadTile({ z: 15, x: 3, y: 1 });

    expect(sampleDepthM(tile!, 128, 0)).toBeCloseTo(224 / 10 + 64 / 50, 2);
  });

  it("has no tile where nothing is charted", async () => {
    expect(await createSurface(() => 5).loadTile({ z: 13, x: 4000, y: 4000 })).toBeNull();
  });

  it("loads a tile again after a failure", async () => {
    const loadTile = jest
      .fn()
      .mockRejectedValueOnce(new Error("offline"))
      .mockResolvedValue(encodeTile(() => 5));
    const surface = new DepthSurface({ loadTile });
    await expect(surface.loadTile({ z: 13, x: 0, y: 0 })).rejects.toThrow("offline");

    expect(sampleDepthM((await surface.loadTile({ z: 13, x: 0, y: 0 }))!, 9, 9)).toBe(5);
  });
});

describe("listContours", () => {
  const listDepths = async (unit: "m" | "ft") => {
    const contours = await listContours(
      createSurface((x) => 0.05 + x / 32),
      { z: 15, x: 0, y: 0 },
      unit,
    );
    return [...new Set(contours.map(({ tags }) => tags?.depth))].sort();
  };

  it("draws every foot when zoomed in", async () => {
    expect(await listDepths("ft")).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it("draws every half metre when zoomed in", async () => {
    expect(await listDepths("m")).toEqual([0.5, 1, 1.5, 2]);
  });

  it("places a contour at its depth, without a gap from edge to edge", async () => {
    const contours = await listContours(
      createSurface((x) => 0.5 + x / 200),
      { z: 13, x: 0, y: 0 },
      "m",
    );

    const lines = contours.flatMap((contour) => (contour.type === 1 ? [] : contour.geometry));
    const spans = lines.map((line) => [Math.min(...line.map(([, y]) => y)), Math.max(...line.map(([, y]) => y))]);
    // The 1 m contour is 100 of 256 pixels across a tile of 8192 units.
    for (const [x] of lines.flat()) expect(Math.abs(x - 3200)).toBeLessThanOrEqual(40);
    expect(spans).toEqual([
      [-8, 4104],
      [4104, 8216],
    ]);
  });
});

describe("paintHillshade", () => {
  const getCentrePixel = (getDepthM: (x: number, y: number) => number, theme: "day" | "night" = "day") => {
    const offset = 4 * (128 * 256 + 128);
    const [red = 0, green = 0, blue = 0, alpha = 0] = paintHillshade(
      decodeDepthTile(encodeTile(getDepthM)),
      { z: 13, x: 0, y: 3031 },
      theme,
    ).slice(offset, offset + 4);
    return { red, green, blue, alpha };
  };

  it("leaves a level bottom unchanged", () => {
    expect(getCentrePixel(() => 9).alpha).toBe(0);
  });

  it("lights the slopes that face north-west and darkens the opposite ones", () => {
    expect(getCentrePixel((x, y) => 100 - (x + y) / 10).green).toBeGreaterThan(200);
    expect(getCentrePixel((x, y) => 100 + (x + y) / 10).green).toBeLessThan(50);
  });

  it("adds no blue at night", () => {
    const { red, blue } = getCentrePixel((x, y) => 100 - (x + y) / 10, "night");

    expect(blue).toBeLessThan(red / 3);
  });
});
