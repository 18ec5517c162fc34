import Constants from "expo-constants";
import * as Native from "expo-notifications";
import { Linking, Platform } from "react-native";

import { VIBRATION_PATTERN_MS } from "@/platform/alarm";

export type NotificationAccess = "undetermined" | "granted" | "denied";

/** A notification with the alarm's sound and vibration. It replaces an earlier one with the same `id`. */
export type AlarmNotification = { id: string; title: string; body: string };

export type Notifications = {
  getAccess(): Promise<NotificationAccess>;
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<NotificationAccess>;
  show(notification: AlarmNotification): Promise<void>;
  /** Has the system show it after each `intervalS` (at least 60), whether or not the app runs. */
  scheduleRepeating(notification: AlarmNotification, intervalS: number): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes it from the notification list. Its schedule continues. */
  dismiss(id: string): Promise<void>;
  /** Opens the setting without which a scheduled notification can be late; null where there is none. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};

/** Android fixes a channel's sound and importance at creation, so a change needs a new id. */
const CHANNEL_ID = "anchor-alarm-1";
const SOUND_FILE_NAME = "anchor_alarm.wav";
const ANDROID_12_API_LEVEL = 31;

const hasCriticalAlerts = Constants.expoConfig?.extra?.hasCriticalAlerts === true;

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Native.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Anchor alarm",
    importance: Native.AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    // The alarm stream has its own volume, which silent mode leaves on.
    audioAttributes: {
      usage: Native.AndroidAudioUsage.ALARM,
      contentType: Native.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    lockscreenVisibility: Native.AndroidNotificationVisibility.PUBLIC,
  });
}

/** A notification that is allowed but silent is of no use to an alarm, and counts as denied. */
async function getAccess(): Promise<NotificationAccess> {
  const { status, canAskAgain, ios } = await Native.getPermissionsAsync();
  if (status === Native.PermissionStatus.UNDETERMINED) return "undetermined";
  const channel = Platform.OS === "android" ? await Native.getNotificationChannelAsync(CHANNEL_ID) : null;
  // Android 13 reports "denied" before the first prompt. The channel exists from that prompt on.
  if (Platform.OS === "android" && !channel && canAskAgain && status === Native.PermissionStatus.DENIED)
    return "undetermined";
  const isSilent = ios?.allowsSound === false || (channel && channel.importance < Native.AndroidImportance.DEFAULT);
  return status === Native.PermissionStatus.GRANTED && !isSilent ? "granted" : "denied";
}

async function post({ id, title, body }: AlarmNotification, trigger: Native.NotificationTriggerInput): Promise<void> {
  const isCritical = hasCriticalAlerts && (await Native.getPermissionsAsync()).ios?.allowsCriticalAlerts;
  const content: Native.NotificationContentInput = {
    title,
    body,
    sound: isCritical ? "defaultCritical" : SOUND_FILE_NAME,
    interruptionLevel: isCritical ? "critical" : "timeSensitive",
    priority: Native.AndroidNotificationPriority.MAX,
    vibrate: VIBRATION_PATTERN_MS,
  };
  await Native.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification is dropped while the app is in front.
  Native.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getAccess,
    async requestAccess() {
      // Android prompts only once a channel exists.
      await createChannel();
      await Native.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlerts },
      });
      return getAccess();
    },
    show: (notification) => post(notification, { channelId: CHANNEL_ID }),
    scheduleRepeating: (notification, intervalS) =>
      post(notification, {
        type: Native.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: intervalS,
        repeats: true,
        channelId: CHANNEL_ID,
      }),
    cancelScheduled: Native.cancelScheduledNotificationAsync,
    dismiss: Native.dismissNotificationAsync,
    openExactAlarmSettings:
      Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
        : null,
  };
}
