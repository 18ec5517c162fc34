import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { expect, type Phone, test } from "@tests/support/phone";
import { openPaywall, setStoreReply, SUBSCRIBE_YEARLY } from "@tests/support/premium";

async function captureWithText(phone: Phone, text: string, name: string): Promise<void> {
  await expect(phone.page.getByText(text, { exact: true })).toBeVisible();
  await capture(phone, name);
}

test("paywall, trial and subscription", async ({ phone }) => {
  await openSignedIn(phone);
  await openPaywall(phone);
  await capture(phone, "paywall");
  await phone.press("Start 14-day free trial");
  await captureWithText(phone, "14 days left", "paywall-trial-started");
  await phone.press("Subscribe");
  await captureWithText(phone, "Terms of use", "paywall-plans");
  await phone.press(SUBSCRIBE_YEARLY);
  await captureWithText(phone, "Premium is on", "paywall-premium");
});

test("paywall when a purchase does not complete", async ({ phone }) => {
  await openSignedIn(phone, "trial");
  await phone.advanceClock(15 * 24 * 3_600_000);
  await openPaywall(phone);
  for (const [reply, text] of [
    ["pending", "Waiting for payment approval"],
    ["failed", "The purchase didn’t go through"],
  ] as const) {
    await setStoreReply(phone, reply);
    await phone.press(SUBSCRIBE_YEARLY);
    await captureWithText(phone, text, `paywall-${reply}`);
  }
});

test("paywall offline and without a store", async ({ phone }) => {
  await openSignedIn(phone, "trial");
  await phone.setAirplaneMode(true);
  await openPaywall(phone);
  await captureWithText(phone, "No connection", "paywall-offline");
  await setStoreReply(phone, "unavailable");
  await phone.setAirplaneMode(false);
  await captureWithText(phone, "Can’t reach the App Store", "paywall-store-unavailable");
});
