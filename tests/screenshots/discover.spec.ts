import { openSignedIn } from "@tests/support/accounts";
import { API_URL } from "@tests/support/addresses";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { showLayers } from "@tests/support/relief";

test("discover on shaded relief", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "relief");
  await phone.openMenuItem("Discover");
  await expect(page.getByRole("button", { name: /^1 / })).toBeVisible();
  await capture(phone, "discover");
});

test("a spot and the list of waters", async ({ phone, page }) => {
  await phone.open();
  await phone.openMenuItem("Discover");
  await phone.press(/^1 /);
  await capture(phone, "discover-spot");
  await phone.press("Close");
  await phone.press("Explore waters");
  const firstWater = page.getByText(/ spots · /).first();
  await expect(firstWater).toBeVisible();
  await capture(phone, "discover-waters");
  await firstWater.tap();
  await capture(phone, "discover-water");
});

test("discover without results and offline", async ({ phone, page }) => {
  await phone.open();
  await phone.openMenuItem("Discover");
  await phone.press("Filter by depth");
  await phone.choose("Reefs");
  await phone.choose("To 15 ft");
  await expect(page.getByText("Nothing in view matches")).toBeVisible();
  await capture(phone, "discover-empty");
  await phone.setAirplaneMode(true);
  await capture(phone, "discover-offline");
  await phone.press("Explore waters");
  await expect(page.getByText("You’re offline")).toBeVisible();
  await capture(phone, "discover-waters-offline");
});

test("discover while loading and after a failure", async ({ phone, page }) => {
  const structuresPattern = `${API_URL}/structures*`;
  await page.route(structuresPattern, () => {});
  await phone.open();
  await phone.openMenuItem("Discover");
  await expect(page.getByText("Looking for structure…")).toBeVisible();
  await capture(phone, "discover-loading");
  await page.route(structuresPattern, (route) => route.abort());
  await phone.choose("Ledges");
  await expect(page.getByText("Couldn’t load spots")).toBeVisible();
  await capture(phone, "discover-failed");
});
