import { createEmail, openSignedIn, requestSignInMail, revokePhoneSessions } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";

test("welcome, password, code and link", async ({ phone, page }) => {
  await phone.install();
  await phone.press("Accept and continue");
  await capture(phone, "account-welcome");
  await phone.press("Use a password");
  await capture(phone, "account-welcome-error");

  await requestSignInMail(phone, createEmail());
  await page.getByLabel("Sign-in code").fill("123456");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(phone, "account-code-error");

  await phone.press("Back");
  await phone.press("Use a password");
  await page.getByLabel("Password", { exact: true }).fill("long enough");
  await phone.setAirplaneMode(true);
  await phone.press("Sign in");
  await capture(phone, "account-password-offline");

  await page.goto("/sign-in/link?email=skipper%40example.com&token=unknown");
  await expect(page.getByText("Sign in as skipper@example.com?")).toBeVisible();
  await capture(phone, "account-link-confirm");
  await phone.press("Sign in");
  await expect(page.getByText("This link no longer works")).toBeVisible();
  await capture(phone, "account-link-expired");
});

test("account, password change, deletion, sign-out and an ended session", async ({ phone, page }) => {
  const account = await openSignedIn(phone, "trial");
  await phone.openMenuItem("Account");
  await phone.advanceClock(10_000);
  await capture(phone, "account");
  for (const [row, name] of [
    ["Change password", "account-change-password"],
    ["Delete account", "account-delete"],
  ] as const) {
    await phone.press(row);
    await capture(phone, name);
    await phone.press("Back");
  }

  await page.evaluate(() =>
    window.leadline.waypointStore.create({ name: "Weed edge", lat: 95, lon: 0, icon: "fish", colour: "#F08A00" }),
  );
  await expect(page.getByText("“Weed edge” can’t sync")).toBeVisible();
  await phone.setAirplaneMode(true);
  await capture(phone, "account-offline-rejected");
  await phone.press("Sign out");
  await capture(phone, "account-sign-out");
  await phone.press("Cancel");

  await revokePhoneSessions(account);
  await phone.setAirplaneMode(false);
  await expect(page.getByText("Sign in again", { exact: true })).toBeVisible();
  await capture(phone, "account-sign-in-again");
  await phone.press("Not now");
  await capture(phone, "account-session-ended");

  await phone.press("Sign out");
  await phone.press("Sign out and lose changes");
  await capture(phone, "account-signed-out");
});
