import Compass from "lucide-react-native/icons/compass";
import Sailboat from "lucide-react-native/icons/sailboat";

import type { Schemas } from "@/api/client";
import { fitPositions, useSheetFraming } from "@/chart/camera";
import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { PlaceSheet } from "@/chartObjects/components/PlaceSheet";
import { StructureList } from "@/discover/components/StructureList";
import { useFormatters } from "@/settings/formatters";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { pushSheet } from "@/ui/sheets";
import { formatCount } from "@/utils/text";

type Water = Schemas["Water"];

function describeCount(count: number, noun: string): string {
  return count === 0 ? `no ${noun}s` : formatCount(count, noun);
}

export function describeWater({ structureCount, ramps }: Water): string {
  return `${describeCount(structureCount, "spot")} · ${describeCount(ramps.length, "ramp")}`.replace(/^no/, "No");
}

function openRamp(ramp: Schemas["Place"] | undefined): void {
  if (ramp) pushSheet(<PlaceSheet place={ramp} />);
}

/** One bay or harbour: its best spots and its ramps, in the list and on the chart. */
export function WaterSheet({ water }: { water: Water }) {
  const { formatPosition } = useFormatters();
  const { name, ramps, structures } = water;
  const [west = 0, south = 0, east = 0, north = 0] = water.bbox;
  useSheetFraming(name, () => fitPositions([{ lat: south, lon: west }, { lat: north, lon: east }, ...ramps]));
  const pins = ramps.map(({ id, lat, lon }): OverlayShape => ({
    id,
    kind: "pin",
    position: { lat, lon },
    color: "accent",
    icon: "ramp",
  }));
  useChartOverlay("ramps", pins, {
    zIndex: Z_INDEX.discover - 1,
    onTap: (shapeId) => openRamp(ramps.find(({ id }) => id === shapeId)),
  });
  return (
    <Sheet title={name} subtitle={describeWater(water)} size="half">
      {structures.length > 0 ? (
        <StructureList title="Best spots" structures={structures} />
      ) : (
        <Notice icon={Compass} title="No charted structure here" />
      )}
      {ramps.length > 0 ? (
        <RowGroup title="Ramps">
          {ramps.map((ramp) => (
            <Row
              key={ramp.id}
              hasChevron
              icon={Sailboat}
              title={ramp.name}
              subtitle={formatPosition(ramp)}
              onPress={() => openRamp(ramp)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice icon={Sailboat} title="No charted ramps here" detail="Search for “ramp” to find the nearest ones." />
      )}
    </Sheet>
  );
}
