import { createStandIns, type StandIns } from "@dev/standIns";
import { createClockStandIn } from "@dev/standIns/clock";
import { createMemoryStorage } from "@dev/standIns/storage";
import { provideServices } from "@/platform/services";
import type { Storage } from "@/platform/storage";
import { loadRecords } from "@/records/stores";

export const TEST_START_MS = Date.parse("2027-06-05T12:00:00Z");

type Options = { storage?: Storage; apiUrl?: string; startMs?: number };

/** Stand-ins whose clock moves only by `clock.advance`. */
export function createTestServices({
  storage = createMemoryStorage(),
  apiUrl = "http://127.0.0.1:9",
  startMs = TEST_START_MS,
}: Options = {}): StandIns {
  return createStandIns({
    apiUrl,
    storage,
    clock: createClockStandIn({ now: () => startMs, setTimer: () => () => {} }),
  });
}

/** Makes new stand-ins the app's services and loads the record stores. Pass the earlier `storage` to simulate a restart. */
export async function setUpServices(options?: Options): Promise<StandIns> {
  const services = createTestServices(options);
  provideServices(services);
  await loadRecords();
  return services;
}
