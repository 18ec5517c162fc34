import CloudOff from "lucide-react-native/icons/cloud-off";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";

import { apiClient, type Schemas } from "@/api/client";
import { useNetwork } from "@/api/networkState";
import { useRequest } from "@/api/useRequest";
import { getChartCenter } from "@/chart/camera";
import { describeWater, WaterSheet } from "@/discover/components/WaterSheet";
import { getDistanceM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { toText } from "@/geo/units";
import { useFormatters } from "@/settings/formatters";
import { RowGroup } from "@/ui/Card";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheets";

async function fetchWaters({ lat, lon }: Position, signal: AbortSignal): Promise<Schemas["Water"][]> {
  return (await apiClient.get<{ waters: Schemas["Water"][] }>("/waters", { params: { lat, lon }, signal })).data.waters;
}

function WaterList({ origin }: { origin: Position }) {
  const { formatDistance } = useFormatters();
  const { isOnline } = useNetwork();
  const request = useRequest(isOnline ? "waters" : null, (signal) => fetchWaters(origin, signal));
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        detail="The list of waters appears when you have signal again."
      />
    );
  }
  if (request.status === "failure") {
    return (
      <EmptyState
        icon={CloudOff}
        title="Couldn’t load waters"
        detail="Check your signal."
        action={{ label: "Try again", onPress: request.retry }}
      />
    );
  }
  if (request.status !== "success") return <LoadingState label="Finding waters…" />;
  if (request.data.length === 0) {
    return (
      <EmptyState
        icon={MapIcon}
        title="No detailed charts yet"
        detail="Bays and harbours are listed here once their charts are available."
      />
    );
  }
  return (
    <RowGroup>
      {request.data.map((water) => (
        <Row
          key={`${water.name}:${water.lat},${water.lon}`}
          hasChevron
          title={water.name}
          subtitle={describeWater(water)}
          value={toText(formatDistance(getDistanceM(origin, water)))}
          onPress={() => pushSheet(<WaterSheet water={water} />)}
        />
      ))}
    </RowGroup>
  );
}

export function WatersSheet() {
  const [origin] = useState(() => getChartCenter() ?? { lat: 0, lon: 0 });
  return (
    <Sheet title="Explore waters" subtitle="With detailed charts, nearest first">
      <WaterList origin={origin} />
    </Sheet>
  );
}
