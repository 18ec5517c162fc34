import * as Native from "expo-notifications";
import { Platform } from "react-native";

import { createNativeNotifications } from "@/platform/notifications";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const library = jest.mocked(Native);
const NOTIFICATION = { id: "watchdog", title: "GPS lost", body: "Check your position." };

function setPermission(permission: object): void {
  library.getPermissionsAsync.mockResolvedValue(permission as Native.NotificationPermissionsStatus);
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test("a scheduled notification repeats, is time-sensitive and has the alarm sound", async () => {
  await createNativeNotifications().scheduleRepeating(NOTIFICATION, 60);

  expect(library.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
    identifier: "watchdog",
    content: { title: "GPS lost", sound: "anchor_alarm.wav", interruptionLevel: "timeSensitive" },
    trigger: { type: "timeInterval", seconds: 60, repeats: true },
  });
});

test("a notification sounds while the app is in front", async () => {
  createNativeNotifications();

  const handler = library.setNotificationHandler.mock.calls[0]?.[0];
  expect(await handler?.handleNotification({} as Native.Notification)).toMatchObject({ shouldPlaySound: true });
});

test("on iOS, permission without sound counts as denied", async () => {
  setPermission({ status: "granted", ios: { allowsSound: false } });

  expect(await createNativeNotifications().getAccess()).toBe("denied");
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    setPermission({ status: "granted" });
  });

  test("a notification goes to a channel on the alarm stream", async () => {
    const notifications = createNativeNotifications();
    await notifications.requestAccess();
    await notifications.show(NOTIFICATION);

    const [channelId, channel] = library.setNotificationChannelAsync.mock.calls[0] ?? [];
    expect(channel).toMatchObject({
      sound: "anchor_alarm.wav",
      audioAttributes: { usage: Native.AndroidAudioUsage.ALARM },
    });
    expect(library.scheduleNotificationAsync.mock.calls[0]?.[0].trigger).toEqual({ channelId });
  });

  test.each([
    ["undetermined", "before the first prompt", null],
    ["denied", "after a refusal", { importance: Native.AndroidImportance.MAX } as Native.NotificationChannel],
  ])("access is %s %s", async (expectedAccess, _, channel) => {
    setPermission({ status: "denied", canAskAgain: true });
    library.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await createNativeNotifications().getAccess()).toBe(expectedAccess);
  });

  test("a channel that the user has silenced counts as denied", async () => {
    const channel = { importance: Native.AndroidImportance.LOW } as Native.NotificationChannel;
    library.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await createNativeNotifications().getAccess()).toBe("denied");
  });
});
