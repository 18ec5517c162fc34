import type { Schemas } from "@/api/client";
import { fitPositions, useSheetFraming } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { setStop, usePlan } from "@/routes/plan";
import { toPressedPoint } from "@/routes/pressedPoint";
import { createEndPin, createRouteLine, createUncheckedLines } from "@/routes/shapes";

/** Draws the plan, lets the user drag its stops, and fills a missing stop from a tap. */
export function usePlanOverlay(route: Schemas["Autoroute"] | undefined): void {
  const { start, via, destination } = usePlan();
  useChartOverlay(
    "planned-route",
    route ? [...createRouteLine(route.points), ...createUncheckedLines(route.uncheckedStretches)] : [],
    { zIndex: Z_INDEX.route },
  );

  const viaPins = via.map(({ lat, lon }, index): OverlayShape => {
    return {
      id: String(index),
      kind: "pin",
      size: "small",
      position: { lat, lon },
      text: String(index + 1),
      color: "route",
      isDraggable: true,
    };
  });
  useChartOverlay(
    "planned-stops",
    [...createEndPin("start", start, true), ...viaPins, ...createEndPin("destination", destination, true)],
    {
      zIndex: Z_INDEX.tool,
      onDrag: (id, position, phase) =>
        phase === "end" && setStop(id === "start" || id === "destination" ? id : Number(id), position),
    },
  );
  useChartGestures((press) => {
    if (!destination) setStop("destination", toPressedPoint(press));
    else if (!start) setStop("start", toPressedPoint(press));
  });
  useSheetFraming(route, () => start && destination && fitPositions([start, ...(route?.points ?? via), destination]));
}
