import { type AxiosInstance, isAxiosError } from "axios";
import { proxy, useSnapshot } from "valtio";

import { formatBearer } from "@/api/client";
import { getServices } from "@/platform/services";
import { readStoredValue, writeStoredValue } from "@/records/storedValue";

const ACCOUNT_KEY = "account";
const TOKEN_KEY = "session-token";

export type SessionAccount = { id: string; email: string };

/** An account without a token has had a 401: its records, queue and entitlement stay until it signs in or out. */
export const sessionState = proxy<{ account: SessionAccount | null; token: string | null }>({
  account: null,
  token: null,
});

export function useSession() {
  return useSnapshot(sessionState);
}

/** Null while signed out, and after a 401. */
export function useSessionToken(): string | null {
  return useSession().token;
}

export async function loadSession(): Promise<void> {
  const { storage, secureStore } = getServices();
  Object.assign(sessionState, { account: await readStoredValue<SessionAccount>(storage, ACCOUNT_KEY), token: null });
  // The iOS Keychain outlives the app, so a token without an account is left from an earlier install.
  if (sessionState.account) sessionState.token = await secureStore.getItem(TOKEN_KEY);
}

export async function saveSession(account: SessionAccount, token: string): Promise<void> {
  const { storage, secureStore } = getServices();
  // In this order, an interruption cannot pair one account with another's token.
  await secureStore.deleteItem(TOKEN_KEY);
  await writeStoredValue(storage, ACCOUNT_KEY, account);
  await secureStore.setItem(TOKEN_KEY, token);
  Object.assign(sessionState, { account, token });
}

/** Stops using the token and keeps the account. */
export async function discardToken(): Promise<void> {
  sessionState.token = null;
  await getServices().secureStore.deleteItem(TOKEN_KEY);
}

export async function clearSession(): Promise<void> {
  await discardToken();
  await getServices().storage.removeMany([ACCOUNT_KEY]);
  sessionState.account = null;
}

/**
 * Makes `client` send the session token, unless a request sets its own Authorization header.
 * When the server refuses that token, discards it and calls `onExpired`. Returns a function that undoes this.
 */
export function attachSession(client: AxiosInstance, onExpired: () => void): () => void {
  const requestInterceptorId = client.interceptors.request.use((request) => {
    const { token } = sessionState;
    if (token && !request.headers.has("Authorization")) request.headers.Authorization = formatBearer(token);
    return request;
  });
  const responseInterceptorId = client.interceptors.response.use(undefined, (error: unknown) => {
    const { token } = sessionState;
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    if (token && isUnauthorized && error.config?.headers.Authorization === formatBearer(token)) {
      discardToken().catch(console.warn);
      onExpired();
    }
    throw error;
  });
  return () => {
    client.interceptors.request.eject(requestInterceptorId);
    client.interceptors.response.eject(responseInterceptorId);
  };
}
