import BellOff from "lucide-react-native/icons/bell-off";

import { useAnchorState } from "@/anchor/state";
import { OPEN_SETTINGS_ACTION } from "@/location/access";
import { Notice } from "@/ui/Notice";

export function NotificationWarning() {
  if (useAnchorState().notificationAccess !== "denied") return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      detail="The alarm will sound in the app only, and nothing can warn you if Leadline stops."
      action={OPEN_SETTINGS_ACTION}
    />
  );
}
