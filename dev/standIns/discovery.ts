import type { Discovery } from "@/platform/discovery";

import type { StandInContext } from "./context";

export function createDiscoveryStandIn(_context: StandInContext): Discovery {
  return {};
}
