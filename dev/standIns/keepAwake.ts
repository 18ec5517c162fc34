import type { StandInContext } from "@dev/standIns/context";

import type { KeepAwake } from "@/platform/keepAwake";

export function createKeepAwakeStandIn(_context: StandInContext) {
  const state = { isEnabled: false };
  const keepAwake: KeepAwake = { setEnabled: async (isEnabled) => void (state.isEnabled = isEnabled) };
  return { ...keepAwake, state };
}
