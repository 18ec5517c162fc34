import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { addPlotterWaypoint, chooseFile, registerDevice } from "@tests/support/exchange";
import { expect, type Phone, test } from "@tests/support/phone";
import { saveWaypoints } from "@tests/support/sampleBay";

const SAMPLE_FILE = `<gpx>
<wpt lat="42.3265" lon="-70.9203"><name>Weed edge</name><extensions><Depth>4.9</Depth></extensions></wpt>
<wpt lat="42.31" lon="-70.93"><name>The long gravel bar north of Lovell Island, ebb only</name></wpt>
<wpt lat="42.33" lon="-70.91"/><wpt lat="95" lon="0"><name>Typo</name></wpt>
<rte><name>Out to the ledge</name><rtept lat="42.3" lon="-70.92"/><rtept lat="42.35" lon="-70.85"/></rte>
<trk><name>Saturday drift</name><trkseg><trkpt lat="42.3" lon="-70.9"><time>2026-06-06T10:00:00Z</time></trkpt>
<trkpt lat="42.31" lon="-70.9"/></trkseg></trk></gpx>`;

async function captureWhenVisible(phone: Phone, text: string, name: string): Promise<void> {
  await expect(phone.page.getByText(text).last()).toBeVisible();
  await capture(phone, name);
}

test("import and export", async ({ phone, page }) => {
  await phone.open();
  await phone.openMenuItem("Chartplotters");
  await captureWhenVisible(phone, "Sign in to add", "devices-signed-out");
  await phone.press("Back");
  await phone.openMenuItem("Import and export");
  await captureWhenVisible(phone, "Nothing saved yet", "gpx-empty");
  await chooseFile(phone, "cut.gpx", "<gpx><wpt>");
  await captureWhenVisible(phone, "Not a valid GPX file", "gpx-rejected");
  await chooseFile(phone, "Boston spots.gpx", SAMPLE_FILE);
  await captureWhenVisible(phone, "Import 5 items", "gpx-preview");
  await phone.press("Import 5 items");
  await captureWhenVisible(phone, "Show on chart", "gpx-imported");
  await chooseFile(phone, "Boston spots.gpx", SAMPLE_FILE);
  await captureWhenVisible(phone, "Nothing new", "gpx-duplicates");
  await phone.press("Back");
  await phone.press(/^Choose what to export/);
  await page.getByRole("checkbox", { name: /^Imported 1/ }).tap();
  await captureWhenVisible(phone, "Export 4 items", "gpx-export");
});

test("registering a chartplotter", async ({ phone, page }) => {
  await openSignedIn(phone);
  await phone.openMenuItem("Chartplotters");
  await captureWhenVisible(phone, "No chartplotters yet", "devices-empty");
  await phone.press("Register device");
  await phone.press("Register");
  await captureWhenVisible(phone, "Enter the serial number", "devices-register");
  await phone.press("Back");
  await registerDevice(phone, "Simrad GO9 XSE", "19.5");
  await captureWhenVisible(phone, "Enter the new version", "devices-incompatible");
  await phone.press("Back");
  await registerDevice(phone, "HDS-9 Live", "21.1");
  await captureWhenVisible(phone, "Copy cloud key", "devices-detail");
  await phone.press(/^Replace cloud key/);
  await page.getByRole("button", { name: "Keep it" }).scrollIntoViewIfNeeded();
  await captureWhenVisible(phone, "Replace the cloud key?", "devices-replace-key");
  await page.evaluate(() => void (window.leadline.discovery.state.isPermitted = false));
  await phone.press(/^Pair on the boat/);
  await captureWhenVisible(phone, "Pairing needs local network access", "devices-pair-refused");
});

test("pairing and syncing a chartplotter", async ({ phone, page }) => {
  const setAccessAnswer = (accessAnswer: "APPROVED" | "DENIED" | "PENDING") =>
    page.evaluate((answer) => void (window.leadline.discovery.plotter.state.accessAnswer = answer), accessAnswer);
  await openSignedIn(phone);
  await saveWaypoints(phone, [{ name: "Weed edge", lat: 42.3, lon: -70.9 }]);
  await phone.openMenuItem("Chartplotters");
  await registerDevice(phone, "HDS-9 Live", "21.1");
  await setAccessAnswer("PENDING");
  await phone.press(/^Pair on the boat/);
  await captureWhenVisible(phone, "Sample plotter", "devices-pair");
  await phone.press(/^Sample plotter/);
  await phone.press("Pair");
  await captureWhenVisible(phone, "Waiting for your approval", "devices-pair-waiting");
  await setAccessAnswer("DENIED");
  await captureWhenVisible(phone, "Access was denied", "devices-pair-denied");
  await setAccessAnswer("APPROVED");
  await phone.press("Try again");

  await addPlotterWaypoint(phone, "Helm mark");
  await addPlotterWaypoint(phone, "Bad fix", 95);
  await phone.press("Sync now");
  await captureWhenVisible(phone, "Received from the plotter", "devices-sync-wifi");
  await page.evaluate(() => void (window.leadline.discovery.plotter.state.isReachable = false));
  await phone.press("Sync again");
  await captureWhenVisible(phone, "Synced through the cloud", "devices-sync-cloud");
  await phone.press("Done");
  await phone.press(/^Export for this plotter/);
  await captureWhenVisible(phone, "Shaped to fit", "devices-export");
  await phone.setAirplaneMode(true);
  for (let step = 0; step < 3; step++) await phone.press("Back");
  await phone.openMenuItem("Chartplotters");
  await captureWhenVisible(phone, "This is your saved list", "devices-offline");
});
