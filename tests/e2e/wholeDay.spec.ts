import { randomUUID } from "node:crypto";

import { callApi, createEmail, signIn } from "@tests/support/accounts";
import { deliverFixes, getAlarmOutputs, updateBoat } from "@tests/support/boat";
import { receiveSharedFile, registerDevice } from "@tests/support/exchange";
import { expect, Phone, test } from "@tests/support/phone";
import { downloadSampleRegion, listDrawnLayers } from "@tests/support/regions";
import { SAMPLE_BAY } from "@tests/support/sampleBay";
import type { Schemas } from "@/api/client";

const FORTY_METERS_OF_LATITUDE = 0.00036;

function listRecordNames({ page }: Phone): Promise<string[]> {
  return page.evaluate(() => {
    const { waypointStore, routeStore, trackStore } = window.leadline;
    return [...waypointStore.getVisible(), ...routeStore.getVisible(), ...trackStore.getVisible()]
      .map(({ name }) => name)
      .sort();
  });
}

test("a whole day, from install to deleting the account", async ({ phone, page, browser }) => {
  test.slow();
  const credentials = { email: createEmail(), password: randomUUID() };
  const expectedNames = ["Cod Ledge", "Mark 1", "To Cod Ledge", "Track 1"];

  await test.step("install, sign in and start the trial", async () => {
    await phone.install();
    await phone.press("Accept and continue");
    await signIn(phone, credentials);
    await phone.openMenuItem("Premium");
    await phone.press("Start 14-day free trial");
    await expect(page.getByText(/14 days left/)).toBeVisible();
    await phone.restart();
  });

  await test.step("discover a ledge and save it", async () => {
    await phone.showChartAt({ lat: 42.394, lon: -70.481 }, 12);
    await phone.openMenuItem("Discover");
    await phone.press("Save Cod Ledge");
    await page.getByText("Cod Ledge", { exact: true }).tap();
  });

  await test.step("route to it from a ramp, and choose a departure", async () => {
    await phone.press("Route here");
    await phone.press(/^My position ?From$/);
    await page.getByRole("textbox", { name: "Search" }).fill("town ramp");
    await phone.press(/^Sampleton Town Ramp/);
    await expect(page.getByText(/from the start is not checked/)).toBeVisible();
    await phone.press(/^When to leave/);
    await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(1).tap();
    await page.getByRole("radio", { name: /^07:00/ }).tap();
    await phone.press("Done");
    await phone.press("Save");
    await page.getByRole("dialog", { name: "Save route" }).getByRole("button", { name: "Save" }).tap();
    await expect(page.getByText(/^Autoroute · leave \w+ 07:00$/)).toBeVisible();
    await phone.press("Close");
  });

  await test.step("download the region and lose signal", async () => {
    await downloadSampleRegion(phone);
    await phone.setAirplaneMode(true);
    await phone.showChartAt(SAMPLE_BAY.codLedge, 14);
    expect(await listDrawnLayers(phone)).toContain("soundings");
    await expect(page.getByText("Offline – no chart data here")).toBeHidden();
  });

  const points = await page.evaluate(
    () => window.leadline.routeStore.getVisible()[0]?.points.map(({ lat, lon }) => ({ lat, lon })) ?? [],
  );
  const anchorage = points.at(-1) ?? SAMPLE_BAY.codLedge;

  await test.step("follow the route while recording", async () => {
    await updateBoat(phone, { position: points[0] });
    await phone.openMenuItem("Saved");
    await phone.choose("Routes");
    await phone.press(/^To Cod Ledge/);
    await phone.press("Go");
    await phone.press("Record");
    for (const [index, point] of points.entries()) {
      await deliverFixes(phone, [{ ...point, speedKn: 15 }], 10_000);
      await expect(page.getByText(index < points.length - 1 ? /^Next: / : "You have arrived")).toBeVisible();
    }
    await updateBoat(phone, { hasSignal: true });
    await phone.press("End route");
    await phone.press("Pause recording");
    await phone.press("Stop and save");
    await expect(page.getByRole("dialog", { name: "Track 1" })).toBeVisible();
    await phone.press("Close");
  });

  await test.step("mark a spot, anchor and drag", async () => {
    await phone.press("Mark my position");
    await expect(page.getByText("Saved “Mark 1”")).toBeVisible();
    await phone.press("Anchor");
    await phone.press("Start watch");
    await expect(page.getByRole("dialog", { name: "Holding" })).toBeVisible();
    const outside = { lat: anchorage.lat + FORTY_METERS_OF_LATITUDE, lon: anchorage.lon };
    await deliverFixes(phone, [outside, outside]);
    expect(await getAlarmOutputs(phone)).toEqual({ isPlaying: true, notifications: ["Anchor alarm"] });
    await phone.press("Silence alarm");
    await phone.press("Cancel watch");
  });

  await test.step("regain signal and sync to a second phone", async () => {
    await phone.setAirplaneMode(false);
    const secondPhone = new Phone(await browser.newPage());
    await secondPhone.install();
    await secondPhone.press("Accept and continue");
    await signIn(secondPhone, credentials);
    await expect.poll(() => listRecordNames(secondPhone)).toEqual(expectedNames);
    await secondPhone.page.close();
  });

  await test.step("sync to the plotter", async () => {
    await phone.restart();
    await phone.openMenuItem("Chartplotters");
    await registerDevice(phone, "HDS-9 Live", "20.1");
    await phone.press(/^Pair on the boat/);
    await phone.press(/^Sample plotter/);
    await phone.press("Pair");
    await phone.press("Sync now");
    await expect(page.getByText("Sent to the plotter")).toHaveCount(expectedNames.length);
  });

  await test.step("export GPX", async () => {
    await phone.restart();
    await phone.openMenuItem("Import and export");
    const document = await receiveSharedFile(phone, /^Export everything/);
    for (const name of expectedNames) expect(document).toContain(`<name>${name}</name>`);
  });

  await test.step("delete the account", async () => {
    await phone.press("Back");
    await phone.openMenuItem("Account");
    await phone.press("Delete account");
    await page.getByLabel("Type your e-mail to confirm").fill(credentials.email);
    await phone.press("Delete my account");
    await expect.poll(() => listRecordNames(phone)).toEqual([]);
    expect(await callApi<Schemas["Session"]>("POST", "/auth/login", credentials)).toMatchObject({ isNewAccount: true });
  });
});
