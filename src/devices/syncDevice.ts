import { recordLocalSync } from "@/devices/actions";
import { syncThroughCloud } from "@/devices/cloudResults";
import { classifyInterruption, exchangeWithPlotter } from "@/devices/exchange/exchange";
import { PhoneRecords } from "@/devices/exchange/phoneRecords";
import type { ExchangeReport, ItemResult } from "@/devices/exchange/results";
import { createPlotterClient, setPairing } from "@/devices/pairing";
import { getVesselId } from "@/devices/signalK/client";
import { deviceSecrets, getPairing } from "@/devices/state";
import { getServices } from "@/platform/services";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { createSerialQueue } from "@/utils/serialQueue";
import type { TaskOptions } from "@/utils/task";

const stores = { waypointStore, routeStore, trackStore, trackGeometryStore };

export type DeviceSyncReport = ExchangeReport &
  ({ path: "wifi" } | { path: "cloud"; reason: "unpaired" | "unreachable" | "otherVessel" });

/** Two exchanges at once would overwrite each other's baselines. */
const enqueue = createSerialQueue();

/** Syncs over the boat's Wi-Fi when the paired plotter answers, and otherwise with the cloud copy. */
export function syncDevice(deviceId: string, options: TaskOptions): Promise<DeviceSyncReport> {
  return enqueue(() => runSync(deviceId, options));
}

async function runSync(deviceId: string, options: TaskOptions): Promise<DeviceSyncReport> {
  const { clock, storage } = getServices();
  const pairing = getPairing(deviceId);
  if (!pairing) return syncWithCloud("unpaired");
  const http = createPlotterClient(pairing.baseUrl, deviceSecrets.plotterTokens[deviceId] ?? null);
  try {
    // Many boats' servers have the same address.
    if ((await getVesselId(http, options.signal)) !== pairing.vesselId) return await syncWithCloud("otherVessel");
  } catch (error) {
    const interruption = classifyInterruption(error, options.signal);
    if (interruption === "unreachable") return syncWithCloud("unreachable");
    return { path: "wifi", items: [], skippedKinds: [], interruption };
  }

  const report = await exchangeWithPlotter({ ...options, deviceId, http, stores, storage });
  if (!report.interruption && getPairing(deviceId)) {
    setPairing({ ...pairing, lastSyncAt: new Date(clock.now()).toISOString() });
    // A boat's Wi-Fi often has no internet; this phone then shows its own time.
    recordLocalSync(deviceId).catch(() => undefined);
  }
  return { ...report, path: "wifi" };
}

async function syncWithCloud(reason: "unpaired" | "unreachable" | "otherVessel"): Promise<DeviceSyncReport> {
  const { items, isComplete } = await syncThroughCloud();
  return { path: "cloud", reason, items, skippedKinds: [], interruption: isComplete ? undefined : "unreachable" };
}

/** Brings back an item that a sync has deleted. It gets a new id, because the delete may have reached the cloud. */
export async function restoreItem({ kind, deletedRecord }: ItemResult): Promise<void> {
  if (!deletedRecord) return;
  const records = new PhoneRecords(kind, stores);
  const copy = await records.prepareCommit(records.buildCopy(await records.readFull(deletedRecord)));
  await records.store.commit(() => ({ upserts: [copy] }));
}
