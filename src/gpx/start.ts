import { recoverImport } from "@/gpx/importTransaction";

/** Recovers from an interrupted import. It must run before orphaned track points are removed. */
export function startGpx(): Promise<void> {
  return recoverImport();
}
