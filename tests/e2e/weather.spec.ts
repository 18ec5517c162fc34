import { expect, type Phone, test } from "@tests/support/phone";
import { BOSTON_HARBOR, refuseForecasts } from "@tests/support/weather";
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
