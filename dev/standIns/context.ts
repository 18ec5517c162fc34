import type { Clock } from "@/platform/clock";
import type { Storage } from "@/platform/storage";

/** What a stand-in may depend on. Constructing a stand-in must work in Jest too, so it touches no browser API. */
export type StandInContext = {
  apiUrl: string;
  clock: Clock;
  /** Survives a restart: IndexedDB in the preview, memory in Jest. Prefix keys with "dev:". */
  storage: Storage;
};
