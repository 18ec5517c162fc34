/** An imaginary seabed for the Paywall, as stacked contour outlines. */

export const RELIEF_SIZE = { width: 390, height: 320 };
/** The levels from 0 to SHORE_LEVEL - 1 are under water. */
export const SHORE_LEVEL = 26;

const VERTEX_COUNT = 72;
/** Pairs of the number of lobes around an outline and their amplitude, as a fraction of its radius. */
const HARMONICS = [
  [2, 0.13],
  [3, 0.12],
  [5, 0.07],
  [8, 0.04],
  [13, 0.02],
] as const;

type Shoal = { x: number; y: number; radius: number; topLevel: number };

const SHOALS: Shoal[] = [
  { x: 205, y: 150, radius: 128, topLevel: 31 },
  { x: 318, y: 128, radius: 100, topLevel: 30 },
  { x: 232, y: 48, radius: 78, topLevel: 29 },
  { x: 150, y: 285, radius: 170, topLevel: 27 },
  { x: 350, y: 275, radius: 130, topLevel: 24 },
  { x: 62, y: 128, radius: 58, topLevel: 17 },
  { x: 0, y: 235, radius: 95, topLevel: 21 },
  { x: 105, y: 40, radius: 52, topLevel: 12 },
  { x: -8, y: 30, radius: 70, topLevel: 14 },
  { x: 392, y: 18, radius: 62, topLevel: 13 },
];

function traceOutline({ x, y, radius, topLevel }: Shoal, level: number): string {
  const levelRadius = radius * (1 - level / topLevel) ** 0.95;
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const scale = HARMONICS.reduce(
      (sum, [lobeCount, amplitude]) => sum + amplitude * Math.sin(lobeCount * (angle + x + level * 0.012) + y),
      1,
    );
    const distance = levelRadius * scale;
    return `${(x + distance * Math.cos(angle)).toFixed(1)} ${(y + distance * Math.sin(angle) * 0.82).toFixed(1)}`;
  });
  return `M${vertices.join("L")}Z`;
}

/** Returns one SVG path per level, from the deepest to the shore. */
export function buildReliefPaths(): string[] {
  return Array.from({ length: SHORE_LEVEL + 1 }, (_, level) =>
    SHOALS.filter(({ topLevel }) => level < topLevel)
      .map((shoal) => traceOutline(shoal, level))
      .join(""),
  );
}

/** Returns the colour at `fraction` (0 to 1) along a gradient through `hexColors` (#RRGGBB). */
export function sampleGradient(hexColors: string[], fraction: number): string {
  const position = fraction * (hexColors.length - 1);
  const weight = position % 1;
  const readChannel = (index: number, offset: number) => parseInt(hexColors[index]!.slice(offset, offset + 2), 16);
  const channels = [1, 3, 5].map((offset) =>
    Math.round(
      readChannel(Math.floor(position), offset) * (1 - weight) + readChannel(Math.ceil(position), offset) * weight,
    ),
  );
  return `rgb(${channels.join(",")})`;
}
