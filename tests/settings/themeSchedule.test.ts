import { resolveTheme } from "@/settings/themeSchedule";

const BOSTON = { lat: 42.36, lon: -71.06 };

// The sun sets in Boston at 20:25 EDT on 21 June.
it.each([
  ["2027-06-21T20:15:00-04:00", "day"],
  ["2027-06-21T20:35:00-04:00", "night"],
])("resolves the automatic theme at %s to %s", (time, expected) => {
  expect(resolveTheme("auto", BOSTON, Date.parse(time))).toBe(expected);
});
