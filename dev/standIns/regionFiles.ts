import type { RegionFiles } from "@/platform/regionFiles";

import type { StandInContext } from "./context";

export function createRegionFilesStandIn(_context: StandInContext): RegionFiles {
  return {};
}
