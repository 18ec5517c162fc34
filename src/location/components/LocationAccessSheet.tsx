import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useSnapshot } from "valtio";

import { ACCESS_ADVICE, OPEN_SETTINGS_ACTION, requestLocationAccess } from "@/location/access";
import { locationState } from "@/location/state";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";
import { closeSheet, openSheet } from "@/ui/sheets";

const TEXTS = {
  recording: { title: "Record a track", refusal: "Recording needs location access" },
  anchor: { title: "Anchor alert", refusal: "The anchor alert needs location access" },
  position: { title: "Your position", refusal: "Showing your position needs location access" },
};

type Props = { purpose: keyof typeof TEXTS; onGranted(): void };

/** Calls `onGranted` once precise location is allowed: at once, after the prompt, or after a visit to Settings. */
export async function runWithLocationAccess(purpose: Props["purpose"], onGranted: () => void): Promise<void> {
  if ((await requestLocationAccess()) === "granted") onGranted();
  else openSheet(<LocationAccessSheet purpose={purpose} onGranted={onGranted} />);
}

function LocationAccessSheet({ purpose, onGranted }: Props) {
  const { access } = useSnapshot(locationState);
  const { title, refusal } = TEXTS[purpose];

  function continueAction() {
    closeSheet();
    onGranted();
  }

  if (access === "granted") {
    return (
      <Sheet title={title} footer={<Button label="Continue" onPress={continueAction} />}>
        <EmptyState icon={CircleCheck} title="Location is on" />
      </Sheet>
    );
  }
  const action =
    access === "undetermined"
      ? { label: "Allow location", onPress: () => void requestLocationAccess() }
      : OPEN_SETTINGS_ACTION;
  return (
    <Sheet title={title} footer={<Button {...action} />}>
      <EmptyState icon={MapPinOff} title={refusal} detail={ACCESS_ADVICE[access]} />
    </Sheet>
  );
}
