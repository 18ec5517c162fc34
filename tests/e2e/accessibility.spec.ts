import { findAccessibilityViolations } from "@tests/support/accessibility";
import { expect, test } from "@tests/support/phone";
import { SAMPLE_BAY, saveWaypoints } from "@tests/support/sampleBay";

/** The buttons that lead to each screen. `npm run screenshots` checks every other state too. */
const PATHS = [
  [],
  ["Layers"],
  ["Search"],
  ["Measure"],
  ["Anchor"],
  ["Weather"],
  ["Menu"],
  ...[
    "Saved",
    "Plan a route",
    "Discover",
    "Offline charts",
    "Chartplotters",
    "Import and export",
    "Premium",
    "Account",
    "Settings",
    "About",
  ].map((item) => ["Menu", item]),
];

for (const path of PATHS) {
  test(`${path.at(-1) ?? "Chart"} has no accessibility violations by day or night`, async ({ phone, page }) => {
    await phone.open();
    await saveWaypoints(phone, [{ name: "Weed edge", ...SAMPLE_BAY.openWater }]);
    for (const name of path) await phone.press(name);

    for (const theme of ["day", "night"] as const) {
      await phone.updateSettings({ theme });
      await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
    }
  });
}
