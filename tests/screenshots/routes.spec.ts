import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { expect, type Phone, test } from "@tests/support/phone";
import { openSearchResult, placeBoat, SAMPLE_BAY } from "@tests/support/sampleBay";

const NORTH_OF_BRIDGE = { lat: 42.3895, lon: -70.517 };

async function planToCodLedge(phone: Phone): Promise<void> {
  await placeBoat(phone, SAMPLE_BAY.channelInnerEnd);
  await openSearchResult(phone, "Cod Ledge");
  await phone.press("Route here");
  await expect(phone.page.getByRole("button", { name: "Go", exact: true })).toBeEnabled();
}

test("planner", async ({ phone, page }) => {
  await phone.open();
  await planToCodLedge(phone);
  await capture(phone, "planner");
  await phone.press(/^When to leave/);
  await capture(phone, "planner-departure");
  await phone.press("Done");
  await phone.press("Add a via point");
  await capture(phone, "planner-pick-stop");
  await phone.press("Close");
  await phone.updateSettings({ safetyM: 50 });
  await expect(page.getByText(/^No safe route/)).toBeVisible();
  await capture(phone, "planner-no-safe-route");
  await phone.setAirplaneMode(true);
  await phone.updateSettings({ safetyM: 2 });
  await expect(page.getByText("Autoroute needs a connection")).toBeVisible();
  await capture(phone, "planner-offline");
});

test("planner working and failed", async ({ phone, page }) => {
  await phone.open();
  await placeBoat(phone, SAMPLE_BAY.channelInnerEnd);
  await openSearchResult(phone, "Cod Ledge");
  // The request never ends. Without its timeout, the state lasts for every layout.
  await page.evaluate(() => void Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => undefined }));
  await page.route("**/route", () => undefined);
  await phone.press("Route here");
  await expect(page.getByText("Finding safe water…")).toBeVisible();
  await capture(phone, "planner-working");
  await page.route("**/route", (route) => route.fulfill({ status: 500, json: { code: "internal", message: "" } }));
  await phone.updateSettings({ safetyM: 2 });
  await expect(page.getByText("Autoroute didn’t work")).toBeVisible();
  await capture(phone, "planner-failed");
});

test("planner warnings", async ({ phone, page }) => {
  await phone.open();
  await placeBoat(phone, NORTH_OF_BRIDGE);
  await openSearchResult(phone, "Driftwood Beach");
  await phone.press("Route here");
  await expect(page.getByText(/^Fixed bridge/)).toBeVisible();
  await expect(page.getByText(/is not checked$/).first()).toBeVisible();
  await capture(phone, "planner-warnings");
});

test("saved route and editor", async ({ phone, page }) => {
  await phone.open();
  await planToCodLedge(phone);
  await phone.press("Save");
  await capture(phone, "route-save");
  await phone.press("Save");
  await expect(page.getByText("Stays in charted safe water")).toBeVisible();
  await capture(phone, "route-detail");
  await phone.press("Close");
  await phone.openMenuItem("Saved");
  await phone.choose("Routes");
  await capture(phone, "route-list");
  await phone.press(/^To Cod Ledge/);
  await phone.press("Edit");
  await phone.tapChart({ lat: 42.408, lon: -70.497 });
  await expect(page.getByText("Crosses land or a structure")).toBeVisible();
  await capture(phone, "route-editor");
});

test("following without Premium", async ({ phone }) => {
  await phone.open();
  await planToCodLedge(phone);
  await phone.press("Go");
  await capture(phone, "route-following-free");
});

test("following with live position", async ({ phone, page }) => {
  await openSignedIn(phone, "trial");
  await planToCodLedge(phone);
  await phone.press("Go");
  await expect(page.getByText(/^Next: /)).toBeVisible();
  await capture(phone, "route-following");
});
