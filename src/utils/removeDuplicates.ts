/** Keeps one item per id: the last one, at the index of the first. */
export function removeDuplicates<T extends { id: string }>(items: readonly T[]): T[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
