import type { Schemas } from "@/api/client";
import { Sheet } from "@/ui/Sheet";

export function PlaceSheet(_props: { place: Schemas["Place"] }) {
  return <Sheet title="Place" />;
}
