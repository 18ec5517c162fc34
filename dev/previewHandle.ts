import type { StandIns } from "@dev/standIns";
import { moveCamera } from "@/chart/camera";
import { routeStore, trackStore, waypointStore } from "@/records/stores";
import { updateSettings } from "@/settings/state";

/** What end-to-end tests reach as `window.leadline`: the stand-ins, and shortcuts that set up a starting state. */
export function createPreviewHandle(standIns: StandIns, started: Promise<void>) {
  return { ...standIns, started, moveCamera, updateSettings, waypointStore, routeStore, trackStore };
}

declare global {
  interface Window {
    leadline: ReturnType<typeof createPreviewHandle>;
    /** Set by an end-to-end test before the page loads. */
    leadlinePreviewOptions?: { apiUrl?: string; isPanelHidden?: boolean };
  }
}
