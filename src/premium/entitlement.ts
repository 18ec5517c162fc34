import { proxy, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";

import { sessionState } from "@/account/session";
import { apiClient, getApiFailure, type Schemas } from "@/api/client";
import { getServices } from "@/platform/services";
import { readStoredValue, writeStoredValue } from "@/records/storedValue";
import { DAY_MS, HOUR_MS } from "@/ui/time";

const STORAGE_KEY = "entitlement";
/** Timers overflow after 24 days, and the phone's clock can be changed. */
const MAX_EVALUATION_INTERVAL_MS = HOUR_MS;

export type Entitlement = Schemas["Entitlement"];
export type Tier = Entitlement["tier"];

/** `entitlement` is the server's last answer, null while signed out. `tier` is what it grants now. */
export const entitlementState = proxy<{ entitlement: Entitlement | null; tier: Tier }>({
  entitlement: null,
  tier: "free",
});

let cancelEvaluation: (() => void) | undefined;
/** Counts applied entitlements, so that a slow refresh cannot replace a newer answer. */
let updateCount = 0;

/** Returns the tier at `nowMs` and the time at which it ends. */
export function evaluateEntitlement(entitlement: Entitlement | null, nowMs: number): { tier: Tier; endsAtMs: number } {
  if (entitlement?.status === "active" && entitlement.tier !== "free") {
    const periodEndsAtMs = Date.parse(entitlement.periodEndsAt ?? "");
    const trialEndsAtMs = Date.parse(entitlement.trialEndsAt ?? "");
    if (entitlement.tier === "premium" && nowMs < periodEndsAtMs) return { tier: "premium", endsAtMs: periodEndsAtMs };
    if (nowMs < trialEndsAtMs) return { tier: "trial", endsAtMs: trialEndsAtMs };
  }
  return { tier: "free", endsAtMs: Infinity };
}

/** Rounds up, so that the last day counts as one. */
export function countDaysLeft(endsAtMs: number, nowMs: number): number {
  return Math.ceil((endsAtMs - nowMs) / DAY_MS);
}

export function useEntitlement() {
  return useSnapshot(entitlementState);
}

/** The app's one Premium gate. */
export function useHasPremium(): boolean {
  return useEntitlement().tier !== "free";
}

/** useHasPremium outside React. It reads the clock, so it is right even while timers are suspended. */
export function hasPremium(): boolean {
  return evaluateEntitlement(entitlementState.entitlement, getServices().clock.now()).tier !== "free";
}

/** Calls `listener` when the tier changes. Returns a function that unsubscribes. */
export function subscribeToTier(listener: (tier: Tier) => void): () => void {
  return subscribeKey(entitlementState, "tier", listener, true);
}

/** Evaluates the cached entitlement now, and again when it ends. */
export function updateTier(): void {
  const { clock } = getServices();
  const { tier, endsAtMs } = evaluateEntitlement(entitlementState.entitlement, clock.now());
  const hasEnded = tier === "free" && entitlementState.tier !== "free";
  cancelEvaluation?.();
  if (tier !== "free") {
    cancelEvaluation = clock.setTimer(updateTier, Math.min(endsAtMs - clock.now(), MAX_EVALUATION_INTERVAL_MS));
  }
  entitlementState.tier = tier;
  if (hasEnded && entitlementState.entitlement?.willRenew) void refreshEntitlement();
}

export async function loadEntitlement(): Promise<void> {
  const cached = await readStoredValue<Entitlement>(getServices().storage, STORAGE_KEY);
  entitlementState.entitlement = cached?.userId === sessionState.account?.id ? cached : null;
  updateTier();
}

/** Applies and caches an answer of the server. An answer for an account that has since signed out is ignored. */
export async function applyEntitlement(entitlement: Entitlement | null): Promise<void> {
  if (entitlement && entitlement.userId !== sessionState.account?.id) return;
  updateCount++;
  entitlementState.entitlement = entitlement;
  updateTier();
  // A full disk must not undo a purchase; the next refresh writes the cache again.
  await writeStoredValue(getServices().storage, STORAGE_KEY, entitlement).catch(console.warn);
}

/** Asks the server. Returns false, and keeps the cache, while signed out or when the request fails. */
export async function refreshEntitlement(): Promise<boolean> {
  if (!sessionState.token) return false;
  const initialUpdateCount = updateCount;
  try {
    const { data } = await apiClient.get<Entitlement>("/entitlement");
    if (updateCount === initialUpdateCount) await applyEntitlement(data);
    return true;
  } catch (error) {
    getApiFailure(error);
    return false;
  }
}

/** Starts the 14-day trial. Rejects with the request's error, whose code may be `trial_used` or `already_premium`. */
export async function startTrial(): Promise<void> {
  await applyEntitlement((await apiClient.post<Entitlement>("/entitlement/trial")).data);
}
