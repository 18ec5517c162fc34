import type { Page } from "@playwright/test";

import { API_URL } from "@tests/support/addresses";
import { expect, type Phone } from "@tests/support/phone";
import { SAMPLE_BAY } from "@tests/support/sampleBay";

export const BOSTON_HARBOR = { lat: 42.325, lon: -70.9 };

/** Answers every forecast request as a server with no imported run does. */
export async function refuseForecasts(page: Page): Promise<void> {
  await page.route(`${API_URL}/weather**`, (route) =>
    route.fulfill({
      status: 404,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "no_forecast", message: "no imported model run covers this position and time" },
    }),
  );
}

/** Saves a route of 12 NM due north from the sample bay. */
export async function saveOffshoreRoute(phone: Phone): Promise<void> {
  const points = [SAMPLE_BAY.codLedge, { ...SAMPLE_BAY.codLedge, lat: SAMPLE_BAY.codLedge.lat + 0.2 }];
  const fields = { name: "Offshore run", points, lengthM: 22_239, autoRouted: false, cruiseSpeedKn: 10 };
  await phone.page.evaluate((route) => window.leadline.routeStore.create(route), fields);
}

export async function openOffshoreRoute(phone: Phone): Promise<void> {
  await phone.openMenuItem("Saved");
  await phone.choose("Routes");
  await phone.press(/^Offshore run/);
}

/** Drags the open sheet to its upper stop, where its content scrolls. */
export async function expandSheet(phone: Phone): Promise<void> {
  const heading = phone.page.getByRole("dialog").getByRole("heading").first();
  await heading.tap({ trial: true });
  const { x, y } = (await heading.boundingBox())!;
  await phone.swipe({ x: x + 20, y: y + 10 }, { x: x + 20, y: 5 });
  await expect.poll(async () => (await heading.boundingBox())!.y).toBeLessThan(y - 40);
  await heading.tap({ trial: true });
}
