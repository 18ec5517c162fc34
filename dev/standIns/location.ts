import type { LocationService } from "@/platform/location";

import type { StandInContext } from "./context";

export function createLocationStandIn(_context: StandInContext): LocationService {
  return {};
}
