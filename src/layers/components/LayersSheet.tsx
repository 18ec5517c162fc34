import { Sheet } from "@/ui/Sheet";

export function LayersSheet() {
  return <Sheet title="Layers" />;
}
