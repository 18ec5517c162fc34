import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Wifi from "lucide-react-native/icons/wifi";
import { useEffect, useState } from "react";
import { ServerPicker } from "@/devices/components/ServerPicker";
import type { DeviceProps } from "@/devices/components/withDevice";
import { ACCESS_MESSAGES } from "@/devices/messages";
import { forgetPairing, pairDevice } from "@/devices/pairing";
import type { AccessFailure } from "@/devices/signalK/access";
import type { DiscoveredServer } from "@/platform/discovery";
import { getServices } from "@/platform/services";
import { Button } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showSaveError, showToast } from "@/ui/toast";

export function PairScreen({ device, pairing }: DeviceProps) {
  const [address, setAddress] = useState("");
  const [server, setServer] = useState<DiscoveredServer>();
  if (server) return <PairingConfirmation deviceId={device.id} server={server} onBack={() => setServer(undefined)} />;
  return (
    <Screen title="Pair plotter">
      <ServerPicker address={address} onAddressChange={setAddress} onPick={setServer} />
      {pairing && (
        <Button
          variant="danger"
          label="Unpair this phone"
          onPress={() => forgetPairing(device.id).then(goBack, showSaveError)}
        />
      )}
    </Screen>
  );
}

function PairingConfirmation({
  deviceId,
  server,
  onBack,
}: {
  deviceId: string;
  server: DiscoveredServer;
  onBack(): void;
}) {
  const [attempt, setAttempt] = useState<AbortController>();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<AccessFailure | null>(null);
  useEffect(() => () => attempt?.abort(), [attempt]);

  async function startPairing() {
    const controller = new AbortController();
    setAttempt(controller);
    setIsPending(false);
    setFailure(null);
    try {
      const result = await pairDevice(deviceId, server.baseUrl, controller.signal, () => setIsPending(true));
      setFailure(result);
      if (!result) {
        getServices().system.playHaptic("success");
        showToast("Paired. Tap Sync now to exchange your spots.");
        router.back();
      }
    } catch (error) {
      if (controller.signal.aborted) return;
      showSaveError(error);
    }
    setAttempt(undefined);
  }

  if (attempt) {
    return (
      <Screen
        title="Pair plotter"
        onBack={onBack}
        footer={<Button variant="secondary" label="Cancel" onPress={() => setAttempt(undefined)} />}
      >
        <Card>
          <LoadingState label={isPending ? "Waiting for your approval" : "Contacting the plotter"} />
          {isPending && (
            <Text>
              In Signal K’s admin page, open Security, Access Requests, and approve Leadline with Read/Write permission.
            </Text>
          )}
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title="Pair plotter"
      onBack={onBack}
      footer={<Button label={failure ? "Try again" : "Pair"} onPress={startPairing} />}
    >
      {failure && <Notice tone="danger" {...ACCESS_MESSAGES[failure]} />}
      <RowGroup>
        <Row icon={Wifi} title={`Pair with ${server.name}?`} subtitle={server.baseUrl} />
      </RowGroup>
      <Notice
        tone="warning"
        icon={Eye}
        title="Others on this Wi-Fi may be able to read your spots"
        detail="Syncing copies all your waypoints, routes and tracks to the plotter. Pair only on your own boat’s network, and keep a password on it."
      />
    </Screen>
  );
}
