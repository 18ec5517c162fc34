import type { Position } from "@/geo/position";
import { Sheet } from "@/ui/Sheet";

export function WeatherSheet(_props: { position?: Position; title?: string }) {
  return <Sheet title="Weather" />;
}
