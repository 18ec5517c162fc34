import type { RoutePoint } from "@/records/types";

/** "Route here": opens the Route Planner with `destination` set. */
export function openRoutePlanner(_destination?: RoutePoint): void {}
