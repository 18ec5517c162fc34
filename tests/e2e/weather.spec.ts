import { expect, type Phone, test } from "@tests/support/phone";
import { BOSTON_HARBOR, openOffshoreRoute, refuseForecasts, saveOffshoreRoute } from "@tests/support/weather";
import { HOUR_MS } from "@/ui/time";

const getHours = ({ page }: Phone) => page.getByRole("radiogroup", { name: "Hourly forecast" }).getByRole("radio");

async function openHarborWeather(phone: Phone): Promise<void> {
  await phone.showChartAt(BOSTON_HARBOR, 11);
  await phone.press("Weather");
}

test("the chip opens the forecast, tide and sun for the chart centre", async ({ phone, page }) => {
  await phone.open();
  await phone.showChartAt(BOSTON_HARBOR, 11);

  await phone.press(/^Wind \w+ \d+ kn \(sample\), Tide .+ ft (rising|falling)$/);

  await expect(page.getByText(/^Updated \d\d:\d\d · Sample data$/)).toBeVisible();
  await expect(getHours(phone).first()).toHaveAccessibleName(
    /wind \w+ \d+ kn, gusts \d+ kn, waves .+ pressure \d+ hPa/,
  );
  await expect(page.getByText("Tide · Boston Light")).toBeVisible();
  await expect(page.getByText("Stale forecast")).toBeHidden();
});

test("offline after a restart, the sheet shows the last forecast as stale until the connection returns", async ({
  phone,
  page,
}) => {
  await phone.open();
  await openHarborWeather(phone);
  await expect(getHours(phone).first()).toBeVisible();
  await phone.restart();
  await phone.setAirplaneMode(true);
  await phone.advanceClock(4 * HOUR_MS);

  await openHarborWeather(phone);

  await expect(page.getByText("Stale forecast")).toBeVisible();
  await expect(getHours(phone).first()).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(page.getByText("Stale forecast")).toBeHidden();
});

test("tides for the day that daylight saving ends need no forecast", async ({ phone, page }) => {
  await page.clock.setSystemTime("2027-10-20T12:00-04:00");
  await refuseForecasts(page);
  await phone.open();
  await openHarborWeather(phone);
  await expect(page.getByText("No forecast here")).toBeVisible();

  await phone.press("Choose a date");
  await phone.press("Next month");
  await phone.press("6 November 2027");
  await expect(page.getByText(/^Sunrise 07:2\d · sunset 17:3\d$/)).toBeVisible();
  await phone.press("Choose a date");
  await phone.press("7 November 2027");

  await expect(page.getByText(/^Sunrise 06:2\d · sunset 16:[23]\d$/)).toBeVisible();
  await expect(page.getByRole("list", { name: "High and low water" }).getByRole("listitem")).toHaveCount(4);
});

test("the overlay draws arrows and its slider moves through time without a request", async ({ phone, page }) => {
  await phone.open();
  await phone.press("Layers");
  await page.getByRole("switch", { name: "Weather" }).tap();
  await phone.press("Close");
  await expect(page.getByText(/^Wind \d+ kn · Today/)).toBeVisible();
  await expect
    .poll(async () => (await phone.getDrawnFeatures()).some(({ properties }) => properties.kind === "arrow"))
    .toBe(true);
  await phone.setAirplaneMode(true);

  await page.getByRole("slider", { name: "Forecast time" }).tap();

  await expect(page.getByText(/^Wind \d+ kn · (Mon|Tue|Wed|Thu|Fri|Sat|Sun) /)).toBeVisible();
});

test.describe("routes", () => {
  // Tall enough for the route sheets to show everything without a drag.
  test.use({ viewport: { width: 390, height: 1600 } });

  test("a saved route keeps the tapped departure and its forecast offline", async ({ phone, page }) => {
    await phone.open();
    await saveOffshoreRoute(phone);
    await openOffshoreRoute(phone);
    const samples = page.getByRole("list", { name: "Weather along the route" }).getByRole("listitem");
    await expect(samples).toHaveCount(4);
    await phone.press(/^When to leave/);
    await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(2).tap();
    await page.getByRole("radio", { name: /^07:00/ }).tap();
    await phone.press("Done");
    await expect(samples.nth(2)).toHaveAccessibleName(/^08:00 · 10 NM, wind \w+ \d+ kn/);

    await phone.restart();
    await phone.setAirplaneMode(true);
    await openOffshoreRoute(phone);

    await expect(samples.nth(2)).toHaveAccessibleName(/^08:00 · 10 NM, wind \w+ \d+ kn/);
    await expect(page.getByText(/^Stale forecast/)).toBeVisible();
  });

  test("lowering the wind limit in When to leave rates the departure again", async ({ phone, page }) => {
    await phone.open();
    await phone.updateSettings({ windLimitKn: 50, waveLimitM: 6 });
    await saveOffshoreRoute(phone);
    await openOffshoreRoute(phone);
    await expect(page.getByRole("list", { name: "Weather along the route" })).toBeVisible();
    await phone.press(/^When to leave/);
    await expect(page.getByText(/ · Within your limits$/)).toBeVisible();

    await phone.updateSettings({ windLimitKn: 4 });
    await phone.press("Decrease wind limit");

    await expect(page.getByText("3 kn", { exact: true })).toBeVisible();
    await expect(page.getByText(/ · Over your limits$/)).toBeVisible();
  });
});
