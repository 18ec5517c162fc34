import { readFile } from "node:fs/promises";

import { expect, type Phone } from "@tests/support/phone";

/** Presses `buttonName` and answers the file picker with `content`. */
export async function chooseFile(phone: Phone, name: string, content: string, buttonName = "Choose a GPX file") {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.press(buttonName);
  await (await chooser).setFiles({ name, mimeType: "application/gpx+xml", buffer: Buffer.from(content) });
}

/** Presses `buttonName` and returns the text of the file that it shares. */
export async function receiveSharedFile(phone: Phone, buttonName: string | RegExp): Promise<string> {
  const download = phone.page.waitForEvent("download");
  await phone.press(buttonName);
  return readFile(await (await download).path(), "utf8");
}

/** Starts on the Chartplotters screen and ends on the new device's screen. */
export async function registerDevice(phone: Phone, model: string, softwareVersion: string): Promise<void> {
  await phone.press("Register device");
  await phone.page.getByLabel("Model", { exact: true }).fill(model);
  await phone.page.getByLabel("Serial number").fill(`10${model.length}4471`);
  await phone.page.getByLabel("Software version").fill(softwareVersion);
  await phone.press("Register");
  await expect(phone.page.getByRole("heading", { name: model })).toBeVisible();
}

export async function addPlotterWaypoint({ page }: Phone, name: string, lat = 42.33): Promise<void> {
  const resource = { name, feature: { type: "Feature", geometry: { type: "Point", coordinates: [-70.91, lat] } } };
  await page.evaluate(
    (body) => window.leadline.discovery.plotter.putResource("waypoints", window.leadline.system.createUuid(), body),
    resource,
  );
}
