import { router } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import Wifi from "lucide-react-native/icons/wifi";
import { useState } from "react";
import { removeDevice, showRequestError } from "@/devices/actions";
import { CloudKeySection } from "@/devices/components/CloudKeySection";
import type { DeviceProps } from "@/devices/components/withDevice";
import { describeLastSync, UPDATE_MESSAGE } from "@/devices/messages";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function DeviceScreen({ device, pairing }: DeviceProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  const openPage = (page: string) => () => router.push(`/devices/${device.id}/${page}`);

  function removeAndLeave() {
    setIsRemoving(true);
    removeDevice(device)
      .then(goBack, showRequestError)
      .finally(() => setIsRemoving(false));
  }

  return (
    <Screen
      title={device.model}
      headerAction={<Button variant="plain" label="Edit" onPress={openPage("edit")} />}
      footer={<Button icon={RefreshCw} label="Sync now" isDisabled={!device.compatible} onPress={openPage("sync")} />}
    >
      {device.compatible ? (
        <Text variant="secondary">{describeLastSync(device, pairing)}</Text>
      ) : (
        <Notice
          tone="warning"
          title={UPDATE_MESSAGE}
          detail={
            device.isModelSupported
              ? "Then enter the new version here. Until then, export a GPX file for its memory card."
              : "Sync also needs a supported model, and this isn’t one. Export a GPX file for its memory card instead."
          }
          action={{
            label: device.isModelSupported ? "Enter the new version" : "Check the model",
            onPress: openPage("edit"),
          }}
        />
      )}
      <RowGroup>
        {device.compatible && (
          <Row
            icon={Wifi}
            title={pairing ? "Paired on the boat’s Wi-Fi" : "Pair on the boat’s Wi-Fi"}
            subtitle={pairing ? pairing.baseUrl.replace(/^\w+:\/\//, "") : "Sync on board, with no signal"}
            hasChevron
            onPress={openPage("pair")}
          />
        )}
        <Row
          icon={Share}
          title="Export for this plotter"
          subtitle="A GPX file that fits its limits"
          hasChevron
          onPress={openPage("export")}
        />
      </RowGroup>
      <RowGroup>
        <Row title="Serial number" value={device.serial} />
        <Row title="Software version" value={device.softwareVersion} />
      </RowGroup>
      {device.compatible && <CloudKeySection deviceId={device.id} />}
      <Button variant="danger" label="Remove device" isBusy={isRemoving} onPress={removeAndLeave} />
    </Screen>
  );
}
