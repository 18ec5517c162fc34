import type { SecureStore } from "@/platform/secureStore";

import type { StandInContext } from "./context";

export function createSecureStoreStandIn(_context: StandInContext): SecureStore {
  return {};
}
