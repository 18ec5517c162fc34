import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { openSearchResult, placeBoat, SAMPLE_BAY, saveWaypoints } from "@tests/support/sampleBay";

const WAYPOINTS = [
  {
    name: "Weed edge",
    lat: 42.4005,
    lon: -70.4975,
    depthM: 4.8768,
    notes: "Stripers on the first two hours of the ebb. Drift north to south along the bar.",
  },
  { name: "Flounder flat", lat: 42.3945, lon: -70.503, colour: "#1F9750", depthM: 4.3 },
  { name: "The long way round Tern Island at sunset", lat: 42.391, lon: -70.49, icon: "flag", colour: "#7B4FD6" },
];

test("first run", async ({ phone, page }) => {
  await phone.install();
  await expect(page.getByText("Before you cast off")).toBeVisible();
  await capture(phone, "notice");
});

test("chart, menu and offline banner", async ({ phone }) => {
  await phone.open();
  await saveWaypoints(phone, WAYPOINTS);
  await capture(phone, "chart");
  await phone.press("Menu");
  await capture(phone, "menu");
  await phone.press("Close");
  await phone.setAirplaneMode(true);
  await capture(phone, "chart-offline");
});

test("waypoint detail and edit", async ({ phone, page }) => {
  await phone.open();
  await saveWaypoints(phone, WAYPOINTS);
  await placeBoat(phone, SAMPLE_BAY.channelInnerEnd);
  await phone.openMenuItem("Saved");
  await phone.press(/^Weed edge/);
  await phone.press("Show distance and bearing");
  await capture(phone, "waypoint-detail");
  await phone.press("Edit");
  await capture(phone, "waypoint-edit");
  await page.getByLabel("Latitude").fill("95");
  await phone.press("Save");
  await phone.press("Close");
  await capture(phone, "waypoint-discard");
  await phone.press("Keep editing");
  await phone.press("Save");
  await capture(phone, "waypoint-invalid");
});

test("lists", async ({ phone, page }) => {
  await phone.open();
  await phone.openMenuItem("Saved");
  await capture(phone, "lists-empty");
  await saveWaypoints(phone, WAYPOINTS);
  await capture(phone, "lists");
  await phone.press("Select");
  await page.getByRole("checkbox", { name: /^Weed edge/ }).tap();
  await capture(phone, "lists-select");
});

test("swiped row and Undo", async ({ phone, page }) => {
  await phone.open();
  await saveWaypoints(phone, WAYPOINTS);
  await phone.openMenuItem("Saved");
  const y = ((await page.getByRole("button", { name: /^Weed edge/ }).boundingBox())?.y ?? 0) + 25;
  await phone.swipe({ x: 320, y }, { x: 150, y });
  await capture(phone, "lists-swiped");
  await phone.press("Delete Weed edge");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  // Setting the clock back keeps the toast on screen for every layout.
  await phone.advanceClock(-600_000);
  await capture(phone, "lists-undo");
});

test("deleted record and error boundary", async ({ phone, page }) => {
  await phone.open();
  await saveWaypoints(phone, WAYPOINTS);
  await openSearchResult(phone, "Weed edge");
  await page.evaluate(() => {
    const { waypointStore } = window.leadline;
    return waypointStore.setDeleted(
      waypointStore.getVisible().map(({ id }) => id),
      true,
    );
  });
  await expect(page.getByText("This waypoint was deleted")).toBeVisible();
  await capture(phone, "waypoint-deleted");
  await phone.press("Close");
  await page.evaluate(() => {
    Object.assign(window.leadline.routeStore, {
      getVisible: () => {
        throw new Error("Injected render failure");
      },
    });
  });
  await phone.openMenuItem("Saved");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await capture(phone, "error-boundary");
});

test("search", async ({ phone, page }) => {
  await phone.open();
  await phone.press("Search");
  await capture(phone, "search-start");
  await page.getByRole("textbox", { name: "Search" }).fill("sample");
  await expect(page.getByText("Sample Marina")).toBeVisible();
  await capture(phone, "search-results");
  await phone.setAirplaneMode(true);
  await page.getByRole("textbox", { name: "Search" }).fill("marlin");
  await expect(page.getByText("No connection")).toBeVisible();
  await capture(phone, "search-offline-empty");
});

test("measure", async ({ phone }) => {
  await phone.open();
  await phone.press("Measure");
  await phone.showChartAt(SAMPLE_BAY.openWater, 13);
  for (const { lat, lon } of [{ lat: 42.402, lon: -70.505 }, SAMPLE_BAY.openWater, { lat: 42.4, lon: -70.485 }])
    await phone.tapChart({ lat, lon });
  await capture(phone, "measure");
});

test("settings and about", async ({ phone }) => {
  await phone.open();
  await phone.openMenuItem("Settings");
  await capture(phone, "settings");
  await phone.press("Chart");
  await phone.openMenuItem("About");
  await capture(phone, "about");
});
