import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { getLocales } from "expo-localization";
import { Linking } from "react-native";
import { showLocation } from "react-native-map-link";

import type { Position } from "@/geo/position";

export type HapticKind = "longPress" | "success" | "warning";

/** Small one-call capabilities of the phone. */
export type System = {
  appVersion: string;
  usesFeet: boolean;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openInNavigationApp(position: Position, title: string): Promise<void>;
};

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createNativeSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    usesFeet: getLocales()[0].measurementSystem === "us",
    createUuid: randomUUID,
    copyText: async (text) => void (await setStringAsync(text)),
    // A phone without a vibration motor rejects the call.
    playHaptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    openInNavigationApp: async ({ lat, lon }, title) =>
      void (await showLocation({ latitude: lat, longitude: lon, title, googleForceLatLon: true })),
  };
}
