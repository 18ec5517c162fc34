import { proxy } from "valtio";

import { saveSession, sessionState } from "@/account/session";
import { apiClient, type Schemas } from "@/api/client";
import { applyEntitlement, refreshEntitlement } from "@/premium/entitlement";

export type SignInResult = Schemas["Session"];

/** `pendingEmail` is the address for which this phone last requested a link. */
export const signInState = proxy<{ pendingEmail: string | null }>({ pendingEmail: null });

/** False keeps the session's token off a request, so that a wrong password is not taken for an expired session. */
const WITHOUT_TOKEN = { headers: { Authorization: false } };

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** False while the phone holds the records of another address, which must sign out first. */
export function canSignInAs(email: string): boolean {
  return !sessionState.account || sessionState.account.email === normalizeEmail(email);
}

async function requestSession(path: string, body: { email: string; password?: string; code?: string }) {
  if (!canSignInAs(body.email)) throw new Error("another account must sign out before this email can sign in");
  const { data } = await apiClient.post<SignInResult>(path, body, WITHOUT_TOKEN);
  if (data.account.id !== sessionState.account?.id) await applyEntitlement(null);
  await saveSession({ id: data.account.id, email: data.account.email }, data.token);
  signInState.pendingEmail = null;
  await refreshEntitlement();
  return data;
}

export function signInWithPassword(email: string, password: string): Promise<SignInResult> {
  return requestSession("/auth/login", { email, password });
}

/** `code` is the six digits or the link's token. */
export function signInWithCode(email: string, code: string): Promise<SignInResult> {
  return requestSession("/auth/verify", { email, code });
}

export async function requestSignInLink(email: string): Promise<void> {
  // Set first, because the mail can arrive although the reply is lost.
  signInState.pendingEmail = normalizeEmail(email);
  await apiClient.post("/auth/link", { email }, WITHOUT_TOKEN);
}
