import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { createNativeLocation, defineLocationTask } from "@/platform/location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));

const library = jest.mocked(Location);

beforeEach(() => jest.clearAllMocks());

test("the task asks for every fix, and for no automatic pause", async () => {
  AppState.currentState = "active";

  await createNativeLocation().startUpdates();

  expect(library.startLocationUpdatesAsync.mock.calls[0]?.[1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test("a launch in the background leaves the restored task alone", async () => {
  AppState.currentState = "background";
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createNativeLocation().startUpdates();

  expect(library.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("the task converts speed to knots, and negative values to unknown", async () => {
  const handleFixes = jest.fn().mockResolvedValue(undefined);
  defineLocationTask(handleFixes);
  const position = { latitude: 41.5, longitude: -71.3 };
  const locations = [
    { timestamp: 1000, coords: { ...position, accuracy: 4, speed: 5.1444, heading: 90 } },
    { timestamp: 2000, coords: { ...position, accuracy: -1, speed: -1, heading: -1 } },
  ];

  await jest
    .mocked(defineTask)
    .mock.calls[0]?.[1]({ data: { locations }, error: null, executionInfo: { eventId: "1", taskName: "" } });

  expect(handleFixes).toHaveBeenCalledWith([
    { lat: 41.5, lon: -71.3, timeMs: 1000, accuracyM: 4, speedKn: expect.closeTo(10), courseDeg: 90 },
    { lat: 41.5, lon: -71.3, timeMs: 2000, accuracyM: Infinity, speedKn: null, courseDeg: null },
  ]);
});

test.each([
  ["servicesOff", false, { status: "granted" }],
  ["undetermined", true, { status: "undetermined" }],
  ["denied", true, { status: "denied" }],
  ["approximate", true, { status: "granted", ios: { accuracy: "reduced" } }],
  ["approximate", true, { status: "granted", android: { accuracy: "coarse" } }],
  ["granted", true, { status: "granted", android: { accuracy: "fine" } }],
])("access is %s with services %s and permission %j", async (expectedAccess, hasServices, permission) => {
  library.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  library.getForegroundPermissionsAsync.mockResolvedValue(permission as Location.LocationPermissionResponse);

  expect(await createNativeLocation().getAccess()).toBe(expectedAccess);
});
