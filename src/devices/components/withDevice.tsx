import { router, useLocalSearchParams } from "expo-router";
import Monitor from "lucide-react-native/icons/monitor";
import type { ComponentType } from "react";
import { useDevice, type Device, type Pairing } from "@/devices/state";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export type DeviceProps = { device: Device; pairing?: Pairing };

/** Makes a route of a screen that needs the device named by the `id` parameter. */
export function withDevice(DeviceScreen: ComponentType<DeviceProps>): ComponentType {
  return function DeviceRoute() {
    const { device, pairing } = useDevice(useLocalSearchParams<{ id: string }>().id);
    if (device) return <DeviceScreen device={device} pairing={pairing} />;
    const action = { label: "See your chartplotters", onPress: () => router.dismissTo("/devices") };
    return (
      <Screen>
        <EmptyState icon={Monitor} title="This device is no longer registered" action={action} />
      </Screen>
    );
  };
}
