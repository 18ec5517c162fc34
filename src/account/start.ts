import { router } from "expo-router";
import { revokePendingTokens } from "@/account/revocation";
import { attachSession, loadSession } from "@/account/session";
import { signInState } from "@/account/signIn";
import { apiClient } from "@/api/client";
import { subscribeToResume } from "@/api/resume";
import { loadEntitlement, refreshEntitlement, updateTier } from "@/premium/entitlement";
import { persistState } from "@/records/persistState";

let stopPreviousRun: (() => void) | undefined;

function refreshAccount(): void {
  updateTier();
  void refreshEntitlement();
  revokePendingTokens().catch(console.warn);
}

/** Restores the session and the cached entitlement. It does not wait for the network. */
export async function startAccount(): Promise<void> {
  stopPreviousRun?.();
  const stopFunctions = [
    attachSession(apiClient, () => router.navigate("/welcome")),
    subscribeToResume(refreshAccount),
  ];
  stopPreviousRun = () => stopFunctions.forEach((stop) => stop());
  // The cached entitlement is needed offline even when the secure store cannot be read.
  await loadSession().finally(loadEntitlement);
  await persistState("sign-in", signInState);
  refreshAccount();
}
