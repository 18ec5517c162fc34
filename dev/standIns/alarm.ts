import type { Alarm } from "@/platform/alarm";

import type { StandInContext } from "./context";

export function createAlarmStandIn(_context: StandInContext): Alarm {
  return {};
}
