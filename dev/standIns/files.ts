import type { Files } from "@/platform/files";

import type { StandInContext } from "./context";

export function createFilesStandIn(_context: StandInContext): Files {
  return {};
}
