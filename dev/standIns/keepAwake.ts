import type { KeepAwake } from "@/platform/keepAwake";

import type { StandInContext } from "./context";

export function createKeepAwakeStandIn(_context: StandInContext): KeepAwake {
  return {};
}
