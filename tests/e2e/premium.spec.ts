import { createAccount, openSignedIn, signIn } from "@tests/support/accounts";
import { expect, test } from "@tests/support/phone";
import { openPaywall, setStoreReply, SUBSCRIBE_YEARLY } from "@tests/support/premium";

test("a signed-out user signs in from the Paywall and starts the trial", async ({ phone, page }) => {
  const account = await createAccount();
  await phone.open();
  await openPaywall(phone);

  await phone.press("Sign in to start your free trial");
  await signIn(phone, account);
  await phone.press("Start 14-day free trial");

  await expect(page.getByText("Premium trial is on")).toBeVisible();
  await expect(page.getByText("14 days left")).toBeVisible();
});

test("a subscription at the store's price turns Premium on, and can be restored", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await openPaywall(phone);

  await phone.choose("Monthly, $6.99 a month");
  await expect(page.getByText(/Renews automatically at \$6\.99 a month/)).toBeVisible();
  await phone.press("Subscribe for $6.99 a month");
  await expect(page.getByText("Premium is on", { exact: true })).toBeVisible();

  await page.evaluate(() => window.leadline.billing.setTier("free"));
  await phone.press("Restore purchase");
  await expect(page.getByText("Purchase restored")).toBeVisible();
  await expect(page.getByRole("button", { name: "Manage subscription" })).toBeVisible();
});

test("a pending payment turns Premium on once it is approved", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await setStoreReply(phone, "pending");
  await openPaywall(phone);
  await phone.press(SUBSCRIBE_YEARLY);
  await expect(page.getByText("Waiting for payment approval")).toBeVisible();

  await page.evaluate(() => window.leadline.billing.approvePendingOrder());

  await expect(page.getByText("Premium is on", { exact: true })).toBeVisible();
  await expect(page.getByText("Waiting for payment approval")).toBeHidden();
});

test("a payment that the server missed is submitted at the next start", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await openPaywall(phone);
  await page.route("**/billing/purchases", (route) => route.abort());
  await phone.press(SUBSCRIBE_YEARLY);
  await expect(page.getByText("Paid, but not switched on yet")).toBeVisible();
  await page.unroute("**/billing/purchases");

  await phone.restart();

  await openPaywall(phone);
  await expect(page.getByText("Premium is on", { exact: true })).toBeVisible();
});
