import { openSignedIn } from "@tests/support/accounts";
import { expect, type Phone, test } from "@tests/support/phone";
import { downloadSampleRegion } from "@tests/support/regions";
import { COD_LEDGE, listDrawnValues, showLayers, STRIPER_LEDGE } from "@tests/support/relief";

async function openDiscover(phone: Phone): Promise<void> {
  await phone.open();
  await phone.showChartAt({ lat: 42.394, lon: -70.481 }, 12);
  await phone.openMenuItem("Discover");
  await expect(phone.page.getByText("Cod Ledge", { exact: true })).toBeVisible();
}

test("a signed-out user filters the spots and saves one", async ({ phone, page }) => {
  await openDiscover(phone);

  await phone.choose("Wrecks");
  await expect(page.getByText("Cod Ledge", { exact: true })).toBeHidden();
  await phone.press("Save Sample Schooner");

  await expect(page.getByRole("button", { name: "Sample Schooner is saved" })).toBeVisible();
  expect(await page.evaluate(() => window.leadline.waypointStore.getVisible())).toMatchObject([
    { name: "Sample Schooner", icon: "wreck", depthM: 8.2 },
  ]);
});

test("a pin opens its spot, which warns only when it is shallower than the safety depth", async ({ phone, page }) => {
  await openDiscover(phone);

  await phone.tapChart(STRIPER_LEDGE);
  await expect(page.getByRole("dialog", { name: "Striper Ledge" }).getByRole("alert")).toContainText("Too shallow");
  await phone.press("Close");
  await expect(page.getByText("Cod Ledge", { exact: true })).toBeVisible();
  await phone.tapChart(COD_LEDGE);

  const sheet = page.getByRole("dialog", { name: "Cod Ledge" });
  await expect(sheet.getByRole("button", { name: "Route here" })).toBeVisible();
  await expect(sheet.getByRole("alert")).toBeHidden();
});

test("offline outside a region, Discover says so and recovers with the connection", async ({ phone, page }) => {
  await openDiscover(phone);

  await phone.setAirplaneMode(true);
  await expect(page.getByText("Offline – no spots saved for here")).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(page.getByText("Cod Ledge", { exact: true })).toBeVisible();
});

test("a region gives Discover and the fine contours their data after a restart offline", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await downloadSampleRegion(phone);
  await page.route(/\/(tiles|structures)\b/, (route) => route.abort());
  await phone.restart();
  await phone.setAirplaneMode(true);

  await showLayers(phone, "bathy");
  await phone.showChartAt(COD_LEDGE, 14);
  await phone.openMenuItem("Discover");

  await expect(page.getByText("From your offline charts")).toBeVisible();
  await expect(page.getByText("Cod Ledge", { exact: true })).toBeVisible();
  await expect.poll(() => listDrawnValues(phone, "fine_contours", "depth")).toContain(21);
});

test("Explore waters leads to a bay's spots and ramps", async ({ phone, page }) => {
  await openDiscover(phone);

  await phone.press("Explore waters");
  await phone.press(/^Sample Bay/);

  await expect(page.getByText("Sample Schooner", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Ramps" })).toBeVisible();
});
