import {
  ANCHORAGE,
  armAnchorWatch,
  deliverFixes,
  getAlarmOutputs,
  offsetFromAnchorage,
  updateBoat,
} from "@tests/support/boat";
import { expect, type Phone, test } from "@tests/support/phone";

/** Waits until the sheet has opened and the chart has framed the circle. */
async function findAnchorPin(phone: Phone): Promise<{ x: number; y: number }> {
  await phone.page.getByRole("button", { name: /^(Start watch|Move here)$/ }).tap({ trial: true });
  return phone.project(ANCHORAGE);
}

test.beforeEach(({ phone }) => phone.open());

test("acceptance 7: two fixes 40 m from an anchor with a radius of 30 m raise the alarm", async ({ phone, page }) => {
  await armAnchorWatch(phone);

  await deliverFixes(phone, [offsetFromAnchorage(40), offsetFromAnchorage(40)]);

  await expect(page.getByRole("alertdialog", { name: "Anchor alarm" })).toContainText("40 m");
  expect(await getAlarmOutputs(phone)).toEqual({ isPlaying: true, notifications: ["Anchor alarm"] });
  await phone.press("Silence alarm");
  await expect.poll(() => getAlarmOutputs(phone)).toEqual({ isPlaying: false, notifications: [] });
});

test("acceptance 8: one fix at 40 m, then one at 20 m, raise no alarm", async ({ phone, page }) => {
  await armAnchorWatch(phone);

  await deliverFixes(phone, [offsetFromAnchorage(40), offsetFromAnchorage(20)]);

  await expect(page.getByRole("group", { name: "Distance from anchor 20 m" })).toBeVisible();
  await expect(page.getByRole("alertdialog")).toBeHidden();
  expect(await getAlarmOutputs(phone)).toEqual({ isPlaying: false, notifications: [] });
});

test("field case 2: the watch stays visible through a recording, a move and a restart", async ({ phone, page }) => {
  const card = page.getByRole("button", { name: /^Anchor watch/ });
  await armAnchorWatch(phone);
  await phone.press("Close");
  await phone.press("Record");
  await expect(page.getByRole("group", { name: /^Recording/ })).toBeVisible();
  await expect(page.getByText("Waiting for GPS…")).toBeHidden();
  await expect(card).toBeVisible();
  await phone.press("Pause recording");
  await phone.press("Stop and save");
  await expect(card).toHaveCount(1);

  await phone.restart();
  await card.tap();
  await phone.press("Move anchor");
  await findAnchorPin(phone);
  await phone.tapChart(offsetFromAnchorage(-10));
  await expect(page.getByText(/^(9|10|11) m away$/)).toBeVisible();
  await phone.press("Move here");
  await expect(page.getByRole("group", { name: /Distance from anchor (9|10|11) m/ })).toBeVisible();
  await phone.restart();
  await expect(card).toBeVisible();
  await deliverFixes(phone, [offsetFromAnchorage(-50), offsetFromAnchorage(-50)]);

  await expect(page.getByRole("alertdialog", { name: "Anchor alarm" })).toBeVisible();
});

test("arming with the boat outside the circle is pointed out", async ({ phone, page }) => {
  await updateBoat(phone, { position: ANCHORAGE });
  await phone.press("Anchor");
  await expect(page.getByRole("button", { name: "Start watch" })).toBeEnabled();

  await phone.swipe(await findAnchorPin(phone), await phone.project(offsetFromAnchorage(0, 45)));

  await expect(page.getByText("Your boat is outside this circle")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start anyway" })).toBeVisible();
});

test("arming with notifications refused shows a warning", async ({ phone, page }) => {
  await page.evaluate(() => void (window.leadline.notifications.permission.reply = "denied"));

  await armAnchorWatch(phone);

  await expect(page.getByRole("dialog").getByText("Notifications are off")).toBeVisible();
});
