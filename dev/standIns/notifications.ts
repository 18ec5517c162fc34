import { proxy } from "valtio";

import type { StandInContext } from "@dev/standIns/context";
import { keepAcrossRestarts } from "@dev/standIns/storedState";

import type { AlarmNotification, NotificationAccess, Notifications } from "@/platform/notifications";

const MIN_REPEAT_INTERVAL_S = 60;

type Schedule = { notification: AlarmNotification; dueMs: number; intervalMs: number };

/** The system's notification centre. It uses no timer, so it works while the app's timers are suspended. */
export function createNotificationsStandIn({ clock, storage }: StandInContext) {
  /** `reply` is what the user answers to the prompt, which appears only while `access` is undetermined. */
  const permission = proxy<{ access: NotificationAccess; reply: NotificationAccess }>({
    access: "undetermined",
    reply: "granted",
  });
  const loaded = keepAcrossRestarts(storage, "dev:notification-permission", permission);
  const schedules = new Map<string, Schedule>();
  const shown = new Map<string, AlarmNotification>();

  function showNotification(notification: AlarmNotification): void {
    if (permission.access === "granted") shown.set(notification.id, notification);
  }

  function showDueNotifications(): void {
    for (const schedule of schedules.values()) {
      if (clock.now() < schedule.dueMs) continue;
      showNotification(schedule.notification);
      schedule.dueMs = clock.now() + schedule.intervalMs;
    }
  }

  /** Returns the notifications that the phone has sounded and still lists. */
  function getShown(): AlarmNotification[] {
    showDueNotifications();
    return [...shown.values()];
  }

  const service: Notifications = {
    getAccess: () => loaded.then(() => permission.access),
    async requestAccess() {
      await loaded;
      if (permission.access === "undetermined") permission.access = permission.reply;
      return permission.access;
    },
    show: (notification) => loaded.then(() => showNotification(notification)),
    async scheduleRepeating(notification, intervalS) {
      if (intervalS < MIN_REPEAT_INTERVAL_S)
        throw new Error(`intervalS ${intervalS} is below ${MIN_REPEAT_INTERVAL_S}`);
      showDueNotifications();
      const intervalMs = intervalS * 1000;
      schedules.set(notification.id, { notification, dueMs: clock.now() + intervalMs, intervalMs });
    },
    cancelScheduled: async (id) => void schedules.delete(id),
    async dismiss(id) {
      showDueNotifications();
      shown.delete(id);
    },
    openExactAlarmSettings: null,
  };
  return { ...service, permission, schedules, getShown };
}
