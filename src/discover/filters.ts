import type { Schemas } from "@/api/client";
import { type Bounds, containsPosition } from "@/geo/position";
import { type DepthUnit, METERS_PER_DEPTH_UNIT } from "@/geo/units";
import { removeDuplicates } from "@/utils/removeDuplicates";

export type Structure = Schemas["Structure"];

export const KIND_FILTERS = {
  all: { label: "All", kinds: [] },
  ledges: { label: "Ledges", kinds: ["ledge", "shoal"] },
  wrecks: { label: "Wrecks", kinds: ["wreck"] },
  holes: { label: "Holes", kinds: ["hole"] },
  dropOffs: { label: "Drop-offs", kinds: ["dropOff"] },
  humps: { label: "Humps", kinds: ["hump"] },
  reefs: { label: "Reefs", kinds: ["reef"] },
} satisfies Record<string, { label: string; kinds: Structure["kind"][] }>;

export type KindFilterName = keyof typeof KIND_FILTERS;

export type DepthFilter = { label: string; minDepthM?: number; maxDepthM?: number };

const DEPTH_LIMITS: Record<DepthUnit, readonly [number, number, number]> = { ft: [15, 30, 60], m: [5, 10, 20] };

/** The first filter keeps every depth. */
export function listDepthFilters(unit: DepthUnit): DepthFilter[] {
  const [shallow, middle, deep] = DEPTH_LIMITS[unit];
  const unitM = METERS_PER_DEPTH_UNIT[unit];
  return [
    { label: "Any depth" },
    { label: `To ${shallow} ${unit}`, maxDepthM: shallow * unitM },
    { label: `${shallow}–${middle} ${unit}`, minDepthM: shallow * unitM, maxDepthM: middle * unitM },
    { label: `${middle}–${deep} ${unit}`, minDepthM: middle * unitM, maxDepthM: deep * unitM },
    { label: `Over ${deep} ${unit}`, minDepthM: deep * unitM },
  ];
}

export type StructureQuery = Omit<DepthFilter, "label"> & {
  bounds: Bounds;
  /** Empty for every kind. */
  kinds: readonly Structure["kind"][];
  limit: number;
};

/** Answers `query` from structure on the phone, by the rules of GET /structures. A repeated id counts once. */
export function selectStructures(structures: readonly Structure[], query: StructureQuery): Structure[] {
  const { bounds, kinds, minDepthM = -Infinity, maxDepthM = Infinity, limit } = query;
  const matches = structures.filter((structure) => {
    if (!containsPosition(bounds, structure) || (kinds.length > 0 && !kinds.includes(structure.kind))) return false;
    const { surroundingDepthM, depthM = surroundingDepthM } = structure;
    return Math.max(depthM, surroundingDepthM) >= minDepthM && Math.min(depthM, surroundingDepthM) <= maxDepthM;
  });
  return removeDuplicates(matches)
    .sort((a, b) => b.score - a.score)
    .slice(0, limit);
}
