import { capture } from "@tests/support/capture";
import { expect, test } from "@tests/support/phone";
import { getSamplePosition } from "@tests/support/regions";
import { openSearchResult } from "@tests/support/sampleBay";

const POSITIONS = {
  buoy: getSamplePosition(2300, -650),
  rock: getSamplePosition(330, -1830),
  poi: getSamplePosition(-2200, 620),
  water: getSamplePosition(3000, -1300),
};

test("detail sheets of the chart", async ({ phone }) => {
  await phone.open();
  for (const [name, position] of Object.entries(POSITIONS)) {
    await phone.showChartAt(position, 14);
    await phone.tapChart(position);
    await expect(phone.page.getByRole("dialog")).toBeVisible();
    await capture(phone, `detail-${name}`);
    await phone.press("Close");
  }
});

test("detail sheet of a place name", async ({ phone }) => {
  await phone.open();
  await openSearchResult(phone, "Clam Cove");
  await capture(phone, "detail-place");
});
