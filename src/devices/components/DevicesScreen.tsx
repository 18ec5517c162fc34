import { router } from "expo-router";
import Monitor from "lucide-react-native/icons/monitor";
import Plus from "lucide-react-native/icons/plus";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSnapshot } from "valtio";
import { useSession } from "@/account/session";
import { useRequest } from "@/api/useRequest";
import { refreshDevices } from "@/devices/actions";
import { describeLastSync, UPDATE_MESSAGE } from "@/devices/messages";
import { devicesState } from "@/devices/state";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";

const SIGN_IN_ACTION = { label: "Sign in", onPress: () => router.push("/welcome") };
const FOOTNOTE = "Syncing on board needs a Signal K server on the boat’s Wi-Fi. Any plotter can take a GPX export.";

export function DevicesScreen() {
  const { account, token } = useSession();
  const { devices, pairings } = useSnapshot(devicesState);
  const request = useRequest(token, refreshDevices);

  if (!account) {
    return (
      <Screen title="Chartplotters" footer={<Button {...SIGN_IN_ACTION} />}>
        <EmptyState
          icon={Monitor}
          title="Sign in to add your chartplotter"
          detail="Keep the same spots, routes and tracks on your phone and at the helm."
        />
      </Screen>
    );
  }
  const registerButton = (
    <Button icon={Plus} label="Register device" isDisabled={!token} onPress={() => router.push("/devices/register")} />
  );
  return (
    <Screen title="Chartplotters" footer={registerButton}>
      {!token && (
        <Notice
          tone="warning"
          title="Your sign-in has expired"
          detail="A paired plotter still syncs on board."
          action={SIGN_IN_ACTION}
        />
      )}
      {request.status === "failure" && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title="Can’t reach Leadline"
          detail={
            devices.length > 0
              ? "This is your saved list. A paired plotter still syncs on board."
              : "You need a signal to see or register devices."
          }
          action={{ label: "Try again", onPress: request.retry }}
        />
      )}
      {devices.length === 0 && request.status === "loading" && <LoadingState label="Loading your devices" />}
      {devices.length === 0 && request.status === "success" && (
        <EmptyState
          icon={Monitor}
          title="No chartplotters yet"
          detail={`Register yours to keep your spots in step. ${FOOTNOTE}`}
        />
      )}
      {devices.length > 0 && (
        <RowGroup footnote={FOOTNOTE}>
          {devices.map((device) => (
            <Row
              key={device.id}
              icon={Monitor}
              title={device.model}
              subtitle={
                device.compatible
                  ? describeLastSync(
                      device,
                      pairings.find(({ deviceId }) => deviceId === device.id),
                    )
                  : device.isModelSupported
                    ? UPDATE_MESSAGE
                    : "GPX export only"
              }
              hasChevron
              onPress={() => router.push(`/devices/${device.id}`)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
