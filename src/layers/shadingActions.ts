import { METERS_PER_DEPTH_UNIT } from "@/geo/units";
import { settingsState, updateSettings } from "@/settings/state";

const DEFAULT_HIGHLIGHT_RANGES = { ft: [15, 25], m: [5, 8] } as const;

/** The shallow limit never exceeds the safety depth; raising it raises both. */
export function setShallowLimit(shallowM: number): void {
  updateSettings({ shallowM, safetyM: Math.max(settingsState.safetyM, shallowM) });
}

export function setSafetyDepth(safetyM: number): void {
  updateSettings({ safetyM, shallowM: Math.min(settingsState.shallowM, safetyM) });
}

export function setHighlightEnabled(isEnabled: boolean): void {
  const { depthUnit } = settingsState;
  const [min, max] = DEFAULT_HIGHLIGHT_RANGES[depthUnit];
  const unitM = METERS_PER_DEPTH_UNIT[depthUnit];
  updateSettings({ highlightRangeM: isEnabled ? [min * unitM, max * unitM] : null });
}

/** Moves one end of the highlighted range, and pushes the other end to keep it at least `minWidthM` away. */
export function setHighlightLimit(end: "min" | "max", depthM: number, minWidthM: number): void {
  const [minM, maxM] = settingsState.highlightRangeM ?? [depthM, depthM];
  const highlightRangeM =
    end === "min"
      ? ([depthM, Math.max(maxM, depthM + minWidthM)] as const)
      : ([Math.max(0, Math.min(minM, depthM - minWidthM)), depthM] as const);
  updateSettings({ highlightRangeM });
}
