import type { RoutePoint } from "@/records/types";
import { RoutePlannerSheet } from "@/routes/components/RoutePlannerSheet";
import { startPlan } from "@/routes/plan";
import { openSheet } from "@/ui/sheets";

/** "Route here": opens the Route Planner from the boat's position to `destination`. */
export function openRoutePlanner(destination?: RoutePoint): void {
  void startPlan(destination ?? null);
  openSheet(<RoutePlannerSheet />);
}
