import { proxy, ref } from "valtio";

import { getServices } from "@/platform/services";

export type ToastAction = { label: string; onPress(): void };
export type Toast = { message: string; action?: ToastAction; isError: boolean };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

type Margins = { bottom: number; left: number; right: number };

export const toastState = proxy<{ toast: Toast | null; chartMargins: Margins }>({
  toast: null,
  chartMargins: { bottom: 0, left: 0, right: 0 },
});

/** Sets the distances from the window's edges at which a toast covers none of the chart's controls. */
export function setChartToastMargins(margins: Margins): void {
  toastState.chartMargins = margins;
}

let cancelTimer: (() => void) | undefined;

function presentToast(toast: Toast): void {
  cancelTimer?.();
  toastState.toast = ref(toast);
  cancelTimer = getServices().clock.setTimer(
    dismissToast,
    toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  );
}

export function dismissToast(): void {
  toastState.toast = null;
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast({ message, action, isError: false });
}

/** Shows `message` to the user and logs `cause`. */
export function showError(message: string, cause?: unknown): void {
  if (cause !== undefined) console.warn(message, cause);
  presentToast({ message, isError: true });
}

export const SAVE_ERROR_MESSAGE = "Couldn’t save. Free up some space on your phone and try again.";

export function showSaveError(cause: unknown): void {
  showError(SAVE_ERROR_MESSAGE, cause);
}
