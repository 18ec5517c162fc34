import { ref } from "valtio";

import { getAlertKind, resetAlerts, updateAlerts } from "@/anchor/alerts";
import { anchorSettings, anchorState, createAnchorState } from "@/anchor/state";
import { readTrail, readWatch, writeWatch } from "@/anchor/storage";
import { extendTrail } from "@/anchor/trail";
import {
  type AnchorCircle,
  type AnchorWatch,
  applyAcknowledgement,
  applyCircle,
  applyDeadline,
  applyFix,
  applyRestart,
  createWatch,
} from "@/anchor/watch";
import type { Position } from "@/geo/position";
import { requestRelaunchAccess } from "@/location/access";
import { isAccurate } from "@/location/fix";
import { setLocationNeed } from "@/location/updates";
import type { Fix } from "@/platform/location";
import { getServices } from "@/platform/services";
import { persistState } from "@/records/persistState";
import { showToast } from "@/ui/toast";

const PLAYBACK_RETRY_MS = 2000;

let cancelTimer: (() => void) | undefined;

/** Timers stop in the background, so every location callback checks too, and the watchdog covers the rest. */
function scheduleCheck(): void {
  const { clock } = getServices();
  const { watch, isTesting } = anchorState;
  cancelTimer?.();
  if (getAlertKind(watch, isTesting)) cancelTimer = clock.setTimer(() => void checkWatch(), PLAYBACK_RETRY_MS);
  else if (watch) cancelTimer = clock.setTimer(() => void checkWatch(), watch.gpsDeadlineMs - clock.now());
}

async function storeWatch(watch: AnchorWatch | null, hasTrailChanged: boolean): Promise<void> {
  try {
    await writeWatch(watch, hasTrailChanged ? anchorState.trail : undefined);
    anchorState.hasStorageError = false;
  } catch (error) {
    console.warn("anchor watch could not be stored", error);
    anchorState.hasStorageError = true;
  }
}

/** The alarm follows memory, and waits for no write. Never rejects. */
async function commitWatch(nextWatch: AnchorWatch | null, trail = anchorState.trail): Promise<void> {
  const watch = nextWatch && applyDeadline(nextWatch, getServices().clock.now());
  const hasTrailChanged = trail !== anchorState.trail;
  const needsWrite = watch !== anchorState.watch || anchorState.hasStorageError;
  anchorState.watch = watch && ref(watch);
  anchorState.trail = ref(trail);
  if (watch?.alarmCause) anchorState.isTesting = false;
  await Promise.all([
    updateAlerts(watch, anchorState.isTesting).then(scheduleCheck),
    needsWrite && storeWatch(watch, hasTrailChanged),
  ]);
}

function checkWatch(): Promise<void> {
  return commitWatch(anchorState.watch);
}

export async function watchFixes(fixes: readonly Fix[]): Promise<void> {
  if (!anchorState.watch) return;
  const nowMs = getServices().clock.now();
  const watch = fixes.reduce((current, fix) => applyFix(current, fix, nowMs), anchorState.watch);
  await commitWatch(watch, fixes.filter(isAccurate).reduce(extendTrail, anchorState.trail));
}

async function updateNotificationAccess(method: "getAccess" | "requestAccess"): Promise<void> {
  try {
    anchorState.notificationAccess = await getServices().notifications[method]();
  } catch (error) {
    console.warn(`notifications.${method} failed`, error);
    anchorState.notificationAccess = "denied";
  }
}

function requestNotificationAccess(): Promise<void> {
  return updateNotificationAccess("requestAccess");
}

export async function restoreAnchorWatch(): Promise<void> {
  Object.assign(anchorState, createAnchorState());
  resetAlerts();
  const [watch, trail] = await Promise.all([readWatch(), readTrail()]);
  await commitWatch(watch && applyRestart(watch, getServices().clock.now()), trail);
  await Promise.all([updateNotificationAccess("getAccess"), persistState("anchor-settings", anchorSettings)]);
}

/** Called when the app returns to the front, where timers may be overdue and permissions changed. */
export async function refreshAnchorWatch(): Promise<void> {
  await Promise.all([checkWatch(), updateNotificationAccess("getAccess")]);
}

/** Arms the watch. The caller has obtained location access. */
export async function startWatch(circle: AnchorCircle): Promise<void> {
  const { clock, system } = getServices();
  await requestNotificationAccess();
  // Together, so that the task does not stop when the sheet that chose the position closes.
  await Promise.all([
    setLocationNeed("anchorWatch", true),
    commitWatch(createWatch(system.createUuid(), circle, clock.now()), []),
  ]);
  system.playHaptic("success");
  requestRelaunchAccess();
}

/** Ends the watch, and offers Undo because a slip of the thumb would leave the boat unwatched. */
export async function cancelWatch(): Promise<void> {
  const { watch } = anchorState;
  if (!watch) return;
  showToast("Anchor watch ended", { label: "Undo", onPress: () => void startWatch(watch) });
  await Promise.all([commitWatch(null, []), setLocationNeed("anchorWatch", false)]);
}

export async function moveAnchor({ lat, lon }: Position): Promise<void> {
  const { watch } = anchorState;
  if (watch) await commitWatch(applyCircle(watch, { lat, lon, radiusM: watch.radiusM }));
}

export async function setRadius(radiusM: number): Promise<void> {
  const { watch } = anchorState;
  anchorSettings.radiusM = radiusM;
  if (watch) await commitWatch(applyCircle(watch, { ...watch, radiusM }));
}

export function setDraft(position: Position | null): void {
  anchorState.draft = position && ref({ lat: position.lat, lon: position.lon });
}

export async function testAlarm(): Promise<void> {
  await requestNotificationAccess();
  anchorState.isTesting = true;
  await checkWatch();
}

export function acknowledgeAlarm(): Promise<void> {
  const { watch } = anchorState;
  anchorState.isTesting = false;
  return commitWatch(watch?.alarmCause ? applyAcknowledgement(watch, getServices().clock.now()) : watch);
}
