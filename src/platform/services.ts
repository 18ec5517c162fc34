import type { ComponentType, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { Alarm } from "@/platform/alarm";
import type { Billing } from "@/platform/billing";
import type { ChartHostProps } from "@/platform/chartHost";
import type { Clock } from "@/platform/clock";
import type { Discovery } from "@/platform/discovery";
import type { Files } from "@/platform/files";
import type { KeepAwake } from "@/platform/keepAwake";
import type { LocationService } from "@/platform/location";
import type { Network } from "@/platform/network";
import type { Notifications } from "@/platform/notifications";
import type { RegionFiles } from "@/platform/regionFiles";
import type { SecureStore } from "@/platform/secureStore";
import type { Storage } from "@/platform/storage";
import type { System } from "@/platform/system";

/** Everything outside the app's own code. Each entry point constructs one value. */
export type Services = {
  apiUrl: string;
  alarm: Alarm;
  billing: Billing;
  clock: Clock;
  discovery: Discovery;
  files: Files;
  keepAwake: KeepAwake;
  location: LocationService;
  network: Network;
  notifications: Notifications;
  regionFiles: RegionFiles;
  secureStore: SecureStore;
  storage: Storage;
  system: System;
  ChartHost: ComponentType<ChartHostProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
};

// Held in the module, not in React context, because background tasks run with no component tree.
let currentServices: Services | undefined;

export function provideServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error("getServices was called before provideServices");
  return currentServices;
}
