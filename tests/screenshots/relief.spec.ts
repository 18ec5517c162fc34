import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { showLayers } from "@tests/support/relief";

test("layers, locked", async ({ phone, page }) => {
  await phone.open();
  await phone.press("Layers");
  await page.getByRole("switch", { name: "Weather" }).tap();
  await capture(phone, "layers-free");
});

test("layers and depth shading with Premium", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "relief");
  await capture(phone, "relief");
  await showLayers(phone, "bathy", "shading");
  await phone.press("Layers");
  await capture(phone, "layers-premium");
  await phone.press("Shading depths and colours");
  await phone.choose("Sonar");
  await page.getByRole("switch", { name: "Highlight depths to fish" }).tap();
  await capture(phone, "shading");
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(phone, "shading-narrow");
  await phone.press("Close");
  await phone.press("Close");
  await capture(phone, "shading-legend-narrow");
});

test("discover", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "relief");
  await phone.openMenuItem("Discover");
  const firstSpot = page.getByRole("button", { name: /^1 / });
  await expect(firstSpot).toBeVisible();
  await capture(phone, "discover");
  await firstSpot.tap();
  await capture(phone, "discover-spot");
  await phone.press("Close");
  await phone.press("Explore waters");
  await expect(page.getByText(/ spots · /).first()).toBeVisible();
  await capture(phone, "discover-waters");
  await page
    .getByText(/ spots · /)
    .first()
    .tap();
  await capture(phone, "discover-water");
});

test("discover without results", async ({ phone, page }) => {
  await phone.open();
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.openMenuItem("Discover");
  await phone.press("Filter by depth");
  await phone.choose("Reefs");
  await phone.choose("To 15 ft");
  await expect(page.getByText("Nothing in view matches")).toBeVisible();
  await capture(phone, "discover-empty-narrow");
  await phone.setAirplaneMode(true);
  await capture(phone, "discover-offline-narrow");
});
