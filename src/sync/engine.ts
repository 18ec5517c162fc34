import { isAxiosError } from "axios";

import type { Schemas } from "@/api/client";
import { isUnfinishedTrack } from "@/records/types";
import { createCheckpoint, readCheckpoint, removeCheckpoint, updateCheckpoint } from "@/sync/checkpoint";
import { pushRecords } from "@/sync/push";
import { applyPulledSettings, pushSettings } from "@/sync/settingsSync";
import type { LocalData, SyncClient, SyncRun } from "@/sync/types";

async function pullChanges(run: SyncRun): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const page = await run.client.pull(run.checkpoint.cursor);
    for (const [kind, collection] of Object.entries(run.collections)) {
      const items = page.items.filter((item) => item.kind === kind);
      await collection.applyPulled(items, run.checkpoint.userId);
    }
    const settingsItem = page.items.find((item) => item.kind === "settings");
    if (settingsItem) await applyPulledSettings(run, settingsItem);
    hasMore = page.hasMore;
    const hasCompletedPull = run.checkpoint.hasCompletedPull || !hasMore;
    if (page.cursor !== run.checkpoint.cursor || hasCompletedPull !== run.checkpoint.hasCompletedPull) {
      await updateCheckpoint(run, { cursor: page.cursor, hasCompletedPull });
    }
  }
}

/** Tracks go last, so that a long upload on a weak signal delays nothing else. */
async function exchangeChanges(run: SyncRun): Promise<void> {
  await pushRecords(run, "waypoint");
  await pushRecords(run, "route");
  await pullChanges(run);
  await pushSettings(run);
  if (!(await pushRecords(run, "track"))) await pullChanges(run);
  if (run.checkpoint.retryId !== null) await updateCheckpoint(run, { retryId: null });
}

/** Another account's records remain only when that account was deleted and its address has signed up again. */
async function joinAccount(run: SyncRun): Promise<void> {
  const { userId } = run.checkpoint;
  for (const collection of Object.values(run.collections)) {
    await collection.reset(
      (record) => record.userId === null || record.userId === userId || record.syncState === "local",
    );
  }
  await updateCheckpoint(run, {});
}

/**
 * Pushes the queue and pulls the changes of `userId`. It can be interrupted at any point and run again.
 * Only one run may be active at a time. Returns the cursor that the phone has reached.
 */
export async function runSync(localData: LocalData, client: SyncClient, userId: string): Promise<string> {
  const stored = await readCheckpoint(localData.storage);
  const checkpoint = stored?.userId === userId ? stored : createCheckpoint(userId);
  const run: SyncRun = { ...localData, client, checkpoint };
  if (checkpoint !== stored) await joinAccount(run);
  try {
    await exchangeChanges(run);
  } catch (error) {
    if (!isAxiosError<Schemas["Error"] | undefined>(error) || error.response?.data?.code !== "cursor_ahead")
      throw error;
    // The server was restored from a backup, so the phone offers everything again.
    run.checkpoint = { ...createCheckpoint(userId), hasCompletedPull: true };
    await joinAccount(run);
    await exchangeChanges(run);
  }
  return run.checkpoint.cursor;
}

/** Removes every record from the phone, except a track that is being recorded. No run may be active. */
export async function eraseLocalData({ collections, settings, storage }: LocalData): Promise<void> {
  // First, so that an interruption leads to a full pull instead of missing records.
  await removeCheckpoint(storage);
  for (const collection of Object.values(collections)) {
    await collection.reset(isUnfinishedTrack);
  }
  settings.write({}, null);
}
