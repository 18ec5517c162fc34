import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ComponentProps } from "react";

import { DepartureSheet } from "@/routes/components/DepartureSheet";
import { formatDeparture, resolveDepartureMs } from "@/routes/departure";
import { Row } from "@/ui/Row";
import { pushSheet } from "@/ui/sheets";
import { useNow } from "@/ui/time";

export function DepartureRow(props: ComponentProps<typeof DepartureSheet>) {
  const nowMs = useNow();
  const value = formatDeparture(resolveDepartureMs(props.initialDepartureMs, nowMs), nowMs);
  return (
    <Row
      hasChevron
      icon={CalendarClock}
      title="When to leave"
      value={value}
      onPress={() => pushSheet(<DepartureSheet {...props} />)}
    />
  );
}
