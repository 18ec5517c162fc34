import { API_URL } from "@tests/support/addresses";
import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { BOSTON_HARBOR, openOffshoreRoute, refuseForecasts, saveOffshoreRoute } from "@tests/support/weather";
import { HOUR_MS } from "@/ui/time";

const WEATHER_LAYERS = { poi: true, weather: true, relief: false, bathy: false, traffic: false, shading: false };

test("weather sheet", async ({ phone, page }) => {
  await phone.open();
  await phone.showChartAt(BOSTON_HARBOR, 11);
  await phone.press("Weather");
  await expect(page.getByText(/^Updated/)).toBeVisible();
  await capture(phone, "weather");
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(2).tap();
  await page.getByText(/% lit$/).scrollIntoViewIfNeeded();
  await capture(phone, "weather-tide");
  await phone.press("Choose a date");
  await capture(phone, "weather-calendar");
  await phone.choose("Today");
  await phone.setAirplaneMode(true);
  await phone.advanceClock(4 * HOUR_MS);
  await capture(phone, "weather-stale");
  await phone.press("Close");
  await capture(phone, "weather-chip-stale");
});

test("weather sheet and overlay without a forecast or a tide station", async ({ phone, page }) => {
  await refuseForecasts(page);
  await phone.open();
  await phone.showChartAt({ lat: 43, lon: -87 }, 8);
  await phone.press("Weather");
  await expect(page.getByText("No forecast here")).toBeVisible();
  await capture(phone, "weather-none");
  await phone.press("Close");
  await phone.updateSettings({ layers: WEATHER_LAYERS });
  await expect(page.getByText("No forecast here")).toBeVisible();
  await capture(phone, "weather-overlay-none");
});

test("weather sheet while loading", async ({ phone, page }) => {
  await page.route(`${API_URL}/weather**`, () => {});
  await phone.open();
  await phone.showChartAt(BOSTON_HARBOR, 11);
  await phone.press("Weather");
  await expect(page.getByText("Getting the forecast…")).toBeVisible();
  await capture(phone, "weather-loading");
});

test("weather overlay", async ({ phone, page }) => {
  await phone.open();
  await phone.showChartAt(BOSTON_HARBOR, 5);
  for (const weatherLayer of ["wind", "waves", "rain"] as const) {
    await phone.updateSettings({ layers: WEATHER_LAYERS, weatherLayer });
    await expect(page.getByRole("slider")).toBeVisible();
    await capture(phone, `weather-overlay-${weatherLayer}`);
  }
});

test("weather along a route and When to leave", async ({ phone, page }) => {
  await phone.open();
  await saveOffshoreRoute(phone);
  await openOffshoreRoute(phone);
  await expect(page.getByText("Crosses uncharted water")).toBeVisible();
  await page.getByText(/^Updated/).scrollIntoViewIfNeeded();
  await capture(phone, "route-weather");
  await phone.press(/^When to leave/);
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(2).tap();
  await page.getByRole("radio", { name: /^07:00/ }).tap();
  await capture(phone, "when-to-leave");
  await page.getByText(/^Each hour shows/).scrollIntoViewIfNeeded();
  await capture(phone, "when-to-leave-limits");
});

test("When to leave without a forecast", async ({ phone, page }) => {
  await phone.open();
  await saveOffshoreRoute(phone);
  await phone.setAirplaneMode(true);
  await openOffshoreRoute(phone);
  await phone.press(/^When to leave/);
  await expect(
    page.getByRole("dialog", { name: "When to leave" }).getByText("No forecast saved for here"),
  ).toBeVisible();
  await capture(phone, "when-to-leave-offline");
});
