import { useSnapshot } from "valtio";

import { ACCESS_ADVICE, OPEN_SETTINGS_ACTION, requestLocationAccess } from "@/location/access";
import { locationState } from "@/location/state";
import { refreshLocationUpdates } from "@/location/updates";
import { Notice } from "@/ui/Notice";

const RETRY_ACTION = { label: "Try again", onPress: () => void requestLocationAccess().then(refreshLocationUpdates) };

/** Says why a running recording or watch gets no fixes, when the cause is known. `subject` starts the sentence. */
export function LocationProblemNotice({ subject }: { subject: string }) {
  const { access, hasStartFailed } = useSnapshot(locationState);
  if (access !== "granted") {
    const action = access === "undetermined" ? RETRY_ACTION : OPEN_SETTINGS_ACTION;
    return (
      <Notice tone="danger" title={`${subject} needs location access`} detail={ACCESS_ADVICE[access]} action={action} />
    );
  }
  return hasStartFailed ? <Notice tone="danger" title="GPS didn’t start" action={RETRY_ACTION} /> : null;
}
