import { locationState } from "@/location/state";
import type { LocationAccess } from "@/platform/location";
import { getServices } from "@/platform/services";
import { showError } from "@/ui/toast";

export type MissingAccess = Exclude<LocationAccess, "granted">;

/** What the user can do about each state. */
export const ACCESS_ADVICE: Record<MissingAccess, string> = {
  undetermined: "Allow Leadline to use your location.",
  denied: "In Settings, allow Leadline to use your location.",
  approximate: "Your phone shares only a rough position. In Settings, turn on Precise Location for Leadline.",
  servicesOff: "Location is switched off on this phone. Turn it on in Settings.",
};

/** Prompts if precise location is not allowed yet, and returns the resulting state. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  const { location } = getServices();
  try {
    const access = await location.getAccess();
    locationState.access = access === "granted" ? access : await location.requestAccess();
  } catch (error) {
    console.warn("location access could not be requested", error);
    locationState.access = "undetermined";
  }
  return locationState.access;
}

/** Called when a recording or a watch starts. A refusal changes nothing while the app keeps running. */
export function requestRelaunchAccess(): void {
  getServices()
    .location.requestRelaunchAccess()
    .catch((error) => console.warn("background location access could not be requested", error));
}

export const OPEN_SETTINGS_ACTION = {
  label: "Open Settings",
  onPress: () =>
    void getServices()
      .system.openAppSettings()
      .catch((error) => showError("Couldn’t open Settings. Open it from your home screen.", error)),
};
