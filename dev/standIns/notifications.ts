import type { Notifications } from "@/platform/notifications";

import type { StandInContext } from "./context";

export function createNotificationsStandIn(_context: StandInContext): Notifications {
  return {};
}
