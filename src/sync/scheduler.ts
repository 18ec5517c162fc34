import { isAxiosError } from "axios";

import { sessionState } from "@/account/session";
import { apiClient } from "@/api/client";
import { networkState } from "@/api/networkState";
import { getServices } from "@/platform/services";
import type { RecordKind } from "@/records/types";
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from "@/sync/backoff";
import { createSyncClient } from "@/sync/client";
import { runSync } from "@/sync/engine";
import { getLocalData } from "@/sync/localData";
import { type SyncFailure, syncHistory, syncStatus } from "@/sync/state";

/** Collects a burst of edits into one push. */
export const EDIT_DELAY_MS = 1000;
/** The fallback for networks that block the live channel. */
const POLL_INTERVAL_MS = MAX_RETRY_DELAY_MS;

let activeRun: { controller: AbortController; ended: Promise<void> } | undefined;
let nextRun: { dueMs: number; cancel(): void } | undefined;
let isSuspended = false;
let isRerunNeeded = false;
let failureCount = 0;
let reachedCursor: string | undefined;

function cancelNextRun(): void {
  nextRun?.cancel();
  nextRun = undefined;
}

/** Keeps an earlier run that is already scheduled. */
function scheduleRun(delayMs: number): void {
  const { clock } = getServices();
  const dueMs = clock.now() + delayMs;
  if (nextRun && nextRun.dueMs <= dueMs) return;
  cancelNextRun();
  nextRun = { dueMs, cancel: clock.setTimer(requestSync, delayMs) };
}

function classifyFailure(error: unknown): SyncFailure {
  if (isAxiosError(error)) return error.response ? "refused" : "unreachable";
  console.warn("sync could not write to storage", error);
  return "storage";
}

export function updateQueueStatus(): void {
  const entries = Object.entries(getLocalData().collections);
  syncStatus.queuedCount = entries.reduce((sum, [, collection]) => sum + collection.countQueued(), 0);
  if (activeRun) return;
  syncStatus.rejectedItems = entries.flatMap(([kind, collection]) =>
    collection.getRejected().map(({ record: { id, name }, code }) => ({ kind: kind as RecordKind, id, name, code })),
  );
}

async function performRun(userId: string, signal: AbortSignal): Promise<void> {
  const { clock } = getServices();
  try {
    reachedCursor = await runSync(getLocalData(), createSyncClient(apiClient, clock, signal), userId);
    failureCount = 0;
    syncStatus.failure = null;
    syncHistory.lastSyncAtMs = clock.now();
  } catch (error) {
    if (signal.aborted) return;
    failureCount++;
    syncStatus.failure = classifyFailure(error);
  }
}

function finishRun(): void {
  activeRun = undefined;
  syncStatus.isSyncing = false;
  updateQueueStatus();
  const hasSendable = syncStatus.queuedCount > syncStatus.rejectedItems.length;
  if (failureCount > 0) scheduleRun(getRetryDelayMs(failureCount));
  else scheduleRun(isRerunNeeded || hasSendable ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
}

function startRun(): void {
  const { account, token } = sessionState;
  cancelNextRun();
  isRerunNeeded = activeRun !== undefined;
  if (activeRun || isSuspended || !account || !token) return;
  const controller = new AbortController();
  syncStatus.isSyncing = true;
  activeRun = { controller, ended: performRun(account.id, controller.signal).finally(finishRun) };
}

/** Syncs at once, or after the active run. Offline it does nothing; the returning connection calls it again. */
export function requestSync(): void {
  if (networkState.isOnline) startRun();
  else cancelNextRun();
}

/** Syncs shortly, without cutting a backoff short. */
export function requestSyncAfterEdit(): void {
  if (activeRun) isRerunNeeded = true;
  else if (failureCount === 0 && sessionState.token) scheduleRun(EDIT_DELAY_MS);
}

/** Syncs unless the phone has already reached `cursor`. */
export function requestSyncToCursor(cursor: string | undefined): void {
  if (cursor === undefined || cursor !== reachedCursor) requestSync();
}

/** The user's "Sync now": it also retries rejected items. Resolves to whether the run succeeded. */
export async function syncNow(): Promise<boolean> {
  await activeRun?.ended;
  for (const collection of Object.values(getLocalData().collections)) collection.clearRejections();
  startRun();
  if (!activeRun) return false;
  await activeRun.ended;
  return syncStatus.failure === null;
}

/** Ends the active run, and starts none while `operation` runs. */
export async function runWithoutSync(operation: () => Promise<void>): Promise<void> {
  isSuspended = true;
  try {
    activeRun?.controller.abort();
    await activeRun?.ended;
    await operation();
  } finally {
    isSuspended = false;
    failureCount = 0;
    reachedCursor = undefined;
    syncStatus.failure = null;
    requestSync();
  }
}
