import { apiClient, formatBearer, getApiFailure } from "@/api/client";
import { getServices } from "@/platform/services";
import { decodeStoredValue, encodeStoredValue } from "@/records/storedValue";

const PENDING_TOKENS_KEY = "tokens-to-revoke";

async function readPendingTokens(): Promise<string[]> {
  const text = await getServices().secureStore.getItem(PENDING_TOKENS_KEY);
  return text ? decodeStoredValue<string[]>(text) : [];
}

async function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
  await getServices().secureStore.setItem(PENDING_TOKENS_KEY, encodeStoredValue(update(await readPendingTokens())));
}

/** Keeps `token` until revokePendingTokens reaches the server, so that signing out works offline. */
export function queueRevocation(token: string): Promise<void> {
  return updatePendingTokens((tokens) => [...tokens, token]);
}

export async function revokePendingTokens(): Promise<void> {
  for (const token of await readPendingTokens()) {
    try {
      await apiClient.post("/auth/logout", undefined, { headers: { Authorization: formatBearer(token) } });
    } catch (error) {
      const failure = getApiFailure(error);
      if (failure.kind !== "refused" || failure.status !== 401) return;
    }
    await updatePendingTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token));
  }
}
