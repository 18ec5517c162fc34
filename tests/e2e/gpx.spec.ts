import { chooseFile, receiveSharedFile } from "@tests/support/exchange";
import { expect, type Phone, test } from "@tests/support/phone";
import { saveWaypoints } from "@tests/support/sampleBay";

const WAYPOINTS = [
  { name: "Nash Rock", lat: 42.32650123456, lon: -70.9203 },
  { name: "Rock & <Reef>", lat: -17, lon: 179.99 },
  { name: "Weed edge", lat: 42.31, lon: -70.95 },
];

function getWaypoints({ page }: Phone) {
  return page.evaluate(() =>
    window.leadline.waypointStore
      .getVisible()
      .map(({ name, lat, lon }) => ({ name, lat, lon }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  );
}

test.beforeEach(({ phone }) => phone.open());

test("acceptance 3: three waypoints return from a GPX export with the same names and coordinates", async ({
  phone,
  page,
}) => {
  await saveWaypoints(phone, WAYPOINTS);
  await phone.openMenuItem("Import and export");
  const document = await receiveSharedFile(phone, /^Export everything/);
  await phone.press("Back");

  await phone.openMenuItem("Saved");
  await phone.press("Select");
  await phone.press("Select all");
  await phone.press("Delete");
  await expect.poll(() => getWaypoints(phone)).toEqual([]);
  await phone.restart();

  await phone.openMenuItem("Import and export");
  await chooseFile(phone, "backup.gpx", document);
  await phone.press("Import 3 items");
  await expect(page.getByText("Imported 3 waypoints")).toBeVisible();
  expect(await getWaypoints(phone)).toEqual(WAYPOINTS);
});

test("a rejected file is explained, and only the selected items of the next are imported", async ({ phone, page }) => {
  await phone.openMenuItem("Import and export");
  await chooseFile(phone, "broken.gpx", "<gpx><wpt>");
  await expect(page.getByText("Not a valid GPX file")).toBeVisible();

  await chooseFile(phone, "spots.gpx", '<gpx><wpt lat="1" lon="2"/><wpt lat="3" lon="4"><name>Skip</name></wpt></gpx>');
  await expect(page.getByText("An unnamed waypoint is named “Imported 1”.")).toBeVisible();
  await page.getByRole("checkbox", { name: /^Skip/ }).tap();
  await phone.press("Import 1 item");
  await expect.poll(() => getWaypoints(phone)).toEqual([{ name: "Imported 1", lat: 1, lon: 2 }]);
});
