/** Makes the sound, the vibration and the notifications match the watch. Each works when the others fail. */
import { type AlarmCause, type AnchorWatch, GPS_TIMEOUT_MS } from "@/anchor/watch";
import type { AlarmNotification, Notifications } from "@/platform/notifications";
import { getServices } from "@/platform/services";
import { createSerialQueue } from "@/utils/serialQueue";

export type AlertKind = AlarmCause | "test";

const ALARM_ID = "anchor-alarm";
/** Always scheduled while a watch runs, so that the system raises the alarm if the app cannot. */
const WATCHDOG_ID = "anchor-watchdog";
/** The notification is the only sound on Android's alarm stream, so it is repeated. */
const NOTIFICATION_REPEAT_MS = 10_000;

export const ALERT_TEXTS: Record<AlertKind, Omit<AlarmNotification, "id">> = {
  drag: { title: "Anchor alarm", body: "Your boat has left the anchor circle. Check your position now." },
  gpsLost: { title: "GPS lost", body: "Leadline can’t watch your anchor. Check your position and your phone." },
  test: { title: "Test alarm", body: "This is how the anchor alarm will wake you." },
};

const enqueue = createSerialQueue();
/** Undefined at launch, when an earlier process may have left notifications behind. */
let shownAlert: { kind: AlertKind; timeMs: number } | null | undefined;
let watchdogKey: string | null | undefined;

export function getAlertKind(watch: AnchorWatch | null, isTesting: boolean): AlertKind | null {
  return watch?.alarmCause ?? (isTesting ? "test" : null);
}

export function resetAlerts(): void {
  shownAlert = undefined;
  watchdogKey = undefined;
}

/** Calls run in order, so that a late schedule cannot outlive the cancellation that followed it. */
function callNotifications(
  call: (notifications: Notifications) => Promise<void>,
  onFailure: () => void,
): Promise<void> {
  return enqueue(() => call(getServices().notifications)).catch((error) => {
    console.warn("anchor notification could not be updated", error);
    onFailure();
  });
}

async function updateSound(kind: AlertKind | null): Promise<void> {
  const { alarm } = getServices();
  try {
    if (kind) await alarm.play();
    else alarm.stop();
  } catch (error) {
    console.warn("alarm playback failed; the next update retries it", error);
  }
}

async function updateAlarmNotification(kind: AlertKind | null, nowMs: number): Promise<void> {
  const isCurrent = kind
    ? shownAlert?.kind === kind && Math.abs(nowMs - shownAlert.timeMs) < NOTIFICATION_REPEAT_MS
    : shownAlert === null;
  if (isCurrent) return;
  shownAlert = kind && { kind, timeMs: nowMs };
  await callNotifications(
    async (notifications) => {
      if (kind) await notifications.show({ id: ALARM_ID, ...ALERT_TEXTS[kind] });
      else await Promise.all([notifications.dismiss(ALARM_ID), notifications.dismiss(WATCHDOG_ID)]);
    },
    () => (shownAlert = undefined),
  );
}

async function updateWatchdog(watch: AnchorWatch | null, nowMs: number): Promise<void> {
  const key = watch && `${watch.alarmCause}:${watch.gpsDeadlineMs}`;
  if (key === watchdogKey) return;
  watchdogKey = key;
  await callNotifications(
    (notifications) => {
      if (!watch) return notifications.cancelScheduled(WATCHDOG_ID);
      const delayMs = watch.alarmCause ? GPS_TIMEOUT_MS : Math.max(GPS_TIMEOUT_MS, watch.gpsDeadlineMs - nowMs);
      const notification = { id: WATCHDOG_ID, ...ALERT_TEXTS[watch.alarmCause ?? "gpsLost"] };
      return notifications.scheduleRepeating(notification, Math.round(delayMs / 1000));
    },
    () => (watchdogKey = undefined),
  );
}

/** Idempotent, and never rejects. Calling it again retries whatever failed. */
export async function updateAlerts(watch: AnchorWatch | null, isTesting: boolean): Promise<void> {
  const nowMs = getServices().clock.now();
  const kind = getAlertKind(watch, isTesting);
  await Promise.all([updateAlarmNotification(kind, nowMs), updateWatchdog(watch, nowMs), updateSound(kind)]);
}
