import { updateCheckpoint } from "@/sync/checkpoint";
import { pushItems } from "@/sync/push";
import type { SyncItem, SyncRun } from "@/sync/types";

async function adoptSettings(run: SyncRun, { content = {}, revision, updatedAt }: SyncItem): Promise<void> {
  run.settings.write(content, updatedAt);
  await updateCheckpoint(run, { settingsRevision: revision, settingsUpdatedAt: updatedAt });
}

function areSettingsQueued({ settings, checkpoint }: SyncRun): boolean {
  const { updatedAt } = settings.read();
  return updatedAt !== null && updatedAt !== checkpoint.settingsUpdatedAt;
}

/**
 * On the first pull the account's settings win whatever their time. Otherwise one switch touched on a new phone
 * would replace the safety depth on every other phone with the default.
 */
export async function applyPulledSettings(run: SyncRun, item: SyncItem): Promise<void> {
  const { settingsRevision, hasCompletedPull } = run.checkpoint;
  if (item.revision > settingsRevision && (!hasCompletedPull || !areSettingsQueued(run)))
    await adoptSettings(run, item);
}

export async function pushSettings(run: SyncRun): Promise<void> {
  const { content, updatedAt } = run.settings.read();
  if (updatedAt === null || !areSettingsQueued(run)) return;
  const item: SyncItem = {
    kind: "settings",
    id: "settings",
    revision: run.checkpoint.settingsRevision,
    updatedAt,
    content,
  };
  await pushItems(run, [item], async ([result]) => {
    if (result?.status === "accepted" && result.revision !== undefined) {
      await updateCheckpoint(run, { settingsRevision: result.revision, settingsUpdatedAt: updatedAt });
    } else if (result?.current && run.settings.read().updatedAt === updatedAt) {
      await adoptSettings(run, result.current);
    }
  });
}
