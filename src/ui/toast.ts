import { proxy, ref } from "valtio";

import { getServices } from "@/platform/services";

export type ToastAction = { label: string; onPress(): void };
export type Toast = { message: string; action?: ToastAction; isError: boolean };

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export const toastState = proxy<{ toast: Toast | null }>({ toast: null });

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
