import type { Page } from "@playwright/test";

import { API_URL } from "@tests/support/addresses";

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
