import { randomUUID } from "node:crypto";

import { API_URL } from "@tests/support/addresses";
import { expect, type Phone } from "@tests/support/phone";
import type { Schemas } from "@/api/client";

/** `token` is a session of the test's own, apart from those of the phones. */
export type TestAccount = { id: string; email: string; password: string; token: string };
type Tier = Schemas["Entitlement"]["tier"];

/** Calls the server directly, and fails unless the request succeeds. */
export async function callApi<T>(method: string, path: string, body?: unknown, token?: string): Promise<T> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return (text ? JSON.parse(text) : undefined) as T;
}

export function createEmail(): string {
  return `angler-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(tier: Tier = "free"): Promise<TestAccount> {
  const credentials = { email: createEmail(), password: randomUUID() };
  const { token, account } = await callApi<Schemas["Session"]>("POST", "/auth/login", credentials);
  if (tier !== "free") await callApi("PUT", "/dev/tier", { email: credentials.email, tier });
  return { ...credentials, id: account.id, token };
}

/** Signs in with a password, starting on the Welcome screen. */
export async function signIn(phone: Phone, { email, password }: Pick<TestAccount, "email" | "password">) {
  await phone.page.getByLabel("E-mail", { exact: true }).fill(email);
  await phone.press("Use a password");
  await phone.page.getByLabel("Password", { exact: true }).fill(password);
  await phone.press("Sign in");
  await expect(phone.page.getByText("Your password", { exact: true })).toBeHidden();
}

/** Phone.open, but signed in: to a new account of the given tier, or to an existing account. */
export async function openSignedIn(phone: Phone, tierOrAccount: Tier | TestAccount = "free"): Promise<TestAccount> {
  const account = typeof tierOrAccount === "string" ? await createAccount(tierOrAccount) : tierOrAccount;
  await phone.install();
  await phone.press("Accept and continue");
  await signIn(phone, account);
  await phone.waitForChart();
  return account;
}

/** Revokes every phone's session of `account`, so that their next request gets a 401. */
export async function revokePhoneSessions({ password, token }: TestAccount): Promise<void> {
  await callApi("PUT", "/account/password", { currentPassword: password, newPassword: password }, token);
}

/** The newest sign-in mail to `email`. `appPath` is the route that its link opens in the app. */
export async function readSignInMail(email: string): Promise<{ code: string; appPath: string }> {
  const [mail] = await callApi<{ code: string; link: string }[]>("GET", `/dev/mail?to=${encodeURIComponent(email)}`);
  if (!mail) throw new Error(`no mail was sent to ${email}`);
  return { code: mail.code, appPath: `/sign-in/link${new URL(mail.link).search}` };
}

/** Requests a link, starting on the Welcome screen, and returns its mail. */
export async function requestSignInMail(phone: Phone, email: string) {
  await phone.page.getByLabel("E-mail", { exact: true }).fill(email);
  await phone.press("E-mail me a sign-in link");
  await expect(phone.page.getByText("Check your e-mail")).toBeVisible();
  return readSignInMail(email);
}
