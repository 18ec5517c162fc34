import { deliverFixes, offsetFromAnchorage, updateBoat } from "@tests/support/boat";
import { expect, test } from "@tests/support/phone";

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await updateBoat(phone, { hasSignal: false });
});

test("a recording is saved, renamed, listed and made into a route", async ({ phone, page }) => {
  await phone.press("Record");
  await deliverFixes(
    phone,
    [0, 926, 1852].map((northM) => ({ ...offsetFromAnchorage(northM), speedKn: 10 })),
    180_000,
  );
  await expect(page.getByRole("group", { name: "Distance 1.00 NM" })).toBeVisible();
  await phone.press("Record");
  await page.getByRole("dialog").getByRole("button", { name: "Stop and save" }).tap();
  await expect(page.getByRole("dialog", { name: "Track 1" }).getByRole("img", { name: /Top 10.0 kn/ })).toBeVisible();

  await phone.press("Rename");
  await page.getByLabel("Name", { exact: true }).fill("Morning troll");
  await phone.press("Save");
  await phone.press("Close");
  await phone.openMenuItem("Saved");
  await phone.choose("Tracks");
  await phone.press(/^Morning troll/);
  await expect(page.getByRole("group", { name: "Time 6 min" })).toBeVisible();
  await phone.press("Make route");

  await expect
    .poll(() =>
      page.evaluate(() => window.leadline.routeStore.getVisible().map(({ name, points }) => [name, points.length])),
    )
    .toEqual([["Morning troll", 2]]);
});

test("field case 6: a recording that is interrupted can be saved after a relaunch", async ({ phone, page }) => {
  await phone.press("Record");
  await deliverFixes(
    phone,
    Array.from({ length: 100 }, (_, index) => offsetFromAnchorage((index * 1852) / 99)),
  );
  await phone.advanceClock(2 * 3_600_000);

  await phone.restart();

  await expect(page.getByText(/Recording was interrupted/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Resume" })).toBeVisible();
  await phone.press("Stop and save");
  await expect(
    page.getByRole("dialog", { name: "Track 1" }).getByRole("group", { name: "Distance 1.00 NM" }),
  ).toBeVisible();
});

test("recording without location access says so and links to Settings", async ({ phone, page }) => {
  await page.evaluate(() => void (window.leadline.location.permission.reply = "denied"));

  await phone.press("Record");

  await expect(page.getByText("Recording needs location access")).toBeVisible();
  await phone.press("Open Settings");
  expect(await page.evaluate(() => window.leadline.system.log.openedUrls)).toEqual(["app-settings:"]);
});
