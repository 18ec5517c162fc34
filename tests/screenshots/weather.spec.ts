import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import {
  BOSTON_HARBOR,
  expandSheet,
  openOffshoreRoute,
  refuseForecasts,
  saveOffshoreRoute,
} from "@tests/support/weather";
import { HOUR_MS } from "@/ui/time";

test("weather sheet", async ({ phone, page }) => {
  await phone.open();
  await phone.showChartAt(BOSTON_HARBOR, 11);
  await phone.press("Weather");
  await expect(page.getByText(/^Updated/)).toBeVisible();
  await capture(phone, "weather");
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(2).tap();
  await expandSheet(phone);
  await page.getByText(/% lit$/).scrollIntoViewIfNeeded();
  await capture(phone, "weather-tide");
  await phone.press("Choose a date");
  await capture(phone, "weather-calendar");
  await phone.choose("Today");
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.setAirplaneMode(true);
  await phone.advanceClock(4 * HOUR_MS);
  await capture(phone, "weather-stale-narrow");
  await phone.press("Close");
  await capture(phone, "weather-chip-stale-narrow");
});

test("weather sheet without a forecast or a tide station", async ({ phone, page }) => {
  await refuseForecasts(page);
  await phone.open();
  await phone.showChartAt({ lat: 43, lon: -87 }, 8);
  await phone.press("Weather");
  await expect(page.getByText("No forecast here")).toBeVisible();
  await capture(phone, "weather-none");
});

test("weather overlay", async ({ phone, page }) => {
  await phone.open();
  const layers = { poi: true, weather: true, relief: false, bathy: false, traffic: false, shading: false };
  await phone.updateSettings({ layers });
  await expect(page.getByRole("slider")).toBeVisible();
  await capture(phone, "weather-overlay-harbor");
  await phone.showChartAt(BOSTON_HARBOR, 5);
  for (const weatherLayer of ["wind", "waves", "rain"] as const) {
    await phone.updateSettings({ weatherLayer });
    await expect(page.getByRole("slider")).toBeVisible();
    await capture(phone, `weather-overlay-${weatherLayer}`);
  }
});

test("weather along a route and When to leave", async ({ phone, page }) => {
  await phone.open();
  await saveOffshoreRoute(phone);
  await openOffshoreRoute(phone);
  await expandSheet(phone);
  await page.getByRole("list", { name: "Weather along the route" }).scrollIntoViewIfNeeded();
  await capture(phone, "route-weather");
  await phone.press(/^When to leave/);
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(2).tap();
  await page.getByRole("radio", { name: /^07:00/ }).tap();
  await capture(phone, "when-to-leave");
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(phone, "when-to-leave-narrow");
  await expandSheet(phone);
  await page.getByText(/^Each hour shows/).scrollIntoViewIfNeeded();
  await capture(phone, "when-to-leave-limits-narrow");
});

test("When to leave without a forecast", async ({ phone, page }) => {
  await phone.open();
  await saveOffshoreRoute(phone);
  await phone.setAirplaneMode(true);
  await openOffshoreRoute(phone);
  await expandSheet(phone);
  await phone.press(/^When to leave/);
  await expect(
    page.getByRole("dialog", { name: "When to leave" }).getByText("No forecast saved for here"),
  ).toBeVisible();
  await capture(phone, "when-to-leave-offline");
});
