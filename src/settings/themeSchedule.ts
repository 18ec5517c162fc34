import { getPosition as getSunPosition } from "suncalc";
import { subscribeKey } from "valtio/utils";

import { getChartCenter, lastViewState } from "@/chart/camera";
import type { Position } from "@/geo/position";
import { getPosition } from "@/location/position";
import { getServices } from "@/platform/services";
import { type Settings, settingsState } from "@/settings/state";
import type { ThemeName } from "@/ui/palette";
import { themeState } from "@/ui/theme";
import { MINUTE_MS } from "@/ui/time";

/** The apparent altitude of the sun's centre when its upper edge sets. */
const SUNSET_ALTITUDE_DEG = -0.27;

export function resolveTheme(preference: Settings["theme"], position: Position | null, nowMs: number): ThemeName {
  if (preference !== "auto") return preference;
  if (!position) return "day";
  return getSunPosition(new Date(nowMs), position.lat, position.lon).altitude < SUNSET_ALTITUDE_DEG ? "night" : "day";
}

export function startThemeSchedule(): void {
  const { clock } = getServices();
  const updateTheme = () => {
    themeState.name = resolveTheme(settingsState.theme, getPosition() ?? getChartCenter(), clock.now());
  };
  const updateEveryMinute = () => {
    updateTheme();
    clock.setTimer(updateEveryMinute, MINUTE_MS);
  };
  subscribeKey(settingsState, "theme", updateTheme);
  subscribeKey(lastViewState, "camera", updateTheme);
  updateEveryMinute();
}
