import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";

import { useRotationFraming } from "@/chart/components/useRotationFraming";
import { useChartGestures } from "@/chart/gestures";
import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { getLegs, getMidpoint, getPathLengthM } from "@/geo/distance";
import type { Position } from "@/geo/position";
import { formatBearing, toText } from "@/geo/units";
import { requestPosition } from "@/location/position";
import { useFormatters } from "@/settings/formatters";
import { Button, ButtonRow } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Stat, StatRow } from "@/ui/Stat";

const HINTS = ["Tap the chart or a spot to start", "Tap the next point"];

export function MeasureSheet({ start }: { start?: Position }) {
  const [points, setPoints] = useState<readonly Position[]>(start ? [start] : []);
  const { formatDistance } = useFormatters();
  const legs = getLegs(points);
  const lastLeg = legs.at(-1);

  const addPoint = ({ lat, lon }: Position) => setPoints((previous) => [...previous, { lat, lon }]);
  const addBoatPosition = async () => {
    const fix = await requestPosition();
    if (fix) addPoint(fix);
  };
  const movePoint = (shapeId: string, position: Position) =>
    setPoints((previous) => previous.map((point, index) => (String(index) === shapeId ? position : point)));

  const shapes: OverlayShape[] = [
    ...(lastLeg
      ? [{ id: "line", kind: "line", positions: points, color: "text", widthPt: 2.5, isDashed: true } as const]
      : []),
    ...legs.map(({ from, to, lengthM }, index): OverlayShape => {
      return {
        id: `leg-${index}`,
        kind: "label",
        position: getMidpoint(from, to),
        text: toText(formatDistance(lengthM)),
        color: "text",
      };
    }),
    ...points.map((position, index): OverlayShape => ({
      id: String(index),
      kind: "dot",
      position,
      color: "text",
      isDraggable: true,
    })),
  ];
  useChartOverlay("measure", shapes, { zIndex: Z_INDEX.tool, onDrag: movePoint });
  useRotationFraming(points);
  useChartGestures(({ position }) => addPoint(position));

  return (
    <Sheet
      title="Measure"
      subtitle={HINTS[points.length] ?? "Tap to add a point, or drag one"}
      headerAction={
        <IconButton icon={LocateFixed} label="Add my position" background="accentTint" onPress={addBoatPosition} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Undo"
            isDisabled={points.length === 0}
            onPress={() => setPoints(points.slice(0, -1))}
          />
          <Button variant="secondary" label="Clear" isDisabled={points.length === 0} onPress={() => setPoints([])} />
        </ButtonRow>
      }
    >
      <Card>
        <StatRow>
          <Stat label="Total" quantity={formatDistance(getPathLengthM(points))} />
          <Stat label="Last leg" quantity={lastLeg ? formatDistance(lastLeg.lengthM) : null} />
          <Stat label="Bearing" quantity={lastLeg ? formatBearing(lastLeg.bearingDeg) : null} />
        </StatRow>
      </Card>
    </Sheet>
  );
}
