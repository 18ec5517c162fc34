import { openSignedIn } from "@tests/support/accounts";
import { armAnchorWatch } from "@tests/support/boat";
import { expect, type Phone } from "@tests/support/phone";
import { openSearchResult } from "@tests/support/sampleBay";

/** Opens the app with the anchor, route, recording and speed cards on the chart. */
export async function startAllCards(phone: Phone): Promise<void> {
  await openSignedIn(phone, "trial");
  await armAnchorWatch(phone);
  await phone.press("Close");
  await openSearchResult(phone, "Cod Ledge");
  await phone.press("Route here");
  await phone.press("Go");
  await phone.press("Record");
  await expect(phone.page.getByRole("group", { name: /^Recording/ })).toBeVisible();
  const followButton = phone.page.getByRole("button", { name: "Follow my boat" });
  if (await followButton.isVisible()) await followButton.tap();
  await expect(phone.page.getByRole("group", { name: /^Course/ })).toBeVisible();
}
