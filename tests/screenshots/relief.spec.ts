import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { test } from "@tests/support/phone";
import { showLayers } from "@tests/support/relief";

test("layers, locked", async ({ phone }) => {
  await phone.open();
  await phone.press("Layers");
  await showLayers(phone, "weather");
  await capture(phone, "layers-free");
});

test("shaded relief", async ({ phone }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "relief");
  await capture(phone, "relief");
});

test("layers with Premium", async ({ phone }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "bathy", "shading");
  await phone.press("Layers");
  await capture(phone, "layers-premium");
});

test("depth shading and its legend", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await showLayers(phone, "shading");
  await phone.press("Layers");
  await phone.press("Shading depths and colours");
  await phone.choose("Sonar");
  await page.getByRole("switch", { name: "Highlight depths to fish" }).tap();
  await capture(phone, "shading");
  await phone.press("Close");
  await phone.press("Close");
  await capture(phone, "shading-legend");
});
