import type { Billing } from "@/platform/billing";

import type { StandInContext } from "./context";

export function createBillingStandIn(_context: StandInContext): Billing {
  return {};
}
