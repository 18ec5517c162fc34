import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Constants from "expo-constants";

import { createNativeAlarm } from "@/platform/alarm";
import { createNativeBilling } from "@/platform/billing";
import { NativeChartHost } from "@/platform/chartHost";
import { systemClock } from "@/platform/clock";
import { createNativeDiscovery } from "@/platform/discovery";
import { createNativeFiles } from "@/platform/files";
import { createNativeKeepAwake } from "@/platform/keepAwake";
import { createNativeLocation } from "@/platform/location";
import { nativeNetwork } from "@/platform/network";
import { createNativeNotifications } from "@/platform/notifications";
import { createNativeRegionFiles } from "@/platform/regionFiles";
import { createNativeSecureStore } from "@/platform/secureStore";
import type { Services } from "@/platform/services";
import { nativeStorage } from "@/platform/storage";
import { createNativeSystem } from "@/platform/system";

export function createNativeServices(): Services {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== "string")
    throw new Error("extra.apiUrl is missing from the app config; set API_URL when building");
  return {
    apiUrl,
    alarm: createNativeAlarm(),
    billing: createNativeBilling(),
    clock: systemClock,
    discovery: createNativeDiscovery(),
    files: createNativeFiles(),
    keepAwake: createNativeKeepAwake(),
    location: createNativeLocation(),
    network: nativeNetwork,
    notifications: createNativeNotifications(),
    regionFiles: createNativeRegionFiles(),
    secureStore: createNativeSecureStore(),
    storage: nativeStorage,
    system: createNativeSystem(),
    ChartHost: NativeChartHost,
    SheetTextInput: BottomSheetTextInput as Services["SheetTextInput"],
  };
}
