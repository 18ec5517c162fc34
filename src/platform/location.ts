import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { PALETTES } from "@/ui/palette";

export type Fix = Position & {
  timeMs: number;
  /** Infinity when the receiver reports no accuracy. */
  accuracyM: number;
  speedKn: number | null;
  courseDeg: number | null;
};

/** `approximate`: allowed without precise location. `servicesOff`: location is off for the whole phone. */
export type LocationAccess = "undetermined" | "granted" | "approximate" | "denied" | "servicesOff";

export type LocationService = {
  getAccess(): Promise<LocationAccess>;
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Asks to be relaunched for fixes after the system has ended the app. Updates work without it. */
  requestRelaunchAccess(): Promise<void>;
  getSingleFix(): Promise<Fix>;
  /** Starts or restarts the location task: about one fix a second, also in the background and across launches. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
};

const TASK_NAME = "leadline-location";
const KNOTS_PER_METER_PER_SECOND = 3600 / METERS_PER_NAUTICAL_MILE;

/** The library's defaults filter out moves below 100 m on Android, and pause a stationary boat on iOS. */
const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.OtherNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Leadline is using GPS",
    notificationBody: "For your track, anchor watch or live position.",
    notificationColor: PALETTES.day.accent,
    killServiceOnDestroy: false,
  },
};

/** iOS reports an unknown value as a negative number. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const speedMps = getKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: getKnownValue(coords.accuracy) ?? Infinity,
    speedKn: speedMps === null ? null : speedMps * KNOTS_PER_METER_PER_SECOND,
    courseDeg: getKnownValue(coords.heading),
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
  if (status === Location.PermissionStatus.DENIED) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "granted";
}

/** Must be called while the entry module is evaluated, because the system can launch the app for the task alone. */
export function defineLocationTask(handleFixes: (fixes: readonly Fix[]) => Promise<void>): void {
  // An error still runs the handler, which is a chance to notice a missed deadline.
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
    handleFixes(error ? [] : data.locations.map(toFix)),
  );
}

export function createNativeLocation(): LocationService {
  return {
    getAccess,
    async requestAccess() {
      await Location.requestForegroundPermissionsAsync();
      return getAccess();
    },
    async requestRelaunchAccess() {
      // Android's foreground service needs no further permission.
      if (Platform.OS === "ios") await Location.requestBackgroundPermissionsAsync();
    },
    getSingleFix: async () => toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })),
    async startUpdates() {
      // Android refuses to start a foreground service from the background. The system has restored the task then.
      if (AppState.currentState !== "active" && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
      await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    },
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
