import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Dot from "lucide-react-native/icons/circle-small";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";

import type { Position } from "@/geo/position";
import { StopPickerSheet } from "@/routes/components/StopPickerSheet";
import { getStopName, MAX_VIA_COUNT, removeVia, type StopSlot, swapEnds, usePlan } from "@/routes/plan";
import { RowGroup } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { pushSheet } from "@/ui/sheets";

export function StopList({ routePoints }: { routePoints: readonly Position[] }) {
  const { start, via, destination, isLocating } = usePlan();
  const pickStop = (slot: StopSlot) => pushSheet(<StopPickerSheet slot={slot} routePoints={routePoints} />);
  return (
    <RowGroup>
      <Row
        icon={CircleDot}
        title={start ? getStopName(start) : isLocating ? "Finding your position…" : "Choose a start"}
        subtitle="From"
        onPress={() => pickStop("start")}
        trailing={<IconButton icon={ArrowUpDown} label="Swap start and destination" onPress={swapEnds} />}
      />
      {via.map((stop, index) => (
        <Row
          key={index}
          icon={Dot}
          title={getStopName(stop)}
          subtitle={`Via ${index + 1}`}
          onPress={() => pickStop(index)}
          trailing={
            <IconButton
              icon={X}
              label={`Remove via point ${index + 1}`}
              color="secondaryText"
              onPress={() => removeVia(index)}
            />
          }
        />
      ))}
      <Row
        icon={MapPin}
        title={destination ? getStopName(destination) : "Choose a destination"}
        subtitle="To"
        onPress={() => pickStop("destination")}
        trailing={
          <IconButton
            icon={Plus}
            label="Add a via point"
            isDisabled={via.length >= MAX_VIA_COUNT}
            onPress={() => pickStop(via.length)}
          />
        }
      />
    </RowGroup>
  );
}
