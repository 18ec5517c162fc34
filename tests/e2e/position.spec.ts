import { openSignedIn } from "@tests/support/accounts";
import { ANCHORAGE, deliverFixes, offsetFromAnchorage, updateBoat } from "@tests/support/boat";
import { expect, type Phone, test } from "@tests/support/phone";

const isScreenKeptAwake = ({ page }: Phone) => page.evaluate(() => window.leadline.keepAwake.state.isEnabled);

test("without Premium the position is shown once, and no location task runs", async ({ phone, page }) => {
  await phone.open();

  await phone.press("Show my position");

  await expect(page.getByText(/^Your position at/)).toBeVisible();
  expect(await page.evaluate(() => window.leadline.location.task.isRunning)).toBe(false);
});

test("with Premium the chart follows the boat course up, until it is panned", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await updateBoat(phone, { position: ANCHORAGE });
  await phone.press("Follow my boat");
  await expect(page.getByRole("group", { name: "Speed 0.0 kn" })).toBeVisible();
  await phone.press("Switch to course up");

  await deliverFixes(phone, [{ ...offsetFromAnchorage(0, 500), speedKn: 12, courseDeg: 90 }]);

  await expect(page.getByRole("group", { name: "Course 090°T" })).toBeVisible();
  await phone.waitForChart();
  const [boat, ahead] = [
    await phone.project(offsetFromAnchorage(0, 500)),
    await phone.project(offsetFromAnchorage(0, 900)),
  ];
  expect([boat.x, ahead.x]).toEqual([expect.closeTo(195, -1), expect.closeTo(195, -1)]);
  expect(ahead.y).toBeLessThan(boat.y);
  expect(await isScreenKeptAwake(phone)).toBe(true);

  await phone.swipe({ x: 100, y: 400 }, { x: 220, y: 480 });

  await expect(page.getByRole("button", { name: "Follow my boat" })).toBeVisible();
  expect(await isScreenKeptAwake(phone)).toBe(false);
});
