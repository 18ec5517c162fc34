import { openSignedIn } from "@tests/support/accounts";
import { addPlotterWaypoint, receiveSharedFile, registerDevice } from "@tests/support/exchange";
import { expect, test } from "@tests/support/phone";
import { saveWaypoints } from "@tests/support/sampleBay";

test.beforeEach(async ({ phone }) => {
  await openSignedIn(phone);
  await saveWaypoints(phone, [{ name: "North reef east", lat: 42.3, lon: -70.9 }]);
  await phone.openMenuItem("Chartplotters");
});

test("acceptance 9: a device with software 19.5 is saved, cannot sync and asks for an update", async ({
  phone,
  page,
}) => {
  await registerDevice(phone, "HDS-9 Live", "19.5");
  await expect(page.getByRole("status").getByText("Update device software to 20.0 or later")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sync now" })).toBeDisabled();

  await phone.restart();
  await phone.openMenuItem("Chartplotters");
  await phone.press(/^HDS-9 Live/);
  await phone.press("Enter the new version");
  await page.getByLabel("Software version").fill("20.0");
  await phone.press("Save");
  await expect(page.getByRole("button", { name: "Sync now" })).toBeEnabled();
});

test("a paired plotter syncs over Wi-Fi with no signal, and through the cloud when it is away", async ({
  phone,
  page,
}) => {
  await registerDevice(phone, "HDS-9 Live", "20.1");
  await phone.press(/^Pair on the boat/);
  await phone.press(/^Sample plotter/);
  await expect(page.getByText("Others on this Wi-Fi may be able to read your spots")).toBeVisible();
  await phone.press("Pair");
  await addPlotterWaypoint(phone, "Helm mark");
  await phone.setAirplaneMode(true);

  await phone.press("Sync now");
  await expect(page.getByText("Synced over the boat’s Wi-Fi")).toBeVisible();
  await expect(page.getByText("Received from the plotter")).toBeVisible();
  await expect(page.getByText("Sent to the plotter")).toBeVisible();

  await phone.setAirplaneMode(false);
  await page.evaluate(() => void (window.leadline.discovery.plotter.state.isReachable = false));
  await phone.press("Sync again");
  await expect(page.getByText("Synced through the cloud")).toBeVisible();
});

test("an export for a plotter that cannot sync uses its family's limits", async ({ phone }) => {
  await registerDevice(phone, "Garmin GPSMAP 5212", "8.9");
  await phone.press(/^Export for this plotter/);
  expect(await receiveSharedFile(phone, "Export 1 item")).toMatch(/<name>[^<]{1,10}<\/name><desc>North reef east</);
});
