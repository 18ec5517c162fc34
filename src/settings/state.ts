import { proxy, useSnapshot } from "valtio";

import type { CoordinateStyle } from "@/geo/coordinates";
import { type DepthUnit, METERS_PER_DEPTH_UNIT, type UnitSystem } from "@/geo/units";
import { getServices } from "@/platform/services";
import { persistState } from "@/records/persistState";
import { DEFAULT_CRUISE_SPEED_KN } from "@/records/types";
import type { ThemeName } from "@/ui/palette";

export const MAX_SAFETY_DEPTH_M = 100;

export type LayerName = "poi" | "weather" | "relief" | "bathy" | "traffic" | "shading";

export type Settings = {
  units: UnitSystem;
  depthUnit: DepthUnit;
  coordinateStyle: CoordinateStyle;
  theme: ThemeName | "auto";
  /** The user's choice. A Premium layer is drawn only while the user has Premium. */
  layers: Record<LayerName, boolean>;
  weatherLayer: "wind" | "waves" | "rain";
  shallowM: number;
  safetyM: number;
  palette: string;
  highlightRangeM: readonly [min: number, max: number] | null;
  cruiseSpeedKn: number;
  airDraftM: number | null;
  windLimitKn: number;
  waveLimitM: number;
  /** The time of the user's last change; null while the settings are the defaults. */
  updatedAt: string | null;
};

export function getDefaultSettings(usesFeet: boolean): Settings {
  const footM = METERS_PER_DEPTH_UNIT.ft;
  return {
    units: "nautical",
    depthUnit: usesFeet ? "ft" : "m",
    coordinateStyle: "minutes",
    theme: "day",
    layers: { poi: true, weather: false, relief: false, bathy: false, traffic: false, shading: false },
    weatherLayer: "wind",
    shallowM: usesFeet ? 3 * footM : 1,
    safetyM: usesFeet ? 5 * footM : 1.5,
    palette: "classic",
    highlightRangeM: null,
    cruiseSpeedKn: DEFAULT_CRUISE_SPEED_KN,
    airDraftM: null,
    windLimitKn: 15,
    waveLimitM: usesFeet ? 3 * footM : 1,
    updatedAt: null,
  };
}

export const settingsState = proxy(getDefaultSettings(false));

export function useSettings() {
  return useSnapshot(settingsState);
}

export async function loadSettings(): Promise<void> {
  Object.assign(settingsState, getDefaultSettings(getServices().system.usesFeet));
  await persistState("settings", settingsState);
}

export function updateSettings(changes: Partial<Omit<Settings, "updatedAt">>): void {
  const previousMs = settingsState.updatedAt ? Date.parse(settingsState.updatedAt) : 0;
  const updatedAt = new Date(Math.max(getServices().clock.now(), previousMs + 1)).toISOString();
  Object.assign(settingsState, changes, { updatedAt });
}

export function setLayerEnabled(layer: LayerName, isEnabled: boolean): void {
  updateSettings({ layers: { ...settingsState.layers, [layer]: isEnabled } });
}
