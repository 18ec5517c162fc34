import { TextInput } from "react-native";

import { createAlarmStandIn } from "@dev/standIns/alarm";
import { createBillingStandIn } from "@dev/standIns/billing";
import { ChartFrame } from "@dev/standIns/ChartFrame";
import type { ClockStandIn } from "@dev/standIns/clock";
import { createDiscoveryStandIn } from "@dev/standIns/discovery";
import { createFilesStandIn } from "@dev/standIns/files";
import { createKeepAwakeStandIn } from "@dev/standIns/keepAwake";
import { createLocationStandIn } from "@dev/standIns/location";
import { createNetworkStandIn } from "@dev/standIns/network";
import { createNotificationsStandIn } from "@dev/standIns/notifications";
import { createRegionFilesStandIn } from "@dev/standIns/regionFiles";
import { createSecureStoreStandIn } from "@dev/standIns/secureStore";
import { createStorageStandIn } from "@dev/standIns/storage";
import { createSystemStandIn } from "@dev/standIns/system";
import type { Services } from "@/platform/services";
import type { Storage } from "@/platform/storage";

/** A Services value whose members also expose their controls. The preview and Jest both use it. */
export function createStandIns(context: { apiUrl: string; clock: ClockStandIn; storage: Storage }) {
  return {
    apiUrl: context.apiUrl,
    alarm: createAlarmStandIn(context),
    billing: createBillingStandIn(context),
    clock: context.clock,
    discovery: createDiscoveryStandIn(context),
    files: createFilesStandIn(context),
    keepAwake: createKeepAwakeStandIn(context),
    location: createLocationStandIn(context),
    network: createNetworkStandIn(),
    notifications: createNotificationsStandIn(context),
    regionFiles: createRegionFilesStandIn(context),
    secureStore: createSecureStoreStandIn(context),
    storage: createStorageStandIn(context.storage),
    system: createSystemStandIn(),
    ChartHost: ChartFrame as Services["ChartHost"],
    // BottomSheetTextInput throws on blur in a browser.
    SheetTextInput: TextInput,
  } satisfies Services;
}

export type StandIns = ReturnType<typeof createStandIns>;
