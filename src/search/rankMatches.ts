import { createDistanceEstimator } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { foldText } from "@/search/foldText";

export type Searchable = Position & { name: string };

/** Folded texts with a leading space, so that " word" finds the start of a word. */
export type IndexEntry<T> = { item: T; name: string; allText: string };

export function createIndexEntry<T extends Searchable>(item: T, keywords = ""): IndexEntry<T> {
  const name = ` ${foldText(item.name)}`;
  return { item, name, allText: keywords ? `${name} ${foldText(keywords)}` : name };
}

/** A weaker kind of match counts as this many times the distance. */
const PENALTY = { wholeName: 1, wordStart: 8, insideWord: 500 };
/** Keeps a weak match under the boat from outranking a good one nearby. */
const DISTANCE_OFFSET_M = 2000;

/** Returns the `limit` best items that contain every word of `query`, by kind of match and distance from `origin`. */
export function rankMatches<T extends Searchable>(
  indexes: readonly (readonly IndexEntry<T>[])[],
  query: string,
  origin: Position | null,
  limit: number,
): T[] {
  const words = foldText(query).split(" ").filter(Boolean);
  if (words.length === 0) return [];
  const wordStarts = words.map((word) => ` ${word}`);
  const wholeName = wordStarts.join("");
  const estimateDistanceM = origin ? createDistanceEstimator(origin) : () => 0;

  const best: { item: T; cost: number }[] = [];
  let worstCost = Infinity;
  for (const index of indexes) {
    for (const { item, name, allText } of index) {
      if (!containsAll(allText, words)) continue;
      const penalty =
        name === wholeName
          ? PENALTY.wholeName
          : containsAll(allText, wordStarts)
            ? PENALTY.wordStart
            : PENALTY.insideWord;
      const cost = penalty * (estimateDistanceM(item) + DISTANCE_OFFSET_M);
      if (cost >= worstCost) continue;
      const rankIndex = best.findIndex((match) => match.cost > cost);
      best.splice(rankIndex < 0 ? best.length : rankIndex, 0, { item, cost });
      if (best.length > limit) best.pop();
      worstCost = best[limit - 1]?.cost ?? Infinity;
    }
  }
  return best.map((match) => match.item);
}

function containsAll(text: string, parts: readonly string[]): boolean {
  for (let index = 0; index < parts.length; index++) {
    if (!text.includes(parts[index] as string)) return false;
  }
  return true;
}
