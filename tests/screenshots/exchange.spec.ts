import { openSignedIn } from "@tests/support/accounts";
import { capture } from "@tests/support/capture";
import { addPlotterWaypoint, chooseFile, registerDevice } from "@tests/support/exchange";
import { expect, test } from "@tests/support/phone";
import { saveWaypoints } from "@tests/support/sampleBay";

const SAMPLE_FILE = `<gpx>
<wpt lat="42.3265" lon="-70.9203"><name>Weed edge</name><extensions><Depth>4.9</Depth></extensions></wpt>
<wpt lat="42.31" lon="-70.93"><name>The long gravel bar north of Lovell Island, ebb only</name></wpt>
<wpt lat="42.33" lon="-70.91"/><wpt lat="95" lon="0"><name>Typo</name></wpt>
<rte><name>Out to the ledge</name><rtept lat="42.3" lon="-70.92"/><rtept lat="42.35" lon="-70.85"/></rte>
<trk><name>Saturday drift</name><trkseg><trkpt lat="42.3" lon="-70.9"><time>2026-06-06T10:00:00Z</time></trkpt>
<trkpt lat="42.31" lon="-70.9"/></trkseg></trk></gpx>`;

test("import and export", async ({ phone, page }) => {
  const captureAt = async (text: string, name: string) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(phone, name);
  };
  await phone.open();
  await phone.openMenuItem("Chartplotters");
  await captureAt("Sign in to add", "devices-signed-out");
  await phone.press("Back");
  await phone.openMenuItem("Import and export");
  await captureAt("Nothing saved yet", "gpx-empty");
  await chooseFile(phone, "cut.gpx", "<gpx><wpt>");
  await captureAt("Not a valid GPX file", "gpx-rejected");
  await chooseFile(phone, "Boston spots.gpx", SAMPLE_FILE);
  await captureAt("Import 5 items", "gpx-preview");
  await phone.press("Import 5 items");
  await captureAt("Show on chart", "gpx-imported");
  await chooseFile(phone, "Boston spots.gpx", SAMPLE_FILE);
  await captureAt("Nothing new", "gpx-duplicates");
  await phone.press("Back");
  await phone.press("Choose what to export");
  await page.getByRole("checkbox", { name: /^Imported 1/ }).tap();
  await page.setViewportSize({ width: 320, height: 640 });
  await captureAt("Export 4 items", "gpx-export-small");
});

test("chartplotters", async ({ phone, page }) => {
  const captureAt = async (text: string, name: string) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(phone, name);
  };
  const setAccessAnswer = (accessAnswer: "APPROVED" | "DENIED" | "PENDING") =>
    page.evaluate((answer) => void (window.leadline.discovery.plotter.state.accessAnswer = answer), accessAnswer);
  await openSignedIn(phone);
  await saveWaypoints(phone, [{ name: "Weed edge", lat: 42.3, lon: -70.9 }]);
  await phone.openMenuItem("Chartplotters");
  await captureAt("No chartplotters yet", "devices-empty");
  await phone.press("Register device");
  await phone.press("Register");
  await captureAt("Enter the serial number", "devices-register");
  await phone.press("Back");
  await registerDevice(phone, "Simrad GO9 XSE", "19.5");
  await captureAt("Enter the new version", "devices-incompatible");
  await phone.press("Back");
  await registerDevice(phone, "HDS-9 Live", "21.1");
  await captureAt("Copy cloud key", "devices-detail");

  await setAccessAnswer("PENDING");
  await phone.press(/^Pair on the boat/);
  await captureAt("Sample plotter", "devices-pair");
  await phone.press(/^Sample plotter/);
  await phone.press("Pair");
  await captureAt("Waiting for your approval", "devices-pair-waiting");
  await setAccessAnswer("DENIED");
  await captureAt("Access was denied", "devices-pair-denied");
  await setAccessAnswer("APPROVED");
  await phone.press("Try again");

  await addPlotterWaypoint(phone, "Helm mark");
  await addPlotterWaypoint(phone, "Bad fix", 95);
  await phone.press("Sync now");
  await captureAt("Received from the plotter", "devices-sync-wifi");
  await page.evaluate(() => void (window.leadline.discovery.plotter.state.isReachable = false));
  await phone.press("Sync again");
  await captureAt("Synced through the cloud", "devices-sync-cloud");
  await phone.press("Done");
  await phone.press(/^Export for this plotter/);
  await captureAt("Shaped to fit", "devices-export");
  await phone.setAirplaneMode(true);
  for (let step = 0; step < 3; step++) await phone.press("Back");
  await phone.openMenuItem("Chartplotters");
  await captureAt("This is your saved list", "devices-offline");
});
