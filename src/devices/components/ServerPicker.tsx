import Wifi from "lucide-react-native/icons/wifi";
import { useEffect, useState } from "react";
import { ActivityIndicator, AppState } from "react-native";
import { parseAddress } from "@/devices/signalK/client";
import type { DiscoveredServer } from "@/platform/discovery";
import { getServices } from "@/platform/services";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { TextField } from "@/ui/TextField";
import { useTheme } from "@/ui/theme";

/** The permission is checked again when the user returns from Settings. */
function useDiscovery() {
  const [isPermitted, setIsPermitted] = useState<boolean>();
  const [servers, setServers] = useState<DiscoveredServer[]>([]);
  useEffect(() => {
    const checkPermission = () =>
      getServices()
        .discovery.requestPermission()
        .then(setIsPermitted, () => setIsPermitted(true));
    void checkPermission();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && isPermitted === false) void checkPermission();
    });
    return () => subscription.remove();
  }, [isPermitted]);
  useEffect(() => (isPermitted ? getServices().discovery.scan(setServers) : undefined), [isPermitted]);
  return { isRefused: isPermitted === false, servers };
}

type Props = { address: string; onAddressChange(address: string): void; onPick(server: DiscoveredServer): void };

export function ServerPicker({ address, onAddressChange, onPick }: Props) {
  const { colors } = useTheme();
  const { isRefused, servers } = useDiscovery();
  const [invalidAddress, setInvalidAddress] = useState<string>();

  function submitAddress() {
    const baseUrl = parseAddress(address);
    if (baseUrl) onPick({ name: "your plotter", baseUrl });
    else setInvalidAddress(address);
  }

  return (
    <>
      {isRefused ? (
        <Notice
          tone="warning"
          title="Pairing needs local network access"
          detail="Allow it for Leadline, so that your phone can talk to the plotter."
          action={{ label: "Open Settings", onPress: () => void getServices().system.openAppSettings() }}
        />
      ) : (
        <RowGroup
          title="On this Wi-Fi"
          footnote="Leadline looks for a Signal K server, on the plotter or on a gateway on its network."
        >
          {servers.map((server) => (
            <Row
              key={server.baseUrl}
              icon={Wifi}
              title={server.name}
              subtitle={server.baseUrl}
              hasChevron
              onPress={() => onPick(server)}
            />
          ))}
          {servers.length === 0 && (
            <Row
              leading={<ActivityIndicator aria-hidden color={colors.accent} />}
              title="Looking…"
              subtitle="Join the boat’s Wi-Fi and turn the plotter on"
            />
          )}
        </RowGroup>
      )}
      <TextField
        label="Or type its address"
        placeholder="e.g. 192.168.1.20"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={address === invalidAddress ? "Enter an address such as 192.168.1.20 or boat.local:3000" : undefined}
        onChangeText={onAddressChange}
        onSubmitEditing={submitAddress}
      />
      <Button variant="secondary" label="Use this address" onPress={submitAddress} />
    </>
  );
}
