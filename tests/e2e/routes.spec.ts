import { openSignedIn } from "@tests/support/accounts";
import { expect, type Phone, test } from "@tests/support/phone";
import { openSearchResult, placeBoat, SAMPLE_BAY } from "@tests/support/sampleBay";

const WEST_OF_GULL_ISLAND = { lat: 42.4059, lon: -70.4965 };
const EAST_OF_GULL_ISLAND = { lat: 42.4059, lon: -70.478 };

async function routeTo(phone: Phone, placeName: string): Promise<void> {
  await placeBoat(phone, SAMPLE_BAY.channelInnerEnd);
  await openSearchResult(phone, placeName);
  await phone.press("Route here");
}

async function drawAcrossGullIsland(phone: Phone): Promise<void> {
  await phone.openMenuItem("Plan a route");
  await phone.press("Draw by hand");
  await expect(phone.page.getByRole("dialog", { name: "Draw a route" })).toBeVisible();
  await phone.showChartAt(SAMPLE_BAY.gullIsland, 12.5);
  await phone.tapChart(WEST_OF_GULL_ISLAND);
  await expect(phone.page.getByRole("button", { name: "Undo" })).toBeEnabled();
  await phone.tapChart(EAST_OF_GULL_ISLAND);
}

const getStoredRoutes = (phone: Phone) => phone.page.evaluate(() => window.leadline.routeStore.getVisible());

test.describe("signed out", () => {
  test.beforeEach(({ phone }) => phone.open());

  test("acceptance 12: a shallow bay at a safety depth of 50 m has no safe route", async ({ phone, page }) => {
    await phone.updateSettings({ safetyM: 50 });
    await routeTo(phone, "Clam Cove");

    await expect(page.getByText("No safe route – try a different destination or safety depth")).toBeVisible();
    await expect(page.getByRole("button", { name: "Go", exact: true })).toBeDisabled();
  });

  test("an autoroute is saved under its name and listed", async ({ phone, page }) => {
    await routeTo(phone, "Cod Ledge");
    await phone.press("Save");
    await page.getByLabel("Name", { exact: true }).fill("Morning run");
    await phone.press("Save");
    await expect(page.getByText("Stays in charted safe water")).toBeVisible();
    await phone.press("Close");
    await phone.openMenuItem("Saved");
    await phone.choose("Routes");

    await expect(page.getByRole("button", { name: /^Morning run/ })).toBeVisible();
  });

  test("editing an autoroute clears autoRouted", async ({ phone, page }) => {
    await routeTo(phone, "Cod Ledge");
    await phone.press("Edit by hand");
    await phone.press("Reverse");
    await phone.press("Save");
    await expect(page.getByRole("dialog", { name: "To Cod Ledge" })).toContainText("Your own route");

    expect(await getStoredRoutes(phone)).toMatchObject([{ autoRouted: false }]);
  });

  test("autoroute says that it needs a connection, and runs when one returns", async ({ phone, page }) => {
    await openSearchResult(phone, "Cod Ledge");
    await phone.setAirplaneMode(true);
    await phone.press("Route here");
    await expect(page.getByText("Autoroute needs a connection")).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect(page.getByRole("button", { name: "Go", exact: true })).toBeEnabled();
  });

  test("the planner keeps its route when signal is lost in another sheet", async ({ phone, page }) => {
    await routeTo(phone, "Cod Ledge");
    await phone.press("Save");
    await phone.setAirplaneMode(true);
    await page.getByRole("dialog", { name: "Save route" }).getByRole("button", { name: "Close" }).tap();

    await expect(page.getByRole("button", { name: "Go", exact: true })).toBeEnabled();
  });

  test("a drawn leg across an island is marked unsafe", async ({ phone, page }) => {
    await drawAcrossGullIsland(phone);

    await expect(page.getByText("Crosses land or a structure")).toBeVisible();
  });

  test("a route drawn without signal is saved and says that it is unchecked", async ({ phone, page }) => {
    await phone.setAirplaneMode(true);
    await drawAcrossGullIsland(phone);
    await expect(page.getByText("Not checked for depth or hazards")).toBeVisible();
    await phone.press("Save");

    await expect.poll(() => getStoredRoutes(phone)).toMatchObject([{ points: [{}, {}] }]);
  });

  test("the active route survives a restart", async ({ phone, page }) => {
    await routeTo(phone, "Cod Ledge");
    await phone.press("Go");
    await expect(page.getByRole("button", { name: "End route" })).toBeVisible();
    await phone.restart();

    await expect(page.getByText("To Cod Ledge")).toBeVisible();
  });
});

test("the card advances to the next point as the boat reaches one", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await routeTo(phone, "Cod Ledge");
  await phone.press("Save");
  await page.getByRole("dialog", { name: "Save route" }).getByRole("button", { name: "Save" }).tap();
  await expect(page.getByText("Stays in charted safe water")).toBeVisible();
  const [route] = await getStoredRoutes(phone);
  await phone.press("Go");
  await expect(page.getByText(/^Next: point 2/)).toBeVisible();
  for (const point of route?.points.slice(1) ?? []) await placeBoat(phone, { lat: point.lat, lon: point.lon });

  await expect(page.getByText("You have arrived")).toBeVisible();
});
