import { importState } from "@/gpx/importState";

/** A file that another app opens in Leadline arrives as a URL, which leads to the import screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  importState.incomingUri = path;
  return "/import";
}
