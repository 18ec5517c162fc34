import { setUpServices } from "@tests/support/services";
import { setHighlightLimit, setSafetyDepth, setShallowLimit } from "@/layers/shadingActions";
import { settingsState, updateSettings } from "@/settings/state";

beforeEach(async () => {
  await setUpServices();
  updateSettings({ shallowM: 1, safetyM: 2, highlightRangeM: [5, 6] });
});

it("raises the safety depth with the shallow limit", () => {
  setShallowLimit(3);

  expect(settingsState).toMatchObject({ shallowM: 3, safetyM: 3 });
});

it("keeps the safety depth when the shallow limit falls", () => {
  setShallowLimit(0.5);

  expect(settingsState.safetyM).toBe(2);
});

it("lowers the shallow limit with the safety depth", () => {
  setSafetyDepth(0.5);

  expect(settingsState).toMatchObject({ shallowM: 0.5, safetyM: 0.5 });
});

it("keeps the highlighted range from becoming empty", () => {
  setHighlightLimit("min", 6, 0.5);

  expect([...settingsState.highlightRangeM!]).toEqual([6, 6.5]);
});
