import { Sheet } from "@/ui/Sheet";

export function DiscoverSheet() {
  return <Sheet title="Discover" />;
}
