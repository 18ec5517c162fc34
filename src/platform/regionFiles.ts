export type RegionFiles = object;

export function createNativeRegionFiles(): RegionFiles {
  return {};
}
