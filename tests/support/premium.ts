import type { STORE_REPLIES } from "@dev/standIns/billing";
import { expect, type Phone } from "@tests/support/phone";

export const SUBSCRIBE_YEARLY = "Subscribe for $39.99 a year";

export async function openPaywall(phone: Phone): Promise<void> {
  await phone.openMenuItem("Premium");
  await expect(phone.page.getByRole("heading", { name: "See the bottom" })).toBeVisible();
}

export async function setStoreReply(phone: Phone, reply: (typeof STORE_REPLIES)[number]): Promise<void> {
  await phone.page.evaluate((value) => void (window.leadline.billing.state.reply = value), reply);
}
