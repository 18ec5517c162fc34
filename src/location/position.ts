import type { Position } from "@/geo/position";

export type Fix = Position & { timeMs: number; accuracyM: number; speedKn: number | null; courseDeg: number | null };

/** The position that the user may see: live with Premium, else the last single fix. */
export function usePosition(): Fix | null {
  return null;
}

/** usePosition outside React. */
export function getPosition(): Fix | null {
  return null;
}

/** The current fix while live position runs (Premium, with permission); null otherwise, also once it is stale. */
export function useLiveFix(): Fix | null {
  return null;
}

/** Returns a fresh fix, asking for permission if needed. On refusal or failure it tells the user and returns null. */
export async function requestPosition(): Promise<Fix | null> {
  return null;
}
