import { capture } from "@tests/support/capture";
import { test } from "@tests/support/phone";

test("chart, menu and offline banner", async ({ phone }) => {
  await phone.open();
  await capture(phone, "chart");
  await phone.press("Menu");
  await capture(phone, "menu");
  await phone.press("Close");
  await phone.setAirplaneMode(true);
  await capture(phone, "chart-offline");
});
