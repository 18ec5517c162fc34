import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export type KeepAwake = {
  /** Keeps the screen on while the app is in front. */
  setEnabled(isEnabled: boolean): Promise<void>;
};

const TAG = "leadline";

export function createNativeKeepAwake(): KeepAwake {
  return { setEnabled: (isEnabled) => (isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)) };
}
