import { Sheet } from "@/ui/Sheet";

export function RouteDetailSheet(_props: { routeId: string }) {
  return <Sheet title="Route" />;
}
